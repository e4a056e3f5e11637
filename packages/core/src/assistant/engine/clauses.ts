import type { Clause, Condition, Period } from './query'
import type { Conjunction, Negation, Term } from './vocabulary'

/** A condition with the words before it. */
interface Phrase {
  condition: Condition
  conjunction: Conjunction | null
  negation: Negation | null
  period: Period | null
}

export interface TimeReference {
  now: number
  /** The end of "soon". */
  soon: number
}

const EXPIRY_FIELDS: readonly Condition['field'][] = ['expired', 'hasExpiry', 'expiresIn', 'expiredIn']
const PROPERTY_FIELDS: readonly Condition['field'][] = ['hasExpiry', 'tag', 'purgeProtection', 'networkAccess']

/** Only conditions of one category can be alternatives. */
function getCategory({ field }: Condition): string {
  if (EXPIRY_FIELDS.includes(field) || field === 'enabled' || field === 'pending') return 'status'
  return field === 'purgeProtection' || field === 'networkAccess' ? 'setting' : field
}

/** Names the attribute that `condition` fixes to one of several values, or returns null. */
function getExclusiveKey(condition: Condition): string | null {
  const { field, isNegated } = condition
  if (field === 'hasExpiry') return isNegated ? 'expiry' : null
  if (isNegated) return null
  if (EXPIRY_FIELDS.includes(field)) return 'expiry'
  if (field === 'tag') return condition.value === null ? null : `tag:${condition.text}`
  if (field === 'name') return condition.match === 'equals' ? field : null
  return field === 'kind' || field === 'vault' ? field : null
}

/** True when nothing satisfies both, so that "and" between them can only list alternatives. */
function areExclusive(first: Condition, second: Condition): boolean {
  const isPending = ({ field, isNegated }: Condition): boolean => field === 'pending' && !isNegated
  // A pending certificate has no other status.
  if (isPending(first) !== isPending(second)) return getCategory(first) === getCategory(second)
  const exclusiveKey = getExclusiveKey(first)
  return exclusiveKey !== null && exclusiveKey === getExclusiveKey(second)
}

/** Attaches conjunctions and negations to the next condition, and a period to the nearest status. */
function collectPhrases(terms: readonly Term[]): Phrase[] | null {
  const phrases: Phrase[] = []
  let pending: Omit<Phrase, 'condition'> = { conjunction: null, negation: null, period: null }

  for (const term of terms) {
    if (pending.negation && term.type !== 'condition') return null
    if (term.type === 'conjunction') pending.conjunction = term.conjunction
    if (term.type === 'negation') pending.negation = term.negation
    if (term.type === 'noun' && pending.conjunction && pending.conjunction !== ',') return null
    if (term.type === 'period') {
      const owner = phrases.filter(({ condition }) => getCategory(condition) === 'status').at(-1) ?? pending
      if (owner.period || pending.conjunction) return null
      owner.period = term.period
    }
    if (term.type === 'condition') {
      const isStatus = getCategory(term.condition) === 'status'
      phrases.push({ ...pending, condition: term.condition, period: isStatus ? pending.period : null })
      pending = { conjunction: null, negation: null, period: isStatus ? null : pending.period }
    }
  }
  return pending.negation || pending.period || (pending.conjunction ?? ',') !== ',' ? null : phrases
}

/** Returns null when the period contradicts the tense of the verb, as in "expired next week". */
function applyPeriod({ condition, period }: Phrase, { now, soon }: TimeReference): Condition | null {
  if (!period) return condition.field === 'expiresIn' ? { ...condition, from: now, to: soon } : condition
  if (condition.isNegated || !EXPIRY_FIELDS.includes(condition.field)) return null
  const from = period.from ?? Number.NEGATIVE_INFINITY
  const to = period.to ?? Number.POSITIVE_INFINITY
  if (condition.field !== 'expired') {
    return to > Math.max(from, now)
      ? { field: 'expiresIn', from: Math.max(from, now), to: period.to, isNegated: false }
      : null
  }
  const isPast = period.from === null ? to <= now : from < now
  return isPast ? { field: 'expiredIn', from: period.from, to: Math.min(to, now), isNegated: false } : null
}

function isNegationClear({ negation, condition }: Phrase, next: Phrase | undefined): boolean {
  if (negation === 'except') return next === undefined
  if (negation === 'without' && !PROPERTY_FIELDS.includes(condition.field)) return false
  // In "not expired or disabled", the negation may or may not cover the second condition.
  if (!negation || !next?.conjunction || next.negation) return true
  if (negation === 'not') return getCategory(next.condition) !== getCategory(condition)
  // "No purge protection or firewall" is unclear, but "no purge protection or open to all networks" is not.
  const isOpenAccess = next.condition.field === 'networkAccess' && !next.condition.isNegated
  return isOpenAccess || !PROPERTY_FIELDS.includes(next.condition.field)
}

/** A comma stands for the conjunction that ends its list. */
function resolveConjunction(phrases: readonly Phrase[], index: number): Conjunction | null {
  const conjunction = phrases[index]?.conjunction ?? null
  return conjunction === ',' ? (resolveConjunction(phrases, index + 1) ?? 'and') : conjunction
}

/** Returns null unless the terms have exactly one reading. */
export function buildClauses(terms: readonly Term[], time: TimeReference): Clause[] | null {
  const phrases = collectPhrases(terms)
  if (!phrases?.every((phrase, index) => isNegationClear(phrase, phrases[index + 1]))) return null

  const clauses: Condition[][] = []
  let previousConjunction: Conjunction | null = null
  for (const [index, phrase] of phrases.entries()) {
    const timedCondition = applyPeriod(phrase, time)
    if (!timedCondition) return null
    const condition = { ...timedCondition, isNegated: timedCondition.isNegated !== (phrase.negation !== null) }
    const conjunction = resolveConjunction(phrases, index)
    const previous = clauses.at(-1)?.at(-1)
    const isSameCategory = previous !== undefined && getCategory(previous) === getCategory(condition)
    const isListed = previous && conjunction && areExclusive(previous, condition)
    if (conjunction === 'or' && !isSameCategory) return null
    if (isSameCategory && conjunction && previousConjunction && conjunction !== previousConjunction) return null
    previousConjunction = isSameCategory ? conjunction : null

    if (conjunction === 'or' || isListed) clauses.at(-1)?.push(condition)
    // As in "expired secrets and disabled keys", which is two questions.
    else if (clauses.flat().some((other) => areExclusive(other, condition))) return null
    else clauses.push([condition])
  }
  return clauses
}
