// Works through the queue entries that one kind of task applies to. A failed entry waits for its own retry delay while
// the others carry on; none is ever dropped.

import { buffers } from 'redux-saga'
import { actionChannel, call, delay, fork, put, race, take, takeEvery } from 'redux-saga/effects'

import { memoizeByGroup } from '../memoize-by-group.js'
import { preferencesChanged } from '../preferences/slice.js'
import { groupsChanged } from '../records/slice.js'
import { recordRefusal } from './refusals.js'
import { createRetrySchedule } from './retry-schedule.js'
import { selectIsOnline, selectQueueEntry, selectQueueShards } from './selectors.js'
import { deviceChanged, retryRequested, taskFinished } from './slice.js'

const WAKE_ACTIONS = [groupsChanged, deviceChanged, preferencesChanged, retryRequested, taskFinished]

// worker:
//   concurrency
//   hasTask(entry)           whether the entry holds work for this worker
//   isReady(state, entry)    whether that work can start now
//   getPriority(entry)       lower goes first; queuedAt breaks ties
//   runTask(session, entry)  a saga; may return a delay in milliseconds before the entry's next task
//   onIdle()                 an optional saga, called when nothing is running or ready
export function * runQueueWorker (session, { concurrency, hasTask, isReady, getPriority, runTask, onIdle }) {
  const { clock, getState } = session
  const schedule = createRetrySchedule(clock)
  const runningIds = new Set()
  const listEntriesWithTask = memoizeByGroup((entries) => entries.filter(hasTask))
  let retryRequestCount = 0
  // Sorted once and consumed from the end, so that a long queue is not scanned for every task.
  let candidates = []

  function canStart (entry) {
    return entry !== undefined && hasTask(entry) && !runningIds.has(entry.id) && !schedule.isWaiting(entry.id) &&
      isReady(getState(), entry)
  }

  function popCandidate () {
    while (candidates.length > 0) {
      const { collection, recordId } = candidates.pop()
      const entry = selectQueueEntry(getState(), collection, recordId)
      if (canStart(entry)) return entry
    }
  }

  function takeNextEntry () {
    if (runningIds.size >= concurrency || !selectIsOnline(getState())) return undefined
    const entry = popCandidate()
    if (entry !== undefined) return entry
    candidates = Object.values(selectQueueShards(getState())).flatMap(listEntriesWithTask).filter(canStart)
      .sort((left, right) => getPriority(right) - getPriority(left) || right.queuedAt - left.queuedAt)
    return popCandidate()
  }

  function * runEntry (entry) {
    const initialRequestCount = retryRequestCount
    // A retry requested during the attempt applies to it too.
    const shouldWait = () => retryRequestCount === initialRequestCount
    try {
      const pauseMs = yield call(runTask, session, entry)
      schedule.addSuccess(entry.id)
      if (pauseMs && shouldWait()) schedule.postpone(entry.id, pauseMs)
    } catch (error) {
      // If the mark cannot be stored, the next attempt stores it.
      yield Promise.allSettled([recordRefusal(session, entry, error)])
      if (shouldWait()) schedule.addFailure(entry.id)
    }
    runningIds.delete(entry.id)
    yield put(taskFinished())
  }

  yield takeEvery(retryRequested, () => {
    retryRequestCount += 1
    schedule.releaseUntil(Infinity)
  })
  const wakeChannel = yield actionChannel(WAKE_ACTIONS, buffers.sliding(1))

  while (true) {
    for (let entry = takeNextEntry(); entry !== undefined; entry = takeNextEntry()) {
      runningIds.add(entry.id)
      yield fork(runEntry, entry)
    }
    if (onIdle && runningIds.size === 0) yield call(onIdle)

    const nextRetry = schedule.getNextRetry()
    const { isDue } = yield race({ action: take(wakeChannel), ...(nextRetry && { isDue: delay(nextRetry.delayMs) }) })
    if (isDue) schedule.releaseUntil(Math.max(nextRetry.dueTime, clock.now()))
  }
}
