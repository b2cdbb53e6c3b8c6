// Selectors over the loaded records. They hide a record that is deleted, or under a deleted or missing ancestor;
// those with `Stored` in the name include it. A single record that is hidden or absent is undefined.

import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { selectUserId } from '../auth/selectors.js'
import { memoizeByGroup } from '../memoize-by-group.js'
import { getShardId } from '../storage/group-keys.js'
import { compareAuditEntries, compareCreationTimes, compareMedia, compareShares, compareVisits } from './ordering.js'

const NO_RECORDS = Object.freeze([])

const isLive = (record) => record !== undefined && record.deletedAt === null
const keepLive = (record) => isLive(record) ? record : undefined
const listRows = (groups) => Object.values(groups).flatMap(Object.values)
const findInShards = (shards, id) => id ? shards[getShardId(id)]?.[id] : undefined
const hasSameItems = (left, right) => left.length === right.length && left.every((item, index) => item === right[index])

const listLiveVisits = memoizeByGroup((visits) => visits.filter(isLive).sort(compareVisits))
const listLiveMedia = memoizeByGroup((media) => media.filter(isLive).sort(compareMedia))
const listAuditEntries = memoizeByGroup((auditEntries) => auditEntries.sort(compareAuditEntries))
const listConditions = memoizeByGroup((conditions) => conditions.sort(compareCreationTimes))
const listLiveConditions = memoizeByGroup((conditions) => conditions.filter(isLive).sort(compareCreationTimes))
const listShares = memoizeByGroup((shares) => shares.sort(compareShares))

const selectClientShards = (state) => state.records.clients
const selectHorseShards = (state) => state.records.horses

// A teammate's horse has no client on this phone.
function isHorseVisible (horse, clientShards, userId) {
  return isLive(horse) && (horse.ownerId !== userId || isLive(findInShards(clientShards, horse.clientId)))
}

// Clients and horses are in no particular order.
export const selectStoredClients = createSelector([selectClientShards], listRows)
export const selectStoredClientById = (state, id) => findInShards(state.records.clients, id)
export const selectClients = createSelector([selectStoredClients], (clients) => clients.filter(isLive))
export const selectClientById = (state, id) => keepLive(selectStoredClientById(state, id))

export const selectStoredHorses = createSelector([selectHorseShards], listRows)
export const selectStoredHorseById = (state, id) => findInShards(state.records.horses, id)

export const selectHorses = createSelector(
  [selectStoredHorses, selectClientShards, selectUserId],
  (horses, clientShards, userId) => horses.filter((horse) => isHorseVisible(horse, clientShards, userId))
)

export function selectHorseById (state, id) {
  const horse = selectStoredHorseById(state, id)
  return isHorseVisible(horse, state.records.clients, state.auth.userId) ? horse : undefined
}

export const selectStoredConditions = (state) => listConditions(state.records.conditions.all)
export const selectConditions = (state) => listLiveConditions(state.records.conditions.all)
export const selectShares = (state) => listShares(state.records.shares.all)

// { [horseId]: { lastVisitAt, lastCycleDate, visitCount } }. A horse that never had a visit has no summary.
export const selectHorseSummaries = createSelector(
  [(state) => state.records.summaries],
  (shards) => Object.assign({}, ...Object.values(shards))
)

// { [horseId]: { [visitId]: visit } }, deleted visits included. Complete once selectIsHistoryLoaded is true.
export const selectVisitsByHorseId = (state) => state.records.visits
export const selectStoredVisit = (state, horseId, visitId) => state.records.visits[horseId]?.[visitId]

export function selectHorseVisits (state, horseId) {
  return selectHorseById(state, horseId) ? listLiveVisits(state.records.visits[horseId]) : NO_RECORDS
}

export function selectVisit (state, horseId, visitId) {
  return selectHorseById(state, horseId) && keepLive(selectStoredVisit(state, horseId, visitId))
}

const selectRecentSince = (state) => state.records.recentSince

const selectRecentHorseIds = createSelector(
  [selectHorses, selectHorseSummaries, selectRecentSince],
  (horses, summaries, since) => horses.map(({ id }) => id).filter((id) => summaries[id]?.lastVisitAt >= since)
)

// Visits started since two days before launch, newest first: a superset of today's and the open ones.
export const selectRecentVisits = createSelector(
  [selectRecentHorseIds, selectVisitsByHorseId, selectRecentSince],
  (horseIds, visitsByHorseId, since) => horseIds
    .flatMap((horseId) => listLiveVisits(visitsByHorseId[horseId]).filter((visit) => visit.startedAt >= since))
    .sort(compareVisits),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: hasSameItems } }
)

// Media is in capture order and audit entries are newest first. Both need loadVisitDetails.
export const selectVisitMedia = (state, visitId) => listLiveMedia(state.records.media[visitId])
export const selectStoredMedia = (state, visitId, mediaId) => state.records.media[visitId]?.[mediaId]
export const selectVisitAuditEntries = (state, visitId) => listAuditEntries(state.records.auditEntries[visitId])

// { [horseId]: { [mediaId]: transcript } }
export const selectTranscriptsByHorseId = (state) => state.records.transcripts
export const selectTranscript = (state, horseId, mediaId) => state.records.transcripts[horseId]?.[mediaId]

export const selectIsHistoryLoaded = (state) => state.records.isHistoryLoaded
export const selectAreVisitDetailsLoaded = (state, visitId) => visitId in state.records.loadedVisitIds

export function selectIsHorseLoaded (state, horseId) {
  return state.records.isHistoryLoaded || horseId in state.records.loadedHorseIds
}
