import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, use } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable, type TouchableProps } from '../base/Touchable'
import { IconTile } from '../content/IconTile'
import { IsNarrowPaneContext, useIsLargeText } from '../layout/windowSize'
import type { Tone } from '../theme/colors'

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: ReactNode
  subtitle?: ReactNode
  icon?: IconComponent
  tone?: Tone
  /** Replaces the icon tile. */
  leading?: ReactNode
  /** A badge. It replaces the chevron, and moves below the text where the row has no room for it. */
  status?: ReactNode
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode
  /** A control of its own beside the row, such as an icon button. */
  action?: ReactNode
  /** Further content below the subtitle. */
  children?: ReactNode
  isSelected?: boolean
  isDisabled?: boolean
  onPress?(): unknown
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    icon,
    tone,
    leading,
    status,
    trailing,
    action,
    children,
    isSelected,
    isDisabled,
    onPress,
    ...accessibilityProps
  } = props
  const isLargeText = useIsLargeText()
  const isStatusBelow = use(IsNarrowPaneContext) || isLargeText
  const hasChevron = onPress !== undefined && !status && !action && trailing === undefined
  const trailingContent = hasChevron ? <Icon icon={ChevronRightIcon} color="secondary" /> : trailing

  const content = (
    <XStack gap="3" pl="3.5" pr={action ? 0 : '3.5'} py="3" minH={52}>
      {leading ?? (icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <YStack flex={1}>
        <Text variant="strong" color={isDisabled ? 'secondary' : 'text'} numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
        {isStatusBelow && status ? (
          <XStack pt="1" gap="1">
            {status}
          </XStack>
        ) : null}
      </YStack>
      {!isStatusBelow && status}
      {trailingContent && <XStack opacity={isDisabled ? 0.35 : 1}>{trailingContent}</XStack>}
    </XStack>
  )

  return (
    <XStack backgroundColor={isSelected ? 'accentTint' : undefined} pr={action ? '1' : 0}>
      {onPress ? (
        <Touchable
          feedback="fade"
          keepsOpacity
          disabled={isDisabled}
          accessibilityState={{ selected: isSelected }}
          onPress={onPress}
          style={{ flex: 1 }}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <YStack flex={1}>{content}</YStack>
      )}
      {action}
    </XStack>
  )
}
