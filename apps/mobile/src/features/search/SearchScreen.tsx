import { MAX_QUERY_LENGTH, parseVaultUri } from '@keystow/core/search'
import { SearchField, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, useDeferredValue } from 'react'
import { TabScreen } from '../../components/navigation/Screen'
import { useCoverageText } from '../../components/vaults/useCoverageText'
import { useScope } from '../../stores/useScope'
import { ResultList } from './components/ResultList'
import { SearchFilters } from './components/SearchFilters'
import { ShortcutList } from './components/ShortcutList'
import { UriResult } from './components/UriResult'
import { useSearchForm } from './searchForm'
import { useUriOpener } from './useUriOpener'
import { useVocabulary } from './useVocabulary'

/** A change that adds this many characters at once is a paste. */
const MIN_PASTE_LENGTH = 10

export function SearchScreen(): ReactNode {
  const { t } = useLingui()
  const { environment } = useScope().account
  const [form, updateForm] = useSearchForm()
  const deferredForm = useDeferredValue(form)
  const uriOpener = useUriOpener()
  const vocabulary = useVocabulary()
  const uri = parseVaultUri(form.queryText, environment)
  const isBlank = deferredForm.queryText.trim() === '' && !deferredForm.type && !deferredForm.status

  function openIfUri(text: string): void {
    const parsedUri = parseVaultUri(text, environment)
    if (parsedUri?.status === 'valid') void uriOpener.open(parsedUri.target)
  }

  function changeQuery(queryText: string): void {
    updateForm({ queryText })
    uriOpener.cancel()
    if (queryText.length - form.queryText.length >= MIN_PASTE_LENGTH) openIfUri(queryText)
  }

  const controls = (
    <YStack gap="1.5" mb={uri ? 0 : -8}>
      <SearchField
        label={t`Search all vaults`}
        maxLength={MAX_QUERY_LENGTH}
        value={form.queryText}
        onChangeText={changeQuery}
        onSubmitEditing={() => openIfUri(form.queryText)}
      />
      {!uri && <SearchFilters />}
    </YStack>
  )

  return (
    <TabScreen title={t`Search`} subtitle={useCoverageText()} accessory={controls} isScrollable={uri !== null}>
      {uri && (
        <YStack>
          <UriResult uri={uri} opener={uriOpener} />
        </YStack>
      )}
      {!uri && (isBlank ? <ShortcutList /> : <ResultList form={deferredForm} vocabulary={vocabulary} />)}
    </TabScreen>
  )
}
