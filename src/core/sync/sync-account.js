// The first step of each pull: reads the user's and the team's documents, and drops what the user has lost access to.

import isEqual from 'fast-deep-equal'

import { selectAccount } from '../auth/selectors.js'
import { COLLECTIONS } from '../records/collections.js'
import { selectStoredHorseById } from '../records/selectors.js'
import { ACCOUNT_KEY, CURSORS_KEY } from '../storage/group-keys.js'
import { createRecordRemover } from './remove-records.js'
import { withTimeout } from './timeout.js'

export const getCursorId = (collection, scopeName) => `${collection}:${scopeName}`

// Resolves to null if the document does not exist.
export async function fetchUser ({ remoteDatabase, userId }) {
  const user = await withTimeout(remoteDatabase.getRecord('users', userId))
  return user && { id: userId, email: user.email, displayName: user.displayName, teamId: user.teamId }
}

async function fetchTeam ({ remoteDatabase }, teamId) {
  const team = teamId && await withTimeout(remoteDatabase.getRecord('teams', teamId))
  return team ? { id: teamId, name: team.name, ownerId: team.ownerId, sharedHorseIds: team.sharedHorseIds } : null
}

// withheldHorseIds are other farriers' horses whose records this phone dropped, or declined to store.
async function storeTeam (transaction, session, team) {
  const { team: previousTeam = null, withheldHorseIds = [] } = await transaction.getGroup(ACCOUNT_KEY)
  const sharedHorseIds = new Set(team?.sharedHorseIds)
  const isUnshared = (horseId) => !sharedHorseIds.has(horseId)
  const unsharedIds = previousTeam?.sharedHorseIds.filter(isUnshared) ?? []
  // Unsent work kept these on the phone at an earlier sync.
  const retainedIds = withheldHorseIds.filter((id) => isUnshared(id) && selectStoredHorseById(session.getState(), id))
  const removedIds = [...unsharedIds, ...retainedIds]
    .filter((id) => selectStoredHorseById(session.getState(), id)?.ownerId !== session.userId)
  if (removedIds.length > 0) {
    const { removeUnsharedHorse } = await createRecordRemover(transaction, session)
    for (const horseId of removedIds) await removeUnsharedHorse(horseId)
  }
  if (isEqual(team, previousTeam)) return

  // The cursors have passed the records of a withheld horse.
  if (team?.id !== previousTeam?.id || !withheldHorseIds.every(isUnshared)) {
    for (const name of Object.keys(COLLECTIONS)) await transaction.set(CURSORS_KEY, getCursorId(name, 'team'), null)
  }
  const nextWithheldIds = new Set([...withheldHorseIds.filter(isUnshared), ...removedIds])
  await transaction.set(ACCOUNT_KEY, 'withheldHorseIds', [...nextWithheldIds])
  await transaction.set(ACCOUNT_KEY, 'team', team)
}

async function storeUser (transaction, user, sentDisplayName) {
  const account = await transaction.getGroup(ACCOUNT_KEY)
  const displayName = account.unsentDisplayName ?? user.displayName
  if (account.unsentDisplayName === sentDisplayName) await transaction.set(ACCOUNT_KEY, 'unsentDisplayName', null)
  const nextUser = { ...user, displayName }
  if (!isEqual(nextUser, account.user)) await transaction.set(ACCOUNT_KEY, 'user', nextUser)
}

// Only a deletion request wipes the phone. A missing user document fails the pull and removes nothing.
export async function syncAccount (session) {
  const { database, getState, remoteDatabase, userId } = session
  const user = await fetchUser(session)
  if (user === null) {
    if (await withTimeout(remoteDatabase.getRecord('deletionRequests', userId))) return { isAccountDeleted: true }
    throw new Error(`User document not found: userId=${userId}`)
  }

  const { unsentDisplayName } = selectAccount(getState())
  if (unsentDisplayName) await withTimeout(remoteDatabase.updateUser(userId, { displayName: unsentDisplayName }))
  const team = await fetchTeam(session, user.teamId)
  await database.transact(async (transaction) => {
    await storeUser(transaction, user, unsentDisplayName)
    await storeTeam(transaction, session, team)
  })
  return { isAccountDeleted: false }
}
