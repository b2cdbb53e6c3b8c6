// { appearance: 'system' | 'light' | 'dark', uploadVideosOnWifiOnly, toeLengthUnit: 'mm' | 'in' }
export const selectPreferences = (state) => state.preferences
