import { findRow, getListIndex, type ListIndex, NAME_END, NAME_START, type Searchable, WORD_START } from './listIndex'

export interface SearchList<Entry> {
  entries: readonly Entry[]
  /** A term that occurs in it need not occur in an entry, as long as another term does. */
  parentName?: string
}

export interface RankOptions<Entry> {
  terms: readonly string[]
  limit: number
  isIncluded?(entry: Entry): boolean
}

/** An entry has a rank when its row in `column` contains all of `substrings`. The longest substring is first. */
interface Rank {
  column: keyof ListIndex
  substrings: string[]
}

/** Best first. A match that has one rank also passes the test of every later one. */
function createRanks(terms: readonly string[]): Rank[] {
  const phrase = terms.join(WORD_START)
  const termsByLength = [...terms].sort((first, second) => second.length - first.length)
  return [
    { column: 'names', substrings: [NAME_START + phrase + NAME_END] },
    { column: 'names', substrings: [NAME_START + phrase] },
    { column: 'names', substrings: termsByLength.map((term) => WORD_START + term) },
    { column: 'names', substrings: termsByLength },
    { column: 'texts', substrings: termsByLength },
  ]
}

/** Drops the terms that occur in `parentName` from the last rank, unless all of them do. */
function omitParentTerms(ranks: Rank[], parentName: string): Rank[] {
  const { column, substrings } = ranks[ranks.length - 1] as Rank
  const ownTerms = substrings.filter((term) => !parentName.includes(term))
  if (ownTerms.length === 0 || ownTerms.length === substrings.length) return ranks
  return [...ranks.slice(0, -1), { column, substrings: ownTerms }]
}

function hasRank(listIndex: ListIndex, row: number, { column, substrings }: Rank): boolean {
  const text = listIndex[column].rows[row] as string
  // This runs for every candidate, and a loop is faster than `every` on Hermes.
  for (let index = substrings.length - 1; index >= 0; index -= 1) {
    if (!text.includes(substrings[index] as string)) return false
  }
  return true
}

/**
 * Returns the best `limit` entries that contain all `terms`; equal ranks keep the order of `lists`.
 * Once `limit` entries have a rank or a better one, that rank is closed and the scan looks only for better entries.
 */
export function rankEntries<Entry extends Searchable>(
  lists: readonly SearchList<Entry>[],
  { terms, limit, isIncluded }: RankOptions<Entry>
): Entry[] {
  const queryRanks = createRanks(terms)
  const entriesByRank = queryRanks.map((): Entry[] => [])
  let lastOpenRank = entriesByRank.length - 1
  let openEntryCount = 0

  function addEntry(entry: Entry, rank: number): void {
    entriesByRank[rank]?.push(entry)
    openEntryCount += 1
    while (openEntryCount >= limit && lastOpenRank >= 0) {
      openEntryCount -= entriesByRank[lastOpenRank]?.length ?? 0
      lastOpenRank -= 1
    }
  }

  for (const { entries, parentName = '' } of lists) {
    if (entries.length === 0) continue
    const index = getListIndex(entries)
    const ranks = omitParentTerms(queryRanks, parentName)
    let row = -1
    for (let openRank = ranks[lastOpenRank]; openRank; openRank = ranks[lastOpenRank]) {
      row = findRow(index[openRank.column], openRank.substrings[0] ?? '', row + 1)
      const entry = entries[row]
      if (!entry) break
      if (!hasRank(index, row, openRank) || isIncluded?.(entry) === false) continue
      const passedRanks = ranks.map((rank) => hasRank(index, row, rank))
      // A term that starts with a hyphen can match the marker before a name, which the last rank's column lacks.
      if (passedRanks[ranks.length - 1]) addEntry(entry, passedRanks.indexOf(true))
    }
  }
  return entriesByRank.flat().slice(0, limit)
}
