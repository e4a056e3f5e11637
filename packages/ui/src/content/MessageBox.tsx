import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import InfoIcon from 'lucide-react-native/icons/info'
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { TextButton } from '../base/Button'
import { Icon, type IconComponent } from '../base/Icon'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { useAnnouncement } from '../base/useAnnouncement'
import { useIsLargeText } from '../layout/windowSize'
import { TONES, type Tone } from '../theme/colors'

const DEFAULT_ICONS: Partial<Record<Tone, IconComponent>> = {
  danger: CircleAlertIcon,
  warning: TriangleAlertIcon,
  success: CircleCheckIcon,
}

export interface LabeledAction {
  label: string
  onPress(): unknown
}

export interface MessageBoxProps {
  tone?: Tone
  icon?: IconComponent
  title: string
  message?: string
  action?: LabeledAction
  /** Set it for the result of something that the user just did, so that screen readers announce it. */
  isAlert?: boolean
}

export function MessageBox({ tone = 'accent', icon, title, message, action, isAlert }: MessageBoxProps): ReactNode {
  const { color, tint } = TONES[tone]
  const isLargeText = useIsLargeText()
  const isActionBelow = isLargeText || message !== undefined
  useAnnouncement(isAlert ? title : undefined)
  const actionButton = action && <TextButton {...action} isUnderlined color={color} />

  return (
    <XStack
      role={isAlert ? 'alert' : undefined}
      items="flex-start"
      gap="3"
      px="3.5"
      py="0.5"
      rounded="control"
      backgroundColor={tint}
    >
      <YStack pt={isLargeText ? '5' : '3'}>
        <Icon icon={icon ?? DEFAULT_ICONS[tone] ?? InfoIcon} color={color} />
      </YStack>
      <YStack flex={1} pt={11} pb={action && isActionBelow && !isLargeText ? 0 : 11}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        ) : null}
        {isActionBelow && actionButton}
      </YStack>
      {!isActionBelow && actionButton}
    </XStack>
  )
}
