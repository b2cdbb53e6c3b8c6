import { selectFailedCount, selectPendingCount, selectQueueItems } from '#core/sync/selectors.js'
import { MINUTE_MS } from '#shared/limits.js'

import { advanceTime, runPendingWork, startPhone, useFakeTime } from '../../support/phones.js'

useFakeTime()

// attemptTimes holds the time of each push, in seconds since the edit.
async function startFailingPush () {
  const phone = await startPhone()
  const startTime = Date.now()
  const attemptTimes = []
  jest.spyOn(phone.services.remoteDatabase, 'runTransaction').mockImplementation(async () => {
    attemptTimes.push((Date.now() - startTime) / 1000)
    throw new Error('Connection reset')
  })
  await phone.editVisit({ notes: 'Trimmed' })
  return { phone, attemptTimes }
}

async function startRefusedPush () {
  const phone = await startPhone()
  phone.server.updateRecord('horses', 'horse-1', { ownerId: 'stranger' })
  await phone.editVisit({ notes: 'Trimmed' })
  return phone
}

test('retries after 5 seconds, 30 seconds, 2 minutes and then every 10 minutes', async () => {
  const { attemptTimes } = await startFailingPush()

  await advanceTime(25 * MINUTE_MS)

  expect(attemptTimes).toEqual([0, 5, 35, 155, 755, 1355])
})

test.each([
  ['reconnecting', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
  ['foregrounding', (phone) => phone.leaveAndReturn()],
  ['“Try now”', (phone) => phone.sync()]
])('%s retries at once', async (_, trigger) => {
  const { phone, attemptTimes } = await startFailingPush()

  await trigger(phone)
  await runPendingWork()

  expect(attemptTimes).toEqual([0, 0])
})

test('makes no attempt without a connection', async () => {
  const { phone, attemptTimes } = await startFailingPush()

  await phone.setOnline(false)
  await advanceTime(25 * MINUTE_MS)

  expect(attemptTimes).toEqual([0])
})

test('does not mark a connection failure as failed', async () => {
  const { phone } = await startFailingPush()

  expect(phone.select(selectQueueItems)).toMatchObject([{ recordId: 'visit-1', refusal: null }])
})

test('marks a refused record as failed, across a restart', async () => {
  const phone = await startRefusedPush()
  await phone.setOnline(false)

  const restarted = await phone.restart()

  expect(restarted.select(selectFailedCount)).toBe(1)
})

test('sends the records behind a refused one', async () => {
  const phone = await startRefusedPush()

  const client = await phone.create('clients', { name: 'Jo Marsh' })

  expect(phone.server.getRecord('clients', client.id)).not.toBeNull()
})

test('keeps retrying a refused record until it is accepted', async () => {
  const phone = await startRefusedPush()
  await advanceTime(60 * MINUTE_MS)

  phone.server.updateRecord('horses', 'horse-1', { ownerId: 'user-1' })
  await advanceTime(10 * MINUTE_MS)

  expect(phone.select(selectPendingCount)).toBe(0)
})
