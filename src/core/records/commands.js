// Thunks that save and load records. A save resolves once it is stored, and rejects with nothing stored otherwise.

import { splitIntoChunks } from '#shared/chunks.js'

import { yieldToEventLoop } from '../event-loop.js'
import { DELETED_MEDIA_KEY, getAuditEntriesKey, getMediaGroupKey } from '../storage/group-keys.js'
import { endEditingPeriods, updateQueueEntry } from '../sync/queue-entry.js'
import { applyCreate } from './apply-create.js'
import { applyEdit } from './apply-edit.js'
import { listVisitDetailKeys, loadHorses, loadVisits } from './load-records.js'
import { compareAuditEntries, compareMedia } from './ordering.js'
import { selectAreVisitDetailsLoaded, selectIsHorseLoaded } from './selectors.js'
import { readRecord } from './stored-records.js'

const SAVE_BATCH_SIZE = 100
const VISIT_BATCH_SIZE = 100

async function forEachBatch (items, batchSize, processBatch) {
  for (const [index, batch] of splitIntoChunks(items, batchSize).entries()) {
    if (index > 0) await yieldToEventLoop()
    await processBatch(batch)
  }
}

// Each operation is { collection, fields } to create, or { collection, record, changes, isTyping } to edit.
// A later operation sees the earlier ones, so parents go first.
export const saveRecords = (operations) => async (dispatch, getState, { getSession }) => {
  const { database, getAuthor } = getSession()
  const author = getAuthor()
  return database.transact(async (transaction) => {
    const records = []
    await forEachBatch(operations, SAVE_BATCH_SIZE, async (batch) => {
      for (const operation of batch) {
        const applyOperation = operation.record === undefined ? applyCreate : applyEdit
        records.push(await applyOperation(transaction, operation, author))
      }
    })
    return records
  }, { isUserChange: true })
}

export const createRecord = ({ collection, fields }) => async (dispatch) => {
  const [record] = await dispatch(saveRecords([{ collection, fields }]))
  return record
}

// With isTyping, one audit entry covers the editing period, which a minute's pause or endEditingPeriod ends.
export const editRecord = ({ collection, record, changes, isTyping }) => async (dispatch) => {
  const [editedRecord] = await dispatch(saveRecords([{ collection, record, changes, isTyping }]))
  return editedRecord
}

export const endEditingPeriod = ({ collection, record, field }) => async (dispatch, getState, { getSession }) => {
  await getSession().database.transact((transaction) => (
    updateQueueEntry(transaction, { collection, recordId: record.id }, (entry) => endEditingPeriods(entry, [field]))
  ))
}

// Loads a horse's visits and transcripts ahead of the rest of the history.
export const loadHorseVisits = (horseId) => async (dispatch, getState, { getSession }) => {
  if (!selectIsHorseLoaded(getState(), horseId)) await loadHorses(getSession(), [horseId])
}

// Loads the visits' media and audit entries.
export const loadVisitDetails = (visitIds) => async (dispatch, getState, { getSession }) => {
  const missingIds = visitIds.filter((visitId) => !selectAreVisitDetailsLoaded(getState(), visitId))
  await forEachBatch(missingIds, VISIT_BATCH_SIZE, (batch) => loadVisits(getSession(), batch))
}

// Resolves to { [visitId]: { media, auditEntries } } and leaves the state alone. Deleted media is left out.
export const readVisitDetails = (visitIds) => async (dispatch, getState, { getSession }) => {
  const { database } = getSession()
  const details = {}
  await forEachBatch(visitIds, VISIT_BATCH_SIZE, (batch) => database.transact(async (transaction) => {
    await transaction.prefetch(batch.flatMap(listVisitDetailKeys))
    for (const visitId of batch) {
      const media = await transaction.list([getMediaGroupKey(visitId)])
      const auditEntries = await transaction.list([getAuditEntriesKey(visitId)])
      details[visitId] = {
        media: media.filter((item) => item.deletedAt === null).sort(compareMedia),
        auditEntries: auditEntries.sort(compareAuditEntries)
      }
    }
  }))
  return details
}

export const readDeletedMedia = () => async (dispatch, getState, { getSession }) => {
  return getSession().database.transact(async (transaction) => {
    const references = await transaction.list([DELETED_MEDIA_KEY])
    await transaction.prefetch(references.map(({ visitId }) => getMediaGroupKey(visitId)))
    const media = await Promise.all(references.map((reference) => readRecord(transaction, 'media', reference)))
    return media.filter((item) => item !== undefined)
  })
}
