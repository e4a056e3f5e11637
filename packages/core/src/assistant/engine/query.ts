import type { ItemKind } from '../../model/item'
import type { Vault } from '../../model/vault'

/** Epoch milliseconds. `from` is inclusive and `to` exclusive; null leaves that side open. */
export interface Period {
  from: number | null
  to: number | null
}

export type Predicate =
  | { field: 'kind'; kind: ItemKind }
  | { field: 'vault'; vaultName: string }
  | { field: 'expired' | 'hasExpiry' | 'enabled' | 'pending' | 'purgeProtection' | 'readable' }
  | ({ field: 'expiresIn' | 'expiredIn' } & Period)
  | { field: 'networkAccess'; access: Vault['networkAccess'] }
  /** Without `value`, `text` is a tag's name or value. Without `text`, any tag matches. */
  | { field: 'tag'; text: string | null; value: string | null }
  | { field: 'name'; match: 'equals' | 'contains' | 'startsWith' | 'endsWith'; text: string }

export type Condition = Predicate & { isNegated: boolean }

/** Holds when any of its conditions does. */
export type Clause = readonly Condition[]

export type Grouping = { field: 'vault' | 'kind' } | { field: 'tag'; tagName: string }

/** All clauses must hold. When the subject is `vaults`, `itemClauses` must hold for at least one item of the vault. */
export interface InventoryQuery {
  subject: 'items' | 'vaults'
  vaultClauses: readonly Clause[]
  itemClauses: readonly Clause[]
  grouping: Grouping | null
}

/** Why a question has no answer. `words` quotes the part of the question that the engine could not read. */
export type Rejection =
  | { type: 'rejected'; reason: 'unknownWords' | 'unknownName'; words: string }
  | { type: 'rejected'; reason: 'help' | 'ambiguous' | 'valueRequest' | 'writeRequest' }

export const AMBIGUOUS: Rejection = { type: 'rejected', reason: 'ambiguous' }

export function rejectWords(words: readonly string[]): Rejection {
  return { type: 'rejected', reason: 'unknownWords', words: words.join(' ') }
}
