import type { ReactNode } from 'react'
import { YStack } from '../base/Stacks'
import { Text } from '../base/Text'

interface SectionProps {
  title?: string
  /** Explanatory text below the content. */
  note?: string
  children: ReactNode
}

export function Section({ title, note, children }: SectionProps): ReactNode {
  return (
    <YStack gap="2">
      {title ? (
        <Text variant="label" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
      {note ? <Text variant="caption">{note}</Text> : null}
    </YStack>
  )
}
