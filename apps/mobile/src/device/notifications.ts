import { t } from '@lingui/core/macro'
import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { NotificationPermission, Notifications, ScheduledNotification } from '../services/Notifications'
import { setBackgroundTaskEnabled } from './backgroundTask'

const CHANNEL_ID = 'expiry'
/** iOS turns the date into an interval in whole seconds and rejects one that is not positive. */
const MIN_LEAD_TIME_MS = 2000

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await setNotificationChannelAsync(CHANNEL_ID, { name: t`Expiry warnings`, importance: AndroidImportance.DEFAULT })
}

/** Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides. */
async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync()
  if (status === 'granted') return 'granted'
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}

async function requestPermission(): Promise<NotificationPermission> {
  await createChannel()
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  return status === 'granted' ? 'granted' : 'denied'
}

async function replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void> {
  // Android delays alarms while the device is idle, so a notification that is already due must stay.
  for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
    if (Number(content.data?.time) > Date.now()) await cancelScheduledNotificationAsync(identifier)
  }
  if (notifications.length > 0) await createChannel()
  for (const { time, title, body, accountId } of notifications) {
    const date = Math.max(time, Date.now() + MIN_LEAD_TIME_MS)
    await scheduleNotificationAsync({
      content: { title, body, sound: true, data: { accountId, time } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    })
  }
}

function subscribeToPresses(listener: (accountId: string) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const accountId = response?.notification.request.content.data?.accountId
    if (typeof accountId !== 'string') return
    clearLastNotificationResponse()
    listener(accountId)
  }
  const subscription = addNotificationResponseReceivedListener(handleResponse)
  handleResponse(getLastNotificationResponse())
  return () => subscription.remove()
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  return {
    getPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    replaceScheduled,
    setBackgroundRefreshEnabled: setBackgroundTaskEnabled,
    subscribeToPresses,
  }
}
