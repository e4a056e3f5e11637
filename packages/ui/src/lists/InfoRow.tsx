import type { ReactNode } from 'react'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { useIsLargeText, useIsSpacious } from '../layout/windowSize'

/** A longer value goes below its label. */
const MAX_INLINE_LENGTH = 28
const MAX_SPACIOUS_INLINE_LENGTH = 48

interface InfoRowProps {
  label: string
  /** Text, or elements such as badges. */
  children: ReactNode
  isMonospace?: boolean
  /** A control beside the value, such as a copy button. */
  action?: ReactNode
}

export function InfoRow({ label, children, isMonospace, action }: InfoRowProps): ReactNode {
  const isText = typeof children === 'string'
  const maxLength = useIsSpacious() ? MAX_SPACIOUS_INLINE_LENGTH : MAX_INLINE_LENGTH
  // An action takes about as much room as a typical label.
  const maxValueLength = maxLength - (action ? label.length : 0)
  const isStacked = useIsLargeText() || (isText && (children.length > maxValueLength || children.includes('\n')))
  const Layout = isStacked ? YStack : XStack

  return (
    <XStack minH={48} pl="3.5" pr={action ? '1' : '3.5'}>
      <Layout flex={1} py="2.5" gap={isStacked ? '0.5' : '4'}>
        <Text color="secondary" style={{ flexShrink: 0 }}>
          {label}
        </Text>
        <XStack grow={1} shrink={1} gap="1" flexWrap="wrap" justify={isStacked ? 'flex-start' : 'flex-end'}>
          {isText ? (
            <Text variant={isMonospace ? 'mono' : 'body'} align={isStacked ? undefined : 'right'}>
              {children}
            </Text>
          ) : (
            children
          )}
        </XStack>
      </Layout>
      {action}
    </XStack>
  )
}
