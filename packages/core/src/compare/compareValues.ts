import { diffArrays } from 'diff/lib/diff/array.js'

/** The Myers algorithm is quadratic when many repeated lines differ, and it blocks the UI thread. */
const DIFF_TIMEOUT_MS = 100
const CONTEXT_ROW_COUNT = 3

/** Two aligned lines, each with its line ending. A side is null when only the other has the line. */
export interface DiffRow {
  before: string | null
  after: string | null
}

export interface ValueComparison {
  rows: DiffRow[]
  changedRowCount: number
  /** True when the diff timed out and lines are paired by their index. */
  isPairedByIndex: boolean
}

function isChangedRow({ before, after }: DiffRow): boolean {
  return before !== after
}

/** Each line keeps its `separator`. */
function splitLines(text: string, separator: string): string[] {
  const parts = text.split(separator)
  const lastPart = parts.pop()
  const lines = parts.map((part) => part + separator)
  return lastPart ? [...lines, lastPart] : lines
}

function pairByIndex(before: readonly string[], after: readonly string[]): DiffRow[] {
  return (before.length > after.length ? before : after).map((_line, index) => ({
    before: before[index] ?? null,
    after: after[index] ?? null,
  }))
}

function alignLines(before: string[], after: string[]): DiffRow[] | undefined {
  const changes = diffArrays(before, after, { timeout: DIFF_TIMEOUT_MS })
  // A removal precedes the addition that replaces it, and the two share rows.
  return changes?.flatMap(({ value: lines, added, removed }, index) => {
    const nextChange = changes[index + 1]
    if (removed) return pairByIndex(lines, nextChange?.added ? nextChange.value : [])
    if (added) return changes[index - 1]?.removed ? [] : pairByIndex([], lines)
    return pairByIndex(lines, lines)
  })
}

/** Whitespace and line endings count as differences. */
export function compareValues(before: string, after: string, separator = '\n'): ValueComparison {
  const beforeLines = splitLines(before, separator)
  const afterLines = splitLines(after, separator)
  const alignedRows = alignLines(beforeLines, afterLines)
  const rows = alignedRows ?? pairByIndex(beforeLines, afterLines)
  return { rows, changedRowCount: rows.filter(isChangedRow).length, isPairedByIndex: !alignedRows }
}

export interface NumberedRow extends DiffRow {
  /** One-based. A side without a line repeats the number before it. */
  lineNumbers?: { before: number; after: number }
}

export function numberRows(rows: readonly DiffRow[]): NumberedRow[] {
  let beforeCount = 0
  let afterCount = 0
  return rows.map(({ before, after }) => {
    if (before !== null) beforeCount += 1
    if (after !== null) afterCount += 1
    return { before, after, lineNumbers: { before: beforeCount, after: afterCount } }
  })
}

export interface DiffGap {
  hiddenRowCount: number
}

/** Replaces each long run of unchanged rows with a gap, and keeps three rows beside every change. */
export function collapseUnchangedRows<Row extends DiffRow>(rows: readonly Row[]): (Row | DiffGap)[] {
  const entries: (Row | DiffGap)[] = []
  let runStart = 0
  for (let index = 0; index <= rows.length; index += 1) {
    const row = rows[index]
    if (row && !isChangedRow(row)) continue
    const gapStart = runStart === 0 ? 0 : runStart + CONTEXT_ROW_COUNT
    const gapEnd = row ? index - CONTEXT_ROW_COUNT : index
    const hiddenRowCount = gapEnd - gapStart
    if (hiddenRowCount > CONTEXT_ROW_COUNT) {
      entries.push(...rows.slice(runStart, gapStart), { hiddenRowCount }, ...rows.slice(gapEnd, index))
    } else {
      entries.push(...rows.slice(runStart, index))
    }
    if (row) entries.push(row)
    runStart = index + 1
  }
  return entries
}
