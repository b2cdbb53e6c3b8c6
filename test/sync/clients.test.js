import { setDisplayName } from '#core/auth/commands.js'
import { selectAuthStatus } from '#core/auth/selectors.js'
import { createRecord, editRecord, readVisitDetails } from '#core/records/commands.js'
import { selectClients, selectHorseVisits, selectStoredVisit } from '#core/records/selectors.js'
import { syncNow } from '#core/sync/commands.js'
import { selectPendingCount, selectQueueItems } from '#core/sync/selectors.js'
import { DAY_MS } from '#shared/limits.js'
import { getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { FULL_VISIT_FIELDS } from '../rules/support/sample-documents.js'
import { createMemoryFiles, hashBytes } from '../support/memory-files.js'
import { createMemoryServices } from '../support/memory-services.js'
import { buildClient, buildHorse, buildMedia, buildTeam, buildUser, buildVisit, USER_ID }
  from '../support/record-builders.js'
import { closeStores, startStore } from '../support/test-store.js'
import { setUpSyncBackend } from './support/sync-backend.js'

const backend = setUpSyncBackend()
const teamId = 'team-1'

beforeEach(() => backend.seed({
  users: [buildUser({ teamId }), buildUser({ id: 'apprentice', email: 'ann@example.com', teamId })],
  teams: [buildTeam({ sharedHorseIds: ['horse-1'] })],
  teamMembers: [{ id: USER_ID, userId: USER_ID, teamId, role: 'owner' }],
  clients: [buildClient()],
  horses: [buildHorse({ teamId })],
  visits: [buildVisit({ teamId })]
}))
afterEach(closeStores)

async function startClient (userId = USER_ID) {
  const files = createMemoryFiles()
  const app = await startStore(createMemoryServices({ userId, files, ...backend.connect({ userId, files }) }))
  return {
    ...app,
    create: (collection, fields) => app.dispatch(createRecord({ collection, fields })),
    editVisit: (changes) => app.dispatch(editRecord({ collection: 'visits', record: buildVisit(), changes })),
    getVisit: (id = 'visit-1') => app.select(selectStoredVisit, 'horse-1', id),
    goOffline: () => app.services.network.set({ isOnline: false }),
    sync () {
      app.services.network.set({ isOnline: true })
      return app.dispatch(syncNow())
    }
  }
}

const unshareHorse = () => backend.call('setHorseSharing', { horseIds: ['horse-1'], isShared: false }, { id: USER_ID })

test('carries a client, horse, visit and photo recorded offline to a second phone', async () => {
  const phone = await startClient()
  const { files } = phone.services
  const media = buildMedia({ horseId: 'horse-2', visitId: 'visit-2', sha256: hashBytes('photo'), byteSize: 5 })
  phone.goOffline()
  await phone.create('clients', buildClient({ id: 'client-2' }))
  await phone.create('horses', buildHorse({ id: 'horse-2', clientId: 'client-2' }))
  await phone.create('visits', buildVisit({ id: 'visit-2', horseId: 'horse-2' }))
  for (const variant of listMediaVariants(media)) {
    await files.writeText(files.getUri(getMediaPath(USER_ID, media, variant)), 'photo')
  }
  await phone.create('media', media)

  await phone.sync()
  await phone.waitForState((state) => selectPendingCount(state) === 0)

  const secondPhone = await startClient()
  const details = await secondPhone.dispatch(readVisitDetails(['visit-2']))
  expect(secondPhone.select(selectHorseVisits, 'horse-2')).toHaveLength(1)
  expect(details['visit-2'].media).toMatchObject([{ sha256: media.sha256, uploadState: 'done' }])
})

test('passes the rules with every field of a visit edited at once', async () => {
  const phone = await startClient()

  await phone.editVisit(FULL_VISIT_FIELDS)
  await phone.sync()

  expect(phone.select(selectQueueItems)).toEqual([])
})

test('passes the rules when every field of a visit conflicts', async () => {
  const [phone, otherPhone] = [await startClient(), await startClient()]
  phone.goOffline()
  await phone.editVisit(FULL_VISIT_FIELDS)
  await otherPhone.editVisit(FULL_VISIT_FIELDS)
  await otherPhone.editVisit(Object.fromEntries(Object.keys(FULL_VISIT_FIELDS).map((key) => [key, buildVisit()[key]])))
  await otherPhone.sync()

  await phone.sync()

  expect(phone.select(selectQueueItems)).toEqual([])
})

test('gives two phones the later notes, and the other text in the history', async () => {
  const phones = [await startClient(), await startClient()]
  for (const phone of phones) phone.goOffline()
  await phones[0].editVisit({ notes: 'Earlier text' })
  phones[1].services.clock.advance(1000)
  await phones[1].editVisit({ notes: 'Later text' })

  for (const phone of [...phones, ...phones, ...phones]) await phone.sync()

  const { auditEntries } = (await phones[0].dispatch(readVisitDetails(['visit-1'])))['visit-1']
  expect(phones.map((phone) => phone.getVisit().notes)).toEqual(['Later text', 'Later text'])
  expect(auditEntries.filter(({ reason }) => reason === 'conflict')).toMatchObject([{ oldValue: 'Earlier text' }])
})

test('pages through more documents than one page holds', async () => {
  await backend.seed({ clients: Array.from({ length: 1100 }, (_, index) => buildClient({ id: `client-${index}` })) })

  expect((await startClient()).select(selectClients)).toHaveLength(1100)
})

test('sends the farrier’s name', async () => {
  const phone = await startClient()

  await phone.dispatch(setDisplayName({ displayName: 'Thomas Reed' }))
  await phone.sync()

  expect((await backend.readDocument('users', USER_ID)).displayName).toBe('Thomas Reed')
})

test('gives the horse’s owner a teammate’s visit', async () => {
  const apprentice = await startClient('apprentice')
  await apprentice.create('visits', buildVisit({ id: 'visit-2' }))
  await apprentice.sync()

  expect((await startClient()).getVisit('visit-2').authorId).toBe('apprentice')
})

test('keeps only a teammate’s unsent visit, as failed, after unsharing', async () => {
  const apprentice = await startClient('apprentice')
  apprentice.goOffline()
  await apprentice.create('visits', buildVisit({ id: 'visit-2' }))
  await unshareHorse()

  await apprentice.sync()

  expect(apprentice.select(selectHorseVisits, 'horse-1')).toMatchObject([{ id: 'visit-2' }])
  expect(apprentice.select(selectQueueItems)).toMatchObject([{ refusal: 'permission-denied' }])
})

test('removes a visit that the server has purged', async () => {
  const phone = await startClient()
  await phone.editVisit({ deletedAt: phone.services.clock.now() })
  await phone.sync()
  backend.clock.advance(31 * DAY_MS)
  await backend.functions.purgeDeletedRecords.run({})

  await phone.sync()

  expect(phone.getVisit()).toBeUndefined()
})

test('erases a second phone after the account’s deletion is requested', async () => {
  await backend.auth.createUser({ uid: USER_ID })
  const phone = await startClient()
  await backend.call('requestDeletion', { confirmation: 'DELETE' }, { id: USER_ID })

  await phone.sync()

  expect(phone.select(selectAuthStatus)).toBe('signedOut')
  expect(phone.services.openDatabase(`clinch-${USER_ID}`).rows.size).toBe(0)
})
