import { expectAllowed, expectDenied, setUpRules } from './support/rules-environment.js'
import { AUDIT_ENTRY, HORSE } from './support/sample-documents.js'
import { buildTeamMedia, buildTeamVisit, OUTSIDERS, TEAM_ID, TEAM_PRACTICE } from './support/team-documents.js'

const rules = setUpRules(TEAM_PRACTICE)

describe('a member', () => {
  const getMember = () => rules.getClient('member')

  test('adds a visit to a shared horse', () => (
    expectAllowed(getMember().create('visits/new', buildTeamVisit('member')))
  ))

  test('adds media to their own visit', () => expectAllowed(getMember().create('media/new', buildTeamMedia('member'))))

  test('edits their own visit', () => expectAllowed(getMember().edit('visits/memberVisit', { notes: 'Sound' })))

  test('adds an audit entry to their own visit', () => expectAllowed(getMember().create('auditEntries/new', {
    ...AUDIT_ENTRY, ownerId: 'member', teamId: TEAM_ID, recordId: 'memberVisit', visitId: 'memberVisit'
  })))

  test.each([
    ['horses/horse', { name: 'Renamed' }],
    ['horses/horse', { deletedAt: 1 }],
    ['visits/visit', { notes: 'Changed' }],
    ['visits/visit', { ownerId: 'member' }],
    ['media/media', { deletedAt: 1 }],
    ['transcripts/media', { editedText: 'Changed', edited: true }]
  ])('cannot change the owner’s %s with %j', (path, changes) => expectDenied(getMember().edit(path, changes)))

  test('cannot add media to the owner’s visit', () => (
    expectDenied(getMember().create('media/new', buildTeamMedia('member', { visitId: 'visit' })))
  ))

  test('cannot add an audit entry to the owner’s visit', () => (
    expectDenied(getMember().create('auditEntries/new', { ...AUDIT_ENTRY, ownerId: 'member', teamId: TEAM_ID }))
  ))

  test.each([
    ['to an unshared horse', { horseId: 'privateHorse', teamId: null }],
    ['to an unshared horse, with the team’s id', { horseId: 'privateHorse' }],
    ['in the owner’s name', { authorId: 'owner' }],
    ['that the horse’s owner could not read', { horseOwnerId: 'member' }],
    ['that another team could read', { teamId: 'otherTeam' }]
  ])('cannot add a visit %s', (title, fields) => (
    expectDenied(getMember().create('visits/new', buildTeamVisit('member', fields)))
  ))

  test('cannot edit their own visit once the horse is unshared', async () => {
    await rules.seed({ 'horses/horse': HORSE })

    await expectDenied(getMember().edit('visits/memberVisit', { notes: 'Sound' }))
  })
})

describe('the horse’s owner', () => {
  const getOwner = () => rules.getClient('owner')

  test('cannot edit a member’s visit', () => expectDenied(getOwner().edit('visits/memberVisit', { notes: 'Changed' })))

  // A sharing job makes one pass, so it relies on these two.
  test('cannot add a visit with the teamId from before sharing', () => (
    expectDenied(getOwner().create('visits/new', buildTeamVisit('owner', { teamId: null })))
  ))

  test('cannot add a visit with the teamId from before unsharing', async () => {
    await rules.seed({ 'horses/horse': HORSE })

    await expectDenied(getOwner().create('visits/new', buildTeamVisit('owner')))
  })

  test.each([{ teamId: TEAM_ID }, { sharedWithTeam: true }])('cannot share a horse by writing %j', (changes) => (
    expectDenied(getOwner().edit('horses/privateHorse', changes))
  ))

  test('cannot create a horse that is already shared', () => (
    expectDenied(getOwner().create('horses/new', { ...HORSE, teamId: TEAM_ID, sharedWithTeam: true }))
  ))
})

test.each(OUTSIDERS)('%s cannot add a visit to the shared horse', (userId) => (
  expectDenied(rules.getClient(userId).create('visits/new', buildTeamVisit(userId)))
))

test.each(OUTSIDERS)('%s cannot edit the shared horse', (userId) => (
  expectDenied(rules.getClient(userId).edit('horses/horse', { name: 'Renamed' }))
))

describe('a former member', () => {
  test('cannot edit the visit that they made', () => (
    expectDenied(rules.getClient('formerMember').edit('visits/formerMemberVisit', { deletedAt: 1 }))
  ))

  test('cannot add media to the visit that they made', () => (
    expectDenied(rules.getClient('formerMember').create('media/new', buildTeamMedia('formerMember')))
  ))
})

describe.each(['owner', 'member', ...OUTSIDERS])('roles and teams: %s', (userId) => {
  const getClient = () => rules.getClient(userId)

  test('cannot write their own role', () => (
    expectDenied(getClient().set(`teamMembers/${userId}`, { teamId: TEAM_ID, userId, role: 'owner' }))
  ))

  test('cannot change their own teamId', () => {
    const teamId = TEAM_PRACTICE[`users/${userId}`].teamId === TEAM_ID ? 'otherTeam' : TEAM_ID

    return expectDenied(getClient().update(`users/${userId}`, { displayName: 'Sam', teamId }))
  })

  test('cannot add a role to their user document', () => (
    expectDenied(getClient().update(`users/${userId}`, { role: 'owner' }))
  ))

  test('cannot take an invited address', () => (
    expectDenied(getClient().update(`users/${userId}`, { email: 'jo@example.com' }))
  ))

  test('cannot create a team', () => expectDenied(getClient().set('teams/new', { name: 'New', ownerId: userId })))

  test('cannot change the team', () => (
    expectDenied(getClient().update('teams/team', { ownerId: userId, sharedHorseIds: ['privateHorse'] }))
  ))

  test('cannot invite themselves', () => (
    expectDenied(getClient().set('teamInvites/new', { teamId: TEAM_ID, email: `${userId}@example.com` }))
  ))

  test('cannot extend an invitation', () => (
    expectDenied(getClient().update('teamInvites/invitation', { expiresAt: Number.MAX_SAFE_INTEGER }))
  ))

  test('cannot delete a membership', () => expectDenied(getClient().delete('teamMembers/member')))
})
