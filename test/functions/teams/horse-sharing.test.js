import { MINUTE_MS } from '#shared/limits.js'

import { setHorseSharing } from '../../../functions/teams/horse-sharing.js'
import { runSharingJobs } from '../../../functions/teams/sharing-jobs.js'
import { setUpBackend } from '../support/backend.js'
import { listTeamIds, readAllDocuments, writeHorse, writeVisit } from '../support/horse-history.js'
import { interruptAfter, runWithInterruptions } from '../support/interruption.js'
import { createTeamOfTwo, shareHorse } from '../support/team.js'

const backend = setUpBackend()
let owner, member, teamId, horse, visit

beforeEach(async () => {
  ({ owner, member, teamId } = await createTeamOfTwo(backend));
  ({ horse } = await writeHorse(backend, owner));
  ({ visit } = await writeVisit(backend, owner, horse.id))
})

const readSharedHorseIds = async () => (await backend.readDocument('teams', teamId)).sharedHorseIds
const readSyncedAt = async () => (await backend.readDocument('visits', visit.id)).syncedAt.toMillis()

// Commits the change to the horse, and stops before any of its records.
async function interruptSharing (isShared) {
  const input = { horseIds: [horse.id], isShared }
  await expect(setHorseSharing(interruptAfter(backend, 1), { input, user: owner })).rejects.toThrow('Interrupted')
}

test('sharing sets teamId on the horse and its whole history', async () => {
  await shareHorse(backend, owner, horse)

  expect(await listTeamIds(backend, horse.id)).toEqual([teamId])
  expect(await backend.readDocument('horses', horse.id)).toMatchObject({ sharedWithTeam: true })
})

test('sharing several horses lists exactly those on the team', async () => {
  const second = await writeHorse(backend, owner)
  await writeHorse(backend, owner)

  await backend.call('setHorseSharing', { horseIds: [horse.id, second.horse.id], isShared: true }, owner)

  expect(await readSharedHorseIds()).toEqual([horse.id, second.horse.id])
})

test('sharing advances syncedAt, so that teammates pull old records', async () => {
  await shareHorse(backend, owner, horse)

  expect(await readSyncedAt()).toBeGreaterThan(visit.syncedAt.toMillis())
})

test('unsharing clears teamId from teammates’ records too', async () => {
  await shareHorse(backend, owner, horse)
  await writeVisit(backend, member, horse.id)

  await shareHorse(backend, owner, horse, false)

  expect(await listTeamIds(backend, horse.id)).toEqual([null])
  expect(await readSharedHorseIds()).toEqual([])
})

test('sharing a shared horse changes nothing', async () => {
  await shareHorse(backend, owner, horse)
  const expected = await readAllDocuments(backend)

  await shareHorse(backend, owner, horse)

  expect(await readAllDocuments(backend)).toEqual(expected)
})

test('a teammate cannot unshare the owner’s horse', async () => {
  await shareHorse(backend, owner, horse)

  await expect(shareHorse(backend, member, horse, false)).rejects.toThrow('You can only share your own horses.')
})

test('one horse of another farrier rejects the whole call', async () => {
  const horseIds = [horse.id, (await writeHorse(backend, member)).horse.id]

  await expect(backend.call('setHorseSharing', { horseIds, isShared: true }, owner)).rejects.toThrow('your own horses')

  expect(await readSharedHorseIds()).toEqual([])
})

test('rejects a horse that has not reached the server', async () => {
  await expect(shareHorse(backend, owner, { id: 'unsent' })).rejects.toThrow('That horse isn’t on the server.')
})

test('rejects a caller without a team', async () => {
  const user = await backend.createUser()

  await expect(shareHorse(backend, user, (await writeHorse(backend, user)).horse)).rejects.toThrow('not in a team')
})

describe('after an interruption', () => {
  test('repeating the call completes the change', async () => {
    await interruptSharing(true)

    await shareHorse(backend, owner, horse)

    expect(await listTeamIds(backend, horse.id)).toEqual([teamId])
  })

  test('the scheduled job completes an unshare', async () => {
    await shareHorse(backend, owner, horse)
    await interruptSharing(false)
    backend.clock.advance(10 * MINUTE_MS)

    await backend.functions.resumeSharingJobs.run({})

    expect(await listTeamIds(backend, horse.id)).toEqual([null])
  })

  test('a job that is stopped at every page still completes', async () => {
    for (let count = 0; count < 3; count++) await writeVisit(backend, owner, horse.id)
    await interruptSharing(true)

    const interruptionCount = await runWithInterruptions(backend, (context) => runSharingJobs(context, owner.id))

    expect(interruptionCount).toBeGreaterThan(4)
    expect(await listTeamIds(backend, horse.id)).toEqual([teamId])
  })

  test('a superseded job does not share the records again', async () => {
    await interruptSharing(true)

    await shareHorse(backend, owner, horse, false)

    expect(await listTeamIds(backend, horse.id)).toEqual([null])
  })

  test('sharing again advances syncedAt of records that the unshare never reached', async () => {
    await shareHorse(backend, owner, horse)
    const syncedAtBefore = await readSyncedAt()
    await interruptSharing(false)

    await shareHorse(backend, owner, horse)

    expect(await readSyncedAt()).toBeGreaterThan(syncedAtBefore)
  })
})

test('a share and an unshare that overlap leave the horse and its records in agreement', async () => {
  await Promise.all([shareHorse(backend, owner, horse), shareHorse(backend, owner, horse, false)])

  expect(await listTeamIds(backend, horse.id)).toHaveLength(1)
})
