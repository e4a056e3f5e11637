import { Card, ListRow, MessageBox, RadioChips, RowGroup, Section, Text, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import CameraOffIcon from 'lucide-react-native/icons/camera-off'
import CloudOffIcon from 'lucide-react-native/icons/cloud-off'
import EyeOffIcon from 'lucide-react-native/icons/eye-off'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { AppState, useWindowDimensions } from 'react-native'
import { ActionNotice } from '../../components/errors/ErrorViews'
import { useAction } from '../../components/hooks/useAction'
import { useRequest } from '../../components/hooks/useRequest'
import { useUpdateSettings } from '../../components/hooks/useUpdateSettings'
import { Screen } from '../../components/navigation/Screen'
import { useServices } from '../../services/Services'
import { type Settings, useSettings } from '../../stores/settings'
import { useAuthenticateWithTimeout } from './useAuthenticate'

const BIOMETRIC_TIMEOUT_SECONDS = [0, 30, 60, 300]
const CLIPBOARD_SECONDS = [15, 30, 60, 120]
const APP_LOCK_SECONDS = [60, 300, 900, null]
/** From this window width, the detail pane has room for the choices beside their description. */
const SETTING_ROW_MIN_WIDTH = 1100

function formatSeconds(seconds: number | null): string {
  if (seconds === null) return t`Never`
  if (seconds === 0) return t`Always ask`
  return seconds < 60 ? t`${seconds} s` : plural(seconds / 60, { one: '# min', other: '# min' })
}

interface DurationSettingProps<Seconds> {
  title: string
  description: string
  choices: readonly Seconds[]
  value: Seconds
  onChange(seconds: Seconds): void
}

function DurationSetting<Seconds extends number | null>(props: DurationSettingProps<Seconds>): ReactNode {
  const { title, description, choices, value, onChange } = props
  const options = choices.map((seconds) => ({ value: seconds, label: formatSeconds(seconds) }))
  const chips = <RadioChips label={title} options={options} value={value} onChange={onChange} />

  if (useWindowDimensions().width >= SETTING_ROW_MIN_WIDTH) {
    return (
      <Card flexDirection="row" flexWrap="wrap" items="center" gap="3" p="4">
        <YStack grow={1} flexBasis={240}>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          <Text variant="caption">{description}</Text>
        </YStack>
        {chips}
      </Card>
    )
  }
  return (
    <Section title={title}>
      <Text>{description}</Text>
      {chips}
    </Section>
  )
}

function isLessStrict(next: Settings, current: Settings): boolean {
  const getLockDelay = ({ appLockSeconds }: Settings): number => appLockSeconds ?? Number.POSITIVE_INFINITY
  return next.biometricTimeoutSec > current.biometricTimeoutSec || getLockDelay(next) > getLockDelay(current)
}

export function SecuritySettingsScreen(): ReactNode {
  const { userAuthentication } = useServices()
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  // A pass within the timeout must not be enough to extend that timeout.
  const authenticate = useAuthenticateWithTimeout(0)
  const availability = useRequest('availability', () => userAuthentication.isAvailable())
  const reloadAvailability = useEffectEvent(availability.reload)

  // The user adds a screen lock in the device's settings and then returns.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => status === 'active' && reloadAvailability())
    return () => subscription.remove()
  }, [])

  const change = useAction(async (changes: Partial<Settings>) => {
    const needsAuthentication = isLessStrict({ ...settings, ...changes }, settings)
    if (!needsAuthentication || (await authenticate(t`Change security settings`))) await updateSettings(changes)
  })

  return (
    <Screen title={t`Security`} isBackHiddenWhenWide accessory={change.error && <ActionNotice action={change} />}>
      {availability.data === false && (
        <MessageBox
          tone="warning"
          title={t`This device has no screen lock`}
          message={t`Until you add biometrics or a passcode, values can't be shown and the app lock is skipped.`}
        />
      )}
      <DurationSetting
        title={t`Biometric timeout`}
        description={t`How long one check lets you reveal and copy. Leaving the app ends it.`}
        choices={BIOMETRIC_TIMEOUT_SECONDS}
        value={settings.biometricTimeoutSec}
        onChange={(biometricTimeoutSec) => change.run({ biometricTimeoutSec })}
      />
      <DurationSetting
        title={t`Clear the clipboard`}
        description={t`How long a copied value can be pasted.`}
        choices={CLIPBOARD_SECONDS}
        value={settings.clipboardSeconds}
        onChange={(clipboardSeconds) => change.run({ clipboardSeconds })}
      />
      <DurationSetting
        title={t`App lock`}
        description={t`How long you can be away before Keystow locks.`}
        choices={APP_LOCK_SECONDS}
        value={settings.appLockSeconds}
        onChange={(appLockSeconds) => change.run({ appLockSeconds })}
      />
      <Section title={t`Always on`}>
        <RowGroup>
          <ListRow
            icon={CameraOffIcon}
            tone="success"
            title={t`No screenshots`}
            subtitle={t`While a value is on screen`}
          />
          <ListRow
            icon={EyeOffIcon}
            tone="success"
            title={t`Hidden when you leave`}
            subtitle={t`Also in the app switcher`}
          />
          <ListRow
            icon={CloudOffIcon}
            tone="success"
            title={t`Left out of backups`}
            subtitle={t`Sign-ins and names stay on this device`}
          />
        </RowGroup>
      </Section>
    </Screen>
  )
}
