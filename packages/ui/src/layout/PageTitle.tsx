import type { ReactNode } from 'react'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'

/** A longer title, such as an item name of up to 127 characters, gets the smaller heading size. */
const MAX_LARGE_TITLE_LENGTH = 40

interface PageTitleProps {
  title: string
  subtitle?: string
  actions?: ReactNode
}

export function PageTitle({ title, subtitle, actions }: PageTitleProps): ReactNode {
  return (
    <YStack gap={actions ? 0 : '0.5'}>
      <XStack gap="3">
        <Text fill variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
          {title}
        </Text>
        {actions ? <XStack gap="3">{actions}</XStack> : null}
      </XStack>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </YStack>
  )
}
