// Captures that have no media record yet, by id: those being saved, and those whose save failed.

import { createSlice } from '@reduxjs/toolkit'

import { sessionEnded } from '#core/auth/slice.js'

const capturesSlice = createSlice({
  name: 'captures',
  initialState: {},
  reducers: {
    captureSaveStarted (state, { payload: capture }) {
      state[capture.id] = { capture, status: 'saving' }
    },
    captureSaveFailed (state, { payload: capture }) {
      state[capture.id] = { capture, status: 'failed' }
    },
    captureRemoved (state, { payload: capture }) {
      delete state[capture.id]
    }
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({}))
})

export const { captureSaveStarted, captureSaveFailed, captureRemoved } = capturesSlice.actions
export const capturesReducer = capturesSlice.reducer
