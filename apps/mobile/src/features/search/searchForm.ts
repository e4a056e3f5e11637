import type { ItemStatus, ResultType } from '@keystow/core/search'
import { defineScopeState, useScopeState } from '../../stores/scopeState'

export const PAGE_SIZE = 50

export interface SearchForm {
  queryText: string
  type: ResultType | undefined
  status: ItemStatus | undefined
  limit: number
}

const formState = defineScopeState<SearchForm>({
  queryText: '',
  type: undefined,
  status: undefined,
  limit: PAGE_SIZE,
})

/** A change that does not set `limit` returns to the first page. */
export function useSearchForm(): [SearchForm, (changes: Partial<SearchForm>) => void] {
  const [form, setForm] = useScopeState(formState)
  return [form, (changes) => setForm((current) => ({ ...current, limit: PAGE_SIZE, ...changes }))]
}
