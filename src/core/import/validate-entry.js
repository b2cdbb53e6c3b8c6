// Validates an entry's text with the same schemas as the forms, and returns stored values.

import { parseListCell } from '#core/backup/csv.js'
import { parseQueryTerms } from '#core/search/text-match.js'
import { clientSchema, horseSchema } from '#shared/record-schemas.js'

import { COLUMN_MEANING_LABELS } from './columns.js'
import { parseDateReadings } from './dates.js'
import { ImportError } from './import-error.js'

const MAX_QUOTED_LENGTH = 30
const FIELD_LABELS = { ...COLUMN_MEANING_LABELS, name: 'Name', phone: 'Phone', location: 'Yard' }
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i

const importedHorseSchema = horseSchema.omit({ clientId: true })

function buildFieldError (field, value, reason) {
  const text = String(value)
  const quotedText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text
  return new ImportError(`${FIELD_LABELS[field]} “${quotedText}” can’t be used. ${reason}`)
}

function parseFields (schema, fields) {
  const { data, error } = schema.safeParse(fields)
  if (!error) return data
  const [{ path: [field], message }] = error.issues
  throw buildFieldError(field, fields[field], message)
}

const collapseSpaces = (text) => text.replace(/\s+/g, ' ')

function validateClient (client) {
  if (parseQueryTerms(client.name ?? '').length === 0) throw new ImportError('It has no client’s name.')
  if (SCIENTIFIC_NOTATION.test(client.phone)) {
    throw buildFieldError('phone', client.phone, 'The spreadsheet shortened it. Format the column as text.')
  }
  return parseFields(clientSchema, { ...client, name: collapseSpaces(client.name) })
}

function parseDate (horse, field, dateOrder) {
  if (horse[field] === undefined) return null
  const readings = parseDateReadings(horse[field])
  if (readings.dayFirst === null && readings.monthFirst === null) {
    throw buildFieldError(field, horse[field], 'Write the date like 3 Apr 2026.')
  }
  if (readings.dayFirst === null || readings.monthFirst === null) return readings.dayFirst ?? readings.monthFirst
  if (readings.dayFirst === readings.monthFirst) return readings.dayFirst
  // An ambiguous date stays empty until the farrier answers the plan's dateQuestion.
  return dateOrder === null ? null : readings[dateOrder]
}

function validateHorse (horse, dateOrder) {
  const archivedOn = parseDate(horse, 'archivedOn', dateOrder)
  return parseFields(importedHorseSchema, {
    ...horse,
    name: collapseSpaces(horse.name),
    age: horse.age?.replace(/\s*(?:years?|yrs?|y\.?\/?o\.?|y)(?: old)?$/i, ''),
    cycleWeeks: horse.cycleWeeks?.replace(/\s*(?:weeks?|wks?|w)$/i, ''),
    tags: parseListCell(horse.tags ?? ''),
    lastShodOn: parseDate(horse, 'lastShodOn', dateOrder),
    archivedAt: archivedOn === null ? null : Date.parse(archivedOn)
  })
}

export function validateEntry (entry, dateOrder) {
  return {
    ...entry,
    client: validateClient(entry.client),
    horses: entry.horses.map((horse) => validateHorse(horse, dateOrder))
  }
}
