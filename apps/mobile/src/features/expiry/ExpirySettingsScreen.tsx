import { REMINDER_HOUR } from '@keystow/core/expiry'
import { RowGroup, Section, SwitchRow } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { Screen } from '../../components/navigation/Screen'
import { BlockedNotice } from './components/ReminderNotice'
import { ThresholdSection } from './components/ThresholdSection'
import { useReminderStatus } from './reminders/useReminderStatus'

function NotificationSection(): ReactNode {
  const { t } = useLingui()
  const { permission, isEnabled, setEnabled, openSystemSettings } = useReminderStatus()
  const isUnavailable = permission === 'unavailable'
  return (
    <Section
      title={t`Notifications`}
      note={t`Notifications show counts and never a name. Disabled items are left out.`}
    >
      <RowGroup>
        <SwitchRow
          label={t`Notify me`}
          description={
            isUnavailable ? t`Not available in demo mode` : t`At ${REMINDER_HOUR}:00, after items cross a threshold`
          }
          value={isEnabled && (permission === 'granted' || permission === 'denied')}
          isDisabled={isUnavailable || permission === null}
          onChange={setEnabled}
        />
      </RowGroup>
      {isEnabled && permission === 'denied' && <BlockedNotice onOpenSettings={openSystemSettings} />}
    </Section>
  )
}

export function ExpirySettingsScreen(): ReactNode {
  const { t } = useLingui()
  return (
    <Screen title={t`Expiry warnings`} isBackHiddenWhenWide>
      <ThresholdSection />
      <NotificationSection />
    </Screen>
  )
}
