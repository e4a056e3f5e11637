import dayjs from 'dayjs'
import { type ExpirySource, getExpiryIndexes } from './expiryIndex'
import { MAX_THRESHOLD_DAYS } from './thresholds'

/** Local time. */
export const REMINDER_HOUR = 9
/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDER_COUNT = 60

/** The enabled items that expire within a day after one `REMINDER_HOUR`. It names no item. */
export interface ExpiryDay {
  start: number
  itemCount: number
}

export interface Reminder {
  accountId: string
  time: number
  /** The thresholds that items crossed in the day before `time`, smallest first. */
  crossings: { thresholdDays: number; itemCount: number }[]
}

/** Returns the last `REMINDER_HOUR` before `time`. */
function getDayStart(time: number): dayjs.Dayjs {
  const sameDay = dayjs(time).startOf('day').hour(REMINDER_HOUR)
  return sameDay.valueOf() < time ? sameDay : sameDay.subtract(1, 'day')
}

/** Covers twice the largest possible threshold, so that the result stays usable for a year without a sync. */
export function countExpiriesByDay(source: ExpirySource, now: number): ExpiryDay[] {
  const horizon = dayjs(now)
    .add(2 * MAX_THRESHOLD_DAYS, 'day')
    .valueOf()
  const expiryTimes = getExpiryIndexes(source).flatMap(({ dated }) =>
    dated.filter(({ enabled, expires }) => enabled && expires > now && expires <= horizon).map(({ expires }) => expires)
  )

  const days: ExpiryDay[] = []
  let day = { start: 0, itemCount: 0 }
  let dayEnd = 0
  for (const time of new Float64Array(expiryTimes).sort()) {
    if (time > dayEnd) {
      const dayStart = getDayStart(time)
      day = { start: dayStart.valueOf(), itemCount: 0 }
      dayEnd = dayStart.add(1, 'day').valueOf()
      days.push(day)
    }
    day.itemCount += 1
  }
  return days
}

function planAccountReminders(
  accountId: string,
  days: readonly ExpiryDay[],
  thresholds: readonly number[]
): Reminder[] {
  const remindersByTime = new Map<number, Reminder>()
  for (const thresholdDays of [...thresholds].sort((first, second) => first - second)) {
    for (const { start, itemCount } of days) {
      // The first `REMINDER_HOUR` after the crossing, so that the Expiry tab agrees with the reminder.
      const time = dayjs(start)
        .subtract(thresholdDays - 1, 'day')
        .valueOf()
      const reminder = remindersByTime.get(time) ?? { accountId, time, crossings: [] }
      reminder.crossings.push({ thresholdDays, itemCount })
      remindersByTime.set(time, reminder)
    }
  }
  return [...remindersByTime.values()]
}

/** Returns the earliest reminders after `now`: at most one per account and day, and `MAX_REMINDER_COUNT` in all. */
export function planReminders(
  daysByAccount: Readonly<Record<string, readonly ExpiryDay[]>>,
  now: number,
  thresholds: readonly number[]
): Reminder[] {
  return Object.entries(daysByAccount)
    .flatMap(([accountId, days]) => planAccountReminders(accountId, days, thresholds))
    .filter(({ time }) => time > now)
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_REMINDER_COUNT)
}
