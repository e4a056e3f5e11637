import { cancelAllScheduledNotificationsAsync } from 'expo-notifications'
import type { Notifications } from '../services/Notifications'

export function createDeviceNotifications(): Notifications {
  return { cancelAll: cancelAllScheduledNotificationsAsync }
}
