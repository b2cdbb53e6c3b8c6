import { readFileSync } from 'node:fs'
import { setImmediate as flushPromises } from 'node:timers/promises'

import { discardCapture, getMissingByteSize, retryFailedCaptures, saveCapture } from '#core/media/capture-commands.js'
import { deleteMedia } from '#core/media/commands.js'
import { selectFailedCaptures } from '#core/media/selectors.js'
import { loadVisitDetails } from '#core/records/commands.js'
import { selectVisit, selectVisitMedia } from '#core/records/selectors.js'
import { selectUploadState } from '#core/sync/selectors.js'
import { HOUR_MS } from '#shared/limits.js'

import { createMediaServices, getLocalUri, VIDEO_FIELDS, writeTemporaryFile } from '../../support/media-fixtures.js'
import { hashBytes } from '../../support/memory-files.js'
import { DEFAULT_TIME } from '../../support/record-builders.js'
import { closeStores, startStore } from '../../support/test-store.js'

const PHOTO_FIELDS = { kind: 'photo', captureSource: 'camera', contentType: 'image/jpeg' }
const CAMERA_VIDEO_FIELDS = { ...VIDEO_FIELDS, captureSource: 'camera' }

afterEach(closeStores)

const startOffline = async (options) => startStore(await createMediaServices({ isOnline: false, ...options }))
const getDatabase = (app) => app.services.openDatabase('clinch-user-1')

async function captureFile (app, { content = '8000x6000', fields = PHOTO_FIELDS } = {}) {
  const uri = await writeTemporaryFile(app.services, content)
  return app.dispatch(saveCapture({ visit: app.select(selectVisit, 'horse-1', 'visit-1'), uri, fields }))
}

async function captureWithFailedWrite (app) {
  getDatabase(app).writeError = new Error('Disk full')
  await captureFile(app)
  getDatabase(app).writeError = null
}

// Resolves once the staged captures have been recovered: the in-memory services wait only for promises.
async function relaunchApp (app) {
  app.store.close()
  const relaunchedApp = await startStore(app.services)
  await relaunchedApp.dispatch(loadVisitDetails(['visit-1']))
  await flushPromises()
  return relaunchedApp
}

const listRecoveredMedia = async (app) => (await relaunchApp(app)).select(selectVisitMedia, 'visit-1')

test('downscales a photo to 4096 px and hashes the stored bytes', async () => {
  const media = await captureFile(await startOffline(), { content: '8000x6000' })

  expect(media).toMatchObject({ width: 4096, height: 3072, sha256: hashBytes('4096x3072'), byteSize: 9 })
})

test('leaves only the original and its thumbnail on the phone', async () => {
  const app = await startOffline()

  const media = await captureFile(app)

  expect([...app.services.files.contents.keys()])
    .toEqual([getLocalUri(app.services, media), getLocalUri(app.services, media, 'thumbnail')])
})

test('stores a video without changing its bytes', async () => {
  const media = await captureFile(await startOffline(), { content: 'video bytes', fields: CAMERA_VIDEO_FIELDS })

  expect(media.sha256).toBe(hashBytes('video bytes'))
})

test('saves a recorded video whose thumbnail cannot be made', async () => {
  const app = await startOffline()
  jest.spyOn(app.services.images, 'createVideoThumbnail').mockRejectedValue(new Error('Decoder unavailable'))
  const content = readFileSync('dev/sample-media/walk-after.mp4')

  const media = await captureFile(app, { content, fields: CAMERA_VIDEO_FIELDS })

  expect(media).toMatchObject({ width: 640, height: 360, sha256: hashBytes(content) })
})

test('keeps a recorded video as failed when neither its header nor a frame can be read', async () => {
  const app = await startOffline()
  jest.spyOn(app.services.images, 'createVideoThumbnail').mockRejectedValue(new Error('Decoder unavailable'))

  await captureFile(app, { content: 'video bytes', fields: CAMERA_VIDEO_FIELDS })

  expect(app.select(selectFailedCaptures, 'visit-1')).toMatchObject([{ kind: 'video' }])
})

test('decodes at most two photos at once', async () => {
  const app = await startOffline()
  const { images } = app.services
  const { resize } = images
  let activeCount = 0
  let maxActiveCount = 0
  images.resize = (...args) => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount)
    return resize(...args).finally(() => activeCount--)
  }

  await Promise.all(Array.from({ length: 10 }, () => captureFile(app)))

  expect(maxActiveCount).toBe(2)
})

