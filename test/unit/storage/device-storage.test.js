import { createDeviceStorage } from '#core/storage/device-storage.js'

import { createMemoryDatabase } from '../../support/memory-database.js'

test('keeps the later of two writes when the database would finish them out of order', async () => {
  const database = createMemoryDatabase()
  const { setMany } = database
  jest.spyOn(database, 'setMany').mockImplementationOnce(async (entries) => {
    await new Promise((resolve) => setImmediate(resolve))
    return setMany(entries)
  })
  const { read, write } = createDeviceStorage({ openDatabase: () => database, generateId: () => 'device-1' })

  await Promise.all([write('preferences', { appearance: 'light' }), write('preferences', { appearance: 'dark' })])

  expect((await read()).preferences).toEqual({ appearance: 'dark' })
})
