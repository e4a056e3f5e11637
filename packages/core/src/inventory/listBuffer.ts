import type { StoreApi } from 'zustand/vanilla'
import type { ItemKind } from '../model/item'
import { getVaultLists, type InventoryState, type ItemList, type VaultLists } from './inventoryState'

const PUBLISH_INTERVAL_MS = 200

/** Collects changes to item lists, so that hundreds of pages a second cause only a few store updates. */
export interface ListBuffer {
  /** Includes the changes that are not published yet. */
  getLists(vaultName: string): VaultLists
  /** The change reaches the store within `PUBLISH_INTERVAL_MS`. */
  updateList(vaultName: string, kind: ItemKind, changes: Partial<ItemList>): void
  publishChanges(): void
}

export function createListBuffer(store: StoreApi<InventoryState>): ListBuffer {
  const pendingLists = new Map<string, VaultLists>()
  let publishTimer: ReturnType<typeof setTimeout> | undefined

  const getLists = (vaultName: string): VaultLists =>
    pendingLists.get(vaultName) ?? getVaultLists(store.getState(), vaultName)

  function publishChanges(): void {
    clearTimeout(publishTimer)
    if (pendingLists.size === 0) return
    const lists = new Map([...store.getState().lists, ...pendingLists])
    pendingLists.clear()
    store.setState({ lists })
  }

  return {
    getLists,
    publishChanges,
    updateList(vaultName, kind, changes) {
      if (pendingLists.size === 0) publishTimer = setTimeout(publishChanges, PUBLISH_INTERVAL_MS)
      const lists = getLists(vaultName)
      pendingLists.set(vaultName, { ...lists, [kind]: { ...lists[kind], ...changes } })
    },
  }
}
