import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../components/navigation/VaultRoute'
import { VaultSettingsScreen } from '../../../../features/vault-settings/VaultSettingsScreen'

export default function VaultSettingsRoute(): ReactNode {
  return <VaultResourceRoute screen={VaultSettingsScreen} />
}
