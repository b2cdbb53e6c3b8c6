// Reads one table row into an entry, { reference, client, horses }, whose values are still unvalidated text.

import { foldHeading } from './columns.js'
import { ImportError } from './import-error.js'
import { chooseNumber } from './phone-numbers.js'

const LISTABLE_HORSE_FIELDS = ['breed', 'age', 'colour', 'shoeingType', 'lastShodOn', 'cycleWeeks']
const HORSE_FIELDS = [...LISTABLE_HORSE_FIELDS, 'tags', 'handlingNotes', 'archivedOn', 'horseReference']
const VALUE_SEPARATOR = /\s*[,;\n]\s*/
const NAME_SEPARATOR = /\s*(?:[,;\n/&+]|\band\b)\s*/
// Words for "no value", which count as an empty cell only in the columns where they cannot be a value.
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/a|null|nil|none|never|unknown|not known|tb[ac]|no e-?mail)$/i
const PLACEHOLDER_MEANINGS = ['mobile', 'phone', 'email', 'horseNames', 'age', 'lastShodOn', 'cycleWeeks', 'archivedOn']
const TOTAL_LABEL = /^(?:grand |sub[ -]?)?totals?(?: (?:horses|clients|owners|customers))?(?::|[\s\d]*$)/i
// A comment marker, a colon, or a sentence: a capital letter and then three lower-case words in a row.
const NOTE_TEXT = /^[#*`]|:|^[A-Z].*(?: [a-z]\S*){3}/
// Outlook exports a colleague's internal Exchange name in place of an email address.
const EXCHANGE_NAME = /^\/o=/i
// Google Contacts joins several values of one kind with this separator.
const GOOGLE_SEPARATOR = ' ::: '

// Contact exports hold several addresses side by side, each over several columns.
function getAddressGroup (heading) {
  return heading.toLowerCase().match(/^address \d+ - formatted|^address \d+ -|^business|^other/)?.[0] ?? ''
}

// Each horse-name column starts a horse, and the horse columns after it describe that horse.
export function describeLayout (columns) {
  let horseIndex = -1
  return columns.map(({ heading, meaning }, index) => {
    if (meaning === 'horseName' || meaning === 'horseNames') horseIndex += 1
    const hasLabelColumn = /^phone (?:type|label)$/.test(foldHeading(columns[index - 1]?.heading ?? ''))
    const addressGroup = getAddressGroup(heading)
    return { index, meaning, horseIndex: Math.max(horseIndex, 0), hasLabelColumn, addressGroup }
  })
}

function readPhone (fields, cells) {
  return chooseNumber(fields
    .filter(({ meaning }) => meaning === 'mobile' || meaning === 'phone')
    .map(({ meaning, text, index, hasLabelColumn }) => ({ text, label: hasLabelColumn ? cells[index - 1] : meaning })))
}

// Takes the first of several addresses, without the name in "Tom <tom@example.com>".
function readEmail (fields) {
  const text = fields.find((field) => field.meaning === 'email' && !EXCHANGE_NAME.test(field.text))?.text
  if (text === undefined) return undefined
  const addresses = text.split(/:::|[,;/\n]| or /).filter(Boolean)
  const address = addresses.every((part) => part.includes('@')) ? addresses[0] : text
  return address?.match(/<(.*)>/)?.[1] ?? address
}

// Takes the home address, or else the first.
function readAddress (fields) {
  const addressFields = fields.filter(({ meaning }) => meaning === 'address')
  const chosenField = addressFields.find(({ addressGroup }) => addressGroup === '') ?? addressFields[0]
  return addressFields
    .filter(({ addressGroup }) => addressGroup === chosenField.addressGroup)
    .map(({ text }) => text.split(GOOGLE_SEPARATOR)[0].replace(/,?\s*\n\s*/g, ', '))
    .join(', ')
}

const findText = (fields, meaning) => fields.find((field) => field.meaning === meaning)?.text

function readPersonName (fields) {
  return ['firstName', 'middleName', 'lastName'].map((part) => findText(fields, part)).filter(Boolean).join(' ')
}

function readClient (fields, cells) {
  return {
    name: findText(fields, 'clientName') ?? (readPersonName(fields) || findText(fields, 'company')),
    phone: readPhone(fields, cells),
    email: readEmail(fields),
    location: findText(fields, 'yard') ?? readAddress(fields),
    notes: fields.filter(({ meaning }) => meaning === 'notes').map(({ text }) => text).join('\n')
  }
}

// Beside a list of horses, a cell holds either one value for all of them or one value for each.
function readListValue ({ meaning, text }, horseIndex, horseCount) {
  if (horseCount === 1 || !LISTABLE_HORSE_FIELDS.includes(meaning)) return text
  const values = text.split(VALUE_SEPARATOR)
  return values.length === horseCount ? values[horseIndex] : text
}

function readHorses (fields) {
  const details = fields.filter(({ meaning }) => HORSE_FIELDS.includes(meaning))
  // A "Horses" column of plain numbers counts horses instead of naming them.
  const listedNames = findText(fields, 'horseNames')?.split(NAME_SEPARATOR).filter((name) => /\D/.test(name))
  const names = listedNames ?? [findText(fields, 'horseName') ?? ''].filter((name) => /[^-–—]/.test(name))
  if (names.length === 0 && details.length > 0) {
    throw new ImportError('It has a horse’s details but no horse’s name.')
  }
  return names.map((name, index) => {
    const horse = { name }
    for (const field of details) horse[field.meaning] = readListValue(field, index, names.length)
    return horse
  })
}

function hasValue (text, meaning) {
  return Boolean(text) && !(PLACEHOLDER_MEANINGS.includes(meaning) && PLACEHOLDER.test(text))
}

function checkIsClientRow (layout, cells) {
  if (cells.slice(layout.length).some(Boolean)) {
    throw new ImportError('It has more cells than there are headings. Look for a stray comma.')
  }
  const filledCells = cells.filter(Boolean)
  if (TOTAL_LABEL.test(filledCells[0])) throw new ImportError('It is a total, not a client.')
  if (layout.length > 1 && filledCells.length === 1 && NOTE_TEXT.test(filledCells[0])) {
    throw new ImportError('It looks like a note. If it is a client, add their phone number, yard or horse.')
  }
}

export function readTableRow (layout, cells) {
  checkIsClientRow(layout, cells)
  const fields = layout
    .filter(({ meaning, index }) => meaning !== null && hasValue(cells[index], meaning))
    .map((column) => ({ ...column, text: cells[column.index] }))
  const horseIndexes = [...new Set(fields.map(({ horseIndex }) => horseIndex))]
  return {
    reference: findText(fields, 'clientReference') ?? null,
    client: readClient(fields, cells),
    horses: horseIndexes.flatMap((index) => readHorses(fields.filter(({ horseIndex }) => horseIndex === index)))
  }
}
