// Starts and ends team membership. teamMembers/<uid> and users/<uid>.teamId always change in one transaction, because
// firestore.rules reads the latter.

import { HttpsError } from 'firebase-functions/https'

import { unshareHorses } from './horse-sharing.js'
import { runSharingJobs } from './sharing-jobs.js'
import { getMember, requireTeamOwner } from './team-access.js'

export async function assertNotInTeam (context, transaction, userId) {
  if (await getMember(context, transaction, userId)) {
    throw new HttpsError('failed-precondition', 'You’re already in a team. Leave it before joining another.')
  }
}

export function addMember ({ firestore, clock }, transaction, { user, teamId, role }) {
  const { id: userId, displayName, email } = user
  transaction.create(firestore.doc(`teamMembers/${userId}`), {
    teamId, userId, role, displayName, email, joinedAt: clock.now()
  })
  transaction.update(firestore.doc(`users/${userId}`), { teamId })
}

export function createTeam (context, { input: { name }, user }) {
  const { firestore, clock } = context
  return firestore.runTransaction(async (transaction) => {
    await assertNotInTeam(context, transaction, user.id)
    const teamRef = firestore.collection('teams').doc()
    transaction.create(teamRef, { name, ownerId: user.id, createdAt: clock.now(), sharedHorseIds: [] })
    addMember(context, transaction, { user, teamId: teamRef.id, role: 'owner' })
    return { teamId: teamRef.id }
  })
}

// A user who has requested deletion has no users document, and must not get one back.
async function removeMembers (context, transaction, { teamId, userIds, requestedBy }) {
  const { firestore } = context
  const users = await transaction.getAll(...userIds.map((userId) => firestore.doc(`users/${userId}`)))
  await unshareHorses(context, transaction, { teamId, ownerIds: userIds, requestedBy })
  for (const user of users) {
    transaction.delete(firestore.doc(`teamMembers/${user.id}`))
    if (user.exists) transaction.update(user.ref, { teamId: null })
  }
}

async function dissolveTeam (context, transaction, { teamId, requestedBy }) {
  const { firestore } = context
  const members = await transaction.get(firestore.collection('teamMembers').where('teamId', '==', teamId))
  const invitations = await transaction.get(firestore.collection('teamInvites').where('teamId', '==', teamId))
  await removeMembers(context, transaction, { teamId, userIds: members.docs.map(({ id }) => id), requestedBy })
  for (const invitation of invitations.docs) transaction.delete(invitation.ref)
  transaction.delete(firestore.doc(`teams/${teamId}`))
}

// Dissolves the team when userId owns it. The caller runs the sharing jobs that this queues.
export function endMembership (context, userId) {
  return context.firestore.runTransaction(async (transaction) => {
    const member = await getMember(context, transaction, userId)
    if (!member) return
    const { teamId, role } = member
    if (role === 'owner') await dissolveTeam(context, transaction, { teamId, requestedBy: userId })
    else await removeMembers(context, transaction, { teamId, userIds: [userId], requestedBy: userId })
  })
}

export async function leaveTeam (context, { user }) {
  await endMembership(context, user.id)
  await runSharingJobs(context, user.id)
  return {}
}

export async function removeMember (context, { input: { userId }, user }) {
  await context.firestore.runTransaction(async (transaction) => {
    const { teamId } = await requireTeamOwner(context, transaction, user.id)
    if (userId === user.id) {
      throw new HttpsError('failed-precondition', 'You own this team, so you can’t be removed. Close the team instead.')
    }
    const member = await getMember(context, transaction, userId)
    if (member?.teamId !== teamId) throw new HttpsError('not-found', 'That farrier is no longer in your team.')
    await removeMembers(context, transaction, { teamId, userIds: [userId], requestedBy: user.id })
  })
  await runSharingJobs(context, user.id)
  return {}
}

// Teammates cannot read users/<uid>, so teamMembers holds a copy of the name.
export function copyMemberName ({ firestore }, userId) {
  return firestore.runTransaction(async (transaction) => {
    const [user, member] = await transaction.getAll(
      firestore.doc(`users/${userId}`), firestore.doc(`teamMembers/${userId}`)
    )
    if (user.exists && member.exists) transaction.update(member.ref, { displayName: user.get('displayName') })
  })
}
