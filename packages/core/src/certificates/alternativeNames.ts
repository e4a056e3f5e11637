import { z } from 'zod'

const HOST_LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9])?$/i
const MAX_HOST_NAME_LENGTH = 253

export function isEmailAddress(text: string): boolean {
  return z.regexes.unicodeEmail.test(text)
}

/** Accepts a wildcard as the first label. An IPv4 address is not a host name. */
export function isHostName(text: string): boolean {
  const labels = text.replace(/^\*\./, '').split('.')
  const isAddress = /^\d+$/.test(labels.at(-1) ?? '')
  return text.length <= MAX_HOST_NAME_LENGTH && !isAddress && labels.every((label) => HOST_LABEL_PATTERN.test(label))
}

/** Splits at white space, commas and semicolons, and drops repeated names. */
export function splitAlternativeNames(text: string): string[] {
  return [...new Set(text.split(/[\s,;]+/).filter(Boolean))]
}
