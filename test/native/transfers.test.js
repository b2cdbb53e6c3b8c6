import * as files from '#services/native/files.js'
import { download, STALL_TIMEOUT_MS, upload } from '#services/native/transfers.js'

import { downloadFile, removeAllFiles, stopUpload, uploadFiles, writeFile } from './support/fake-fs.js'

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fake-fs.js'))

const SIGNED_URL = 'https://bucket.example/key?signature=secret'
const JOB_ID = 7
const uri = files.getUri('photo.jpg')

function mockUpload (promise = new Promise(() => {})) {
  uploadFiles.mockReturnValue({ jobId: JOB_ID, promise })
}

function sendUploadProgress (jobId, totalBytesSent) {
  uploadFiles.mock.lastCall[0].progress({ jobId, totalBytesSent, totalBytesExpectedToSend: 100 })
}

function mockDownload (runJob) {
  downloadFile.mockImplementation((options) => ({ jobId: JOB_ID, promise: runJob(options) }))
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
})
afterEach(removeAllFiles)

describe('upload', () => {
  test('sends the file as the body of a PUT', async () => {
    mockUpload(Promise.resolve({ statusCode: 200 }))

    await upload('file:///media/a%20b.jpg', SIGNED_URL, { headers: { 'Content-Type': 'image/jpeg' } })

    expect(uploadFiles.mock.lastCall[0]).toMatchObject({
      method: 'PUT',
      binaryStreamOnly: true,
      headers: { 'Content-Type': 'image/jpeg' },
      files: [{ filepath: '/media/a b.jpg', filetype: 'image/jpeg' }]
    })
  })

  test('rejects a result with no status code', async () => {
    mockUpload(Promise.resolve({ body: '' }))

    await expect(upload(uri, SIGNED_URL)).rejects.toThrow('expected 2xx')
  })

  test('reports the status code of a refusal', async () => {
    mockUpload(Promise.reject(Object.assign(new Error('Forbidden'), { result: { statusCode: 403 } })))

    await expect(upload(uri, SIGNED_URL)).rejects.toMatchObject({ statusCode: 403 })
  })

  test('keeps the signed URL out of the error', async () => {
    mockUpload(Promise.reject(new Error(`ENOENT: no such file or directory, open '${SIGNED_URL}'`)))

    await expect(upload(uri, SIGNED_URL)).rejects.toThrow("open '<url>'")
  })

  test('ignores the progress of other uploads', () => {
    const onProgress = jest.fn()
    mockUpload()
    upload(uri, SIGNED_URL, { onProgress })

    sendUploadProgress(JOB_ID + 1, 90)
    sendUploadProgress(JOB_ID, 25)

    expect(onProgress.mock.calls).toEqual([[0.25]])
  })

  test('rejects when progress stops', async () => {
    mockUpload()
    const uploading = upload(uri, SIGNED_URL)

    jest.advanceTimersByTime(STALL_TIMEOUT_MS)

    await expect(uploading).rejects.toThrow('no progress')
  })

  test('outlasts the timeout while it makes progress', async () => {
    mockUpload(new Promise((resolve) => setTimeout(resolve, STALL_TIMEOUT_MS * 1.5, { statusCode: 200 })))
    const uploading = upload(uri, SIGNED_URL)

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1)
    sendUploadProgress(JOB_ID, 50)
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1)

    await expect(uploading).resolves.toBeUndefined()
  })

  test('stops the job and rejects on abort, although the job never settles', async () => {
    const controller = new AbortController()
    mockUpload()
    const uploading = upload(uri, SIGNED_URL, { signal: controller.signal })

    controller.abort()

    await expect(uploading).rejects.toMatchObject({ name: 'AbortError' })
    expect(stopUpload).toHaveBeenCalledWith(JOB_ID)
  })

  test('starts no job when already aborted', async () => {
    await expect(upload(uri, SIGNED_URL, { signal: { aborted: true } })).rejects.toMatchObject({ name: 'AbortError' })
    expect(uploadFiles).not.toHaveBeenCalled()
  })
})

describe('download', () => {
  test('stores a complete file at the URI', async () => {
    mockDownload(({ toFile }) => writeFile(toFile, 'complete').then(() => ({ statusCode: 200 })))

    await download(SIGNED_URL, uri)

    expect(await files.readText(uri)).toBe('complete')
  })

  test('leaves no partial file when the connection drops', async () => {
    mockDownload(({ toFile }) => writeFile(toFile, 'par').then(() => Promise.reject(new Error('Connection reset'))))

    await expect(download(SIGNED_URL, uri)).rejects.toThrow('Connection reset')
    expect(await files.exists(uri)).toBe(false)
    expect(await files.list(files.getTemporaryUri('downloads'))).toEqual([])
  })

  test('rejects an error status that the library resolves', async () => {
    mockDownload(async () => ({ statusCode: 404 }))

    await expect(download(SIGNED_URL, uri)).rejects.toMatchObject({ statusCode: 404 })
  })

  test('rejects when iOS offers to resume instead of failing', async () => {
    mockDownload(({ resumable }) => new Promise(() => resumable()))

    await expect(download(SIGNED_URL, uri)).rejects.toThrow('connection lost')
  })
})
