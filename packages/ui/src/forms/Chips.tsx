import type { ReactNode } from 'react'
import { XStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable } from '../base/Touchable'
import { MIN_TOUCH_SIZE } from '../theme/tamaguiConfig'
import type { Option } from './Option'

/** The padding separates wrapped chips once large text has outgrown the minimum height. */
export const chipTargetStyle = {
  minHeight: MIN_TOUCH_SIZE,
  minWidth: MIN_TOUCH_SIZE,
  maxWidth: '100%',
  paddingVertical: 4,
  justifyContent: 'center',
} as const

interface ChipProps {
  label: string
  role?: 'button' | 'radio' | 'checkbox'
  isSelected?: boolean
  isDisabled?: boolean
  onPress(): void
}

export function Chip({ label, role = 'button', isSelected = false, isDisabled, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={chipTargetStyle}
    >
      <XStack
        px="3.5"
        py={7}
        justify="center"
        rounded="full"
        borderWidth={1}
        borderColor={isSelected ? 'text' : 'line'}
        backgroundColor={isSelected ? 'text' : 'background'}
      >
        <Text variant="captionStrong" color={isSelected ? 'background' : 'text'}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  )
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string
  options: readonly Option<Value>[]
}

/** Chips of which one is selected. */
export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value> & { value: Value; onChange(value: Value): void }): ReactNode {
  return (
    <XStack role="radiogroup" aria-label={label} flexWrap="wrap" columnGap="2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isDisabled={option.isDisabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </XStack>
  )
}

/** Chips of which any number are selected. */
export function CheckboxChips<Value>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value> & { values: readonly Value[]; onChange(values: Value[]): void }): ReactNode {
  const toggleValue = (value: Value): void =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value])
  return (
    <XStack role="group" aria-label={label} flexWrap="wrap" columnGap="2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          isDisabled={option.isDisabled}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </XStack>
  )
}
