import { createStore, type StoreApi } from 'zustand/vanilla'
import type { VaultApi } from '../api/vaultApi'
import { collectPages } from '../http/paging'
import { toVaultError } from '../http/VaultError'
import { ITEM_KINDS, type ItemKind, type ItemReference, isSameName, type VaultItem } from '../model/item'
import type { KnownVault, Subscription, Tenant } from '../model/vault'
import type { Clock } from '../platform'
import {
  EMPTY_INVENTORY,
  getVaultLists,
  type InventoryState,
  type ItemList,
  type TenantFailure,
} from './inventoryState'

/** The metadata of one account's vaults and items. Sync methods never reject: a failure becomes state. */
export interface Inventory {
  store: StoreApi<InventoryState>
  /** Resolves once the whole cache is in `store`. */
  ready: Promise<void>
  /** Discovers the vaults and reads each of them. */
  syncAll(): Promise<void>
  syncVault(vaultName: string): Promise<void>
  /** Records the result of the user's own write. */
  upsertItem(item: VaultItem): void
  removeItem(item: ItemReference): void
  upsertVault(vault: KnownVault): void
  removeVault(vaultName: string): void
}

export interface InventoryOptions {
  api: VaultApi
  homeTenantId: string
  clock: Clock
}

export function createInventory({ api, homeTenantId, clock }: InventoryOptions): Inventory {
  const store = createStore<InventoryState>(() => EMPTY_INVENTORY)

  function updateList(vaultName: string, kind: ItemKind, getChanges: (list: ItemList) => Partial<ItemList>): void {
    store.setState((state) => {
      const lists = getVaultLists(state, vaultName)
      const list = { ...lists[kind], ...getChanges(lists[kind]) }
      return { lists: new Map(state.lists).set(vaultName, { ...lists, [kind]: list }) }
    })
  }

  async function syncList(vault: KnownVault, kind: ItemKind): Promise<void> {
    updateList(vault.name, kind, () => ({ isSyncing: true }))
    try {
      const items = (await collectPages(api.items.list(vault, kind))).filter((item) => !item.managed)
      updateList(vault.name, kind, () => ({ items, isSyncing: false, error: null, syncedAt: clock.getTime() }))
    } catch (error) {
      updateList(vault.name, kind, () => ({ isSyncing: false, error: toVaultError(error) }))
    }
  }

  async function syncVault(vaultName: string): Promise<void> {
    const vault = store.getState().vaults.get(vaultName)
    if (vault) await Promise.all(ITEM_KINDS.map((kind) => syncList(vault, kind)))
  }

  async function discoverVaults(): Promise<void> {
    const tenants = await api.vaults.listTenants(homeTenantId)
    const subscriptions: Subscription[] = []
    const vaults = new Map<string, KnownVault>()
    const tenantFailures: TenantFailure[] = []

    async function discoverTenant(tenant: Tenant): Promise<void> {
      const tenantSubscriptions = await api.vaults.listSubscriptions(tenant.id)
      subscriptions.push(...tenantSubscriptions)
      const vaultLists = await Promise.all(tenantSubscriptions.map((entry) => api.vaults.listInSubscription(entry)))
      for (const vault of vaultLists.flat()) vaults.set(vault.name, vault)
    }

    await Promise.all(
      tenants.map((tenant) =>
        discoverTenant(tenant).catch((error: unknown) => tenantFailures.push({ tenant, error: toVaultError(error) }))
      )
    )
    const discovery = { isSyncing: false, error: null, syncedAt: clock.getTime() }
    store.setState({ tenants, subscriptions, vaults, tenantFailures, discovery })
  }

  return {
    store,
    ready: Promise.resolve(),
    syncVault,
    async syncAll() {
      store.setState(({ discovery }) => ({ discovery: { ...discovery, isSyncing: true } }))
      await discoverVaults().catch((error: unknown) =>
        store.setState(({ discovery }) => ({
          discovery: { ...discovery, isSyncing: false, error: toVaultError(error) },
        }))
      )
      await Promise.all([...store.getState().vaults.keys()].map(syncVault))
    },
    upsertItem: (item) =>
      updateList(item.vaultName, item.kind, ({ items }) => ({
        items: [...items.filter(({ name }) => !isSameName(name, item.name)), item],
      })),
    removeItem: (item) =>
      updateList(item.vaultName, item.kind, ({ items }) => ({
        items: items.filter(({ name }) => !isSameName(name, item.name)),
      })),
    upsertVault: (vault) => store.setState(({ vaults }) => ({ vaults: new Map(vaults).set(vault.name, vault) })),
    removeVault: (vaultName) =>
      store.setState(({ vaults, lists }) => ({
        vaults: new Map([...vaults].filter(([name]) => name !== vaultName)),
        lists: new Map([...lists].filter(([name]) => name !== vaultName)),
      })),
  }
}
