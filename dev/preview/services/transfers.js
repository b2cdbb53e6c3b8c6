// Uploads and downloads over XMLHttpRequest, subject to the offline and uploads developer controls.

const SLOW_UPLOAD_STEP_COUNT = 20
const SLOW_UPLOAD_STEP_MS = 400

export function createTransfers ({ controls, fileCache }) {
  function assertCanTransfer (signal) {
    signal?.throwIfAborted()
    if (controls.get().isOffline) throw new Error('Network request failed: isOffline=true')
  }

  function sendRequest ({ method, url, headers = {}, body, onProgress, signal }) {
    assertCanTransfer(signal)
    const request = new XMLHttpRequest()
    const abortRequest = () => request.abort()
    const unsubscribe = controls.subscribe(() => controls.get().isOffline && abortRequest())
    signal?.addEventListener('abort', abortRequest)

    const progressTarget = body ? request.upload : request
    progressTarget.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total)
    request.responseType = 'blob'
    request.open(method, url)
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)

    return new Promise((resolve, reject) => {
      request.onloadend = () => {
        unsubscribe()
        signal?.removeEventListener('abort', abortRequest)
        const statusCode = request.status
        if (signal?.aborted) return reject(signal.reason)
        if (statusCode >= 200 && statusCode < 300) return resolve(request.response)
        reject(Object.assign(new Error(`${method} failed: statusCode=${statusCode}, expected 2xx`), { statusCode }))
      }
      request.send(body)
    })
  }

  async function simulateSlowProgress ({ onProgress, signal }) {
    for (let step = 0; step < SLOW_UPLOAD_STEP_COUNT && controls.get().uploads === 'slow'; step++) {
      assertCanTransfer(signal)
      onProgress?.(step / SLOW_UPLOAD_STEP_COUNT)
      await new Promise((resolve) => setTimeout(resolve, SLOW_UPLOAD_STEP_MS))
    }
  }

  async function upload (uri, url, { headers, onProgress, signal } = {}) {
    // A blob's type would be sent as a Content-Type header that the caller did not ask for.
    const body = new Blob([await fileCache.readBlob(uri)])
    await simulateSlowProgress({ onProgress, signal })
    if (controls.get().uploads === 'failing') throw new Error('Network request failed: uploads=failing')
    await sendRequest({ method: 'PUT', url, headers, body, onProgress, signal })
  }

  async function download (url, uri, { onProgress, signal } = {}) {
    await fileCache.writeBlob(uri, await sendRequest({ method: 'GET', url, onProgress, signal }))
  }

  return { upload, download }
}
