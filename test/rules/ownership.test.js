import { expectAllowed, expectDenied, setUpRules } from './support/rules-environment.js'
import { PRACTICE } from './support/sample-documents.js'

const rules = setUpRules(PRACTICE)

const OTHER_CALLERS = [['a stranger', 'stranger'], ['a signed-out caller', null]]

const VALID_CHANGES = {
  'clients/client': { name: 'Jo Hale' },
  'conditions/condition': { label: 'Canker' },
  'horses/horse': { name: 'Fern' },
  'visits/visit': { notes: 'Sound' },
  'media/media': { hoofPosition: 'LF' },
  'transcripts/media': { editedText: 'Right fore.', edited: true }
}

const SYNCED_PATHS = [...Object.keys(VALID_CHANGES), 'auditEntries/auditEntry']
const CREATABLE_PATHS = SYNCED_PATHS.filter((path) => path !== 'transcripts/media')

describe.each(SYNCED_PATHS)('reading %s', (path) => {
  const [collection] = path.split('/')

  test('the owner gets it', () => expectAllowed(rules.getClient('owner').get(path)))

  test('the owner queries by ownerId', () => (
    expectAllowed(rules.getClient('owner').listWhere(collection, 'ownerId', 'owner'))
  ))

  test('the owner cannot query without a scope', () => expectDenied(rules.getClient('owner').list(collection)))

  test('a signed-in user gets a missing document', () => expectAllowed(rules.getClient('owner').get(`${path}2`)))

  test('a signed-out caller cannot get a missing document', () => expectDenied(rules.getClient(null).get(`${path}2`)))

  test('a user without a team cannot query by a null teamId', () => (
    expectDenied(rules.getClient('stranger').listWhere(collection, 'teamId', null))
  ))

  test.each(OTHER_CALLERS)('%s cannot get it', (_, userId) => expectDenied(rules.getClient(userId).get(path)))

  test.each(OTHER_CALLERS)('%s cannot query by its owner', (_, userId) => (
    expectDenied(rules.getClient(userId).listWhere(collection, 'ownerId', 'owner'))
  ))
})

describe.each(['visits', 'media', 'transcripts', 'auditEntries'])('querying %s by horseOwnerId', (collection) => {
  test('is allowed to the horse’s owner', () => (
    expectAllowed(rules.getClient('owner').listWhere(collection, 'horseOwnerId', 'owner'))
  ))

  test.each(OTHER_CALLERS)('is denied to %s', (_, userId) => (
    expectDenied(rules.getClient(userId).listWhere(collection, 'horseOwnerId', 'owner'))
  ))
})

describe.each(CREATABLE_PATHS)('creating a document like %s', (path) => {
  const create = (userId, overrides) => rules.getClient(userId).create(`${path}2`, { ...PRACTICE[path], ...overrides })

  test('is allowed to the owner', () => expectAllowed(create('owner')))

  test.each(OTHER_CALLERS)('is denied to %s', (_, userId) => expectDenied(create(userId)))

  test('is denied with an unknown field', () => expectDenied(create('owner', { isPaid: true })))

  test.each(['receivedAt', 'syncedAt'])('is denied with a chosen %s', (field) => (
    expectDenied(create('owner', { [field]: new Date(0) }))
  ))

  test('is denied once the user document is gone', async () => {
    await rules.seed({ 'users/owner': null })

    await expectDenied(create('owner'))
  })
})

describe.each(Object.entries(VALID_CHANGES))('editing %s', (path, changes) => {
  const edit = (userId, overrides) => rules.getClient(userId).edit(path, { ...changes, ...overrides })

  test('is allowed to the owner', () => expectAllowed(edit('owner')))

  test.each(OTHER_CALLERS)('is denied to %s', (_, userId) => expectDenied(edit(userId)))

  test('is denied to a stranger who claims it', () => expectDenied(edit('stranger', { ownerId: 'stranger' })))

  test('is denied with an unknown field', () => expectDenied(edit('owner', { isPaid: true })))

  test('is denied without a new syncedAt', () => expectDenied(edit('owner', { syncedAt: new Date(0) })))

  test('is denied once the user document is gone', async () => {
    await rules.seed({ 'users/owner': null })

    await expectDenied(edit('owner'))
  })
})

test.each(SYNCED_PATHS)('the owner cannot delete %s', (path) => expectDenied(rules.getClient('owner').delete(path)))
