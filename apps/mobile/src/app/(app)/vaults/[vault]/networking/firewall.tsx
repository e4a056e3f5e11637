import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../../components/navigation/VaultRoute'
import { FirewallScreen } from '../../../../../features/networking/firewall/FirewallScreen'

export default function FirewallRoute(): ReactNode {
  return <VaultResourceRoute screen={FirewallScreen} />
}
