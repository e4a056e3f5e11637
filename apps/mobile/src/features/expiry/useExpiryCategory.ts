import type { ExpiryCategory } from '@keystow/core/expiry'
import { defineScopeState, useScopeState } from '../../stores/scopeState'

const categoryState = defineScopeState<ExpiryCategory>('due')

/** The list that the Expiry tab shows. A tablet's two panes share it. */
export function useExpiryCategory(): [ExpiryCategory, (category: ExpiryCategory) => void] {
  return useScopeState(categoryState)
}
