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
const WORD_CHARACTER_PATTERN = /[0-9A-Za-z\u00C0-\u1FFF\u3040-\uDFFF]/

function showInvisibleCharacters(text: string): string {
  return text.replace(
    INVISIBLE_PATTERN,
    (character) =>
      WHITESPACE_SYMBOLS[character] ?? `[U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}]`
  )
}

function removeLineEnding(line: string): string {
  return line.replace(/\r?\n$/, '')
}

function isInsideWord(line: string, index: number): boolean {
  return WORD_CHARACTER_PATTERN.test(line.charAt(index - 1)) && WORD_CHARACTER_PATTERN.test(line.charAt(index))
}

/** Splits `line` around the whole words that differ from `otherLine`, which is null when the other side has no line. */
export function getLineSegments(line: string, otherLine: string | null): LineSegments {
  if (otherLine === null || line === otherLine) return { prefix: removeLineEnding(line), change: '', suffix: '' }

  const sharedLength = Math.min(line.length, otherLine.length)
  let prefixLength = 0
  while (prefixLength < sharedLength && line[prefixLength] === otherLine[prefixLength]) prefixLength += 1
  while (isInsideWord(line, prefixLength) || isInsideWord(otherLine, prefixLength)) prefixLength -= 1

  let suffixLength = 0
  while (
    suffixLength < sharedLength - prefixLength &&
    line[line.length - 1 - suffixLength] === otherLine[otherLine.length - 1 - suffixLength]
  ) {
    suffixLength += 1
  }
  while (isInsideWord(line, line.length - suffixLength) || isInsideWord(otherLine, otherLine.length - suffixLength)) {
    suffixLength -= 1
  }

  const suffixStart = line.length - suffixLength
  return {
    prefix: line.slice(0, prefixLength),
    change: showInvisibleCharacters(line.slice(prefixLength, suffixStart)),
    suffix: removeLineEnding(line.slice(suffixStart)),
  }
}
