import { abbreviateLocation, findEnvironment, type NameParts, type ResourcePrefix } from '../../naming'
import { AMBIGUOUS, type Rejection, rejectWords } from './query'
import { createRule, type Rule, scanText } from './scanner'

export interface NamingQuestion {
  type: 'names'
  /** Null when the question lacks the resource type or the workload. */
  request: { prefix: ResourcePrefix; parts: NameParts } | null
}

type Term = { part: keyof NameParts; text: string } | { part: 'prefix'; text: ResourcePrefix }

const RESOURCE_WORDS: Record<ResourcePrefix, string> = {
  kv: '(?:key ?)?vault|kv',
  rg: 'resource group|rg',
  vnet: 'virtual network|vnet',
  snet: 'subnet',
  pep: 'private endpoint',
}
const RESOURCE = `(?:${Object.values(RESOURCE_WORDS).join('|')})`
const FILLER_WORDS = [
  'suggest|propose|recommend|generate|give|pick|need|help|please|can you|could you|what|how|should|do|can|would|is|be',
  'i|we|me|my|our|an?|the|some|new|good|names?|naming|call|for|in|of|,|environment|region|caf',
].join('|')
const QUALIFIERS = 'not|no|without|with|and|or|but|that|than|like|secret|key|certificate|team|app|service|workload'
const WORD = `(?!(?:${FILLER_WORDS}|${QUALIFIERS}|${RESOURCE})(?: |$))[a-z][a-z0-9-]*`
const WORKLOAD_NOUN = '(?: (?:team|app|service|workload))?'

export const NAMING_TOPIC =
  /^name |\bnaming\b|\b(?:suggest|propose|recommend|generate|pick|good)\b.* names?\b|\bname for\b|\b(?:i|we) (?:name|call)\b/

function isLocationWord(word: string): boolean {
  return /^(?:us|uk|uae|gov|\d)$/.test(word) || abbreviateLocation(word) !== word
}

/** `text` is one or two words, of which one may name the environment. */
function createWorkloadTerms(text: string): Term[] {
  const words = text.split(' ')
  const isEnvironment = (word: string): boolean => !word.includes('-') && findEnvironment(word) !== undefined
  const workload = words.filter((word) => !isEnvironment(word)).join(' ')
  const environmentTerms = words.filter(isEnvironment).map((word): Term => ({ part: 'environment', text: word }))
  return workload ? [...environmentTerms, { part: 'workload', text: workload }] : environmentTerms
}

const RULES: Rule<Term>[] = [
  ...Object.entries(RESOURCE_WORDS).map(([prefix, source]) =>
    createRule<Term>(source, () => [{ part: 'prefix', text: prefix as ResourcePrefix }])
  ),
  createRule(`in (${WORD}(?: ${WORD}){0,2}(?: \\d)?)`, (text) =>
    text.split(' ').every(isLocationWord) ? [{ part: 'location', text }] : null
  ),
  createRule(`for (?:(?:an?|the|my|our|new) )*(${WORD}(?: ${WORD})?)${WORKLOAD_NOUN}`, createWorkloadTerms),
  createRule(`(${WORD}(?: ${WORD})?)${WORKLOAD_NOUN}(?= ${RESOURCE}(?! names?))`, createWorkloadTerms),
  createRule('([a-z]+)', (text) => (findEnvironment(text) ? [{ part: 'environment', text }] : null)),
  createRule(FILLER_WORDS),
]

export function parseNamingQuestion(text: string): NamingQuestion | Rejection {
  const { terms, unknownWords } = scanText(text, RULES)
  if (unknownWords.length > 0) return rejectWords(unknownWords)
  if (new Set(terms.map(({ part }) => part)).size < terms.length) return AMBIGUOUS

  const findPart = (name: keyof NameParts): string | undefined => terms.find(({ part }) => part === name)?.text
  const prefix = terms.find((term) => term.part === 'prefix')?.text
  const workload = findPart('workload')
  if (!prefix || !workload) return { type: 'names', request: null }
  const parts = { workload, environment: findPart('environment'), location: findPart('location') }
  return { type: 'names', request: { prefix, parts } }
}
