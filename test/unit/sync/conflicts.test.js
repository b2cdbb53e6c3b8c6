import { DAY_MS } from '#shared/limits.js'

import { advanceTime, createServer, loseResponse, startPhone, startTwoPhones, useFakeTime }
  from '../../support/phones.js'

useFakeTime()

async function listLosingValues (phone) {
  const { auditEntries } = await phone.readDetails()
  return auditEntries.filter(({ reason }) => reason === 'conflict').map(({ oldValue }) => oldValue)
}

async function editNotesOffline () {
  const [earlyPhone, latePhone] = await startTwoPhones({ isOnline: false })
  await earlyPhone.editVisit({ notes: 'Earlier text' })
  await advanceTime(1000)
  await latePhone.editVisit({ notes: 'Later text' })
  return { earlyPhone, latePhone }
}

describe.each([
  ['earlyPhone', 'latePhone'],
  ['latePhone', 'earlyPhone']
])('two phones edit the notes offline and %s reconnects first', (firstName, secondName) => {
  let phones

  beforeEach(async () => {
    const phonesByName = await editNotesOffline()
    phones = [phonesByName[firstName], phonesByName[secondName]]
    for (const phone of phones) await phone.setOnline(true)
    for (const phone of phones) await phone.sync()
  })

  test('both end with the later text', () => {
    expect(phones.map((phone) => phone.getVisit().notes)).toEqual(['Later text', 'Later text'])
  })

  test('both hold the other text in the history, once', async () => {
    for (const phone of phones) expect(await listLosingValues(phone)).toEqual(['Earlier text'])
  })
})

test('records a conflict once when the response of its push is lost', async () => {
  const { earlyPhone, latePhone } = await editNotesOffline()
  await latePhone.setOnline(true)
  loseResponse(earlyPhone.services.remoteDatabase, 'runTransaction')

  await earlyPhone.setOnline(true)
  await earlyPhone.sync()
  await latePhone.sync()

  expect(await listLosingValues(latePhone)).toEqual(['Earlier text'])
})

test('keeps every newer value when a phone that is weeks behind changes one field', async () => {
  const [stalePhone, currentPhone] = await startTwoPhones()
  await stalePhone.setOnline(false)
  await currentPhone.editVisit({ notes: 'Newer notes', tags: ['front'] })
  jest.setSystemTime(Date.now() + 21 * DAY_MS)

  await stalePhone.editVisit({ workType: 'trim' })
  await stalePhone.setOnline(true)

  const expected = { notes: 'Newer notes', tags: ['front'], workType: 'trim' }
  expect(stalePhone.server.getRecord('visits', 'visit-1')).toMatchObject(expected)
  expect(stalePhone.getVisit()).toMatchObject(expected)
})

test('lets an edit replace the value that it saw, on a phone whose clock is a day behind', async () => {
  const server = createServer()
  const phone = await startPhone({ server })
  await phone.editVisit({ notes: 'First' })
  const slowPhone = await startPhone({ server, clockOffsetMs: -DAY_MS })

  await slowPhone.editVisit({ notes: 'Correction' })
  await phone.sync()

  expect(phone.getVisit().notes).toBe('Correction')
})
