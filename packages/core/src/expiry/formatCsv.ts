import Papa from 'papaparse'
import { sleep } from '../http/sleep'

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF'

/**
 * A spreadsheet set to another delimiter ignores the quotes and starts a cell after each semicolon, tab or line break,
 * so those positions count too. Papa Parse's `escapeFormulae` covers only the start of a field.
 */
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g

const BATCH_ROW_COUNT = 500

function formatBatch(rows: readonly (readonly string[])[]): string {
  const escapedRows = rows.map((row) => row.map((cell) => cell.replace(FORMULA_START_PATTERN, "$1'")))
  return rows.length === 0 ? '' : `${Papa.unparse(escapedRows)}\r\n`
}

/**
 * Returns RFC 4180 text in which an apostrophe precedes everything that a spreadsheet could run as a formula.
 * It yields to the event loop after each `BATCH_ROW_COUNT` rows, because 50,000 rows take seconds on Hermes.
 */
export async function formatCsv(rows: Iterable<readonly string[]>): Promise<string> {
  let text = BYTE_ORDER_MARK
  const batch: (readonly string[])[] = []
  for (const row of rows) {
    batch.push(row)
    if (batch.length < BATCH_ROW_COUNT) continue
    text += formatBatch(batch.splice(0))
    await sleep(0)
  }
  return text + formatBatch(batch)
}
