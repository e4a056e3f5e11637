import type { InventoryState } from '../../inventory'
import { DAY_MS } from '../../model/expiryStatus'
import { hasVaultResource } from '../../model/vault'
import { type NameSuggestion, suggestNames } from '../../naming'
import { findSubnetFacts, type NetworkListing, type SubnetFacts } from '../subnets/findSubnetFacts'
import { parseSubnetQuestion, SUBNET_TOPIC } from '../subnets/parseSubnetQuestion'
import { parseInventoryQuestion } from './parseInventoryQuestion'
import { NAMING_TOPIC, type NamingQuestion, parseNamingQuestion } from './parseNamingQuestion'
import type { InventoryQuery, Rejection } from './query'
import { type QueryResult, runQuery } from './runQuery'
import { normalizeQuestion } from './scanner'

export const MAX_QUESTION_LENGTH = 1000

export interface FactSources {
  inventory: InventoryState
  now: number
  /** How many days "soon" covers. */
  soonDays: number
  /** Called only for a question about subnets. */
  listNetworks(): Promise<NetworkListing>
}

export type InventoryFacts = { type: 'inventory'; query: InventoryQuery } & QueryResult

/** What code computed for a question. Every provider answers from these. */
export type Facts =
  | InventoryFacts
  | SubnetFacts
  | { type: 'names'; suggestions: NameSuggestion[] }
  | { type: 'incomplete'; topic: 'names' | 'subnets' }
  | Rejection

const HELP_FORM = /^(?:help|hi|hello|what can (?:you do|i ask))$/
const WRITE_FORM =
  /^(?:please |can you |could you )?(?:delete|remove|purge(?![ -]protect)|rotate|renew|create|add|disable|enable|set|change|update|extend|recover|restore|rename|turn|tag)(?: |$)/
const VALUE_FORM = /(?:^| )(?:values?|reveal|copy|decrypt)(?: |$)/

function findNameFacts({ request }: NamingQuestion, { vaults }: InventoryState): Facts {
  if (!request) return { type: 'incomplete', topic: 'names' }
  const usedNames = [...vaults.values()].flatMap((vault) =>
    hasVaultResource(vault) ? [vault.name, vault.resourceGroup] : [vault.name]
  )
  return { type: 'names', suggestions: suggestNames(request.prefix, request.parts, usedNames) }
}

export async function findFacts(question: string, sources: FactSources): Promise<Facts> {
  if (question.length > MAX_QUESTION_LENGTH)
    throw new RangeError(`question has ${question.length} characters; the limit is ${MAX_QUESTION_LENGTH}`)
  const { inventory, now, soonDays } = sources
  const text = normalizeQuestion(question)
  if (HELP_FORM.test(text)) return { type: 'rejected', reason: 'help' }
  if (WRITE_FORM.test(text)) return { type: 'rejected', reason: 'writeRequest' }

  if (NAMING_TOPIC.test(text)) {
    const parsed = parseNamingQuestion(text)
    return parsed.type === 'rejected' ? parsed : findNameFacts(parsed, inventory)
  }
  if (SUBNET_TOPIC.test(text)) {
    const parsed = parseSubnetQuestion(text)
    if (parsed.type === 'rejected') return parsed
    if (parsed.requests.length === 0) return { type: 'incomplete', topic: 'subnets' }
    return findSubnetFacts(parsed, await sources.listNetworks())
  }

  const parsed = parseInventoryQuestion(text, inventory, { now, soon: now + soonDays * DAY_MS })
  if (parsed.type === 'inventory') return { ...parsed, ...runQuery(parsed.query, inventory, now) }
  return VALUE_FORM.test(text) ? { type: 'rejected', reason: 'valueRequest' } : parsed
}
