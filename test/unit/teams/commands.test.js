import { createHorse } from '#core/horses/commands.js'
import { selectTeam } from '#core/sync/selectors.js'
import { createTeam, leaveTeam, loadTeamDirectory, setHorseSharing } from '#core/teams/commands.js'
import { describeInvitationExpiry } from '#core/teams/invitation-text.js'
import { editVisit } from '#core/visits/commands.js'
import { DAY_MS } from '#shared/limits.js'

import { createCodedError } from '../../support/memory-server.js'
import { buildClient, buildHorse, buildTeam, buildVisit, USER_ID } from '../../support/record-builders.js'
import { closeStores, startSignedInStore } from '../../support/test-store.js'

afterEach(closeStores)

function buildChanges (horseCount, isShared) {
  return Array.from({ length: horseCount }, (_, index) => ({ horse: { id: `horse-${isShared}-${index}` }, isShared }))
}

describe('setHorseSharing', () => {
  async function startPhone (handler = jest.fn()) {
    const phone = await startSignedInStore({
      team: buildTeam(), records: { clients: [buildClient()] }, functionHandlers: { setHorseSharing: handler }
    })
    return { ...phone, handler }
  }

  test('unshares first, then shares in calls of 20 horses', async () => {
    const { dispatch, handler } = await startPhone()

    await dispatch(setHorseSharing({ changes: [...buildChanges(25, true), ...buildChanges(2, false)] }))

    expect(handler.mock.calls.map(([{ horseIds, isShared }]) => [horseIds.length, isShared]))
      .toEqual([[2, false], [20, true], [5, true]])
  })

  test('stops between calls when signal is aborted', async () => {
    const { dispatch, handler } = await startPhone()
    const controller = new AbortController()
    const onProgress = () => controller.abort()

    await dispatch(setHorseSharing({ changes: buildChanges(50, true), signal: controller.signal, onProgress }))

    expect(handler).toHaveBeenCalledTimes(1)
  })

  test('sends a new horse to the server before sharing it', async () => {
    const phone = await startPhone(jest.fn(({ horseIds }) => phone.server.getRecord('horses', horseIds[0])))
    const horse = await phone.dispatch(createHorse({ clientId: 'client-1', name: 'Biscuit' }))

    await phone.dispatch(setHorseSharing({ changes: [{ horse, isShared: true }] }))

    expect(phone.handler).toHaveReturnedWith(expect.objectContaining({ name: 'Biscuit' }))
  })
})

test('createTeam shows the team when only the response was lost', async () => {
  const phone = await startSignedInStore({
    functionHandlers: {
      createTeam () {
        phone.server.putRecord('teams', buildTeam())
        phone.server.updateRecord('users', USER_ID, { teamId: 'team-1' })
        throw createCodedError('unavailable')
      }
    }
  })

  await Promise.allSettled([phone.dispatch(createTeam({ name: 'Reed Farriers' }))])

  expect(phone.select(selectTeam)).toMatchObject({ name: 'Reed Farriers' })
})

test('leaveTeam sends queued work before leaving', async () => {
  const visit = buildVisit({ horseOwnerId: 'user-2', teamId: 'team-1' })
  const handler = jest.fn(() => phone.server.getRecord('visits', visit.id).notes)
  const phone = await startSignedInStore({
    team: buildTeam({ ownerId: 'user-2', sharedHorseIds: ['horse-1'] }),
    records: { horses: [buildHorse({ ownerId: 'user-2', teamId: 'team-1' })], visits: [visit] },
    functionHandlers: { leaveTeam: handler }
  })
  await phone.dispatch(editVisit(visit, { notes: 'Lost a shoe' }))

  await phone.dispatch(leaveTeam())

  expect(handler).toHaveReturnedWith('Lost a shoe')
})

test('loadTeamDirectory drops the team of a user who has been removed', async () => {
  const refuse = () => Promise.reject(createCodedError('permission-denied'))
  const teamDirectory = { listMembers: refuse, listSentInvitations: refuse, listReceivedInvitations: async () => [] }
  const phone = await startSignedInStore({ team: buildTeam({ ownerId: 'user-2' }), teamDirectory })
  phone.server.updateRecord('users', USER_ID, { teamId: null })

  await phone.dispatch(loadTeamDirectory())

  expect(phone.select(selectTeam)).toBeNull()
})

test.each([[0, 'Expired'], [0.5, '1 day left'], [7.01, '7 days left']])(
  'an invitation that expires in %d days reads "%s"',
  (dayCount, expected) => expect(describeInvitationExpiry({ expiresAt: dayCount * DAY_MS }, 0)).toBe(expected)
)
