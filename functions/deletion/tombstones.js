// A tombstone replaces a removed record, so that a phone that was off for months still learns of the removal. It keeps
// only the ids that route it to those phones.

import { FieldValue } from 'firebase-admin/firestore'

import { convertSnapshot, isStoredRecord } from '../support/documents.js'

const ROUTING_FIELDS = ['ownerId', 'horseId', 'visitId', 'horseOwnerId', 'teamId']

// The fields that a query must select for this module to read its results.
export const TOMBSTONE_SOURCE_FIELDS = [...ROUTING_FIELDS, 'purgedAt']

// Phones remove transcripts and audit entries together with their parent, so these leave no tombstone.
const COLLECTIONS_WITHOUT_TOMBSTONES = ['transcripts', 'auditEntries']

export function leavesTombstone (collection) {
  return !COLLECTIONS_WITHOUT_TOMBSTONES.includes(collection)
}

// Also true for a document that does not exist.
export function isTombstone (record) {
  return !isStoredRecord(convertSnapshot(record))
}

// Without record, the tombstone belongs to nobody and only keeps its id from being used again.
export function buildTombstone ({ clock }, record) {
  return {
    ...Object.fromEntries(ROUTING_FIELDS.map((field) => [field, record?.get(field) ?? null])),
    purgedAt: clock.now(),
    syncedAt: FieldValue.serverTimestamp()
  }
}
