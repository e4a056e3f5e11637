/** A line for display, without its line ending unless that is part of the change. */
export interface LineSegments {
  prefix: string
  /** The part that differs from the other side, with its whitespace made visible. */
  change: string
  suffix: string
}

const WHITESPACE_SYMBOLS: Record<string, string> = { ' ': '·', '\t': '→', '\r': '[CR]', '\n': '[LF]' }
/** Whitespace, control characters, and the soft hyphen, zero-width and direction marks. */
const INVISIBLE_PATTERN = /[^!-~\u00A1-\uFFFF]|[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060]/g
/** Includes surrogates, so that a segment never ends inside an emoji. */
const WORD_PAIR_PATTERN = /[0-9A-Za-z\u00C0-\u1FFF\u3040-\uDFFF]{2}/
const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/
/** A longer word, such as a Base64 key, is split at the difference: marking all of it would not locate the change. */
const MAX_WORD_EXTENSION = 32

function showInvisibleCharacters(text: string): string {
  return text.replace(
    INVISIBLE_PATTERN,
    (character) =>
      WHITESPACE_SYMBOLS[character] ?? `[U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}]`
  )
}

function removeLineEnding(line: string): string {
  if (line.endsWith('\r\n')) return line.slice(0, -2)
  return line.endsWith('\n') ? line.slice(0, -1) : line
}

/** Returns the code units on both sides of `index`. */
function getPairAt(line: string, index: number): string {
  return line.charAt(index - 1) + line.charAt(index)
}

/** Shortens a shared prefix or suffix to a word boundary. `getPairs` returns each line's pair at the end of `length`. */
function trimToWordBoundary(sharedLength: number, getPairs: (length: number) => string[]): number {
  const isSplitting = (pattern: RegExp, length: number): boolean => getPairs(length).some((pair) => pattern.test(pair))
  for (let length = sharedLength; length >= sharedLength - MAX_WORD_EXTENSION; length -= 1) {
    if (!isSplitting(WORD_PAIR_PATTERN, length)) return length
  }
  return isSplitting(SURROGATE_PAIR_PATTERN, sharedLength) ? sharedLength - 1 : sharedLength
}

/** A binary search, because Hermes compares whole strings natively and interprets a loop over their characters. */
function findSharedLength(maxLength: number, isShared: (length: number) => boolean): number {
  let low = 0
  let high = maxLength
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (isShared(middle)) low = middle
    else high = middle - 1
  }
  return low
}

/** Splits `line` around the whole words that differ from `otherLine`, which is null when the other side has no line. */
export function getLineSegments(line: string, otherLine: string | null): LineSegments {
  if (otherLine === null || line === otherLine) return { prefix: removeLineEnding(line), change: '', suffix: '' }

  const lines = [line, otherLine]
  const maxLength = Math.min(line.length, otherLine.length)
  const prefixLength = trimToWordBoundary(
    findSharedLength(maxLength, (length) => line.slice(0, length) === otherLine.slice(0, length)),
    (length) => lines.map((text) => getPairAt(text, length))
  )
  const suffixLength = trimToWordBoundary(
    findSharedLength(maxLength - prefixLength, (length) => line.slice(-length) === otherLine.slice(-length)),
    (length) => lines.map((text) => getPairAt(text, text.length - length))
  )

  const suffixStart = line.length - suffixLength
  return {
    prefix: line.slice(0, prefixLength),
    change: showInvisibleCharacters(line.slice(prefixLength, suffixStart)),
    suffix: removeLineEnding(line.slice(suffixStart)),
  }
}
