import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Divider, XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable } from '../base/Touchable'
import type { Option } from '../forms/Option'
import { useIsWide } from '../layout/windowSize'
import { MIN_TOUCH_SIZE } from '../theme/tamaguiConfig'

interface TabStripProps<Value extends string> {
  tabs: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>): ReactNode {
  const isWide = useIsWide()
  return (
    <YStack>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ flexGrow: 1 }}>
        <XStack role="tablist" grow={1} gap={isWide ? '5' : '1.5'} justify={isWide ? 'flex-start' : 'space-between'}>
          {tabs.map((tab) => (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              feedback="fade"
              onPress={() => onChange(tab.value)}
            >
              <XStack
                minH={MIN_TOUCH_SIZE}
                minW={MIN_TOUCH_SIZE}
                justify="center"
                borderBottomWidth={2}
                borderColor={tab.value === value ? 'accent' : 'transparent'}
              >
                <Text variant={isWide ? 'strong' : 'captionStrong'} color={tab.value === value ? 'text' : 'secondary'}>
                  {tab.label}
                </Text>
              </XStack>
            </Touchable>
          ))}
        </XStack>
      </ScrollView>
      <Divider />
    </YStack>
  )
}
