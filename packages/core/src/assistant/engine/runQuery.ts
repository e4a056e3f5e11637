import { getVaultLists, type InventoryState } from '../../inventory'
import { ITEM_KINDS, type ItemKind, isSameName, type VaultItem } from '../../model/item'
import type { KnownVault } from '../../model/vault'
import { matchesItem, matchesVault } from './conditions'
import type { Clause, Grouping, InventoryQuery } from './query'

export const MAX_ROW_COUNT = 50

/** What an answer may be missing. */
export interface Coverage {
  /** Vaults that the question concerns and that have never been read. */
  unreadVaultNames: string[]
  /** Vaults whose last read failed. The answer uses their cached items. */
  staleVaultNames: string[]
  isVaultListIncomplete: boolean
}

export interface GroupCount {
  /** A vault name, an `ItemKind` or a tag value. Null counts the items without the tag. */
  key: string | null
  itemCount: number
}

/** Each list holds at most `MAX_ROW_COUNT` rows. */
export interface QueryResult {
  /** Counts items or vaults, according to the query's subject. */
  matchCount: number
  /** Earliest expiry first. */
  items: VaultItem[]
  vaults: KnownVault[]
  /** Largest first. */
  groups: GroupCount[]
  groupCount: number
  coverage: Coverage
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second)
}

function compareItems(first: VaultItem, second: VaultItem): number {
  const expiryOrder = (first.expires ?? Number.MAX_SAFE_INTEGER) - (second.expires ?? Number.MAX_SAFE_INTEGER)
  return expiryOrder || compareText(first.vaultName, second.vaultName) || compareText(first.name, second.name)
}

/** Equals sorting and slicing, in linear time. */
function selectFirstItems(items: readonly VaultItem[]): VaultItem[] {
  let candidates: VaultItem[] = []
  let lastRow: VaultItem | undefined
  for (const item of items) {
    if (lastRow && compareItems(item, lastRow) > 0) continue
    if (candidates.push(item) < 2 * MAX_ROW_COUNT) continue
    candidates = candidates.sort(compareItems).slice(0, MAX_ROW_COUNT)
    lastRow = candidates.at(-1)
  }
  return candidates.sort(compareItems).slice(0, MAX_ROW_COUNT)
}

function getGroupKey(item: VaultItem, grouping: Grouping): string | null {
  if (grouping.field !== 'tag') return grouping.field === 'kind' ? item.kind : item.vaultName
  return Object.entries(item.tags).find(([tagName]) => isSameName(tagName, grouping.tagName))?.[1] ?? null
}

function countGroups(items: readonly VaultItem[], grouping: Grouping): GroupCount[] {
  const counts = new Map<string | null, number>()
  for (const item of items) {
    const key = getGroupKey(item, grouping)
    counts.set(key, (counts.get(key) ?? 0) + 1)
  }
  return [...counts]
    .map(([key, itemCount]) => ({ key, itemCount }))
    .sort((first, second) => second.itemCount - first.itemCount || compareText(first.key ?? '', second.key ?? ''))
}

function getQueriedKinds(itemClauses: readonly Clause[]): ItemKind[] {
  return ITEM_KINDS.filter((kind) =>
    itemClauses.every((clause) =>
      clause.some((condition) => condition.field !== 'kind' || (condition.kind === kind) !== condition.isNegated)
    )
  )
}

/** True when the account may have subscriptions or vaults that the inventory lacks. */
export function isDiscoveryIncomplete({ discovery, tenantFailures }: InventoryState): boolean {
  return discovery.syncedAt === null || discovery.error !== null || tenantFailures.length > 0
}

export function runQuery(query: InventoryQuery, inventory: InventoryState, now: number): QueryResult {
  const { subject, vaultClauses, itemClauses, grouping } = query
  const needsItems = subject === 'items' || itemClauses.length > 0
  const kinds = needsItems ? getQueriedKinds(itemClauses) : []
  const coverage: Coverage = {
    unreadVaultNames: [],
    staleVaultNames: [],
    isVaultListIncomplete: isDiscoveryIncomplete(inventory),
  }
  const items: VaultItem[] = []
  const vaults: KnownVault[] = []

  for (const vault of [...inventory.vaults.values()].sort((first, second) => compareText(first.name, second.name))) {
    const vaultLists = getVaultLists(inventory, vault.name)
    const isMatch = matchesVault(vault, vaultLists, vaultClauses)
    if (isMatch === null) coverage.unreadVaultNames.push(vault.name)
    if (!isMatch) continue

    const lists = kinds.map((kind) => vaultLists[kind])
    if (lists.some(({ syncedAt }) => syncedAt === null)) coverage.unreadVaultNames.push(vault.name)
    else if (lists.some(({ error }) => error !== null)) coverage.staleVaultNames.push(vault.name)

    const previousCount = items.length
    for (const list of lists) {
      for (const item of list.items) if (matchesItem(item, itemClauses, now)) items.push(item)
    }
    if (!needsItems || items.length > previousCount) vaults.push(vault)
  }

  const groups = grouping ? countGroups(items, grouping) : []
  return {
    matchCount: subject === 'items' ? items.length : vaults.length,
    items: subject === 'items' && !grouping ? selectFirstItems(items) : [],
    vaults: subject === 'vaults' ? vaults.slice(0, MAX_ROW_COUNT) : [],
    groups: groups.slice(0, MAX_ROW_COUNT),
    groupCount: groups.length,
    coverage,
  }
}
