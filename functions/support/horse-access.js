// The access checks of firestore.rules, for functions, which bypass the rules.

import { HttpsError } from 'firebase-functions/https'

import { isStoredRecord, readDocument } from './documents.js'

// record is a horse, or a visit, media record, transcript or audit entry under one.
export function canReadRecord (user, record) {
  return record.ownerId === user.id || record.horseOwnerId === user.id ||
    (Boolean(record.teamId) && record.teamId === user.teamId)
}

// Resolves the horse if it is the user's own or is shared with the user's team.
export async function requireHorseAccess (context, user, horseId) {
  const horse = await readDocument(context, 'horses', horseId)
  if (!isStoredRecord(horse) || !canReadRecord(user, horse)) {
    throw new HttpsError('permission-denied', 'You no longer have access to this horse.')
  }
  return horse
}
