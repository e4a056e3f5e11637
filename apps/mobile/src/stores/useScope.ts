import { createContext, use, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../services/Services'
import { getAccountManager } from './accountManager'
import type { AccountScope } from './accountScope'

export const ScopeContext = createContext<AccountScope | null>(null)

/** Returns the scope of the surrounding screen. The screen remounts when the account changes. */
export function useScope(): AccountScope {
  const scope = use(ScopeContext)
  if (!scope) throw new Error('useScope requires a ScopeContext')
  return scope
}

/** For layouts and screens outside any scope. Null until there is an account or a demo. */
export function useActiveScope(): AccountScope | null {
  return useStore(getAccountManager(useServices()).session, (session) => session.scope)
}

/** While true, every control that writes to Azure is disabled. */
export function useIsOffline(): boolean {
  const { connectivity } = useScope().services
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOffline)
}
