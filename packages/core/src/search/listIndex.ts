import { memoizeByOwner } from '../memoizeByOwner'
import type { Tags } from '../model/vault'

/** A vault or an item. */
export interface Searchable {
  name: string
  tags?: Tags
  contentType?: string | null
}

/** One row per entry. The rows are also joined, because one `indexOf` over them is far cheaper than one per row. */
export interface TextColumn {
  rows: string[]
  joinedRows: string
  /** The index in `joinedRows` at which each row ends. */
  rowEnds: number[]
}

export interface ListIndex {
  /** See `toNameRow`. */
  names: TextColumn
  /** The name, content type and tags, in lower case. */
  texts: TextColumn
}

export const WORD_START = '-'
export const NAME_START = `\n${WORD_START}`
export const NAME_END = '\t'

/** With these markers, "equals", "starts with" and "has a word that starts with" are all substring tests. */
function toNameRow({ name }: Searchable): string {
  return NAME_START + name.toLowerCase() + NAME_END
}

function toTextRow({ name, contentType, tags }: Searchable): string {
  let text = contentType ? `${name} ${contentType} ` : `${name} `
  for (const tagName in tags) text += `${tagName} ${tags[tagName]} `
  return text.toLowerCase()
}

function createColumn(rows: string[]): TextColumn {
  let length = 0
  const rowEnds = rows.map((row) => {
    length += row.length
    return length
  })
  return { rows, joinedRows: rows.join(''), rowEnds }
}

/** Built on first use and kept per array, so a changed list is the only one that is indexed again. */
export const getListIndex = memoizeByOwner(
  (entries: readonly Searchable[]): ListIndex => ({
    names: createColumn(entries.map(toNameRow)),
    texts: createColumn(entries.map(toTextRow)),
  })
)

/** Returns the index of the first row from `startRow` that contains `substring`, or -1. */
export function findRow({ joinedRows, rowEnds }: TextColumn, substring: string, startRow: number): number {
  if (startRow >= rowEnds.length) return -1
  const matchIndex = joinedRows.indexOf(substring, rowEnds[startRow - 1] ?? 0)
  if (matchIndex === -1) return -1
  let row = startRow
  while ((rowEnds[row] as number) <= matchIndex) row += 1
  return row
}
