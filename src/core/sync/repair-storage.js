// Rebuilds what the server cannot supply after a stored value proved unreadable: horse summaries, the deleted-media
// index and queue entries. Records themselves return with the next pull, whose cursors were reset.

import { splitIntoChunks } from '#shared/chunks.js'
import { getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { COLLECTIONS, getLineage } from '../records/collections.js'
import { summarizeVisits } from '../records/horse-summary.js'
import { getSummaryKey, indexDeletedMedia } from '../records/stored-records.js'
import { ACCOUNT_KEY, DELETED_MEDIA_KEY, getAuditEntriesKey, parseGroupKey } from '../storage/group-keys.js'
import { createQueueEntry, getQueueKey, readQueueEntry, writeQueueEntry } from './queue-entry.js'

const KEYS_PER_TRANSACTION = 200

async function rebuildSummaries ({ database }, { storedKeys, damagedKeys }) {
  const visitKeys = storedKeys.filter((key) => parseGroupKey(key).table === 'visits')
  const getHorseId = (key) => parseGroupKey(key).groupId
  const isAffected = (key) => damagedKeys.has(key) || damagedKeys.has(getSummaryKey(getHorseId(key)))
  for (const horseId of new Set(visitKeys.filter(isAffected).map(getHorseId))) {
    await database.transact(async (transaction) => {
      const visits = await transaction.list(visitKeys.filter((key) => getHorseId(key) === horseId))
      await transaction.set(getSummaryKey(horseId), horseId, summarizeVisits(horseId, visits))
    })
  }
}

async function hasUnsentFile ({ files, userId }, media) {
  return media.uploadState !== 'done' && files.exists(files.getUri(getMediaPath(userId, media, 'original')))
}

// Queues whatever may be unsent. Pushing what the server already has writes nothing.
async function requeueRecord (transaction, session, collection, record) {
  const { clock, deviceId } = session
  const subjectId = getLineage(collection, record).visitId ?? record.id
  const auditEntries = await transaction.list([getAuditEntriesKey(subjectId)])
  const isUnsent = (auditEntry) => (
    auditEntry.recordType === collection && auditEntry.recordId === record.id && auditEntry.syncedAt === null
  )
  const ownVersions = Object.entries(record.fieldVersions).filter(([, version]) => version.deviceId === deviceId)
  const entry = await readQueueEntry(transaction, collection, record.id) ??
    createQueueEntry({ collection, record, now: clock.now() })
  await writeQueueEntry(transaction, {
    ...entry,
    isNew: record.syncedAt === null,
    baseVersions: Object.fromEntries(ownVersions),
    auditEntryIds: auditEntries.filter(isUnsent).map(({ id }) => id),
    editingPeriods: {},
    variants: collection === 'media' && await hasUnsentFile(session, record) ? listMediaVariants(record) : []
  })
}

async function scanRecords (session, { storedKeys, damagedKeys }) {
  const keys = storedKeys.filter((key) => COLLECTIONS[parseGroupKey(key).table]?.editableFields.length > 0)
  for (const batch of splitIntoChunks(keys, KEYS_PER_TRANSACTION)) {
    await session.database.transact(async (transaction) => {
      await transaction.prefetch(batch)
      for (const key of batch) {
        const { table } = parseGroupKey(key)
        for (const record of await transaction.list([key])) {
          if (table === 'media') await indexDeletedMedia(transaction, record)
          const isAffected = record.ownerId === session.userId && damagedKeys.has(getQueueKey(record.id))
          if (isAffected) await requeueRecord(transaction, session, table, record)
        }
      }
    })
  }
}

export async function repairStorage (session, keys) {
  const storedKeys = await session.database.transact((transaction) => transaction.listKeys())
  const damage = { storedKeys, damagedKeys: new Set(keys) }
  await rebuildSummaries(session, damage)
  if (keys.some((key) => key === DELETED_MEDIA_KEY || parseGroupKey(key).table === 'queue')) {
    await scanRecords(session, damage)
  }
  await session.database.transact(async (transaction) => {
    const remainingKeys = (await transaction.get(ACCOUNT_KEY, 'damagedKeys')).filter((key) => !keys.includes(key))
    await transaction.set(ACCOUNT_KEY, 'damagedKeys', remainingKeys.length > 0 ? remainingKeys : null)
  })
}
