import { plural, t } from '@lingui/core/macro'

const MAX_NAME_COUNT = 5

export function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ')
}

export function joinWithAnd(phrases: readonly string[]): string {
  const last = phrases.at(-1) ?? ''
  const others = phrases.slice(0, -1).join(', ')
  return others ? t`${others} and ${last}` : last
}

/** Lists the first names and counts the rest. */
export function joinNames(names: readonly string[]): string {
  const otherCount = names.length - MAX_NAME_COUNT
  if (otherCount <= 0) return joinWithAnd(names)
  return joinWithAnd([...names.slice(0, MAX_NAME_COUNT), plural(otherCount, { one: '# other', other: '# others' })])
}
