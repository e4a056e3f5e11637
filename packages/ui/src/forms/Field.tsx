import type { ReactNode } from 'react'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { useAnnouncement } from '../base/useAnnouncement'
import type { ColorName } from '../theme/colors'
import { CONTROL_HEIGHT } from '../theme/tamaguiConfig'

export interface FieldProps {
  label: string
  hint?: string
  hintColor?: ColorName
  /** Replaces the hint. */
  error?: string
  /** Right-aligned below the control, such as "19 / 24". */
  counter?: string
}

/** The label, hint and error around a control. */
export function Field({
  label,
  hint,
  hintColor,
  error,
  counter,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error)
  return (
    <YStack gap="2">
      <Text variant="label">{label}</Text>
      {children}
      {error || hint || counter ? (
        <XStack gap="3" items="flex-start">
          <Text variant="caption" fill role={error ? 'alert' : undefined} color={error ? 'danger' : hintColor}>
            {error ?? hint}
          </Text>
          {counter ? <Text variant="caption">{counter}</Text> : null}
        </XStack>
      ) : null}
    </YStack>
  )
}

interface ControlFrameProps {
  isFocused?: boolean
  hasError?: boolean
  children: ReactNode
}

/** The box that text fields, pickers and date fields share. */
export function ControlFrame({ isFocused, hasError, children }: ControlFrameProps): ReactNode {
  const restingBorder = isFocused ? 'accent' : 'line'
  return (
    <XStack
      minH={CONTROL_HEIGHT}
      pl="3.5"
      pr="1"
      gap="2"
      rounded="control"
      borderWidth={1.5}
      borderColor={hasError ? 'danger' : restingBorder}
      backgroundColor={isFocused ? 'background' : 'card'}
    >
      {children}
    </XStack>
  )
}
