import type { ItemKind } from '@keystow/core'
import type { Facts, InventoryFacts } from '@keystow/core/assistant'
import { t } from '@lingui/core/macro'
import { getKindPluralLabel } from '../../../components/format/labels'
import { describeComponents } from '../../../components/format/nameSuggestions'
import type { Attachment } from '../chatHistory'

function createInventoryAttachment(facts: InventoryFacts): Attachment | null {
  const { query, matchCount: totalCount } = facts
  if (totalCount === 0) return null
  if (query.subject === 'vaults') return { type: 'vaults', totalCount, rows: facts.vaults.map(({ name }) => name) }
  if (!query.grouping) {
    const rows = facts.items.map(({ kind, vaultName, name }) => ({ kind, vaultName, name }))
    return { type: 'items', totalCount, rows }
  }
  const isByKind = query.grouping.field === 'kind'
  const rows = facts.groups.map(({ key, itemCount }) => ({
    label: isByKind ? getKindPluralLabel(key as ItemKind) : (key ?? t`Without this tag`),
    itemCount,
  }))
  return { type: 'counts', totalCount: facts.groupCount, rows }
}

/** The rows, table or examples below an answer. They come from `facts`, never from a model's text. */
export function createAttachment(facts: Facts): Attachment | null {
  switch (facts.type) {
    case 'inventory':
      return createInventoryAttachment(facts)
    case 'subnets':
      return facts.outcome.status === 'planned' ? { type: 'subnets', plan: facts.outcome.plan } : null
    case 'names':
      return {
        type: 'names',
        rows: facts.suggestions.map((suggestion) => ({
          name: suggestion.name,
          description: describeComponents(suggestion),
        })),
      }
    case 'incomplete':
      return { type: 'examples', topic: facts.topic }
    case 'rejected':
      return { type: 'examples', topic: 'all' }
  }
}
