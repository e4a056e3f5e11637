import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../../components/navigation/VaultRoute'
import { ConnectionScreen } from '../../../../../../features/networking/endpoints/ConnectionScreen'

export default function ConnectionRoute(): ReactNode {
  return <VaultResourceRoute screen={ConnectionScreen} />
}
