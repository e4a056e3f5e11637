import {
  collapseUnchangedRows,
  type NumberedRow,
  numberRows,
  type ValueComparison,
  type VersionPair,
} from '@keystow/core/compare'
import { PAGE_MARGIN, Text, useIsWide, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useState } from 'react'
import { GapStrip, LineStrip, PaneFooters, PaneHeaders } from './DiffCells'
import { MetadataChanges } from './MetadataChanges'

export interface Comparison extends VersionPair, ValueComparison {
  /** True when the rows are the parts of a single line. */
  hasParts: boolean
}

/** Virtualised, because a value can have 25,600 lines. */
export function ComparisonView({
  comparison,
  isNewerCurrent,
}: {
  comparison: Comparison
  isNewerCurrent: boolean
}): ReactNode {
  const { t } = useLingui()
  const [isExpanded, setIsExpanded] = useState(false)
  const { older, newer, isPairedByIndex, hasParts } = comparison
  const rows: NumberedRow[] = useIsWide() && !hasParts ? numberRows(comparison.rows) : comparison.rows

  return (
    <FlashList
      data={isExpanded ? rows : collapseUnchangedRows(rows)}
      getItemType={(entry) => ('hiddenRowCount' in entry ? 'gap' : 'row')}
      renderItem={({ item: entry }) =>
        'hiddenRowCount' in entry ? (
          <GapStrip gap={entry} onPress={() => setIsExpanded(true)} />
        ) : (
          <LineStrip row={entry} digitCount={String(rows.length).length} />
        )
      }
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <YStack gap="3">
          {isPairedByIndex && (
            <Text variant="caption">{t`These values differ too much to align, so lines are paired by number.`}</Text>
          )}
          <PaneHeaders older={older.metadata} newer={newer.metadata} isNewerCurrent={isNewerCurrent} />
        </YStack>
      }
      ListFooterComponent={
        <YStack gap="4">
          <PaneFooters />
          <MetadataChanges older={older.metadata} newer={newer.metadata} />
        </YStack>
      }
    />
  )
}
