import { memoizeByOwner } from '@keystow/core'
import { countExpiriesByDay, planReminders, type Reminder } from '@keystow/core/expiry'
import { plural, t } from '@lingui/core/macro'
// The background task mounts no provider that would activate the catalog.
import '../../../locales/i18n'
import type { ScheduledNotification } from '../../../services/Notifications'
import type { Services } from '../../../services/Services'
import { getAccountRegistry } from '../../../stores/accountManager'
import type { AccountScope } from '../../../stores/accountScope'
import { getSettingsStore } from '../../../stores/settings'
import { getReminderStore } from './reminderStore'

/** Keeps the system's pending notifications in step with all stored accounts. */
export interface ReminderScheduler {
  /** Stores the expiry counts of the scope's inventory and reschedules. Ignores demo mode and a removed account. */
  recordInventory(scope: AccountScope): Promise<void>
  reschedule(): Promise<void>
}

function toNotification({ accountId, time, crossings }: Reminder): ScheduledNotification {
  const sentences = crossings.map(({ itemCount, thresholdDays }) => {
    const period = plural(thresholdDays, { one: 'a day', other: '# days' })
    return plural(itemCount, { one: `# item expires within ${period}.`, other: `# items expire within ${period}.` })
  })
  return { accountId, time, title: t`Expiry warning`, body: sentences.join(' ') }
}

function createReminderScheduler(services: Services): ReminderScheduler {
  const { notifications, clock } = services
  const registry = getAccountRegistry(services)
  const settings = getSettingsStore(services)
  const reminders = getReminderStore(services)
  let lastUpdate: Promise<unknown> = Promise.resolve()
  let appliedPlanJson: string | null = null

  const isStoredAccount = (accountId: string): boolean =>
    registry.store.getState().accounts.some(({ id }) => id === accountId)

  async function eraseRemovedAccounts(): Promise<void> {
    if (Object.keys(reminders.store.getState().daysByAccount).every(isStoredAccount)) return
    await reminders.update((state) => ({
      ...state,
      daysByAccount: Object.fromEntries(Object.entries(state.daysByAccount).filter(([id]) => isStoredAccount(id))),
    }))
  }

  async function applyPlan(): Promise<void> {
    await Promise.all([registry.ready, settings.ready, reminders.ready])
    await eraseRemovedAccounts()
    const isGranted = (await notifications.getPermission()) === 'granted'
    const { isEnabled, daysByAccount } = reminders.store.getState()
    const isActive = isEnabled && isGranted && registry.store.getState().accounts.length > 0
    const plan = isActive ? planReminders(daysByAccount, clock.getTime(), settings.store.getState().thresholds) : []

    const planJson = JSON.stringify({ isActive, plan })
    if (planJson === appliedPlanJson) return
    appliedPlanJson = null
    await notifications.replaceScheduled(plan.map(toNotification))
    await notifications.setBackgroundRefreshEnabled(isActive)
    appliedPlanJson = planJson
  }

  /** Updates run one at a time, because two interleaved replacements would leave duplicates. */
  function reschedule(): Promise<void> {
    const update = lastUpdate.then(applyPlan)
    lastUpdate = update.catch(() => undefined)
    return update
  }

  async function recordInventory({ account, inventory }: AccountScope): Promise<void> {
    await inventory.ready
    const state = inventory.store.getState()
    // Without a cache or a sync, the inventory says nothing about the account.
    if (isStoredAccount(account.id) && state.discovery.syncedAt !== null) {
      const days = countExpiriesByDay(state, clock.getTime())
      await reminders.update((stored) => ({
        ...stored,
        daysByAccount: { ...stored.daysByAccount, [account.id]: days },
      }))
    }
    await reschedule()
  }

  // These subscriptions outlive every screen, because removing the last account unmounts them all.
  registry.store.subscribe(() => void reschedule().catch(() => undefined))
  settings.store.subscribe(() => void reschedule().catch(() => undefined))
  return { recordInventory, reschedule }
}

export const getReminderScheduler = memoizeByOwner(createReminderScheduler)
