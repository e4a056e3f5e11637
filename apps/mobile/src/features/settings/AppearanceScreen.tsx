import { ChoiceRow, RowGroup, Section, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import MoonIcon from 'lucide-react-native/icons/moon'
import SunIcon from 'lucide-react-native/icons/sun'
import SunMoonIcon from 'lucide-react-native/icons/sun-moon'
import type { ReactNode } from 'react'
import { useUpdateSettings } from '../../components/hooks/useUpdateSettings'
import { Screen } from '../../components/navigation/Screen'
import { useSettings } from '../../stores/settings'

export function AppearanceScreen(): ReactNode {
  const { t } = useLingui()
  const { appearance } = useSettings()
  const updateSettings = useUpdateSettings()
  const choices = [
    { value: 'system', icon: SunMoonIcon, tone: 'certificate', title: t`Automatic`, subtitle: t`Follows the device` },
    { value: 'light', icon: SunIcon, tone: 'warning', title: t`Light`, subtitle: t`Best in daylight` },
    { value: 'dark', icon: MoonIcon, tone: 'key', title: t`Dark`, subtitle: t`Easier on the eyes at night` },
  ] as const

  return (
    <Screen title={t`Appearance`} isBackHiddenWhenWide>
      <Section title={t`Theme`} note={t`Text size and reduced motion follow the device's settings.`}>
        <YStack role="radiogroup" aria-label={t`Theme`}>
          <RowGroup>
            {choices.map(({ value, ...rowProps }) => (
              <ChoiceRow
                key={value}
                role="radio"
                isChecked={value === appearance}
                onPress={() => updateSettings({ appearance: value })}
                {...rowProps}
              />
            ))}
          </RowGroup>
        </YStack>
      </Section>
    </Screen>
  )
}
