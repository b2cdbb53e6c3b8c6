import { expectAllowed, expectDenied, setUpRules } from './support/rules-environment.js'
import { OUTSIDERS, TEAM_ID, TEAM_PRACTICE } from './support/team-documents.js'

const rules = setUpRules(TEAM_PRACTICE)

const SHARED_PATHS = ['horses/horse', 'visits/visit', 'media/media', 'transcripts/media', 'auditEntries/auditEntry']
const TEAM_PATHS = [...SHARED_PATHS, 'teams/team', 'teamMembers/owner', 'teamInvites/secondInvitation']
const TEAM_COLLECTIONS = ['horses', 'visits', 'media', 'transcripts', 'auditEntries', 'teamMembers', 'teamInvites']

describe('a member', () => {
  const getMember = () => rules.getClient('member')

  test.each(TEAM_PATHS)('reads %s', (path) => expectAllowed(getMember().get(path)))

  test.each(TEAM_COLLECTIONS)('queries %s by the team’s id', (collection) => (
    expectAllowed(getMember().listWhere(collection, 'teamId', TEAM_ID))
  ))

  test.each([
    'clients/client', 'conditions/condition', 'users/owner', 'horses/privateHorse', 'visits/privateVisit',
    'teams/otherTeam', 'teamMembers/otherTeamMember'
  ])('cannot read %s', (path) => expectDenied(getMember().get(path)))

  test.each([
    ['clients', 'ownerId', 'owner'],
    ['clients', 'teamId', TEAM_ID],
    ['horses', 'ownerId', 'owner'],
    ['visits', 'horseOwnerId', 'owner'],
    ['visits', 'teamId', null],
    ['visits', 'teamId', 'otherTeam'],
    ['users', 'teamId', TEAM_ID]
  ])('cannot query %s where %s is %s', (...filter) => expectDenied(getMember().listWhere(...filter)))

  test('loses access as soon as users.teamId is cleared', async () => {
    await rules.seed({ 'users/member': { ...TEAM_PRACTICE['users/member'], teamId: null } })

    await expectDenied(getMember().get('visits/visit'))
  })

  test('loses access as soon as the user document is deleted', async () => {
    await rules.seed({ 'users/member': null })

    await expectDenied(getMember().get('visits/visit'))
  })
})

describe.each(OUTSIDERS)('%s', (userId) => {
  test.each(TEAM_PATHS)('cannot read %s', (path) => expectDenied(rules.getClient(userId).get(path)))

  test.each(TEAM_COLLECTIONS)('cannot query %s by the team’s id', (collection) => (
    expectDenied(rules.getClient(userId).listWhere(collection, 'teamId', TEAM_ID))
  ))

  test('cannot read an unshared record through a null teamId', () => (
    expectDenied(rules.getClient(userId).listWhere('visits', 'teamId', null))
  ))
})

describe('a former member’s visit', () => {
  test.each(['formerMember', 'owner'])('stays readable by %s', (userId) => (
    expectAllowed(rules.getClient(userId).get('visits/formerMemberVisit'))
  ))

  test('stays readable by the horse’s owner after unsharing', async () => {
    await rules.seed({ 'visits/formerMemberVisit': { ...TEAM_PRACTICE['visits/formerMemberVisit'], teamId: null } })

    await expectAllowed(rules.getClient('owner').get('visits/formerMemberVisit'))
  })
})

describe('invitations', () => {
  test('the invitee queries those sent to their address', async () => {
    const { docs } = await rules.getClient('invitee').listWhere('teamInvites', 'email', 'invitee@example.com')

    expect(docs.map(({ id }) => id)).toEqual(['invitation'])
  })

  test.each(['formerMember', 'otherTeamMember', null])('%s cannot query the invitee’s address', (userId) => (
    expectDenied(rules.getClient(userId).listWhere('teamInvites', 'email', 'invitee@example.com'))
  ))
})

test.each(['teams', 'teamMembers', 'teamInvites', 'sharingJobs'])('an owner cannot list all %s', (collection) => (
  expectDenied(rules.getClient('owner').list(collection))
))
