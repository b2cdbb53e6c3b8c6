// A session is one user's open local database, with the services and the store that work on it.

import { getMediaDirectoryPath } from '#shared/media-files.js'

import { createCaptureFiles } from '../media/capture-files.js'
import { loadStartupRecords } from '../records/load-records.js'
import { groupsChanged } from '../records/slice.js'
import { ACCOUNT_KEY } from '../storage/group-keys.js'
import { getDatabaseName, openLocalDatabase } from '../storage/local-database.js'
import { fetchUser } from '../sync/sync-account.js'
import { selectAccount, selectIsAccountDeleted } from './selectors.js'
import { accountDeleted } from './slice.js'

// A first sign-in reads the profile, which says whether to ask for a name. If that fails, the first sync fills it in.
async function storeProfile (session) {
  const blankUser = { id: session.userId, email: null, displayName: null, teamId: null }
  const user = await fetchUser(session).catch(() => null) ?? blankUser
  await session.database.transact((transaction) => transaction.set(ACCOUNT_KEY, 'user', user))
}

export async function openSession ({ services, store, userId, deviceId }) {
  const { dispatch, getState } = store
  const { clock, generateId } = services
  const database = await openLocalDatabase({
    database: services.openDatabase(getDatabaseName(userId)),
    clock,
    onCommit: (changes, { isUserChange }) => dispatch(groupsChanged({ groups: [...changes], isUserChange }))
  })

  const sessionId = generateId()

  function getAuthor () {
    const authorName = selectAccount(getState()).user?.displayName ?? ''
    return { userId, deviceId, sessionId, authorName, generateId, now: clock.now() }
  }

  const session = { ...services, dispatch, getState, database, userId, deviceId, getAuthor }
  await loadStartupRecords(session)
  if (selectAccount(getState()).user === undefined) await storeProfile(session)
  return session
}

// Any queue entry counts, even the paused upload of deleted media: restoring that media needs its file.
// A capture that an earlier launch staged is only on disk until its recovery starts.
async function hasUnsentWork (session) {
  const stagedCaptures = await createCaptureFiles(session, session.userId).listStagedCaptures()
  const state = session.getState()
  const hasQueueEntries = Object.values(state.records.queue).some((shard) => Object.keys(shard).length > 0)
  const hasUnsavedCaptures = stagedCaptures.length > 0 || Object.keys(state.captures).length > 0
  const { unsentDisplayName, damagedKeys } = selectAccount(state)
  return hasQueueEntries || hasUnsavedCaptures || Boolean(unsentDisplayName || damagedKeys)
}

// An account that Auth rejected can no longer read its deletion request. Without a reply, the unsent work is kept.
export async function detectAccountDeletion (session) {
  const { callFunction, dispatch, getState, userId } = session
  if (getState().auth.isSignOutRequested || !await hasUnsentWork(session)) return
  const status = await callFunction('getDeletionStatus', { userId }).catch(() => null)
  if (status?.isDeleted) dispatch(accountDeleted())
}

export async function closeSession (session) {
  const { database, files, getState, userId } = session
  await database.close()
  if (!selectIsAccountDeleted(getState()) && await hasUnsentWork(session)) return
  await files.remove(files.getUri(getMediaDirectoryPath(userId)))
  await database.clear()
}
