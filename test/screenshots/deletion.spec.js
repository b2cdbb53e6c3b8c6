import { DAY_MS, HOUR_MS } from '#shared/limits.js'

import { SAMPLE_VOICE_NOTE } from '../../dev/sample-media/sample-media.js'
import { restartApp, setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { findSamplePhoto, getButton } from '../e2e/support/media.js'
import { addTeamWithSharedHorse } from '../e2e/support/teams.js'
import { captureScreen } from './support/capture-screen.js'

const RECENTLY_DELETED_PATH = '/settings/recently-deleted'

const getTimeHoursAgo = (hourCount) => Date.now() - hourCount * HOUR_MS

test('recently deleted', async ({ account, openDevice }) => {
  const horse = account.addHorse(account.addClient({ name: 'Hannah Pryce' }), { name: 'Biscuit' })
  const visit = account.addVisit(horse)
  account.addMedia(visit, findSamplePhoto('lateral'), { hoofPosition: 'LF', deletedAt: getTimeHoursAgo(1) })
  account.addMedia(visit, SAMPLE_VOICE_NOTE, { deletedAt: getTimeHoursAgo(6) })
  account.addVisit(horse, { startedAt: Date.now() - 42 * DAY_MS, workType: 'refit', deletedAt: getTimeHoursAgo(3) })
  const deletedAt = getTimeHoursAgo(2)
  const client = account.addClient({ name: 'Brook Riding School and Therapeutic Centre', deletedAt })
  account.addVisit(account.addHorse(client, { name: 'Monty', deletedAt }))
  account.addHorse(client, { name: 'Pepper', deletedAt: getTimeHoursAgo(4) })
  const page = await openDevice(account, { path: RECENTLY_DELETED_PATH })

  await expect(getButton(page, 'Restore Visit to Biscuit')).toBeVisible()
  await captureScreen(page, 'recently-deleted')

  await setControls(page, { isOffline: true, clockOffsetMs: 28 * DAY_MS })
  await restartApp(page, RECENTLY_DELETED_PATH)
  await expect(page.getByText('2 days left')).toBeVisible()
  await captureScreen(page, 'recently-deleted-offline')
})

test('nothing deleted', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: RECENTLY_DELETED_PATH })

  await expect(page.getByText('Nothing deleted')).toBeVisible()
  await captureScreen(page, 'recently-deleted-empty')
})

test('delete my data', async ({ account, openDevice }) => {
  addTeamWithSharedHorse(account)
  const page = await openDevice(account, { path: '/settings/delete-data' })
  await captureScreen(page, 'delete-data')

  await setControls(page, { isOffline: true })
  await captureScreen(page, 'delete-data-offline')
  await setControls(page, { isOffline: false })

  await page.context().route(/requestDeletion/, (route) => route.abort(), { times: 1 })
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await getButton(page, 'Delete everything').click()
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'delete-data-error')

  await getButton(page, 'Delete everything').click()
  await expect(page.getByText(/Your account is closed/)).toBeVisible()
  await captureScreen(page, 'delete-data-done')
})
