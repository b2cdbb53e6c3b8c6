// Turns a picked file's bytes into a source: { format: 'table', columns, rows } or { format: 'vcard', cards }.

import { utf8toString } from '@exodus/bytes/utf8.js'

import { ImportError } from './import-error.js'
import { checkByteSize } from './import-limits.js'
import { parseTable } from './parse-table.js'
import { isVcard, splitCards } from './vcard.js'

const NOT_TEXT_MESSAGE = 'This file isn’t UTF-8 text, so names could come out garbled. ' +
  'Open it in your spreadsheet, save it as “CSV UTF-8”, and choose that file.'

// Phones put these around and inside a copied number.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g
const NO_BREAK_SPACES = /[\u00a0\u202f]/g

function decodeText (bytes) {
  // UTF-16 without a byte-order mark is valid UTF-8 with NUL characters in it.
  if (bytes.includes(0)) throw new ImportError(NOT_TEXT_MESSAGE)
  try {
    return utf8toString(bytes)
  } catch (error) {
    throw new ImportError(NOT_TEXT_MESSAGE, { cause: error })
  }
}

function normalizeText (text) {
  return text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(DIRECTION_MARKS, '')
    .replace(NO_BREAK_SPACES, ' ')
    .normalize('NFC')
}

export function readSource (bytes) {
  checkByteSize(bytes.length)
  const text = normalizeText(decodeText(bytes))
  if (text.trim() === '') throw new ImportError('This file is empty.')
  return isVcard(text) ? { format: 'vcard', cards: splitCards(text) } : { format: 'table', ...parseTable(text) }
}
