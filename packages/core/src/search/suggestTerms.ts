import { WORD_PATTERN } from './buildVocabulary'
import { countResults, type SearchRequest, type SearchSource, searchInventory } from './searchInventory'

const MIN_LENGTH_FOR_TWO_EDITS = 8
/** Each term costs one more search, so a longer query gets no suggestion. */
const MAX_TERM_COUNT = 6

/** True when at most `editCount` insertions, deletions, substitutions or swaps turn `text` into a prefix of `word`. */
function isNearPrefix(text: string, word: string, editCount: number): boolean {
  let index = 0
  while (index < text.length && text[index] === word[index]) index += 1
  if (index === text.length) return true
  if (editCount === 0) return false

  const isNearAfter = (textLength: number, wordLength: number): boolean =>
    isNearPrefix(text.slice(index + textLength), word.slice(index + wordLength), editCount - 1)
  const isSwap = text[index] === word[index + 1] && text[index + 1] === word[index]
  return isNearAfter(1, 1) || isNearAfter(1, 0) || isNearAfter(0, 1) || (isSwap && isNearAfter(2, 2))
}

/**
 * A quick filter before `isNearPrefix`. It cuts `editCount + 1` fragments from `text`, one letter apart.
 * An edit changes at most one of them, so a near word still contains one.
 */
function createFragmentPattern(text: string, editCount: number): RegExp {
  const step = Math.floor((text.length + 1) / (editCount + 1))
  const fragments = Array.from({ length: editCount + 1 }, (_, index) =>
    text.slice(index * step, (index + 1) * step - 1)
  )
  return new RegExp(fragments.join('|'))
}

/** Prefers fewer edits, and then the word whose length is nearest. */
function correctWord(text: string, vocabulary: readonly string[]): string {
  if (vocabulary.some((word) => word.includes(text))) return text
  const getLengthDifference = (word: string): number => Math.abs(word.length - text.length)
  for (const editCount of text.length >= MIN_LENGTH_FOR_TWO_EDITS ? [1, 2] : [1]) {
    const fragmentPattern = createFragmentPattern(text, editCount)
    const [nearestWord] = vocabulary
      .filter((word) => fragmentPattern.test(word) && isNearPrefix(text, word, editCount))
      .sort((first, second) => getLengthDifference(first) - getLengthDifference(second))
    if (nearestWord) return nearestWord
  }
  return text
}

/**
 * For a request without results, returns terms that have some, or null.
 * It corrects the spelling first, and then omits one term, starting with the last.
 * `vocabulary` comes from `buildVocabulary` and may be older than `source`.
 */
export function suggestTerms(
  source: SearchSource,
  request: SearchRequest,
  vocabulary: readonly string[]
): string[] | null {
  if (request.terms.length === 0 || request.terms.length > MAX_TERM_COUNT) return null
  const correctedTerms = request.terms.map((term) =>
    term.replace(WORD_PATTERN, (word) => correctWord(word, vocabulary))
  )
  const shorterQueries = correctedTerms.map((_, omitted) => correctedTerms.filter((_, index) => index !== omitted))
  const hasResults = (terms: string[]): boolean =>
    terms.length > 0 && countResults(searchInventory(source, { ...request, terms, limit: 1 })) > 0
  return [correctedTerms, ...shorterQueries.reverse()].find(hasResults) ?? null
}
