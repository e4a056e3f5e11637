import type { VaultError } from '../http/VaultError'
import { ITEM_KINDS, type ItemKind, type VaultItem } from '../model/item'
import type { KnownVault, Subscription, Tenant } from '../model/vault'

export interface SyncStatus {
  isSyncing: boolean
  /** The cause of the last failure. The data of the last successful sync is kept. */
  error: VaultError | null
  /** When the last complete sync ended, or null when there has been none. */
  syncedAt: number | null
}

export interface ItemList extends SyncStatus {
  /** Without certificate-managed secrets and keys. The array's identity changes only when its content does. */
  items: readonly VaultItem[]
}

export type VaultLists = Record<ItemKind, ItemList>

/** A tenant whose subscriptions or vaults could not all be listed. */
export interface TenantFailure {
  tenant: Tenant
  error: VaultError
}

export interface InventoryState {
  /** `isSyncing` is also true from the start until the first discovery ends, because more vaults may appear. */
  discovery: SyncStatus
  tenants: readonly Tenant[]
  tenantFailures: readonly TenantFailure[]
  subscriptions: readonly Subscription[]
  /** By vault name. */
  vaults: ReadonlyMap<string, KnownVault>
  /** By vault name. Read it through `getVaultLists`. */
  lists: ReadonlyMap<string, VaultLists>
  /** True while a failed write to the cache has not been repeated successfully. */
  hasCacheWriteFailed: boolean
}

const EMPTY_LIST: ItemList = { items: [], isSyncing: false, error: null, syncedAt: null }
const EMPTY_LISTS: VaultLists = { secret: EMPTY_LIST, key: EMPTY_LIST, certificate: EMPTY_LIST }

export const EMPTY_INVENTORY: InventoryState = {
  discovery: { isSyncing: false, error: null, syncedAt: null },
  tenants: [],
  tenantFailures: [],
  subscriptions: [],
  vaults: new Map(),
  lists: new Map(),
  hasCacheWriteFailed: false,
}

export function mapItemKinds<Value>(getValue: (kind: ItemKind) => Value): Record<ItemKind, Value> {
  return { secret: getValue('secret'), key: getValue('key'), certificate: getValue('certificate') }
}

export function getVaultLists(state: InventoryState, vaultName: string): VaultLists {
  return state.lists.get(vaultName) ?? EMPTY_LISTS
}

export function getVaultItems(lists: VaultLists): VaultItem[] {
  return ITEM_KINDS.flatMap((kind) => lists[kind].items)
}

export function getVaultError(lists: VaultLists): VaultError | null {
  return lists.secret.error ?? lists.key.error ?? lists.certificate.error
}

/** A vault counts as read only when the last sync of each of its three lists succeeded. */
export function isVaultRead(lists: VaultLists): boolean {
  return ITEM_KINDS.every((kind) => lists[kind].syncedAt !== null && lists[kind].error === null)
}

export function countReadVaults(state: InventoryState): number {
  return [...state.vaults.keys()].filter((vaultName) => isVaultRead(getVaultLists(state, vaultName))).length
}

export function isVaultSyncing(lists: VaultLists): boolean {
  return ITEM_KINDS.some((kind) => lists[kind].isSyncing)
}

/** Returns the fraction of lists that are not waiting for Azure, from 0 to 1, or null when no sync is running. */
export function getSyncProgress(state: InventoryState): number | null {
  let syncingCount = 0
  for (const lists of state.lists.values()) syncingCount += ITEM_KINDS.filter((kind) => lists[kind].isSyncing).length
  if (syncingCount === 0 && !state.discovery.isSyncing) return null
  return state.vaults.size === 0 ? 0 : 1 - syncingCount / (state.vaults.size * ITEM_KINDS.length)
}
