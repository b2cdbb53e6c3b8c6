// Loads the visit history after the first screen, in batches that yield to rendering and input.

import { call, delay, put, select } from 'redux-saga/effects'

import { SECOND_MS } from '#shared/limits.js'

import { loadHorses, loadShares } from './load-records.js'
import { selectHorseSummaries } from './selectors.js'
import { groupsLoaded } from './slice.js'

const VISITS_PER_BATCH = 250
const READ_RETRY_DELAY_MS = 5 * SECOND_MS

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

function * callUntilSuccess (load, ...parameters) {
  while (true) {
    try {
      return yield call(load, ...parameters)
    } catch (error) {
      console.warn('Loading stored history failed; retrying', error)
      yield delay(READ_RETRY_DELAY_MS)
    }
  }
}

export function * loadHistory (session) {
  yield call(callUntilSuccess, loadShares, session)
  const summaries = yield select(selectHorseSummaries)
  for (const horseIds of groupIntoBatches(Object.values(summaries))) {
    yield delay(0)
    yield call(callUntilSuccess, loadHorses, session, horseIds)
  }
  yield put(groupsLoaded({ isHistoryLoaded: true }))
}
