import type { ItemVersion } from '@keystow/core'
import { type DiffGap, type DiffRow, getLineSegments } from '@keystow/core/compare'
import { Text, Touchable, useColors, XStack, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { formatDate } from '../../../components/format/dates'
import { joinDetails } from '../../../components/format/labels'
import { formatVersionId } from '../../../components/items/VersionRow'

const SIDES = {
  before: { sign: '−', color: 'danger', tint: 'dangerTint' },
  after: { sign: '+', color: 'success', tint: 'successTint' },
} as const

const paneProps = { flex: 1, minW: 0, borderColor: 'line', borderLeftWidth: 1, borderRightWidth: 1 } as const

/** One strip across both panes. Each strip is as high as its higher side, which keeps wrapped lines aligned. */
function PaneStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <XStack gap="2" items="stretch">
      {children}
    </XStack>
  )
}

function PaneHeader({ version, isCurrent }: { version: ItemVersion; isCurrent?: boolean }): ReactNode {
  return (
    <YStack
      {...paneProps}
      borderTopWidth={1}
      borderTopLeftRadius="card"
      borderTopRightRadius="card"
      overflow="hidden"
      pb="2"
    >
      <YStack grow={1} px="3" py="2.5" borderBottomWidth={1} borderColor="line" backgroundColor="card">
        <Text variant="mono">{formatVersionId(version.version)}</Text>
        <Text variant="caption">{joinDetails(isCurrent && t`Current`, formatDate(version.createdAt))}</Text>
      </YStack>
    </YStack>
  )
}

interface PaneHeadersProps {
  older: ItemVersion
  newer: ItemVersion
  isNewerCurrent: boolean
}

export function PaneHeaders({ older, newer, isNewerCurrent }: PaneHeadersProps): ReactNode {
  return (
    <PaneStrip>
      <PaneHeader version={older} />
      <PaneHeader version={newer} isCurrent={isNewerCurrent} />
    </PaneStrip>
  )
}

export function PaneFooters(): ReactNode {
  const footer = (
    <YStack {...paneProps} h="3" borderBottomWidth={1} borderBottomLeftRadius="card" borderBottomRightRadius="card" />
  )
  return (
    <PaneStrip>
      {footer}
      {footer}
    </PaneStrip>
  )
}

function LineCell({ row, side }: { row: DiffRow; side: keyof typeof SIDES }): ReactNode {
  const colors = useColors()
  const line = row[side]
  const otherLine = side === 'before' ? row.after : row.before
  if (line === null) return <YStack {...paneProps} px="1" backgroundColor="card" />

  const { sign, color, tint } = SIDES[side]
  const { prefix, change, suffix } = getLineSegments(line, otherLine)
  const isChanged = line !== otherLine
  const text = prefix + change + suffix
  const changeLabel = side === 'before' ? t`Removed: ${text}` : t`Added: ${text}`

  return (
    <XStack
      {...paneProps}
      {...(isChanged && { accessible: true, role: 'group', 'aria-label': changeLabel, backgroundColor: tint })}
      items="flex-start"
      gap="0.5"
      px="1"
      py={1}
    >
      <Text variant="mono" color={color} aria-hidden style={{ minWidth: 9, flexShrink: 0 }}>
        {isChanged ? sign : ' '}
      </Text>
      <Text variant="mono" fill color={isChanged ? color : 'text'} style={{ minWidth: 0 }}>
        {prefix}
        <Text variant="mono" color="background" style={{ backgroundColor: colors[color] }}>
          {change}
        </Text>
        {suffix}
      </Text>
    </XStack>
  )
}

export function LineStrip({ row }: { row: DiffRow }): ReactNode {
  return (
    <PaneStrip>
      <LineCell row={row} side="before" />
      <LineCell row={row} side="after" />
    </PaneStrip>
  )
}

export function GapStrip({ gap: { hiddenRowCount }, onPress }: { gap: DiffGap; onPress(): void }): ReactNode {
  return (
    <Touchable feedback="fade" onPress={onPress}>
      <XStack minH={44} px="3" justify="center" backgroundColor="accentTint">
        <Text variant="captionStrong" color="accent">
          {plural(hiddenRowCount, { one: 'Show # unchanged line', other: 'Show # unchanged lines' })}
        </Text>
      </XStack>
    </Touchable>
  )
}
