import type { ItemKind } from '../../model/item'
import type { PeriodTerm } from './periodRules'
import type { Condition, Grouping, Predicate } from './query'
import { createRule, type Rule } from './scanner'

export interface ConditionTerm {
  type: 'condition'
  condition: Condition
}

/** `without` negates only a property that something can have. `except` negates all that follows it. */
export type Negation = 'not' | 'without' | 'except'
export type Conjunction = 'and' | 'or' | ','

export type Term =
  | ConditionTerm
  | PeriodTerm
  | { type: 'noun'; noun: 'items' | 'vaults' }
  | { type: 'negation'; negation: Negation }
  | { type: 'conjunction'; conjunction: Conjunction }
  | { type: 'grouping'; grouping: Grouping }

/** Words whose omission cannot change the answer. */
const FILLER_WORDS = [
  'what|which|how many|number of|count|show|list|find|give|get|tell|display|see|please|can you|could you',
  'me|my|our|i|we|the|all|any|every|of|in|inside|from|across|that|there|where|ones|still|currently|now|right now',
  'is|are|be|been|has|have|having|do|does|set|with|hold|holds|contain|contains|already|yet',
].join('|')

const VAULT = '(?:key ?)?vault'
const EXPIRY = '(?:an? |any )?(?:expiry|expiration|end)(?: dates?)?'
const EXPIRE = '(?:expires?|runs? out|lapses?)'
const NETWORKS = '(?:all networks|any network|every network|the (?:public )?internet|the public|everyone|anywhere)'
const SWITCH_STATE = '(?: (?:is )?(?:turned |switched )?((?:not )?(?:on|enabled)|off|disabled))?'
const KEYWORDS = `${FILLER_WORDS}|an?|and|or|not|no|without|as|expired|disabled|enabled|(?:secret|key|certificate|cert|item|vault|tag)s?`
/** A name or tag that the user supplies. It needs quotes when it is also a keyword. */
const TEXT = `("[^"]+"|(?!(?:${KEYWORDS})(?: |$))[^ ,"=:!*]+)`
const TAG_PAIR = `("[^"]+"|[^ ,"=:!<>~]+) ?[=:] ?("[^"]+"|[^ ,"=!*]+)`

export function createCondition(predicate: Predicate, isNegated = false): Term[] {
  return [{ type: 'condition', condition: { ...predicate, isNegated } }]
}

function unquote(text: string): string {
  return text.replaceAll('"', '')
}

function createTagCondition(text: string, value?: string): Term[] {
  return createCondition({ field: 'tag', text: unquote(text), value: value ? unquote(value) : null })
}

function createNameRule(source: string, match: Extract<Predicate, { field: 'name' }>['match']): Rule<Term> {
  return createRule(source, (text) => createCondition({ field: 'name', match, text: unquote(text) }))
}

function createKindRule(source: string, kind: ItemKind): Rule<Term> {
  return createRule(source, () => createCondition({ field: 'kind', kind }))
}

const isOff = (state: string | undefined): boolean => state !== undefined && state !== 'on' && state !== 'enabled'
const OPEN_ACCESS: Predicate = { field: 'networkAccess', access: 'all' }
const ANY_TAG: Predicate = { field: 'tag', text: null, value: null }

/** Stands for "soon" until a period or the user's warning threshold replaces it. */
const EXPIRING: Predicate = { field: 'expiresIn', from: null, to: null }

const STATUS_RULES: Rule<Term>[] = [
  // The future tense is known only for expiry: nothing tells what will be disabled.
  createRule(`(?:will(?: be(?= expiring))?|going to|set to)(?= (?:not |never )?(?:${EXPIRE}|expiring))`),
  createRule(`(?:(?:about|due) to ${EXPIRE}|expiring|running out|due)(?: soon)?`, () => createCondition(EXPIRING)),
  createRule(`${EXPIRE} soon|soon (?:to )?${EXPIRE}|(?:close to|near|nearing) ${EXPIRY}`, () =>
    createCondition(EXPIRING)
  ),
  createRule(`expired|lapsed|overdue|out of date|past (?:its |their )?${EXPIRY}`, () =>
    createCondition({ field: 'expired' })
  ),
  createRule('(?:un|non-?)expired', () => createCondition({ field: 'expired' }, true)),
  createRule('non-?expiring', () => createCondition({ field: 'hasExpiry' }, true)),
  createRule(`${EXPIRE}|${EXPIRY}`, () => createCondition({ field: 'hasExpiry' })),
  createRule('(?:turned |switched )(on|off)', (state) => createCondition({ field: 'enabled' }, isOff(state))),
  createRule('(enabled|disabled)', (state) => createCondition({ field: 'enabled' }, isOff(state))),
  createRule('pending|not (?:yet )?(?:been )?issued', () => createCondition({ field: 'pending' })),
]

