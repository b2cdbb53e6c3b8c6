import { createStoredValues } from '#core/storage/stored-values.js'

import { createMemoryDatabase } from '../../support/memory-database.js'

const LONG_TEXT = `x${'🐴€'.repeat(500000)}`

let database, storedValues

beforeEach(() => {
  database = createMemoryDatabase()
  storedValues = createStoredValues(database)
})

test('keeps every row of a long value under 1 MB', async () => {
  await storedValues.write({ key: LONG_TEXT })

  expect(Math.max(...[...database.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(1e6)
})

test('reads a long value back after its rows were stored as UTF-8', async () => {
  await storedValues.write({ key: LONG_TEXT })
  for (const [key, row] of database.rows) database.rows.set(key, Buffer.from(row).toString())

  expect((await storedValues.read(['key'])).key === LONG_TEXT).toBe(true)
})

test('leaves none of a long value behind when a short one replaces it', async () => {
  await storedValues.write({ key: LONG_TEXT })
  await storedValues.read(['key'])

  await storedValues.write({ key: 'short' })

  expect([...database.rows.values()].join('')).toBe('short')
})
