// An invitation belongs to an email address, and only the signed-in owner of that address can answer it. The email
// carries no link or token, so forwarding it grants nothing.

import { HttpsError } from 'firebase-functions/https'

import { DAY_MS } from '../shared/limits.js'
import {
  INVITATION_LIFETIME_DAYS, INVITATION_LIFETIME_MS, isInvitationExpired, MAX_TEAM_SIZE
} from '../shared/team-schemas.js'
import { readDocument } from '../support/documents.js'
import { sendEmail } from '../support/email.js'
import { enforceRateLimit } from '../support/rate-limit.js'
import { addMember, assertNotInTeam } from './membership.js'
import { requireTeamOwner } from './team-access.js'

const SENDER_LIMIT = {
  name: 'invitationsPerSender', maxCount: 20, windowMs: DAY_MS, message: 'You’ve sent a lot of invitations today.'
}
const ADDRESS_LIMIT = {
  name: 'invitationsPerAddress', maxCount: 3, windowMs: DAY_MS, message: 'You’ve just invited that address.'
}

// Resolves the team, and the document to write: the address's earlier invitation, if it has one.
async function prepareInvitation (context, transaction, { email, user }) {
  const { firestore, clock } = context
  const { teamId } = await requireTeamOwner(context, transaction, user.id)
  const members = await transaction.get(firestore.collection('teamMembers').where('teamId', '==', teamId))
  if (members.docs.some((member) => member.get('email') === email)) {
    throw new HttpsError('already-exists', `${email} is already in your team.`, { field: 'email' })
  }

  const invitations = await transaction.get(firestore.collection('teamInvites').where('teamId', '==', teamId))
  const otherOpenInvitations = invitations.docs.map((invitation) => invitation.data())
    .filter((invitation) => invitation.email !== email && !isInvitationExpired(invitation, clock.now()))
  if (members.size + otherOpenInvitations.length >= MAX_TEAM_SIZE) {
    throw new HttpsError('failed-precondition', `A team can have up to ${MAX_TEAM_SIZE} farriers, invited or joined.`)
  }

  const earlierInvitation = invitations.docs.find((invitation) => invitation.get('email') === email)
  return {
    team: await readDocument(context, 'teams', teamId, transaction),
    invitationRef: earlierInvitation?.ref ?? firestore.collection('teamInvites').doc()
  }
}

function sendInvitationEmail (context, { email, team, inviterName }) {
  return sendEmail(context, {
    to: email,
    subject: `${inviterName} has invited you to a team on Clinch`,
    heading: 'Join the team',
    paragraphs: [
      `${inviterName} has invited you to join ${team.name} on Clinch, the app for farriers’ visit records.`,
      `Open Clinch, sign in as ${email}, then go to Settings and Team to accept.`,
      'You’ll see the horses that the team shares and can add your own visits to them. ' +
        'Your own horses stay private until you share them.'
    ],
    footnote: `This invitation lasts ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore it.`
  })
}

// Inviting an address again renews its invitation. The invitation is stored last, so a failed email leaves none, and
// its checks are repeated because the team may have changed during delivery.
export async function inviteMember (context, { input: { email }, user }) {
  const { firestore, clock } = context
  const inviterName = user.displayName ?? user.email
  const prepare = (transaction) => prepareInvitation(context, transaction, { email, user })

  const { team } = await firestore.runTransaction(prepare, { readOnly: true })
  await enforceRateLimit(context, ADDRESS_LIMIT, [user.id, email])
  await enforceRateLimit(context, SENDER_LIMIT, user.id)
  await sendInvitationEmail(context, { email, team, inviterName })

  return firestore.runTransaction(async (transaction) => {
    const { team, invitationRef } = await prepare(transaction)
    const createdAt = clock.now()
    transaction.set(invitationRef, {
      teamId: team.id,
      teamName: team.name,
      email,
      invitedBy: user.id,
      invitedByName: inviterName,
      createdAt,
      expiresAt: createdAt + INVITATION_LIFETIME_MS
    })
    return { invitationId: invitationRef.id }
  })
}

export function acceptInvite (context, { input: { invitationId }, user }) {
  return context.firestore.runTransaction(async (transaction) => {
    const invitation = await readDocument(context, 'teamInvites', invitationId, transaction)
    if (invitation?.email !== user.email) {
      throw new HttpsError('not-found', 'This invitation has been cancelled or has expired. Ask for a new one.')
    }
    if (isInvitationExpired(invitation, context.clock.now())) {
      throw new HttpsError(
        'failed-precondition', `This invitation has expired. Ask ${invitation.invitedByName} to send a new one.`
      )
    }
    await assertNotInTeam(context, transaction, user.id)
    addMember(context, transaction, { user, teamId: invitation.teamId, role: 'member' })
    transaction.delete(context.firestore.doc(`teamInvites/${invitationId}`))
    return { teamId: invitation.teamId }
  })
}

// An invitation that is already gone counts as deleted, so a call can be repeated.
function deleteInvitation (context, invitationId, canDelete) {
  return context.firestore.runTransaction(async (transaction) => {
    const invitation = await readDocument(context, 'teamInvites', invitationId, transaction)
    if (invitation && !await canDelete(invitation, transaction)) {
      throw new HttpsError('permission-denied', 'That invitation isn’t yours.')
    }
    transaction.delete(context.firestore.doc(`teamInvites/${invitationId}`))
    return {}
  })
}

export function declineInvite (context, { input: { invitationId }, user }) {
  return deleteInvitation(context, invitationId, (invitation) => invitation.email === user.email)
}

export function cancelInvite (context, { input: { invitationId }, user }) {
  return deleteInvitation(context, invitationId, async (invitation, transaction) => {
    const { teamId } = await requireTeamOwner(context, transaction, user.id)
    return invitation.teamId === teamId
  })
}
