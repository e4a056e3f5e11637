import { DAY_MS } from '../model/expiryStatus'
import { type ExpirySource, getExpiryIndexes } from './expiryIndex'
import { MAX_THRESHOLD_DAYS } from './thresholds'

/** Local time. */
export const REMINDER_HOUR = 9
/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDER_COUNT = 60
const MINUTE_MS = 60_000

/**
 * The enabled items that expire on one day. It names no item.
 * A day runs from one `REMINDER_HOUR` to the next and is numbered from 1 January 1970,
 * because conversions to local time are too slow on Hermes to make for each item and threshold.
 */
export interface ExpiryDay {
  dayNumber: number
  itemCount: number
}

export interface Reminder {
  accountId: string
  time: number
  /** The thresholds that items crossed in the day before `time`, smallest first. */
  crossings: { thresholdDays: number; itemCount: number }[]
}

function getDayNumber(time: number): number {
  const localTime = time - new Date(time).getTimezoneOffset() * MINUTE_MS
  return Math.floor((localTime - REMINDER_HOUR * 60 * MINUTE_MS) / DAY_MS)
}

function getDayStart(dayNumber: number): number {
  return new Date(1970, 0, 1 + dayNumber, REMINDER_HOUR).getTime()
}

/** Covers twice the largest possible threshold, so that the result stays usable for a year without a sync. */
export function countExpiriesByDay(source: ExpirySource, now: number): ExpiryDay[] {
  const horizon = now + 2 * MAX_THRESHOLD_DAYS * DAY_MS
  const expiryTimes = getExpiryIndexes(source).flatMap(({ dated }) =>
    dated.filter(({ enabled, expires }) => enabled && expires > now && expires <= horizon).map(({ expires }) => expires)
  )

  const days: ExpiryDay[] = []
  let day = { dayNumber: 0, itemCount: 0 }
  let dayEnd = 0
  for (const time of new Float64Array(expiryTimes).sort()) {
    if (time > dayEnd) {
      // An item that expires exactly at `REMINDER_HOUR` belongs to the day that ends then.
      day = { dayNumber: getDayNumber(time - 1), itemCount: 0 }
      dayEnd = getDayStart(day.dayNumber + 1)
      days.push(day)
    }
    day.itemCount += 1
  }
  return days
}

function groupCrossingsByDay(
  days: readonly ExpiryDay[],
  thresholds: readonly number[]
): Map<number, Reminder['crossings']> {
  const crossingsByDay = new Map<number, Reminder['crossings']>()
  for (const thresholdDays of [...thresholds].sort((first, second) => first - second)) {
    for (const { dayNumber, itemCount } of days) {
      // The first day that starts after the crossing, so that the Expiry tab agrees with the reminder.
      const reminderDay = dayNumber - thresholdDays + 1
      crossingsByDay.set(reminderDay, [...(crossingsByDay.get(reminderDay) ?? []), { thresholdDays, itemCount }])
    }
  }
  return crossingsByDay
}

/** Returns the earliest reminders after `now`: at most one per account and day, and `MAX_REMINDER_COUNT` in all. */
export function planReminders(
  daysByAccount: Readonly<Record<string, readonly ExpiryDay[]>>,
  now: number,
  thresholds: readonly number[]
): Reminder[] {
  const today = getDayNumber(now)
  return Object.entries(daysByAccount)
    .flatMap(([accountId, days]) =>
      [...groupCrossingsByDay(days, thresholds)].map(([dayNumber, crossings]) => ({ accountId, dayNumber, crossings }))
    )
    .filter(({ dayNumber }) => dayNumber > today)
    .sort((first, second) => first.dayNumber - second.dayNumber)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ accountId, dayNumber, crossings }) => ({ accountId, time: getDayStart(dayNumber), crossings }))
}
