// Captures that have no media record yet, by id: those being saved, and those whose save failed.

import { createSlice } from '@reduxjs/toolkit'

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
  }
})

export const { captureSaveStarted, captureSaveFailed, captureRemoved } = capturesSlice.actions
export const capturesReducer = capturesSlice.reducer
