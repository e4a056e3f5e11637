import { Icon, Text, Touchable, useIsWide, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { useOrganizationName } from '../../../stores/useInventory'
import { Avatar } from './Avatar'

/** Names the active account on the hero, and opens the list of accounts. */
export function AccountButton(): ReactNode {
  const { t } = useLingui()
  // On a tablet the Settings tab opens with the accounts in its detail pane.
  const href = useIsWide() ? '/settings' : '/settings/accounts'
  const name = useOrganizationName()
  return (
    <Touchable accessibilityHint={t`Switch account`} onPress={() => router.navigate(href)} style={{ flexShrink: 1 }}>
      <XStack minH={44} gap="2" pl="1.5" pr="3" rounded="full" backgroundColor="background">
        <Avatar name={name} size={32} />
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Icon icon={ChevronDownIcon} size={18} />
      </XStack>
    </Touchable>
  )
}
