import {
  discardCapture, getMissingByteSize, recoverCaptures, retryFailedCaptures, saveCapture
} from '#core/media/capture-commands.js'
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

afterEach(closeStores)

const startOffline = async (options) => startStore(await createMediaServices({ isOnline: false, ...options }))
const getDatabase = (app) => app.services.openDatabase('clinch-user-1')

async function capture (app, { content = '8000x6000', fields = PHOTO_FIELDS } = {}) {
  const uri = await writeTemporaryFile(app.services, content)
  return app.dispatch(saveCapture({ visit: app.select(selectVisit, 'horse-1', 'visit-1'), uri, fields }))
}

async function captureWithFailedWrite (app) {
  getDatabase(app).writeError = new Error('Disk full')
  await capture(app)
  getDatabase(app).writeError = null
}

async function relaunch (app) {
  app.store.close()
  const relaunchedApp = await startStore(app.services)
  await relaunchedApp.dispatch(loadVisitDetails(['visit-1']))
  return relaunchedApp
}

test('downscales a photo to 4096 px and hashes the stored bytes', async () => {
  const media = await capture(await startOffline(), { content: '8000x6000' })

  expect(media).toMatchObject({ width: 4096, height: 3072, sha256: hashBytes('4096x3072'), byteSize: 9 })
})

test('leaves only the original and its thumbnail on the phone', async () => {
  const app = await startOffline()

  const media = await capture(app)

  expect([...app.services.files.contents.keys()])
    .toEqual([getLocalUri(app.services, media), getLocalUri(app.services, media, 'thumbnail')])
})

test('stores a video without changing its bytes', async () => {
  const fields = { ...VIDEO_FIELDS, captureSource: 'camera' }

  const media = await capture(await startOffline(), { content: 'video bytes', fields })

  expect(media.sha256).toBe(hashBytes('video bytes'))
})

test('sets hasMedia on the visit', async () => {
  const app = await startOffline()

  await capture(app)

  expect(app.select(selectVisit, 'horse-1', 'visit-1').hasMedia).toBe(true)
})

test.each([
  ['an open visit', {}, false],
  ['an ended visit', { endedAt: DEFAULT_TIME }, true],
  ['a visit that closed automatically', { startedAt: DEFAULT_TIME - 13 * HOUR_MS }, true]
])('on %s, addedLater is set accordingly', async (_, visit, addedLater) => {
  expect(await capture(await startOffline({ visit }))).toMatchObject({ addedLater })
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

  const app = await relaunch(killedApp)
  await app.waitForState((state) => (
    selectVisitMedia(state, 'visit-1').some((media) => selectUploadState(state, media) === 'done')
  ))

  expect(app.server.listRecords('media')).toMatchObject([{ sha256: hashBytes('4096x3072') }])
})

test('does not save a photo twice when its staged files outlive its record’s write', async () => {
  const killedApp = await startOffline()
  const { files } = killedApp.services
  jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('Killed'))
  await capture(killedApp)

  const app = await relaunch(killedApp)
  await app.dispatch(recoverCaptures())

  expect(app.select(selectVisitMedia, 'visit-1')).toHaveLength(1)
  expect(files.contents.size).toBe(2)
})

test('needs more free space for a video than for a photo', async () => {
  const app = await startOffline()
  app.services.files.freeSpace = 100e6

  expect(await app.dispatch(getMissingByteSize('photo'))).toBe(0)
  expect(await app.dispatch(getMissingByteSize('video'))).toBe(300e6)
})
