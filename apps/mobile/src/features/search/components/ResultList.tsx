import type { VaultItem } from '@keystow/core'
import {
  countResults,
  createStatusFilter,
  groupItems,
  parseQuery,
  type SearchResults,
  searchInventory,
  suggestTerms,
} from '@keystow/core/search'
import { Button, type ListGroup, MessageBox, PAGE_MARGIN, StateView, useAnnouncement, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import SearchXIcon from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { getKindPluralLabel, joinDetails } from '../../../components/format/labels'
import { useNow } from '../../../components/hooks/useNow'
import { type Entry, EntryList } from '../../../components/items/EntryList'
import { InventoryFallback } from '../../../components/vaults/InventoryFallback'
import { useSettings } from '../../../stores/settings'
import { useInventory } from '../../../stores/useInventory'
import { PAGE_SIZE, type SearchForm, useSearchForm } from '../searchForm'
import { HighlightedText } from './HighlightedText'

interface ShownResults extends SearchResults {
  terms: readonly string[]
  /** True when the query has no results and `terms` are a suggestion. */
  isNearMatch: boolean
}

function useResults({ queryText, type, status, limit }: SearchForm, vocabulary: readonly string[]): ShownResults {
  const source = { vaults: useInventory((state) => state.vaults), lists: useInventory((state) => state.lists) }
  const now = useNow()
  const { thresholds } = useSettings()
  const hasStatus = status && createStatusFilter(status, now, thresholds)
  const request = { terms: parseQuery(queryText), type, limit, hasStatus }

  const results = searchInventory(source, request)
  const terms = countResults(results) === 0 ? suggestTerms(source, request, vocabulary) : null
  if (!terms) return { ...results, terms: request.terms, isNearMatch: false }
  return { ...searchInventory(source, { ...request, terms }), terms, isNearMatch: true }
}

function toGroups({ vaults, items }: SearchResults): ListGroup<Entry>[] {
  const itemGroups = groupItems(items).map(({ vaultName, kind, items: rows }) => ({
    key: `${vaultName}/${kind}`,
    title: joinDetails(vaultName, getKindPluralLabel(kind)),
    rows,
  }))
  return [{ key: 'vaults', title: t`Vaults`, rows: vaults }, ...itemGroups]
}

/** Returns the content type and tags that hold a term which the name lacks, or undefined when there are none. */
function renderMatchedDetails({ name, contentType, tags }: VaultItem, terms: readonly string[]): ReactNode {
  const otherTerms = terms.filter((term) => !name.toLowerCase().includes(term))
  const details = [contentType ?? '', ...Object.entries(tags).map(([tagName, value]) => `${tagName}: ${value}`)]
  const text = joinDetails(
    ...details.filter((detail) => otherTerms.some((term) => detail.toLowerCase().includes(term)))
  )
  return text === '' ? undefined : <HighlightedText text={text} terms={terms} variant="captionStrong" />
}

function NoResults(): ReactNode {
  const [{ type, status }, updateForm] = useSearchForm()
  const hasFilter = type !== undefined || status !== undefined
  return (
    <InventoryFallback>
      <StateView
        icon={SearchXIcon}
        title={t`Nothing matches`}
        message={t`Search looks at names, tags and content types in the vaults that were read, never at values.`}
      >
        {hasFilter && (
          <Button label={t`Clear filters`} onPress={() => updateForm({ type: undefined, status: undefined })} />
        )}
      </StateView>
    </InventoryFallback>
  )
}

export function ResultList({ form, vocabulary }: { form: SearchForm; vocabulary: readonly string[] }): ReactNode {
  const [, updateForm] = useSearchForm()
  const results = useResults(form, vocabulary)
  const { terms, isNearMatch, hasMore } = results
  const suggestion = terms.join(' ')
  const resultCount = countResults(results)
  useAnnouncement(
    hasMore ? t`More than ${resultCount} results` : plural(resultCount, { one: '# result', other: '# results' })
  )

  const nearMatchNotice = isNearMatch && (
    <YStack px={PAGE_MARGIN} pt="1" pb="2">
      <MessageBox isAlert title={t`No exact match`} message={t`Showing results for “${suggestion}”.`} />
    </YStack>
  )
  const moreButton = hasMore && (
    <Button variant="secondary" label={t`Show more`} onPress={() => updateForm({ limit: form.limit + PAGE_SIZE })} />
  )

  return (
    <EntryList
      scrollResetKey={`${form.queryText}/${form.type}/${form.status}`}
      header={nearMatchNotice}
      groups={toGroups(results)}
      renderName={(name) => <HighlightedText text={name} terms={terms} variant="strong" />}
      renderItemSubtitle={(item) => renderMatchedDetails(item, terms)}
      emptyState={<NoResults />}
      footer={moreButton}
    />
  )
}
