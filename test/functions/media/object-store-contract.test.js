import { text } from 'node:stream/consumers'

import { MINUTE_MS, SECOND_MS } from '#shared/limits.js'

import { describeEachObjectStore, listKeys, putObject } from '../support/object-stores.js'

const DOWNLOAD_OPTIONS = { contentType: 'video/mp4', lifetimeMs: MINUTE_MS }
const UPLOAD_OPTIONS = { byteSize: 5, lifetimeMs: MINUTE_MS }

describeEachObjectStore('objectStore', (startObjectStore) => {
  let bucket, objectStore

  beforeEach(async () => {
    bucket = await startObjectStore()
    objectStore = bucket.objectStore
    await putObject(objectStore, 'a/one', 'hello')
  })
  afterEach(() => bucket.close())

  const readText = async (key) => text(await objectStore.readObject(key))
  const download = async (request) => fetch(await objectStore.createDownloadUrl('a/one', DOWNLOAD_OPTIONS), request)

  test('reads what an upload URL stored', async () => expect(await readText('a/one')).toBe('hello'))

  test('reports an object’s size', async () => expect(await objectStore.getByteSize('a/one')).toBe(5))

  test('reports no size for a missing object', async () => expect(await objectStore.getByteSize('a/two')).toBeNull())

  test('rejects reading a missing object', () => expect(objectStore.readObject('a/two')).rejects.toThrow())

  test('keeps a copy when its source is replaced', async () => {
    await objectStore.copyObject('a/one', 'b/copy')
    await putObject(objectStore, 'a/one', 'other')

    expect(await readText('b/copy')).toBe('hello')
  })

  test('removes an object, twice without error', async () => {
    await objectStore.removeObject('a/one')
    await objectStore.removeObject('a/one')

    expect(await listKeys(objectStore)).toEqual([])
  })

  test('lists only the keys with a prefix', async () => {
    for (const key of ['a/b/two', 'ab/three']) await putObject(objectStore, key, 'hello')

    expect(await listKeys(objectStore, 'a/')).toEqual(['a/b/two', 'a/one'])
  })

  test('lists more keys than one page holds', async () => {
    for (let batchIndex = 0; batchIndex < 21; batchIndex++) {
      const keys = Array.from({ length: 50 }, (_, index) => `many/${batchIndex}-${index}`)
      await Promise.all(keys.map((key) => objectStore.copyObject('a/one', key)))
    }

    expect(await listKeys(objectStore, 'many/')).toHaveLength(1050)
  }, 3 * MINUTE_MS)

  describe('an upload URL', () => {
    test('refuses a body of another size', async () => {
      const url = await objectStore.createUploadUrl('a/two', UPLOAD_OPTIONS)

      expect((await fetch(url, { method: 'PUT', body: 'too long' })).status).toBe(403)
    })

    test('refuses another key', async () => {
      const url = await objectStore.createUploadUrl('a/two', UPLOAD_OPTIONS)

      expect((await fetch(url.replace('a/two', 'a/one'), { method: 'PUT', body: 'other' })).status).toBe(403)
    })
  })

  describe('a download URL', () => {
    test('is on the store’s origin', async () => {
      expect(new URL(await objectStore.createDownloadUrl('a/one', DOWNLOAD_OPTIONS)).origin).toBe(objectStore.origin)
    })

    test('serves the given content type', async () => {
      expect((await download()).headers.get('Content-Type')).toBe('video/mp4')
    })

    test('serves a byte range', async () => {
      expect(await (await download({ headers: { Range: 'bytes=1-3' } })).text()).toBe('ell')
    })

    test('cannot write', async () => expect((await download({ method: 'PUT', body: 'other' })).status).toBe(403))

    test('stops working after its lifetime', async () => {
      jest.useFakeTimers({ now: Date.now() - 61 * SECOND_MS })
      const url = await objectStore.createDownloadUrl('a/one', DOWNLOAD_OPTIONS).finally(jest.useRealTimers)

      expect((await fetch(url)).status).toBe(403)
    })
  })

  describe('a multipart upload', () => {
    test('is listed by its exact key', async () => {
      const { uploadId } = await objectStore.createMultipartUpload('a/video')
      await objectStore.createMultipartUpload('a/video2')

      expect(await objectStore.listMultipartUploads('a/video'))
        .toEqual([{ key: 'a/video', uploadId, createdAt: expect.any(Number) }])
    })

    test('is listed with all the others', async () => {
      for (const key of ['a/video', 'b/video']) await objectStore.createMultipartUpload(key)

      expect((await objectStore.listMultipartUploads()).map(({ key }) => key).sort()).toEqual(['a/video', 'b/video'])
    })

    test('lists the parts that have arrived', async () => {
      const upload = await objectStore.createMultipartUpload('a/video')
      await putObject(objectStore, 'a/video', 'end', { uploadId: upload.uploadId, partNumber: 2 })

      expect(await objectStore.listParts(upload)).toMatchObject([{ partNumber: 2, byteSize: 3 }])
    })

    test('is aborted, twice without error', async () => {
      const upload = await objectStore.createMultipartUpload('a/video')
      await objectStore.abortMultipartUpload(upload)
      await objectStore.abortMultipartUpload(upload)

      expect(await objectStore.listMultipartUploads()).toEqual([])
    })
  })
})
