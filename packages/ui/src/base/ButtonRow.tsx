import { Children, type ReactNode } from 'react'
import { useIsLargeText } from '../layout/windowSize'
import { XStack, YStack } from './Stacks'

/** Gives its children equal widths, and stacks them when the text size is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  if (useIsLargeText()) return <YStack gap="2">{children}</YStack>
  return <XStack gap="3">{Children.map(children, (child) => child && <YStack flex={1}>{child}</YStack>)}</XStack>
}
