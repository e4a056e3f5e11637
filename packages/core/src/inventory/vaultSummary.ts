import type { VaultError } from '../http/VaultError'
import { summarizeExpiry } from '../model/expiryStatus'
import { ITEM_KINDS, type ItemKind, type VaultItem } from '../model/item'
import type { InventoryState, VaultLists } from './inventoryState'

export interface VaultSummary {
  itemCount: number
  /** Why the vault is not up to date. Null when the only failures are kinds outside the user's role. */
  error: VaultError | null
  /** The kinds that the user's role can list. */
  permittedKinds: ItemKind[]
  /** When the oldest of the lists was last read in full, or null when none has been. */
  syncedAt: number | null
  /** True until each list has been read or has failed. */
  isIncomplete: boolean
}

export function summarizeVault(lists: VaultLists): VaultSummary {
  const permittedKinds = ITEM_KINDS.filter((kind) => lists[kind].error?.kind !== 'forbidden')
  const relevantLists = (permittedKinds.length > 0 ? permittedKinds : ITEM_KINDS).map((kind) => lists[kind])
  const syncTimes = relevantLists.flatMap(({ syncedAt }) => syncedAt ?? [])
  return {
    itemCount: ITEM_KINDS.reduce((count, kind) => count + lists[kind].items.length, 0),
    error: relevantLists.find(({ error }) => error)?.error ?? null,
    permittedKinds,
    syncedAt: syncTimes.length > 0 ? Math.min(...syncTimes) : null,
    isIncomplete: relevantLists.some(({ syncedAt, error }) => syncedAt === null && error === null),
  }
}

const expiringCounts = new WeakMap<
  readonly VaultItem[],
  { now: number; thresholdDays: readonly number[]; count: number }
>()

function countExpiringInList(items: readonly VaultItem[], now: number, thresholdDays: readonly number[]): number {
  const cached = expiringCounts.get(items)
  if (cached?.now === now && cached.thresholdDays === thresholdDays) return cached.count
  const count = summarizeExpiry(items, now, thresholdDays).itemCount
  expiringCounts.set(items, { now, thresholdDays, count })
  return count
}

/** Counts the expired and expiring items of all vaults. Only the lists that changed since the last call are scanned. */
export function countExpiringItems(state: InventoryState, now: number, thresholdDays: readonly number[]): number {
  let count = 0
  for (const lists of state.lists.values()) {
    for (const kind of ITEM_KINDS) count += countExpiringInList(lists[kind].items, now, thresholdDays)
  }
  return count
}
