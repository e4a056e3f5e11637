import { type ReactNode, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { useColors } from '../theme/ThemeProvider'

const CURVE_HEIGHT = 18

/** Fills its parent with the hero gradient and ends it in a curve. */
export function HeroBackground(): ReactNode {
  const colors = useColors()
  const gradientId = useId()
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={{ flex: 1, marginBottom: -1 }}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.heroTop} />
              <Stop offset="1" stopColor={colors.heroBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Svg width="100%" height={CURVE_HEIGHT} viewBox="0 0 100 10" preserveAspectRatio="none">
        <Path d="M0 0H100Q50 20 0 0Z" fill={colors.heroBottom} />
      </Svg>
    </View>
  )
}
