import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { MergeReplyScreen } from '../../../../../../features/certificates/MergeReplyScreen'

export default function MergeReplyRoute(): ReactNode {
  return <ItemRoute kind="certificate" screen={MergeReplyScreen} />
}
