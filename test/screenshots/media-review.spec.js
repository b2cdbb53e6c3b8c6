import { getMediaGroupKey } from '#core/storage/group-keys.js'

import { SAMPLE_VIDEOS, SAMPLE_VOICE_NOTE } from '../../dev/sample-media/sample-media.js'
import { restartApp, setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { addHorseWithTwoVideos, addOpenVisit, dragAcross, findSamplePhoto, getButton } from '../e2e/support/media.js'
import { addTeamWithSharedHorse } from '../e2e/support/teams.js'
import { captureScreen } from './support/capture-screen.js'

const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click()

// Every later download reports this progress and never finishes.
function holdDownloadsAt (page, fraction) {
  return page.evaluate((heldFraction) => {
    window.preview.services.files.download = (url, uri, { onProgress }) => new Promise(() => onProgress(heldFraction))
  }, fraction)
}

// From the next launch, a read of the key from the phone's database never finishes.
function holdDatabaseRead (page, key) {
  return page.addInitScript((heldKey) => {
    const { prototype } = window.IDBObjectStore
    const { get } = prototype
    prototype.get = function (query) {
      return query === heldKey ? new Promise(() => {}) : get.call(this, query)
    }
  }, key)
}

test('viewer', async ({ account, openDevice }) => {
  const { visit, visitPath } = addOpenVisit(account, { name: 'Ballyvaughan Midnight Serenade of the Western Isles' })
  const samples = [findSamplePhoto('lateral'), SAMPLE_VIDEOS[1], SAMPLE_VOICE_NOTE, findSamplePhoto('solar')]
  const [photo] = samples.map((sample, index) => account.addMedia(visit, sample, {
    capturedAt: Date.now() - index * 1000, hoofPosition: sample.fields.hoofView ? 'LF' : null
  }))
  const page = await openDevice(account, { path: `${visitPath}/media/${photo.id}` })

  await expect(page.getByRole('img', { name: /^Photo/ }).locator('img')).toHaveCount(2)
  await captureScreen(page, 'viewer-photo')
  await page.getByRole('button', { name: /Backed up/ }).click()
  await expect(page.getByText(photo.sha256)).toBeVisible()
  await captureScreen(page, 'viewer-details')
  await getButton(page, 'Close').last().click()
  await getButton(page, 'Label').click()
  await captureScreen(page, 'viewer-label')
  await getButton(page, 'Done').click()

  await getButton(page, 'Next').click()
  await getButton(page, 'Next frame').click()
  await captureScreen(page, 'viewer-video')
  await getButton(page, 'Next').click()
  await expect(getButton(page, 'Play')).toBeEnabled()
  await captureScreen(page, 'viewer-voice-note')

  await setControls(page, { isOffline: true })
  await getButton(page, 'Next').click()
  await expect(page.getByText('The original needs signal')).toBeVisible()
  await captureScreen(page, 'viewer-offline')
})

test('viewer of a teammate’s media', async ({ account, openDevice }) => {
  const { apprentice, horse } = addTeamWithSharedHorse(account)
  const visit = apprentice.addVisit(horse)
  const photo = apprentice.addMedia(visit, findSamplePhoto('lateral'), { hoofPosition: 'LF' })
  apprentice.addMedia(visit, SAMPLE_VIDEOS[1], { capturedAt: visit.startedAt })
  await apprentice.save()
  const path = `/horses/${horse.id}/visits/${visit.id}/media/${photo.id}`
  const page = await openDevice(account, { path })

  await expect(page.getByRole('img', { name: /^Photo/ }).locator('img')).toHaveCount(2)
  await captureScreen(page, 'viewer-read-only')

  await holdDownloadsAt(page, 0.4)
  await getButton(page, 'Next').click()
  await expect(page.getByText('Downloading · 40%')).toBeVisible()
  await captureScreen(page, 'viewer-downloading')

  await holdDatabaseRead(page, getMediaGroupKey(visit.id))
  await restartApp(page, path)
  await expect(page.getByRole('heading', { name: horse.name })).toBeVisible()
  await captureScreen(page, 'viewer-loading')
})

test('annotate', async ({ account, openDevice }) => {
  const { visit, visitPath } = addOpenVisit(account)
  const photo = account.addMedia(visit, findSamplePhoto('lateral'), { hoofPosition: 'LF' })
  const page = await openDevice(account, { path: `${visitPath}/media/${photo.id}/annotate` })
  const canvas = page.getByRole('img', { name: 'Photo to mark up' })

  await chooseOption(page, 'Circle')
  await dragAcross(canvas, [0.57, 0.72], [0.75, 0.72])
  await chooseOption(page, 'Arrow')
  await dragAcross(canvas, [0.85, 0.42], [0.74, 0.61])
  await chooseOption(page, 'White')
  await chooseOption(page, 'Text')
  await dragAcross(canvas, [0.85, 0.35])
  await page.getByRole('textbox', { name: 'Text' }).fill('Low heel')
  await captureScreen(page, 'annotate-text')
  await getButton(page, 'Add to photo').click()
  await chooseOption(page, 'Yellow')
  await chooseOption(page, 'Angle')
  await dragAcross(canvas, [0.165, 0.85], [0.43, 0.35])
  await captureScreen(page, 'annotate')

  await getButton(page, 'Save a copy').click()
  await page.getByRole('button', { name: /^Marked-up photo/ }).click()
  await expect(page.getByRole('img', { name: /^Marked-up photo/ }).locator('img')).toHaveCount(2)
  await captureScreen(page, 'annotate-copy')
})

test('compare', async ({ account, openDevice }) => {
  const { visit, comparePath } = addHorseWithTwoVideos(account)
  account.addMedia(visit, SAMPLE_VIDEOS[0], { capturedAt: visit.startedAt })
  const page = await openDevice(account, { path: comparePath })

  await page.getByRole('checkbox').first().click()
  await page.getByRole('checkbox').last().click()
  await captureScreen(page, 'compare-picker')
  await getButton(page, 'Compare').click()
  await expect(getButton(page, 'Play')).toBeEnabled()
  await dragAcross(page.getByRole('slider', { name: 'Later video: offset' }), [0.3, 0.5])
  await dragAcross(page.getByRole('slider', { name: 'Position' }), [0.3, 0.5])
  await chooseOption(page, '0.25×')
  await captureScreen(page, 'compare-stacked')
  await getButton(page, 'Show side by side').click()
  await captureScreen(page, 'compare-side-by-side')
})

test('compare with no videos', async ({ account, openDevice }) => {
  const { horse } = addOpenVisit(account)
  const page = await openDevice(account, { path: `/horses/${horse.id}/compare` })

  await expect(page.getByText('No videos yet')).toBeVisible()
  await captureScreen(page, 'compare-empty')
})

test('storage', async ({ account, openDevice }) => {
  const { visit, visitPath } = addOpenVisit(account)
  account.addMedia(visit, findSamplePhoto('lateral'), { capturedAt: visit.startedAt })
  const video = account.addMedia(visit, SAMPLE_VIDEOS[1])
  const page = await openDevice(account, { path: `${visitPath}/media/${video.id}` })
  await expect(getButton(page, 'Play')).toBeEnabled()
  await getButton(page, 'Next').click()
  await expect(page.getByRole('img', { name: /^Photo/ }).locator('img')).toHaveCount(2)

  await restartApp(page, '/settings/storage')
  await expect(getButton(page, 'Free up space')).toBeEnabled()
  await captureScreen(page, 'storage')
})
