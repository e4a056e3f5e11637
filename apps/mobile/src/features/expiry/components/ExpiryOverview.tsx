import type { ExpiryReport } from '@keystow/core/expiry'
import { useIsWide, YStack } from '@keystow/ui'
import type { ReactNode } from 'react'
import { CountTiles } from './CountTiles'
import { ReminderNotice } from './ReminderNotice'
import { WeekChart } from './WeekChart'

export function ExpiryOverview({ report }: { report: ExpiryReport }): ReactNode {
  return (
    <YStack gap={useIsWide() ? '3' : '2'}>
      <CountTiles counts={report.counts} />
      <WeekChart weeks={report.weeks} />
      <ReminderNotice />
    </YStack>
  )
}
