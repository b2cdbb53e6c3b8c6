import { setImmediate as flushPromises } from 'node:timers/promises'

import { ensureMediaFile } from '#core/media/commands.js'

import { buildStoredMedia, createMediaServices, getLocalUri, ORIGINAL_BYTES } from '../../support/media-fixtures.js'
import { closeStores, startStore } from '../../support/test-store.js'

const photo = buildStoredMedia()

afterEach(closeStores)

const startWith = async (media) => startStore(await createMediaServices({ media }))
const ensureOriginal = (app, media, signal) => app.dispatch(ensureMediaFile({ media, variant: 'original', signal }))

// Holds every download until release() is called.
function holdDownloads ({ files }) {
  const { download } = files
  let release
  const released = new Promise((resolve) => { release = resolve })
  const spy = jest.spyOn(files, 'download').mockImplementation((...args) => released.then(() => download(...args)))
  return { spy, release }
}

describe('ensureMediaFile', () => {
  test('downloads a missing original', async () => {
    const app = await startWith([photo])

    const uri = await ensureOriginal(app, photo)

    expect(app.services.files.contents.get(uri)).toEqual(ORIGINAL_BYTES)
  })

  test('needs no signal for a file that is on the phone', async () => {
    const app = await startWith([photo])
    const uri = await ensureOriginal(app, photo)
    app.services.network.set({ isOnline: false })

    await expect(ensureOriginal(app, photo)).resolves.toBe(uri)
  })

  test('keeps nothing of a download that does not match its hash', async () => {
    const media = buildStoredMedia({ sha256: 'b'.repeat(64) })
    const app = await startWith([media])

    await expect(ensureOriginal(app, media)).rejects.toThrow('Download is corrupt: mediaId=media-1')
    expect(app.services.files.contents.size).toBe(0)
  })

  test('tries again after a failed download', async () => {
    const app = await startWith([photo])
    jest.spyOn(app.services.files, 'download').mockRejectedValueOnce(new Error('Connection lost'))
    await expect(ensureOriginal(app, photo)).rejects.toThrow('Connection lost')

    await expect(ensureOriginal(app, photo)).resolves.toBe(getLocalUri(app.services, photo))
  })

  test('shares one download between two callers', async () => {
    const app = await startWith([photo])
    const download = jest.spyOn(app.services.files, 'download')

    await Promise.all([ensureOriginal(app, photo), ensureOriginal(app, photo)])

    expect(download).toHaveBeenCalledTimes(1)
  })

  test('downloads at most two originals at once', async () => {
    const mediaList = ['a', 'b', 'c'].map((id) => buildStoredMedia({ id }))
    const app = await startWith(mediaList)
    const { spy } = holdDownloads(app.services)

    for (const media of mediaList) ensureOriginal(app, media)
    await flushPromises()

    expect(spy).toHaveBeenCalledTimes(2)
  })

  test('finishes a shared download when one caller aborts', async () => {
    const app = await startWith([photo])
    const { spy, release } = holdDownloads(app.services)
    const controller = new AbortController()
    const results = Promise.allSettled([ensureOriginal(app, photo, controller.signal), ensureOriginal(app, photo)])
    await flushPromises()

    controller.abort()
    await flushPromises()
    const wasDownloadAborted = spy.mock.calls[0][2].signal.aborted
    release()

    expect(wasDownloadAborted).toBe(false)
    expect(await results).toMatchObject([{ reason: { name: 'AbortError' } }, { status: 'fulfilled' }])
  })

  test('stops a download when its only caller aborts', async () => {
    const app = await startWith([photo])
    const { spy } = holdDownloads(app.services)
    const controller = new AbortController()
    const result = Promise.allSettled([ensureOriginal(app, photo, controller.signal)])
    await flushPromises()

    controller.abort()
    await result

    expect(spy.mock.calls[0][2].signal.aborted).toBe(true)
  })
})
