// Reads and writes records inside a transaction, and keeps the horse summaries and the deleted-media index in step.

import { DELETED_MEDIA_KEY, getShardKey, getVisitsKey } from '../storage/group-keys.js'
import { COLLECTIONS } from './collections.js'
import { addVisitToSummary, affectsSummary, createHorseSummary, summarizeVisits } from './horse-summary.js'

export const getSummaryKey = (horseId) => getShardKey('summaries', horseId)

export function listVisitKeys (summary) {
  return summary?.years.map((year) => getVisitsKey(summary.id, year)) ?? []
}

// `record` needs only its id and the fields of its group key.
export function readRecord (transaction, collection, record) {
  return transaction.get(COLLECTIONS[collection].getGroupKey(record), record.id)
}

export async function readHorseVisits (transaction, horseId) {
  return transaction.list(listVisitKeys(await transaction.get(getSummaryKey(horseId), horseId)))
}

export async function findVisit (transaction, horseId, visitId) {
  return (await readHorseVisits(transaction, horseId)).find((visit) => visit.id === visitId)
}

async function rebuildSummary (transaction, horseId) {
  const summary = summarizeVisits(horseId, await readHorseVisits(transaction, horseId))
  await transaction.set(getSummaryKey(horseId), horseId, summary)
}

async function updateSummary (transaction, previousVisit, visit) {
  const { horseId } = visit
  if (previousVisit === undefined) {
    const summary = await transaction.get(getSummaryKey(horseId), horseId) ?? createHorseSummary(horseId)
    await transaction.set(getSummaryKey(horseId), horseId, addVisitToSummary(summary, visit))
  } else if (affectsSummary(previousVisit, visit)) {
    await rebuildSummary(transaction, horseId)
  }
}

// History loading finds a horse's transcripts through its summary, and a transcript may arrive before any visit.
async function ensureSummary (transaction, horseId) {
  if (await transaction.get(getSummaryKey(horseId), horseId) === undefined) await rebuildSummary(transaction, horseId)
}

export function indexDeletedMedia (transaction, { id, visitId, deletedAt }) {
  return transaction.set(DELETED_MEDIA_KEY, id, deletedAt === null ? null : { id, visitId })
}

export async function writeRecord (transaction, collection, record) {
  const groupKey = COLLECTIONS[collection].getGroupKey(record)
  const previousRecord = await transaction.get(groupKey, record.id)
  await transaction.set(groupKey, record.id, record)
  if (collection === 'visits') await updateSummary(transaction, previousRecord, record)
  if (collection === 'transcripts') await ensureSummary(transaction, record.horseId)
  if (collection === 'media' && (previousRecord?.deletedAt ?? null) !== record.deletedAt) {
    await indexDeletedMedia(transaction, record)
  }
}

export async function removeRecord (transaction, collection, record) {
  await transaction.set(COLLECTIONS[collection].getGroupKey(record), record.id, null)
  if (collection === 'visits') await rebuildSummary(transaction, record.horseId)
  if (collection === 'media') await transaction.set(DELETED_MEDIA_KEY, record.id, null)
}
