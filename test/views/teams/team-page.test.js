import { screen } from '@testing-library/react-native'

import { DAY_MS } from '#shared/limits.js'
import { PATHS } from '#views/paths.js'

import { createCodedError } from '../../support/memory-server.js'
import { buildTeam, DEFAULT_TIME, USER_ID } from '../../support/record-builders.js'
import { fillField, flushUpdates, press, renderApp } from '../../support/render-app.js'

const SELF = { userId: USER_ID, role: 'owner', displayName: 'Tom Reed', email: 'tom@example.com' }
const APPRENTICE = { userId: 'user-2', role: 'member', displayName: 'Alex Reid', email: 'alex@example.com' }
const INVITATION = {
  id: 'invitation-1',
  email: 'jo@example.com',
  teamName: 'Ward Farriery',
  invitedByName: 'Sam Ward',
  expiresAt: DEFAULT_TIME + 3 * DAY_MS
}

function buildDirectory ({ members = [SELF, APPRENTICE], sent = [], received = [] } = {}) {
  return {
    listMembers: jest.fn(async () => members),
    listSentInvitations: async () => sent,
    listReceivedInvitations: async () => received
  }
}

const renderTeamPage = (options) => renderApp({ path: PATHS.team, teamDirectory: buildDirectory(), ...options })

function joinTeam (server) {
  server.putRecord('teams', buildTeam())
  server.updateRecord('users', USER_ID, { teamId: 'team-1' })
}

describe('without a team', () => {
  test('creating a team shows it', async () => {
    const { server } = await renderTeamPage({ functionHandlers: { createTeam: () => joinTeam(server) } })

    await press('Create a team')
    await fillField('Team name', 'Reed Farriers')
    await press('Create team')

    expect(await screen.findByText('Tom Reed (you)')).toBeOnTheScreen()
  })

  test('creating a team is disabled without signal', async () => {
    await renderTeamPage({ isOnline: false })

    expect(screen.getByRole('button', { name: 'Create a team' })).toBeDisabled()
  })

  test('accepting an invitation shows the team', async () => {
    const { server } = await renderTeamPage({
      teamDirectory: buildDirectory({ received: [INVITATION] }),
      functionHandlers: { acceptInvite: () => joinTeam(server) }
    })

    await press('Accept')

    expect(await screen.findByText('Alex Reid')).toBeOnTheScreen()
  })

  test('an expired invitation says so and cannot be accepted', async () => {
    await renderTeamPage({ teamDirectory: buildDirectory({ received: [{ ...INVITATION, expiresAt: DEFAULT_TIME }] }) })

    expect(await screen.findByText('This invitation has expired. Ask Sam Ward to send a new one.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull()
  })

  test('Today announces an invitation', async () => {
    await renderApp({ path: PATHS.today, teamDirectory: buildDirectory({ received: [INVITATION] }) })

    expect(await screen.findByText('Sam Ward has invited you to Ward Farriery.')).toBeOnTheScreen()
  })
})

describe('as the owner', () => {
  const renderAsOwner = (options) => renderTeamPage({ team: buildTeam(), ...options })

  async function invite (email) {
    await press('Invite a farrier')
    await fillField('Email', email)
    await press('Send invitation')
  }

  test('a malformed address is explained under the field', async () => {
    await renderAsOwner()

    await invite('jo@example')

    expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen()
  })

  test('a refused invitation shows the reason and keeps the address', async () => {
    const message = 'alex@example.com is already in your team.'
    await renderAsOwner({ functionHandlers: { inviteMember () { throw createCodedError('already-exists', message) } } })

    await invite('alex@example.com')

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com')
  })

  test('a cancelled invitation leaves the list', async () => {
    let sent = [INVITATION]
    await renderAsOwner({
      teamDirectory: { ...buildDirectory(), listSentInvitations: async () => sent },
      functionHandlers: { cancelInvite: () => { sent = [] } }
    })

    await press('Invitation to jo@example.com')
    await press('Cancel invitation')

    expect(await screen.findByText('Invitation cancelled')).toBeOnTheScreen()
    expect(screen.queryByText('jo@example.com')).toBeNull()
  })

  test('a member is removed only after confirmation', async () => {
    const removeMember = jest.fn()
    await renderAsOwner({ functionHandlers: { removeMember } })

    await press('Remove Alex Reid')
    expect(removeMember).not.toHaveBeenCalled()
    await press('Remove')

    expect(await screen.findByText('Alex Reid has been removed')).toBeOnTheScreen()
    expect(removeMember).toHaveBeenCalledWith({ userId: 'user-2' })
  })

  test('closing the team says that it ends for everyone', async () => {
    await renderAsOwner()

    await press('Close team')

    expect(await screen.findByText(/The team ends for everyone/)).toBeOnTheScreen()
  })

  test('a failed load can be tried again', async () => {
    const teamDirectory = buildDirectory()
    teamDirectory.listMembers.mockRejectedValueOnce(createCodedError('unavailable'))
    await renderAsOwner({ teamDirectory })

    await press('Try again')

    expect(await screen.findByText('Alex Reid')).toBeOnTheScreen()
  })

  test('the members load when the signal returns', async () => {
    const { services } = await renderAsOwner({ isOnline: false })

    await flushUpdates(() => services.network.set({ isOnline: true }))

    expect(await screen.findByText('Alex Reid')).toBeOnTheScreen()
  })
})

test('a member can leave, but not invite or remove', async () => {
  await renderTeamPage({ team: buildTeam({ ownerId: 'user-2' }) })
  await screen.findByText('Alex Reid')

  expect(screen.getByRole('button', { name: 'Leave team' })).toBeEnabled()
  expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull()
})
