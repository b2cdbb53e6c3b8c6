import { DAY_MS } from '#shared/limits.js'

import { restartApp, setControls, signIn } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { getButton } from '../e2e/support/media.js'
import { addBiscuit, getHeading, getTopPage } from '../e2e/support/visits.js'
import { captureScreen } from './support/capture-screen.js'
import {
  addWorkingDay, LONG_CLIENT_NAME, LONG_HORSE_NAME, MANY_TAGS, NOW, openDeviceAtNow, parseTime
} from './support/visit-records.js'

test('today and pick horse on a working day', async ({ account, openDevice }) => {
  addWorkingDay(account)
  const page = await openDeviceAtNow(openDevice, account)
  await expect(getTopPage(page).locator('img')).toHaveCount(3)
  await captureScreen(page, 'today')

  await getButton(page, 'New visit').click()
  await expect(getHeading(page, 'At Oak Farm')).toBeVisible()
  await captureScreen(page, 'pick-horse')
  await page.getByRole('searchbox').fill('Dobbin')
  await expect(getHeading(page, 'No match')).toBeVisible()
  await captureScreen(page, 'pick-horse-no-match')

  await setControls(page, { isOffline: true })
  await page.getByRole('searchbox').fill('Pepper')
  await page.getByRole('button', { name: /^Pepper/ }).click()
  await expect(page.getByText('Visit started')).toBeVisible()
  await captureScreen(page, 'visit-new')

  await setControls(page, { clockOffsetMs: NOW + 2.1 * DAY_MS - Date.now() })
  await restartApp(page)
  await expect(page.getByText('hasn’t been sent')).toBeVisible()
  await captureScreen(page, 'today-unsent')
})

test('today and pick horse with no records', async ({ account, openDevice }) => {
  const page = await openDevice(account, { controls: { isOffline: true } })
  await expect(getHeading(page, 'Add your first client')).toBeVisible()
  await captureScreen(page, 'today-first-run')

  await restartApp(page, '/pick-horse')
  await expect(getHeading(page, 'No horses yet')).toBeVisible()
  await captureScreen(page, 'pick-horse-empty')
})

test('today with no visits and nothing due', async ({ account, openDevice }) => {
  addBiscuit(account)
  const page = await openDevice(account)
  await expect(getHeading(page, 'No visits yet today')).toBeVisible()
  await captureScreen(page, 'today-empty')
})

test('today while a new phone fetches its records', async ({ account, openDevice }) => {
  addBiscuit(account)
  await account.save()
  const page = await openDevice(null)
  // The query for visits gets no answer, which holds the restore partway.
  await page.route(/runQuery/, (route) => route.request().postData()?.includes('"visits"') || route.continue())
  await Promise.all([signIn(page, account.user), getButton(page, 'Start without waiting').click()])
  await expect(getButton(page, 'New visit')).toBeVisible()
  await captureScreen(page, 'today-restoring')
})

test('today with long names', async ({ account, openDevice }) => {
  const client = account.addClient({ name: LONG_CLIENT_NAME, location: 'Upper Llanfihangel-yng-Ngwynfa Livery' })
  const addHorse = (fields) => account.addHorse(client, { name: LONG_HORSE_NAME, ...fields })
  account.addVisit(addHorse(), { startedAt: parseTime('2027-01-12T08:01'), endedAt: null })
  account.addVisit(addHorse(), {
    startedAt: parseTime('2027-01-12T07:00'),
    workPerformedOn: '2027-01-11',
    tags: MANY_TAGS,
    lfConditionIds: ['whiteLineDisease']
  })
  addHorse({ lastShodOn: '2026-09-01' })
  const page = await openDeviceAtNow(openDevice, account)
  await expect(page.getByText('weeks overdue')).toBeVisible()
  await captureScreen(page, 'today-overflow')
})
