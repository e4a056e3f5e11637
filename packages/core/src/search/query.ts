/** Longer than the URI of any item version. */
export const MAX_QUERY_LENGTH = 300

/** Returns the lower-case terms of `queryText`. `:` and `=` separate terms, so that `env=prod` finds that tag. */
export function parseQuery(queryText: string): string[] {
  return queryText
    .slice(0, MAX_QUERY_LENGTH)
    .toLowerCase()
    .split(/[\s:=]+/)
    .filter((term) => term !== '')
}

export interface TextSegment {
  /** The index of the segment's first character. */
  start: number
  text: string
  isMatch: boolean
}

/** Splits `text` into alternating segments that are and are not covered by an occurrence of one of `terms`. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  // U+0130 is the only character whose lower case is longer, which would shift the indexes.
  const lowerText = text.replace(/\u0130/g, 'i').toLowerCase()
  const isMatched = new Array<boolean>(text.length).fill(false)
  for (const term of terms) {
    for (let start = lowerText.indexOf(term); start !== -1; start = lowerText.indexOf(term, start + 1)) {
      isMatched.fill(true, start, start + term.length)
    }
  }

  const segments: TextSegment[] = []
  isMatched.forEach((isMatch, index) => {
    const segment = segments[segments.length - 1]
    if (segment?.isMatch === isMatch) segment.text += text.charAt(index)
    else segments.push({ start: index, text: text.charAt(index), isMatch })
  })
  return segments
}
