// Turns a source into clients with their horses, the rows that cannot be used, and any questions for the farrier.

import { inferDateOrder, isAmbiguousDate, parseDateReadings } from './dates.js'
import { compareRowNumbers, groupEntries } from './group-entries.js'
import { ImportError } from './import-error.js'
import { fillOwnersFromAbove } from './owner-above.js'
import { describeLayout, readTableRow } from './table-row.js'
import { createEntryValidator } from './validate-entry.js'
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

// Returns each distinct date once, with the first row that holds it.
function listDates (entries) {
  const datesByText = new Map()
  for (const { rowNumber, horses } of entries) {
    for (const text of horses.flatMap((horse) => [horse.lastShodOn, horse.archivedOn])) {
      if (text && !datesByText.has(text)) datesByText.set(text, { rowNumber, text, ...parseDateReadings(text) })
    }
  }
  return [...datesByText.values()]
}

// dateQuestion is the first ambiguous date that the file does not settle; dateOrder is the farrier's answer to it.
// ownerQuestion is the first horse without an owner under a row with one; usesOwnerAbove is the answer to it.
export function parseSource (source, { dateOrder = null, usesOwnerAbove = false } = {}) {
  const errors = []
  const entries = readEntries(source, errors)
  const filled = fillOwnersFromAbove(entries)
  const dates = listDates(entries)
  const inferredOrder = inferDateOrder(dates)
  const validateEntry = createEntryValidator(inferredOrder ?? dateOrder)
  const validEntries = mapUsableRows(usesOwnerAbove ? filled.entries : entries, validateEntry, errors)
  const grouped = groupEntries(validEntries)

  return {
    clients: grouped.clients,
    errors: [...errors, ...grouped.errors].sort(compareRowNumbers),
    dateQuestion: inferredOrder === null ? dates.find(isAmbiguousDate) ?? null : null,
    ownerQuestion: filled.question
  }
}
