import { expectAllowed, expectDenied, setUpRules } from './support/rules-environment.js'
import { AUDIT_ENTRY, CLIENT, HORSE, MEDIA, PRACTICE, VISIT } from './support/sample-documents.js'

const TOMBSTONE = { ownerId: 'owner', horseId: 'horse', horseOwnerId: 'owner', teamId: null, purgedAt: 1 }

const rules = setUpRules({
  ...PRACTICE,
  'clients/strangerClient': { ...CLIENT, ownerId: 'stranger' },
  'clients/secondClient': CLIENT,
  'horses/secondHorse': HORSE
})

const create = (path, fields) => rules.getClient('owner').create(path, fields)
const edit = (path, changes) => rules.getClient('owner').edit(path, changes)

describe('a horse', () => {
  test('can move to another of the owner’s clients', () => (
    expectAllowed(edit('horses/horse', { clientId: 'secondClient' }))
  ))

  test('cannot move to a stranger’s client', () => expectDenied(edit('horses/horse', { clientId: 'strangerClient' })))

  test('cannot be created before its client', () => expectDenied(create('horses/new', { ...HORSE, clientId: 'none' })))
})

describe('a new visit', () => {
  test('cannot be put on a stranger’s horse', () => expectDenied(
    rules.getClient('stranger').create('visits/new', { ...VISIT, ownerId: 'stranger', authorId: 'stranger' })
  ))

  test.each([
    ['authorId', 'stranger'], ['horseOwnerId', 'stranger'], ['teamId', 'team'], ['horseId', 'none']
  ])('is refused with %s %j', (field, value) => expectDenied(create('visits/new', { ...VISIT, [field]: value })))

  test('is allowed on a soft-deleted horse', async () => {
    await rules.seed({ 'horses/horse': { ...HORSE, deletedAt: 1 } })

    await expectAllowed(create('visits/new', VISIT))
  })
})

describe('new media', () => {
  test.each([
    ['horseOwnerId', 'stranger'], ['teamId', 'team'], ['horseId', 'secondHorse'], ['visitId', 'none']
  ])('is refused with %s %j', (field, value) => expectDenied(create('media/new', { ...MEDIA, [field]: value })))

  test('cannot be put on another farrier’s visit to the owner’s horse', async () => {
    await rules.seed({ 'visits/visit': { ...VISIT, ownerId: 'stranger', authorId: 'stranger' } })

    await expectDenied(create('media/new', MEDIA))
  })
})

describe('a tombstone', () => {
  const TOMBSTONE_PATHS = ['clients/client', 'conditions/condition', 'horses/horse', 'visits/visit', 'media/media']

  test.each(TOMBSTONE_PATHS)('at %s is readable by its owner', async (path) => {
    await rules.seed({ [path]: TOMBSTONE })

    await expectAllowed(rules.getClient('owner').get(path))
  })

  test.each(TOMBSTONE_PATHS)('at %s cannot be replaced by its record', async (path) => {
    await rules.seed({ [path]: TOMBSTONE })

    await expectDenied(create(path, PRACTICE[path]))
  })

  test('cannot be given fields', async () => {
    await rules.seed({ 'conditions/condition': TOMBSTONE })

    await expectDenied(edit('conditions/condition', { label: 'Canker', fieldVersions: {} }))
  })

  test('cannot be made by the app', () => expectDenied(edit('visits/visit', { purgedAt: 1 })))

  test.each([
    ['clients/client', 'horses/new', HORSE],
    ['horses/horse', 'visits/new', VISIT],
    ['horses/horse', 'media/new', MEDIA],
    ['visits/visit', 'media/new', MEDIA],
    ['visits/visit', 'auditEntries/new', AUDIT_ENTRY]
  ])('at %s refuses the creation of %s', async (tombstonePath, path, fields) => {
    await rules.seed({ [tombstonePath]: TOMBSTONE })

    await expectDenied(create(path, fields))
  })

  test.each([
    ['clients/client', 'horses/horse', { name: 'Fern' }],
    ['horses/horse', 'visits/visit', { notes: 'Sound' }],
    ['visits/visit', 'media/media', { hoofPosition: 'LF' }],
    ['visits/visit', 'transcripts/media', { editedText: 'Right fore.', edited: true }]
  ])('at %s refuses an edit of %s', async (tombstonePath, path, changes) => {
    await rules.seed({ [tombstonePath]: TOMBSTONE })

    await expectDenied(edit(path, changes))
  })
})
