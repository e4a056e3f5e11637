import { memoizeByOwner } from '@keystow/core'
import type { Dispatch, SetStateAction } from 'react'
import { useStore } from 'zustand'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AccountScope } from './accountScope'
import { useScope } from './useScope'

type ScopeState<State> = (scope: AccountScope) => StoreApi<State>

/** Call it at module level, and read the result with `useScopeState`. */
export function defineScopeState<State>(initialState: State): ScopeState<State> {
  return memoizeByOwner((_scope: AccountScope) => createStore<State>(() => initialState))
}

/**
 * As `useState`, for a value that belongs to the account scope. A tab's state needs it, because rotating a tablet can
 * move the tab between the list pane and the navigator, which remounts it.
 */
export function useScopeState<State>(getStore: ScopeState<State>): [State, Dispatch<SetStateAction<State>>] {
  const store = getStore(useScope())
  return [useStore(store), (state) => store.setState(state, true)]
}
