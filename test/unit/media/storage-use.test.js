import { freeUpSpace, measureStorageUse } from '#core/media/storage-use.js'

import { buildStoredMedia, createMediaServices, getLocalUri, VIDEO_FIELDS } from '../../support/media-fixtures.js'
import { closeStores, startStore } from '../../support/test-store.js'

const photo = buildStoredMedia()
const unsentVideo = buildStoredMedia({ id: 'media-2', ...VIDEO_FIELDS, uploadState: 'pending' })

afterEach(closeStores)

async function startWithLocalFiles () {
  const app = await startStore(await createMediaServices({ media: [photo, unsentVideo] }))
  const { contents } = app.services.files
  contents.set(getLocalUri(app.services, photo), Buffer.alloc(300))
  contents.set(getLocalUri(app.services, photo, 'thumbnail'), Buffer.alloc(20))
  contents.set(getLocalUri(app.services, unsentVideo), Buffer.alloc(5000))
  return app
}

test('measures the space used by each kind of file', async () => {
  const app = await startWithLocalFiles()

  expect(await app.dispatch(measureStorageUse())).toMatchObject({
    byteSizes: { photos: 300, thumbnails: 20, videos: 5000, voiceNotes: 0 }, usedByteSize: 5320
  })
})

test('frees only originals that the server has verified', async () => {
  const app = await startWithLocalFiles()

  await app.dispatch(freeUpSpace(await app.dispatch(measureStorageUse())))

  expect([...app.services.files.contents.keys()])
    .toEqual([getLocalUri(app.services, photo, 'thumbnail'), getLocalUri(app.services, unsentVideo)])
})

test('reports progress once a percent, however many files are removed', async () => {
  const app = await startWithLocalFiles()
  const removableFiles = Array.from({ length: 1000 }, (_, index) => ({ uri: `file:///${index}.jpg`, byteSize: 1 }))
  const onProgress = jest.fn()

  await app.dispatch(freeUpSpace({ removableFiles, onProgress }))

  expect(onProgress).toHaveBeenCalledTimes(100)
})

test('removes no further file once cancelled', async () => {
  const app = await startWithLocalFiles()
  const controller = new AbortController()
  const removableFiles = [{ uri: 'file:///a.jpg', byteSize: 300 }, { uri: 'file:///b.jpg', byteSize: 20 }]
  const options = { removableFiles, signal: controller.signal, onProgress: () => controller.abort() }

  expect(await app.dispatch(freeUpSpace(options))).toBe(300)
})
