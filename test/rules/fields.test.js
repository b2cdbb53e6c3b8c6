import { deleteField } from 'firebase/firestore'

import * as limits from '#shared/limits.js'

import { expectAllowed, expectDenied, setUpRules } from './support/rules-environment.js'
import { FULL_VISIT_FIELDS, HORSE, MEDIA, PRACTICE, TRANSCRIPT, USER, VISIT } from './support/sample-documents.js'

const rules = setUpRules(PRACTICE)
const create = (path, fields) => rules.getClient('owner').create(path, fields)
const edit = (path, changes) => rules.getClient('owner').edit(path, changes)

const COMMON_FIELDS = ['ownerId', 'receivedAt', 'createdAt']
const LINEAGE_FIELDS = ['horseId', 'horseOwnerId', 'teamId']

describe.each([
  ['clients/client', COMMON_FIELDS],
  ['conditions/condition', COMMON_FIELDS],
  ['horses/horse', [...COMMON_FIELDS, 'teamId', 'sharedWithTeam']],
  ['visits/visit', [...COMMON_FIELDS, ...LINEAGE_FIELDS, 'authorId', 'clientId', 'startedAt', 'utcOffsetMinutes']],
  ['media/media', [
    ...COMMON_FIELDS, ...LINEAGE_FIELDS, 'visitId', 'kind', 'capturedAt', 'sha256', 'byteSize', 'captureSource',
    'addedLater', 'contentType', 'sourceMediaId', 'remoteKey', 'thumbnailKey', 'uploadState', 'verifiedAt'
  ]],
  ['transcripts/media', ['ownerId', 'receivedAt', ...LINEAGE_FIELDS, 'mediaId', 'visitId', 'text', 'status']]
])('on %s the owner cannot change', (path, fields) => {
  test.each(fields)('%s', (field) => expectDenied(edit(path, { [field]: 'changed' })))
})

describe('a new document cannot set a server-only field', () => {
  test.each([['teamId', 'team'], ['sharedWithTeam', true]])('a horse’s %s', (field, value) => (
    expectDenied(create('horses/new', { ...HORSE, [field]: value }))
  ))

  test.each([
    ['remoteKey', 'owner/new/original'], ['thumbnailKey', 'owner/new/thumbnail'], ['uploadState', 'done'],
    ['verifiedAt', 1]
  ])('media’s %s', (field, value) => expectDenied(create('media/new', { ...MEDIA, [field]: value })))

  test('a transcript’s text and status', () => expectDenied(create('transcripts/new', TRANSCRIPT)))
})

describe.each([
  ['clients/client', 'name', limits.MAX_CLIENT_NAME_LENGTH],
  ['clients/client', 'phone', limits.MAX_PHONE_LENGTH],
  ['clients/client', 'email', limits.MAX_EMAIL_LENGTH],
  ['clients/client', 'location', limits.MAX_LOCATION_LENGTH],
  ['clients/client', 'notes', limits.MAX_NOTES_LENGTH],
  ['conditions/condition', 'label', limits.MAX_LABEL_LENGTH],
  ['horses/horse', 'name', limits.MAX_HORSE_NAME_LENGTH],
  ['horses/horse', 'breed', limits.MAX_LABEL_LENGTH],
  ['horses/horse', 'handlingNotes', limits.MAX_HANDLING_NOTES_LENGTH],
  ['horses/horse', 'clientName', limits.MAX_CLIENT_NAME_LENGTH],
  ['horses/horse', 'yardName', limits.MAX_LOCATION_LENGTH],
  ['visits/visit', 'notes', limits.MAX_NOTES_LENGTH],
  ['visits/visit', 'lfShoeType', limits.MAX_LABEL_LENGTH],
  ['transcripts/media', 'editedText', limits.MAX_TRANSCRIPT_LENGTH]
])('on %s, %s', (path, field, maxLength) => {
  test(`accepts ${maxLength} accented characters`, () => expectAllowed(edit(path, { [field]: 'é'.repeat(maxLength) })))

  test(`accepts ${maxLength} emoji, as the schema does`, () => (
    expectAllowed(edit(path, { [field]: '🐴'.repeat(maxLength) }))
  ))

  test('refuses one character more', () => expectDenied(edit(path, { [field]: 'a'.repeat(maxLength + 1) })))
})

// An id becomes part of a bucket key and of a file name.
test.each(['..\\other\\media', 'a?b', 'a'.repeat(129)])('a new document is refused with the id %s', (id) => (
  expectDenied(create(`media/${id}`, MEDIA))
))

test('text with emoji is refused past its limit', () => (
  expectDenied(edit('clients/client', { name: '🐴'.repeat(limits.MAX_CLIENT_NAME_LENGTH + 1) }))
))

test('a client’s name cannot be empty', () => expectDenied(edit('clients/client', { name: '' })))

test('a field cannot be removed', () => expectDenied(edit('visits/visit', { deletedAt: deleteField() })))

test('a new document cannot omit a field', () => {
  const { deletedAt, ...incompleteVisit } = VISIT

  return expectDenied(create('visits/new', incompleteVisit))
})

test.each([
  ['contentType', 'text/html'], ['sha256', 'not a hash'], ['byteSize', 0], ['byteSize', limits.MAX_MEDIA_BYTE_SIZE + 1]
])('new media is refused with %s %j', (field, value) => expectDenied(create('media/new', { ...MEDIA, [field]: value })))

describe('a fully populated visit', () => {
  const fieldVersions = Object.fromEntries(
    Object.keys(FULL_VISIT_FIELDS).map((field) => [field, { time: 1, deviceId: 'device' }])
  )

  test('can be created', () => expectAllowed(create('visits/new', { ...VISIT, ...FULL_VISIT_FIELDS, fieldVersions })))

  test('can be written as one edit', () => expectAllowed(edit('visits/visit', { ...FULL_VISIT_FIELDS, fieldVersions })))

  // The longest path through the rules, which may evaluate 1,000 expressions.
  test('can be created on a teammate’s horse with every text in emoji', async () => {
    const lineage = { horseOwnerId: 'stranger', teamId: 'team' }
    const emojiFields = Object.fromEntries(
      ['notes', 'horseName', 'authorName', 'lfShoeType', 'rfShoeType', 'lhShoeType', 'rhShoeType']
        .map((field) => [field, '🐴'.repeat(FULL_VISIT_FIELDS[field].length)])
    )
    await rules.seed({
      'users/owner': { ...USER, teamId: 'team' }, 'horses/horse': { ...HORSE, ownerId: 'stranger', teamId: 'team' }
    })

    await expectAllowed(create('visits/new', { ...VISIT, ...FULL_VISIT_FIELDS, ...emojiFields, ...lineage }))
  })
})
