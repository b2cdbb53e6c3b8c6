// Opens a session for the signed-in user and closes it when that changes. Start-up trusts the stored userId and does
// not wait for the auth service, which may wait for the network.

import { buffers, eventChannel } from 'redux-saga'
import { all, call, cancel, fork, put, race, take } from 'redux-saga/effects'

import { recoverCapturesSaga } from '../media/sagas.js'
import { preferencesChanged } from '../preferences/slice.js'
import { maintainRecords } from '../records/sagas.js'
import { runSync } from '../sync/sagas.js'
import { closeSession, detectAccountDeletion, openSession } from './session.js'
import { accountDeleted, sessionEnded, sessionStarted, startupFailed, startupRetried } from './slice.js'

const STARTUP_FAILED_MESSAGE = 'Clinch couldn’t open the records on this phone. Nothing has been removed.'

function * runBackgroundWork (session) {
  yield all([call(runSync, session), call(maintainRecords, session), call(recoverCapturesSaga)])
}

function * waitForOtherUser (authChanges, userId) {
  while (true) {
    const change = yield take(authChanges)
    if (change.userId !== userId) return change
  }
}

// Returns the id of the next user, or null.
function * runSession ({ services, store, setSession, authChanges, userId, deviceId }) {
  const session = yield call(openSession, { services, store, userId, deviceId })
  setSession(session)
  try {
    yield put(sessionStarted(userId))
    const backgroundWork = yield fork(runBackgroundWork, session)
    const { change } = yield race({ change: call(waitForOtherUser, authChanges, userId), erase: take(accountDeleted) })
    yield cancel(backgroundWork)
    if (change?.userId === null) yield call(detectAccountDeletion, session)
    yield call(closeSession, session)
    if (change === undefined) yield call(services.auth.signOut)
    return change?.userId ?? null
  } finally {
    session.database.close()
  }
}

function * runSessions (context) {
  const { auth, deviceStorage } = context.services
  const authChanges = eventChannel((emit) => auth.subscribe((userId) => emit({ userId })), buffers.sliding(1))
  try {
    const { deviceId, preferences, userId: storedUserId } = yield call(deviceStorage.read)
    yield put(preferencesChanged(preferences))
    let userId = storedUserId ?? (yield take(authChanges)).userId
    while (true) {
      // The stored userId only speeds up the next launch, so a full phone can still sign in and out.
      yield Promise.allSettled([deviceStorage.write('userId', userId)])
      if (userId === null) {
        yield put(sessionEnded())
        userId = (yield call(waitForOtherUser, authChanges, null)).userId
      } else {
        userId = yield call(runSession, { ...context, authChanges, userId, deviceId })
        if (userId !== null) yield put(sessionEnded())
      }
    }
  } finally {
    authChanges.close()
  }
}

// context: { services, store, setSession }
export function * runAuth (context) {
  while (true) {
    try {
      yield call(runSessions, context)
    } catch (error) {
      yield put(startupFailed(error.code === 'newer-schema' ? error.message : STARTUP_FAILED_MESSAGE))
      yield take(startupRetried)
    }
  }
}
