import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import type { ColorName } from '../theme/colors'
import { useColors } from '../theme/ThemeProvider'

/** Import each icon from `lucide-react-native/icons/{name}`: the package's index would bundle all of them. */
export type IconComponent = LucideIcon

interface IconProps {
  icon: IconComponent
  size?: number
  color?: ColorName
  isFilled?: boolean
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const colorValue = useColors()[color]
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} strokeWidth={2} />
    </View>
  )
}

/** Decorative: the text beside it says what is loading. */
export function Spinner({ color = 'secondary' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden size="small" color={useColors()[color]} />
}
