import type { ItemKind } from '@keystow/core'
import type { Clause, Coverage, InventoryFacts } from '@keystow/core/assistant'
import { plural, t } from '@lingui/core/macro'
import { getKindPluralLabel } from '../../../components/format/labels'
import { describeCondition } from './describeCondition'
import { joinNames, joinSentences, joinWithAnd } from './joinPhrases'

/** Selects the plural form of a phrase whose subject has no number. */
const PLURAL_COUNT = 2

function describeCount(noun: ItemKind | 'item' | 'vault', count: number): string {
  return {
    secret: plural(count, { 0: 'no secrets', one: '# secret', other: '# secrets' }),
    key: plural(count, { 0: 'no keys', one: '# key', other: '# keys' }),
    certificate: plural(count, { 0: 'no certificates', one: '# certificate', other: '# certificates' }),
    item: plural(count, { 0: 'no items', one: '# item', other: '# items' }),
    vault: plural(count, { 0: 'no vaults', one: '# vault', other: '# vaults' }),
  }[noun]
}

function describeClause(clause: Clause, count: number, now: number): string {
  const [first = '', ...others] = clause.map((condition) => describeCondition(condition, count, now))
  if (others.length === 0) return first
  const alternatives = others.reduce((left, right) => t`${left} or ${right}`, first)
  return t`either ${alternatives}`
}

/** Alternatives come last, where it is clear what "or" covers. */
function describeClauses(clauses: readonly Clause[], count: number, now: number): string[] {
  const orderedClauses = [...clauses].sort((first, second) => first.length - second.length)
  return orderedClauses.map((clause) => describeClause(clause, count, now))
}

function getSingleKind([condition, ...others]: Clause): ItemKind | null {
  return condition?.field === 'kind' && !condition.isNegated && others.length === 0 ? condition.kind : null
}

function isVaultNameClause(clause: Clause): boolean {
  return clause.every(({ field }) => field === 'vault')
}

/** A single kind becomes the sentence's noun in place of a condition. */
function splitKind(itemClauses: readonly Clause[]): { kind: ItemKind | undefined; otherClauses: Clause[] } {
  return {
    kind: itemClauses.flatMap((clause) => getSingleKind(clause) ?? [])[0],
    otherClauses: itemClauses.filter((clause) => !getSingleKind(clause)),
  }
}

type SentenceParts = [subject: string, phrases: string[]]

function getVaultSentenceParts({ query, matchCount }: InventoryFacts, now: number): SentenceParts {
  const phrases = describeClauses(query.vaultClauses, matchCount, now)
  if (query.itemClauses.length === 0) return [describeCount('vault', matchCount), phrases]

  const { kind, otherClauses } = splitKind(query.itemClauses)
  const noun = kind ? getKindPluralLabel(kind).toLowerCase() : t`items`
  const itemPhrase = joinWithAnd(describeClauses(otherClauses, PLURAL_COUNT, now))
  const items = itemPhrase ? t`${noun} that ${itemPhrase}` : noun
  const holdingPhrase = plural(matchCount, { one: `holds ${items}`, other: `hold ${items}` })
  return [describeCount('vault', matchCount), [...phrases, holdingPhrase]]
}

function getItemSentenceParts({ query, matchCount }: InventoryFacts, now: number): SentenceParts {
  const { kind, otherClauses } = splitKind(query.itemClauses)
  const phrases = describeClauses([...otherClauses, ...query.vaultClauses.filter(isVaultNameClause)], matchCount, now)
  const settingClauses = query.vaultClauses.filter((clause) => !isVaultNameClause(clause))
  const settingPhrase = joinWithAnd(describeClauses(settingClauses, 1, now))
  const vaultPhrase = plural(matchCount, {
    one: `is in a vault that ${settingPhrase}`,
    other: `are in a vault that ${settingPhrase}`,
  })
  return [describeCount(kind ?? 'item', matchCount), settingPhrase ? [...phrases, vaultPhrase] : phrases]
}

/** States the count together with every condition, so that the user sees how the question was read. */
export function describeMatches(facts: InventoryFacts, now: number): string {
  const getParts = facts.query.subject === 'vaults' ? getVaultSentenceParts : getItemSentenceParts
  const [subject, phrases] = getParts(facts, now)
  if (phrases.length === 0) return t`I found ${subject}.`
  const predicate = joinWithAnd(phrases)
  const sentence = t`${subject} ${predicate}.`
  return sentence.charAt(0).toUpperCase() + sentence.slice(1)
}

export function describeCoverage({ unreadVaultNames, staleVaultNames, isVaultListIncomplete }: Coverage): string {
  const unreadVaults = joinNames(unreadVaultNames)
  const staleVaults = joinNames(staleVaultNames)
  return joinSentences(
    unreadVaults && t`I couldn't read ${unreadVaults}, so there may be more.`,
    staleVaults && t`I couldn't refresh ${staleVaults}, so I used saved data.`,
    isVaultListIncomplete && t`The list of vaults may be incomplete.`
  )
}
