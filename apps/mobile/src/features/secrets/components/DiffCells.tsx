import type { ItemVersion } from '@keystow/core'
import { type DiffGap, getLineSegments, type NumberedRow } from '@keystow/core/compare'
import { Text, Touchable, useColors, useIsLargeText, useIsWide, XStack, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { Fragment, type ReactNode } from 'react'
import { formatDate, formatDateTime } from '../../../components/format/dates'
import { joinDetails } from '../../../components/format/labels'
import { formatVersionId } from '../../../components/items/VersionRow'

const SIDES = {
  before: { sign: '−', color: 'danger', tint: 'dangerTint' },
  after: { sign: '+', color: 'success', tint: 'successTint' },
} as const

type Side = keyof typeof SIDES

const paneProps = { flex: 1, minW: 0, borderColor: 'line', borderLeftWidth: 1, borderRightWidth: 1 } as const

/** With large text, half of a phone holds about eight characters, so both sides share one pane. */
function usePanes(): Side[][] {
  const isLargeText = useIsLargeText()
  return !useIsWide() && isLargeText ? [['before', 'after']] : [['before'], ['after']]
}

/** One strip across the panes. Each strip is as high as its higher side, which keeps wrapped lines aligned. */
function PaneStrip({ renderPane }: { renderPane(sides: Side[]): ReactNode }): ReactNode {
  return (
    <XStack grow={1} gap="2" items="stretch">
      {usePanes().map((sides) => (
        <Fragment key={sides.join()}>{renderPane(sides)}</Fragment>
      ))}
    </XStack>
  )
}

interface PaneHeadersProps {
  older: ItemVersion
  newer: ItemVersion
  isNewerCurrent: boolean
}

export function PaneHeaders({ older, newer, isNewerCurrent }: PaneHeadersProps): ReactNode {
  const formatTime = useIsWide() ? formatDateTime : formatDate

  function renderVersion(side: Side, _index: number, sides: Side[]): ReactNode {
    const { version, createdAt } = side === 'before' ? older : newer
    return (
      <YStack key={side}>
        <Text variant="mono">
          {sides.length > 1 && `${SIDES[side].sign} `}
          {formatVersionId(version)}
        </Text>
        <Text variant="caption">
          {joinDetails(side === 'after' && isNewerCurrent && t`Current`, formatTime(createdAt))}
        </Text>
      </YStack>
    )
  }

  return (
    <PaneStrip
      renderPane={(sides) => (
        <YStack
          {...paneProps}
          borderTopWidth={1}
          borderTopLeftRadius="card"
          borderTopRightRadius="card"
          overflow="hidden"
          pb="2"
        >
          <YStack grow={1} px="3" py="2.5" borderBottomWidth={1} borderColor="line" backgroundColor="card">
            {sides.map(renderVersion)}
          </YStack>
        </YStack>
      )}
    />
  )
}

export function PaneFooters(): ReactNode {
  const footer = (
    <YStack {...paneProps} h="3" borderBottomWidth={1} borderBottomLeftRadius="card" borderBottomRightRadius="card" />
  )
  return <PaneStrip renderPane={() => footer} />
}

interface LineStripProps {
  row: NumberedRow
  /** The length that line numbers are padded to. */
  digitCount: number
}

function LineCell({ row, digitCount, side }: LineStripProps & { side: Side }): ReactNode {
  const colors = useColors()
  const line = row[side]
  const otherLine = side === 'before' ? row.after : row.before
  if (line === null) return <YStack grow={1} backgroundColor="card" />

  const { sign, color, tint } = SIDES[side]
  const { prefix, change, suffix } = getLineSegments(line, otherLine)
  const isChanged = line !== otherLine
  const text = prefix + change + suffix
  const changeLabel = side === 'before' ? t`Removed: ${text}` : t`Added: ${text}`

  return (
    <XStack
      grow={1}
      {...(isChanged && { accessible: true, role: 'group', 'aria-label': changeLabel, backgroundColor: tint })}
      items="flex-start"
      gap="0.5"
      px="1"
      py={1}
    >
      {row.lineNumbers && (
        <Text
          variant="mono"
          color={isChanged ? color : 'secondary'}
          aria-hidden
          style={{ flexShrink: 0, paddingHorizontal: 8 }}
        >
          {String(row.lineNumbers[side]).padStart(digitCount, '\u00A0')}
        </Text>
      )}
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

export function LineStrip({ row, digitCount }: LineStripProps): ReactNode {
  /** A pane with both sides shows an unchanged line once, and no filler for a missing one. */
  function getVisibleSides(sides: Side[]): Side[] {
    if (sides.length === 1) return sides
    return row.before === row.after ? ['after'] : sides.filter((side) => row[side] !== null)
  }

  return (
    <PaneStrip
      renderPane={(sides) => (
        <YStack {...paneProps}>
          {getVisibleSides(sides).map((side) => (
            <LineCell key={side} row={row} digitCount={digitCount} side={side} />
          ))}
        </YStack>
      )}
    />
  )
}

export function GapStrip({ gap: { hiddenRowCount }, onPress }: { gap: DiffGap; onPress(): void }): ReactNode {
  return (
    <Touchable feedback="fade" onPress={onPress}>
      <YStack position="absolute" t={0} r={0} b={0} l={0}>
        <PaneStrip renderPane={() => <YStack {...paneProps} />} />
      </YStack>
      <XStack position="relative" minH={44} px="3" justify="center">
        <XStack shrink={1} px="3.5" py="1.5" rounded="control" backgroundColor="accentTint">
          <Text variant="captionStrong" color="accent">
            {plural(hiddenRowCount, { one: 'Show # unchanged line', other: 'Show # unchanged lines' })}
          </Text>
        </XStack>
      </XStack>
    </Touchable>
  )
}
