import type { ReactNode } from 'react'
import { VaultResourceRoute } from '../../../../components/navigation/VaultRoute'
import { VaultTagsScreen } from '../../../../features/vault-settings/VaultTagsScreen'

export default function VaultTagsRoute(): ReactNode {
  return <VaultResourceRoute screen={VaultTagsScreen} />
}
