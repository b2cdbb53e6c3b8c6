// The bucket's layout. Phones can write only below UPLOAD_PREFIX; the server alone copies a checked upload to its
// media key, so no presigned URL can overwrite a verified file.

import { splitIntoChunks } from '../shared/chunks.js'
import { DAY_MS, MINUTE_MS } from '../shared/limits.js'
import { getMediaKey } from '../shared/media-files.js'

const UPLOAD_PREFIX = 'uploads/'
const ABANDONED_UPLOAD_AGE_MS = 7 * DAY_MS
const DOWNLOAD_URL_LIFETIME_MS = 15 * MINUTE_MS
const REMOVAL_BATCH_SIZE = 16

export const MEDIA_KEY_FIELDS = { original: 'remoteKey', thumbnail: 'thumbnailKey' }

export function getUploadKey (media, variant) {
  return UPLOAD_PREFIX + getMediaKey(media, variant)
}

export function isVariantStored (media, variant) {
  return media[MEDIA_KEY_FIELDS[variant]] !== null
}

export function createMediaUrl ({ objectStore }, media, variant) {
  return objectStore.createDownloadUrl(getMediaKey(media, variant), {
    contentType: variant === 'thumbnail' ? 'image/jpeg' : media.contentType,
    lifetimeMs: DOWNLOAD_URL_LIFETIME_MS
  })
}

async function removeObjects (objectStore, prefix, shouldRemove = () => true) {
  for await (const page of objectStore.listObjects(prefix)) {
    for (const objects of splitIntoChunks(page.filter(shouldRemove), REMOVAL_BATCH_SIZE)) {
      await Promise.all(objects.map(({ key }) => objectStore.removeObject(key)))
    }
  }
}

async function abortMultipartUploads (objectStore, multipartUploads) {
  for (const multipartUpload of multipartUploads) await objectStore.abortMultipartUpload(multipartUpload)
}

export async function discardUpload ({ objectStore }, media, variant) {
  const uploadKey = getUploadKey(media, variant)
  await abortMultipartUploads(objectStore, await objectStore.listMultipartUploads(uploadKey))
  await removeObjects(objectStore, uploadKey)
}

// Removes the original, the thumbnail and any unfinished upload. media needs only ownerId and id.
export async function removeMediaFiles (context, media) {
  await Promise.all(Object.keys(MEDIA_KEY_FIELDS).map(async (variant) => {
    await discardUpload(context, media, variant)
    await context.objectStore.removeObject(getMediaKey(media, variant))
  }))
}

export async function removeUserFiles ({ objectStore }, userId) {
  const uploadPrefix = `${UPLOAD_PREFIX}${userId}/`
  const multipartUploads = await objectStore.listMultipartUploads()
  await abortMultipartUploads(objectStore, multipartUploads.filter(({ key }) => key.startsWith(uploadPrefix)))
  await removeObjects(objectStore, uploadPrefix)
  await removeObjects(objectStore, `${userId}/`)
}

// The phone keeps its file until the server has verified it, so an upload that is removed here starts again.
export async function removeAbandonedUploads ({ objectStore, clock }) {
  const isAbandoned = ({ createdAt }) => clock.now() - createdAt >= ABANDONED_UPLOAD_AGE_MS
  await abortMultipartUploads(objectStore, (await objectStore.listMultipartUploads()).filter(isAbandoned))
  await removeObjects(objectStore, UPLOAD_PREFIX, isAbandoned)
}
