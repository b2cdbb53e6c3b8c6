import { selectAuthStatus } from '#core/auth/selectors.js'
import { editRecord, loadHorseVisits } from '#core/records/commands.js'
import { selectHorseVisits, selectIsHistoryLoaded } from '#core/records/selectors.js'
import { createAppStore, waitForState } from '#core/store.js'

import { runUntilSettled, useFakeTime } from '../../support/phones.js'
import { buildClient, buildHorse, buildVisit } from '../../support/record-builders.js'
import { createSignedInServices } from '../../support/test-store.js'

useFakeTime()

const OLD_VISIT = buildVisit({ id: 'old-visit', startedAt: Date.parse('2019-05-01T10:00Z') })

let store

// No timer has run yet, so history loading has not begun.
beforeEach(async () => {
  const records = { clients: [buildClient()], horses: [buildHorse()], visits: [buildVisit(), OLD_VISIT] }
  store = createAppStore(await createSignedInServices({ records, isOnline: false }))
  await waitForState(store, (state) => selectAuthStatus(state) === 'signedIn')
})
afterEach(() => store.close())

const listVisits = () => selectHorseVisits(store.getState(), 'horse-1')
const waitForHistory = () => runUntilSettled(waitForState(store, selectIsHistoryLoaded))

test('signs in with today’s visits and without the history', () => {
  expect(listVisits()).toMatchObject([{ id: 'visit-1' }])
})

test('loads the history afterwards', async () => {
  await waitForHistory()

  expect(listVisits()).toMatchObject([{ id: 'visit-1' }, { id: 'old-visit' }])
})

test('loads one horse’s history on request', async () => {
  await store.dispatch(loadHorseVisits('horse-1'))

  expect(listVisits()).toHaveLength(2)
})

test('keeps an edit made while the history loads', async () => {
  const edit = editRecord({ collection: 'visits', record: OLD_VISIT, changes: { notes: 'Corrected' } })

  await Promise.all([store.dispatch(loadHorseVisits('horse-1')), store.dispatch(edit), waitForHistory()])

  expect(listVisits()[1].notes).toBe('Corrected')
})
