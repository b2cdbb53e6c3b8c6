// Pulls changed documents, a page at a time per collection and scope. A page and its cursor share one write.

import isEqual from 'fast-deep-equal'

import { MINUTE_MS } from '#shared/limits.js'

import { COLLECTIONS, getLineage } from '../records/collections.js'
import { ACCOUNT_KEY, CURSORS_KEY, getTeamVisitIdsKey } from '../storage/group-keys.js'
import { applyRemoteRecord } from './apply-remote-record.js'
import { advanceCursor, getStartPosition } from './cursor.js'
import { getQueueKey } from './queue-entry.js'
import { createRecordRemover } from './remove-records.js'
import { selectIsRestored, selectTeam } from './selectors.js'
import { restoreProgressed } from './slice.js'
import { getCursorId, syncAccount } from './sync-account.js'
import { queueNewThumbnails } from './thumbnail-queue.js'
import { withTimeout } from './timeout.js'

export const PAGE_SIZE = 1000
const PAGE_TIMEOUT_MS = 3 * MINUTE_MS

// A scope is the documents in which any of `fields` equals `value`.
function listScopes ({ userId, getState }, collection) {
  const { ownerFields, hasTeamScope } = COLLECTIONS[collection]
  const team = selectTeam(getState())
  const ownScope = { name: 'own', fields: ownerFields, value: userId }
  return hasTeamScope && team ? [ownScope, { name: 'team', fields: ['teamId'], value: team.id }] : [ownScope]
}

// Keeps other farriers' records of horses that the team's document lists. Sharing reaches the records before the list,
// so the others are noted, and fetched again if their horse is listed later.
async function filterTeamRecords (transaction, { collection, records, userId }) {
  const { team, withheldHorseIds = [] } = await transaction.getGroup(ACCOUNT_KEY)
  const sharedHorseIds = new Set(team?.sharedHorseIds)
  const getHorseId = (record) => getLineage(collection, record).horseId
  const foreignRecords = records.filter((record) => record.ownerId !== userId && record.horseOwnerId !== userId)
  const unlistedIds = foreignRecords.map(getHorseId).filter((horseId) => !sharedHorseIds.has(horseId))
  if (unlistedIds.length > 0) {
    await transaction.set(ACCOUNT_KEY, 'withheldHorseIds', [...new Set([...withheldHorseIds, ...unlistedIds])])
  }
  return foreignRecords.filter((record) => sharedHorseIds.has(getHorseId(record)))
}

async function indexTeamVisits (transaction, records) {
  const children = records.filter((record) => record.visitId)
  await transaction.prefetch(children.map(({ horseId }) => getTeamVisitIdsKey(horseId)))
  for (const { horseId, visitId } of children) await transaction.set(getTeamVisitIdsKey(horseId), visitId, true)
}

async function storePage (transaction, session, { collection, scope, documents }) {
  const tombstones = documents.filter((remote) => remote.purgedAt)
  let records = documents.filter((remote) => !remote.purgedAt)
  if (scope.name === 'team') {
    records = await filterTeamRecords(transaction, { collection, records, userId: session.userId })
    await indexTeamVisits(transaction, records)
  }

  const { getGroupKey } = COLLECTIONS[collection]
  await transaction.prefetch(records.flatMap((remote) => [getGroupKey(remote), getQueueKey(remote.id)]))
  if (collection === 'media') await queueNewThumbnails(transaction, records)
  const author = session.getAuthor()
  for (const remote of records) await applyRemoteRecord(transaction, collection, remote, author)

  if (tombstones.length === 0) return
  const { removePurged } = await createRecordRemover(transaction, session)
  for (const tombstone of tombstones) await removePurged(collection, tombstone)
}

// The request may fail before it is awaited, or never be awaited; allSettled marks its rejection as handled.
function requestPage ({ remoteDatabase }, query) {
  const request = withTimeout(remoteDatabase.listChanges({ ...query, pageSize: PAGE_SIZE }), PAGE_TIMEOUT_MS)
  Promise.allSettled([request])
  return request
}

async function pullScope (session, { collection, scope, onPage }) {
  const { clock, database } = session
  const cursorId = getCursorId(collection, scope.name)
  const pullStartedAt = clock.now()
  let cursor = await database.transact((transaction) => transaction.get(CURSORS_KEY, cursorId))
  let request = requestPage(session, { collection, scope, after: getStartPosition(cursor) })

  while (true) {
    const { documents, position } = await request
    const isLastPage = documents.length < PAGE_SIZE
    // The next page downloads while this one is stored.
    if (!isLastPage) request = requestPage(session, { collection, scope, after: position })
    const nextCursor = advanceCursor(cursor, { position, isLastPage, pullStartedAt, now: clock.now() })
    if (documents.length === 0 && nextCursor === cursor) return
    const isStored = await database.transact(async (transaction) => {
      // The cursor was reset, or another pull moved it, while this page was in flight.
      if (!isEqual(await transaction.get(CURSORS_KEY, cursorId), cursor)) return false
      await storePage(transaction, session, { collection, scope, documents })
      if (nextCursor !== cursor) await transaction.set(CURSORS_KEY, cursorId, nextCursor)
      return true
    })
    if (!isStored) return pullScope(session, { collection, scope, onPage })
    onPage?.(documents.length)
    if (isLastPage) return
    cursor = nextCursor
  }
}

export async function pullCollection (session, collection, onPage) {
  for (const scope of listScopes(session, collection)) await pullScope(session, { collection, scope, onPage })
}

function createRestoreReporter ({ dispatch, getState }, collectionCount) {
  const isRestoring = !selectIsRestored(getState())
  let recordCount = 0
  let finishedCount = 0
  function report () {
    if (isRestoring) dispatch(restoreProgressed({ recordCount, fraction: finishedCount / collectionCount }))
  }
  report()
  return {
    addRecords (count) {
      recordCount += count
      report()
    },
    finishCollection () {
      finishedCount += 1
      report()
    }
  }
}

// Rejects with the first failure, once every collection has stopped.
export async function pullAll (session) {
  const { isAccountDeleted } = await syncAccount(session)
  if (isAccountDeleted) return { isAccountDeleted }

  const collections = Object.keys(COLLECTIONS)
  const { addRecords, finishCollection } = createRestoreReporter(session, collections.length)
  const results = await Promise.allSettled(
    collections.map((collection) => pullCollection(session, collection, addRecords).then(finishCollection))
  )
  const failure = results.find(({ status }) => status === 'rejected')
  if (failure) throw failure.reason
  if (!selectIsRestored(session.getState())) {
    await session.database.transact((transaction) => transaction.set(ACCOUNT_KEY, 'isRestored', true))
  }
  return { isAccountDeleted }
}
