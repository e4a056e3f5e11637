import { getSecretFormat, type SecretFormat } from '../secrets/contentTypes'
import type { VersionPair } from './readVersionPair'

const PART_SEPARATORS: Partial<Record<SecretFormat, string>> = { connectionString: ';', json: ',' }

/** Returns the character at which to split two single-line values into rows, or undefined to split them by line. */
export function findPartSeparator({ older, newer }: VersionPair): string | undefined {
  const format = getSecretFormat(newer.metadata.contentType)
  const isSingleLine = [older, newer].every(({ value }) => !value.includes('\n'))
  return format && isSingleLine ? PART_SEPARATORS[format] : undefined
}
