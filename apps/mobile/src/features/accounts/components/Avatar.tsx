import { Text, XStack } from '@keystow/ui'
import type { ReactNode } from 'react'

export function Avatar({ name, size }: { name: string; size: number }): ReactNode {
  return (
    <XStack aria-hidden w={size} h={size} justify="center" rounded="full" backgroundColor="accent">
      <Text variant="captionStrong" color="background" maxFontSizeMultiplier={1} testID="avatar-initials">
        {[...name].slice(0, 2).join('').toUpperCase()}
      </Text>
    </XStack>
  )
}
