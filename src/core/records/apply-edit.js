// Applies a user's edit inside a transaction: the record, its field versions, audit entries and queue entry.

import isEqual from 'fast-deep-equal'

import { createUserError } from '../errors.js'
import { getAuditEntriesKey } from '../storage/group-keys.js'
import { createQueueEntry, describeRecord, endEditingPeriods, isPeriodOpen, readQueueEntry, writeQueueEntry }
  from '../sync/queue-entry.js'
import { buildAuditEntry, isAuditedField } from './audit-entries.js'
import { readRecord, writeRecord } from './stored-records.js'
import { validateChanges } from './validate-fields.js'

// The audit entry that typing may still rewrite. A value merged from another phone ends the period.
async function findOpenAuditEntry (transaction, { entry, field, oldValue }, author) {
  const period = entry.editingPeriods[field]
  if (period === undefined || !isPeriodOpen(period, author)) return undefined
  const auditEntry = await transaction.get(getAuditEntriesKey(entry.visitId ?? entry.recordId), period.auditEntryId)
  return isEqual(auditEntry?.newValue, oldValue) ? auditEntry : undefined
}

// Returns the queue entry with the audit entry added.
async function auditChange (transaction, { entry, record, field, oldValue, isTyping }, author) {
  const { now, sessionId, generateId, authorName } = author
  const openAuditEntry = isTyping
    ? await findOpenAuditEntry(transaction, { entry, field, oldValue }, author)
    : undefined
  const auditEntry = buildAuditEntry({
    id: openAuditEntry?.id ?? generateId(),
    collection: entry.collection,
    record,
    field,
    oldValue: openAuditEntry ? openAuditEntry.oldValue : oldValue,
    newValue: record[field],
    at: record.fieldVersions[field].time,
    reason: 'edit',
    authorName
  })
  await writeRecord(transaction, 'auditEntries', auditEntry)

  const nextEntry = openAuditEntry ? entry : endEditingPeriods(entry, [field])
  if (!isTyping) return { ...nextEntry, auditEntryIds: [...nextEntry.auditEntryIds, auditEntry.id] }
  const period = { auditEntryId: auditEntry.id, lastEditAt: now, sessionId }
  return { ...nextEntry, editingPeriods: { ...nextEntry.editingPeriods, [field]: period } }
}

async function readEditableRecord (transaction, collection, record, userId) {
  const storedRecord = await readRecord(transaction, collection, record)
  if (storedRecord === undefined) throw createUserError('not-found', 'This record is no longer on this phone.')
  if (storedRecord.ownerId !== userId) {
    throw createUserError('permission-denied', 'Only the farrier who made this record can change it.')
  }
  return storedRecord
}

// `record` only identifies the target: changes apply to the stored copy, which may be newer than the caller's.
// `changes` is an object, or a function from the stored copy to one.
export async function applyEdit (transaction, { collection, record, changes, isTyping = false }, author) {
  const { userId, deviceId, now } = author
  const previous = await readEditableRecord(transaction, collection, record, userId)
  const values = validateChanges(collection, typeof changes === 'function' ? changes(previous) : changes)
  const changedFields = Object.keys(values).filter((field) => !isEqual(values[field], previous[field]))
  if (changedFields.length === 0) return previous

  let entry = await readQueueEntry(transaction, collection, record.id) ??
    createQueueEntry({ collection, record: previous, now })
  const edited = {
    ...previous, ...values, updatedAt: Math.max(now, previous.updatedAt), fieldVersions: { ...previous.fieldVersions }
  }
  for (const field of changedFields) {
    const previousVersion = previous.fieldVersions[field] ?? null
    // An edit made after seeing a value must win over it, even on a phone whose clock is behind.
    edited.fieldVersions[field] = { time: Math.max(now, (previousVersion?.time ?? 0) + 1), deviceId }
    entry = { ...entry, baseVersions: { [field]: previousVersion, ...entry.baseVersions } }
    if (isAuditedField(field)) {
      const change = { entry, record: edited, field, oldValue: previous[field], isTyping }
      entry = await auditChange(transaction, change, author)
    }
  }
  await writeRecord(transaction, collection, edited)
  await writeQueueEntry(transaction, { ...entry, ...describeRecord(collection, edited) })
  return edited
}
