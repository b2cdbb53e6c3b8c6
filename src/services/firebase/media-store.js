// The MediaStore. Files travel directly between the phone and the bucket, by URLs that the functions sign. The server
// knows which parts have arrived, so an upload resumes after a restart without any state on the phone.

import { MINUTE_MS } from '#shared/limits.js'

const VERIFICATION_TIMEOUT_MS = 9 * MINUTE_MS

function throwIfAborted (signal, key) {
  if (signal?.aborted) throw Object.assign(new Error(`Upload aborted: key=${key}`), { name: 'AbortError' })
}

export function createMediaStore ({ callFunction, files }) {
  // files.upload sends whole files, so a part goes through a temporary copy. The path is fixed for a key, which leaves
  // at most one copy behind when the app is killed.
  async function uploadRange (uri, key, { url, offset, length }, options) {
    const partUri = files.getTemporaryUri(`upload-parts/${key.replace(/\//g, '-')}`)
    try {
      await files.remove(partUri)
      await files.copyRange(uri, partUri, { offset, length })
      await files.upload(partUri, url, options)
    } finally {
      await files.remove(partUri)
    }
  }

  async function uploadParts (uri, key, { parts, byteSize, onProgress, signal }) {
    let sentByteSize = byteSize - parts.reduce((total, part) => total + part.length, 0)
    onProgress(sentByteSize / byteSize)

    for (const part of parts) {
      throwIfAborted(signal, key)
      const startByteSize = sentByteSize
      const options = {
        headers: { 'Content-Type': 'application/octet-stream' },
        onProgress: (fraction) => onProgress((startByteSize + fraction * part.length) / byteSize),
        signal
      }
      if (part.length === byteSize) await files.upload(uri, part.url, options)
      else await uploadRange(uri, key, part, options)
      sentByteSize += part.length
    }
  }

  return {
    // Resolves once the file is stored and, for an original, its hash is verified. The media record must be on the
    // server first. Repeating a finished put sends nothing.
    async put (uri, key, { onProgress = () => {}, signal } = {}) {
      const byteSize = await files.getSize(uri)
      const { isStored, parts } = await callFunction('createUpload', { key, byteSize })
      if (!isStored) {
        await uploadParts(uri, key, { parts, byteSize, onProgress, signal })
        throwIfAborted(signal, key)
        await callFunction('completeUpload', { key }, { timeoutMs: VERIFICATION_TIMEOUT_MS })
      }
      onProgress(1)
    },

    async getUrl (key) {
      const { url } = await callFunction('getDownloadUrl', { key })
      return url
    },

    // Discards an unfinished upload. A stored file is refused: only the purge removes one.
    async remove (key) {
      await callFunction('removeMedia', { key })
    }
  }
}
