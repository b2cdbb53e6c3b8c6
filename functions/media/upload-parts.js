// Splits a file into the byte ranges that the phone uploads, and finds which of them the bucket still lacks.

import { HOUR_MS } from '../shared/limits.js'

export const MAX_SINGLE_UPLOAD_BYTE_SIZE = 16 * 1024 ** 2
export const PART_BYTE_SIZE = 8 * 1024 ** 2
const UPLOAD_URL_LIFETIME_MS = HOUR_MS

function listMissingParts (byteSize, storedParts) {
  const storedByteSizes = new Map(storedParts.map((part) => [part.partNumber, part.byteSize]))
  return Array.from({ length: Math.ceil(byteSize / PART_BYTE_SIZE) }, (_, index) => {
    const offset = index * PART_BYTE_SIZE
    return { partNumber: index + 1, offset, length: Math.min(PART_BYTE_SIZE, byteSize - offset) }
  }).filter((part) => storedByteSizes.get(part.partNumber) !== part.length)
}

// Concurrent calls can each start an upload of one key. Taking the oldest makes every later call agree.
async function findMultipartUpload (objectStore, key) {
  const multipartUploads = await objectStore.listMultipartUploads(key)
  return multipartUploads.toSorted((first, second) => first.createdAt - second.createdAt)[0]
}

// Resolves [{ url, offset, length }], empty when the bucket already holds every byte.
export async function signMissingParts (objectStore, key, byteSize) {
  if (await objectStore.getByteSize(key) === byteSize) return []

  if (byteSize <= MAX_SINGLE_UPLOAD_BYTE_SIZE) {
    const url = await objectStore.createUploadUrl(key, { byteSize, lifetimeMs: UPLOAD_URL_LIFETIME_MS })
    return [{ url, offset: 0, length: byteSize }]
  }

  const multipartUpload = await findMultipartUpload(objectStore, key) ?? await objectStore.createMultipartUpload(key)
  const missingParts = listMissingParts(byteSize, await objectStore.listParts(multipartUpload))
  return Promise.all(missingParts.map(async ({ partNumber, offset, length }) => {
    const part = { uploadId: multipartUpload.uploadId, partNumber }
    const url = await objectStore.createUploadUrl(key, { part, byteSize: length, lifetimeMs: UPLOAD_URL_LIFETIME_MS })
    return { url, offset, length }
  }))
}

// Joins the parts into the object at key, if there is a multipart upload and it lacks none.
export async function joinUploadedParts (objectStore, key, byteSize) {
  if (byteSize <= MAX_SINGLE_UPLOAD_BYTE_SIZE) return
  const multipartUpload = await findMultipartUpload(objectStore, key)
  if (!multipartUpload) return
  const storedParts = await objectStore.listParts(multipartUpload)
  if (listMissingParts(byteSize, storedParts).length > 0) return
  await objectStore.completeMultipartUpload(multipartUpload, storedParts)
}
