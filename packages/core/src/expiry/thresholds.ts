import { DAY_MS } from '../model/expiryStatus'

export const MAX_THRESHOLD_DAYS = 365
export const MAX_THRESHOLD_COUNT = 6

export type ThresholdProblem = 'outOfRange' | 'duplicate'

/** Returns the latest expiry time that is within one of `thresholdDays`. */
export function getWarningLimit(now: number, thresholdDays: readonly number[]): number {
  return now + Math.max(0, ...thresholdDays) * DAY_MS
}

/** Checks the text of a number of days that is to be added to `thresholdDays`. */
export function findThresholdProblem(daysText: string, thresholdDays: readonly number[]): ThresholdProblem | null {
  const days = /^\s*\d+\s*$/.test(daysText) ? Number(daysText) : 0
  if (days < 1 || days > MAX_THRESHOLD_DAYS) return 'outOfRange'
  return thresholdDays.includes(days) ? 'duplicate' : null
}
