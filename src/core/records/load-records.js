// Loads stored groups into the state, in stages. Each load dispatches inside its transaction, so that no write can
// come between the read and the dispatch.

import { DAY_MS } from '#shared/limits.js'

import {
  ACCOUNT_KEY, CONDITIONS_KEY, getAuditEntriesKey, getMediaGroupKey, getTranscriptsKey, getUtcYear, getVisitsKey,
  listShardKeys, SHARES_KEY
} from '../storage/group-keys.js'
import { groupsLoaded } from './slice.js'
import { getSummaryKey, listVisitKeys } from './stored-records.js'

// Covers today in every time zone, and any visit that is still open.
const RECENT_PERIOD_MS = 2 * DAY_MS

const STARTUP_KEYS = [
  ACCOUNT_KEY, CONDITIONS_KEY, ...['clients', 'horses', 'summaries', 'queue'].flatMap(listShardKeys)
]

async function readGroups (transaction, keys) {
  await transaction.prefetch(keys)
  return Promise.all(keys.map(async (key) => [key, await transaction.getGroup(key)]))
}

export const listVisitDetailKeys = (visitId) => [getMediaGroupKey(visitId), getAuditEntriesKey(visitId)]

// What the first screen needs. Its size does not depend on the number of visits.
export function loadStartupRecords ({ database, dispatch, clock }) {
  const recentSince = clock.now() - RECENT_PERIOD_MS
  const firstYear = getUtcYear(recentSince)
  return database.transact(async (transaction) => {
    await transaction.prefetch(STARTUP_KEYS)
    const summaries = await transaction.list(listShardKeys('summaries'))
    const recentKeys = summaries.filter((summary) => summary.lastVisitAt >= recentSince).flatMap(({ id, years }) => (
      years.filter((year) => year >= firstYear).map((year) => getVisitsKey(id, year))
    ))
    const groups = await readGroups(transaction, [...STARTUP_KEYS, ...recentKeys])
    dispatch(groupsLoaded({ groups: groups.filter(([, rows]) => Object.keys(rows).length > 0), recentSince }))
  })
}

export function loadShares ({ database, dispatch }) {
  return database.transact(async (transaction) => {
    dispatch(groupsLoaded({ groups: await readGroups(transaction, [SHARES_KEY]) }))
  })
}

export function loadHorses ({ database, dispatch }, horseIds) {
  return database.transact(async (transaction) => {
    await transaction.prefetch(horseIds.map(getSummaryKey))
    const keys = horseIds.map(getTranscriptsKey)
    for (const horseId of horseIds) keys.push(...listVisitKeys(await transaction.get(getSummaryKey(horseId), horseId)))
    dispatch(groupsLoaded({ groups: await readGroups(transaction, keys), horseIds }))
  })
}

export function loadVisits ({ database, dispatch }, visitIds) {
  return database.transact(async (transaction) => {
    dispatch(groupsLoaded({ groups: await readGroups(transaction, visitIds.flatMap(listVisitDetailKeys)), visitIds }))
  })
}
