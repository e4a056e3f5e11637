import { fromTagEntries, type TagEntry } from '@keystow/core'
import { t } from '@lingui/core/macro'
import { validateTags } from '../forms/TagsField'

export const MAX_VAULT_TAG_COUNT = 50

/** Unlike an item's, a vault's tag names ignore letter case and exclude some signs. */
export function validateVaultTags(entries: readonly TagEntry[]): string | undefined {
  const entryError = validateTags(entries, MAX_VAULT_TAG_COUNT)
  if (entryError) return entryError
  const names = entries.flatMap((entry) => Object.keys(fromTagEntries([entry]))).map((name) => name.toLowerCase())
  if (new Set(names).size < names.length) return t`Two tags have the same name.`
  const forbiddenSign = names.join('').match(/[<>%&\\?/]/)?.[0]
  return forbiddenSign && t`A tag's name can't contain ${forbiddenSign}`
}
