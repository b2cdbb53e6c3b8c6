import { readSource } from '#core/import/read-source.js'

import { parseLines, parseText } from './parse-text.js'

const ROWS = [
  ['Owner', 'Mobile', 'Yard', 'Horse', 'Age', 'Notes'],
  ['Síle O’Neill', '+353 87 555 0104', 'High Barn', 'Chloé', '6', '"Ring first,\nthen knock"'],
  ['Tom Ashby', '07700900103', 'Mill Lane', 'Pepper', '11', '']
]

const joinRows = (rows, delimiter = ',') => rows.map((cells) => cells.join(delimiter)).join('\n')
const CLEAN_TEXT = joinRows(ROWS)
const readClients = (text) => parseText(text).clients.map(({ rowNumber, ...client }) => client)

test('reads a clean file', () => {
  expect(readClients(CLEAN_TEXT)).toMatchObject([
    {
      name: 'Síle O’Neill',
      phone: '+353 87 555 0104',
      location: 'High Barn',
      notes: 'Ring first,\nthen knock',
      horses: [{ name: 'Chloé', age: 6 }]
    },
    { name: 'Tom Ashby', phone: '07700900103', notes: null, horses: [{ name: 'Pepper', age: 11 }] }
  ])
})

test.each([
  ['semicolons', joinRows(ROWS, ';')],
  ['tabs', joinRows(ROWS, '\t')],
  ['a byte-order mark', `\ufeff${CLEAN_TEXT}`],
  ['CRLF line endings', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['empty rows', joinRows([[''], ROWS[0], [',,,,,'], ROWS[1], [''], ROWS[2], ['']])],
  ['a title above the header', `My clients, spring 2027\n\n${joinRows(ROWS, ';')}`],
  ['an Excel separator line', `sep=;\n${joinRows(ROWS, ';')}`],
  ['upper-case headings', joinRows([ROWS[0].map((heading) => heading.toUpperCase()), ...ROWS.slice(1)])],
  ['columns in another order', joinRows(ROWS.map((cells) => cells.toReversed()))],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
  ['a repeated header', joinRows([ROWS[0], ROWS[1], ROWS[0], ROWS[2]])]
])('gives the clean result for a file with %s', (description, text) => {
  expect(readClients(text)).toEqual(readClients(CLEAN_TEXT))
})

test('finds the delimiter of a narrow table under a title with commas', () => {
  expect(parseLines(['Clients, horses, yards', 'Owner;Horse', 'Tom Ashby;Pepper']).clients)
    .toMatchObject([{ name: 'Tom Ashby', horses: [{ name: 'Pepper' }] }])
})

test.each([
  ['a workbook', Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0x14, 0x00)],
  ['Windows-1252 text', Buffer.from('Name\nSchärer', 'latin1')],
  ['UTF-16 text', Buffer.from('Name\nTom', 'utf16le')]
])('refuses %s and says how to save it', (description, bytes) => {
  expect(() => readSource(bytes)).toThrow('save it as “CSV UTF-8”')
})

test('refuses a file over 10 MB', () => {
  expect(() => readSource(new Uint8Array(10 * 1024 * 1024 + 1))).toThrow('10 MB limit')
})

test('refuses a file over 20,000 rows', () => {
  expect(() => parseText(`Name\n${'Tom\n'.repeat(20001)}`)).toThrow('20,000 rows')
})

test('accepts a file of exactly 20,000 rows', () => {
  expect(readSource(Buffer.from(`Name\n${'Tom\n'.repeat(20000)}`)).rows).toHaveLength(20000)
})

test.each([
  ['an empty file', ' \n', 'empty'],
  ['a file without headings', 'Tom Ashby,Pepper', 'No column headings'],
  ['a file with only headings', 'Owner,Horse\n', 'no rows'],
  ['an unclosed quotation mark', 'Owner,Horse\n"Tom,Pepper\nAnn,Fig', 'Row 2 has a quotation mark']
])('names the cause when it refuses %s', (description, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage)
})
