// Membership checks. Each reads inside the caller's transaction, so a concurrent removal cannot be missed.

import { HttpsError } from 'firebase-functions/https'

import { readDocument } from '../support/documents.js'

export function getMember (context, transaction, userId) {
  return readDocument(context, 'teamMembers', userId, transaction)
}

export async function requireTeamMember (context, transaction, userId) {
  const member = await getMember(context, transaction, userId)
  if (!member) throw new HttpsError('failed-precondition', 'You’re not in a team.')
  return member
}

export async function requireTeamOwner (context, transaction, userId) {
  const member = await requireTeamMember(context, transaction, userId)
  if (member.role !== 'owner') throw new HttpsError('permission-denied', 'Only the team’s owner can do that.')
  return member
}
