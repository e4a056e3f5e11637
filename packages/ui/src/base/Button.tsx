import type { ReactNode } from 'react'
import type { ColorName } from '../theme/colors'
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '../theme/tamaguiConfig'
import { Icon, type IconComponent, Spinner } from './Icon'
import { XStack } from './Stacks'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { background: 'text', border: 'text', color: 'background' },
  secondary: { background: 'card', border: 'line', color: 'text' },
  danger: { background: 'card', border: 'line', color: 'danger' },
  destructive: { background: 'danger', border: 'danger', color: 'background' },
  panelPrimary: { background: 'panelText', border: 'panelText', color: 'panel' },
  panelSecondary: { background: 'panelControl', border: 'panelControl', color: 'panelText' },
} as const satisfies Record<string, Record<'background' | 'border' | 'color', ColorName>>

export interface ButtonProps {
  label: string
  /** Read by screen readers in place of `label`, for a button that several rows repeat. Start it with `label`. */
  description?: string
  onPress(): unknown
  variant?: keyof typeof VARIANTS
  icon?: IconComponent
  /** Lower, and never in the card colour, so that it stands out inside a card. */
  isCompact?: boolean
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
}

export function Button({
  label,
  description,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
}: ButtonProps): ReactNode {
  const { background, border, color } = VARIANTS[variant]
  return (
    <Touchable
      aria-label={description ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => isLoading || onPress()}
    >
      <XStack
        minH={isCompact ? MIN_TOUCH_SIZE : CONTROL_HEIGHT}
        px="4"
        py="2"
        gap="2"
        justify="center"
        rounded="control"
        borderWidth={1}
        borderColor={border}
        backgroundColor={isCompact && background === 'card' ? 'background' : background}
      >
        {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
        <Text variant="button" color={color} align="center">
          {label}
        </Text>
      </XStack>
    </Touchable>
  )
}

interface TextButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isDisabled'> {
  color?: ColorName
  /** For a button beside text of the same colour. */
  isUnderlined?: boolean
}

export function TextButton({
  label,
  onPress,
  icon,
  isDisabled,
  isUnderlined,
  color = 'accent',
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} feedback="fade" disabled={isDisabled} onPress={onPress} style={{ flexShrink: 1 }}>
      <XStack minH={MIN_TOUCH_SIZE} minW={MIN_TOUCH_SIZE} gap="1.5">
        {icon && <Icon icon={icon} size={18} color={color} />}
        <Text variant="strong" color={color} style={isUnderlined && { textDecorationLine: 'underline' }}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  )
}
