// status: 'starting' until stored data is open, then 'signedIn', 'signedOut', or 'failed' with an errorMessage.

import { createAction, createSlice } from '@reduxjs/toolkit'

const authSlice = createSlice({
  name: 'auth',
  initialState: { status: 'starting', userId: null, errorMessage: null },
  reducers: {
    sessionStarted: (state, { payload: userId }) => ({ status: 'signedIn', userId, errorMessage: null }),
    sessionEnded: () => ({ status: 'signedOut', userId: null, errorMessage: null }),
    startupFailed: (state, { payload: errorMessage }) => ({ status: 'failed', userId: null, errorMessage }),
    startupRetried: () => ({ status: 'starting', userId: null, errorMessage: null })
  }
})

// The account's deletion was requested, so its local data goes, unsent work included.
export const accountDeleted = createAction('auth/accountDeleted')

export const { sessionEnded, sessionStarted, startupFailed, startupRetried } = authSlice.actions
export const authReducer = authSlice.reducer
