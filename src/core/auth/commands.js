// Sign-in and sign-out. The auth saga opens and closes the session when the auth service reports the change.

import { userSchema } from '#shared/record-schemas.js'

import { ACCOUNT_KEY } from '../storage/group-keys.js'
import { pullRequested } from '../sync/slice.js'
import { selectAuthStatus } from './selectors.js'
import { accountDeleted, signOutRequested, startupRetried } from './slice.js'

const isSignedIn = (state) => selectAuthStatus(state) === 'signedIn'

export const requestSignInCode = ({ email }) => async (dispatch, getState, { callFunction }) => {
  await callFunction('requestCode', { email })
}

export const verifySignInCode = ({ email, code }) => async (dispatch, getState, services) => {
  const { token } = await services.callFunction('verifyCode', { email, code })
  await services.auth.signInWithToken(token)
  await services.waitForState((state) => selectAuthStatus(state) !== 'signedOut')
}

// Works offline: the next sync sends the name.
export const setDisplayName = (input) => async (dispatch, getState, { getSession }) => {
  const { displayName } = userSchema.parse(input)
  await getSession().database.transact(async (transaction) => {
    await transaction.set(ACCOUNT_KEY, 'user', { ...await transaction.get(ACCOUNT_KEY, 'user'), displayName })
    await transaction.set(ACCOUNT_KEY, 'unsentDisplayName', displayName)
  })
  dispatch(pullRequested())
}

// Removes the local copy, unless it holds unsent work: that is kept for the account's next sign-in.
export const signOut = () => async (dispatch, getState, { auth, waitForState }) => {
  dispatch(signOutRequested())
  await auth.signOut()
  await waitForState((state) => !isSignedIn(state))
}

// Removes the local copy, unsent work included, and signs out.
export const eraseAccount = () => async (dispatch, getState, { waitForState }) => {
  dispatch(accountDeleted())
  await waitForState((state) => !isSignedIn(state))
}

export const retryStartup = () => async (dispatch) => {
  dispatch(startupRetried())
}
