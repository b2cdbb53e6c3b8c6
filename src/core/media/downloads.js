// Downloads of media files. Callers that ask for the same file share one download, which stops when the last of them
// aborts. A file reaches its final path only when it is complete and, for an original, matches its hash.

import pLimit from 'p-limit'

import { getMediaKey } from '#shared/media-files.js'

// Separate limits, so that a long video never delays the thumbnails on screen.
const MAX_THUMBNAIL_DOWNLOAD_COUNT = 4
const MAX_ORIGINAL_DOWNLOAD_COUNT = 2

const downloadersByServices = new WeakMap()

function createAbortError (uri) {
  return Object.assign(new Error(`Download aborted: uri=${uri}`), { name: 'AbortError' })
}

function createDownloader ({ files, mediaStore, generateId }) {
  const limits = { thumbnail: pLimit(MAX_THUMBNAIL_DOWNLOAD_COUNT), original: pLimit(MAX_ORIGINAL_DOWNLOAD_COUNT) }
  const downloadsByUri = new Map()

  async function verifyHash (media, uri) {
    const sha256 = await files.hash(uri)
    if (sha256 !== media.sha256) {
      throw new Error(`Download is corrupt: mediaId=${media.id}, sha256=${sha256}, expected ${media.sha256}`)
    }
  }

  async function fetchFile ({ media, variant, uri, signal, onProgress }) {
    if (signal.aborted) throw createAbortError(uri)
    if (await files.exists(uri)) return

    const temporaryUri = files.getTemporaryUri(`download-${generateId()}`)
    try {
      const url = await mediaStore.getUrl(getMediaKey(media, variant))
      await files.download(url, temporaryUri, { signal, onProgress })
      if (variant === 'original') await verifyHash(media, temporaryUri)
      await files.move(temporaryUri, uri)
    } finally {
      await files.remove(temporaryUri)
    }
  }

  function startDownload ({ media, variant, uri }) {
    const controller = new AbortController()
    const subscribers = new Set()
    const onProgress = (fraction) => subscribers.forEach((subscriber) => subscriber.onProgress?.(fraction))
    const promise = limits[variant](() => fetchFile({ media, variant, uri, signal: controller.signal, onProgress }))
    const download = { controller, subscribers, promise }
    downloadsByUri.set(uri, download)
    return download
  }

  return function downloadFile ({ media, variant, uri, signal, onProgress }) {
    if (signal?.aborted) return Promise.reject(createAbortError(uri))

    const download = downloadsByUri.get(uri) ?? startDownload({ media, variant, uri })
    const subscriber = { onProgress }
    download.subscribers.add(subscriber)

    let onAbort
    return new Promise((resolve, reject) => {
      onAbort = () => reject(createAbortError(uri))
      signal?.addEventListener('abort', onAbort)
      download.promise.then(resolve, reject)
    }).finally(() => {
      signal?.removeEventListener('abort', onAbort)
      download.subscribers.delete(subscriber)
      if (download.subscribers.size > 0) return
      downloadsByUri.delete(uri)
      download.controller.abort()
    })
  }
}

export function downloadMediaFile (services, request) {
  if (!downloadersByServices.has(services)) downloadersByServices.set(services, createDownloader(services))
  return downloadersByServices.get(services)(request)
}
