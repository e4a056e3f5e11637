import { selectionAsync } from 'expo-haptics'
import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown
  style?: StyleProp<ViewStyle>
  /** `scale` suits a free-standing control, `fade` a row that is flush with its neighbours. */
  feedback?: 'scale' | 'fade'
  /** For a control that shows its disabled state itself, so that the reason inside it stays readable. */
  keepsOpacity?: boolean
}

const PRESSED_STYLES = { scale: { opacity: 0.85, transform: [{ scale: 0.98 }] }, fade: { opacity: 0.55 } }
const DISABLED_STYLE = { opacity: 0.45 }

/** The base of every control: a role, pressed and disabled states, and haptic feedback. */
export function Touchable({
  onPress,
  style,
  feedback = 'scale',
  disabled,
  keepsOpacity,
  ...props
}: TouchableProps): ReactNode {
  function handlePress(): void {
    // A phone without a haptic engine rejects the call.
    if (feedback === 'scale') selectionAsync().catch(() => undefined)
    onPress()
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLES[feedback], disabled && !keepsOpacity && DISABLED_STYLE]}
      {...props}
    />
  )
}
