import { loadVisitDetails } from '#core/records/commands.js'
import { selectHorses, selectRecentVisits, selectVisit, selectVisitMedia } from '#core/records/selectors.js'
import { DAY_MS } from '#shared/limits.js'

import { createServer, PRACTICE, startPhone, useFakeTime } from '../../support/phones.js'
import { buildClient, buildHorse, buildMedia, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'

useFakeTime()

const startWithRecords = (records) => startPhone({ server: createServer({ ...PRACTICE, ...records }) })

test('hides the horses of a deleted client', async () => {
  const phone = await startWithRecords({ clients: [buildClient({ deletedAt: DEFAULT_TIME })] })

  expect(phone.select(selectHorses)).toEqual([])
})

test('hides the visits of a deleted horse', async () => {
  const phone = await startWithRecords({ horses: [buildHorse({ deletedAt: DEFAULT_TIME })] })

  expect(phone.select(selectVisit, 'horse-1', 'visit-1')).toBeUndefined()
  expect(phone.select(selectRecentVisits)).toEqual([])
})

test('lists recent visits newest first, without older ones', async () => {
  const visits = [3, 0, 1].map((days) => buildVisit({ id: `visit-${days}`, startedAt: DEFAULT_TIME - days * DAY_MS }))

  const phone = await startWithRecords({ visits })

  expect(phone.select(selectRecentVisits).map(({ id }) => id)).toEqual(['visit-0', 'visit-1'])
})

test('holds pulled media only once the visit’s details are loaded', async () => {
  const phone = await startWithRecords({ media: [buildMedia()] })
  expect(phone.select(selectVisitMedia, 'visit-1')).toEqual([])

  await phone.run(loadVisitDetails(['visit-1']))

  expect(phone.select(selectVisitMedia, 'visit-1')).toHaveLength(1)
})

test('adds pulled media to a visit whose details are loaded', async () => {
  const phone = await startPhone()
  await phone.run(loadVisitDetails(['visit-1']))

  phone.server.putRecord('media', buildMedia())
  await phone.sync()

  expect(phone.select(selectVisitMedia, 'visit-1')).toHaveLength(1)
})
