import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../../components/navigation/VaultRoute'
import { ZoneListScreen } from '../../../../../../features/networking/dns/ZoneListScreen'

export default function ZoneListRoute(): ReactNode {
  return <VaultResourceRoute screen={ZoneListScreen} />
}
