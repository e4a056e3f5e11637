import { memoizeByOwner } from '../memoizeByOwner'
import { getExpirySeverity } from '../model/expiryStatus'
import { isPendingCertificate, type VaultItem } from '../model/item'

export const ITEM_STATUS_FILTERS = ['all', 'expiring', 'disabled'] as const
export type ItemStatusFilter = (typeof ITEM_STATUS_FILTERS)[number]

const sortByName = memoizeByOwner((items: readonly VaultItem[]): VaultItem[] =>
  items
    .map((item) => ({ item, sortKey: item.name.toLowerCase() }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item)
)

/** `all` has the expiring items first, soonest on top, and then the others by name. */
export function groupItemsByStatus(
  items: readonly VaultItem[],
  now: number,
  thresholdDays: readonly number[]
): Record<ItemStatusFilter, VaultItem[]> {
  const itemsByName = sortByName(items)
  const expiring: VaultItem[] = []
  const others: VaultItem[] = []
  for (const item of itemsByName) {
    const group = getExpirySeverity(item.expires, now, thresholdDays) ? expiring : others
    group.push(item)
  }
  expiring.sort((first, second) => (first.expires ?? 0) - (second.expires ?? 0))
  return {
    all: expiring.concat(others),
    expiring,
    disabled: itemsByName.filter((item) => !item.enabled && !isPendingCertificate(item)),
  }
}

/** Keeps the entries whose name contains `queryText`, ignoring case and surrounding spaces. */
export function filterByName<Entry extends { name: string }>(
  entries: readonly Entry[],
  queryText: string
): readonly Entry[] {
  const query = queryText.trim().toLowerCase()
  return query === '' ? entries : entries.filter(({ name }) => name.toLowerCase().includes(query))
}
