import { Button, Icon, MIN_TOUCH_SIZE, Sheet, Text, Touchable, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import SettingsIcon from 'lucide-react-native/icons/settings'
import { type ReactNode, useState } from 'react'
import { useAssistantSettings } from '../assistantSettings'
import { getProviderLabel, PROVIDER_ICONS } from '../wording/providerLabels'
import { ProviderRows } from './ProviderRows'

export function openAssistantSettings(): void {
  router.navigate('/settings/assistant')
}

/** Shows the active provider and opens the picker. */
export function ProviderButton(): ReactNode {
  const { t } = useLingui()
  const { provider } = useAssistantSettings()
  const [isOpen, setIsOpen] = useState(false)
  const label = getProviderLabel(provider)
  const closeSheet = (): void => setIsOpen(false)

  return (
    <>
      <Touchable
        aria-label={t`Provider: ${label}`}
        onPress={() => setIsOpen(true)}
        style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
      >
        <XStack gap="1.5" px="3" py="2.5" rounded="full" backgroundColor="accentTint">
          <Icon icon={PROVIDER_ICONS[provider]} size={16} color="accent" />
          <Text variant="captionStrong" color="accent">
            {label}
          </Text>
          <Icon icon={ChevronDownIcon} size={16} color="accent" />
        </XStack>
      </Touchable>
      <Sheet title={t`Who answers?`} isOpen={isOpen} onClose={closeSheet}>
        <ProviderRows onSelected={closeSheet} />
        <Button
          variant="secondary"
          icon={SettingsIcon}
          label={t`Keys and budget`}
          onPress={() => {
            closeSheet()
            openAssistantSettings()
          }}
        />
      </Sheet>
    </>
  )
}
