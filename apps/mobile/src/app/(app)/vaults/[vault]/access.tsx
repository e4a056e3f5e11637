import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../components/navigation/VaultRoute'
import { VaultAccessScreen } from '../../../../features/vault-settings/VaultAccessScreen'

export default function VaultAccessRoute(): ReactNode {
  return <VaultResourceRoute screen={VaultAccessScreen} />
}
