import { type IconComponent, IconTile, Text, useColors, XStack, YStack } from '@keystow/ui'
import VaultIcon from 'lucide-react-native/icons/vault'
import { type ReactNode, useState } from 'react'
import Svg, { Path } from 'react-native-svg'

const LINE_AREA_HEIGHT = 36

export interface AccessSource {
  label: string
  icon: IconComponent
  /** A word or two, such as "2 rules". */
  status: string
  /** `neutral` for a source that is blocked, `warning` for the whole internet. */
  tone: 'success' | 'warning' | 'neutral'
}

/** Draws a line from each source of traffic to the vault. It is decorative: a sentence beside it says the same. */
export function AccessDiagram({ sources }: { sources: readonly AccessSource[] }): ReactNode {
  const colors = useColors()
  const [width, setWidth] = useState(0)

  function renderLine({ label, tone }: AccessSource, index: number): ReactNode {
    const isAllowed = tone !== 'neutral'
    const startX = (width * (index + 0.5)) / sources.length
    const endX = width / 2 + (index - (sources.length - 1) / 2) * 7
    const middleY = LINE_AREA_HEIGHT / 2
    return (
      <Path
        key={label}
        d={`M${startX} 2 C${startX} ${middleY + 8} ${endX} ${middleY - 8} ${endX} ${LINE_AREA_HEIGHT}`}
        fill="none"
        stroke={isAllowed ? colors[tone] : colors.outline}
        strokeWidth={isAllowed ? 2 : 1.5}
        strokeDasharray={isAllowed ? undefined : '1 6'}
        strokeLinecap="round"
      />
    )
  }

  return (
    <YStack aria-hidden items="center" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <XStack w="100%" items="flex-start" pb="1">
        {sources.map(({ label, icon, status, tone }) => (
          <YStack key={label} flex={1} items="center" gap="0.5">
            <IconTile icon={icon} tone={tone} />
            <Text variant="badge" align="center">
              {label}
            </Text>
            <Text variant="caption" align="center">
              {status}
            </Text>
          </YStack>
        ))}
      </XStack>
      <Svg width="100%" height={LINE_AREA_HEIGHT}>
        {width > 0 && sources.map(renderLine)}
      </Svg>
      <IconTile icon={VaultIcon} />
    </YStack>
  )
}
