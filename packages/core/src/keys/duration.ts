import dayjs from 'dayjs'

export const DURATION_UNITS = ['day', 'month', 'year'] as const
export type DurationUnit = (typeof DURATION_UNITS)[number]

export type DurationParts = Record<DurationUnit, number>

const DURATION_PATTERN =
  /^P(?=.)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?)?$/i

/** Parses an ISO 8601 duration. Weeks and smaller units count towards `day`. The parts of other text are NaN. */
export function parseDuration(duration: string): DurationParts {
  const match = DURATION_PATTERN.exec(duration)
  const getGroup = (index: number): number => (match ? Number(match[index] ?? 0) : Number.NaN)
  const seconds = getGroup(5) * 3600 + getGroup(6) * 60 + getGroup(7)
  return { year: getGroup(1), month: getGroup(2), day: getGroup(3) * 7 + getGroup(4) + seconds / 86_400 }
}

/** For comparing durations: a month counts as 30 days and a year as 365. */
export function getDurationInDays(duration: string): number {
  const { year, month, day } = parseDuration(duration)
  return year * 365 + month * 30 + day
}

/** Moves `time` by calendar months and years, backwards when `direction` is -1. */
export function addDuration(time: number, duration: string, direction: 1 | -1 = 1): number {
  const { year, month, day } = parseDuration(duration)
  return dayjs(time)
    .add(direction * (year * 12 + month), 'month')
    .add(direction * day * 24, 'hour')
    .valueOf()
}

/** A duration as a form edits it. */
export interface DurationInput {
  amount: string
  unit: DurationUnit
}

/** A duration with several units becomes months when it has no days, and days otherwise. */
export function toDurationInput(duration: string): DurationInput {
  const { year, month, day } = parseDuration(duration)
  if (day !== 0 || year + month === 0) return { amount: String(Math.round(getDurationInDays(duration))), unit: 'day' }
  return month === 0 ? { amount: String(year), unit: 'year' } : { amount: String(year * 12 + month), unit: 'month' }
}

/** Returns `original` itself while the input still shows it, so that an unedited `P1Y10D` does not become `P375D`. */
export function fromDurationInput({ amount, unit }: DurationInput, original: string | null): string {
  const originalInput = original === null ? null : toDurationInput(original)
  if (original !== null && originalInput?.amount === amount && originalInput.unit === unit) return original
  const count = /^\d+$/.test(amount.trim()) ? Number(amount) : Number.NaN
  return `P${count}${{ day: 'D', month: 'M', year: 'Y' }[unit]}`
}
