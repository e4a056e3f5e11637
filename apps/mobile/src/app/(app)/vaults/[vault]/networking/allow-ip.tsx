import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../components/navigation/VaultRoute'
import { AllowAddressScreen } from '../../../../../features/networking/allowed-addresses/AllowAddressScreen'

export default function AllowAddressRoute(): ReactNode {
  return <VaultResourceRoute screen={AllowAddressScreen} />
}
