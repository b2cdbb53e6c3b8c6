// Shares and unshares horses. One transaction changes the horses and teams.sharedHorseIds, and queues the job that
// copies the new teamId to the horses' records.

import { FieldValue } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'

import { convertSnapshot, isStoredRecord } from '../support/documents.js'
import { queueSharingJob, runSharingJobs } from './sharing-jobs.js'
import { requireTeamMember } from './team-access.js'

function readHorses ({ firestore }, transaction, horseIds) {
  if (horseIds.length === 0) return []
  const horseRefs = horseIds.map((horseId) => firestore.doc(`horses/${horseId}`))
  return transaction.getAll(...horseRefs, { fieldMask: ['ownerId', 'teamId', 'purgedAt'] })
}

// horses are snapshots that all belong to ownerId.
function writeSharing (context, transaction, { horses, ownerId, teamId, isShared, requestedBy }) {
  if (horses.length === 0) return
  const horseIds = horses.map(({ id }) => id)
  for (const horse of horses) {
    transaction.update(horse.ref, {
      teamId: isShared ? teamId : null, sharedWithTeam: isShared, syncedAt: FieldValue.serverTimestamp()
    })
  }
  transaction.update(context.firestore.doc(`teams/${teamId}`), {
    sharedHorseIds: isShared ? FieldValue.arrayUnion(...horseIds) : FieldValue.arrayRemove(...horseIds)
  })
  queueSharingJob(context, transaction, { horseIds, ownerId, requestedBy })
}

// Reads and then writes, so it must follow the transaction's other reads and precede its other writes.
export async function unshareHorses (context, transaction, { teamId, ownerIds, requestedBy }) {
  const team = await transaction.get(context.firestore.doc(`teams/${teamId}`))
  const sharedHorses = await readHorses(context, transaction, team.get('sharedHorseIds'))
  for (const ownerId of ownerIds) {
    const horses = sharedHorses.filter((horse) => horse.get('ownerId') === ownerId)
    writeSharing(context, transaction, { horses, ownerId, teamId, isShared: false, requestedBy })
  }
}

function assertCanShare (horse, userId) {
  if (!isStoredRecord(convertSnapshot(horse))) {
    throw new HttpsError('not-found', 'That horse isn’t on the server. Let this phone finish sending, then try again.')
  }
  if (horse.get('ownerId') !== userId) throw new HttpsError('permission-denied', 'You can only share your own horses.')
}

export async function setHorseSharing (context, { input: { horseIds, isShared }, user }) {
  await context.firestore.runTransaction(async (transaction) => {
    const { teamId } = await requireTeamMember(context, transaction, user.id)
    const requestedHorses = await readHorses(context, transaction, [...new Set(horseIds)])
    for (const horse of requestedHorses) assertCanShare(horse, user.id)
    const horses = requestedHorses.filter((horse) => (horse.get('teamId') === teamId) !== isShared)
    writeSharing(context, transaction, { horses, ownerId: user.id, teamId, isShared, requestedBy: user.id })
  })
  await runSharingJobs(context, user.id)
  return {}
}
