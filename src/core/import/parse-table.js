// Parses delimited text into columns and rows. A rowNumber counts as a spreadsheet does: from 1, with empty rows.

import Papa from 'papaparse'

import { unescapeFormula } from '#core/backup/csv.js'

import { matchColumns, matchHeading } from './columns.js'
import { ImportError } from './import-error.js'
import { checkRowCount } from './import-limits.js'

const DELIMITERS = [',', ';', '\t', '|']
// fastMode splits the whole file into lines first, which delays refusing one that has too many.
const PARSER_OPTIONS = { newline: '\n', fastMode: false }
const HEADER_SEARCH_ROW_COUNT = 50
const MAX_HEADING_LENGTH = 60
const DITTO_MARK = /^(?:["”〃]|''|ditto|(?:same )?as above)$/i

const NO_HEADER_MESSAGE = 'No column headings were found. ' +
  'Add a row above the list with headings such as Client, Phone, Yard and Horse.'

const cleanCell = (cell) => unescapeFormula(cell.trim())

// "Ditto" can be a horse's name.
function expandDittoMarks (cells, previousCells, columns) {
  return cells.map((cell, index) => (
    DITTO_MARK.test(cell) && columns[index]?.meaning !== 'horseName' ? previousCells[index] ?? '' : cell
  ))
}

function countKnownHeadings (cells) {
  return new Set(cells.filter((cell) => cell.length <= MAX_HEADING_LENGTH).map(matchHeading).filter(Boolean)).size
}

// Papa Parse misjudges the delimiter under a title row, so take the delimiter and row with the most known headings.
function findHeader (text) {
  let header = { knownHeadingCount: 0 }
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, { ...PARSER_OPTIONS, delimiter, preview: HEADER_SEARCH_ROW_COUNT })
    data.forEach((cells, index) => {
      const knownHeadingCount = countKnownHeadings(cells)
      if (knownHeadingCount > header.knownHeadingCount) {
        header = { knownHeadingCount, delimiter, rowNumber: index + 1, headings: cells.map(cleanCell) }
      }
    })
  }
  if (header.knownHeadingCount === 0) throw new ImportError(NO_HEADER_MESSAGE)
  return header
}

export function parseTable (text) {
  const { delimiter, headings, rowNumber: headerRowNumber } = findHeader(text)
  const columns = matchColumns(headings)
  const rows = []
  let rowNumber = 0

  function addRow ({ data, errors }) {
    rowNumber += 1
    // An open quotation mark swallows the rows after it, so no later row can be trusted.
    if (errors.length > 0) {
      throw new ImportError(`Row ${rowNumber} has a quotation mark (") that isn’t closed. Fix it and try again.`)
    }
    if (rowNumber <= headerRowNumber || !data.some(Boolean)) return
    const cells = expandDittoMarks(data.map(cleanCell), rows.at(-1)?.cells ?? [], columns)
    const isRepeatedHeader = headings.every((heading, index) => cells[index] === heading)
    if (cells.some(Boolean) && !isRepeatedHeader) rows.push({ rowNumber, cells })
    checkRowCount(rows.length)
  }

  Papa.parse(text, { ...PARSER_OPTIONS, delimiter, step: addRow })
  if (rows.length === 0) throw new ImportError('This file has headings but no rows under them.')
  return { columns, rows }
}
