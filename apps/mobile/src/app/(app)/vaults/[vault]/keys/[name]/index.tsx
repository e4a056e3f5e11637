import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { KeyDetailScreen } from '../../../../../../features/keys/KeyDetailScreen'

export default function KeyDetailRoute(): ReactNode {
  return <ItemRoute kind="key" screen={KeyDetailScreen} />
}
