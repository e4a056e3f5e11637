import { getVaultLists, type InventoryState } from '../../inventory'
import { ITEM_KINDS, isSameName } from '../../model/item'
import { buildClauses, type TimeReference } from './clauses'
import { createPeriodRules } from './periodRules'
import { AMBIGUOUS, type Clause, type Condition, type InventoryQuery, type Rejection, rejectWords } from './query'
import { createRule, scanText } from './scanner'
import { createCondition, createVaultNameRule, type Term, VOCABULARY_RULES } from './vocabulary'

const SETTING_FIELDS: readonly Condition['field'][] = ['purgeProtection', 'networkAccess', 'readable']
const HYPHENATED_NAME = '[a-z0-9]+(?:-[a-z0-9]+)+'

/** Forms that consist of known words, but that a filter cannot answer. */
const UNSUPPORTED_FORMS = [
  /^(?:is|are|do|does|did|has|have|will) (?:not|all|every\w*|there not?)\b/,
  /\b(?:where|with|have|has) (?:all|every\w*)\b/,
  /\b(?:and|or) (?:what|which|how)\b/,
  /\b(?:is|are) in (?:all|every)\b/,
  /\bor not$/,
]

// Every row shows its expiry date and its vault, so these forms are plain lookups.
const EXPIRY_DATE_FORM = /^when (?:does|do|did|will) (.+) (?:expire|run out)$/
const LOCATION_FORM = /^which vaults? (?:has|have|holds?|contains?) (\S+-\S+)$/

function hasItemNamed(inventory: InventoryState, name: string): boolean {
  return [...inventory.vaults.keys()].some((vaultName) => {
    const lists = getVaultLists(inventory, vaultName)
    return ITEM_KINDS.some((kind) => lists[kind].items.some((item) => isSameName(item.name, name)))
  })
}

function getNoun(term: Term): InventoryQuery['subject'] | null {
  if (term.type === 'noun') return term.noun
  if (term.type !== 'condition') return null
  return term.condition.field === 'kind' ? 'items' : null
}

/** "Vaults that do not have expired keys" is no filter on keys, unlike "vaults with keys that have not expired". */
function isItemNounNegated(terms: readonly Term[]): boolean {
  const nounIndex = terms.findIndex((term) => getNoun(term) === 'items')
  return terms.slice(0, nounIndex).some((term, index) => {
    const next = terms[index + 1]
    return term.type === 'negation' && next?.type === 'condition' && !SETTING_FIELDS.includes(next.condition.field)
  })
}

/** Decides whether each clause describes items or vaults. Returns null when the question leaves that open. */
function assignClauses(clauses: readonly Clause[], terms: readonly Term[]): Omit<InventoryQuery, 'grouping'> | null {
  const nouns = terms.flatMap((term) => getNoun(term) ?? [])
  const hasField = (...fields: Condition['field'][]): boolean =>
    clauses.flat().some(({ field }) => fields.includes(field))
  const hasBothNouns = nouns.includes('items') && nouns.includes('vaults')
  const subject = nouns[0] ?? (hasField(...SETTING_FIELDS) ? 'vaults' : 'items')
  if (hasBothNouns && hasField('tag', 'name')) return null
  if (subject === 'items' && hasField(...SETTING_FIELDS) && !hasBothNouns) return null

  const vaultFields: Condition['field'][] = ['vault', ...SETTING_FIELDS]
  if (subject === 'vaults' && !hasBothNouns) vaultFields.push('tag', 'name')
  const isVaultClause = (clause: Clause): boolean => clause.every(({ field }) => vaultFields.includes(field))
  const itemClauses = clauses.filter((clause) => !isVaultClause(clause))
  if (subject === 'vaults' && hasBothNouns !== itemClauses.length > 0) return null
  if (subject === 'vaults' && hasBothNouns && isItemNounNegated(terms)) return null
  return { subject, itemClauses, vaultClauses: clauses.filter(isVaultClause) }
}

/** Accepts `text` only when every word has a meaning and the whole has one reading. */
export function parseInventoryQuestion(
  text: string,
  inventory: InventoryState,
  time: TimeReference
): { type: 'inventory'; query: InventoryQuery } | Rejection {
  const filterText = text.replace(EXPIRY_DATE_FORM, '$1').replace(LOCATION_FORM, '$1')
  const { terms, unknownWords } = scanText<Term>(filterText, [
    ...createPeriodRules(time.now),
    createVaultNameRule((name) => inventory.vaults.has(name)),
    ...VOCABULARY_RULES,
    createRule(`(${HYPHENATED_NAME})`, (name) =>
      hasItemNamed(inventory, name) ? createCondition({ field: 'name', match: 'equals', text: name }) : null
    ),
  ])
  const unknownName = unknownWords.find((word) => new RegExp(`^(?=[a-z])${HYPHENATED_NAME}$`).test(word))
  if (unknownName) return { type: 'rejected', reason: 'unknownName', words: unknownName }
  if (unknownWords.length > 0) return rejectWords(unknownWords)

  const groupings = terms.flatMap((term) => (term.type === 'grouping' ? term.grouping : []))
  const isSupported = terms.length > 0 && groupings.length <= 1 && !UNSUPPORTED_FORMS.some((form) => form.test(text))
  const clauses = isSupported && buildClauses(terms, time)
  const query = clauses && assignClauses(clauses, terms)
  const [grouping = null] = groupings
  if (!query || (grouping && query.subject === 'vaults')) return AMBIGUOUS
  return { type: 'inventory', query: { ...query, grouping } }
}
