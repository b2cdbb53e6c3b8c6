import { setPreference } from '#core/preferences/commands.js'
import { selectStoredMedia } from '#core/records/selectors.js'
import { selectPendingCount, selectQueueItems, selectUploadProgress, selectUploadState } from '#core/sync/selectors.js'
import { MINUTE_MS } from '#shared/limits.js'

import { advanceTime, loseResponse, runPendingWork, startPhone, useFakeTime } from '../../support/phones.js'

useFakeTime()

const VIDEO_KEY = 'user-1/video-1/original'
const WIFI_ONLY = { name: 'uploadVideosOnWifiOnly', value: true }

const getUploadState = (phone, id) => phone.select(selectUploadState, phone.select(selectStoredMedia, 'visit-1', id))

// Uploads of VIDEO_KEY run putVideo instead.
function interceptVideo (phone, putVideo) {
  const { put } = phone.services.mediaStore
  return jest.spyOn(phone.services.mediaStore, 'put')
    .mockImplementation((uri, key, options) => key === VIDEO_KEY ? putVideo(options) : put(uri, key, options))
}

// The video reaches 60% and stays there.
async function startStalledVideo () {
  const phone = await startPhone()
  const signals = []
  const put = interceptVideo(phone, ({ onProgress, signal }) => new Promise(() => {
    signals.push(signal)
    onProgress(0.6)
  }))
  const video = await phone.capture({ id: 'video-1', kind: 'video' })
  return { phone, video, signals, put }
}

test('shows a photo taken offline as pending', async () => {
  const phone = await startPhone({ isOnline: false })

  await phone.capture()

  expect(getUploadState(phone, 'media-1')).toBe('pending')
})

test('stores the server’s verification once the photo is uploaded', async () => {
  const phone = await startPhone()

  await phone.capture()

  expect(phone.select(selectStoredMedia, 'visit-1', 'media-1'))
    .toMatchObject({ uploadState: 'done', verifiedAt: expect.any(Number) })
})

test('stores one record and one original when the app is killed before the signal returns', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.capture()

  const restarted = await phone.restart()
  loseResponse(restarted.services.mediaStore, 'put')
  await restarted.setOnline(true)
  await advanceTime(5000)

  expect(phone.server.listRecords('media')).toMatchObject([{ id: 'media-1', uploadState: 'done' }])
  expect([...phone.server.objects.keys()].filter((url) => url.endsWith('/original'))).toHaveLength(1)
})

test('uploads a queued photo after the documents directory has moved', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.capture()
  const { files } = phone.services
  for (const uri of [...files.contents.keys()]) await files.move(uri, uri.replace('/documents/', '/moved/'))

  const restarted = await phone.restart({ files: { ...files, getUri: (path) => `file:///moved/${path}` } })
  await restarted.setOnline(true)

  expect(phone.server.getRecord('media', 'media-1').uploadState).toBe('done')
})

test('uploads thumbnails before originals', async () => {
  const phone = await startPhone({ isOnline: false })
  for (const id of ['media-1', 'media-2', 'media-3']) await phone.capture({ id })
  const put = jest.spyOn(phone.services.mediaStore, 'put')

  await phone.setOnline(true)

  expect(put.mock.calls.map(([, key]) => key.split('/')[2]))
    .toEqual(['thumbnail', 'thumbnail', 'thumbnail', 'original', 'original', 'original'])
})

test('finishes the photos and records behind a video that always fails', async () => {
  const phone = await startPhone({ isOnline: false })
  interceptVideo(phone, () => Promise.reject(new Error('Connection reset')))
  await phone.capture({ id: 'video-1', kind: 'video' })
  await phone.capture()
  await phone.editVisit({ notes: 'Trimmed' })

  await phone.setOnline(true)

  expect(phone.select(selectQueueItems)).toMatchObject([{ recordId: 'video-1', variants: ['original'] }])
})

test('uploads a photo while a video is in flight', async () => {
  const { phone } = await startStalledVideo()

  await phone.capture()

  expect(getUploadState(phone, 'media-1')).toBe('done')
})

test('reports the progress of the file in flight', async () => {
  const { phone } = await startStalledVideo()

  expect(getUploadState(phone, 'video-1')).toBe('uploading')
  expect(phone.select(selectUploadProgress, 'video-1')).toBe(0.6)
})

test('aborts and retries an upload that has stalled', async () => {
  const { signals } = await startStalledVideo()

  await advanceTime(11 * MINUTE_MS)

  expect(signals.map(({ aborted }) => aborted)).toEqual([true, false])
})

test('stops the upload of media that is deleted', async () => {
  const { phone, video, signals } = await startStalledVideo()

  await phone.edit('media', video, { deletedAt: Date.now() })

  expect(signals.map(({ aborted }) => aborted)).toEqual([true])
  expect(phone.select(selectPendingCount)).toBe(0)
})

test('uploads deleted media once it is restored', async () => {
  const { phone, video, put } = await startStalledVideo()
  await phone.edit('media', video, { deletedAt: Date.now() })
  put.mockRestore()

  await phone.edit('media', video, { deletedAt: null })

  expect(getUploadState(phone, 'video-1')).toBe('done')
})

test('holds a video until Wi-Fi returns when the preference asks for it', async () => {
  const phone = await startPhone()
  await phone.run(setPreference(WIFI_ONLY))
  phone.services.network.set({ isWifi: false })
  await phone.capture({ id: 'video-1', kind: 'video' })
  expect(getUploadState(phone, 'video-1')).toBe('pending')

  phone.services.network.set({ isWifi: true })
  await runPendingWork()

  expect(getUploadState(phone, 'video-1')).toBe('done')
})

test('stops a video in flight when the phone leaves Wi-Fi and the preference asks for it', async () => {
  const { phone, signals } = await startStalledVideo()
  await phone.run(setPreference(WIFI_ONLY))

  phone.services.network.set({ isWifi: false })

  expect(signals[0].aborted).toBe(true)
})

test('uploads the original when its thumbnail is missing', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.services.files.remove(phone.getFileUri(await phone.capture(), 'thumbnail'))

  await phone.setOnline(true)

  expect(getUploadState(phone, 'media-1')).toBe('done')
})

test('marks media whose file is missing as failed', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.services.files.remove(phone.getFileUri(await phone.capture()))

  await phone.setOnline(true)

  expect(getUploadState(phone, 'media-1')).toBe('failed')
})
