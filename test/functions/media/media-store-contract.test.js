import { randomBytes } from 'node:crypto'
import { readdir } from 'node:fs/promises'

import { DAY_MS } from '#shared/limits.js'

import { removeAbandonedUploads, removeUserFiles } from '../../../functions/media/stored-files.js'
import { PART_BYTE_SIZE } from '../../../functions/media/upload-parts.js'
import { setUpBackend } from '../support/backend.js'
import { hashBytes, setUpMediaFixture, VIDEO_FIELDS } from '../support/media-fixture.js'
import { describeEachObjectStore, listKeys, putObject } from '../support/object-stores.js'

const FIVE_PART_VIDEO = randomBytes(5 * PART_BYTE_SIZE - 1000)

describeEachObjectStore('MediaStore', (startObjectStore) => {
  const backend = setUpBackend({ startObjectStore })
  const phone = setUpMediaFixture(backend)

  const put = (media, options, fileOverrides) => (
    phone.openMediaStore(phone.owner, fileOverrides).put(media.uri, media.key, options)
  )

  async function interruptVideoAt60Percent () {
    const video = await phone.createMedia(FIVE_PART_VIDEO, VIDEO_FIELDS)
    const upload = jest.fn().mockRejectedValue(new Error('Network request failed'))
    for (let index = 0; index < 3; index++) upload.mockImplementationOnce(phone.files.upload)
    await expect(put(video, {}, { upload })).rejects.toThrow('Network request failed')
    return video
  }

  async function signUploadUrl (media) {
    const { parts } = await backend.call('createUpload', { key: media.key, byteSize: 5 }, phone.owner)
    return parts[0].url
  }

  test('getUrl serves the bytes that put stored', async () => {
    const photo = await phone.uploadMedia('photo')

    expect(String(await phone.download(photo.key))).toBe('photo')
  })

  test('put leaves exactly one stored file', async () => {
    const photo = await phone.uploadMedia('photo')

    expect(await listKeys(backend.objectStore)).toEqual([photo.key])
  })

  test('a repeated put sends nothing', async () => {
    const photo = await phone.uploadMedia('photo')
    const upload = jest.fn()

    await put(photo, {}, { upload })

    expect(upload).not.toHaveBeenCalled()
  })

  test('put does not resend a file whose completion was lost', async () => {
    const photo = await phone.createMedia('photo')
    await fetch(await signUploadUrl(photo), { method: 'PUT', body: 'photo' })

    await put(photo, {}, { upload: () => Promise.reject(new Error('Unexpected upload')) })

    expect(String(await phone.download(photo.key))).toBe('photo')
  })

  test('bytes that do not match sha256 are refused and discarded', async () => {
    const photo = await phone.createMedia('photo', { sha256: hashBytes('other') })

    await expect(put(photo)).rejects.toMatchObject({ code: 'data-loss' })
    expect(await listKeys(backend.objectStore)).toEqual([])
  })

  test('an upload URL that is still valid cannot overwrite a verified file', async () => {
    const photo = await phone.createMedia('photo')
    const url = await signUploadUrl(photo)
    await put(photo)

    await fetch(url, { method: 'PUT', body: 'other' })
    await backend.call('completeUpload', { key: photo.key }, phone.owner)

    expect(String(await phone.download(photo.key))).toBe('photo')
  })

  test('bytes that arrive during verification do not replace the verified ones', async () => {
    const photo = await phone.createMedia('photo')
    const url = await signUploadUrl(photo)
    const { readObject } = backend.objectStore
    jest.spyOn(backend.objectStore, 'readObject').mockImplementationOnce(async (key) => {
      const chunks = await readObject(key)
      await fetch(url, { method: 'PUT', body: 'other' })
      return chunks
    })

    await put(photo)

    expect(String(await phone.download(photo.key))).toBe('photo')
  })

  test('a large video interrupted at 60% resumes from there after a restart', async () => {
    const video = await interruptVideoAt60Percent()
    const onProgress = jest.fn()

    await put(video, { onProgress })

    expect(onProgress.mock.calls.map(([fraction]) => Math.round(fraction * 100))).toEqual([60, 80, 100, 100])
  })

  test('a resumed video is stored with its hash', async () => {
    const video = await interruptVideoAt60Percent()

    await put(video)

    expect(hashBytes(await phone.download(video.key))).toBe(hashBytes(FIVE_PART_VIDEO))
  })

  test('an interrupted video leaves no temporary file', async () => {
    await interruptVideoAt60Percent()

    expect(await readdir(phone.files.getTemporaryUri('upload-parts'))).toEqual([])
  })

  test('an interrupted video cannot be completed', async () => {
    const video = await interruptVideoAt60Percent()

    await expect(backend.call('completeUpload', { key: video.key }, phone.owner))
      .rejects.toMatchObject({ code: 'failed-precondition' })
  })

  test('an aborted put sends no further part', async () => {
    const video = await phone.createMedia(FIVE_PART_VIDEO, VIDEO_FIELDS)
    const controller = new AbortController()
    const upload = jest.fn(async () => controller.abort())

    await expect(put(video, { signal: controller.signal }, { upload })).rejects.toMatchObject({ name: 'AbortError' })
    expect(upload).toHaveBeenCalledTimes(1)
  })

  test('remove discards the parts of an unfinished upload', async () => {
    const video = await interruptVideoAt60Percent()

    await phone.openMediaStore().remove(video.key)

    expect(await backend.objectStore.listMultipartUploads()).toEqual([])
  })

  test('remove refuses a verified file', async () => {
    const photo = await phone.uploadMedia('photo')

    await expect(phone.openMediaStore().remove(photo.key)).rejects.toMatchObject({ code: 'failed-precondition' })
  })

  test('media purged during its verification leaves no file', async () => {
    const photo = await phone.createMedia('photo')
    const { readObject } = backend.objectStore
    jest.spyOn(backend.objectStore, 'readObject').mockImplementationOnce(async (key) => {
      await backend.writeDocument('media', { id: photo.id, ownerId: 'owner', purgedAt: 1 })
      return readObject(key)
    })

    await expect(put(photo)).rejects.toMatchObject({ code: 'not-found' })
    expect(await listKeys(backend.objectStore)).toEqual([])
  })

  test('removeUserFiles leaves only other users’ files', async () => {
    await phone.uploadMedia('photo')
    await interruptVideoAt60Percent()
    await putObject(backend.objectStore, 'owner2/media/original', 'photo')

    await removeUserFiles(backend, 'owner')

    expect(await listKeys(backend.objectStore)).toEqual(['owner2/media/original'])
    expect(await backend.objectStore.listMultipartUploads()).toEqual([])
  })

  test.each([
    [6, 1], [8, 0]
  ])('after %i days the cleanup leaves %i unfinished upload of each kind', async (dayCount, count) => {
    await phone.uploadMedia('photo')
    await interruptVideoAt60Percent()
    await fetch(await signUploadUrl(await phone.createMedia('other')), { method: 'PUT', body: 'other' })
    backend.clock.advance(dayCount * DAY_MS)

    await removeAbandonedUploads(backend)

    expect(await listKeys(backend.objectStore, 'owner/')).toHaveLength(1)
    expect(await listKeys(backend.objectStore, 'uploads/')).toHaveLength(count)
    expect(await backend.objectStore.listMultipartUploads()).toHaveLength(count)
  })
})
