import type { Tags } from './vault'

export const MAX_ITEM_NAME_LENGTH = 127
export const MAX_TAG_COUNT = 15
export const MAX_TAG_LENGTH = 256

const GUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i
const DOMAIN_LABEL_PATTERN = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/i

export function isValidItemName(name: string): boolean {
  return name.length <= MAX_ITEM_NAME_LENGTH && /^[0-9a-z-]+$/i.test(name)
}

export function isValidVaultName(name: string): boolean {
  return /^[a-z][a-z0-9-]{1,22}[a-z0-9]$/i.test(name) && !name.includes('--')
}

export function isGuid(text: string): boolean {
  return GUID_PATTERN.test(text)
}

/** A tenant is named by its id or by one of its domains. */
export function isValidTenant(text: string): boolean {
  const labels = text.split('.')
  return isGuid(text) || (labels.length > 1 && labels.every((label) => DOMAIN_LABEL_PATTERN.test(label)))
}

export interface TagEntry {
  name: string
  value: string
}

export type TagsProblem = 'tooMany' | 'missingName' | 'duplicateName' | 'tooLong'

function isFilledTag({ name, value }: TagEntry): boolean {
  return name.trim() !== '' || value !== ''
}

export function findTagsProblem(entries: readonly TagEntry[], maxCount = MAX_TAG_COUNT): TagsProblem | null {
  const tags = entries.filter(isFilledTag)
  if (tags.length > maxCount) return 'tooMany'
  if (tags.some(({ name }) => name.trim() === '')) return 'missingName'
  if (tags.some(({ name, value }) => Math.max(name.length, value.length) > MAX_TAG_LENGTH)) return 'tooLong'
  return new Set(tags.map(({ name }) => name.trim())).size < tags.length ? 'duplicateName' : null
}

export function toTagEntries(tags: Tags): TagEntry[] {
  return Object.entries(tags).map(([name, value]) => ({ name, value }))
}

/** Blank rows are dropped. */
export function fromTagEntries(entries: readonly TagEntry[]): Tags {
  return Object.fromEntries(entries.filter(isFilledTag).map(({ name, value }) => [name.trim(), value]))
}
