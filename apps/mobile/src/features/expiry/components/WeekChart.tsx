import { getExpirySeverity } from '@keystow/core'
import type { ExpiryWeek } from '@keystow/core/expiry'
import { Card, type ColorName, Text, useIsLargeText, useIsWide, XStack, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import dayjs from 'dayjs'
import type { ReactNode } from 'react'
import { useNow } from '../../../components/hooks/useNow'
import { useSettings } from '../../../stores/settings'

const MAX_BAR_HEIGHT = 56
const MAX_WIDE_BAR_HEIGHT = 160
const MAX_BAR_WIDTH = 32
const MIN_BAR_HEIGHT = 8
const EMPTY_BAR_HEIGHT = 3
/** A longer number does not fit above a bar. */
const MAX_LABEL_LENGTH = 2
const MAX_LARGE_TEXT_LABEL_LENGTH = 1
const AXIS_WEEK_OFFSETS = [0, 6, 12]

function formatDay(time: dayjs.ConfigType): string {
  return dayjs(time).format('D MMM')
}

function describeWeeks(weeks: readonly ExpiryWeek[]): string {
  const descriptions = weeks
    .filter(({ itemCount }) => itemCount > 0)
    .map(({ start, itemCount }) => {
      const day = formatDay(start)
      return t`${itemCount} in the week from ${day}`
    })
  const details = descriptions.length > 0 ? descriptions.join(', ') : t`none`
  return t`Items that expire in the next 12 weeks: ${details}`
}

/** A bar has the colour of the most urgent item in its week. */
export function WeekChart({ weeks }: { weeks: readonly ExpiryWeek[] }): ReactNode {
  const now = useNow()
  const { thresholds } = useSettings()
  const maxBarHeight = useIsWide() ? MAX_WIDE_BAR_HEIGHT : MAX_BAR_HEIGHT
  const maxCount = Math.max(...weeks.map(({ itemCount }) => itemCount))
  const hasLabels = String(maxCount).length <= (useIsLargeText() ? MAX_LARGE_TEXT_LABEL_LENGTH : MAX_LABEL_LENGTH)
  const totalCount = weeks.reduce((sum, { itemCount }) => sum + itemCount, 0)

  function getBarColor({ earliestExpiry }: ExpiryWeek): ColorName {
    if (earliestExpiry === null) return 'line'
    const severity = getExpirySeverity(earliestExpiry, now, thresholds)
    if (severity === null) return 'accent'
    return severity === 'warning' ? 'warningFill' : 'danger'
  }

  const getBarHeight = ({ itemCount }: ExpiryWeek): number =>
    itemCount === 0 ? EMPTY_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, (itemCount / maxCount) * maxBarHeight)

  return (
    <Card accessible role="img" aria-label={describeWeeks(weeks)} px="3" py="3" gap="1.5">
      <XStack justify="space-between" flexWrap="wrap" columnGap="2">
        <Text variant="caption">{t`Next 12 weeks`}</Text>
        <Text variant="captionStrong">{t`${totalCount} to renew`}</Text>
      </XStack>
      <XStack items="flex-end" gap="1">
        {weeks.map((week) => (
          <YStack key={week.start} flex={1} items="center" gap="0.5">
            {week.itemCount > 0 && hasLabels && (
              <Text variant="badge" color="secondary" align="center">
                {week.itemCount}
              </Text>
            )}
            <YStack
              w="100%"
              maxW={MAX_BAR_WIDTH}
              h={getBarHeight(week)}
              rounded={5}
              backgroundColor={getBarColor(week)}
            />
          </YStack>
        ))}
      </XStack>
      <XStack justify="space-between" gap="2">
        {AXIS_WEEK_OFFSETS.map((weekOffset) => (
          <Text key={weekOffset} variant="caption">
            {formatDay(dayjs(now).add(weekOffset, 'week'))}
          </Text>
        ))}
      </XStack>
    </Card>
  )
}
