import { type ReactNode, useEffect, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import { Divider, XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable } from '../base/Touchable'
import type { Option } from '../forms/Option'
import { useIsLargeText } from '../layout/windowSize'
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '../theme/tamaguiConfig'

/** With less room than this per tab, the labels get smaller and spread across the strip. */
const SPACIOUS_TAB_WIDTH = 92

interface TabStripProps<Value extends string> {
  tabs: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>): ReactNode {
  const [width, setWidth] = useState(0)
  const isLargeText = useIsLargeText()
  const isCompact = tabs.length > 3 && width < tabs.length * SPACIOUS_TAB_WIDTH
  const scrollRef = useRef<ScrollView>(null)
  const [centerByTab, setCenterByTab] = useState<Partial<Record<Value, number>>>({})
  const selectedCenter = centerByTab[value] ?? 0

  // With large text the strip is wider than the screen, and a link can open a tab that lies outside it.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedCenter - width / 2, 0), animated: false })
  }, [selectedCenter, width])

  return (
    <YStack onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        // It reaches the screen's edges, so that part of the next label shows when the tabs do not fit.
        style={{ marginHorizontal: -PAGE_MARGIN }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: PAGE_MARGIN }}
      >
        <XStack
          role="tablist"
          grow={1}
          gap={isCompact && !isLargeText ? '1' : '5'}
          justify={isCompact ? 'space-between' : 'flex-start'}
        >
          {tabs.map((tab) => (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              feedback="fade"
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setCenterByTab((centers) => ({ ...centers, [tab.value]: layout.x + layout.width / 2 }))
              }
            >
              <XStack
                minH={MIN_TOUCH_SIZE}
                minW={MIN_TOUCH_SIZE}
                justify="center"
                borderBottomWidth={2}
                borderColor={tab.value === value ? 'accent' : 'transparent'}
              >
                <Text
                  variant={isCompact ? 'captionStrong' : 'strong'}
                  color={tab.value === value ? 'text' : 'secondary'}
                >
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
