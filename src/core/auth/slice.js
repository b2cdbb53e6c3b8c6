// status: 'starting' until stored data is open, then 'signedIn', 'signedOut', or 'failed' with an errorMessage.

import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  status: 'starting', userId: null, errorMessage: null, isSignOutRequested: false, isAccountDeleted: false
}

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted: (state, { payload: userId }) => ({ ...initialState, status: 'signedIn', userId }),
    signOutRequested: (state) => ({ ...state, isSignOutRequested: true }),
    sessionEnded: (state) => ({ ...state, status: 'signedOut', userId: null }),
    // The account's deletion was requested, so the session ends and its local data goes, unsent work included.
    accountDeleted: (state) => ({ ...state, isAccountDeleted: true }),
    startupFailed: (state, { payload: errorMessage }) => ({ ...initialState, status: 'failed', errorMessage }),
    startupRetried: () => initialState
  }
})

export const {
  accountDeleted, sessionEnded, sessionStarted, signOutRequested, startupFailed, startupRetried
} = authSlice.actions
export const authReducer = authSlice.reducer
