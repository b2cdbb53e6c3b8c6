// Thunks that ask the sync sagas for work and wait for the outcome.

import { selectAuthStatus } from '../auth/selectors.js'
import { createUserError } from '../errors.js'
import { pullCollection } from './pull.js'
import { endEditingPeriods, hasRecordChanges, updateQueueEntry } from './queue-entry.js'
import { selectIsOnline, selectIsSyncing, selectQueueEntry } from './selectors.js'
import { pullRequested, retryRequested } from './slice.js'

const canSync = (state) => selectAuthStatus(state) === 'signedIn' && selectIsOnline(state)

// Retries the queue and pulls. Resolves once records have been tried and the pull has ended, whatever the outcome;
// uploads carry on.
export const syncNow = () => async (dispatch, getState, { waitForState }) => {
  if (!canSync(getState())) return
  dispatch(retryRequested())
  dispatch(pullRequested())
  await waitForState((state) => !canSync(state) || !selectIsSyncing(state))
}

// references: [{ collection, id }]. Resolves once those records and their audit entries are on the server, and rejects
// with code 'unavailable' or 'permission-denied' if one could not be sent. It does not wait for files.
export const pushRecords = (references) => async (dispatch, getState, { getSession, waitForState }) => {
  const listEntries = (state) => references
    .flatMap(({ collection, id }) => selectQueueEntry(state, collection, id) ?? [])
  const listUnsentEntries = (state) => listEntries(state).filter(hasRecordChanges)

  await getSession().database.transact(async (transaction) => {
    for (const entry of listEntries(getState())) await updateQueueEntry(transaction, entry, endEditingPeriods)
  })
  if (canSync(getState())) {
    dispatch(retryRequested())
    await waitForState((state) => !canSync(state) || !state.sync.isPushing || listUnsentEntries(state).length === 0)
  }

  const unsentEntries = listUnsentEntries(getState())
  if (unsentEntries.some((entry) => entry.refusal !== null)) {
    throw createUserError('permission-denied', 'Some of these records were refused, so they are only on this phone.')
  }
  if (unsentEntries.length > 0) {
    throw createUserError('unavailable', 'These records haven’t been sent yet. Try again when you have signal.')
  }
}

// For polling while a transcript is pending. Resolves to whether the pull succeeded.
export const pullTranscripts = () => async (dispatch, getState, { getSession }) => {
  if (!canSync(getState())) return false
  return pullCollection(getSession(), 'transcripts').then(() => true, () => false)
}
