import { MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import BellIcon from 'lucide-react-native/icons/bell'
import BellOffIcon from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useReminderStatus } from '../reminders/useReminderStatus'

export function BlockedNotice({ onOpenSettings }: { onOpenSettings(): unknown }): ReactNode {
  const { t } = useLingui()
  return (
    <MessageBox
      tone="warning"
      icon={BellOffIcon}
      title={t`Notifications are blocked`}
      message={t`Allow them for Keystow in this device's settings.`}
      action={{ label: t`Open device settings`, onPress: onOpenSettings }}
    />
  )
}

/** Asks for the notification permission, or says that it is denied. Turning notifications off in Settings hides it. */
export function ReminderNotice(): ReactNode {
  const { t } = useLingui()
  const { permission, isEnabled, setEnabled, openSystemSettings } = useReminderStatus()
  if (!isEnabled) return null
  if (permission === 'denied') return <BlockedNotice onOpenSettings={openSystemSettings} />
  if (permission !== 'undetermined') return null
  return (
    <MessageBox
      icon={BellIcon}
      title={t`Get expiry warnings`}
      action={{ label: t`Turn on`, onPress: () => setEnabled(true) }}
    />
  )
}
