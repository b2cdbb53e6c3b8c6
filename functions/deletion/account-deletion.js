// "Delete my data". The request removes users/<uid>, after which firestore.rules and every callable refuse that user's
// writes. Every later step is idempotent, and the request stays 'requested' until the last has succeeded.

import { FieldValue } from 'firebase-admin/firestore'

import { removeUserFiles } from '../media/stored-files.js'
import { readPages } from '../support/read-pages.js'
import { endMembership } from '../teams/membership.js'
import { HORSE_RECORD_COLLECTIONS, runSharingJobs } from '../teams/sharing-jobs.js'
import { buildTombstone, leavesTombstone, TOMBSTONE_SOURCE_FIELDS } from './tombstones.js'
import { deleteResults, writePages } from './write-pages.js'

function queryOwned ({ firestore }, collection, userId) {
  return firestore.collection(collection).where('ownerId', '==', userId)
}

function revokeShares (context, userId) {
  const revocation = { revokedAt: context.clock.now(), syncedAt: FieldValue.serverTimestamp() }
  return context.firestore.runTransaction(async (transaction) => {
    const shares = await transaction.get(queryOwned(context, 'shares', userId).where('revokedAt', '==', null).select())
    for (const share of shares.docs) transaction.update(share.ref, revocation)
  })
}

// The steps that take effect at once. Ending the membership unshares the horses, so no teammate can add to them.
async function closeAccount (context, userId) {
  await revokeShares(context, userId)
  await endMembership(context, userId)
  try {
    await context.auth.deleteUser(userId)
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error
  }
}

export async function requestDeletion (context, { user }) {
  const { firestore, clock } = context
  await firestore.runTransaction(async (transaction) => {
    const invitations = await transaction.get(firestore.collection('teamInvites').where('email', '==', user.email))
    for (const invitation of invitations.docs) transaction.delete(invitation.ref)
    transaction.delete(firestore.doc(`users/${user.id}`))
    transaction.set(firestore.doc(`deletionRequests/${user.id}`), {
      userId: user.id, requestedAt: clock.now(), status: 'requested'
    })
  })
  await closeAccount(context, user.id)
  return {}
}

// A record on another farrier's horse leaves a tombstone without an owner, so that their phone removes its copy.
function deleteOwnedRecords (context, collection, userId) {
  const query = queryOwned(context, collection, userId).select(...TOMBSTONE_SOURCE_FIELDS)
  return writePages(context, query, (batch, record) => {
    const isOnAnotherFarriersHorse = (record.get('horseOwnerId') ?? userId) !== userId
    if (isOnAnotherFarriersHorse && leavesTombstone(collection)) {
      batch.set(record.ref, { ...buildTombstone(context, record), ownerId: null })
    } else {
      batch.delete(record.ref)
    }
  })
}

// What teammates recorded on this user's horses is their data. They keep it, without the reference to this user. The
// horse of a kept visit becomes a tombstone; otherwise anyone could create a horse with its id and reach the visit.
function detachTeammateRecords (context, collection, userId) {
  const { firestore } = context
  const query = firestore.collection(collection).where('horseOwnerId', '==', userId).select('ownerId', 'horseId')
  return writePages(context, query, (batch, record) => {
    if (record.get('ownerId') === null) return batch.delete(record.ref)
    batch.update(record.ref, { horseOwnerId: null, teamId: null, syncedAt: FieldValue.serverTimestamp() })
    if (collection === 'visits') batch.set(firestore.doc(`horses/${record.get('horseId')}`), buildTombstone(context))
  })
}

export async function deleteAccountData (context, userId) {
  await closeAccount(context, userId)
  // Unsharing this user's records would only delay their deletion; other members' records still need it.
  await deleteResults(context, queryOwned(context, 'sharingJobs', userId))
  for (const collection of HORSE_RECORD_COLLECTIONS) {
    await deleteOwnedRecords(context, collection, userId)
    await detachTeammateRecords(context, collection, userId)
  }
  for (const collection of ['horses', 'clients', 'conditions', 'shares']) {
    await deleteResults(context, queryOwned(context, collection, userId))
  }
  await runSharingJobs(context, userId)
  await removeUserFiles(context, userId)
  await context.firestore.doc(`deletionRequests/${userId}`).update({ status: 'done' })
}

export async function resumeAccountDeletions (context) {
  const query = context.firestore.collection('deletionRequests').where('status', '==', 'requested')
  for await (const requests of readPages(query, context.pageSize)) {
    for (const request of requests) await deleteAccountData(context, request.id)
  }
}
