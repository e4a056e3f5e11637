import { AMBIGUOUS, type Rejection, rejectWords } from '../engine/query'
import { createRule, NUMBER, parseNumber, type Rule, scanText } from '../engine/scanner'
import { MAX_SUBNET_COUNT, type SubnetRequest } from './planSubnets'

export interface SubnetQuestion {
  type: 'subnets'
  /** CIDR notation, the name of a virtual network, or null to let the planner choose. */
  target: string | null
  requests: SubnetRequest[]
}

type Term =
  | { type: 'target'; target: string }
  | { type: 'request'; request: SubnetRequest }
  | { type: 'subnetCount'; count: number }

const FILLER_WORDS = [
  'plan|design|suggest|propose|split|divide|carve|size|fit|find|need|needs|want|give|help|please|can you|could you',
  'how (?:big|large)|what|which|should|do|is|be|i|we|me|my|an?|the|new|free|for|of|in|into|inside|within|from|with',
  'and|up|each|using|to|,|subnets?|address (?:space|range)|(?:virtual )?network|vnet|cidr|range',
].join('|')
const HOSTS = '(?:hosts?|addresses|ips?|ip addresses|vms?|machines?|nodes?|devices?|endpoints?)'
const QUALIFIERS = 'not|no|without|except|avoid|avoiding|plus|than|least|most|over|under|about|or|by|ipv6|times|x'
const LABEL = `((?!(?:${FILLER_WORDS}|${QUALIFIERS}|${HOSTS})(?:[ :]|$))[a-z][\\w.-]{0,63})`
/** A label is read only at the end of a list entry, where it cannot be the start of a qualifier. */
const ENTRY_END = '(?= ,| and | in |$)'

export const SUBNET_TOPIC = /(?:^| )(?:subnets?|address (?:space|range)|cidr)(?: |$)|\d\.\d+\/\d/

function createRequest(hostCount: string, name: string | null = null): Term[] {
  return [{ type: 'request', request: { name, hostCount: parseNumber(hostCount) } }]
}

const RULES: Rule<Term>[] = [
  createRule('([\\da-f.:]+/\\d+)', (target) => [{ type: 'target', target }]),
  createRule(`(?:in|inside|within|from) (?:the )?(?:vnet |(?:virtual )?network )?${LABEL}`, (target) => [
    { type: 'target', target },
  ]),
  createRule(`${NUMBER} subnets?`, (count) => [{ type: 'subnetCount', count: parseNumber(count) }]),
  createRule(`${NUMBER}(?: ${HOSTS})? for ${LABEL}${ENTRY_END}`, createRequest),
  createRule(`${NUMBER} ${LABEL} ${HOSTS}`, createRequest),
  createRule(`${NUMBER}(?: ${HOSTS})?`, (hostCount) => createRequest(hostCount)),
  createRule(`(?:${FILLER_WORDS}):?`),
  createRule(`${LABEL}(?::| with)? ${NUMBER}(?: ${HOSTS})?${ENTRY_END}`, (name, count) => createRequest(count, name)),
]

/** `requests` is empty when `text` gives no host count, or none within the limits. */
export function parseSubnetQuestion(text: string): SubnetQuestion | Rejection {
  const { terms, unknownWords } = scanText(text.replace(/(\/\d+):/, '$1'), RULES)
  if (unknownWords.length > 0) return rejectWords(unknownWords)

  const [target = null, ...otherTargets] = terms.flatMap((term) => (term.type === 'target' ? term.target : []))
  const listed = terms.flatMap((term) => (term.type === 'request' ? term.request : []))
  const [count = listed.length, ...otherCounts] = terms.flatMap((term) =>
    term.type === 'subnetCount' ? term.count : []
  )
  if (otherTargets.length > 0 || otherCounts.length > 0) return AMBIGUOUS
  if (listed.length > 1 && count !== listed.length) return AMBIGUOUS

  const isWithinLimits = count <= MAX_SUBNET_COUNT && listed.every(({ hostCount }) => hostCount > 0)
  if (!isWithinLimits) return { type: 'subnets', target, requests: [] }
  const requests = listed.length === 1 ? Array.from({ length: count }, () => listed).flat() : listed
  return { type: 'subnets', target, requests }
}
