/** `undetermined`: the system can show its prompt. `unavailable`: nothing can be scheduled, as in demo mode. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable'

export interface ScheduledNotification {
  time: number
  title: string
  body: string
  /** Passed to the listeners of `subscribeToPresses`. */
  accountId: string
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  openSystemSettings(): Promise<void>
  /** Replaces every notification whose time is still to come. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>
  /** Registers or unregisters the task that the entry point defines. */
  setBackgroundRefreshEnabled(isEnabled: boolean): Promise<void>
  /** Each press is reported once, also the one that launched the app. Returns a function that unsubscribes. */
  subscribeToPresses(listener: (accountId: string) => void): () => void
}
