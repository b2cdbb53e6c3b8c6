import { Timestamp } from 'firebase-admin/firestore'

import { DAY_MS } from '#shared/limits.js'

import { purgeRecords } from '../../../functions/deletion/purge-records.js'
import { setUpBackend } from '../support/backend.js'
import { readAllDocuments, writeHorse, writeVisit } from '../support/horse-history.js'
import { runWithInterruptions } from '../support/interruption.js'
import { listKeys } from '../support/object-stores.js'
import { createTeamOfTwo, shareHorse } from '../support/team.js'

const backend = setUpBackend()
let owner, client, horse, visit, media

beforeEach(async () => {
  owner = await backend.createUser();
  ({ client, horse } = await writeHorse(backend, owner));
  ({ visit, media } = await writeVisit(backend, owner, horse.id))
})

function updateRecord (collection, record, changes) {
  const syncedAt = Timestamp.fromMillis(backend.clock.now())
  return backend.firestore.collection(collection).doc(record.id).update({ syncedAt, ...changes })
}

const deleteRecord = (collection, record, deletedAt = Date.now()) => updateRecord(collection, record, { deletedAt })

function purgeAfterDays (dayCount) {
  backend.clock.advance(dayCount * DAY_MS + 1)
  return backend.functions.purgeDeletedRecords.run({})
}

// The collection of every record that is not a tombstone.
async function listStoredCollections () {
  return Object.entries(await readAllDocuments(backend))
    .filter(([, fields]) => fields.syncedAt && !fields.purgedAt)
    .map(([path]) => path.split('/')[0])
    .sort()
}

describe('what a purge takes', () => {
  test('a client takes its horses and everything under them', async () => {
    for (const [recordType, { id }] of Object.entries({ clients: client, horses: horse })) {
      await backend.writeDocument('auditEntries', { id, recordType, recordId: id, syncedAt: Timestamp.now() })
    }
    await deleteRecord('clients', client)

    await purgeAfterDays(30)

    expect(await listStoredCollections()).toEqual([])
    expect(await listKeys(backend.objectStore)).toEqual([])
  })

  test('a horse leaves its client', async () => {
    await deleteRecord('horses', horse)

    await purgeAfterDays(30)

    expect(await listStoredCollections()).toEqual(['clients'])
  })

  test('a horse takes the share links that name it', async () => {
    const share = { id: 'share', ownerId: owner.id, horseId: horse.id, horseName: 'Biscuit', syncedAt: Timestamp.now() }
    await backend.writeDocument('shares', share)
    await deleteRecord('horses', horse)

    await purgeAfterDays(30)

    expect(await backend.readDocument('shares', 'share')).not.toHaveProperty('horseName')
  })

  test('a visit leaves the horse’s other visits and their files', async () => {
    const kept = await writeVisit(backend, owner, horse.id)
    await deleteRecord('visits', visit)

    await purgeAfterDays(30)

    expect(await backend.readDocument('visits', kept.visit.id)).toEqual(kept.visit)
    expect(await listKeys(backend.objectStore))
      .toEqual([`${owner.id}/${kept.media.id}/original`, `${owner.id}/${kept.media.id}/thumbnail`])
  })

  test('media takes its transcript, audit entries and files', async () => {
    await deleteRecord('media', media)

    await purgeAfterDays(30)

    expect(await listStoredCollections()).toEqual(['auditEntries', 'clients', 'horses', 'visits'])
    expect(await listKeys(backend.objectStore)).toEqual([])
  })

  test('a condition with the id of a visit leaves that visit’s audit entries', async () => {
    const expected = await listStoredCollections()
    await backend.writeDocument('conditions', { id: visit.id, deletedAt: 1, syncedAt: Timestamp.now() })

    await purgeAfterDays(30)

    expect(await listStoredCollections()).toEqual(expected)
  })

  test('media takes its unfinished upload', async () => {
    const multipartUpload = await backend.objectStore.createMultipartUpload(`uploads/${owner.id}/${media.id}/original`)
    await deleteRecord('media', media)
    backend.clock.advance(31 * DAY_MS)

    await purgeRecords(backend)

    expect(await backend.objectStore.listMultipartUploads(multipartUpload.key)).toEqual([])
  })

  test('a tombstone keeps only the ids that route it to phones', async () => {
    await deleteRecord('media', media)

    await purgeAfterDays(30)

    expect(await backend.readDocument('media', media.id)).toEqual({
      id: media.id,
      ownerId: owner.id,
      horseId: horse.id,
      visitId: visit.id,
      horseOwnerId: owner.id,
      teamId: null,
      purgedAt: expect.any(Number),
      syncedAt: expect.any(Timestamp)
    })
  })

  test('a shared horse leaves the team’s list', async () => {
    const team = await createTeamOfTwo(backend)
    const shared = await writeHorse(backend, team.owner)
    await shareHorse(backend, team.owner, shared.horse)
    await deleteRecord('horses', shared.horse)

    await purgeAfterDays(30)

    expect((await backend.readDocument('teams', team.teamId)).sharedHorseIds).toEqual([])
  })
})

