// An upload is createUpload, a PUT for each part, then completeUpload. Every step can be repeated.

import { createHash, randomUUID } from 'node:crypto'

import { FieldValue } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'

import { getMediaKey } from '../shared/media-files.js'
import { isStoredRecord, readDocument } from '../support/documents.js'
import { requireWritableMedia } from './media-access.js'
import { discardUpload, getUploadKey, isVariantStored, MEDIA_KEY_FIELDS, removeMediaFiles } from './stored-files.js'
import { buildPendingTranscript } from './transcription.js'
import { joinUploadedParts, signMissingParts } from './upload-parts.js'

const MAX_THUMBNAIL_BYTE_SIZE = 2 * 1024 ** 2

function checkByteSize (media, variant, byteSize) {
  if (variant === 'thumbnail' && byteSize > MAX_THUMBNAIL_BYTE_SIZE) {
    throw new HttpsError('invalid-argument', 'A thumbnail can be up to 2 MB.')
  }
  if (variant === 'original' && byteSize !== media.byteSize) {
    throw new HttpsError('data-loss', 'The file on this phone is not the size it was when it was saved.')
  }
}

export async function createUpload (context, { input: { key, byteSize }, user }) {
  const media = await requireWritableMedia(context, user, key)
  if (isVariantStored(media, key.variant)) return { isStored: true, parts: [] }
  checkByteSize(media, key.variant, byteSize)
  const parts = await signMissingParts(context.objectStore, getUploadKey(media, key.variant), byteSize)
  return { isStored: false, parts }
}

async function hashObject (objectStore, key) {
  const hash = createHash('sha256')
  for await (const chunk of await objectStore.readObject(key)) hash.update(chunk)
  return hash.digest('hex')
}

// The upload's URL may still be valid, so the bytes are hashed in a copy that no URL can write.
async function storeVerifiedOriginal (context, media) {
  const { objectStore } = context
  const uploadKey = getUploadKey(media, 'original')
  const copyKey = `${uploadKey}-${randomUUID()}`
  await objectStore.copyObject(uploadKey, copyKey)
  if (await hashObject(objectStore, copyKey) !== media.sha256) {
    await discardUpload(context, media, 'original')
    throw new HttpsError('data-loss', 'The file that arrived doesn’t match the one that was saved.')
  }
  await objectStore.copyObject(copyKey, getMediaKey(media, 'original'))
}

// Resolves false when the record or its account was removed while the file was being checked.
function recordStoredVariant (context, mediaId, variant) {
  const { firestore, clock } = context
  return firestore.runTransaction(async (transaction) => {
    const media = await readDocument(context, 'media', mediaId, transaction)
    if (!isStoredRecord(media) || !await readDocument(context, 'users', media.ownerId, transaction)) return false
    if (isVariantStored(media, variant)) return true

    transaction.update(firestore.collection('media').doc(mediaId), {
      [MEDIA_KEY_FIELDS[variant]]: getMediaKey(media, variant),
      ...(variant === 'original' && { uploadState: 'done', verifiedAt: clock.now() }),
      syncedAt: FieldValue.serverTimestamp()
    })
    if (variant === 'original' && media.kind === 'audio') {
      transaction.create(firestore.collection('transcripts').doc(mediaId), buildPendingTranscript(media, clock.now()))
    }
    return true
  })
}

export async function completeUpload (context, { input: { key }, user }) {
  const { objectStore } = context
  const { variant } = key
  const media = await requireWritableMedia(context, user, key)
  if (isVariantStored(media, variant)) return {}

  const uploadKey = getUploadKey(media, variant)
  if (variant === 'original') await joinUploadedParts(objectStore, uploadKey, media.byteSize)
  if (await objectStore.getByteSize(uploadKey) === null) {
    throw new HttpsError('failed-precondition', 'The file hasn’t finished uploading.')
  }

  if (variant === 'original') await storeVerifiedOriginal(context, media)
  else await objectStore.copyObject(uploadKey, getMediaKey(media, variant))

  if (!await recordStoredVariant(context, media.id, variant)) {
    await removeMediaFiles(context, media)
    throw new HttpsError('not-found', 'This file’s record has been deleted.')
  }
  await discardUpload(context, media, variant)
  return {}
}

// Discards an unfinished upload. A stored file goes only in the purge, so that Restore always has it.
export async function removeMedia (context, { input: { key }, user }) {
  const media = await requireWritableMedia(context, user, key)
  if (isVariantStored(media, key.variant)) {
    throw new HttpsError('failed-precondition', 'A stored file is removed 30 days after you delete it.')
  }
  await discardUpload(context, media, key.variant)
  return {}
}
