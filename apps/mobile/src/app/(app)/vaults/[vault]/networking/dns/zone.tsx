import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../../components/navigation/VaultRoute'
import { ZoneScreen } from '../../../../../../features/networking/dns/ZoneScreen'

export default function ZoneRoute(): ReactNode {
  return <VaultResourceRoute screen={ZoneScreen} />
}
