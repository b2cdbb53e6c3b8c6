// The queue holds one entry per record with unsent work. It names the work; the values stay in the record.
//
//   isNew           the server has not confirmed the record's creation
//   baseVersions    changed field → the version that the edit replaced (null for the value at creation)
//   auditEntryIds   finished audit entries to send
//   editingPeriods  field → { auditEntryId, lastEditAt, sessionId } while typing still rewrites that audit entry
//   variants        media files to upload, in order; they wait while the media isDeleted
//   refusal         why the server last refused the work, or null

import { MINUTE_MS } from '#shared/limits.js'

import { COLLECTIONS, getLineage } from '../records/collections.js'
import { getShardKey } from '../storage/group-keys.js'

export const EDITING_PAUSE_MS = MINUTE_MS

export const getQueueEntryId = (collection, recordId) => `${collection}/${recordId}`
export const getQueueKey = (recordId) => getShardKey('queue', recordId)

export function hasRecordChanges (entry) {
  return entry.isNew || entry.auditEntryIds.length > 0 || Object.keys(entry.baseVersions).length > 0
}

export const hasUploads = (entry) => entry.variants.length > 0 && !entry.isDeleted
export const hasEditingPeriods = (entry) => Object.keys(entry.editingPeriods).length > 0
export const isPending = (entry) => hasRecordChanges(entry) || hasUploads(entry)

export function createQueueEntry ({ collection, record, now }) {
  return {
    id: getQueueEntryId(collection, record.id),
    collection,
    recordId: record.id,
    groupKey: COLLECTIONS[collection].getGroupKey(record),
    ...getLineage(collection, record),
    mediaKind: record.kind ?? null,
    queuedAt: now,
    isNew: false,
    baseVersions: {},
    auditEntryIds: [],
    editingPeriods: {},
    variants: [],
    refusal: null,
    ...describeRecord(collection, record)
  }
}

// The parts of an entry that follow the record's editable fields.
export function describeRecord (collection, record) {
  const parent = COLLECTIONS[collection].getParent(record)
  return { parent, isDeleted: Boolean(record.deletedAt) }
}

// A pause or a restart ends a period. Math.abs covers a clock that was set back.
export function isPeriodOpen (period, { now, sessionId }) {
  return period.sessionId === sessionId && Math.abs(now - period.lastEditAt) < EDITING_PAUSE_MS
}

export function endEditingPeriods (entry, fields = Object.keys(entry.editingPeriods)) {
  const editingPeriods = { ...entry.editingPeriods }
  const auditEntryIds = [...entry.auditEntryIds]
  for (const field of fields.filter((field) => field in editingPeriods)) {
    auditEntryIds.push(editingPeriods[field].auditEntryId)
    delete editingPeriods[field]
  }
  return { ...entry, editingPeriods, auditEntryIds }
}

export function readQueueEntry (transaction, collection, recordId) {
  return transaction.get(getQueueKey(recordId), getQueueEntryId(collection, recordId))
}

// An entry with no work left is removed.
export function writeQueueEntry (transaction, entry) {
  const hasWork = hasRecordChanges(entry) || hasEditingPeriods(entry) || entry.variants.length > 0
  return transaction.set(getQueueKey(entry.recordId), entry.id, hasWork ? entry : null)
}

// Does nothing if the record has no entry.
export async function updateQueueEntry (transaction, { collection, recordId }, update) {
  const entry = await readQueueEntry(transaction, collection, recordId)
  if (entry !== undefined) await writeQueueEntry(transaction, update(entry))
}
