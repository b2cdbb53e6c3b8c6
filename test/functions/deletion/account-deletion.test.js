import { deleteAccountData } from '../../../functions/deletion/account-deletion.js'
import { setUpBackend } from '../support/backend.js'
import { listTeamIds, readAllDocuments, writeHorse, writeVisit } from '../support/horse-history.js'
import { runWithInterruptions } from '../support/interruption.js'
import { listKeys } from '../support/object-stores.js'
import { createTeamOfTwo, shareHorse } from '../support/team.js'

const backend = setUpBackend()
let owner, member, teamId, ownerHorse, memberHorse

async function writeSharedHorse (user) {
  const { horse } = await writeHorse(backend, user)
  await writeVisit(backend, user, horse.id)
  await shareHorse(backend, user, horse)
  return horse
}

beforeEach(async () => {
  ({ owner, member, teamId } = await createTeamOfTwo(backend))
  ownerHorse = await writeSharedHorse(owner)
  memberHorse = await writeSharedHorse(member)
})

const requestDeletion = (user) => backend.call('requestDeletion', { confirmation: 'DELETE' }, user)
const runJob = (user) => backend.functions.deleteAccountData.run({ params: { userId: user.id } })

async function deleteAccount (user) {
  await requestDeletion(user)
  await runJob(user)
}

// The paths of the documents, and the keys of the files, that hold the user's id, address or name.
async function listTraces (user) {
  const identifiers = [user.id, user.email, user.displayName]
  const isTrace = (entry) => identifiers.some((text) => JSON.stringify(entry).includes(text))
  const paths = Object.entries(await readAllDocuments(backend)).filter(isTrace).map(([path]) => path)
  return [...paths, ...(await listKeys(backend.objectStore)).filter(isTrace)]
}

describe('requestDeletion', () => {
  test('rejects a call without the confirmation', async () => {
    await expect(backend.call('requestDeletion', {}, owner)).rejects.toThrow('Type DELETE to confirm.')
  })

  test('stores a request with the status requested', async () => {
    await requestDeletion(owner)

    expect(await backend.readDocument('deletionRequests', owner.id))
      .toEqual({ id: owner.id, userId: owner.id, requestedAt: expect.any(Number), status: 'requested' })
  })

  test('deletes the Auth account at once', async () => {
    await requestDeletion(owner)

    await expect(backend.auth.getUser(owner.id)).rejects.toMatchObject({ code: 'auth/user-not-found' })
  })

  test('makes callables refuse a token that is still valid', async () => {
    await requestDeletion(owner)

    await expect(backend.call('createTeam', { name: 'Again' }, owner)).rejects.toThrow('This account has been deleted.')
  })

  test('revokes shares at once', async () => {
    await backend.writeDocument('shares', { id: 'share', ownerId: owner.id, revokedAt: null })

    await requestDeletion(owner)

    expect((await backend.readDocument('shares', 'share')).revokedAt).toEqual(expect.any(Number))
  })

  test('dissolves an owned team at once', async () => {
    await requestDeletion(owner)

    expect(await backend.readDocument('teams', teamId)).toBeNull()
    expect(await backend.readDocument('users', member.id)).toMatchObject({ teamId: null })
  })

  test('keeps the team when a member asks', async () => {
    await requestDeletion(member)

    expect(await backend.readDocument('teams', teamId)).toMatchObject({ sharedHorseIds: [ownerHorse.id] })
  })
})

