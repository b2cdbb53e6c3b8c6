import { setUpBackend } from '../support/backend.js'
import { listTeamIds, readAllDocuments, writeHorse, writeVisit } from '../support/horse-history.js'
import { createTeamOfTwo, shareHorse } from '../support/team.js'

const backend = setUpBackend()
let owner, member, teamId

beforeEach(async () => {
  ({ owner, member, teamId } = await createTeamOfTwo(backend))
})

async function writeSharedHorse (user) {
  const { horse } = await writeHorse(backend, user)
  await writeVisit(backend, user, horse.id)
  await shareHorse(backend, user, horse)
  return horse
}

describe('createTeam', () => {
  test('makes the caller the owner', async () => {
    expect(await backend.readDocument('teams', teamId)).toMatchObject({ name: 'Ward Farriery', ownerId: owner.id })
    expect(await backend.readDocument('teamMembers', owner.id)).toMatchObject({ teamId, role: 'owner' })
    expect(await backend.readDocument('users', owner.id)).toMatchObject({ teamId })
  })

  test('rejects a caller who is in a team', async () => {
    await expect(backend.call('createTeam', { name: 'Second' }, member)).rejects.toThrow('You’re already in a team.')
  })

  test('rejects a blank name', async () => {
    await expect(backend.call('createTeam', { name: ' ' }, await backend.createUser()))
      .rejects.toThrow('Enter a name for the team.')
  })
})

describe.each([
  ['removeMember', () => backend.call('removeMember', { userId: member.id }, owner)],
  ['leaveTeam by a member', () => backend.call('leaveTeam', {}, member)]
])('%s', (title, endMembership) => {
  test('ends the membership', async () => {
    await endMembership()

    expect(await backend.readDocument('teamMembers', member.id)).toBeNull()
    expect(await backend.readDocument('users', member.id)).toMatchObject({ teamId: null })
  })

  test('unshares only the former member’s horses', async () => {
    const ownerHorse = await writeSharedHorse(owner)
    const memberHorse = await writeSharedHorse(member)

    await endMembership()

    expect(await listTeamIds(backend, memberHorse.id)).toEqual([null])
    expect(await listTeamIds(backend, ownerHorse.id)).toEqual([teamId])
    expect((await backend.readDocument('teams', teamId)).sharedHorseIds).toEqual([ownerHorse.id])
  })

  test('keeps the former member’s visit to the owner’s horse', async () => {
    const { visit } = await writeVisit(backend, member, (await writeSharedHorse(owner)).id)

    await endMembership()

    expect(await backend.readDocument('visits', visit.id)).toEqual(visit)
  })
})

describe('removeMember', () => {
  test('rejects a caller who is not the owner', async () => {
    await expect(backend.call('removeMember', { userId: owner.id }, member)).rejects.toThrow('Only the team’s owner')
  })

  test('rejects the owner’s own id', async () => {
    await expect(backend.call('removeMember', { userId: owner.id }, owner)).rejects.toThrow('Close the team instead.')
  })

  test('rejects a member of another team', async () => {
    const otherTeam = await createTeamOfTwo(backend)

    await expect(backend.call('removeMember', { userId: otherTeam.member.id }, owner))
      .rejects.toMatchObject({ code: 'not-found' })
  })
})

describe('leaveTeam by the owner', () => {
  test('leaves no document that refers to the team', async () => {
    await writeSharedHorse(owner)
    await writeSharedHorse(member)
    await backend.call('inviteMember', { email: 'jo@example.com' }, owner)

    await backend.call('leaveTeam', {}, owner)

    expect(JSON.stringify(await readAllDocuments(backend))).not.toContain(teamId)
  })

  test('can be repeated after a lost response', async () => {
    await backend.call('leaveTeam', {}, owner)

    await expect(backend.call('leaveTeam', {}, owner)).resolves.toEqual({})
  })

  test('unshares 800 horses', async () => {
    const horseIds = Array.from({ length: 800 }, (_, index) => `horse${index}`)
    const batch = backend.firestore.batch()
    for (const id of horseIds) batch.set(backend.firestore.doc(`horses/${id}`), { ownerId: owner.id, teamId })
    await batch.update(backend.firestore.doc(`teams/${teamId}`), { sharedHorseIds: horseIds }).commit()

    await backend.call('leaveTeam', {}, owner)

    expect((await backend.firestore.collection('horses').where('teamId', '==', null).get()).size).toBe(800)
  })
})

test('copyMemberName shows teammates a changed name', async () => {
  await backend.firestore.doc(`users/${member.id}`).update({ displayName: 'Alex Reid DipWCF' })

  await backend.functions.copyMemberName.run({ params: { userId: member.id } })

  expect(await backend.readDocument('teamMembers', member.id)).toMatchObject({ displayName: 'Alex Reid DipWCF' })
})
