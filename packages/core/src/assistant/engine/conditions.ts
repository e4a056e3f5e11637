import { isVaultRead, type VaultLists } from '../../inventory'
import { isPendingCertificate, isSameName, type VaultItem } from '../../model/item'
import { hasVaultResource, type KnownVault, type Tags } from '../../model/vault'
import type { Clause, Predicate } from './query'

function matchesTags(tags: Tags, { text, value }: Extract<Predicate, { field: 'tag' }>): boolean {
  return Object.entries(tags).some(([tagName, tagValue]) => {
    if (text === null) return true
    if (value === null) return isSameName(tagName, text) || isSameName(tagValue, text)
    return isSameName(tagName, text) && isSameName(tagValue, value)
  })
}

function matchesName(name: string, { match, text }: Extract<Predicate, { field: 'name' }>): boolean {
  const lowerCaseName = name.toLowerCase()
  if (match === 'equals') return lowerCaseName === text
  return lowerCaseName[match === 'contains' ? 'includes' : match](text)
}

/** Returns null for a pending certificate, which is neither enabled nor disabled and has no real expiry date. */
function testStatus(item: VaultItem, predicate: Predicate, now: number): boolean | null {
  if (isPendingCertificate(item)) return null
  const { expires } = item
  switch (predicate.field) {
    case 'enabled':
      return item.enabled
    case 'hasExpiry':
      return expires !== null
    case 'expired':
      return expires !== null && expires < now
    case 'expiresIn':
    case 'expiredIn':
      return expires !== null && expires >= (predicate.from ?? 0) && (predicate.to === null || expires < predicate.to)
    default:
      throw new Error(`Field "${predicate.field}" does not apply to an item`)
  }
}

function testItem(item: VaultItem, predicate: Predicate, now: number): boolean | null {
  switch (predicate.field) {
    case 'kind':
      return item.kind === predicate.kind
    case 'tag':
      return matchesTags(item.tags, predicate)
    case 'name':
      return matchesName(item.name, predicate)
    case 'pending':
      return isPendingCertificate(item)
    default:
      return testStatus(item, predicate, now)
  }
}

/** Returns null when `predicate` needs the vault's resource and the user cannot read it. */
function testVault(vault: KnownVault, lists: VaultLists, predicate: Predicate): boolean | null {
  const resource = hasVaultResource(vault) ? vault : null
  switch (predicate.field) {
    case 'vault':
      return vault.name === predicate.vaultName
    case 'name':
      return matchesName(vault.name, predicate)
    case 'readable':
      return isVaultRead(lists)
    case 'purgeProtection':
      return resource ? resource.purgeProtection : null
    case 'networkAccess':
      return resource && resource.networkAccess === predicate.access
    case 'tag':
      return resource && matchesTags(resource.tags, predicate)
    default:
      throw new Error(`Field "${predicate.field}" does not apply to a vault`)
  }
}

export function matchesItem(item: VaultItem, clauses: readonly Clause[], now: number): boolean {
  return clauses.every((clause) => clause.some((condition) => testItem(item, condition, now) === !condition.isNegated))
}

/** Returns null when the result depends on settings that are unknown. */
export function matchesVault(vault: KnownVault, lists: VaultLists, clauses: readonly Clause[]): boolean | null {
  const clauseResults = clauses.map((clause) => {
    const results = clause.map((condition) => {
      const result = testVault(vault, lists, condition)
      return result === null ? null : result !== condition.isNegated
    })
    return results.includes(true) || (results.includes(null) ? null : false)
  })
  return !clauseResults.includes(false) && (clauseResults.includes(null) ? null : true)
}
