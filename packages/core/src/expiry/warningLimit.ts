import { DAY_MS } from '../model/expiryStatus'

/** Returns the latest expiry time that is within one of `thresholdDays`. */
export function getWarningLimit(now: number, thresholdDays: readonly number[]): number {
  return now + Math.max(0, ...thresholdDays) * DAY_MS
}
