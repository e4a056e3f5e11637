import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { KeyOperationsScreen } from '../../../../../../features/keys/KeyOperationsScreen'

export default function KeyOperationsRoute(): ReactNode {
  return <ItemRoute kind="key" screen={KeyOperationsScreen} />
}
