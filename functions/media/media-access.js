import { HttpsError } from 'firebase-functions/https'

import { isStoredRecord, readDocument } from '../support/documents.js'
import { canReadRecord, requireHorseAccess } from '../support/horse-access.js'

const DENIED_MESSAGE = 'You don’t have access to this file.'

// ownerId, when given, is the owner that the caller's key names.
export async function requireReadableMedia (context, user, { mediaId, ownerId }) {
  const media = await readDocument(context, 'media', mediaId)
  if (!isStoredRecord(media)) throw new HttpsError('not-found', 'This file’s record isn’t on the server.')
  if (!canReadRecord(user, media) || (ownerId !== undefined && ownerId !== media.ownerId)) {
    throw new HttpsError('permission-denied', DENIED_MESSAGE)
  }
  return media
}

export async function requireWritableMedia (context, user, mediaLocation) {
  const media = await requireReadableMedia(context, user, mediaLocation)
  if (media.ownerId !== user.id) throw new HttpsError('permission-denied', DENIED_MESSAGE)
  await requireHorseAccess(context, user, media.horseId)
  return media
}
