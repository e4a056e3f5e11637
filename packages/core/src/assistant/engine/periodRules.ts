import dayjs, { type Dayjs } from 'dayjs'
import { DAY_MS } from '../../model/expiryStatus'
import type { Period } from './query'
import { createRule, NUMBER, parseNumber, type Rule } from './scanner'

export interface PeriodTerm {
  type: 'period'
  period: Period
}

type Unit = 'hour' | 'day' | 'week' | 'month' | 'year'

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ')
const MONTH = `(?:${MONTH_NAMES.join('|')}|${MONTH_NAMES.map((name) => name.slice(0, 3)).join('|')})`
const DAY = '\\d{1,2}(?:st|nd|rd|th)?'
const YEAR = '20\\d\\d'
const DATE = `(${YEAR}-\\d\\d-\\d\\d|(?:${DAY} ${MONTH}|${MONTH} ${DAY}|${MONTH})(?: ${YEAR})?|${YEAR})`
const UNIT = '(hour|day|week|fortnight|month|quarter|year)s?'
const COMPOUND_UNITS: Record<string, [number, Unit]> = { fortnight: [2, 'week'], quarter: [3, 'month'] }

function getCalendarPeriod(date: Dayjs, unit: Unit): Period {
  const start = date.startOf(unit)
  return { from: start.valueOf(), to: start.add(1, unit).valueOf() }
}

/** Returns null for a day that does not exist. A date without a year is its next occurrence. */
function parseDate(text: string, today: Dayjs): Period | null {
  if (text.includes('-'))
    return dayjs(text).format('YYYY-MM-DD') === text ? getCalendarPeriod(dayjs(text), 'day') : null
  const year = /\d{4}/.exec(text)?.[0]
  const day = /\b\d{1,2}(?!\d)/.exec(text)?.[0]
  const monthIndex = MONTH_NAMES.findIndex((name) => text.includes(name.slice(0, 3)))
  if (monthIndex === -1) return getCalendarPeriod(today.year(Number(year)), 'year')

  const unit = day ? 'day' : 'month'
  const getDateInYear = (fullYear: number): Dayjs => dayjs(new Date(fullYear, monthIndex, Number(day ?? 1)))
  const isNextYear = getDateInYear(today.year()).isBefore(today, unit)
  const date = getDateInYear(Number(year ?? today.year() + (isNextYear ? 1 : 0)))
  return date.month() === monthIndex ? getCalendarPeriod(date, unit) : null
}

function toTerms(period: Period | null): PeriodTerm[] | null {
  return period && !Number.isNaN(period.from) && !Number.isNaN(period.to) ? [{ type: 'period', period }] : null
}

/** A period may reach into both past and future. The verb that it belongs to selects one side. */
export function createPeriodRules(now: number): Rule<PeriodTerm>[] {
  const today = dayjs(now)
  const offsets: Record<string, number> = { last: -1, yesterday: -1, this: 0, today: 0, next: 1, tomorrow: 1 }

  function shiftTime(direction: 1 | -1, countText: string | undefined, unitText: string): number {
    const [factor, unit] = COMPOUND_UNITS[unitText] ?? [1, unitText as Unit]
    return today.add(direction * factor * parseNumber(countText ?? '1'), unit).valueOf()
  }

  function createDateRule(prefix: string, toPeriod: (date: Period) => Period): Rule<PeriodTerm> {
    return createRule(`(?:${prefix}) ${DATE}`, (text) => {
      const date = parseDate(text, today)
      return toTerms(date && toPeriod(date))
    })
  }

  const createUpcomingTerms = (count: string, unit: string): PeriodTerm[] | null =>
    toTerms({ from: now, to: shiftTime(1, count, unit) })
  const preposition = '(?:in|within|over|during|for)'

  return [
    createRule(`(?:${preposition} )?the (?:next|coming) (?:${NUMBER} )?${UNIT}`, createUpcomingTerms),
    createRule(`(?:${preposition} )?next ${NUMBER} ${UNIT}`, createUpcomingTerms),
    createRule(`(?:in|within) (?:less than |under )?(?:an?|${NUMBER}) ${UNIT}`, createUpcomingTerms),
    createRule(`${preposition} the (?:last|past) (?:${NUMBER} )?${UNIT}`, (count, unit) =>
      toTerms({ from: shiftTime(-1, count, unit), to: now })
    ),
    createRule(`(?:more than|over) (?:an?|${NUMBER}) ${UNIT} ago`, (count, unit) =>
      toTerms({ from: null, to: shiftTime(-1, count, unit) })
    ),
    createRule('this week', () => toTerms({ from: now - 7 * DAY_MS, to: now + 7 * DAY_MS })),
    createRule('(last|next) week', (word) => {
      const monday = today.subtract((today.day() + 6) % 7, 'day').startOf('day')
      const start = monday.add(offsets[word] ?? 0, 'week')
      return toTerms({ from: start.valueOf(), to: start.add(1, 'week').valueOf() })
    }),
    createRule('(yesterday|today|tomorrow)', (word) =>
      toTerms(getCalendarPeriod(today.add(offsets[word] ?? 0, 'day'), 'day'))
    ),
    createRule('(last|this|next) (month|year)', (word, unit) =>
      toTerms(getCalendarPeriod(today.add(offsets[word] ?? 0, unit as Unit), unit as Unit))
    ),
    createRule('(?:by|before) (?:the )?end of (?:the |this )?(month|year)', (unit) =>
      toTerms({ from: null, to: getCalendarPeriod(today, unit as Unit).to })
    ),
    createRule(`between ${DATE} and ${DATE}`, (firstText, lastText) => {
      const first = parseDate(firstText, today)
      const last = first && parseDate(lastText, dayjs(first.from))
      return toTerms(first && last && { from: first.from, to: last.to })
    }),
    createRule(`in (?:more than|over) (?:an?|${NUMBER}) ${UNIT}`, (count, unit) =>
      toTerms({ from: shiftTime(1, count, unit), to: null })
    ),
    // The rows are in order of expiry.
    createRule('(?:first|next|soonest)$', () => toTerms({ from: now, to: null })),
    createDateRule('in|on|during', (date) => date),
    createDateRule('before', ({ from }) => ({ from: null, to: from })),
    createDateRule('by|by the end of', ({ to }) => ({ from: null, to })),
    createDateRule('after', ({ to }) => ({ from: to, to: null })),
  ]
}
