import path from 'node:path'

import { DAY_MS } from '#shared/limits.js'

import { SAMPLE_MEDIA_DIRECTORY, SCREENSHOT_DIRECTORY } from '../../dev/paths.js'
import { restartApp } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { findSamplePhoto, getButton } from '../e2e/support/media.js'
import { addHorseWithThreeVisits, createLink, openLink, saveShare } from '../e2e/support/shares.js'
import { addBiscuit, WEEK_MS } from '../e2e/support/visits.js'
import { captureScreen } from './support/capture-screen.js'
import { LONG_HORSE_NAME } from './support/visit-records.js'

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView())

function addLaterChanges (account, visit) {
  const editedAt = visit.startedAt + DAY_MS
  visit.fieldVersions = { notes: { time: editedAt, deviceId: 'device-1' } }
  account.addAuditEntry(visit, { oldValue: 'Packed frog', newValue: visit.notes, at: editedAt })
  account.addMedia(visit, findSamplePhoto('solar'), {
    captureSource: 'library', addedLater: true, capturedAt: editedAt, uploadState: 'pending'
  })
}

test('share page', async ({ account, openDevice, context }) => {
  account.addTeam({ name: 'Carter Farriery' })
  const { visits, sharePath } = addHorseWithThreeVisits(account)
  addLaterChanges(account, visits[1])
  const app = await openDevice(account, { path: sharePath })
  await getButton(app, 'Choose media from 13 Jan 2026').click()
  await app.getByRole('checkbox', { name: /^Voice note/ }).click()
  await app.getByRole('switch', { name: 'Include notes' }).click()
  const url = await createLink(app)

  const page = await openLink(context, url)
  await captureScreen(page, 'share-page')
  await page.getByText('Edit history').click()
  await scrollToTop(page.getByText('Still uploading'))
  await captureScreen(page, 'share-page-later-changes')
  await scrollToTop(page.locator('video'))
  await captureScreen(page, 'share-page-video')
  await page.getByLabel('Check a file').setInputFiles(path.join(SAMPLE_MEDIA_DIRECTORY, 'bay-dorsal.jpg'))
  await expect(page.getByRole('status')).toContainText('exact match')
  await scrollToTop(page.getByText('Have a copy?'))
  await captureScreen(page, 'share-page-check')

  await page.setViewportSize({ width: 1280, height: 800 })
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, 'share-page.light.1280.png'), fullPage: true })
  await page.pdf({ path: path.join(SCREENSHOT_DIRECTORY, 'share-page.pdf'), format: 'A4' })

  await page.goto(`${url}x`)
  await captureScreen(page, 'share-page-unavailable')

  await restartApp(app, sharePath)
  await app.getByRole('radio', { name: 'Team' }).click()
  await page.goto(await createLink(app))
  await captureScreen(page, 'share-page-team-email')
  await page.getByLabel('Email').fill(`alex-${Date.now()}@example.com`)
  await getButton(page, 'Send code').click()
  await page.getByLabel('Code').fill('481907')
  await getButton(page, 'Open records').click()
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'share-page-team-code-error')
})

test('share page with 200 visits', async ({ account, page }) => {
  const horse = addBiscuit(account, { name: LONG_HORSE_NAME })
  const visits = Array.from({ length: 200 }, (_, index) => (
    account.addVisit(horse, { startedAt: Date.now() - (index + 1) * 3 * WEEK_MS, workType: 'trim' })
  ))
  const { url } = await saveShare(account, { visits, media: [] })

  await page.goto(`${url}?page=2`)
  await captureScreen(page, 'share-page-overflow')
})

test('share page after a server error', async ({ account, admin, page }) => {
  const visit = account.addVisit(addBiscuit(account))
  const { id, url } = await saveShare(account, { visits: [visit], media: [] })
  // A malformed document makes the function throw.
  await admin.firestore.doc(`shares/${id}`).update({ visitIds: null })

  await page.goto(url)
  await expect(page.getByRole('heading', { name: 'This page didn’t load' })).toBeVisible()
  await captureScreen(page, 'share-page-error')
})
