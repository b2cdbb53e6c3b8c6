import { DAY_MS } from '#shared/limits.js'

import { SAMPLE_VIDEOS, SAMPLE_VOICE_NOTE } from '../../dev/sample-media/sample-media.js'
import { restartApp, setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { addOpenVisit, findSamplePhoto, getButton, pickFromLibrary } from '../e2e/support/media.js'
import { captureScreen } from './support/capture-screen.js'

test('camera', async ({ account, openDevice }) => {
  const { horse, visit, visitPath } = addOpenVisit(account)
  const earlierVisit = account.addVisit(horse, { startedAt: visit.startedAt - 42 * DAY_MS })
  account.addMedia(earlierVisit, findSamplePhoto('lateral'), { hoofPosition: 'LF' })
  account.addMedia(visit, findSamplePhoto('solar'), { hoofPosition: 'LF' })
  const page = await openDevice(account, { path: `${visitPath}/camera` })

  await page.getByRole('radio', { name: 'Left fore' }).click()
  await page.getByRole('radio', { name: 'Side' }).click()
  await expect(page.getByText(/^Overlay:/)).toBeVisible()
  await captureScreen(page, 'camera-photo')

  await setControls(page, { isStorageFailing: true })
  await getButton(page, 'Take photo').click()
  await expect(page.getByRole('alert')).toContainText('Not saved yet')
  await captureScreen(page, 'camera-save-failed')
  await setControls(page, { isStorageFailing: false })
  await getButton(page, 'Try again').click()

  await getButton(page, 'Switch to video').click()
  await getButton(page, 'Start recording').click()
  await expect(page.getByRole('timer')).toContainText('2:5')
  await captureScreen(page, 'camera-recording')
})

test('recorder', async ({ account, openDevice }) => {
  const { visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: `${visitPath}/voice-note`, controls: { isOffline: true } })

  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-4]/)
  await captureScreen(page, 'recorder')
  await getButton(page, 'Pause').click()
  await getButton(page, 'Close').click()
  await expect(page.getByText('Discard this voice note?')).toBeVisible()
  await captureScreen(page, 'recorder-discard')
})

test('recorder with the microphone denied', async ({ account, openDevice }) => {
  const { visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { controls: { isMicrophoneDenied: true } })

  await restartApp(page, `${visitPath}/voice-note`)
  await expect(getButton(page, 'Open settings')).toBeVisible()
  await captureScreen(page, 'recorder-denied')
})

test('capture problems on a visit', async ({ account, openDevice }) => {
  const { visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: visitPath, controls: { isCameraDenied: true } })

  await getButton(page, 'Photo').click()
  await expect(getButton(page, 'Open settings')).toBeVisible()
  await captureScreen(page, 'capture-camera-denied')

  await setControls(page, { isStorageFull: true })
  await getButton(page, 'Voice').click()
  await expect(getButton(page, 'Free up space')).toBeVisible()
  await captureScreen(page, 'capture-storage-full')

  await setControls(page, { isStorageFull: false })
  await pickFromLibrary(page, [
    { name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    { name: 'IMG_2042.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(0) }
  ])
  await expect(page.getByRole('alert')).toContainText('IMG_2042.mp4')
  await captureScreen(page, 'capture-library-refused')
})

test('media and voice notes on a visit', async ({ account, openDevice }) => {
  const { visit, visitPath } = addOpenVisit(account)
  account.addMedia(visit, findSamplePhoto('lateral'), { hoofPosition: 'LF' })
  account.addMedia(visit, SAMPLE_VIDEOS[0], { addedLater: true })
  account.addMedia(visit, SAMPLE_VOICE_NOTE)
  account.addMedia(visit, { ...SAMPLE_VOICE_NOTE, transcriptFields: { status: 'failed', text: '' } })
  account.addMedia(visit, { ...SAMPLE_VOICE_NOTE, text: null })
  const page = await openDevice(account, { path: visitPath, controls: { uploads: 'failing' } })

  await getButton(page, 'Photo').click()
  await getButton(page, 'Take photo').click()
  await expect(getButton(page, 'View 2 photos · 1 video')).toBeVisible()
  await getButton(page, 'Close').click()
  await page.getByRole('heading', { name: 'Media' }).evaluate((heading) => heading.scrollIntoView())
  await captureScreen(page, 'visit-media')
})
