import path from 'node:path'

import { SAMPLE_MEDIA_DIRECTORY } from '../../dev/paths.js'
import { expect, test } from './support/fixtures.js'
import { findSamplePhoto, getButton } from './support/media.js'
import { addHorseWithThreeVisits, saveShare } from './support/shares.js'
import { addBiscuit, WEEK_MS } from './support/visits.js'

const LONG_SHARE_VISIT_COUNT = 150

function checkFile (page, fileName) {
  return page.getByLabel('Check a file').setInputFiles(path.join(SAMPLE_MEDIA_DIRECTORY, fileName))
}

async function openShortShare (page, account) {
  const { visits, photos, video } = addHorseWithThreeVisits(account)
  const { url } = await saveShare(account, { visits, media: [...photos, video] })
  await page.goto(url)
  return { photos }
}

// The only photo belongs to the last visit, which is not on the first page.
async function openLongShare (page, account) {
  const horse = addBiscuit(account)
  const visits = Array.from({ length: LONG_SHARE_VISIT_COUNT }, (_, index) => (
    account.addVisit(horse, { startedAt: Date.parse('2020-01-07T10:00Z') + index * WEEK_MS })
  ))
  const photo = account.addMedia(visits.at(-1), findSamplePhoto('dorsal'))
  const { url } = await saveShare(account, { visits, media: [photo] })
  await page.goto(url)
  await expect(page.getByText(/^Page 1 of/).first()).toBeVisible()
  return { photo }
}

test('share page: plays a video at quarter speed', async ({ page, account }) => {
  await openShortShare(page, account)

  await getButton(page, '0.25×').click()
  await page.locator('video').evaluate((video) => video.play())

  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 0.25)
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0)
})

test('share page: names the item that a file matches', async ({ page, account }) => {
  await openShortShare(page, account)

  await checkFile(page, 'bay-dorsal.jpg')

  await expect(page.getByRole('status').getByRole('link')).toHaveText('Photo · Right fore · front, Tue 2 Dec 2025')
})

test('share page: says that another file matches nothing', async ({ page, account }) => {
  await openShortShare(page, account)

  await checkFile(page, 'grey-dorsal.jpg')

  await expect(page.getByRole('status')).toContainText('grey-dorsal.jpg matches nothing here.')
})

test('share page: leads to a matching item on a later page', async ({ page, account }) => {
  const { photo } = await openLongShare(page, account)

  await checkFile(page, 'bay-dorsal.jpg')
  await page.getByRole('status').getByRole('link').click()

  await expect(page.locator('li:target')).toContainText(photo.sha256)
})

test('share page: prints every page of a long share, with its pictures loaded', async ({ page, account }) => {
  await page.addInitScript(() => {
    window.print = () => {
      const loadedImageCount = [...document.images].filter((image) => image.naturalWidth > 0).length
      window.printedContent = { visitCount: document.querySelectorAll('article').length, loadedImageCount }
    }
  })
  await openLongShare(page, account)

  await page.getByText('Print', { exact: true }).click()

  const printedContent = await (await page.waitForFunction(() => window.printedContent)).jsonValue()
  expect(printedContent).toEqual({ visitCount: LONG_SHARE_VISIT_COUNT, loadedImageCount: 1 })
})

test('share page: breaks no rule of its content security policy', async ({ page, account }) => {
  const consoleErrors = []
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()))
  await openShortShare(page, account)

  await page.locator('video').evaluate((video) => video.play())
  await checkFile(page, 'bay-dorsal.jpg')
  await expect(page.getByRole('status')).toContainText('exact match')

  expect(consoleErrors).toEqual([])
})

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('share page: shows the records and hides the file check', async ({ page, account }) => {
    const { photos } = await openShortShare(page, account)

    await expect(page.getByText(photos[2].sha256)).toBeVisible()
    await expect(page.getByText('Have a copy?')).toBeHidden()
  })
})
