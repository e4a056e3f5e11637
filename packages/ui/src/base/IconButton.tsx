import type { ReactNode } from 'react'
import type { ColorName } from '../theme/colors'
import { MIN_TOUCH_SIZE } from '../theme/tamaguiConfig'
import { Icon, type IconComponent } from './Icon'
import { XStack } from './Stacks'
import { Touchable } from './Touchable'

const BACKGROUNDS = { card: 'card', onHero: 'background', primary: 'text', plain: undefined } as const

export interface IconButtonProps {
  icon: IconComponent
  /** Read by screen readers. */
  label: string
  onPress(): unknown
  variant?: keyof typeof BACKGROUNDS
  color?: ColorName
  isFilled?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <XStack
        w={MIN_TOUCH_SIZE}
        h={MIN_TOUCH_SIZE}
        justify="center"
        rounded="full"
        backgroundColor={BACKGROUNDS[variant]}
      >
        <Icon icon={icon} isFilled={isFilled} color={color ?? (variant === 'primary' ? 'background' : 'text')} />
      </XStack>
    </Touchable>
  )
}
