// Reads vCard 2.1 (Android), 3.0 (iPhone) and 4.0 contacts. A card's rowNumber is its position in the file.

import { utf8toString } from '@exodus/bytes/utf8.js'
import quotedPrintable from 'quoted-printable'
import vcardParser from 'vcard-parser'

import { ImportError } from './import-error.js'
import { checkRowCount } from './import-limits.js'
import { chooseNumber } from './phone-numbers.js'

const QUOTED_PRINTABLE_LINES = /^[^:\n]*QUOTED-PRINTABLE(?:.*=\n)+/gim

export function isVcard (text) {
  return /^\s*BEGIN:VCARD/i.test(text)
}

export function splitCards (text) {
  const cardTexts = text.split(/^BEGIN:VCARD[ \t]*$/im).slice(1)
  checkRowCount(cardTexts.length)
  return cardTexts.map((cardText, index) => ({ rowNumber: index + 1, text: cardText }))
}

// vcard-parser cuts a quoted-printable value at its first line break, drops spaces where a line is folded, starts a
// value at a colon in a quoted label, and splits a value at a plain comma. With those removed, it returns an array only
// for a value with semicolons.
function parseProperties (cardText) {
  return vcardParser.parse(cardText
    .replace(QUOTED_PRINTABLE_LINES, (lines) => lines.replace(/=\n/g, ''))
    .replace(/\n[ \t]/g, '')
    .replace(/;LABEL="[^"\n]*"/gi, '')
    .replace(/\\?,/g, '\\,'))
}

const getParameterText = (property) => JSON.stringify(property.meta ?? {})

function decodeQuotedPrintable (text) {
  try {
    return utf8toString(Uint8Array.from(quotedPrintable.decode(text), (character) => character.charCodeAt(0)))
  } catch (error) {
    throw new ImportError('Its text isn’t UTF-8. Export this contact again from your phone.', { cause: error })
  }
}

function readParts (property) {
  if (property === undefined) return []
  const parts = [property.value].flat()
  const decodedParts = /quoted-printable/i.test(getParameterText(property)) ? parts.map(decodeQuotedPrintable) : parts
  return decodedParts.map((part) => part.replace(/\r\n/g, '\n'))
}

const readText = (property) => readParts(property).join(';').trim()

function readName ({ fn, n, org }) {
  const [lastName, firstName, middleName] = readParts(n?.[0])
  return readText(fn?.[0]) || [firstName, middleName, lastName].filter(Boolean).join(' ') || readParts(org?.[0])[0]
}

export function readCard (cardText) {
  if (!/^END:VCARD/im.test(cardText)) throw new ImportError('The contact is cut short.')
  const properties = parseProperties(cardText)
  const phone = chooseNumber((properties.tel ?? [])
    .map((property) => ({ text: readText(property).replace(/^tel:/, ''), label: getParameterText(property) }))
    .filter(({ text }) => text !== ''))
  const addressLines = readParts(properties.adr?.[0]).flatMap((part) => part.split('\n')).map((line) => line.trim())

  return {
    reference: null,
    client: {
      name: readName(properties),
      phone,
      email: readText(properties.email?.[0]),
      location: addressLines.filter(Boolean).join(', '),
      notes: readText(properties.note?.[0])
    },
    horses: []
  }
}
