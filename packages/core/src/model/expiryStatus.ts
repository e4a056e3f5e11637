export const DAY_MS = 86_400_000

/** A crossed threshold of this many days or fewer is critical, even when a smaller one is configured. */
const CRITICAL_THRESHOLD_DAYS = 7

export type ExpirySeverity = 'expired' | 'critical' | 'warning'

/** Returns null when `expires` is unset or beyond the largest of `thresholdDays`. */
export function getExpirySeverity(
  expires: number | null,
  now: number,
  thresholdDays: readonly number[]
): ExpirySeverity | null {
  if (expires === null) return null
  if (expires < now) return 'expired'
  const crossedThresholds = thresholdDays.filter((days) => expires - now <= days * DAY_MS)
  if (crossedThresholds.length === 0) return null
  const smallestCrossed = Math.min(...crossedThresholds)
  const isCritical = smallestCrossed <= CRITICAL_THRESHOLD_DAYS || smallestCrossed === Math.min(...thresholdDays)
  return isCritical ? 'critical' : 'warning'
}

export interface ExpirySummary {
  /** Items that are expired or within a threshold. */
  itemCount: number
  worstSeverity: ExpirySeverity | null
}

export function summarizeExpiry(
  items: readonly { expires: number | null }[],
  now: number,
  thresholdDays: readonly number[]
): ExpirySummary {
  const warningLimit = now + Math.max(0, ...thresholdDays) * DAY_MS
  let itemCount = 0
  let earliestExpiry: number | null = null
  for (const { expires } of items) {
    if (expires === null || expires > warningLimit) continue
    itemCount += 1
    earliestExpiry = Math.min(earliestExpiry ?? expires, expires)
  }
  return { itemCount, worstSeverity: getExpirySeverity(earliestExpiry, now, thresholdDays) }
}
