import { doc, writeBatch } from 'firebase/firestore'

import { addCreateTimes, expectAllowed, expectDenied, setUpRules } from './support/rules-environment.js'
import { AUDIT_ENTRY, FULL_VISIT_FIELDS, PRACTICE, VISIT } from './support/sample-documents.js'

const PRIVATE_FIELDS = { visitId: null, horseId: null, horseOwnerId: null, teamId: null }

const rules = setUpRules(PRACTICE)
const createEntry = (fields) => rules.getClient('owner').create('auditEntries/new', { ...AUDIT_ENTRY, ...fields })

test('an entry cannot be changed', () => (
  expectDenied(rules.getClient('owner').edit('auditEntries/auditEntry', { newValue: 'Lame' }))
))

test.each(['media', 'transcripts'])('an entry can describe %s of the visit', (recordType) => (
  expectAllowed(createEntry({ recordType, recordId: 'media' }))
))

describe.each([['clients', 'client'], ['horses', 'horse'], ['conditions', 'condition']])('an entry of %s', (
  recordType, recordId
) => {
  test('is allowed when private', () => expectAllowed(createEntry({ recordType, recordId, ...PRIVATE_FIELDS })))

  test('is refused under a visit, where a team could read it', () => (
    expectDenied(createEntry({ recordType, recordId }))
  ))
})

test.each([
  ['visitId', 'other'], ['horseOwnerId', 'stranger'], ['teamId', 'team'], ['recordId', 'none'], ['reason', 'other']
])('an entry is refused with %s %j', (field, value) => expectDenied(createEntry({ [field]: value })))

test('an entry of a visit cannot be private', () => expectDenied(createEntry(PRIVATE_FIELDS)))

test('an entry cannot describe another farrier’s visit', async () => {
  await rules.seed({ 'visits/visit': { ...VISIT, ownerId: 'stranger', authorId: 'stranger' } })

  await expectDenied(createEntry({}))
})

test('a fully populated new visit and 100 entries fit in one commit', () => {
  const { firestore } = rules.getClient('owner')
  const batch = writeBatch(firestore)
  batch.set(doc(firestore, 'visits/new'), addCreateTimes({ ...VISIT, ...FULL_VISIT_FIELDS }))
  for (let index = 0; index < 100; index++) {
    const entry = addCreateTimes({ ...AUDIT_ENTRY, recordId: 'new', visitId: 'new' })
    batch.set(doc(firestore, `auditEntries/entry${index}`), entry)
  }

  return expectAllowed(batch.commit())
})
