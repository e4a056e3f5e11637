import { Icon, Text, Touchable, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { replaceOpenScreens } from '../navigation/navigation'
import { TABS, type Tab, type TabName } from './tabs'

export const RAIL_WIDTH = 84

function TabButton({ tab, isActive }: { tab: Tab; isActive: boolean }): ReactNode {
  const { t } = useLingui()
  const color = isActive ? 'accent' : 'secondary'
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={() => replaceOpenScreens(tab.href)}>
      <YStack items="center" justify="center" minH={56} gap="0.5">
        <Icon icon={tab.icon} size={24} color={color} />
        <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(tab.label)}
        </Text>
      </YStack>
    </Touchable>
  )
}

export function TabBar({ activeTab }: { activeTab: string | undefined }): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <XStack role="tablist" pb={insets.bottom} px="1" borderTopWidth={1} borderColor="line" backgroundColor="background">
      {TABS.map((tab) => (
        <YStack key={tab.name} flex={1}>
          <TabButton tab={tab} isActive={tab.name === activeTab} />
        </YStack>
      ))}
    </XStack>
  )
}

export function TabRail({ activeTab }: { activeTab: TabName }): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <YStack
      role="tablist"
      w={RAIL_WIDTH + insets.left}
      pl={insets.left}
      pt={insets.top + 16}
      gap="2"
      borderRightWidth={1}
      borderColor="line"
      backgroundColor="card"
    >
      {TABS.map((tab) => (
        <TabButton key={tab.name} tab={tab} isActive={tab.name === activeTab} />
      ))}
    </YStack>
  )
}
