import { type ColorName, Icon, Text, useColors, useThemeName, XStack, YStack } from '@keystow/ui'
import FileBadgeIcon from 'lucide-react-native/icons/file-badge'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { allowBreaksAfterDots } from '../../../components/format/labels'

const SEAL_SIZE = 240
const TICK_RADIUS = 88
const TICK_SPACING = (2 * Math.PI * TICK_RADIUS) / 40

/** The dark theme's full colour would light up a dark room. */
const CARD_COLORS = {
  light: { background: 'certificate', color: 'background' },
  dark: { background: 'certificateTint', color: 'certificate' },
} as const

interface CertificateCardProps {
  /** The issuer, or the state of a certificate that has none yet. */
  label: string
  title: string
  caption: string
}

/** The app's dial motif as a seal in the card's corner. */
function Seal({ color }: { color: ColorName }): ReactNode {
  const stroke = useColors()[color]
  return (
    <View
      aria-hidden
      style={{ position: 'absolute', top: 36 - SEAL_SIZE / 2, right: 36 - SEAL_SIZE / 2, opacity: 0.14 }}
    >
      <Svg width={SEAL_SIZE} height={SEAL_SIZE} viewBox="-120 -120 240 240" fill="none" stroke={stroke}>
        <Circle r={118} strokeWidth={1.5} />
        <Circle r={TICK_RADIUS} strokeWidth={10} strokeDasharray={[2, TICK_SPACING - 2]} />
        <Circle r={54} strokeWidth={8} />
      </Svg>
    </View>
  )
}

export function CertificateCard({ label, title, caption }: CertificateCardProps): ReactNode {
  const { background, color } = CARD_COLORS[useThemeName()]
  return (
    <YStack
      minH={156}
      p="5"
      gap="5"
      justify="space-between"
      rounded="card"
      backgroundColor={background}
      overflow="hidden"
    >
      <Seal color={color} />
      <XStack gap="3">
        <Text variant="label" color={color} fill>
          {label}
        </Text>
        <Icon icon={FileBadgeIcon} size={32} color={color} />
      </XStack>
      <YStack>
        <Text variant="heading" color={color}>
          {allowBreaksAfterDots(title)}
        </Text>
        <Text variant="caption" color={color}>
          {caption}
        </Text>
      </YStack>
    </YStack>
  )
}
