// Reads the records that a share lists, as they are now: a record that is deleted, or whose ancestor is, is absent.

import { splitIntoChunks } from '../shared/chunks.js'
import { convertSnapshot, isStoredRecord, readDocument } from '../support/documents.js'
import { canReadRecord } from '../support/horse-access.js'
import { MAX_IN_QUERY_VALUE_COUNT } from '../support/read-pages.js'

function isLiveRecord (record) {
  return isStoredRecord(record) && !record.deletedAt
}

async function readLiveRecords ({ firestore }, collection, ids, horse) {
  if (ids.length === 0) return []
  const snapshots = await firestore.getAll(...ids.map((id) => firestore.collection(collection).doc(id)))
  return snapshots.map(convertSnapshot)
    .filter((record) => isLiveRecord(record) && record.horseId === horse.id)
    .map((record) => ({ ...record, receivedAt: record.receivedAt.toMillis() }))
}

async function readAuditEntries ({ firestore }, visitIds) {
  const snapshots = await Promise.all(splitIntoChunks(visitIds, MAX_IN_QUERY_VALUE_COUNT).map((chunk) => (
    firestore.collection('auditEntries').where('visitId', 'in', chunk).get()
  )))
  return snapshots.flatMap((snapshot) => snapshot.docs.map(convertSnapshot))
}

function groupByVisitId (records, visits) {
  const recordsByVisitId = new Map(visits.map((visit) => [visit.id, []]))
  for (const record of records) recordsByVisitId.get(record.visitId)?.push(record)
  return recordsByVisitId
}

// Resolves null when the horse or its client is deleted, or user has no current access to the horse.
export async function readShareableHorse (context, user, horseId) {
  const horse = await readDocument(context, 'horses', horseId)
  if (!isLiveRecord(horse) || !canReadRecord(user, horse)) return null
  const client = await readDocument(context, 'clients', horse.clientId)
  return client === null || isLiveRecord(client) ? horse : null
}

// Resolves { visits, media }. visits also holds the visit of each media record that is shared on its own.
export async function readSharedRecords (context, horse, { visitIds, mediaIds }) {
  const media = await readLiveRecords(context, 'media', mediaIds, horse)
  const allVisitIds = new Set([...visitIds, ...media.map(({ visitId }) => visitId)])
  const visits = await readLiveRecords(context, 'visits', [...allVisitIds], horse)
  const liveVisitIds = new Set(visits.map(({ id }) => id))
  return { visits, media: media.filter(({ visitId }) => liveVisitIds.has(visitId)) }
}

// Resolves the sources of buildReport. Transcripts and edit history are not even read unless the share includes notes.
export async function readReportSources (context, horse, share) {
  const { visits, media } = await readSharedRecords(context, horse, share)
  const audioIds = media.filter(({ kind }) => kind === 'audio').map(({ id }) => id)
  const [transcriptList, auditEntries] = share.includeNotes
    ? await Promise.all([
      readLiveRecords(context, 'transcripts', audioIds, horse),
      readAuditEntries(context, share.visitIds)
    ])
    : [[], []]

  const transcripts = Object.fromEntries(transcriptList.map((transcript) => [transcript.id, transcript]))
  const mediaByVisitId = groupByVisitId(media, visits)
  const auditEntriesByVisitId = groupByVisitId(auditEntries, visits)
  const selectedVisitIds = new Set(share.visitIds)
  return visits.map((visit) => ({
    visit,
    horseName: horse.name,
    media: mediaByVisitId.get(visit.id),
    transcripts,
    auditEntries: auditEntriesByVisitId.get(visit.id),
    isMediaOnly: !selectedVisitIds.has(visit.id)
  }))
}
