import type { ReactNode } from 'react'
import { WithRouteVault } from '../../../../components/navigation/VaultRoute'
import { DeletedTab } from '../../../../features/deleted/DeletedTab'
import { NetworkingTab } from '../../../../features/networking/NetworkingTab'
import { VaultDetailScreen } from '../../../../features/vaults/VaultDetailScreen'

export default function VaultDetailRoute(): ReactNode {
  return (
    <WithRouteVault>
      {(vault) => (
        <VaultDetailScreen key={vault.name} vault={vault} networkingTab={NetworkingTab} deletedTab={DeletedTab} />
      )}
    </WithRouteVault>
  )
}
