import { sleep } from '../http/sleep'
import { memoizeByOwner } from '../memoizeByOwner'
import type { Clock } from '../platform'
import { getListIndex, type Searchable } from './listIndex'
import { getItemLists, getSortedVaults, type SearchSource } from './searchInventory'

/** A shorter word is within one edit of too many others. */
export const WORD_PATTERN = /[a-z]{4,}/g
const TIME_SLICE_MS = 10

const getListWords = memoizeByOwner((entries: readonly Searchable[]): string[] => [
  ...new Set(getListIndex(entries).texts.joinedRows.match(WORD_PATTERN)),
])

/**
 * Indexes every list of `source` and returns its distinct words. It yields to the event loop between lists,
 * and rejects with `cancelled` there once `signal` has aborted. A later call reuses the lists that are done.
 */
export async function buildVocabulary(
  source: SearchSource,
  clock: Pick<Clock, 'getTime'>,
  signal?: AbortSignal
): Promise<string[]> {
  const lists = [getSortedVaults(source.vaults), ...getItemLists(source).map(({ entries }) => entries)]
  const words = new Set<string>()
  let sliceStartTime = clock.getTime()

  async function visitLists(visitList: (entries: readonly Searchable[]) => unknown): Promise<void> {
    for (const entries of lists) {
      visitList(entries)
      if (clock.getTime() - sliceStartTime < TIME_SLICE_MS) continue
      await sleep(0, signal)
      sliceStartTime = clock.getTime()
    }
  }

  // The indexes come first, because the first keystroke has to build those that are missing.
  await visitLists(getListIndex)
  await visitLists((entries) => {
    for (const word of getListWords(entries)) words.add(word)
  })
  return [...words]
}
