// Stand-in for the phone's file system.

import { createTransfers } from './transfers.js'

const FREE_SPACE_BYTES = 20 * 1024 ** 3

export function createFiles ({ controls, fileCache }) {
  const { readBlob, writeBlob, hasFile, removeFile, listDescendants } = fileCache

  const getSize = async (uri) => (await readBlob(uri)).size
  const copy = async (sourceUri, destinationUri) => writeBlob(destinationUri, await readBlob(sourceUri))
  const readRange = async (uri, { offset, length }) => (await readBlob(uri)).slice(offset, offset + length)

  async function hash (uri) {
    const digest = await crypto.subtle.digest('SHA-256', await (await readBlob(uri)).arrayBuffer())
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('')
  }

  async function move (sourceUri, destinationUri) {
    await copy(sourceUri, destinationUri)
    await removeFile(sourceUri)
  }

  async function remove (uri) {
    if (await removeFile(uri)) return
    await Promise.all((await listDescendants(uri)).map((file) => removeFile(file.uri)))
  }

  async function list (directoryUri) {
    const children = (await listDescendants(directoryUri)).filter(({ relativePath }) => !relativePath.includes('/'))
    return Promise.all(children.map(async ({ uri, relativePath }) => (
      { name: relativePath, uri, byteSize: await getSize(uri) }
    )))
  }

  async function readBase64 (uri) {
    const blob = await readBlob(uri)
    return new Promise((resolve, reject) => {
      const reader = new FileReader()
      reader.onload = () => resolve(reader.result.split('base64,')[1] ?? '')
      reader.onerror = () => reject(reader.error)
      reader.readAsDataURL(blob)
    })
  }

  async function appendText (uri, text) {
    const existingContent = await hasFile(uri) ? await readBlob(uri) : ''
    await writeBlob(uri, new Blob([existingContent, text]))
  }

  return {
    getUri: fileCache.getUri,
    getTemporaryUri: fileCache.getTemporaryUri,
    exists: async (uri) => await hasFile(uri) || (await listDescendants(uri)).length > 0,
    getSize,
    hash,
    move,
    copy,
    remove,
    list,
    readText: async (uri) => (await readBlob(uri)).text(),
    readBase64,
    readBytes: async (uri, range) => new Uint8Array(await (await readRange(uri, range)).arrayBuffer()),
    writeText: (uri, text) => writeBlob(uri, new Blob([text])),
    appendText,
    copyRange: async (sourceUri, destinationUri, range) => writeBlob(destinationUri, await readRange(sourceUri, range)),
    getFreeSpace: async () => controls.get().isStorageFull ? 0 : FREE_SPACE_BYTES,
    ...createTransfers({ controls, fileCache })
  }
}
