import { type ReactNode, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { replaceOpenScreens } from '../../../components/navigation/navigation'
import { useServices } from '../../../services/Services'
import { getAccountManager, getAccountRegistry } from '../../../stores/accountManager'
import { useActiveScope } from '../../../stores/useScope'
import { getReminderScheduler } from './reminderScheduler'

/** Reminders are planned once the inventory has been unchanged for this long, not for each page of a sync. */
const DEBOUNCE_MS = 1000

function useReminderUpdates(): void {
  const services = useServices()
  const scope = useActiveScope()

  useEffect(() => {
    if (!scope) return
    const scheduler = getReminderScheduler(services)
    // The next change or app state event repeats a failed update.
    const recordInventory = (): void => void scheduler.recordInventory(scope).catch(() => undefined)
    let timer = setTimeout(recordInventory, DEBOUNCE_MS)
    const unsubscribe = scope.inventory.store.subscribe(() => {
      clearTimeout(timer)
      timer = setTimeout(recordInventory, DEBOUNCE_MS)
    })
    // Timers stop in the background, and the permission may have changed by the time the app returns.
    const subscription = AppState.addEventListener('change', (status) => status !== 'inactive' && recordInventory())
    return () => {
      clearTimeout(timer)
      unsubscribe()
      subscription.remove()
      recordInventory()
    }
  }, [services, scope])
}

/** A press opens the Expiry tab in the account that the notification counts. */
function useReminderPresses(): void {
  const services = useServices()
  const [pressCount, setPressCount] = useState(0)

  useEffect(() => {
    async function openAccount(accountId: string): Promise<void> {
      const accountManager = getAccountManager(services)
      const isStored = getAccountRegistry(services)
        .store.getState()
        .accounts.some(({ id }) => id === accountId)
      const isOpen = accountManager.session.getState().scope?.account.id === accountId
      if (isStored && !isOpen) await accountManager.switchAccount(accountId)
    }
    const countPress = (): void => setPressCount((count) => count + 1)
    return services.notifications.subscribeToPresses((accountId) => openAccount(accountId).then(countPress, countPress))
  }, [services])

  // The navigation waits for the render that mounts the account's navigator.
  useEffect(() => {
    if (pressCount > 0) replaceOpenScreens('/expiry')
  }, [pressCount])
}

/** Must be outside `ScopeProvider`, so that it stays mounted while the account changes. */
export function ReminderEffects(): ReactNode {
  useReminderUpdates()
  useReminderPresses()
  return null
}
