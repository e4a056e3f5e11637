import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { XStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable } from '../base/Touchable'
import { CONTROL_HEIGHT } from '../theme/tamaguiConfig'
import { ControlFrame } from './Field'

interface SelectedValueProps {
  text: string
  isPlaceholder?: boolean
  icon?: IconComponent
}

export function SelectedValue({ text, isPlaceholder, icon = ChevronDownIcon }: SelectedValueProps): ReactNode {
  return (
    <XStack grow={1} shrink={1} gap="2" pr="2.5" py="2" minH={CONTROL_HEIGHT - 3}>
      <Text fill color={isPlaceholder ? 'secondary' : 'text'}>
        {text}
      </Text>
      <Icon icon={icon} color="secondary" />
    </XStack>
  )
}

interface SelectButtonProps extends SelectedValueProps {
  /** The field's label, for screen readers. */
  label: string
  hasError?: boolean
  /** A control of its own inside the frame, such as a clear button. */
  action?: ReactNode
  onPress(): void
}

/** A control that shows a value and opens something to change it. */
export function SelectButton({ label, hasError, action, onPress, ...valueProps }: SelectButtonProps): ReactNode {
  return (
    <ControlFrame hasError={hasError}>
      <Touchable aria-label={`${label}: ${valueProps.text}`} feedback="fade" onPress={onPress} style={{ flex: 1 }}>
        <SelectedValue {...valueProps} />
      </Touchable>
      {action}
    </ControlFrame>
  )
}
