// The state of sync that is not stored: the connection, what is in flight, and progress.

import { createAction, createSlice } from '@reduxjs/toolkit'

import { sessionEnded } from '../auth/slice.js'

const idleState = {
  isPushing: false,
  isPulling: false,
  // The error code of the last pull, or null if it succeeded.
  pullErrorCode: null,
  // { recordCount, fraction } while the first pull runs.
  restoreProgress: null,
  // Media id → fraction of the file in flight.
  uploadProgress: {}
}

const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOnline: false, isWifi: false, isForeground: true, ...idleState },
  reducers: {
    deviceChanged: (state, { payload }) => ({ ...state, ...payload }),
    // Ends every retry delay.
    retryRequested (state) { state.isPushing = true },
    pushSettled (state) { state.isPushing = false },
    pullRequested (state) { state.isPulling = true },
    pullSettled (state, { payload: errorCode }) {
      state.isPulling = false
      state.pullErrorCode = errorCode
    },
    restoreProgressed (state, { payload }) { state.restoreProgress = payload },
    uploadProgressed (state, { payload: { mediaId, fraction } }) { state.uploadProgress[mediaId] = fraction },
    uploadStopped (state, { payload: mediaId }) { delete state.uploadProgress[mediaId] }
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, (state) => ({ ...state, ...idleState }))
})

// A queue worker finished a task, which may have unblocked another.
export const taskFinished = createAction('sync/taskFinished')

export const {
  deviceChanged, pullRequested, pullSettled, pushSettled, restoreProgressed, retryRequested, uploadProgressed,
  uploadStopped
} = syncSlice.actions
export const syncReducer = syncSlice.reducer
