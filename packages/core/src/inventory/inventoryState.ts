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
  discovery: SyncStatus
  tenants: readonly Tenant[]
  tenantFailures: readonly TenantFailure[]
  subscriptions: readonly Subscription[]
  /** By vault name. */
  vaults: ReadonlyMap<string, KnownVault>
  /** By vault name. Read it through `getVaultLists`. */
  lists: ReadonlyMap<string, VaultLists>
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
