import { DialArtwork, HeroBackground, PAGE_MARGIN, useIsLargeText, useIsWide, YStack } from '@keystow/ui'
import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

const MAX_ARTWORK_SIZE = 440

export function useIsWidePortrait(): boolean {
  const { width, height } = useWindowDimensions()
  return useIsWide() && width <= height
}

/** `heightRatio` is the largest share of the window's height that it takes. */
export function HeroArtwork({ heightRatio = 0.42 }: { heightRatio?: number }): ReactNode {
  const { width, height } = useWindowDimensions()
  return <DialArtwork size={Math.min(width - 2 * PAGE_MARGIN, height * heightRatio, MAX_ARTWORK_SIZE)} />
}

interface HeroSplitViewProps {
  /** The hero's share of the window's height in portrait. */
  portraitRatio: number
  children: ReactNode
}

/** In a wide window, adds a hero beside `children`, or above them in portrait. Rotation does not remount them. */
export function HeroSplitView({ portraitRatio, children }: HeroSplitViewProps): ReactNode {
  const insets = useSafeAreaInsets()
  const isWide = useIsWide()
  const isPortrait = useIsWidePortrait()
  const heroRatio = isPortrait ? portraitRatio : 0.5
  const paneInsets = isPortrait ? { ...insets, top: 0 } : { ...insets, left: 0 }
  return (
    <YStack flex={1} flexDirection={isWide && !isPortrait ? 'row' : 'column'} backgroundColor="background">
      {isWide && (
        <YStack
          items="center"
          justify="center"
          // The fill hides the hero's curved bottom edge.
          backgroundColor={isPortrait ? undefined : 'heroBottom'}
          style={{ flexBasis: `${heroRatio * 100}%` }}
        >
          <HeroBackground />
          <HeroArtwork heightRatio={isPortrait ? heroRatio * 0.75 : 0.7} />
        </YStack>
      )}
      <YStack flex={1} minW={0} minH={0}>
        <SafeAreaInsetsContext value={isWide ? paneInsets : insets}>{children}</SafeAreaInsetsContext>
      </YStack>
    </YStack>
  )
}

/** A screen outside the tabs: the hero, and a centred column of `children` that is at most `maxWidth` wide. */
export function HeroScreen({ maxWidth = 440, children }: { maxWidth?: number; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const isWide = useIsWide()
  const isLargeText = useIsLargeText()
  return (
    <HeroSplitView portraitRatio={0.55}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        {!isWide && (
          <YStack grow={1} items="center" justify="center" pt={insets.top + 24} pb="10">
            <HeroBackground />
            <HeroArtwork heightRatio={isLargeText ? 0.22 : undefined} />
          </YStack>
        )}
        <YStack
          self="center"
          w="100%"
          maxW={maxWidth}
          gap="2.5"
          px={PAGE_MARGIN}
          pt="7"
          pb={insets.bottom + PAGE_MARGIN}
        >
          {children}
        </YStack>
      </ScrollView>
    </HeroSplitView>
  )
}
