// Turns a picked file's bytes into a source: { format: 'table', columns, rows } or { format: 'vcard', cards }.

import { utf8toString } from '@exodus/bytes/utf8.js'

import { ImportError } from './import-error.js'
import { checkByteSize } from './import-limits.js'
import { parseTable } from './parse-table.js'
import { isVcard, splitCards } from './vcard.js'

const NOT_TEXT_MESSAGE = 'This file isn’t UTF-8 text, so names could come out garbled. ' +
  'Open it in your spreadsheet, save it as “CSV UTF-8”, and choose that file.'

function decodeText (bytes) {
  // UTF-16 without a byte-order mark is valid UTF-8 with NUL characters in it.
  if (bytes.includes(0)) throw new ImportError(NOT_TEXT_MESSAGE)
  try {
    return utf8toString(bytes)
  } catch (error) {
    throw new ImportError(NOT_TEXT_MESSAGE, { cause: error })
  }
}

export function readSource (bytes) {
  checkByteSize(bytes.length)
  const text = decodeText(bytes).replace(/^\ufeff/, '').replace(/\r\n?/g, '\n').normalize('NFC')
  if (text.trim() === '') throw new ImportError('This file is empty.')
  return isVcard(text) ? { format: 'vcard', cards: splitCards(text) } : { format: 'table', ...parseTable(text) }
}
