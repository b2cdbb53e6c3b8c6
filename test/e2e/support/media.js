// Sample records and player probes for the media tests and screenshots.

import { buffer } from 'node:stream/consumers'

import { DAY_MS, MINUTE_MS } from '#shared/limits.js'
import { getMediaKey } from '#shared/media-files.js'

import { SAMPLE_PHOTOS, SAMPLE_VIDEOS } from '../../../dev/sample-media/sample-media.js'

export function findSamplePhoto (hoofView, coat = 'bay') {
  return SAMPLE_PHOTOS.find((photo) => photo.coat === coat && photo.fields.hoofView === hoofView)
}

// Returns { horse, visit, visitPath }.
export function addOpenVisit (account, horseFields) {
  const client = account.addClient({ name: 'Hannah Pryce', location: 'Oak Farm' })
  const horse = account.addHorse(client, { name: 'Biscuit', ...horseFields })
  const visit = account.addVisit(horse, { startedAt: Date.now() - 20 * MINUTE_MS, endedAt: null })
  return { horse, visit, visitPath: `/horses/${horse.id}/visits/${visit.id}` }
}

// A horse with a 4 s video at 30 fps from twelve weeks ago, and a 6 s video at 60 fps from today.
export function addHorseWithTwoVideos (account) {
  const { horse, visit } = addOpenVisit(account)
  account.addMedia(account.addVisit(horse, { startedAt: visit.startedAt - 84 * DAY_MS }), SAMPLE_VIDEOS[0])
  account.addMedia(visit, SAMPLE_VIDEOS[1])
  return { horse, visit, comparePath: `/horses/${horse.id}/compare` }
}

export function getButton (page, name) {
  return page.getByRole('button', { name, exact: true })
}

// Reads every player at one instant.
export function readPlayers (page) {
  return page.getByTestId('top-page').locator('video').evaluateAll((videos) => videos.map((video) => (
    { timeMs: video.currentTime * 1000, isPaused: video.paused, now: performance.now() }
  )))
}

// Drags through points, each [x, y] as fractions of the element's box.
export async function dragAcross (locator, ...points) {
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  const { mouse } = locator.page()
  const [start, ...rest] = points.map((point) => [x + point[0] * width, y + point[1] * height])
  await mouse.move(...start)
  await mouse.down()
  for (const point of rest) await mouse.move(...point, { steps: 8 })
  await mouse.up()
}

export async function listServerMedia (admin, visit) {
  const snapshot = await admin.firestore.collection('media').where('visitId', '==', visit.id).get()
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }))
}

export async function readStoredFile (admin, media, variant = 'original') {
  return buffer(await admin.objectStore.readObject(getMediaKey(media, variant)))
}

export async function pickFromLibrary (page, files) {
  const chooserPromise = page.waitForEvent('filechooser')
  await getButton(page, 'Library').click()
  await (await chooserPromise).setFiles(files)
}
