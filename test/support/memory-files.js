// The `files` service in memory. `contents` maps each uri to a Buffer. `download` and `upload` use `remoteContents`,
// which maps each URL to a Buffer.

import { createHash } from 'node:crypto'

export const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex')

export function createMemoryFiles ({ documentsUri = 'file:///documents', remoteContents = new Map() } = {}) {
  const contents = new Map()

  function read (uri) {
    if (!contents.has(uri)) throw Object.assign(new Error(`File not found: uri=${uri}`), { code: 'ENOENT' })
    return contents.get(uri)
  }

  const listUris = (directoryUri) => [...contents.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`))
  const readRange = (uri, { offset = 0, length = Infinity } = {}) => read(uri).subarray(offset, offset + length)

  const files = {
    contents,
    freeSpace: 64 * 1024 ** 3,
    getUri: (path) => `${documentsUri}/${encodeURI(path)}`,
    getTemporaryUri: (path) => `file:///temporary/${encodeURI(path)}`,
    exists: async (uri) => contents.has(uri) || listUris(uri).length > 0,
    getSize: async (uri) => read(uri).length,
    getFreeSpace: async () => files.freeSpace,
    hash: async (uri) => hashBytes(read(uri)),
    readText: async (uri) => read(uri).toString(),
    readBase64: async (uri) => read(uri).toString('base64'),
    readBytes: async (uri, range) => new Uint8Array(readRange(uri, range)),
    async writeText (uri, text) { contents.set(uri, Buffer.from(text)) },
    async appendText (uri, text) {
      contents.set(uri, Buffer.concat([contents.get(uri) ?? Buffer.alloc(0), Buffer.from(text)]))
    },
    async copy (fromUri, toUri) { contents.set(toUri, read(fromUri)) },
    async copyRange (fromUri, toUri, range) { contents.set(toUri, readRange(fromUri, range)) },
    async move (fromUri, toUri) {
      const bytes = read(fromUri)
      contents.delete(fromUri)
      contents.set(toUri, bytes)
    },
    async remove (uri) {
      for (const removedUri of [uri, ...listUris(uri)]) contents.delete(removedUri)
    },
    list: async (directoryUri) => listUris(directoryUri)
      .map((uri) => ({ name: decodeURI(uri.slice(directoryUri.length + 1)), uri, byteSize: read(uri).length }))
      .filter(({ name }) => !name.includes('/')),
    async download (url, uri, { onProgress } = {}) {
      if (!remoteContents.has(url)) throw Object.assign(new Error(`Download failed: url=${url}`), { statusCode: 404 })
      contents.set(uri, remoteContents.get(url))
      onProgress?.(1)
    },
    async upload (uri, url, { onProgress } = {}) {
      remoteContents.set(url, read(uri))
      onProgress?.(1)
    }
  }
  return files
}
