import { DAY_MS } from '@keystow/core'
import { plural, t } from '@lingui/core/macro'
import dayjs from 'dayjs'

const MINUTE_MS = 60_000
const HOUR_MS = 3_600_000

export function formatDate(time: number): string {
  return dayjs(time).format('D MMM YYYY')
}

/** In the device's time zone. */
export function formatDateTime(time: number): string {
  return dayjs(time).format('D MMM YYYY, HH:mm')
}

/** Rounds to the largest fitting unit, as in "5 days" or "3 hours". */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS))
  const hours = Math.round(durationMs / HOUR_MS)
  const days = Math.round(durationMs / DAY_MS)
  if (minutes < 60) return plural(minutes, { one: '# minute', other: '# minutes' })
  if (hours < 24) return plural(hours, { one: '# hour', other: '# hours' })
  return plural(days, { one: '# day', other: '# days' })
}

/** Returns "just now", "2 days ago", or the date after 30 days. */
export function formatAge(time: number, now: number): string {
  if (now - time < MINUTE_MS) return t`just now`
  if (now - time > 30 * DAY_MS) return formatDate(time)
  const duration = formatDuration(now - time)
  return t`${duration} ago`
}

export function formatExpiry(expires: number | null, now: number): string {
  if (expires === null) return t`No expiry`
  const date = formatDate(expires)
  if (expires < now) return t`Expired ${date}`
  const duration = formatDuration(expires - now)
  return expires - now <= 90 * DAY_MS ? t`Expires in ${duration}` : t`Expires ${date}`
}
