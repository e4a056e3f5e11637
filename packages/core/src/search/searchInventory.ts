import type { InventoryState } from '../inventory/inventoryState'
import { memoizeByOwner } from '../memoizeByOwner'
import { ITEM_KINDS, type ItemKind, type VaultItem } from '../model/item'
import type { KnownVault } from '../model/vault'
import { rankEntries, type SearchList } from './rankEntries'

/** Beside items, vaults get this fraction of `limit`, so that they do not push the items off the screen. */
const VAULT_LIMIT_FRACTION = 0.1

export type SearchSource = Pick<InventoryState, 'vaults' | 'lists'>
export type ResultType = ItemKind | 'vault'

export interface SearchRequest {
  /** From `parseQuery`. Without terms, everything matches. */
  terms: readonly string[]
  limit: number
  type?: ResultType
  /** Vaults have no status, so a request with this filter returns none. */
  hasStatus?(item: VaultItem): boolean
}

export interface SearchResults {
  vaults: KnownVault[]
  items: VaultItem[]
  /** True when a larger `limit` would return more. */
  hasMore: boolean
}

export const getSortedVaults = memoizeByOwner((vaults: SearchSource['vaults']): KnownVault[] =>
  [...vaults.values()].sort((first, second) => (first.name < second.name ? -1 : 1))
)

export function getItemLists({ vaults, lists }: SearchSource, type?: ResultType): SearchList<VaultItem>[] {
  const kinds = ITEM_KINDS.filter((kind) => type === undefined || kind === type)
  return getSortedVaults(vaults).flatMap(({ name }) =>
    kinds.map((kind) => ({ entries: lists.get(name)?.[kind].items ?? [], parentName: name }))
  )
}

/** Returns the best matches by name, tag and content type, best first. */
export function searchInventory(source: SearchSource, { terms, limit, type, hasStatus }: SearchRequest): SearchResults {
  const includesVaults = !hasStatus && (type === undefined || type === 'vault')
  const vaultLists = includesVaults ? [{ entries: getSortedVaults(source.vaults) }] : []
  const vaultLimit = type === 'vault' ? limit : Math.ceil(limit * VAULT_LIMIT_FRACTION)

  const vaults = rankEntries(vaultLists, { terms, limit: vaultLimit + 1 })
  const items = rankEntries(getItemLists(source, type), { terms, limit: limit + 1, isIncluded: hasStatus })
  return {
    vaults: vaults.slice(0, vaultLimit),
    items: items.slice(0, limit),
    hasMore: vaults.length > vaultLimit || items.length > limit,
  }
}

export function countResults({ vaults, items }: SearchResults): number {
  return vaults.length + items.length
}
