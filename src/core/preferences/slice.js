// Settings of this phone. They are not synced and outlast a sign-out.

import { createSlice } from '@reduxjs/toolkit'

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', uploadVideosOnWifiOnly: false, toeLengthUnit: 'mm' },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload })
  }
})

export const { preferencesChanged } = preferencesSlice.actions
export const preferencesReducer = preferencesSlice.reducer
