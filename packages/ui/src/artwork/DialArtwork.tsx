import { type ReactNode, useId } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { useColors } from '../theme/ThemeProvider'

const TICK_RADIUS = 126
const TICK_SPACING = (2 * Math.PI * TICK_RADIUS) / 48

/** The app icon inside a safe's dial. */
export function DialArtwork({ size }: { size: number }): ReactNode {
  const { heroDial } = useColors()
  const gradientId = useId()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-172 -172 344 344" fill="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#4A8BFA" />
            <Stop offset="1" stopColor="#1247B8" />
          </LinearGradient>
        </Defs>
        <Circle r={170} stroke={heroDial} strokeWidth={1.5} opacity={0.7} />
        <Circle r={TICK_RADIUS} stroke={heroDial} strokeWidth={11} strokeDasharray={[2, TICK_SPACING - 2]} />
        <Circle r={80} stroke={heroDial} strokeWidth={10} />
        <Rect x={-48} y={-48} width={96} height={96} rx={24} fill={`url(#${gradientId})`} />
        <G stroke="#FFFFFF" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round" transform="rotate(45)">
          <Circle cy={-15} r={13} />
          <Path d="M0 -2V30M0 28H11M0 16H8" />
        </G>
      </Svg>
    </View>
  )
}