describe('deleteAccountData', () => {
  test.each(['owner', 'member'])('leaves only the finished request of a team’s %s', async (role) => {
    const user = { owner, member }[role]
    await writeVisit(backend, member, ownerHorse.id)
    await writeVisit(backend, owner, memberHorse.id)
    await backend.writeDocument('shares', { id: 'share', ownerId: user.id, revokedAt: null })
    await backend.writeDocument('conditions', { id: 'condition', ownerId: user.id, label: 'Keratoma' })
    await backend.writeDocument('teamInvites', { id: 'invitation', teamId: 'other', email: user.email })
    await backend.objectStore.writeObject(`uploads/${user.id}/media/original`, 'partial')

    await deleteAccount(user)

    expect(await listTraces(user)).toEqual([`deletionRequests/${user.id}`])
    expect(await backend.readDocument('deletionRequests', user.id)).toMatchObject({ status: 'done' })
  })

  test('leaves another user’s documents and files unchanged', async () => {
    const stranger = await backend.createUser({ displayName: 'Jo Whitaker' })
    await writeVisit(backend, stranger, (await writeHorse(backend, stranger)).horse.id)
    const expectedTraces = await listTraces(stranger)
    const documentsBefore = await readAllDocuments(backend)

    await deleteAccount(owner)

    expect(await listTraces(stranger)).toEqual(expectedTraces)
    const documentsAfter = await readAllDocuments(backend)
    for (const path of expectedTraces) expect(documentsAfter[path]).toEqual(documentsBefore[path])
  })

  test('replaces a visit to a teammate’s horse with a tombstone for that teammate', async () => {
    const { visit } = await writeVisit(backend, member, ownerHorse.id)

    await deleteAccount(member)

    const tombstone = await backend.readDocument('visits', visit.id)
    expect(tombstone).toMatchObject({ ownerId: null, horseOwnerId: owner.id, purgedAt: expect.any(Number) })
    expect(tombstone).not.toHaveProperty('notes')
  })

  test('keeps a teammate’s visit to the user’s horse, with its files', async () => {
    const { visit, media } = await writeVisit(backend, member, ownerHorse.id)

    await deleteAccount(owner)

    expect(await backend.readDocument('visits', visit.id)).toMatchObject({ notes: visit.notes, horseOwnerId: null })
    expect(await listKeys(backend.objectStore, `${member.id}/${media.id}/`)).toHaveLength(2)
  })

  test('reserves the id of a horse that a teammate’s visit refers to', async () => {
    await writeVisit(backend, member, ownerHorse.id)

    await deleteAccount(owner)

    const tombstone = await backend.readDocument('horses', ownerHorse.id)
    expect(tombstone).toMatchObject({ ownerId: null, purgedAt: expect.any(Number) })
    expect(tombstone).not.toHaveProperty('name')
  })

  test('unshares the other members’ horses of a dissolved team', async () => {
    await deleteAccount(owner)

    expect(await listTeamIds(backend, memberHorse.id)).toEqual([null])
  })

  test('a job that is stopped at every page still completes', async () => {
    for (const author of [owner, owner, member]) await writeVisit(backend, author, ownerHorse.id)
    await requestDeletion(owner)

    const interruptionCount = await runWithInterruptions(backend, (context) => deleteAccountData(context, owner.id))

    expect(interruptionCount).toBeGreaterThan(4)
    expect(await listTraces(owner)).toEqual([`deletionRequests/${owner.id}`])
  })

  test('the request stays requested while files remain', async () => {
    await requestDeletion(owner)
    jest.spyOn(backend.objectStore, 'removeObject').mockRejectedValue(new Error('Bucket unavailable'))

    await expect(runJob(owner)).rejects.toThrow('Bucket unavailable')

    expect(await backend.readDocument('deletionRequests', owner.id)).toMatchObject({ status: 'requested' })
  })

  test('a second run changes nothing', async () => {
    await writeVisit(backend, owner, memberHorse.id)
    await deleteAccount(owner)
    const expected = await readAllDocuments(backend)

    await runJob(owner)

    expect(await readAllDocuments(backend)).toEqual(expected)
  })

  test('the scheduled purge completes a request whose job never ran', async () => {
    await requestDeletion(owner)

    await backend.functions.purgeDeletedRecords.run({})

    expect(await backend.readDocument('deletionRequests', owner.id)).toMatchObject({ status: 'done' })
  })
})
