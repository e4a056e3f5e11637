import { VaultError, type VaultErrorKind } from '../http/VaultError'
import { ITEM_KINDS, type ItemKind, type VaultItem } from '../model/item'
import type { KnownVault, Subscription, Tags, Tenant } from '../model/vault'
import type { KeyValueStorage } from '../platform'
import { getVaultItems, mapItemKinds, type VaultLists } from './inventoryState'
import { createRowStorage } from './rowStorage'
import type { VaultWrite } from './vaultRegistry'

const CACHE_PREFIX = 'inventory.'
/**
 * Raise the version whenever a stored type changes, `Vault` included; other versions are deleted and refetched.
 * Entries are authenticated and versioned, so they are not validated again, which would dominate the start-up time.
 */
const KEY_PREFIX = `${CACHE_PREFIX}v1.`
const DISCOVERY_KEY = `${KEY_PREFIX}discovery`
const VAULTS_KEY = `${KEY_PREFIX}vaults`
const VAULT_KEY_PREFIX = `${KEY_PREFIX}vault.`

export interface CachedDiscovery {
  tenants: readonly Tenant[]
  subscriptions: readonly Subscription[]
  vaults: readonly KnownVault[]
  vaultWrites: readonly VaultWrite[]
  syncedAt: number | null
}

/** Reads never reject: an entry that cannot be read counts as never synced. */
export interface InventoryCache {
  readDiscovery(): Promise<CachedDiscovery>
  writeDiscovery(discovery: CachedDiscovery): Promise<void>
  readLists(vaultName: string): Promise<VaultLists | null>
  /** Skips the items when their arrays are the ones that were last read or written. */
  writeLists(vaultName: string, lists: VaultLists): Promise<void>
  /** Deletes the entries of other cache versions and of vaults that are not in `vaults`. */
  removeObsoleteEntries(vaults: ReadonlyMap<string, KnownVault>): Promise<void>
}

type StatusRow = Record<ItemKind, { syncedAt: number | null; errorKind: VaultErrorKind | null }>

type ItemRow = [
  kind: ItemKind,
  name: string,
  enabled: boolean,
  notBefore: number | null,
  expires: number | null,
  createdAt: number,
  updatedAt: number,
  tags: Tags,
  contentType: string | null,
  thumbprint: string | null,
]

function toItemRow(item: VaultItem): ItemRow {
  const { kind, name, enabled, notBefore, expires, createdAt, updatedAt, tags, contentType, thumbprint } = item
  return [kind, name, enabled, notBefore, expires, createdAt, updatedAt, tags, contentType, thumbprint]
}

function fromItemRow(vaultName: string, row: ItemRow): VaultItem {
  const [kind, name, enabled, notBefore, expires, createdAt, updatedAt, tags, contentType, thumbprint] = row
  const attributes = { enabled, notBefore, expires, tags }
  return { kind, vaultName, name, ...attributes, createdAt, updatedAt, contentType, thumbprint, managed: false }
}

function toStatusRow(lists: VaultLists): StatusRow {
  return mapItemKinds((kind) => ({ syncedAt: lists[kind].syncedAt, errorKind: lists[kind].error?.kind ?? null }))
}

export function createInventoryCache(storage: KeyValueStorage): InventoryCache {
  const { readRows, writeRows } = createRowStorage(storage)
  const storedLists = new Map<string, VaultLists>()
  const getItemsKey = (vaultName: string): string => `${VAULT_KEY_PREFIX}${vaultName}.items`
  const getStatusKey = (vaultName: string): string => `${VAULT_KEY_PREFIX}${vaultName}.status`

  return {
    async readDiscovery() {
      const [discoveryRows, vaults] = await Promise.all([
        readRows<Omit<CachedDiscovery, 'vaults'>>(DISCOVERY_KEY),
        readRows<KnownVault>(VAULTS_KEY),
      ])
      const { tenants = [], subscriptions = [], vaultWrites = [], syncedAt = null } = discoveryRows?.[0] ?? {}
      if (!vaults) return { tenants, subscriptions, vaults: [], vaultWrites: [], syncedAt: null }
      return { tenants, subscriptions, vaults, vaultWrites, syncedAt }
    },

    async writeDiscovery({ vaults, ...discovery }) {
      await writeRows(VAULTS_KEY, vaults)
      await writeRows(DISCOVERY_KEY, [discovery])
    },

    async readLists(vaultName) {
      const [itemRows, statusRows] = await Promise.all([
        readRows<ItemRow>(getItemsKey(vaultName)),
        readRows<StatusRow>(getStatusKey(vaultName)),
      ])
      if (!itemRows) return null
      const lists = mapItemKinds((kind) => {
        const { syncedAt = null, errorKind = null } = statusRows?.[0]?.[kind] ?? {}
        const items = itemRows.filter((row) => row[0] === kind).map((row) => fromItemRow(vaultName, row))
        return { items, isSyncing: false, syncedAt, error: errorKind && new VaultError(errorKind) }
      })
      storedLists.set(vaultName, lists)
      return lists
    },

    async writeLists(vaultName, lists) {
      const previousLists = storedLists.get(vaultName)
      // After a failed write the entries are in an unknown state, so the next write must not skip anything.
      storedLists.delete(vaultName)
      if (ITEM_KINDS.some((kind) => lists[kind].items !== previousLists?.[kind].items)) {
        await writeRows(getItemsKey(vaultName), getVaultItems(lists).map(toItemRow))
      }
      // The status is written last, so that it never describes newer items than the stored ones.
      await writeRows(getStatusKey(vaultName), [toStatusRow(lists)])
      storedLists.set(vaultName, lists)
    },

    async removeObsoleteEntries(vaults) {
      function isObsolete(key: string): boolean {
        if (!key.startsWith(VAULT_KEY_PREFIX)) return key.startsWith(CACHE_PREFIX) && !key.startsWith(KEY_PREFIX)
        const [vaultName = ''] = key.slice(VAULT_KEY_PREFIX.length).split('.')
        return !vaults.has(vaultName)
      }
      for (const vaultName of storedLists.keys()) if (!vaults.has(vaultName)) storedLists.delete(vaultName)
      await Promise.all((await storage.getAllKeys()).filter(isObsolete).map((key) => storage.removeItem(key)))
    },
  }
}
