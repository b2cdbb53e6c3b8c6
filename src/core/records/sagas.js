// Loads the visit history after the first screen, in batches that yield to rendering and input, and repairs storage
// whenever a load finds an unreadable value.

import { call, delay, put, select, take } from 'redux-saga/effects'

import { SECOND_MS } from '#shared/limits.js'

import { selectAccount } from '../auth/selectors.js'
import { repairStorage } from '../sync/repair-storage.js'
import { pullRequested } from '../sync/slice.js'
import { loadHorses, loadShares } from './load-records.js'
import { selectHorseSummaries } from './selectors.js'
import { groupsChanged, groupsLoaded } from './slice.js'

const VISITS_PER_BATCH = 200
const RETRY_DELAY_MS = 5 * SECOND_MS

// Recently visited horses come first.
function groupIntoBatches (summaries) {
  const batches = []
  let visitCount = Infinity
  for (const summary of summaries.sort((left, right) => right.lastVisitAt - left.lastVisitAt)) {
    if (visitCount >= VISITS_PER_BATCH) {
      batches.push([])
      visitCount = 0
    }
    batches.at(-1).push(summary.id)
    visitCount += summary.visitCount + 1
  }
  return batches
}

function * callUntilSuccess (operation, ...parameters) {
  while (true) {
    try {
      return yield call(operation, ...parameters)
    } catch (error) {
      console.warn(`Storage operation failed, retrying: name=${operation.name}`, error)
      yield delay(RETRY_DELAY_MS)
    }
  }
}

function * loadHistory (session) {
  yield call(callUntilSuccess, loadShares, session)
  const summaries = yield select(selectHorseSummaries)
  for (const horseIds of groupIntoBatches(Object.values(summaries))) {
    yield delay(0)
    yield call(callUntilSuccess, loadHorses, session, horseIds)
  }
  yield put(groupsLoaded({ isHistoryLoaded: true }))
}

function * repairDamage (session) {
  while (true) {
    const { damagedKeys } = yield select(selectAccount)
    if (damagedKeys === undefined) return
    yield call(callUntilSuccess, repairStorage, session, damagedKeys)
    yield put(pullRequested())
  }
}

// Damaged summaries are rebuilt first, because history loading follows them.
export function * maintainRecords (session) {
  yield call(repairDamage, session)
  yield call(loadHistory, session)
  while (true) {
    yield call(repairDamage, session)
    yield take(groupsChanged)
  }
}
