import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../components/navigation/VaultRoute'
import { NewEndpointScreen } from '../../../../../features/networking/endpoints/NewEndpointScreen'

export default function NewEndpointRoute(): ReactNode {
  return <VaultResourceRoute screen={NewEndpointScreen} />
}
