// Reads one table row into an entry, { reference, client, horses }, whose values are still unvalidated text.

import { foldHeading } from './columns.js'
import { ImportError } from './import-error.js'
import { chooseNumber } from './phone-numbers.js'

const HORSE_FIELDS = [
  'breed', 'age', 'colour', 'shoeingType', 'lastShodOn', 'cycleWeeks', 'tags', 'handlingNotes', 'archivedOn'
]
const LIST_SEPARATOR = /\s*[,;\n]\s*/
// Words for "no value", which count as an empty cell only in the columns where they cannot be a value.
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/a|null|none|unknown)$/i
const PLACEHOLDER_MEANINGS = ['mobile', 'phone', 'email', 'horseNames', 'age', 'lastShodOn', 'cycleWeeks', 'archivedOn']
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
    .map(({ meaning, text, index, hasLabelColumn }) => (
      { text, isMobile: meaning === 'mobile' || (hasLabelColumn && /mobile|cell/i.test(cells[index - 1])) }
    )))
}

function readAddress (fields) {
  const addressFields = fields.filter(({ meaning }) => meaning === 'address')
  return addressFields
    .filter(({ addressGroup }) => addressGroup === addressFields[0].addressGroup)
    .map(({ text }) => text.split(GOOGLE_SEPARATOR)[0].replace(/,?\s*\n\s*/g, ', '))
    .join(', ')
}

const findText = (fields, meaning) => fields.find((field) => field.meaning === meaning)?.text

function readClient (fields, cells) {
  const personName = ['firstName', 'middleName', 'lastName'].map((part) => findText(fields, part)).filter(Boolean)
  return {
    name: findText(fields, 'clientName') ?? (personName.join(' ') || findText(fields, 'company')),
    phone: readPhone(fields, cells),
    email: findText(fields, 'email')?.split(GOOGLE_SEPARATOR)[0],
    location: findText(fields, 'yard') ?? readAddress(fields),
    notes: fields.filter(({ meaning }) => meaning === 'notes').map(({ text }) => text).join('\n')
  }
}

// Beside a list of horses, a cell holds either one value for all of them or one value for each.
function readListValue (text, horseIndex, horseCount) {
  const values = text.split(LIST_SEPARATOR)
  return horseCount > 1 && values.length === horseCount ? values[horseIndex] : text
}

function readHorses (fields) {
  const details = fields.filter(({ meaning }) => HORSE_FIELDS.includes(meaning))
  // A "Horses" column of plain numbers counts horses instead of naming them.
  const listedNames = findText(fields, 'horseNames')?.split(LIST_SEPARATOR).filter((name) => /\D/.test(name))
  const names = listedNames ?? [findText(fields, 'horseName') ?? ''].filter((name) => /[^-–—]/.test(name))
  if (names.length === 0 && details.length > 0) {
    throw new ImportError('It has a horse’s details but no horse’s name.')
  }
  return names.map((name, index) => ({
    name,
    ...Object.fromEntries(details.map(({ meaning, text }) => [meaning, readListValue(text, index, names.length)]))
  }))
}

function hasValue (text, meaning) {
  return Boolean(text) && !(PLACEHOLDER_MEANINGS.includes(meaning) && PLACEHOLDER.test(text))
}

export function readTableRow (layout, cells) {
  if (cells.slice(layout.length).some(Boolean)) {
    throw new ImportError('It has more cells than there are headings. Look for a stray comma.')
  }
  if (/^(?:grand |sub ?)?totals?:?$/i.test(cells.find(Boolean))) throw new ImportError('It is a total, not a client.')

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
