import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { KeyVersionsScreen } from '../../../../../../features/keys/KeyVersionsScreen'

export default function KeyVersionsRoute(): ReactNode {
  return <ItemRoute kind="key" screen={KeyVersionsScreen} />
}
