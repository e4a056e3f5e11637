import { DAY_MS } from '../model/expiryStatus'
import { countExpiringBy, type ExpiryIndex, type ExpirySource, getExpiryIndexes } from './expiryIndex'
import { getWarningLimit } from './thresholds'

export const WEEK_MS = 7 * DAY_MS
const CHART_WEEK_COUNT = 12

/** `due` is `expired` and `expiring` together. A disabled item is also in the category of its expiry date. */
export type ExpiryCategory = 'due' | 'expired' | 'expiring' | 'noExpiry' | 'disabled' | 'all'

export interface ExpiryWeek {
  start: number
  itemCount: number
  /** Null for a week without items. */
  earliestExpiry: number | null
}

export interface ExpiryReport {
  counts: Record<ExpiryCategory, number>
  /** Twelve periods of seven days from `now`. */
  weeks: ExpiryWeek[]
}

function createWeeks(indexes: readonly ExpiryIndex[], now: number): ExpiryWeek[] {
  const weeks = Array.from(
    { length: CHART_WEEK_COUNT },
    (_, index): ExpiryWeek => ({ start: now + index * WEEK_MS, itemCount: 0, earliestExpiry: null })
  )
  for (const { dated } of indexes) {
    if (dated.length === 0) continue
    let startIndex = countExpiringBy(dated, now - 1)
    for (const week of weeks) {
      const endIndex = countExpiringBy(dated, week.start + WEEK_MS)
      const firstItem = dated[startIndex]
      if (!firstItem || endIndex === startIndex) continue
      week.itemCount += endIndex - startIndex
      week.earliestExpiry = Math.min(week.earliestExpiry ?? firstItem.expires, firstItem.expires)
      startIndex = endIndex
    }
  }
  return weeks
}

export function createExpiryReport(source: ExpirySource, now: number, thresholdDays: readonly number[]): ExpiryReport {
  const indexes = getExpiryIndexes(source)
  const sumCounts = (getCount: (index: ExpiryIndex) => number): number =>
    indexes.reduce((sum, index) => sum + getCount(index), 0)
  const warningLimit = getWarningLimit(now, thresholdDays)
  const due = sumCounts(({ dated }) => countExpiringBy(dated, warningLimit))
  const expired = sumCounts(({ dated }) => countExpiringBy(dated, now - 1))

  return {
    counts: {
      due,
      expired,
      expiring: due - expired,
      noExpiry: sumCounts(({ undated }) => undated.length),
      disabled: sumCounts(({ disabled }) => disabled.length),
      all: sumCounts(({ dated, undated, pending }) => dated.length + undated.length + pending.length),
    },
    weeks: createWeeks(indexes, now),
  }
}
