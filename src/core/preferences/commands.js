import { createUserError } from '../errors.js'
import { selectPreferences } from './selectors.js'
import { preferencesChanged } from './slice.js'

// The change shows at once, and is undone if it cannot be stored.
export const setPreference = ({ name, value }) => async (dispatch, getState, { deviceStorage }) => {
  const previous = selectPreferences(getState())
  if (!(name in previous)) throw new Error(`Unknown preference: name=${name}`)
  dispatch(preferencesChanged({ [name]: value }))
  try {
    await deviceStorage.write('preferences', selectPreferences(getState()))
  } catch (error) {
    dispatch(preferencesChanged({ [name]: previous[name] }))
    throw createUserError('write-failed', 'That setting wasn’t saved. Check that this phone has free space.', error)
  }
}
