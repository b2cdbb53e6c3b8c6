import { selectUser } from '#core/auth/selectors.js'
import { readDeletedMedia } from '#core/records/commands.js'
import { selectHorseSummaries } from '#core/records/selectors.js'
import { selectPendingCount } from '#core/sync/selectors.js'
import { MINUTE_MS } from '#shared/limits.js'

import { advanceTime, startPhone, useFakeTime } from '../../support/phones.js'

useFakeTime()

const DAMAGED_TEXT = '{"visit-1":{"no'

// Lets the cursors settle first, so that only their reset can bring a record back.
async function restartWithDamage (phone, table) {
  await advanceTime(10 * MINUTE_MS)
  for (const key of phone.database.rows.keys()) {
    if (key.startsWith(`${table}/`)) phone.database.rows.set(key, DAMAGED_TEXT)
  }
  return phone.restart()
}

test('keeps an unreadable value aside', async () => {
  const phone = await restartWithDamage(await startPhone(), 'visits')

  const keptRows = [...phone.database.rows].filter(([key]) => key.startsWith('unreadable/'))
  expect(keptRows).toEqual([[expect.stringContaining('visits/horse-1/2027'), DAMAGED_TEXT]])
})

test('fetches unreadable visits again and counts them once', async () => {
  const phone = await restartWithDamage(await startPhone(), 'visits')

  expect(phone.getVisit()).toBeDefined()
  expect(phone.select(selectHorseSummaries)['horse-1'].visitCount).toBe(1)
})

test('rebuilds unreadable summaries without a connection', async () => {
  const phone = await restartWithDamage(await startPhone({ isOnline: false }), 'summaries')

  expect(phone.getVisit()).toBeDefined()
})

test('fetches an unreadable profile again', async () => {
  const phone = await restartWithDamage(await startPhone(), 'account')

  expect(phone.select(selectUser).displayName).toBe('Tom Reed')
})

test('rebuilds an unreadable index of deleted media', async () => {
  const phone = await startPhone()
  await phone.edit('media', await phone.capture(), { deletedAt: Date.now() })
  const restarted = await restartWithDamage(phone, 'deletedMedia')

  await restarted.run(readDeletedMedia())

  expect(await restarted.run(readDeletedMedia())).toHaveLength(1)
})

test('rebuilds an unreadable queue and sends its work', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.editVisit({ notes: 'Unsent' })
  await phone.capture()
  const restarted = await restartWithDamage(phone, 'queue')

  await restarted.setOnline(true)

  expect(phone.server.getRecord('visits', 'visit-1').notes).toBe('Unsent')
  expect(phone.server.getRecord('media', 'media-1').uploadState).toBe('done')
  expect(phone.server.listRecords('auditEntries')).toHaveLength(1)
  expect(restarted.select(selectPendingCount)).toBe(0)
})
