// CSV that a spreadsheet opens safely. A cell that would run as a formula gets a leading apostrophe, which the importer
// removes again.

import Papa from 'papaparse'

// Also matches text that already starts with apostrophes, so that escaping can be reversed exactly.
const FORMULA_START = /^'*[=+\-@\t\r]/
// Spreadsheets need the byte-order mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff'

export function formatCsvRows (rows) {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`
}

export function formatCsvHeader (headings) {
  return BYTE_ORDER_MARK + formatCsvRows([headings])
}

// A list in one cell is itself a CSV row, so that an item can hold a comma.
export function formatListCell (items) {
  return Papa.unparse([items])
}

export function parseListCell (cell) {
  return Papa.parse(cell, { delimiter: ',' }).data.flat().filter((item) => item.trim() !== '')
}

// Also unwraps ="07700 900123", the form in which spreadsheets keep a leading zero.
export function unescapeFormula (cell) {
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1)
  return cell.match(/^="([\d +]*)"$/)?.[1] ?? cell
}
