import { selectClients, selectHorseVisits, selectTranscript } from '#core/records/selectors.js'
import { pullTranscripts } from '#core/sync/commands.js'
import { selectHasPullFailed, selectIsRestored, selectRestoreProgress } from '#core/sync/selectors.js'
import { MINUTE_MS } from '#shared/limits.js'

import { advanceTime, createServer, holdResponse, PRACTICE, runPendingWork, startPhone, useFakeTime }
  from '../../support/phones.js'
import { buildClient, buildHorse, buildTranscript, buildVisit } from '../../support/record-builders.js'

useFakeTime()

const buildClients = (count) => Array.from({ length: count }, (_, index) => buildClient({ id: `client-${index}` }))
const countClients = (phone) => phone.select(selectClients).length

test('restores more than one page on a new phone', async () => {
  const phone = await startPhone({ server: createServer({ ...PRACTICE, clients: buildClients(2100) }) })

  expect(countClients(phone)).toBe(2100)
  expect(phone.select(selectIsRestored)).toBe(true)
})

test('pages through documents that share one syncedAt', async () => {
  const server = createServer({ users: PRACTICE.users })
  for (const client of buildClients(1200)) server.putRecord('clients', client, { syncedAt: 1000000 })

  expect(countClients(await startPhone({ server }))).toBe(1200)
})

test('reports progress while a restore runs', async () => {
  const server = createServer({ ...PRACTICE, users: [] })
  const phone = await startPhone({ server, isOnline: false })
  server.putRecord('users', PRACTICE.users[0])
  holdResponse(phone.services.remoteDatabase, 'listChanges')

  await phone.setOnline(true)

  expect(phone.select(selectRestoreProgress)).toEqual({ recordCount: 2, fraction: 7 / 8 })
})

test('fetches a page again when storing it failed', async () => {
  const phone = await startPhone()
  await advanceTime(10 * MINUTE_MS)
  phone.server.putRecord('clients', buildClient({ id: 'client-2' }))
  phone.database.writeError = new Error('Disk full')
  await phone.sync()
  expect(phone.select(selectHasPullFailed)).toBe(true)

  phone.database.writeError = null
  await phone.sync()

  expect(countClients(phone)).toBe(2)
})

test('finds a write that became visible after a later one', async () => {
  const phone = await startPhone()

  phone.server.putRecord('clients', buildClient({ id: 'client-2' }), { syncedAt: Date.now() - 30000 })
  await phone.sync()

  expect(countClients(phone)).toBe(2)
})

test('stops re-reading once a pull has begun 60 seconds after the last change', async () => {
  const phone = await startPhone({ server: createServer({ ...PRACTICE, clients: buildClients(100) }) })
  await advanceTime(MINUTE_MS)
  await phone.sync()
  phone.server.readCount = 0

  await phone.sync()

  // The user's document, and one empty query per collection.
  expect(phone.server.readCount).toBe(9)
})

test('hides a visit until its horse arrives', async () => {
  const phone = await startPhone()
  phone.server.putRecord('visits', buildVisit({ id: 'visit-2', horseId: 'horse-2' }))
  await phone.sync()
  expect(phone.select(selectHorseVisits, 'horse-2')).toEqual([])

  phone.server.putRecord('horses', buildHorse({ id: 'horse-2' }))
  await phone.sync()

  expect(phone.select(selectHorseVisits, 'horse-2')).toMatchObject([{ id: 'visit-2' }])
})

test('keeps a record that the server no longer returns', async () => {
  const phone = await startPhone()

  phone.server.removeRecord('visits', 'visit-1')
  await phone.sync()

  expect(phone.getVisit()).toBeDefined()
})

test('keeps an edit that was made and sent while a page was in flight', async () => {
  const phone = await startPhone()
  const { listChanges } = phone.services.remoteDatabase
  const visitPages = { listChanges }
  const release = holdResponse(visitPages, 'listChanges')
  jest.spyOn(phone.services.remoteDatabase, 'listChanges')
    .mockImplementation((query) => query.collection === 'visits' ? visitPages.listChanges(query) : listChanges(query))
  await advanceTime(5 * MINUTE_MS)

  await phone.editVisit({ notes: 'Trimmed' })
  await release()

  expect(phone.getVisit().notes).toBe('Trimmed')
})

test.each([
  ['on reconnecting', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
  ['on foregrounding', (phone) => phone.leaveAndReturn()],
  ['after 5 minutes in the foreground', () => advanceTime(5 * MINUTE_MS)]
])('pulls %s', async (_, trigger) => {
  const phone = await startPhone()
  phone.server.putRecord('clients', buildClient({ id: 'client-2' }))

  await trigger(phone)
  await runPendingWork()

  expect(countClients(phone)).toBe(2)
})

test('does not pull in the background', async () => {
  const phone = await startPhone()
  phone.services.appState.set({ isForeground: false })
  phone.server.putRecord('clients', buildClient({ id: 'client-2' }))

  await advanceTime(30 * MINUTE_MS)

  expect(countClients(phone)).toBe(1)
})

test('pulls again when asked during a pull', async () => {
  const phone = await startPhone()
  const release = holdResponse(phone.services.remoteDatabase, 'listChanges')
  await advanceTime(5 * MINUTE_MS)
  phone.server.putRecord('clients', buildClient({ id: 'client-2' }))

  await Promise.all([phone.sync(), release()])

  expect(countClients(phone)).toBe(2)
})

test('keeps the farrier’s edit when a late transcription arrives', async () => {
  const transcript = buildTranscript({ text: '', status: 'pending' })
  const phone = await startPhone({ server: createServer({ ...PRACTICE, transcripts: [transcript] }) })
  await phone.edit('transcripts', transcript, { editedText: 'My words', edited: true })

  phone.server.updateRecord('transcripts', 'media-1', { text: 'Machine words', status: 'done' })
  await phone.run(pullTranscripts())

  expect(phone.select(selectTranscript, 'horse-1', 'media-1'))
    .toMatchObject({ text: 'Machine words', editedText: 'My words', edited: true })
})
