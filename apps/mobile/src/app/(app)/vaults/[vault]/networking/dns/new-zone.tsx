import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../../components/navigation/VaultRoute'
import { NewZoneScreen } from '../../../../../../features/networking/dns/NewZoneScreen'

export default function NewZoneRoute(): ReactNode {
  return <VaultResourceRoute screen={NewZoneScreen} />
}
