import { memoizeByOwner } from '@keystow/core'
import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import type { NotificationPermission, Notifications } from '../../../services/Notifications'
import { useServices } from '../../../services/Services'
import { useScope } from '../../../stores/useScope'
import { getReminderScheduler } from './reminderScheduler'
import { getReminderStore } from './reminderStore'

export interface ReminderStatus {
  /** Null until the system has answered. */
  permission: NotificationPermission | null
  isEnabled: boolean
  /** Enabling shows the system's prompt when it is needed. A failure is reported in a toast. */
  setEnabled(isEnabled: boolean): Promise<void>
  openSystemSettings(): Promise<void>
}

// Shared, because the Expiry tab stays mounted while the settings screen asks for the permission.
const getPermissionStore = memoizeByOwner((_notifications: Notifications) =>
  createStore<NotificationPermission | null>(() => null)
)

export function useReminderStatus(): ReminderStatus {
  const { t } = useLingui()
  const showToast = useToast()
  const services = useServices()
  const { notifications } = useScope().services
  const reminderStore = getReminderStore(services)
  const permissionStore = getPermissionStore(notifications)

  useEffect(() => {
    const readPermission = (): void =>
      void notifications.getPermission().then((permission) => permissionStore.setState(permission))
    readPermission()
    const subscription = AppState.addEventListener('change', (status) => status === 'active' && readPermission())
    return () => subscription.remove()
  }, [notifications, permissionStore])

  async function saveEnabled(isEnabled: boolean): Promise<void> {
    await reminderStore.update((state) => ({ ...state, isEnabled }))
    if (isEnabled) permissionStore.setState(await notifications.requestPermission())
    await getReminderScheduler(services).reschedule()
  }

  return {
    permission: useStore(permissionStore),
    isEnabled: useStore(reminderStore.store, (state) => state.isEnabled),
    setEnabled: (isEnabled) =>
      saveEnabled(isEnabled).catch(() => showToast({ message: t`Couldn't update your notifications`, isError: true })),
    openSystemSettings: notifications.openSystemSettings,
  }
}