describe('when a purge happens', () => {
  test.each([
    ['deleted 29 days ago', () => deleteRecord('clients', client), 29],
    ['deleted 29 days ago by a phone whose clock is years behind', () => deleteRecord('clients', client, 1000), 29],
    ['that was restored', () => updateRecord('clients', client, { deletedAt: null }), 90]
  ])('keeps a record %s', async (title, changeRecord, dayCount) => {
    await changeRecord()
    const expected = await readAllDocuments(backend)

    await purgeAfterDays(dayCount)

    expect(await readAllDocuments(backend)).toEqual(expected)
  })

  test('purges after 30 days although the phone’s clock was a year ahead', async () => {
    await deleteRecord('clients', client, Date.now() + 365 * DAY_MS)

    await purgeAfterDays(30)

    expect(await listStoredCollections()).toEqual([])
  })

  test('keeps a deleted client whose visit reached the server 10 days ago', async () => {
    await deleteRecord('clients', client)
    backend.clock.advance(25 * DAY_MS)
    await updateRecord('visits', visit, { notes: 'Sent late from a second phone' })
    const expected = await readAllDocuments(backend)

    await purgeAfterDays(10)

    expect(await readAllDocuments(backend)).toEqual(expected)
  })

  test('a recent tombstone does not delay its parent', async () => {
    await deleteRecord('visits', visit)
    backend.clock.advance(25 * DAY_MS)
    await updateRecord('media', media, { purgedAt: backend.clock.now() })

    await purgeAfterDays(5)

    expect(await backend.readDocument('visits', visit.id)).toHaveProperty('purgedAt')
  })
})

describe('reruns', () => {
  test('a purge that is stopped at every page still completes', async () => {
    for (let count = 0; count < 3; count++) await writeVisit(backend, owner, horse.id)
    await deleteRecord('clients', client)
    backend.clock.advance(31 * DAY_MS)

    const interruptionCount = await runWithInterruptions(backend, purgeRecords)

    expect(interruptionCount).toBeGreaterThan(3)
    expect(await listStoredCollections()).toEqual([])
    expect(await listKeys(backend.objectStore)).toEqual([])
  })

  test('files that could not be removed go in the next run', async () => {
    await deleteRecord('visits', visit)
    jest.spyOn(backend.objectStore, 'removeObject').mockRejectedValueOnce(new Error('Bucket unavailable'))
    await expect(purgeAfterDays(30)).rejects.toThrow('Bucket unavailable')

    await purgeAfterDays(1)

    expect(await listKeys(backend.objectStore)).toEqual([])
  })

  test('a second run changes nothing', async () => {
    await deleteRecord('clients', client)
    await purgeAfterDays(30)
    const expected = await readAllDocuments(backend)

    await purgeAfterDays(1)

    expect(await readAllDocuments(backend)).toEqual(expected)
  })
})

test.each(['signInCodes', 'teamInvites', 'rateLimits'])('deletes only the expired %s', async (collection) => {
  await backend.writeDocument(collection, { id: 'expired', expiresAt: Date.now() })
  await backend.writeDocument(collection, { id: 'current', expiresAt: Date.now() + 2 * DAY_MS })

  await purgeAfterDays(1)

  expect((await backend.firestore.collection(collection).get()).docs.map(({ id }) => id)).toEqual(['current'])
})

test('removes an upload that was abandoned a week ago', async () => {
  await backend.objectStore.writeObject(`uploads/${owner.id}/${media.id}/original`, 'partial')

  await purgeAfterDays(8)

  expect(await listKeys(backend.objectStore, 'uploads/')).toEqual([])
})
