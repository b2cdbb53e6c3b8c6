// Turns a source into clients with their horses, the rows that cannot be used, and any question about dates.

import { inferDateOrder, isAmbiguousDate, parseDateReadings } from './dates.js'
import { groupEntries } from './group-entries.js'
import { ImportError } from './import-error.js'
import { describeLayout, readTableRow } from './table-row.js'
import { validateEntry } from './validate-entry.js'
import { readCard } from './vcard.js'

// Maps each row with readRow. A row that throws an ImportError goes to errors instead.
function mapUsableRows (rows, readRow, errors) {
  return rows.flatMap((row) => {
    try {
      return { ...readRow(row), rowNumber: row.rowNumber }
    } catch (error) {
      if (!(error instanceof ImportError)) throw error
      errors.push({ rowNumber: row.rowNumber, message: error.message })
      return []
    }
  })
}

function readEntries (source, errors) {
  if (source.format === 'vcard') return mapUsableRows(source.cards, (card) => readCard(card.text), errors)
  const layout = describeLayout(source.columns)
  return mapUsableRows(source.rows, (row) => readTableRow(layout, row.cells), errors)
}

function listDates (entries) {
  return entries.flatMap(({ rowNumber, horses }) => horses
    .flatMap((horse) => [horse.lastShodOn, horse.archivedOn].filter(Boolean))
    .map((text) => ({ rowNumber, text, ...parseDateReadings(text) })))
}

// dateQuestion is the first ambiguous date that the file does not settle; dateOrder is the farrier's answer to it.
export function parseSource (source, { dateOrder = null } = {}) {
  const errors = []
  const entries = readEntries(source, errors)
  const dates = listDates(entries)
  const inferredOrder = inferDateOrder(dates)
  const validEntries = mapUsableRows(entries, (entry) => validateEntry(entry, inferredOrder ?? dateOrder), errors)
  const grouped = groupEntries(validEntries)

  return {
    clients: grouped.clients,
    errors: [...errors, ...grouped.errors].sort((first, second) => first.rowNumber - second.rowNumber),
    dateQuestion: inferredOrder === null ? dates.find(isAmbiguousDate) ?? null : null
  }
}
