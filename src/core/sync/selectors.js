// Selectors for the sync badge, its list, and the state of one record's sync.

import { createSelector } from '@reduxjs/toolkit'

import { selectAccount } from '../auth/selectors.js'
import { memoizeByGroup } from '../memoize-by-group.js'
import { getShardId } from '../storage/group-keys.js'
import { getQueueEntryId, isPending } from './queue-entry.js'

export const selectIsOnline = (state) => state.sync.isOnline
export const selectIsSyncing = (state) => state.sync.isPushing || state.sync.isPulling
export const selectHasPullFailed = (state) => state.sync.pullErrorCode !== null

// { id, name, ownerId, sharedHorseIds }, or null.
export const selectTeam = (state) => selectAccount(state).team ?? null

// Whether this phone has finished one pull of every record.
export const selectIsRestored = (state) => selectAccount(state).isRestored === true

// { recordCount, fraction } while that first pull runs, or null.
export const selectRestoreProgress = (state) => state.sync.restoreProgress

export const selectQueueShards = (state) => state.records.queue

export function selectQueueEntry (state, collection, recordId) {
  return state.records.queue[getShardId(recordId)]?.[getQueueEntryId(collection, recordId)]
}

export function selectQueueEntries (state) {
  return Object.values(selectQueueShards(state)).flatMap(Object.values)
}

// Cached per shard, so that acknowledging one entry of a large import does not recount the rest.
const getShardTotals = memoizeByGroup((entries) => {
  const pendingEntries = entries.filter(isPending)
  return {
    pendingCount: pendingEntries.length,
    failedCount: pendingEntries.filter((entry) => entry.refusal !== null).length,
    oldestTime: Math.min(...pendingEntries.map((entry) => entry.queuedAt))
  }
})

const selectShardTotals = createSelector([selectQueueShards], (shards) => Object.values(shards).map(getShardTotals))

// Records with unsent work, the failed ones included. Media and its files count as one.
export const selectPendingCount = createSelector([selectShardTotals], (totals) => (
  totals.reduce((sum, { pendingCount }) => sum + pendingCount, 0)
))

export const selectFailedCount = createSelector([selectShardTotals], (totals) => (
  totals.reduce((sum, { failedCount }) => sum + failedCount, 0)
))

// Epoch milliseconds, or null when everything is sent.
export const selectOldestUnsentTime = createSelector([selectShardTotals], (totals) => {
  const time = Math.min(...totals.map(({ oldestTime }) => oldestTime))
  return time === Infinity ? null : time
})

// Queue entries, failed first and then oldest first. See queue-entry.js for their fields.
export const selectQueueItems = createSelector([selectQueueShards], (shards) => (
  Object.values(shards).flatMap(Object.values).filter(isPending)
    .sort((left, right) => (right.refusal !== null) - (left.refusal !== null) || left.queuedAt - right.queuedAt)
))

// 'pending' | 'uploading' | 'done' | 'failed'. Media that another phone has yet to upload is 'pending'.
export function selectUploadState (state, media) {
  if (media.id in state.sync.uploadProgress) return 'uploading'
  const entry = selectQueueEntry(state, 'media', media.id)
  if (entry === undefined || entry.variants.length === 0) return media.uploadState
  return entry.refusal === null ? 'pending' : 'failed'
}

// From 0 to 1, or null when no file of the media is in flight.
export const selectUploadProgress = (state, mediaId) => state.sync.uploadProgress[mediaId] ?? null

export function selectAreVideosWaitingForWifi (state) {
  return state.preferences.uploadVideosOnWifiOnly && !state.sync.isWifi
}
