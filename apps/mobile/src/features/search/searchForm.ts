import { memoizeByOwner } from '@keystow/core'
import type { ItemStatus, ResultType } from '@keystow/core/search'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import type { AccountScope } from '../../stores/accountScope'
import { useScope } from '../../stores/useScope'

export const PAGE_SIZE = 50

export interface SearchForm {
  queryText: string
  type: ResultType | undefined
  status: ItemStatus | undefined
  limit: number
}

// Not component state, because rotating a tablet can move the screen between the list pane and the navigator.
const getSearchFormStore = memoizeByOwner((_scope: AccountScope) =>
  createStore<SearchForm>(() => ({ queryText: '', type: undefined, status: undefined, limit: PAGE_SIZE }))
)

/** A change that does not set `limit` returns to the first page. */
export function useSearchForm(): [SearchForm, (changes: Partial<SearchForm>) => void] {
  const store = getSearchFormStore(useScope())
  return [useStore(store), (changes) => store.setState({ limit: PAGE_SIZE, ...changes })]
}
