import { type Account, memoizeByOwner } from '@keystow/core'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import { type Services, useServices } from '../../../services/Services'
import { getAccountManager, getAccountRegistry } from '../../../stores/accountManager'
import { type AccountScope, createAccountScope } from '../../../stores/accountScope'
import { useActiveScope } from '../../../stores/useScope'
import { getReminderScheduler } from './reminderScheduler'

/** The id of the account that has a temporary scope, or null. */
const getTemporaryAccountStore = memoizeByOwner((_services: Services) => createStore<string | null>(() => null))

function findLiveScope(services: Services, accountId: string): AccountScope | null {
  const { scope } = getAccountManager(services).session.getState()
  return scope?.account.id === accountId ? scope : null
}

async function refreshScope(services: Services, scope: AccountScope): Promise<void> {
  await scope.inventory.syncAll()
  if (!scope.signal.aborted) await getReminderScheduler(services).recordInventory(scope)
}

/** Stops when the app opens the account or comes to the foreground, where the user can switch to it or remove it. */
async function refreshInTemporaryScope(services: Services, account: Account): Promise<void> {
  const removalController = new AbortController()
  const scope = createAccountScope(account, services, removalController.signal)
  const unsubscribers = [
    AppState.addEventListener('change', (status) => status === 'active' && scope.dispose()).remove,
    getAccountManager(services).session.subscribe(() => findLiveScope(services, account.id) && scope.dispose()),
    getAccountRegistry(services).store.subscribe(
      ({ accounts }) => accounts.some(({ id }) => id === account.id) || removalController.abort()
    ),
  ]
  getTemporaryAccountStore(services).setState(account.id)
  try {
    await refreshScope(services, scope)
  } finally {
    scope.dispose()
    for (const unsubscribe of unsubscribers) unsubscribe()
    getTemporaryAccountStore(services).setState(null)
  }
}

/**
 * The background task: syncs every account and reschedules the reminders.
 * An open account is synced through its live scope, because two scopes would redeem the same refresh token.
 */
export async function refreshReminders(services: Services): Promise<void> {
  const registry = getAccountRegistry(services)
  await registry.ready
  // The system may end the task before a sync does, so the stored counts are scheduled first.
  await getReminderScheduler(services).reschedule()

  for (const account of registry.store.getState().accounts) {
    if (AppState.currentState === 'active') return
    if (!findLiveScope(services, account.id)) await refreshInTemporaryScope(services, account)
    const liveScope = findLiveScope(services, account.id)
    if (liveScope) await refreshScope(services, liveScope)
  }
}

/** True while a stopped temporary scope of the active account ends its token refresh. No screen may send a request then. */
export function useHasTemporaryScope(): boolean {
  const accountId = useActiveScope()?.account.id
  return useStore(getTemporaryAccountStore(useServices()), (temporaryAccountId) => temporaryAccountId === accountId)
}
