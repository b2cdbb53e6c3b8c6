// Only the server changes a team, so every command needs a connection and rejects with a message for the user.

import { splitIntoChunks } from '#shared/chunks.js'
import { MINUTE_MS } from '#shared/limits.js'
import { MAX_HORSES_PER_SHARING_CALL } from '#shared/team-schemas.js'

import { selectUser } from '../auth/selectors.js'
import { pushRecords, syncNow } from '../sync/commands.js'
import { selectTeam } from '../sync/selectors.js'
import { withTimeout } from '../sync/timeout.js'
import { receivedInvitationsLoaded, directoryLoaded } from './slice.js'

// For functions that rewrite every record of the horses whose sharing changes.
const LONG_CALL_OPTIONS = { timeoutMs: 5 * MINUTE_MS }

const loadReceivedInvitations = () => async (dispatch, getState, { teamDirectory }) => {
  const { email } = selectUser(getState())
  const invitations = await withTimeout(teamDirectory.listReceivedInvitations(email))
  // A response that arrives after sign-out must not reach the next account.
  if (selectUser(getState())?.email === email) dispatch(receivedInvitationsLoaded(invitations))
}

const loadDirectory = () => async (dispatch, getState, { teamDirectory }) => {
  const teamId = selectTeam(getState())?.id
  if (!teamId) return
  try {
    const [members, invitations] = await withTimeout(
      Promise.all([teamDirectory.listMembers(teamId), teamDirectory.listSentInvitations(teamId)])
    )
    dispatch(directoryLoaded({ teamId, members, invitations }))
  } catch (error) {
    // A refusal means that the user has been removed since the last sync.
    if (error.code === 'permission-denied') await dispatch(syncNow())
    if (selectTeam(getState())?.id === teamId) throw error
  }
}

export const loadTeamDirectory = () => async (dispatch) => {
  await Promise.all([dispatch(loadDirectory()), dispatch(loadReceivedInvitations())])
}

// Reloads after a failure too, because the call may have taken effect although its response was lost. A failed reload
// does not change the call's outcome.
const callAndReload = (name, data, { shouldSync, callOptions }) => async (dispatch, getState, { callFunction }) => {
  try {
    await callFunction(name, data, callOptions)
  } finally {
    if (shouldSync) await dispatch(syncNow())
    await Promise.allSettled([dispatch(loadTeamDirectory())])
  }
}

const changeMembership = (name, data, callOptions) => callAndReload(name, data, { shouldSync: true, callOptions })
const changeInvitation = (name, data) => callAndReload(name, data, { shouldSync: false })

export const createTeam = ({ name }) => changeMembership('createTeam', { name })
export const acceptInvitation = ({ id }) => changeMembership('acceptInvite', { invitationId: id })
export const removeMember = ({ userId }) => changeMembership('removeMember', { userId }, LONG_CALL_OPTIONS)

export const inviteMember = ({ email }) => changeInvitation('inviteMember', { email })
export const declineInvitation = ({ id }) => changeInvitation('declineInvite', { invitationId: id })
export const cancelInvitation = ({ id }) => changeInvitation('cancelInvite', { invitationId: id })

// Queued visits to the team's horses are sent first, because the server refuses them afterwards.
export const leaveTeam = () => async (dispatch) => {
  await dispatch(syncNow())
  await dispatch(changeMembership('leaveTeam', {}, LONG_CALL_OPTIONS))
}

function listSharingCalls (changes) {
  return [false, true].flatMap((isShared) => {
    const horseIds = changes.filter((change) => change.isShared === isShared).map(({ horse }) => horse.id)
    return splitIntoChunks(horseIds, MAX_HORSES_PER_SHARING_CALL).map((chunk) => ({ horseIds: chunk, isShared }))
  })
}

// changes: [{ horse, isShared }]. onProgress receives the number of horses done. Aborting signal stops between calls,
// and the horses already done keep their change.
export const setHorseSharing = ({ changes, onProgress, signal }) => async (dispatch, getState, { callFunction }) => {
  let doneCount = 0
  try {
    for (const call of listSharingCalls(changes)) {
      if (signal?.aborted) return
      if (call.isShared) await dispatch(pushRecords(call.horseIds.map((id) => ({ collection: 'horses', id }))))
      await callFunction('setHorseSharing', call, LONG_CALL_OPTIONS)
      doneCount += call.horseIds.length
      onProgress?.(doneCount)
    }
  } finally {
    await dispatch(syncNow())
  }
}
