import { selectExportEntries } from '#core/export/selectors.js'
import { editRecord } from '#core/records/commands.js'

import { buildClient, buildHorse, buildVisit } from '../../support/record-builders.js'
import { closeStores, startSignedInStore } from '../../support/test-store.js'

const RANGE = { type: 'range', startDate: '2026-12-01', endDate: '2026-12-31', clientId: null }

const buildVisitAt = (id, time, fields) => buildVisit({ id, startedAt: Date.parse(time), ...fields })

function startWithVisits (visits, horseFields) {
  const clients = [buildClient(), buildClient({ id: 'client-2', name: 'Tom Ashby' })]
  return startSignedInStore({ isOnline: false, records: { clients, horses: [buildHorse(horseFields)], visits } })
}

const listIds = ({ select }, scope) => select(selectExportEntries, scope).map(({ id }) => id)

afterEach(closeStores)

test('a date range includes both of its ends, by local date', async () => {
  const app = await startWithVisits([
    buildVisitAt('before', '2026-11-30T23:59Z'),
    buildVisitAt('first', '2026-12-01T00:00Z'),
    buildVisitAt('last', '2026-12-31T23:30-08:00', { utcOffsetMinutes: -480 }),
    buildVisitAt('after', '2027-01-01T00:00Z')
  ])

  expect(listIds(app, RANGE)).toEqual(['last', 'first'])
})

test('a date range narrowed to a client holds the visits made for that client', async () => {
  const app = await startWithVisits([
    buildVisitAt('current', '2026-12-10T09:00Z'),
    buildVisitAt('former', '2026-12-02T09:00Z', { clientId: 'client-2' })
  ])

  expect(listIds(app, { ...RANGE, clientId: 'client-2' })).toEqual(['former'])
})

test('a date range leaves out deleted visits', async () => {
  const app = await startWithVisits([buildVisitAt('deleted', '2026-12-10T09:00Z', { deletedAt: 1 })])

  expect(listIds(app, RANGE)).toEqual([])
})

test('a date range leaves out a deleted horse’s visits', async () => {
  const app = await startWithVisits([buildVisitAt('visit-1', '2026-12-10T09:00Z')], { deletedAt: 1 })

  expect(listIds(app, RANGE)).toEqual([])
})

test('unsent work is listed even when its horse is deleted', async () => {
  const visits = [buildVisit({ id: 'edited' }), buildVisit({ id: 'sent' })]
  const app = await startWithVisits(visits)
  await app.dispatch(editRecord({ collection: 'visits', record: visits[0], changes: { notes: 'Unsent' } }))
  await app.dispatch(editRecord({ collection: 'horses', record: buildHorse(), changes: { deletedAt: 1 } }))

  expect(listIds(app, { type: 'unsent' })).toEqual(['edited'])
})
