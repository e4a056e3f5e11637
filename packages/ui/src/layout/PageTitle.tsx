import type { ReactNode } from 'react'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { MIN_TOUCH_SIZE } from '../theme/tamaguiConfig'
import { useIsSpacious } from './windowSize'

/** A longer title, such as an item name of up to 127 characters, gets the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 40
/** In a pane as wide as a phone, a title beside actions has room for few large characters. */
const MAX_LARGE_TITLE_LENGTH_BESIDE_ACTIONS = 9

interface PageTitleProps {
  title: string
  subtitle?: string
  actions?: ReactNode
  /** Keeps the height of a row with actions, so that the titles of adjacent panes and of all tabs align. */
  isTopRow?: boolean
  /** For a title that does not scroll away, so that it cannot fill the screen. */
  maxLineCount?: number
}

export function PageTitle({ title, subtitle, actions, isTopRow, maxLineCount }: PageTitleProps): ReactNode {
  const isCrowded = !useIsSpacious() && actions !== undefined
  const maxLargeLength = isCrowded ? MAX_LARGE_TITLE_LENGTH_BESIDE_ACTIONS : MAX_LARGE_TITLE_LENGTH
  return (
    <YStack gap={isTopRow ? 0 : '0.5'}>
      <XStack gap="3" minH={isTopRow ? MIN_TOUCH_SIZE : undefined}>
        <Text
          fill
          variant={title.length > maxLargeLength ? 'heading' : 'title'}
          role="heading"
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {actions ? <XStack gap="3">{actions}</XStack> : null}
      </XStack>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </YStack>
  )
}
