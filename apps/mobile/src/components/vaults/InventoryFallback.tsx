import { ITEM_KINDS } from '@keystow/core'
import { getVaultLists, type InventoryState } from '@keystow/core/inventory'
import type { ReactNode } from 'react'
import { useInventory } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'
import { ErrorState, LoadingState } from '../errors/ErrorViews'

function isFirstReadPending(state: InventoryState): boolean {
  const statuses = [...state.vaults.keys()].flatMap((name) =>
    ITEM_KINDS.map((kind) => getVaultLists(state, name)[kind])
  )
  return [state.discovery, ...statuses].some(({ syncedAt, error }) => syncedAt === null && error === null)
}

/** Shows `children`, which say that nothing was found, only once the vaults have been listed and each has been tried. */
export function InventoryFallback({ children }: { children: ReactNode }): ReactNode {
  const { inventory } = useScope()
  const error = useInventory((state) => (state.vaults.size === 0 ? state.discovery.error : null))
  const isPending = useInventory(isFirstReadPending)
  if (error) return <ErrorState error={error} onRetry={inventory.syncAll} />
  return isPending ? <LoadingState /> : children
}
