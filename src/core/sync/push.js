// Pushes one queue entry in one server transaction: read the document, merge, write the changed fields and the audit
// entries. Every step can be repeated, so a lost response is harmless.

import { INITIAL_SERVER_FIELDS } from '../records/apply-create.js'
import { buildConflictEntries } from '../records/audit-entries.js'
import { writeRecord } from '../records/stored-records.js'
import { getAuditEntriesKey } from '../storage/group-keys.js'
import { applyRemoteRecord } from './apply-remote-record.js'
import { mergeRecord } from './merge.js'
import { hasRecordChanges, readQueueEntry, updateQueueEntry } from './queue-entry.js'
import { createRefusal } from './refusals.js'
import { withTimeout } from './timeout.js'

// Bounds the size of a commit. The rest go in the next push.
const MAX_AUDIT_ENTRIES_PER_PUSH = 10

async function readUnsentWork (transaction, { collection, recordId }) {
  const entry = await readQueueEntry(transaction, collection, recordId)
  if (entry === undefined || !hasRecordChanges(entry)) return null
  const local = await transaction.get(entry.groupKey, recordId)
  const auditGroup = await transaction.getGroup(getAuditEntriesKey(entry.visitId ?? recordId))
  const auditEntryIds = entry.auditEntryIds.slice(0, MAX_AUDIT_ENTRIES_PER_PUSH)
  return { entry, local, auditEntryIds, auditEntries: auditEntryIds.flatMap((id) => auditGroup[id] ?? []) }
}

// An edit's audit entry is never committed before its value, so it needs a read only if the server's field is as new.
function canExist (auditEntry, remote) {
  return auditEntry.reason === 'conflict' || remote?.fieldVersions[auditEntry.field]?.time >= auditEntry.at
}

async function filterMissingEntries (serverTransaction, auditEntries, remote) {
  const existing = await Promise.all(auditEntries.map((auditEntry) => (
    canExist(auditEntry, remote) ? serverTransaction.get('auditEntries', auditEntry.id) : null
  )))
  return auditEntries.filter((_, index) => existing[index] === null)
}

// Returns the record as the server will hold it.
function writeChangedFields (serverTransaction, { collection, remote, merged }) {
  const { record, baseVersions } = merged
  const changedFields = Object.keys(baseVersions)
  if (changedFields.length === 0) return remote
  const changes = { updatedAt: record.updatedAt, fieldVersions: { ...remote.fieldVersions } }
  for (const field of changedFields) {
    changes[field] = record[field]
    changes.fieldVersions[field] = record.fieldVersions[field]
  }
  serverTransaction.update(collection, record.id, changes)
  return { ...remote, ...changes }
}

// Sharing may have changed while the phone was offline, so new documents take the server's teamId. An existing record
// has its horse's, except while the server is still copying a change, which ends in a refusal and a read of the horse.
async function readRemote (serverTransaction, entry, local) {
  const needsHorse = local.horseId !== undefined && (entry.isNew || entry.refusal !== null)
  const [remote, horse] = await Promise.all([
    serverTransaction.get(entry.collection, local.id),
    needsHorse ? serverTransaction.get('horses', local.horseId) : undefined
  ])
  if (remote?.purgedAt || horse === null || horse?.purgedAt) throw createRefusal('purged', entry)
  return { remote, sharing: local.horseId === undefined ? {} : { teamId: (horse ?? remote ?? local).teamId } }
}

async function writeToServer (serverTransaction, { entry, local, auditEntries }, { deviceId, authorName, now }) {
  const { collection, baseVersions } = entry
  const { remote, sharing } = await readRemote(serverTransaction, entry, local)
  const merged = remote && mergeRecord({ collection, local, remote, baseVersions, deviceId })
  const conflictEntries = merged ? buildConflictEntries({ collection, ...merged, at: now, authorName }) : []
  const missingEntries = await filterMissingEntries(serverTransaction, [...auditEntries, ...conflictEntries], remote)

  const record = merged
    ? writeChangedFields(serverTransaction, { collection, remote, merged })
    : { ...local, ...INITIAL_SERVER_FIELDS[collection], ...sharing }
  if (!merged) serverTransaction.create(collection, record)
  for (const auditEntry of missingEntries) serverTransaction.create('auditEntries', { ...auditEntry, ...sharing })
  return { record, conflictEntries: conflictEntries.filter((auditEntry) => missingEntries.includes(auditEntry)) }
}

export async function pushEntry ({ database, remoteDatabase, getAuthor }, queuedEntry) {
  const work = await database.transact((transaction) => readUnsentWork(transaction, queuedEntry))
  if (work === null) return
  if (work.local === undefined) throw createRefusal('unreadable', queuedEntry)

  const { record, conflictEntries } = await withTimeout(
    remoteDatabase.runTransaction((serverTransaction) => writeToServer(serverTransaction, work, getAuthor()))
  )

  // After a sign-out the database is closed and refuses this, so a late response changes nothing.
  await database.transact(async (transaction) => {
    if (await readQueueEntry(transaction, work.entry.collection, record.id) === undefined) return
    for (const auditEntry of conflictEntries) await writeRecord(transaction, 'auditEntries', auditEntry)
    await applyRemoteRecord(transaction, work.entry.collection, record, getAuthor())
    await updateQueueEntry(transaction, work.entry, (entry) => ({
      ...entry, refusal: null, auditEntryIds: entry.auditEntryIds.filter((id) => !work.auditEntryIds.includes(id))
    }))
  })
}
