// The fake objectStore, in a local directory. media-store-server.js serves its URLs; the interface is documented in
// functions/adapters/s3-object-store.js.

import { randomUUID } from 'node:crypto'
import { createReadStream, existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { open, rm } from 'node:fs/promises'
import path from 'node:path'

import { getMultipartPath, getObjectPath, writeFileAtomically } from './bucket-directory.js'
import { signUrl } from './signed-urls.js'

const UPLOAD_FILE_NAME = 'upload.json'

const listEntries = (parentPath, options) => existsSync(parentPath) ? readdirSync(parentPath, options) : []
const getStats = (filePath) => statSync(filePath, { throwIfNoEntry: false })

export function createDirectoryObjectStore ({ directory, origin }) {
  const resolveObject = (key) => getObjectPath(directory, key)
  const resolveMultipart = (...segments) => getMultipartPath(directory, ...segments)
  const writeObject = (key, content) => writeFileAtomically(directory, resolveObject(key), content)
  const readObject = async (key) => (await open(resolveObject(key))).createReadStream()

  async function * readParts (uploadId, parts) {
    for (const { partNumber } of parts) yield * createReadStream(resolveMultipart(uploadId, partNumber))
  }

  async function abortMultipartUpload ({ uploadId }) {
    await rm(resolveMultipart(uploadId), { recursive: true, force: true })
  }

  return {
    // Not part of the interface: sample data and tests store files with it.
    writeObject,

    readObject,
    abortMultipartUpload,
    origin,
    createUploadUrl: async (key, options) => signUrl(origin, key, { method: 'PUT', ...options }),
    createDownloadUrl: async (key, options) => signUrl(origin, key, { method: 'GET', ...options }),
    getByteSize: async (key) => getStats(resolveObject(key))?.size ?? null,
    copyObject: async (sourceKey, key) => writeObject(key, await readObject(sourceKey)),
    removeObject: (key) => rm(resolveObject(key), { force: true }),

    async * listObjects (prefix) {
      const parentKey = prefix.slice(0, prefix.lastIndexOf('/') + 1)
      yield listEntries(resolveObject(parentKey), { recursive: true })
        .map((relativePath) => parentKey + relativePath.replaceAll(path.sep, '/'))
        .map((key) => ({ key, stats: getStats(resolveObject(key)) }))
        .filter(({ key, stats }) => key.startsWith(prefix) && stats?.isFile())
        .map(({ key, stats }) => ({ key, createdAt: stats.mtime.getTime() }))
    },

    async createMultipartUpload (key) {
      const multipartUpload = { key, uploadId: randomUUID(), createdAt: Date.now() }
      const uploadPath = resolveMultipart(multipartUpload.uploadId, UPLOAD_FILE_NAME)
      await writeFileAtomically(directory, uploadPath, JSON.stringify(multipartUpload))
      return multipartUpload
    },

    async listMultipartUploads (key) {
      return listEntries(resolveMultipart())
        .map((uploadId) => resolveMultipart(uploadId, UPLOAD_FILE_NAME))
        .filter(existsSync)
        .map((uploadPath) => JSON.parse(readFileSync(uploadPath)))
        .filter((multipartUpload) => key === undefined || multipartUpload.key === key)
    },

    async listParts ({ uploadId }) {
      return readdirSync(resolveMultipart(uploadId))
        .filter((name) => name !== UPLOAD_FILE_NAME)
        .map((name) => ({ partNumber: Number(name), byteSize: statSync(resolveMultipart(uploadId, name)).size }))
        .sort((first, second) => first.partNumber - second.partNumber)
    },

    async completeMultipartUpload ({ key, uploadId }, parts) {
      await writeObject(key, readParts(uploadId, parts))
      await abortMultipartUpload({ uploadId })
    }
  }
}
