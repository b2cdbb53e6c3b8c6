import { DAY_MS } from '#shared/limits.js'
import { MAX_TEAM_SIZE } from '#shared/team-schemas.js'

import { setUpBackend } from '../support/backend.js'
import { createTeamOfTwo } from '../support/team.js'

const EMAIL = 'jo@example.com'
const backend = setUpBackend()
let owner, member, teamId

const invite = (email = EMAIL, user = owner) => backend.call('inviteMember', { email }, user)
const countInvitations = async () => (await backend.firestore.collection('teamInvites').get()).size

beforeEach(async () => {
  ({ owner, member, teamId } = await createTeamOfTwo(backend))
})

describe('inviteMember', () => {
  test('stores an invitation for the normalised address that lasts 7 days', async () => {
    const { invitationId } = await invite(' Jo@Example.com ')

    const invitation = await backend.readDocument('teamInvites', invitationId)
    expect(invitation).toMatchObject({ teamId, teamName: 'Ward Farriery', email: EMAIL, invitedByName: 'Sam Ward' })
    expect(invitation.expiresAt - invitation.createdAt).toBe(7 * DAY_MS)
  })

  test('emails the address, naming the inviter and the team', async () => {
    await invite()

    expect(backend.mailer.messages.at(-1))
      .toMatchObject({ to: EMAIL, text: expect.stringContaining('Sam Ward has invited you to join Ward Farriery') })
  })

  test('keeps markup in a team name as text', async () => {
    await backend.firestore.doc(`teams/${teamId}`).update({ name: '<script>alert(1)</script>' })

    await invite()

    expect(backend.mailer.messages.at(-1).html).toContain('&lt;script&gt;alert(1)&lt;/script&gt;')
  })

  test('rejects a malformed address', async () => {
    await expect(invite('jo@example')).rejects.toThrow('Enter an email address like name@example.com.')
  })

  test('rejects the address of a member', async () => {
    await expect(invite(member.email)).rejects.toThrow(`${member.email} is already in your team.`)
  })

  test('rejects a caller who is not the owner', async () => {
    await expect(invite(EMAIL, member)).rejects.toThrow('Only the team’s owner can do that.')
  })

  test('renews the invitation of an address that is invited again', async () => {
    const first = await invite()
    backend.clock.advance(6 * DAY_MS)

    await invite()

    expect(await countInvitations()).toBe(1)
    expect((await backend.readDocument('teamInvites', first.invitationId)).expiresAt)
      .toBeGreaterThan(backend.clock.now() + 6 * DAY_MS)
  })

  test('stores no invitation when the email fails', async () => {
    backend.mailer.send = () => Promise.reject(new Error('Mailbox unavailable'))

    await expect(invite()).rejects.toThrow('The email couldn’t be sent.')

    expect(await countInvitations()).toBe(0)
  })

  test('limits one address to 3 invitations a day', async () => {
    for (let count = 0; count < 3; count++) await invite()

    await expect(invite()).rejects.toMatchObject({ code: 'resource-exhausted' })
  })

  test('limits one sender to 20 invitations a day', async () => {
    backend.clock.advance(DAY_MS)
    for (let index = 0; index < 20; index++) await invite(`farrier${index}@example.com`)

    await expect(invite()).rejects.toThrow('You’ve sent a lot of invitations today.')
  })

  test('counts open invitations towards MAX_TEAM_SIZE', async () => {
    await Promise.all(Array.from({ length: MAX_TEAM_SIZE - 2 }, (_, index) => backend.writeDocument('teamInvites', {
      id: `invitation${index}`, teamId, email: `farrier${index}@example.com`, expiresAt: Date.now() + DAY_MS
    })))

    await expect(invite()).rejects.toThrow(`A team can have up to ${MAX_TEAM_SIZE} farriers`)
  })
})

describe('answering an invitation', () => {
  let invitee, invitation

  beforeEach(async () => {
    invitee = await backend.createUser({ email: EMAIL, displayName: 'Jo Whitaker' })
    invitation = await invite()
  })

  test('accepting adds the user with the role member', async () => {
    await backend.call('acceptInvite', { ...invitation, role: 'owner' }, invitee)

    expect(await backend.readDocument('teamMembers', invitee.id))
      .toMatchObject({ teamId, role: 'member', displayName: 'Jo Whitaker', email: EMAIL })
    expect(await backend.readDocument('users', invitee.id)).toMatchObject({ teamId })
  })

  test('an invitation cannot be used again after leaving', async () => {
    await backend.call('acceptInvite', invitation, invitee)
    await backend.call('leaveTeam', {}, invitee)

    await expect(backend.call('acceptInvite', invitation, invitee)).rejects.toMatchObject({ code: 'not-found' })
  })

  test('a user with another address cannot accept', async () => {
    const stranger = await backend.createUser()

    await expect(backend.call('acceptInvite', invitation, stranger)).rejects.toMatchObject({ code: 'not-found' })
  })

  test('an invitation cannot be accepted after 7 days', async () => {
    backend.clock.advance(7 * DAY_MS)

    await expect(backend.call('acceptInvite', invitation, invitee))
      .rejects.toThrow('This invitation has expired. Ask Sam Ward to send a new one.')
  })

  test('a member of another team cannot accept', async () => {
    await backend.call('createTeam', { name: 'Whitaker Shoeing' }, invitee)

    await expect(backend.call('acceptInvite', invitation, invitee)).rejects.toThrow('You’re already in a team.')
  })

  test('of two invitations accepted at once, one succeeds', async () => {
    const otherInvitation = await invite(EMAIL, (await createTeamOfTwo(backend)).owner)

    const results = await Promise.allSettled([invitation, otherInvitation].map((input) => (
      backend.call('acceptInvite', input, invitee)
    )))

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  })

  test('declining deletes the invitation', async () => {
    await backend.call('declineInvite', invitation, invitee)

    expect(await countInvitations()).toBe(0)
  })

  test('a user with another address cannot decline', async () => {
    await expect(backend.call('declineInvite', invitation, member)).rejects.toThrow('That invitation isn’t yours.')
  })

  test('a cancelled invitation cannot be accepted', async () => {
    await backend.call('cancelInvite', invitation, owner)

    await expect(backend.call('acceptInvite', invitation, invitee)).rejects.toThrow('has been cancelled')
  })

  test('the owner of another team cannot cancel', async () => {
    const otherTeam = await createTeamOfTwo(backend)

    await expect(backend.call('cancelInvite', invitation, otherTeam.owner)).rejects.toThrow('isn’t yours')
  })
})
