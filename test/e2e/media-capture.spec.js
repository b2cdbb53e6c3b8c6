import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { MINUTE_MS } from '#shared/limits.js'

import { FAKE_TRANSCRIPT_TEXT } from '../../dev/functions/fake-transcriber.js'
import { SAMPLE_MEDIA_DIRECTORY } from '../../dev/paths.js'
import { restartApp, setControls, simulateIncomingCall } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { addOpenVisit, getButton, listServerMedia, pickFromLibrary, readStoredFile } from './support/media.js'

const getTile = (page, name) => page.getByRole('button', { name })

async function recordTwentySeconds (page) {
  await getButton(page, 'Voice').click()
  await expect(page.getByRole('timer')).toHaveText(/0:[2-5]\d/, { timeout: MINUTE_MS })
}

test('acceptance 3: a photo taken offline is pending, then uploads within a minute', async (
  { account, admin, openDevice }
) => {
  const { visit, visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: visitPath, controls: { isOffline: true } })

  await getButton(page, 'Photo').click()
  await getButton(page, 'Take photo').click()
  await expect(getButton(page, 'View 1 photo')).toBeVisible()
  await getButton(page, 'Close').click()
  await expect(getTile(page, 'Photo · Waiting to send')).toBeVisible()

  await setControls(page, { isOffline: false })

  await expect(getTile(page, 'Photo · Backed up')).toBeVisible({ timeout: MINUTE_MS })
  const [media] = await listServerMedia(admin, visit)
  const storedHash = createHash('sha256').update(await readStoredFile(admin, media)).digest('hex')
  expect(media).toMatchObject({ uploadState: 'done', sha256: storedHash })
})

test('acceptance 7: 20 s of speech is transcribed, and the text is editable', async (
  { account, admin, openDevice }
) => {
  const { visit, visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: visitPath })
  const transcriptField = page.getByRole('textbox', { name: 'Transcript' })

  await recordTwentySeconds(page)
  await getButton(page, 'Save').click()
  await expect(transcriptField).toHaveValue(FAKE_TRANSCRIPT_TEXT, { timeout: 2 * MINUTE_MS })
  await transcriptField.fill('Toe crack on the left fore.')
  await transcriptField.blur()

  const [media] = await listServerMedia(admin, visit)
  const readTranscript = async () => (await admin.firestore.doc(`transcripts/${media.id}`).get()).data()
  await expect.poll(readTranscript).toMatchObject({
    status: 'done', text: FAKE_TRANSCRIPT_TEXT, edited: true, editedText: 'Toe crack on the left fore.'
  })
})

test('acceptance 12: with the camera denied, a banner links to the settings', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: addOpenVisit(account).visitPath, controls: { isCameraDenied: true } })

  await getButton(page, 'Photo').click()
  await expect(page.getByText('Clinch isn’t allowed to use the camera')).toBeVisible()
  await getButton(page, 'Open settings').click()

  expect(await page.evaluate(() => window.systemRequests)).toMatchObject([{ type: 'openSettings' }])
})

test('a call 20 s into a voice note saves the 20 s', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: addOpenVisit(account).visitPath })
  await recordTwentySeconds(page)

  await simulateIncomingCall(page)

  await expect(page.getByRole('button', { name: /^Voice note · 0:[2-5]\d/ })).toBeVisible()
})

test('a call during a video saves what was filmed, and it plays', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: `${addOpenVisit(account).visitPath}/camera?mode=video` })
  await getButton(page, 'Start recording').click()
  await expect(page.getByRole('timer')).toHaveText(/2:([0-4]\d|5[0-6]) left/)

  await simulateIncomingCall(page)

  await getButton(page, 'View 1 video').click()
  await expect(getButton(page, 'Play')).toBeEnabled()
})

test('a photo whose save failed is saved at the next launch', async ({ account, openDevice }) => {
  const { visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: `${visitPath}/camera`, controls: { isStorageFailing: true } })
  await getButton(page, 'Take photo').click()
  await expect(page.getByRole('alert')).toContainText('Not saved yet: 1 photo')

  await setControls(page, { isStorageFailing: false })
  await restartApp(page, visitPath)

  await expect(getTile(page, /^Photo · /)).toHaveCount(1)
})

test('a corrupt library file is named, and the others are added', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: addOpenVisit(account).visitPath })
  const readSample = (name) => readFileSync(path.join(SAMPLE_MEDIA_DIRECTORY, name))

  await pickFromLibrary(page, [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') },
    { name: 'sole.jpg', mimeType: 'image/jpeg', buffer: readSample('bay-solar.jpg') },
    { name: 'walk.mp4', mimeType: 'video/mp4', buffer: readSample('walk-after.mp4') }
  ])

  await expect(page.getByRole('alert')).toHaveText('“broken.jpg” is damaged and can’t be opened.')
  await expect(getTile(page, /^Photo · /)).toHaveCount(1)
  await expect(getTile(page, /^Video · 0:06/)).toHaveCount(1)
})
