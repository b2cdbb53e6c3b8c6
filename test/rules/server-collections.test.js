import { expectAllowed, expectDenied, setUpRules } from './support/rules-environment.js'
import { USER } from './support/sample-documents.js'

const OTHER_CALLERS = [['a stranger', 'stranger'], ['a signed-out caller', null]]
const ALL_CALLERS = [['the owner', 'owner'], ...OTHER_CALLERS]

const SERVER_DOCUMENTS = {
  'shares/share': { ownerId: 'owner', token: 'token', revokedAt: 1 },
  'deletionRequests/owner': { userId: 'owner', status: 'requested' },
  'signInCodes/code': { ownerId: 'owner', failureCount: 5 },
  'rateLimits/limit': { ownerId: 'owner', count: 5 },
  'sharingJobs/job': { ownerId: 'owner' },
  'subscriptions/owner': { ownerId: 'owner' }
}

const rules = setUpRules({ 'users/owner': USER, 'users/stranger': USER, ...SERVER_DOCUMENTS })
const getOwner = () => rules.getClient('owner')

describe.each(['users/owner', 'shares/share', 'deletionRequests/owner'])('%s', (path) => {
  test('is readable by the owner', () => expectAllowed(getOwner().get(path)))

  test.each(OTHER_CALLERS)('is not readable by %s', (_, userId) => expectDenied(rules.getClient(userId).get(path)))

  test('cannot be listed', () => expectDenied(getOwner().list(path.split('/')[0])))
})

describe.each(['signInCodes/code', 'rateLimits/limit', 'sharingJobs/job', 'subscriptions/owner'])('%s', (path) => {
  test.each(ALL_CALLERS)('is not readable by %s', (_, userId) => expectDenied(rules.getClient(userId).get(path)))
})

describe.each(Object.entries(SERVER_DOCUMENTS))('%s', (path, fields) => {
  test.each(ALL_CALLERS)('cannot be created by %s', async (_, userId) => {
    await rules.seed({ [path]: null })

    await expectDenied(rules.getClient(userId).create(path, fields))
  })

  test.each(ALL_CALLERS)('cannot be changed by %s', (_, userId) => (
    expectDenied(rules.getClient(userId).edit(path, { revokedAt: null }))
  ))

  test('cannot be deleted by the owner', () => expectDenied(getOwner().delete(path)))
})

describe('a user', () => {
  test('changes their displayName', () => expectAllowed(getOwner().update('users/owner', { displayName: 'Sam Hale' })))

  test.each([
    ['displayName', ''], ['displayName', 'a'.repeat(81)], ['email', 'other@example.com'], ['teamId', 'team'],
    ['createdAt', 0], ['role', 'owner'], ['isPaid', true]
  ])('cannot set %s to %j', (field, value) => expectDenied(getOwner().update('users/owner', { [field]: value })))

  test.each(OTHER_CALLERS)('cannot be renamed by %s', (_, userId) => (
    expectDenied(rules.getClient(userId).update('users/owner', { displayName: 'Sam Hale' }))
  ))

  test('cannot delete their user document', () => expectDenied(getOwner().delete('users/owner')))

  test('cannot recreate their user document', async () => {
    await rules.seed({ 'users/owner': null })

    await expectDenied(getOwner().set('users/owner', USER))
  })

  test('reads their deletion request after their user document is gone', async () => {
    await rules.seed({ 'users/owner': null })

    await expectAllowed(getOwner().get('deletionRequests/owner'))
  })

  test('queries their shares', () => expectAllowed(getOwner().listWhere('shares', 'ownerId', 'owner')))

  test('cannot find a share by its token', () => (
    expectDenied(rules.getClient('stranger').listWhere('shares', 'token', 'token'))
  ))
})
