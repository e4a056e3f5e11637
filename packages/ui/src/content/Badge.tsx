import type { ReactNode } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { XStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { TONES, type Tone } from '../theme/colors'

export interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconComponent
  /** Read by screen readers in place of a label that relies on its icon or colour. */
  description?: string
}

export function Badge({ label, tone = 'neutral', icon, description }: BadgeProps): ReactNode {
  const { color, tint } = TONES[tone]
  const accessibilityProps = description ? ({ role: 'img', 'aria-label': description } as const) : undefined
  return (
    <XStack gap="1" px="2.5" py="1" shrink={1} rounded="small" backgroundColor={tint} {...accessibilityProps}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </XStack>
  )
}
