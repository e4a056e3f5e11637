import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { XStack, YStack } from '../base/Stacks'
import { RowGroup } from '../lists/RowGroup'

const TITLE_WIDTHS = [168, 128, 184, 144, 160, 120]

/** The layout of a list while its first page loads. `rowCount` is at most 6. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useLingui()
  return (
    <YStack accessible role="progressbar" aria-label={t`Loading`}>
      <RowGroup>
        {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
          <XStack key={width} gap="3" px="3.5" py="3">
            <YStack w="10" h="10" rounded="small" backgroundColor="line" />
            <YStack gap="2">
              <YStack w={width} h="3" rounded="full" backgroundColor="line" />
              <YStack w={width * 0.6} h="2.5" rounded="full" backgroundColor="line" />
            </YStack>
          </XStack>
        ))}
      </RowGroup>
    </YStack>
  )
}
