export interface Rule<Term> {
  pattern: RegExp
  /** Receives the pattern's groups. Returns null to decline the match. */
  createTerms(...groups: string[]): Term[] | null
}

export interface ScanResult<Term> {
  terms: Term[]
  unknownWords: string[]
}

/**
 * Lower case, single spaces, commas as words, contractions expanded, and no final punctuation.
 * "1,500" may be one number or two, so it stays one word that no rule accepts.
 */
export function normalizeQuestion(question: string): string {
  return question
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\b(can't|cannot)\b/g, 'can not')
    .replace(/\bwon't\b/g, 'will not')
    .replace(/n't\b/g, ' not')
    .replace(/\b(what|that|there|where)'?s\b/g, '$1 is')
    .replace(/(\d),(?=0\d\d\b)/g, '$1')
    .replace(/,(?!\d{3}\b)/g, ' , ')
    .replace(/\s+/g, ' ')
    .replace(/[ ?.!]+$/, '')
    .trim()
}

/** `source` is a regular expression that must match whole words. */
export function createRule<Term>(source: string, createTerms: Rule<Term>['createTerms'] = () => []): Rule<Term> {
  return { pattern: new RegExp(`^(?:${source})(?: |$)`), createTerms }
}

/** Consumes `text` from the left with the first rule that matches, and reports each word that no rule accepts. */
export function scanText<Term>(text: string, rules: readonly Rule<Term>[]): ScanResult<Term> {
  const result: ScanResult<Term> = { terms: [], unknownWords: [] }

  function consumePrefix(remainder: string): number {
    for (const { pattern, createTerms } of rules) {
      const match = pattern.exec(remainder)
      const terms = match && createTerms(...match.slice(1))
      if (!match || !terms) continue
      result.terms.push(...terms)
      return match[0].length
    }
    const [word = ''] = remainder.split(' ', 1)
    result.unknownWords.push(word)
    return word.length + 1
  }

  for (let offset = 0; offset < text.length;) offset += consumePrefix(text.slice(offset))
  return result
}

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve']

export const NUMBER = `(\\d{1,10}|${NUMBER_WORDS.join('|')})`

/** `text` is a match of `NUMBER`. */
export function parseNumber(text: string): number {
  return NUMBER_WORDS.indexOf(text) + 1 || Number(text)
}
