import { createStore, type StoreApi } from 'zustand/vanilla'
import type { VaultApi } from '../api/vaultApi'
import type { RequestOptions } from '../http/azureClient'
import { VaultError } from '../http/VaultError'
import { ITEM_KINDS, type ItemReference, type VaultItem } from '../model/item'
import type { KnownVault } from '../model/vault'
import type { Clock, KeyValueStorage } from '../platform'
import { createMemoryStorage } from '../storage/keyValueStorage'
import { discoverAccount } from './accountDiscovery'
import { createInventoryCache } from './inventoryCache'
import { EMPTY_INVENTORY, type InventoryState, type SyncStatus } from './inventoryState'
import { pickItemFields } from './itemMerge'
import { createListBuffer } from './listBuffer'
import { createListSync } from './listSync'
import { createPersistence } from './persistence'
import { createRequestScheduler } from './requestScheduler'
import { createVaultRegistry } from './vaultRegistry'

const STALE_AFTER_MS = 5 * 60_000
/** Above every list except those of the open vault. */
const DISCOVERY_PRIORITY = Number.MAX_SAFE_INTEGER

/**
 * The metadata of one account's vaults and items. Sync methods never reject: a failure becomes state.
 * They are safe to call concurrently, and send no request while the device is offline.
 */
export interface Inventory {
  store: StoreApi<InventoryState>
  /** Resolves once the whole cache is in `store`. The cached vaults are there earlier. */
  ready: Promise<void>
  /** Discovers the vaults and reads each of them, joining what is already running. Resolves once the result is cached. */
  syncAll(): Promise<void>
  /** As `syncAll`, for the parts that failed or were last read more than five minutes ago. */
  syncStale(): Promise<void>
  /** Reads a vault from its first page, so the result includes every change made before the call. */
  syncVault(vaultName: string): Promise<void>
  /** The open vault is loaded and synced ahead of the others, and is read again when its data is old. */
  setOpenVault(vaultName: string | null): void
  /** Records the result of the user's own write. */
  upsertItem(item: VaultItem): void
  removeItem(item: ItemReference): void
  /** Records a created or changed vault, or one that was opened by its address. */
  upsertVault(vault: KnownVault): void
  removeVault(vaultName: string): void
}

export interface InventoryOptions {
  api: VaultApi
  homeTenantId: string
  clock: Clock
  /** Holds the cache. Without it the inventory lasts as long as the process. */
  storage?: KeyValueStorage
  isOffline?(): boolean
}

type StatusFilter = (status: SyncStatus) => boolean

export function createInventory(options: InventoryOptions): Inventory {
  const { api, homeTenantId, clock, storage = createMemoryStorage(), isOffline = () => false } = options
  let openVaultName: string | null = null
  let runningDiscovery: Promise<void> | null = null

  const store = createStore<InventoryState>(() => ({
    ...EMPTY_INVENTORY,
    discovery: { ...EMPTY_INVENTORY.discovery, isSyncing: true },
  }))
  const scheduler = createRequestScheduler()
  const buffer = createListBuffer(store)
  const registry = createVaultRegistry({ store, clock, onRemove: stopVaultSync })
  const persistence = createPersistence({ cache: createInventoryCache(storage), store, buffer, registry })
  const listSync = createListSync({
    api,
    buffer,
    scheduler,
    clock,
    isOffline,
    isForeground: (vaultName) => vaultName === openVaultName,
    onVaultSettled: persistence.saveVault,
  })

  const isOld: StatusFilter = ({ syncedAt }) =>
    syncedAt === null || Math.abs(clock.getTime() - syncedAt) > STALE_AFTER_MS
  const isStale: StatusFilter = (status) => status.isSyncing || status.error !== null || isOld(status)

  function stopVaultSync(vaultName: string): void {
    listSync.cancelVault(vaultName)
    buffer.publishChanges()
  }

  async function scheduleRequest<Result>(request: (options: RequestOptions) => Promise<Result>): Promise<Result> {
    let result!: Result
    await scheduler.runChain({
      getPriority: () => DISCOVERY_PRIORITY,
      async sendNext(signal) {
        if (isOffline()) throw new VaultError('unreachable')
        result = await request({ signal })
        return false
      },
    })
    return result
  }

  /** Marks the lists as syncing before it yields. Their first requests wait for `earlierLoad`. */
  async function syncVaults(
    vaults: KnownVault[],
    shouldSync: StatusFilter,
    earlierLoad?: Promise<void>
  ): Promise<void> {
    const syncs = vaults.flatMap((vault) => {
      const cacheLoad = Promise.resolve(earlierLoad).then(() => persistence.loadVault(vault.name))
      const kinds = ITEM_KINDS.filter((kind) => shouldSync(buffer.getLists(vault.name)[kind]))
      return kinds.map((kind) => listSync.syncList(vault, kind, cacheLoad))
    })
    buffer.publishChanges()
    await Promise.all(syncs)
  }

  async function syncAccount(shouldSync: StatusFilter): Promise<void> {
    await persistence.vaultsLoad
    const startedNames = new Set<string>()
    const syncs: Promise<void>[] = []

    function syncNewVaults(): void {
      const vaults = [...store.getState().vaults.values()].filter(({ name }) => !startedNames.has(name))
      for (const { name } of vaults) startedNames.add(name)
      syncs.push(syncVaults(vaults, shouldSync, persistence.itemsLoad))
    }

    async function runDiscovery(): Promise<void> {
      await discoverAccount({ api, scheduleRequest, store, registry, homeTenantId, clock, onVaults: syncNewVaults })
      runningDiscovery = null
      persistence.saveDiscovery()
    }

    syncNewVaults()
    const { discovery, tenantFailures } = store.getState()
    if (shouldSync(discovery) || tenantFailures.length > 0) runningDiscovery ??= runDiscovery()
    await runningDiscovery
    // A discovery that this call joined has started the syncs of the vaults that it found.
    const foundVaults = [...store.getState().vaults.values()].filter(({ name }) => !startedNames.has(name))
    await Promise.all([...syncs, syncVaults(foundVaults, ({ isSyncing }) => isSyncing), persistence.itemsLoad])
    buffer.publishChanges()
    await persistence.waitForSaves()
  }

  async function syncVault(vaultName: string): Promise<void> {
    await persistence.vaultsLoad
    const vault = store.getState().vaults.get(vaultName)
    if (!vault) return
    listSync.cancelVault(vaultName)
    await syncVaults([vault], () => true)
    buffer.publishChanges()
  }

  async function openVault(vaultName: string): Promise<void> {
    await persistence.vaultsLoad
    const vault = store.getState().vaults.get(vaultName)
    if (!vault) return
    void persistence.loadVault(vaultName).then(buffer.publishChanges)
    await syncVaults([vault], (status) => status.error === null && isOld(status))
  }

  function recordItemWrite(reference: ItemReference, item: VaultItem | null): void {
    listSync.applyWrite(reference, item)
    persistence.saveVault(reference.vaultName)
  }

  return {
    store,
    ready: persistence.itemsLoad,
    syncAll: () => syncAccount(() => true),
    syncStale: () => syncAccount(isStale),
    syncVault,
    setOpenVault(vaultName) {
      openVaultName = vaultName
      if (vaultName !== null) void openVault(vaultName)
    },
    upsertItem: (item) => recordItemWrite(item, pickItemFields(item)),
    removeItem: (item) => recordItemWrite(item, null),
    upsertVault(vault) {
      registry.upsertVault(vault)
      persistence.saveDiscovery()
    },
    removeVault(vaultName) {
      registry.removeVault(vaultName)
      persistence.saveDiscovery()
    },
  }
}
