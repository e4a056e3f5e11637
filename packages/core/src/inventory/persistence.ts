import type { StoreApi } from 'zustand/vanilla'
import { ITEM_KINDS, type VaultItem } from '../model/item'
import type { InventoryCache } from './inventoryCache'
import type { InventoryState } from './inventoryState'
import { createItemMerge } from './itemMerge'
import type { ListBuffer } from './listBuffer'
import type { VaultRegistry } from './vaultRegistry'

/** Moves the inventory between the cache and the store. No promise rejects. */
export interface Persistence {
  /** Resolves when the cached vaults, but not yet their items, are in the store. */
  vaultsLoad: Promise<void>
  /** Resolves when the cached items of all vaults are in the store. */
  itemsLoad: Promise<void>
  /** Loads one vault's items ahead of the others. Each vault is loaded once. */
  loadVault(vaultName: string): Promise<void>
  saveVault(vaultName: string): void
  saveDiscovery(): void
  waitForSaves(): Promise<void>
}

interface PersistenceOptions {
  cache: InventoryCache
  store: StoreApi<InventoryState>
  buffer: ListBuffer
  registry: VaultRegistry
}

/** `writtenItems` are those that the user saved before the cache had loaded. */
function addWrittenItems(cachedItems: readonly VaultItem[], writtenItems: readonly VaultItem[]): readonly VaultItem[] {
  if (writtenItems.length === 0) return cachedItems
  const merge = createItemMerge(cachedItems)
  merge.addPage(writtenItems)
  return merge.getItems()
}

export function createPersistence({ cache, store, buffer, registry }: PersistenceOptions): Persistence {
  const vaultLoads = new Map<string, Promise<void>>()
  const failedSaves = new Set<string | null>()
  const hasVault = (vaultName: string): boolean => store.getState().vaults.has(vaultName)

  async function restoreDiscovery(): Promise<void> {
    const { tenants, subscriptions, vaults, vaultWrites, syncedAt } = await cache.readDiscovery()
    registry.restoreVaults(vaults, vaultWrites)
    store.setState(({ discovery }) => ({ tenants, subscriptions, discovery: { ...discovery, syncedAt } }))
  }

  async function restoreLists(vaultName: string): Promise<void> {
    const cachedLists = await cache.readLists(vaultName)
    if (!cachedLists || !hasVault(vaultName)) return
    for (const kind of ITEM_KINDS) {
      const { items, error, syncedAt } = cachedLists[kind]
      const writtenItems = buffer.getLists(vaultName)[kind].items
      buffer.updateList(vaultName, kind, { items: addWrittenItems(items, writtenItems), error, syncedAt })
    }
  }

  function loadVault(vaultName: string): Promise<void> {
    const vaultLoad = vaultLoads.get(vaultName) ?? restoreLists(vaultName)
    vaultLoads.set(vaultName, vaultLoad)
    return vaultLoad
  }

  // One vault at a time, so that the screen stays responsive and the open vault finds the storage queue short.
  async function loadAllVaults(): Promise<void> {
    for (const vaultName of store.getState().vaults.keys()) await loadVault(vaultName)
    buffer.publishChanges()
  }

  const vaultsLoad = restoreDiscovery()
  let lastSave = vaultsLoad

  /** Saves run one at a time, and each reads the state when its turn comes. `vaultName` is null for the discovery. */
  function enqueueSave(vaultName: string | null, save: () => Promise<void>): void {
    lastSave = lastSave.then(async () => {
      await save().then(
        () => failedSaves.delete(vaultName),
        () => failedSaves.add(vaultName)
      )
      const hasCacheWriteFailed = [...failedSaves].some((name) => name === null || hasVault(name))
      if (store.getState().hasCacheWriteFailed !== hasCacheWriteFailed) store.setState({ hasCacheWriteFailed })
    })
  }

  return {
    vaultsLoad,
    itemsLoad: vaultsLoad.then(loadAllVaults),
    loadVault,
    waitForSaves: () => lastSave,
    saveVault: (vaultName) =>
      enqueueSave(vaultName, async () => {
        await loadVault(vaultName)
        if (hasVault(vaultName)) await cache.writeLists(vaultName, buffer.getLists(vaultName))
      }),
    saveDiscovery: () =>
      enqueueSave(null, async () => {
        const { tenants, subscriptions, vaults, discovery } = store.getState()
        const { syncedAt } = discovery
        // Until a discovery has completed, a vault's absence from the store does not mean that it is gone.
        if (syncedAt !== null) await cache.removeObsoleteEntries(vaults)
        const vaultWrites = registry.getRecentWrites()
        await cache.writeDiscovery({ tenants, subscriptions, vaults: [...vaults.values()], vaultWrites, syncedAt })
      }),
  }
}