const VAULT_RULES: Rule<Term>[] = [
  createRule(`purge[ -]protect(?:ion|ed)${SWITCH_STATE}`, (state) =>
    createCondition({ field: 'purgeProtection' }, isOff(state))
  ),
  createRule('protected (?:from|against) purg(?:e|ing)', () => createCondition({ field: 'purgeProtection' })),
  createRule(`(?:open|exposed|accessible|reachable) (?:to|from) ${NETWORKS}`, () => createCondition(OPEN_ACCESS)),
  createRule('allows? public (?:network )?access', () => createCondition(OPEN_ACCESS)),
  createRule(`(?:allows?|accepts?) (?:(?:access|traffic|connections) from )?${NETWORKS}`, () =>
    createCondition(OPEN_ACCESS)
  ),
  createRule(`public|publicly (?:accessible|reachable)|(?:is|are) open(?! to )|open(?= ${VAULT}s)`, () =>
    createCondition(OPEN_ACCESS)
  ),
  createRule(`(?:behind )?(?:an? )?firewall(?:ed|s)?${SWITCH_STATE}`, (state) =>
    createCondition(OPEN_ACCESS, !isOff(state))
  ),
  createRule('private(?:[ -]only)?', () => createCondition({ field: 'networkAccess', access: 'private' })),
  createRule('(?:could|can) (?:you )?not (?:be |you )?read|unreadable|unread', () =>
    createCondition({ field: 'readable' }, true)
  ),
]

const TAG_AND_NAME_RULES: Rule<Term>[] = [
  createRule(`(?:(?:an? )?tag(?:ged|s)? (?:with |as )?)?${TAG_PAIR}`, createTagCondition),
  createRule(`(?:an? )?tag(?:ged|s)? (?:with |as )?${TEXT}`, (text) => createTagCondition(text)),
  createRule(`(?:an? )?${TEXT} tag`, (text) => createTagCondition(text)),
  createRule('(?:an? )?tags?|tagged', () => createCondition(ANY_TAG)),
  createRule('untagged', () => createCondition(ANY_TAG, true)),
  createNameRule(`(?:named|called) ${TEXT}`, 'equals'),
  createNameRule(`${TEXT} in (?:the|its|their) names?`, 'contains'),
  createNameRule(`(?:(?:whose )?names? contains?|containing|matching) ${TEXT}`, 'contains'),
  createNameRule(`(?:(?:whose )?names? )?(?:starts?|starting|begins?|beginning) with ${TEXT}`, 'startsWith'),
  createNameRule(`(?:(?:whose )?names? )?(?:ends?|ending) (?:with|in) ${TEXT}`, 'endsWith'),
]

const GROUP_BY = '(?:(?:grouped |broken down )?by|per|(?:in|for|of) each)'

const GROUPING_RULES: Rule<Term>[] = [
  createRule(`${GROUP_BY} ${VAULT}`, () => [{ type: 'grouping', grouping: { field: 'vault' } }]),
  createRule(`${GROUP_BY} (?:type|kind)`, () => [{ type: 'grouping', grouping: { field: 'kind' } }]),
  createRule(`${GROUP_BY} (?:tag ${TEXT}|${TEXT} tag)`, (suffixName, prefixName) => [
    { type: 'grouping', grouping: { field: 'tag', tagName: unquote(suffixName ?? prefixName) } },
  ]),
]

const STRUCTURE_RULES: Rule<Term>[] = [
  createRule(`(?:in|across|from) (?:(?:all|any|every)(?: of)? )?(?:my |our |the )?${VAULT}s?$`),
  createRule(`${VAULT}s?`, () => [{ type: 'noun', noun: 'vaults' }]),
  createRule('items?|things|anything|everything', () => [{ type: 'noun', noun: 'items' }]),
  createKindRule('secrets?', 'secret'),
  createKindRule('keys?', 'key'),
  createKindRule('certificates?|certs?', 'certificate'),
  createRule('not|never|no longer|outside', () => [{ type: 'negation', negation: 'not' }]),
  createRule('without|no|lacks?|lacking|missing', () => [{ type: 'negation', negation: 'without' }]),
  createRule('except(?: for)?|excluding|other than|apart from', () => [{ type: 'negation', negation: 'except' }]),
  createRule('(and|or|,)', (conjunction) => [{ type: 'conjunction', conjunction: conjunction as Conjunction }]),
  // Before a noun, "but" would mean "except".
  createRule('but(?= (?:is|are|has|have|not|still|enabled|disabled|expired) ?)'),
]

/** In order of precedence. */
export const VOCABULARY_RULES: readonly Rule<Term>[] = [
  ...GROUPING_RULES,
  ...VAULT_RULES,
  ...STATUS_RULES,
  ...STRUCTURE_RULES,
  ...TAG_AND_NAME_RULES,
  createRule(FILLER_WORDS),
]

/** Reads the names of known vaults, with the word "vault" before or after them. */
export function createVaultNameRule(isKnownVault: (name: string) => boolean): Rule<Term> {
  return createRule(`(?:(?:in|from) (?:the )?)?(?:${VAULT} )?${TEXT}(?: ${VAULT})?`, (text) =>
    isKnownVault(unquote(text)) ? createCondition({ field: 'vault', vaultName: unquote(text) }) : null
  )
}
