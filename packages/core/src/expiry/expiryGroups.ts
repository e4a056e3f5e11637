import { DAY_MS } from '../model/expiryStatus'
import type { VaultItem } from '../model/item'
import { compareExpiry, countExpiringBy, type ExpiryIndex, type ExpirySource, getExpiryIndexes } from './expiryIndex'
import { type ExpiryCategory, WEEK_MS } from './expiryReport'
import { getWarningLimit } from './thresholds'

const MONTH_MS = 30 * DAY_MS

export type ExpiryGroupName = 'expired' | 'week' | 'month' | 'later' | 'noExpiry' | 'disabled' | 'pending'

export interface ExpiryGroup {
  name: ExpiryGroupName
  items: VaultItem[]
  /** For `week` and `month`, the days from now that the group covers. The largest threshold can shorten them. */
  dayCount?: number
}

/** Returns the items that expire after `after` and no later than `until`, soonest first. */
function selectRange(indexes: readonly ExpiryIndex[], after: number, until: number): VaultItem[] {
  return indexes
    .flatMap(({ dated }) => dated.slice(countExpiringBy(dated, after), countExpiringBy(dated, until)))
    .sort(compareExpiry)
}

/** Returns the items of `category` in groups, most urgent first. A group may be empty. */
export function getExpiryGroups(
  source: ExpirySource,
  category: ExpiryCategory,
  now: number,
  thresholdDays: readonly number[]
): ExpiryGroup[] {
  const indexes = getExpiryIndexes(source)
  const limit = category === 'all' ? Number.POSITIVE_INFINITY : getWarningLimit(now, thresholdDays)
  const weekEnd = Math.min(now + WEEK_MS, limit)
  const monthEnd = Math.min(now + MONTH_MS, limit)
  const dayCounts: Partial<Record<ExpiryGroupName, number>> = {
    week: (weekEnd - now) / DAY_MS,
    month: (monthEnd - now) / DAY_MS,
  }
  const selectors: Record<ExpiryGroupName, () => VaultItem[]> = {
    // What expired last is the most likely cause of an outage.
    expired: () => selectRange(indexes, Number.NEGATIVE_INFINITY, now - 1).reverse(),
    week: () => selectRange(indexes, now - 1, weekEnd),
    month: () => selectRange(indexes, now + WEEK_MS, monthEnd),
    later: () => selectRange(indexes, now + MONTH_MS, limit),
    noExpiry: () => indexes.flatMap(({ undated }) => undated),
    disabled: () => indexes.flatMap(({ disabled }) => disabled),
    pending: () => indexes.flatMap(({ pending }) => pending),
  }
  const groupNames: Record<ExpiryCategory, ExpiryGroupName[]> = {
    due: ['expired', 'week', 'month', 'later'],
    expired: ['expired'],
    expiring: ['week', 'month', 'later'],
    noExpiry: ['noExpiry'],
    disabled: ['disabled'],
    all: ['expired', 'week', 'month', 'later', 'noExpiry', 'pending'],
  }
  return groupNames[category].map((name) => ({ name, items: selectors[name](), dayCount: dayCounts[name] }))
}
