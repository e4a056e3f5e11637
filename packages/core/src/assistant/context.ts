import dayjs from 'dayjs'
import { createExpiryReport } from '../expiry/expiryReport'
import { type ItemKind, isPendingCertificate, type VaultItem } from '../model/item'
import { hasVaultResource, type KnownVault, type Tags, type Vault } from '../model/vault'
import type { FactSources, Facts, InventoryFacts } from './engine/findFacts'
import type { InventoryQuery } from './engine/query'
import { type GroupCount, runQuery } from './engine/runQuery'

const MAX_CONTEXT_ROW_COUNT = 12
/** With the instructions, the history and a reply, this fits a context window of 4,096 tokens. */
const MAX_ROWS_LENGTH = 2400
const MAX_TAG_COUNT = 5
const MAX_TAG_LENGTH = 40
const MAX_UNREAD_NAME_COUNT = 5

interface ItemRow {
  name: string
  kind: ItemKind
  vault: string
  /** Takes the place of `enabled` and `expires` for a certificate that has not been issued. */
  pending?: true
  enabled?: boolean
  expires?: string | null
  tags?: Tags
}

interface VaultRow extends Partial<Pick<Vault, 'purgeProtection' | 'networkAccess' | 'tags'>> {
  name: string
}

type Row = ItemRow | VaultRow | GroupCount | { name: string | null; cidr: string; usableAddresses: number }

/** All that a model learns of the account: names, dates, flags and tags. It has no field for a value. */
export interface AssistantContext {
  today: string
  /** The query engine's own answer, or null when it has none. */
  answer: string | null
  /** Given only without an answer. */
  totals?: Record<string, number>
  rows?: Row[]
  omittedRowCount?: number
  unreadVaultCount?: number
  unreadVaults?: string[]
}

const ITEMS_BY_KIND: InventoryQuery = {
  subject: 'items',
  vaultClauses: [],
  itemClauses: [],
  grouping: { field: 'kind' },
}

function formatDay(time: number): string {
  return dayjs(time).format('YYYY-MM-DD')
}

function shortenTags(tags: Tags): Tags | undefined {
  const entries = Object.entries(tags).slice(0, MAX_TAG_COUNT)
  if (entries.length === 0) return undefined
  return Object.fromEntries(entries.map((entry) => entry.map((text) => text.slice(0, MAX_TAG_LENGTH))))
}

// Rows copy each field by name, so that a field added to the model never reaches a provider unnoticed.
function toItemRow(item: VaultItem): ItemRow {
  const { name, kind, vaultName, enabled, expires, tags } = item
  if (isPendingCertificate(item)) return { name, kind, vault: vaultName, pending: true, tags: shortenTags(tags) }
  const expiryDay = expires === null ? null : formatDay(expires)
  return { name, kind, vault: vaultName, enabled, expires: expiryDay, tags: shortenTags(tags) }
}

function toVaultRow(vault: KnownVault): VaultRow {
  if (!hasVaultResource(vault)) return { name: vault.name }
  const { name, purgeProtection, networkAccess, tags } = vault
  return { name, purgeProtection, networkAccess, tags: shortenTags(tags) }
}

function limitRows(allRows: readonly Row[], totalCount: number): Pick<AssistantContext, 'rows' | 'omittedRowCount'> {
  const rows = allRows.slice(0, MAX_CONTEXT_ROW_COUNT)
  while (JSON.stringify(rows).length > MAX_ROWS_LENGTH) rows.pop()
  return { rows, omittedRowCount: totalCount - rows.length }
}

function summarizeCoverage({ coverage }: Pick<InventoryFacts, 'coverage'>): Partial<AssistantContext> {
  const names = [...coverage.unreadVaultNames, ...coverage.staleVaultNames]
  return { unreadVaultCount: names.length, unreadVaults: names.slice(0, MAX_UNREAD_NAME_COUNT) }
}

function getInventoryRows({ query, items, vaults, groups, groupCount, matchCount }: InventoryFacts): [Row[], number] {
  if (query.grouping) {
    return [groups.map(({ key, itemCount }) => ({ key: key?.slice(0, MAX_TAG_LENGTH) ?? null, itemCount })), groupCount]
  }
  return [[...items.map(toItemRow), ...vaults.map(toVaultRow)], matchCount]
}

function countTotals({ inventory, now }: FactSources): Partial<AssistantContext> {
  const result = runQuery(ITEMS_BY_KIND, inventory, now)
  const countKind = (kind: ItemKind): number => result.groups.find(({ key }) => key === kind)?.itemCount ?? 0
  const { expired, disabled, noExpiry } = createExpiryReport(inventory, now, []).counts
  const totals = {
    vaults: inventory.vaults.size,
    secrets: countKind('secret'),
    keys: countKind('key'),
    certificates: countKind('certificate'),
    expired,
    disabled,
    withoutExpiry: noExpiry,
  }
  return { totals, ...summarizeCoverage(result) }
}

/** `answer` is the query engine's wording of `facts`. The result's size does not depend on the inventory's. */
export function buildContext(facts: Facts, answer: string, sources: FactSources): AssistantContext {
  const context = { today: formatDay(sources.now), answer }
  if (facts.type === 'rejected') return { ...context, answer: null, ...countTotals(sources) }
  if (facts.type === 'inventory')
    return { ...context, ...limitRows(...getInventoryRows(facts)), ...summarizeCoverage(facts) }
  if (facts.type === 'names') return { ...context, rows: facts.suggestions.map(({ name }) => ({ name })) }
  if (facts.type === 'incomplete' || facts.outcome.status !== 'planned') return context

  const { subnets } = facts.outcome.plan
  const rows = subnets.map(({ name, cidr, usableCount }) => ({ name, cidr, usableAddresses: usableCount }))
  return { ...context, ...limitRows(rows, rows.length) }
}
