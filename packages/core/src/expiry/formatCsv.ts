import Papa from 'papaparse'

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF'

/**
 * A spreadsheet set to another delimiter ignores the quotes and starts a cell after each semicolon, tab or line break,
 * so those positions count too. Papa Parse's `escapeFormulae` covers only the start of a field.
 */
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g

/** Returns RFC 4180 text in which an apostrophe precedes everything that a spreadsheet could run as a formula. */
export function formatCsv(rows: readonly (readonly string[])[]): string {
  const escapedRows = rows.map((row) => row.map((cell) => cell.replace(FORMULA_START_PATTERN, "$1'")))
  return `${BYTE_ORDER_MARK}${Papa.unparse(escapedRows)}\r\n`
}
