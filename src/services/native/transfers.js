// Uploads and downloads that stream between a file and a URL. Errors never hold the URL, which is a credential.

import { downloadFile, stopDownload, stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs'

import { toPath } from './file-uri.js'
import { getTemporaryUri, move, prepareDestination, remove } from './files.js'
import { generateId } from './generate-id.js'

export const STALL_TIMEOUT_MS = 60000
const PROGRESS_INTERVAL_MS = 200

export async function upload (uri, url, { headers = {}, onProgress, signal } = {}) {
  const contentType = headers['Content-Type'] ?? 'application/octet-stream'

  function startJob ({ reportProgress }) {
    const job = uploadFiles({
      toUrl: url,
      method: 'PUT',
      binaryStreamOnly: true,
      // Android reads the content type from the headers, and iOS from the file.
      headers: { ...headers, 'Content-Type': contentType },
      files: [{ filename: 'body', filepath: toPath(uri), filetype: contentType }],
      // The library sends every upload's progress to every listener.
      progress: (event) => {
        if (event.jobId === job.jobId) reportProgress(event.totalBytesSent, event.totalBytesExpectedToSend)
      }
    })
    return job
  }

  await runTransfer({ operation: 'Upload', url, startJob, stopJob: stopUpload, onProgress, signal })
}

// Android leaves a partial file behind on failure, so the file reaches `uri` only when it is complete.
export async function download (url, uri, { onProgress, signal } = {}) {
  const partialUri = getTemporaryUri(`downloads/${generateId()}`)
  const toFile = await prepareDestination(partialUri)

  const startJob = ({ reportProgress, fail }) => downloadFile({
    fromUrl: url,
    toFile,
    cacheable: false,
    connectionTimeout: STALL_TIMEOUT_MS,
    readTimeout: STALL_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress: (event) => reportProgress(event.bytesWritten, event.contentLength),
    // When a connection drops and could be resumed, iOS calls this and never settles the promise.
    resumable: () => fail('connection lost')
  })

  try {
    await runTransfer({ operation: 'Download', url, startJob, stopJob: stopDownload, onProgress, signal })
    await move(partialUri, uri)
  } finally {
    await remove(partialUri)
  }
}

// Settles without waiting for the native job: an Android upload has no timeout and ignores stopUpload.
async function runTransfer ({ operation, url, startJob, stopJob, onProgress, signal }) {
  const createAbortError = () => Object.assign(new Error(`${operation} aborted`), { name: 'AbortError' })
  if (signal?.aborted) throw createAbortError()

  const { promise, resolve, reject } = createDeferred()
  let isSettled = false
  let timeoutId

  function fail (cause, statusCode) {
    reject(Object.assign(new Error(`${operation} failed: cause=${cause}, statusCode=${statusCode}`), { statusCode }))
  }

  function restartTimeout () {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(() => fail(`no progress for ${STALL_TIMEOUT_MS} ms`), STALL_TIMEOUT_MS)
  }

  function reportProgress (byteCount, totalByteCount) {
    if (isSettled) return
    restartTimeout()
    if (totalByteCount > 0) onProgress?.(byteCount / totalByteCount)
  }

  const job = startJob({ reportProgress, fail })
  const abort = () => reject(createAbortError())
  signal?.addEventListener('abort', abort)
  restartTimeout()
  job.promise.then(
    // After a network error, an iOS upload resolves with no statusCode.
    ({ statusCode }) => statusCode >= 200 && statusCode < 300 ? resolve() : fail('expected 2xx', statusCode),
    (error) => fail(String(error.message).replaceAll(url, '<url>'), error.result?.statusCode)
  )

  try {
    await promise
  } catch (error) {
    stopJob(job.jobId)
    throw error
  } finally {
    isSettled = true
    clearTimeout(timeoutId)
    signal?.removeEventListener('abort', abort)
  }
}

function createDeferred () {
  const deferred = {}
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }))
  return deferred
}
