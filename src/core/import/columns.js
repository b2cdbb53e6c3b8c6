// Matches a table's headings to what each column holds. A meaning of null leaves the column out.

import { parseQueryTerms } from '#core/search/text-match.js'

export const COLUMN_MEANING_LABELS = {
  clientName: 'Client’s name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Company',
  clientReference: 'Client reference',
  mobile: 'Mobile',
  phone: 'Other phone',
  email: 'Email',
  yard: 'Yard',
  address: 'Address',
  notes: 'Client notes',
  horseName: 'Horse',
  horseNames: 'List of horses',
  horseReference: 'Horse reference',
  breed: 'Breed',
  age: 'Age',
  colour: 'Colour',
  shoeingType: 'Shoeing',
  lastShodOn: 'Last shod',
  cycleWeeks: 'Weeks between visits',
  tags: 'Tags',
  handlingNotes: 'Handling notes',
  archivedOn: 'Date archived'
}

const CLIENT = '(?:client|owner|customer|contact)s?'
const HORSE = '(?:horse|pony|animal|equine)'
const NUMBER = '(?: (?:number|no|nr))?'
const PHONE_KIND = '(?:home|business|work|primary|other|main|company main|car)'
const ADDRESS_PART = '(?:address(?: line)?|street|town|city|county|state|region|post ?code|postal code|zip(?: code)?)'

// Matched in order against the heading's lower-case words, without digits, units in brackets or an owner's prefix.
const HEADING_PATTERNS = Object.entries({
  name: 'name|names|full name|display name',
  clientName: '(?:horse )?(?:client|owner|customer)',
  firstName: 'first(?: ?name)?|given name|forename',
  middleName: 'middle name|additional name',
  lastName: 'last(?: ?name)?|family name|surname',
  company: 'company(?: name)?|business name|organi[sz]ation(?: name)?',
  clientReference: 'client (?:id|ref|reference)',
  mobile: `(?:mobile|mob|cell)(?: ?phone| tel)?${NUMBER}`,
  phone: `(?:${PHONE_KIND} )?(?:phone|telephone|tel|landline)(?: value)?${NUMBER}|number|contact (?:no|nr)`,
  email: 'e ?mail(?: address| value)?',
  yard: '(?:livery )?(?:yard|stables?|barn|farm)(?: name| location)?|location',
  address: `(?:(?:home|business|other|postal|yard|street|address) )?${ADDRESS_PART}|address formatted`,
  notes: 'notes?|comments?|remarks',
  horseName: `${HORSE}|${HORSE}s? ?name|name of ${HORSE}`,
  horseNames: 'horses|ponies|horses? names',
  horseReference: 'horse (?:id|ref|reference)',
  breed: `(?:${HORSE}s? )?breed`,
  age: `(?:${HORSE}s? )?age(?: in)?(?: years| yrs)?`,
  colour: `(?:${HORSE}s? )?colou?r`,
  shoeingType: `(?:${HORSE}s? )?(?:shoeing|shoes?)(?: ?type)?|type of (?:shoeing|shoes?)`,
  lastShodOn: `(?:${HORSE}s? )?(?:date )?last ?(?:shod|shoeing|visit|trim|trimmed|done)(?: on| date)?`,
  cycleWeeks: '(?:shoeing )?(?:cycle|interval)(?: weeks)?|weeks between visits',
  tags: 'tags',
  handlingNotes: `handling(?: notes)?|${HORSE}s? notes`,
  archivedOn: 'date archived'
}).map(([meaning, pattern]) => [meaning, new RegExp(`^(?:${pattern})$`)])

const CLIENT_PREFIX = new RegExp(`^${CLIENT} ?(?=.)`)
const HORSE_NAME_MEANINGS = ['horseName', 'horseNames']
const HORSE_DETAIL_MEANINGS = ['breed', 'age', 'colour', 'shoeingType']

export function foldHeading (heading) {
  return parseQueryTerms(heading.replace(/\(s\)/gi, 's').replace(/\(.*?\)|\d/g, ' ')).join('').trim()
}

function findMeaning (foldedHeading) {
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(foldedHeading))?.[0] ?? null
}

function matchSingleHeading (heading) {
  const foldedHeading = foldHeading(heading)
  const meaning = findMeaning(foldedHeading)
  if (meaning !== null || !CLIENT_PREFIX.test(foldedHeading)) return meaning
  const unprefixedMeaning = findMeaning(foldedHeading.replace(CLIENT_PREFIX, ''))
  return unprefixedMeaning === 'name' ? 'clientName' : unprefixedMeaning
}

// A heading with alternatives, such as "Horse / Pony", means the first of them that is known. Outlook's
// "Country/Region" is one heading.
export function matchHeading (heading) {
  return heading.split(/(?<!country)\/| or /i).map(matchSingleHeading).find(Boolean) ?? null
}

// A plain "Name" is the horse's when no other column names a horse and another names its owner.
function resolvePlainName (meanings) {
  const hasAny = (candidates) => candidates.some((meaning) => meanings.includes(meaning))
  if (hasAny(HORSE_NAME_MEANINGS)) return 'clientName'
  const hasOwnerColumn = hasAny(['clientName']) || (hasAny(['firstName']) && hasAny(HORSE_DETAIL_MEANINGS))
  if (hasOwnerColumn) return 'horseName'
  return hasAny(['lastName']) && !hasAny(['firstName']) ? 'firstName' : 'clientName'
}

export function matchColumns (headings) {
  const meanings = headings.map(matchHeading)
  return headings.map((heading, index) => (
    { heading, meaning: meanings[index] === 'name' ? resolvePlainName(meanings) : meanings[index] }
  ))
}
