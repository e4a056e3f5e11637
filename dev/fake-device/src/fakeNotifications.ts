import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@keystow/mobile/src/services/Notifications'

export interface FakeNotifications extends Notifications {
  getScheduled(): readonly ScheduledNotification[]
  isBackgroundRefreshEnabled(): boolean
  /** Acts as the system's settings. The default is `undetermined`, and the user then allows the prompt. */
  setPermission(permission: NotificationPermission): void
  /** A press without a listener waits for the next one, as the press that launches the app does. */
  pressNotification(notification: ScheduledNotification): void
}

export function createFakeNotifications(): FakeNotifications {
  let permission: NotificationPermission = 'undetermined'
  let scheduled: readonly ScheduledNotification[] = []
  let isRefreshEnabled = false
  let pressListener: ((accountId: string) => void) | null = null
  const unreportedAccountIds: string[] = []

  return {
    getScheduled: () => scheduled,
    isBackgroundRefreshEnabled: () => isRefreshEnabled,
    setPermission(nextPermission) {
      permission = nextPermission
    },
    pressNotification({ accountId }) {
      if (pressListener) pressListener(accountId)
      else unreportedAccountIds.push(accountId)
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted'
      return permission
    },
    openSystemSettings: async () => undefined,
    async replaceScheduled(notifications) {
      scheduled = notifications
    },
    async setBackgroundRefreshEnabled(isEnabled) {
      isRefreshEnabled = isEnabled
    },
    subscribeToPresses(listener) {
      pressListener = listener
      for (const accountId of unreportedAccountIds.splice(0)) listener(accountId)
      return () => {
        pressListener = null
      }
    },
  }
}
