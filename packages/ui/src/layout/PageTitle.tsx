import type { ReactNode } from 'react'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { MIN_TOUCH_SIZE } from '../theme/tamaguiConfig'

/** A longer title, such as an item name of up to 127 characters, gets the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 40

interface PageTitleProps {
  title: string
  subtitle?: string
  actions?: ReactNode
  /** Keeps the height of a row with actions, so that the titles of adjacent panes and of all tabs align. */
  isTopRow?: boolean
}

export function PageTitle({ title, subtitle, actions, isTopRow }: PageTitleProps): ReactNode {
  return (
    <YStack gap={isTopRow ? 0 : '0.5'}>
      <XStack gap="3" minH={isTopRow ? MIN_TOUCH_SIZE : undefined}>
        <Text fill variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
          {title}
        </Text>
        {actions ? <XStack gap="3">{actions}</XStack> : null}
      </XStack>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </YStack>
  )
}
