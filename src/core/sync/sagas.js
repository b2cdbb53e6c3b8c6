// Decides when to sync: on start, reconnect and foreground, on request, and every five minutes in the foreground.

import { buffers, eventChannel } from 'redux-saga'
import { actionChannel, all, call, delay, flush, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { MINUTE_MS, SECOND_MS } from '#shared/limits.js'

import { accountDeleted } from '../auth/slice.js'
import { runThumbnailDownloads } from './download-thumbnails.js'
import { pullAll } from './pull.js'
import { endEditingPeriods, hasEditingPeriods, isPeriodOpen, updateQueueEntry } from './queue-entry.js'
import { runQueueWorker } from './queue-worker.js'
import { getRetryDelay } from './retry-schedule.js'
import { selectIsOnline, selectQueueEntries } from './selectors.js'
import { deviceChanged, pullRequested, pullSettled, restoreProgressed, retryRequested } from './slice.js'
import { fileWorker, recordWorker, videoWorker } from './workers.js'

const PULL_INTERVAL_MS = 5 * MINUTE_MS
const EDITING_CHECK_INTERVAL_MS = 15 * SECOND_MS

function * watchService (service) {
  const changes = eventChannel((emit) => service.subscribe(emit), buffers.expanding())
  try {
    while (true) yield put(deviceChanged(yield take(changes)))
  } finally {
    changes.close()
  }
}

export function * watchDevice ({ network, appState }) {
  yield all([call(watchService, network), call(watchService, appState)])
}

function * syncOnResume () {
  let previous = yield select((state) => state.sync)
  yield takeEvery(deviceChanged, function * handleChange () {
    const current = yield select((state) => state.sync)
    const hasResumed = ['isOnline', 'isWifi', 'isForeground'].some((flag) => current[flag] && !previous[flag])
    previous = current
    if (!hasResumed || !current.isOnline) return
    yield put(retryRequested())
    yield put(pullRequested())
  })
}

// Returns the error code, or null.
function * pullOnce (session) {
  if (!(yield select(selectIsOnline))) return null
  try {
    const { isAccountDeleted } = yield call(pullAll, session)
    if (isAccountDeleted) {
      yield put(accountDeleted())
      // Ending the session cancels this saga, and the pull counts as running until then.
      yield take(() => false)
    }
    return null
  } catch (error) {
    return error.code ?? 'unknown'
  } finally {
    yield put(restoreProgressed(null))
  }
}

function * runPulls (session) {
  const requests = yield actionChannel(pullRequested, buffers.sliding(1))
  let failureCount = 0
  yield put(pullRequested())
  while (true) {
    const intervalMs = failureCount === 0 ? PULL_INTERVAL_MS : Math.min(getRetryDelay(failureCount), PULL_INTERVAL_MS)
    const { isDue } = yield race({ request: take(requests), isDue: delay(intervalMs) })
    if (isDue) {
      if (yield select((state) => state.sync.isForeground)) yield put(pullRequested())
      continue
    }
    // A request made during a pull may concern a change that the pull has already passed.
    let errorCode
    do errorCode = yield call(pullOnce, session)
    while ((yield flush(requests)).length > 0)
    failureCount = errorCode === null ? 0 : failureCount + 1
    yield put(pullSettled(errorCode))
  }
}

function endExpiredPeriods (entry, author) {
  const isExpired = (field) => !isPeriodOpen(entry.editingPeriods[field], author)
  return endEditingPeriods(entry, Object.keys(entry.editingPeriods).filter(isExpired))
}

// Queues the audit entries of editing periods that no screen ended. After a failed write, the next check tries again.
function * watchEditingPeriods ({ database, getAuthor }) {
  while (true) {
    for (const entry of (yield select(selectQueueEntries)).filter(hasEditingPeriods)) {
      yield Promise.allSettled([database.transact((transaction) => (
        updateQueueEntry(transaction, entry, (storedEntry) => endExpiredPeriods(storedEntry, getAuthor()))
      ))])
    }
    yield delay(EDITING_CHECK_INTERVAL_MS)
  }
}

export function * runSync (session) {
  yield all([
    call(syncOnResume),
    call(watchEditingPeriods, session),
    ...[recordWorker, fileWorker, videoWorker].map((worker) => call(runQueueWorker, session, worker)),
    call(runThumbnailDownloads, session),
    call(runPulls, session)
  ])
}
