import type { VaultItem } from '../model/item'
import type { Tags } from '../model/vault'

/** Combines the items that a list had, the pages of one sync, and the user's writes during that sync. */
export interface ItemMerge {
  /** Skips certificate-managed items, and every name that was passed to `applyWrite`. */
  addPage(page: readonly VaultItem[]): void
  /** `item` is null for a deletion. */
  applyWrite(name: string, item: VaultItem | null): void
  /** Removes the items that no page and no write contained. Call it only after the last page. */
  removeUnseenItems(): void
  /** Returns the number of changes since the last `getItems`. */
  countChanges(): number
  /** Returns the same array until the content changes. Unchanged items keep their identity too. */
  getItems(): readonly VaultItem[]
}

/** Drops the fields of subtypes, such as a version id or key material. */
export function pickItemFields(item: VaultItem): VaultItem {
  const { kind, vaultName, name, enabled, notBefore, expires, createdAt, updatedAt } = item
  const { tags, contentType, thumbprint, managed } = item
  return {
    kind,
    vaultName,
    name,
    enabled,
    notBefore,
    expires,
    createdAt,
    updatedAt,
    tags,
    contentType,
    thumbprint,
    managed,
  }
}

function areTagsEqual(first: Tags, second: Tags): boolean {
  const names = Object.keys(first)
  return names.length === Object.keys(second).length && names.every((name) => first[name] === second[name])
}

function areItemsEqual(first: VaultItem, second: VaultItem): boolean {
  const fields = Object.keys(first) as (keyof VaultItem)[]
  return (
    fields.every((field) => field === 'tags' || first[field] === second[field]) && areTagsEqual(first.tags, second.tags)
  )
}

export function createItemMerge(initialItems: readonly VaultItem[]): ItemMerge {
  // The map and both sets are keyed by lower-case name.
  const itemsByName = new Map(initialItems.map((item) => [item.name.toLowerCase(), item]))
  const seenNames = new Set<string>()
  const writtenNames = new Set<string>()
  let items = initialItems
  let changeCount = 0

  function setItem(key: string, item: VaultItem | null): void {
    const previousItem = itemsByName.get(key)
    seenNames.add(key)
    if (!item || item.managed) {
      if (itemsByName.delete(key)) changeCount += 1
    } else if (!previousItem || !areItemsEqual(previousItem, item)) {
      itemsByName.set(key, item)
      changeCount += 1
    }
  }

  return {
    addPage(page) {
      for (const item of page) {
        const key = item.name.toLowerCase()
        if (!writtenNames.has(key)) setItem(key, item)
      }
    },
    applyWrite(name, item) {
      writtenNames.add(name.toLowerCase())
      setItem(name.toLowerCase(), item)
    },
    removeUnseenItems() {
      for (const key of itemsByName.keys()) if (!seenNames.has(key)) setItem(key, null)
    },
    countChanges: () => changeCount,
    getItems() {
      if (changeCount > 0) items = [...itemsByName.values()]
      changeCount = 0
      return items
    },
  }
}