test('sets hasMedia on the visit', async () => {
  const app = await startOffline()

  await captureFile(app)

  expect(app.select(selectVisit, 'horse-1', 'visit-1').hasMedia).toBe(true)
})

test.each([
  ['an open visit', {}, false],
  ['an ended visit', { endedAt: DEFAULT_TIME }, true],
  ['a visit that closed automatically', { startedAt: DEFAULT_TIME - 13 * HOUR_MS }, true]
])('on %s, addedLater is set accordingly', async (_, visit, addedLater) => {
  expect(await captureFile(await startOffline({ visit }))).toMatchObject({ addedLater })
})

test('keeps a capture whose record could not be written', async () => {
  const app = await startOffline()

  await captureWithFailedWrite(app)

  expect(app.select(selectFailedCaptures, 'visit-1')).toMatchObject([{ kind: 'photo' }])
})

test('saves a failed capture on retry, with the time that it was taken', async () => {
  const app = await startOffline()
  await captureWithFailedWrite(app)
  app.services.clock.advance(13 * HOUR_MS)

  const savedMedia = await app.dispatch(retryFailedCaptures('visit-1'))

  expect(savedMedia).toMatchObject([{ capturedAt: DEFAULT_TIME, addedLater: false }])
})

test('removes every file of a discarded capture', async () => {
  const app = await startOffline()
  await captureWithFailedWrite(app)

  await app.dispatch(discardCapture(app.select(selectFailedCaptures, 'visit-1')[0]))

  expect(app.services.files.contents.size).toBe(0)
})

test('uploads a photo once when the app was killed before its record was written', async () => {
  const killedApp = await startOffline()
  await captureWithFailedWrite(killedApp)
  killedApp.services.network.set({ isOnline: true })

  const app = await relaunchApp(killedApp)
  await app.waitForState((state) => (
    selectVisitMedia(state, 'visit-1').some((media) => selectUploadState(state, media) === 'done')
  ))

  expect(app.server.listRecords('media')).toMatchObject([{ sha256: hashBytes('4096x3072') }])
})

test('does not save a photo twice when its staged files outlive its record’s write', async () => {
  const killedApp = await startOffline()
  const { files } = killedApp.services
  jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('Killed'))
  await captureFile(killedApp)

  const app = await relaunchApp(killedApp)

  expect(app.select(selectVisitMedia, 'visit-1')).toHaveLength(1)
  expect(files.contents.size).toBe(2)
})

test('recovers a photo when the app was killed as its file left the temporary directory', async () => {
  const killedApp = await startOffline()
  const { files } = killedApp.services
  const { move } = files
  await new Promise((resolve) => {
    files.move = async (fromUri, toUri) => {
      await move(fromUri, toUri)
      if (toUri.endsWith('.jpg')) await new Promise(() => resolve())
    }
    captureFile(killedApp)
  })
  files.move = move

  expect(await listRecoveredMedia(killedApp)).toHaveLength(1)
})

test('recovers a photo after a retry on a full disk', async () => {
  const app = await startOffline()
  await captureWithFailedWrite(app)
  const { files } = app.services
  const { writeText } = files
  // A full disk truncates the file that is being written.
  files.writeText = (uri) => writeText(uri, '').then(() => Promise.reject(new Error('Disk full')))
  await app.dispatch(retryFailedCaptures('visit-1'))
  files.writeText = writeText

  expect(await listRecoveredMedia(app)).toHaveLength(1)
})

test('does not offer to discard a deleted photo whose staged files outlived its record’s write', async () => {
  const killedApp = await startOffline()
  jest.spyOn(killedApp.services.files, 'remove').mockRejectedValueOnce(new Error('Killed'))
  await killedApp.dispatch(deleteMedia(await captureFile(killedApp)))

  const app = await relaunchApp(killedApp)

  expect(app.select(selectFailedCaptures, 'visit-1')).toEqual([])
})

test('needs more free space for a video than for a photo', async () => {
  const app = await startOffline()
  app.services.files.freeSpace = 100e6

  expect(await app.dispatch(getMissingByteSize('photo'))).toBe(0)
  expect(await app.dispatch(getMissingByteSize('video'))).toBe(300e6)
})
