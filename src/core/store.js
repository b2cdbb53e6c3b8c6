// Builds the store and starts its sagas. Thunks receive the entry point's services, and with them:
//   deviceStorage           values that outlast a sign-out
//   getSession()            the signed-in user's local database
//   waitForState(predicate) resolves once predicate(state) is true

import { combineReducers, configureStore, isAnyOf } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'
import { all, call } from 'redux-saga/effects'

import { runAuth } from './auth/sagas.js'
import { authReducer, sessionEnded, startupFailed } from './auth/slice.js'
import { createUserError } from './errors.js'
import { capturesReducer } from './media/slice.js'
import { preferencesReducer } from './preferences/slice.js'
import { recordsReducer } from './records/slice.js'
import { createDeviceStorage } from './storage/device-storage.js'
import { watchDevice } from './sync/sagas.js'
import { syncReducer } from './sync/slice.js'
import { teamsReducer } from './teams/slice.js'

const isSessionEnd = isAnyOf(sessionEnded, startupFailed)

function resetOnSignOut (reducer) {
  return (state, action) => reducer(isSessionEnd(action) ? undefined : state, action)
}

const rootReducer = combineReducers({
  auth: authReducer,
  captures: resetOnSignOut(capturesReducer),
  preferences: preferencesReducer,
  records: resetOnSignOut(recordsReducer),
  sync: syncReducer,
  teams: resetOnSignOut(teamsReducer)
})

export function waitForState (store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState)
    function checkState () {
      if (!predicate(store.getState())) return
      unsubscribe()
      resolve()
    }
    checkState()
  })
}

// store.close() stops the sagas and their timers.
export function createAppStore (platformServices) {
  let session = null
  const services = {
    ...platformServices,
    deviceStorage: createDeviceStorage(platformServices),
    waitForState: (predicate) => waitForState(store, predicate),
    getSession () {
      if (session === null) throw createUserError('signed-out', 'Sign in to carry on.')
      return session
    }
  }

  const sagaMiddleware = createSagaMiddleware()
  const store = configureStore({
    reducer: rootReducer,
    // The development checks walk the whole state on every action, which takes seconds with years of visits.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({
      thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false
    }).concat(sagaMiddleware)
  })

  const rootTask = sagaMiddleware.run(function * runRoot () {
    const setSession = (openedSession) => { session = openedSession }
    yield all([call(watchDevice, services), call(runAuth, { services, store, setSession })])
  })
  return { ...store, close: () => rootTask.cancel() }
}
