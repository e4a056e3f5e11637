import type { VaultError } from '../http/VaultError'
import { type ExpirySummary, summarizeExpiry } from '../model/expiryStatus'
import { ITEM_KINDS, type ItemKind, type VaultItem } from '../model/item'
import type { InventoryState, VaultLists } from './inventoryState'

export interface VaultSummary {
  /** Of the kinds that the user's role can list. */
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
    itemCount: relevantLists.reduce((count, { items }) => count + items.length, 0),
    error: relevantLists.find(({ error }) => error)?.error ?? null,
    permittedKinds,
    syncedAt: syncTimes.length > 0 ? Math.min(...syncTimes) : null,
    isIncomplete: relevantLists.some(({ syncedAt, error }) => syncedAt === null && error === null),
  }
}

const cachedSummaries = new WeakMap<
  readonly VaultItem[],
  { now: number; thresholdDays: readonly number[]; summary: ExpirySummary }
>()

/** Only the lists that changed since the last call are scanned. */
function summarizeLists(state: InventoryState, now: number, thresholdDays: readonly number[]): ExpirySummary[] {
  function summarizeList(items: readonly VaultItem[]): ExpirySummary {
    const cached = cachedSummaries.get(items)
    if (cached?.now === now && cached.thresholdDays === thresholdDays) return cached.summary
    const summary = summarizeExpiry(items, now, thresholdDays)
    cachedSummaries.set(items, { now, thresholdDays, summary })
    return summary
  }
  return [...state.lists.values()].flatMap((lists) => ITEM_KINDS.map((kind) => summarizeList(lists[kind].items)))
}

/** Counts the expired and expiring items of all vaults. */
export function countExpiringItems(state: InventoryState, now: number, thresholdDays: readonly number[]): number {
  return summarizeLists(state, now, thresholdDays).reduce((count, { itemCount }) => count + itemCount, 0)
}

export function hasExpiredItems(state: InventoryState, now: number, thresholdDays: readonly number[]): boolean {
  return summarizeLists(state, now, thresholdDays).some(({ worstSeverity }) => worstSeverity === 'expired')
}
