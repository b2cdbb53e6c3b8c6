import { readDeletedMedia } from '#core/records/commands.js'
import { selectHorseSummaries, selectStoredClients, selectStoredHorses, selectTranscript }
  from '#core/records/selectors.js'
import { selectQueueEntries, selectQueueItems } from '#core/sync/selectors.js'

import { startPhone, useFakeTime } from '../../support/phones.js'

useFakeTime()

function purgeRecord (server, collection, id) {
  const { ownerId, horseId = null, visitId = null, horseOwnerId = null } = server.getRecord(collection, id)
  server.putRecord(collection, { id, ownerId, horseId, visitId, horseOwnerId, teamId: null, purgedAt: Date.now() })
}

function purgePractice (server) {
  purgeRecord(server, 'visits', 'visit-1')
  purgeRecord(server, 'horses', 'horse-1')
  purgeRecord(server, 'clients', 'client-1')
}

test('removes a purged visit with its media, transcripts, history and files', async () => {
  const phone = await startPhone()
  await phone.editVisit({ notes: 'Trimmed' })
  await phone.capture({ kind: 'audio' })
  await phone.sync()

  purgeRecord(phone.server, 'visits', 'visit-1')
  phone.server.removeRecord('media', 'media-1')
  phone.server.removeRecord('transcripts', 'media-1')
  for (const { id } of phone.server.listRecords('auditEntries')) phone.server.removeRecord('auditEntries', id)
  await phone.sync()

  expect(phone.getVisit()).toBeUndefined()
  expect(await phone.readDetails()).toEqual({ media: [], auditEntries: [] })
  expect(phone.select(selectTranscript, 'horse-1', 'media-1')).toBeUndefined()
  expect(phone.services.files.contents.size).toBe(0)
})

test('takes a purged visit out of the horse’s summary', async () => {
  const phone = await startPhone()

  purgeRecord(phone.server, 'visits', 'visit-1')
  await phone.sync()

  expect(phone.select(selectHorseSummaries)['horse-1']).toMatchObject({ visitCount: 0, lastVisitAt: null })
})

test('removes a purged client and horse', async () => {
  const phone = await startPhone()

  purgePractice(phone.server)
  await phone.sync()

  expect([...phone.select(selectStoredClients), ...phone.select(selectStoredHorses)]).toEqual([])
})

test('leaves no file or queue entry of media that was deleted before its upload and then purged', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.edit('media', await phone.capture(), { deletedAt: Date.now() })
  await phone.setOnline(true)

  purgeRecord(phone.server, 'media', 'media-1')
  await phone.sync()

  expect(phone.services.files.contents.size + phone.server.objects.size).toBe(0)
  expect(phone.select(selectQueueEntries)).toEqual([])
  expect(await phone.run(readDeletedMedia())).toEqual([])
})

test('keeps unsent work and its ancestors, as failed, when they were purged meanwhile', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.editVisit({ notes: 'Unsent' })

  purgePractice(phone.server)
  await phone.setOnline(true)

  expect(phone.getVisit().notes).toBe('Unsent')
  expect([...phone.select(selectStoredClients), ...phone.select(selectStoredHorses)]).toHaveLength(2)
  expect(phone.select(selectQueueItems)).toMatchObject([{ recordId: 'visit-1', refusal: 'purged' }])
})
