import type { VaultApi } from '../api/vaultApi'
import type { ItemAttributes, ItemVersion, VaultItem } from '../model/item'
import { applyTagEdit } from '../model/tagEdit'
import type { Tags, VaultAddress } from '../model/vault'

const DATE_NAMES = ['expires', 'notBefore'] as const
export type DateName = (typeof DATE_NAMES)[number]

/** A tag whose value changed is in both results. */
export function diffTags(before: Tags, after: Tags): { removed: Tags; added: Tags } {
  const subtractTags = (tags: Tags, others: Tags): Tags =>
    Object.fromEntries(Object.entries(tags).filter(([name, value]) => others[name] !== value))
  return { removed: subtractTags(before, after), added: subtractTags(after, before) }
}

/** Omits unchanged attributes, so that a PATCH does not undo someone else's change to them. */
export function getAttributeChanges(before: ItemAttributes, after: ItemAttributes): Partial<ItemAttributes> {
  const { removed, added } = diffTags(before.tags, after.tags)
  return {
    ...(after.enabled !== before.enabled && { enabled: after.enabled }),
    ...(after.expires !== before.expires && { expires: after.expires }),
    ...(after.notBefore !== before.notBefore && { notBefore: after.notBefore }),
    ...(Object.keys({ ...removed, ...added }).length > 0 && { tags: after.tags }),
  }
}

/** Applies `changes` to the current version. A PATCH replaces all tags, so a tag edit is applied to freshly read ones. */
export async function saveAttributeChanges(
  { items }: VaultApi,
  vault: VaultAddress,
  { kind, name, tags: original }: VaultItem,
  changes: Partial<ItemAttributes>
): Promise<ItemVersion> {
  const target = { kind, name }
  if (!changes.tags) return items.update(vault, target, changes)
  const currentTags = (await items.findCurrent(vault, target))?.tags ?? original
  return items.update(vault, target, {
    ...changes,
    tags: applyTagEdit(currentTags, { original, edited: changes.tags }),
  })
}

/** Returns the dates that `changes` removes and `result` still has. Azure does not document that null removes a date. */
export function findRetainedDates(changes: Partial<ItemAttributes>, result: ItemAttributes): DateName[] {
  return DATE_NAMES.filter((name) => changes[name] === null && result[name] !== null)
}
