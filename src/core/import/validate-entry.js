// Validates an entry's text with the same schemas as the forms, and returns stored values.

import { parseListCell } from '#core/backup/csv.js'
import { parseQueryTerms } from '#core/search/text-match.js'
import { clientSchema, horseSchema } from '#shared/record-schemas.js'

import { parseAge } from './ages.js'
import { COLUMN_MEANING_LABELS } from './columns.js'
import { isAmbiguousDate, parseDateReadings } from './dates.js'
import { ImportError } from './import-error.js'
import { memoize } from './memoize.js'

const MAX_QUOTED_LENGTH = 30
const FIELD_LABELS = { ...COLUMN_MEANING_LABELS, name: 'Name', phone: 'Phone', location: 'Yard' }
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i

function buildFieldError (field, text, reason) {
  const quotedText = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text
  return new ImportError(`${FIELD_LABELS[field]} “${quotedText}” can’t be used. ${reason}`)
}

const collapseSpaces = (text) => text.replace(/\s+/g, ' ')

function readClientName (text = '') {
  if (parseQueryTerms(text).length === 0) throw new ImportError('It has no client’s name.')
  return collapseSpaces(text)
}

function readPhone (text) {
  if (!SCIENTIFIC_NOTATION.test(text)) return text
  throw buildFieldError('phone', text, 'The spreadsheet shortened it. Format the column as text.')
}

// An ambiguous date stays empty until the farrier answers the plan's dateQuestion.
function readDate (field, text, dateOrder) {
  if (text === undefined) return null
  const readings = parseDateReadings(text)
  if (isAmbiguousDate(readings)) return dateOrder === null ? null : readings[dateOrder]
  const date = readings.dayFirst ?? readings.monthFirst
  if (date === null) throw buildFieldError(field, text, 'Write the date like 3 Apr 2026.')
  return date
}

// Returns a function from a field's text to its stored value. convert prepares the text for the field's schema.
function createFieldParser (schema, field, convert = (text) => text) {
  return memoize((text) => {
    const { data, error } = schema.shape[field].safeParse(convert(text))
    if (error) throw buildFieldError(field, text, error.issues[0].message)
    return data
  })
}

function createClientParsers () {
  return {
    name: createFieldParser(clientSchema, 'name', readClientName),
    phone: createFieldParser(clientSchema, 'phone', readPhone),
    email: createFieldParser(clientSchema, 'email'),
    location: createFieldParser(clientSchema, 'location'),
    notes: createFieldParser(clientSchema, 'notes')
  }
}

function createHorseParsers (dateOrder) {
  return {
    name: createFieldParser(horseSchema, 'name', collapseSpaces),
    breed: createFieldParser(horseSchema, 'breed'),
    age: createFieldParser(horseSchema, 'age', (text) => text && parseAge(text)),
    colour: createFieldParser(horseSchema, 'colour'),
    shoeingType: createFieldParser(horseSchema, 'shoeingType'),
    tags: createFieldParser(horseSchema, 'tags', (text) => text && parseListCell(text)),
    cycleWeeks: createFieldParser(horseSchema, 'cycleWeeks', (text) => text?.replace(/\s*(?:weeks?|wks?|w)$/i, '')),
    lastShodOn: createFieldParser(horseSchema, 'lastShodOn', (text) => readDate('lastShodOn', text, dateOrder)),
    handlingNotes: createFieldParser(horseSchema, 'handlingNotes')
  }
}

function parseFields (parsers, texts) {
  const values = {}
  for (const field of Object.keys(parsers)) values[field] = parsers[field](texts[field])
  return values
}

// Returns validateEntry(entry), which throws an ImportError for the first value that cannot be used.
export function createEntryValidator (dateOrder) {
  const clientParsers = createClientParsers()
  const horseParsers = createHorseParsers(dateOrder)

  function validateHorse (texts) {
    const archivedOn = readDate('archivedOn', texts.archivedOn, dateOrder)
    return Object.assign(parseFields(horseParsers, texts), {
      reference: texts.horseReference ?? null,
      archivedAt: archivedOn === null ? null : Date.parse(archivedOn)
    })
  }

  return ({ reference, client, horses }) => (
    { reference, client: parseFields(clientParsers, client), horses: horses.map(validateHorse) }
  )
}
