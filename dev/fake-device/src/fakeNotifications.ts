import type { Notifications } from '@keystow/mobile/src/services/Notifications'

export type FakeNotifications = Notifications

export function createFakeNotifications(): FakeNotifications {
  return { cancelAll: async () => undefined }
}
