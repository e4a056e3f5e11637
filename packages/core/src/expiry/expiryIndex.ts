import type { InventoryState } from '../inventory/inventoryState'
import { memoizeByOwner } from '../memoizeByOwner'
import { ITEM_KINDS, isPendingCertificate, type VaultItem } from '../model/item'

export type ExpirySource = Pick<InventoryState, 'vaults' | 'lists'>
export type DatedItem = VaultItem & { expires: number }

export interface ExpiryIndex {
  /** Soonest first. */
  dated: DatedItem[]
  undated: VaultItem[]
  disabled: VaultItem[]
  /** Certificates that have not been issued. Their dates and flags are provisional, so they are in no other list. */
  pending: VaultItem[]
}

export function compareExpiry(first: DatedItem, second: DatedItem): number {
  return first.expires - second.expires
}

const getExpiryIndex = memoizeByOwner((allItems: readonly VaultItem[]): ExpiryIndex => {
  const items = allItems.filter((item) => !isPendingCertificate(item))
  return {
    dated: items.filter((item): item is DatedItem => item.expires !== null).sort(compareExpiry),
    undated: items.filter(({ expires }) => expires === null),
    disabled: items.filter(({ enabled }) => !enabled),
    pending: allItems.filter(isPendingCertificate),
  }
})

/** Returns one index per item list, by vault name. Each is kept with its array, so only a changed list is sorted again. */
export function getExpiryIndexes({ vaults, lists }: ExpirySource): ExpiryIndex[] {
  return [...vaults.keys()].sort().flatMap((vaultName) => {
    const vaultLists = lists.get(vaultName)
    return vaultLists ? ITEM_KINDS.map((kind) => getExpiryIndex(vaultLists[kind].items)) : []
  })
}

/** Returns how many of `dated`, which is sorted, expire at or before `time`. */
export function countExpiringBy(dated: readonly DatedItem[], time: number): number {
  let low = 0
  let high = dated.length
  while (low < high) {
    const middle = (low + high) >> 1
    if ((dated[middle] as DatedItem).expires <= time) low = middle + 1
    else high = middle
  }
  return low
}
