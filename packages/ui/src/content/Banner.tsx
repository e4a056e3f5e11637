import type { ReactNode } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { XStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable } from '../base/Touchable'
import { TONES, type Tone } from '../theme/colors'
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '../theme/tamaguiConfig'
import type { LabeledAction } from './MessageBox'

export interface BannerProps {
  tone: Tone
  icon: IconComponent
  message: string
  action?: LabeledAction
}

/** A full-width strip for a condition of the whole app. */
export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
  const { color, tint } = TONES[tone]
  return (
    <XStack role="status" gap="2" px={PAGE_MARGIN} minH={36} backgroundColor={tint}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} fill style={{ paddingVertical: 6 }}>
        {message}
      </Text>
      {action && (
        <Touchable feedback="fade" onPress={action.onPress}>
          <XStack minH={MIN_TOUCH_SIZE} minW={MIN_TOUCH_SIZE} justify="flex-end">
            <Text variant="captionStrong" color={color} style={{ textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </XStack>
        </Touchable>
      )}
    </XStack>
  )
}
