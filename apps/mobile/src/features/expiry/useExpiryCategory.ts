import { memoizeByOwner } from '@keystow/core'
import type { ExpiryCategory } from '@keystow/core/expiry'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import type { AccountScope } from '../../stores/accountScope'
import { useScope } from '../../stores/useScope'

// Not component state, because a tablet's two panes share it, and it must survive a rotation that remounts them.
const getCategoryStore = memoizeByOwner((_scope: AccountScope) => createStore<ExpiryCategory>(() => 'due'))

/** The list that the Expiry tab shows. */
export function useExpiryCategory(): [ExpiryCategory, (category: ExpiryCategory) => void] {
  const store = getCategoryStore(useScope())
  return [useStore(store), (category) => store.setState(category)]
}
