// The last copy of the team directory that was read from the server. It is held in memory only.

import { createSlice } from '@reduxjs/toolkit'

const teamsSlice = createSlice({
  name: 'teams',
  initialState: { directory: null, receivedInvitations: [] },
  reducers: {
    // payload: { teamId, members, invitations }
    directoryLoaded (state, { payload }) {
      state.directory = payload
    },
    receivedInvitationsLoaded (state, { payload }) {
      state.receivedInvitations = payload
    }
  }
})

export const { receivedInvitationsLoaded, directoryLoaded } = teamsSlice.actions
export const teamsReducer = teamsSlice.reducer
