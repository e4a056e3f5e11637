import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { CompareScreen } from '../../../../../../features/secrets/CompareScreen'

export default function CompareRoute(): ReactNode {
  return <ItemRoute kind="secret" screen={CompareScreen} />
}
