// The last copy of the team directory that was read from the server. It is held in memory only.

import { createSlice } from '@reduxjs/toolkit'

const teamsSlice = createSlice({
  name: 'teams',
  initialState: { roster: null, receivedInvitations: [] },
  reducers: {
    // payload: { teamId, members, invitations }
    rosterLoaded (state, { payload }) {
      state.roster = payload
    },
    receivedInvitationsLoaded (state, { payload }) {
      state.receivedInvitations = payload
    }
  }
})

export const { receivedInvitationsLoaded, rosterLoaded } = teamsSlice.actions
export const teamsReducer = teamsSlice.reducer
