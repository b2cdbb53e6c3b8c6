// Copies each horse's teamId to the records under it. A sharingJobs document exists from the change of the horse until
// the last record matches, so an interrupted job can be resumed. firestore.rules makes every record created after the
// change carry the horse's new teamId, so one pass is enough.

import { FieldValue, Timestamp } from 'firebase-admin/firestore'

import { splitIntoChunks } from '../shared/chunks.js'
import { MINUTE_MS } from '../shared/limits.js'
import { MAX_IN_QUERY_VALUE_COUNT, readPages } from '../support/read-pages.js'

// Parents come first, because a transcript or an audit entry may copy teamId from its parent.
export const HORSE_RECORD_COLLECTIONS = ['visits', 'media', 'transcripts', 'auditEntries']

const INTERRUPTED_JOB_AGE_MS = 2 * MINUTE_MS

export function queueSharingJob ({ firestore }, transaction, { horseIds, ownerId, requestedBy }) {
  transaction.create(firestore.collection('sharingJobs').doc(), {
    horseIds, ownerId, requestedBy, createdAt: FieldValue.serverTimestamp()
  })
}

// Teammates' phones pull by syncedAt and drop a horse when it is unshared. Sharing therefore also rewrites records that
// kept their teamId through an interrupted unshare.
function isRecordOutdated (record, teamId, job) {
  if (record.get('teamId') !== teamId) return true
  return teamId !== null && record.get('syncedAt').toMillis() < job.get('createdAt').toMillis()
}

// Each page reads the horses again, so that of two overlapping jobs neither writes a superseded teamId.
function updateRecords ({ firestore }, records, job) {
  const horseIds = [...new Set(records.map((record) => record.get('horseId')))]
  const horseRefs = horseIds.map((horseId) => firestore.doc(`horses/${horseId}`))
  return firestore.runTransaction(async (transaction) => {
    const horses = await transaction.getAll(...horseRefs, { fieldMask: ['teamId'] })
    const teamIdsByHorseId = new Map(horses.map((horse) => [horse.id, horse.get('teamId') ?? null]))
    for (const record of records) {
      const teamId = teamIdsByHorseId.get(record.get('horseId'))
      if (isRecordOutdated(record, teamId, job)) {
        transaction.update(record.ref, { teamId, syncedAt: FieldValue.serverTimestamp() })
      }
    }
  })
}

async function runJob (context, job) {
  for (const horseIds of splitIntoChunks(job.get('horseIds'), MAX_IN_QUERY_VALUE_COUNT)) {
    for (const collection of HORSE_RECORD_COLLECTIONS) {
      const query = context.firestore.collection(collection)
        .where('horseId', 'in', horseIds)
        .select('horseId', 'teamId', 'syncedAt')
      for await (const records of readPages(query, context.pageSize)) await updateRecords(context, records, job)
    }
  }
  await job.ref.delete()
}

async function runMatchingJobs (context, query) {
  for await (const jobs of readPages(query, context.pageSize)) {
    for (const job of jobs) await runJob(context, job)
  }
}

// Includes jobs left by that user's earlier calls, so that repeating a failed call completes it.
export function runSharingJobs (context, requestedBy) {
  return runMatchingJobs(context, context.firestore.collection('sharingJobs').where('requestedBy', '==', requestedBy))
}

export function resumeSharingJobs (context) {
  const createdBefore = Timestamp.fromMillis(context.clock.now() - INTERRUPTED_JOB_AGE_MS)
  return runMatchingJobs(context, context.firestore.collection('sharingJobs').where('createdAt', '<', createdBefore))
}
