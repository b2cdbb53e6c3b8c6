// Removes records from the phone after a purge or an unshare, with their descendants and files. Unsent work and its
// ancestors stay.

import { getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { findVisit, readHorseVisits, readRecord, removeRecord } from '../records/stored-records.js'
import { getAuditEntriesKey, getMediaGroupKey, getTeamVisitIdsKey, getTranscriptsKey, listShardKeys }
  from '../storage/group-keys.js'
import { getQueueEntryId, getQueueKey, hasEditingPeriods, isPending } from './queue-entry.js'

// The ids of records with unsent work, and of their ancestors. A transcript shares its media's id.
async function readProtectedIds (transaction) {
  const protectedIds = new Set()
  for (const entry of await transaction.list(listShardKeys('queue'))) {
    if (!isPending(entry) && !hasEditingPeriods(entry)) continue
    const horse = entry.horseId && await readRecord(transaction, 'horses', { id: entry.horseId })
    for (const id of [entry.recordId, entry.visitId, entry.horseId, horse?.clientId]) protectedIds.add(id)
  }
  return protectedIds
}

// A visit's tombstone lacks startedAt, which is part of its group key.
function findPurgedRecord (transaction, collection, tombstone) {
  return collection === 'visits'
    ? findVisit(transaction, tombstone.horseId, tombstone.id)
    : readRecord(transaction, collection, tombstone)
}

async function listChildren (transaction, collection, record) {
  if (collection === 'horses') return { collection: 'visits', records: await readHorseVisits(transaction, record.id) }
  if (collection === 'visits') {
    return { collection: 'media', records: await transaction.list([getMediaGroupKey(record.id)]) }
  }
  const transcript = collection === 'media' && await transaction.get(getTranscriptsKey(record.horseId), record.id)
  return { collection: 'transcripts', records: transcript ? [transcript] : [] }
}

// Files go before the commit: if it fails, the removal is repeated, whereas a file left after it would stay forever.
export async function createRecordRemover (transaction, { files, userId }) {
  const protectedIds = await readProtectedIds(transaction)

  async function removeAttachments (collection, record) {
    const auditKey = getAuditEntriesKey(record.visitId ?? record.id)
    for (const auditEntry of await transaction.list([auditKey])) {
      if (auditEntry.recordId === record.id) await transaction.set(auditKey, auditEntry.id, null)
    }
    await transaction.set(getQueueKey(record.id), getQueueEntryId(collection, record.id), null)
    if (collection !== 'media') return
    for (const variant of listMediaVariants(record)) {
      await files.remove(files.getUri(getMediaPath(userId, record, variant)))
    }
  }

  async function removeTree (collection, record, shouldRemove) {
    const children = await listChildren(transaction, collection, record)
    for (const child of children.records) await removeTree(children.collection, child, shouldRemove)
    if (protectedIds.has(record.id) || !shouldRemove(record)) return
    await removeAttachments(collection, record)
    await removeRecord(transaction, collection, record)
  }

  // Team records that arrived before their parent, which may now never arrive.
  async function removeOrphans (horseId, shouldRemove) {
    const visitIds = Object.keys(await transaction.getGroup(getTeamVisitIdsKey(horseId)))
    const keysByCollection = {
      media: visitIds.map(getMediaGroupKey),
      transcripts: [getTranscriptsKey(horseId)],
      auditEntries: visitIds.map(getAuditEntriesKey)
    }
    for (const [collection, keys] of Object.entries(keysByCollection)) {
      for (const record of await transaction.list(keys)) await removeTree(collection, record, shouldRemove)
    }
    for (const visitId of visitIds) await transaction.set(getTeamVisitIdsKey(horseId), visitId, null)
  }

  async function removePurged (collection, tombstone) {
    const record = await findPurgedRecord(transaction, collection, tombstone)
    if (record !== undefined) await removeTree(collection, record, () => true)
  }

  // The user keeps read access to their own visits. They stay stored, and hidden while the horse is missing.
  async function removeUnsharedHorse (horseId) {
    const isForeign = (record) => record.ownerId !== userId && record.horseOwnerId !== userId
    for (const visit of await readHorseVisits(transaction, horseId)) await removeTree('visits', visit, isForeign)
    await removeOrphans(horseId, isForeign)
    const horse = await readRecord(transaction, 'horses', { id: horseId })
    if (horse !== undefined) await removeTree('horses', horse, isForeign)
  }

  return { removePurged, removeUnsharedHorse }
}
