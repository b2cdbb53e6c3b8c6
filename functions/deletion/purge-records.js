// Purges deleted records. Age is measured by syncedAt, the server's time, and never by deletedAt, the phone's.
//
// A transaction first replaces the deleted record with a tombstone, after which firestore.rules refuses a restore and
// any write under it. The tombstone has hasPendingPurge until everything under it is gone, so a later run can resume.

import { FieldValue, Timestamp } from 'firebase-admin/firestore'

import { removeMediaFiles } from '../media/stored-files.js'
import { splitIntoChunks } from '../shared/chunks.js'
import { DELETION_RETENTION_MS } from '../shared/limits.js'
import { convertSnapshot } from '../support/documents.js'
import { readPages } from '../support/read-pages.js'
import { DELETABLE_COLLECTIONS, listDescendantQueries } from './record-tree.js'
import { buildTombstone, isTombstone, leavesTombstone, TOMBSTONE_SOURCE_FIELDS } from './tombstones.js'

const CONCURRENT_MEDIA_COUNT = 8

const isSyncedBefore = (record, cutoff) => record.get('syncedAt').toMillis() < cutoff.toMillis()

async function hasRecentChange (context, transaction, record, cutoff) {
  if (!isSyncedBefore(record, cutoff)) return true
  const results = await Promise.all(listDescendantQueries(context, record.ref).map(({ query }) => (
    transaction.get(query.where('syncedAt', '>=', cutoff).select('purgedAt'))
  )))
  return results.some(({ docs }) => docs.some((descendant) => !isTombstone(descendant)))
}

async function readClientHorses ({ firestore }, transaction, record) {
  if (record.ref.parent.id !== 'clients') return []
  const horses = await transaction.get(firestore.collection('horses').where('clientId', '==', record.id))
  return horses.docs
}

async function delistSharedHorses ({ firestore }, transaction, records) {
  const horses = records.filter((record) => record.ref.parent.id === 'horses' && record.get('teamId'))
  if (horses.length === 0) return
  // The horses of one client have one owner, and so one team.
  const team = await transaction.get(firestore.doc(`teams/${horses[0].get('teamId')}`))
  const horseIds = horses.map(({ id }) => id)
  if (team.exists) transaction.update(team.ref, { sharedHorseIds: FieldValue.arrayRemove(...horseIds) })
}

function tombstoneIfExpired (context, recordRef, cutoff) {
  return context.firestore.runTransaction(async (transaction) => {
    const record = await transaction.get(recordRef)
    if (isTombstone(record) || record.get('deletedAt') === null) return
    const roots = [record, ...await readClientHorses(context, transaction, record)]
    for (const root of roots) {
      if (await hasRecentChange(context, transaction, root, cutoff)) return
    }
    await delistSharedHorses(context, transaction, roots)
    for (const root of roots) transaction.set(root.ref, { ...buildTombstone(context, root), hasPendingPurge: true })
  })
}

async function removeFiles (context, mediaRecords) {
  for (const chunk of splitIntoChunks(mediaRecords, CONCURRENT_MEDIA_COUNT)) {
    await Promise.all(chunk.map((record) => removeMediaFiles(context, convertSnapshot(record))))
  }
}

// Files go before their documents, which are the only index of them.
async function purgePage (context, collection, page) {
  const records = page.filter((record) => !isTombstone(record))
  if (collection === 'media') await removeFiles(context, records)
  const batch = context.firestore.batch()
  for (const record of records) {
    if (leavesTombstone(collection)) batch.set(record.ref, buildTombstone(context, record))
    else batch.delete(record.ref)
  }
  await batch.commit()
}

async function completePurge (context, tombstone) {
  if (tombstone.ref.parent.id === 'media') await removeFiles(context, [tombstone])
  for (const { collection, query } of listDescendantQueries(context, tombstone.ref)) {
    for await (const page of readPages(query.select(...TOMBSTONE_SOURCE_FIELDS), context.pageSize)) {
      await purgePage(context, collection, page)
    }
  }
  await tombstone.ref.update({ hasPendingPurge: FieldValue.delete() })
}

async function purgeCollection (context, collection, cutoff) {
  const records = context.firestore.collection(collection)
  const deletedRecords = records.where('deletedAt', '!=', null).orderBy('deletedAt').select('deletedAt', 'syncedAt')
  for await (const page of readPages(deletedRecords, context.pageSize)) {
    for (const record of page) {
      if (isSyncedBefore(record, cutoff)) await tombstoneIfExpired(context, record.ref, cutoff)
    }
  }
  for await (const page of readPages(records.where('hasPendingPurge', '==', true), context.pageSize)) {
    for (const tombstone of page) await completePurge(context, tombstone)
  }
}

export async function purgeRecords (context) {
  const cutoff = Timestamp.fromMillis(context.clock.now() - DELETION_RETENTION_MS)
  for (const collection of DELETABLE_COLLECTIONS) await purgeCollection(context, collection, cutoff)
}
