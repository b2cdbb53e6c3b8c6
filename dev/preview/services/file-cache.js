// The preview's file system: blobs in Cache Storage, keyed by the URL at which public/device-files-worker.js serves
// them. Directories exist only as URL prefixes.

import { encodePath } from '#services/native/file-uri.js'
import { generateId } from '#services/native/generate-id.js'

const CACHE_NAME = 'device-files'
const ROOT_URI = `${location.origin}/device-files`

export async function openFileCache ({ controls }) {
  const [cache] = await Promise.all([caches.open(CACHE_NAME), startServiceWorker()])

  const getUri = (relativePath) => `${ROOT_URI}/documents/${encodePath(relativePath)}`
  const getTemporaryUri = (relativePath) => `${ROOT_URI}/temporary/${encodePath(relativePath)}`

  async function readBlob (uri) {
    const response = await cache.match(uri)
    if (!response) throw Object.assign(new Error(`No such file: uri=${uri}`), { code: 'ENOENT' })
    return response.blob()
  }

  async function writeBlob (uri, blob) {
    if (controls.get().isStorageFull) {
      throw Object.assign(new Error(`No space left on device: uri=${uri}`), { code: 'ENOSPC' })
    }
    await cache.put(uri, new Response(blob, { headers: { 'Content-Length': blob.size } }))
  }

  async function writeTemporaryBlob (blob, extension) {
    const uri = getTemporaryUri(`${generateId()}.${extension}`)
    await writeBlob(uri, blob)
    return uri
  }

  // Every file under the directory, at any depth.
  async function listDescendants (directoryUri) {
    const prefix = directoryUri.replace(/\/?$/, '/')
    const uris = (await cache.keys()).map((request) => request.url).filter((uri) => uri.startsWith(prefix))
    return uris.map((uri) => ({ uri, relativePath: decodeURIComponent(uri.slice(prefix.length)) }))
  }

  return {
    getUri,
    getTemporaryUri,
    readBlob,
    writeBlob,
    writeTemporaryBlob,
    listDescendants,
    hasFile: async (uri) => await cache.match(uri) !== undefined,
    removeFile: (uri) => cache.delete(uri)
  }
}

async function startServiceWorker () {
  const { serviceWorker } = navigator
  await serviceWorker.register('/device-files-worker.js')
  const registration = await serviceWorker.ready
  if (serviceWorker.controller) return

  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true })
    registration.active.postMessage('claim')
  })
}
