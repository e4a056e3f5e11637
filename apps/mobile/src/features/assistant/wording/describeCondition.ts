import { DAY_MS } from '@keystow/core'
import type { Condition, Period } from '@keystow/core/assistant'
import { plural, t } from '@lingui/core/macro'
import { formatDate, formatDuration } from '../../../components/format/dates'

/** Longer periods read better as dates. */
const MAX_RELATIVE_MS = 92 * DAY_MS
const HOUR_MS = 3_600_000

/** A clock change makes a period of whole days an hour shorter or longer. */
function formatWholeDays(durationMs: number): string | null {
  const dayCount = Math.round(durationMs / DAY_MS)
  const isWholeDays = dayCount > 1 && [0, HOUR_MS].includes(Math.abs(durationMs - dayCount * DAY_MS))
  if (isWholeDays && durationMs <= MAX_RELATIVE_MS) return formatDuration(durationMs)
  if (durationMs % HOUR_MS !== 0 || dayCount > 2) return null
  return plural(durationMs / HOUR_MS, { one: 'hour', other: '# hours' })
}

function describePeriod({ from, to }: Period, now: number): string {
  const firstDay = formatDate(from ?? now)
  if (to === null) return t`on or after ${firstDay}`
  const lastDay = formatDate(to - 1)
  if (from === null) return t`on or before ${lastDay}`
  const duration = formatWholeDays(to - from)
  if (duration && from === now) return t`in the next ${duration}`
  if (duration && to === now) return t`in the last ${duration}`
  if (firstDay === lastDay) return t`on ${firstDay}`
  return from === now ? t`between now and ${lastDay}` : t`between ${firstDay} and ${lastDay}`
}

/** Returns the plain and the negated wording. */
type Wordings = [string, string]

function describeBeing(state: string, count: number): Wordings {
  return [
    plural(count, { one: `is ${state}`, other: `are ${state}` }),
    plural(count, { one: `isn't ${state}`, other: `aren't ${state}` }),
  ]
}

function describeHaving(property: string, count: number): Wordings {
  return [
    plural(count, { one: `has ${property}`, other: `have ${property}` }),
    plural(count, { one: `doesn't have ${property}`, other: `don't have ${property}` }),
  ]
}

function describeTag({ text, value }: Extract<Condition, { field: 'tag' }>): string {
  if (text === null) return t`tagged`
  const tag = value === null ? text : `${text}: ${value}`
  return t`tagged “${tag}”`
}

function describeName({ match, text }: Extract<Condition, { field: 'name' }>): string {
  return {
    equals: t`the name “${text}”`,
    contains: t`“${text}” in the name`,
    startsWith: t`a name that starts with “${text}”`,
    endsWith: t`a name that ends with “${text}”`,
  }[match]
}

function getWordings(condition: Condition, count: number, now: number): Wordings {
  switch (condition.field) {
    case 'kind': {
      const kindLabels = {
        secret: plural(count, { one: 'a secret', other: 'secrets' }),
        key: plural(count, { one: 'a key', other: 'keys' }),
        certificate: plural(count, { one: 'a certificate', other: 'certificates' }),
      }
      return describeBeing(kindLabels[condition.kind], count)
    }
    case 'vault': {
      const { vaultName } = condition
      return describeBeing(t`in ${vaultName}`, count)
    }
    case 'enabled':
      return [describeBeing(t`enabled`, count)[0], describeBeing(t`disabled`, count)[0]]
    case 'pending':
      return describeBeing(t`pending`, count)
    case 'expired':
      return [
        plural(count, { one: 'has expired', other: 'have expired' }),
        plural(count, { one: "hasn't expired", other: "haven't expired" }),
      ]
    case 'hasExpiry':
      return [describeHaving(t`an expiry date`, count)[0], describeHaving(t`no expiry date`, count)[0]]
    case 'expiresIn': {
      const period = describePeriod(condition, now)
      return [
        plural(count, { one: `expires ${period}`, other: `expire ${period}` }),
        plural(count, { one: `doesn't expire ${period}`, other: `don't expire ${period}` }),
      ]
    }
    case 'expiredIn': {
      const period = describePeriod(condition, now)
      return [t`expired ${period}`, t`didn't expire ${period}`]
    }
    case 'tag':
      return describeBeing(describeTag(condition), count)
    case 'name':
      return describeHaving(describeName(condition), count)
    case 'purgeProtection':
      return [
        describeHaving(t`purge protection`, count)[0],
        plural(count, { one: 'lacks purge protection', other: 'lack purge protection' }),
      ]
    case 'networkAccess':
      return describeBeing(
        condition.access === 'all' ? t`open to all networks` : t`limited to private endpoints`,
        count
      )
    case 'readable':
      return [t`could be read`, t`couldn't be read`]
  }
}

/** Returns a verb phrase whose subject is `count` items or vaults, such as "expire in the next 7 days". */
export function describeCondition(condition: Condition, count: number, now: number): string {
  const [plainWording, negatedWording] = getWordings(condition, count, now)
  return condition.isNegated ? negatedWording : plainWording
}
