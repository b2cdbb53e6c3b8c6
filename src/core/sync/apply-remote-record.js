// Merges the server's copy of a record into the local one. This is also the acknowledgement of a push: a field leaves
// the queue only when the server holds its version or a later one, so an edit made in flight stays queued.

import isEqual from 'fast-deep-equal'

import { buildConflictEntries } from '../records/audit-entries.js'
import { readRecord, writeRecord } from '../records/stored-records.js'
import { mergeRecord } from './merge.js'
import { describeRecord, readQueueEntry, writeQueueEntry } from './queue-entry.js'

// Returns the ids of the audit entries that were not stored already.
async function storeConflicts (transaction, { collection, record, conflicts }, { now, authorName }) {
  const auditEntryIds = []
  for (const auditEntry of buildConflictEntries({ collection, record, conflicts, at: now, authorName })) {
    if (await readRecord(transaction, 'auditEntries', auditEntry) !== undefined) continue
    await writeRecord(transaction, 'auditEntries', auditEntry)
    auditEntryIds.push(auditEntry.id)
  }
  return auditEntryIds
}

export async function applyRemoteRecord (transaction, collection, remote, author) {
  const local = await readRecord(transaction, collection, remote)
  const entry = await readQueueEntry(transaction, collection, remote.id)
  const { record, baseVersions, conflicts } = local === undefined
    ? { record: remote, baseVersions: {}, conflicts: [] }
    : mergeRecord({ collection, local, remote, baseVersions: entry?.baseVersions ?? {}, deviceId: author.deviceId })
  if (!isEqual(record, local)) await writeRecord(transaction, collection, record)
  if (entry === undefined) return

  const conflictEntryIds = await storeConflicts(transaction, { collection, record, conflicts }, author)
  await writeQueueEntry(transaction, {
    ...entry,
    ...describeRecord(collection, record),
    isNew: false,
    baseVersions,
    auditEntryIds: [...entry.auditEntryIds, ...conflictEntryIds]
  })
}
