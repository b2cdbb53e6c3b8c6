// The sample practice inside a team: its horse is shared, and a second horse is not. Each user's id is their role.

import { AUDIT_ENTRY, HORSE, MEDIA, PRACTICE, TRANSCRIPT, USER, VISIT } from './sample-documents.js'

export const TEAM_ID = 'team'
export const OUTSIDERS = ['formerMember', 'invitee', 'otherTeamMember']

const buildUser = (userId, teamId) => ({ ...USER, email: `${userId}@example.com`, teamId })
const share = (record) => ({ ...record, teamId: TEAM_ID })

export function buildTeamVisit (userId, fields) {
  return { ...share(VISIT), ownerId: userId, authorId: userId, ...fields }
}

export function buildTeamMedia (userId, fields) {
  return { ...share(MEDIA), ownerId: userId, visitId: `${userId}Visit`, ...fields }
}

export const TEAM_PRACTICE = {
  ...PRACTICE,
  'users/owner': buildUser('owner', TEAM_ID),
  'users/member': buildUser('member', TEAM_ID),
  'users/formerMember': buildUser('formerMember', null),
  'users/invitee': buildUser('invitee', null),
  'users/otherTeamMember': buildUser('otherTeamMember', 'otherTeam'),

  'teams/team': { name: 'Ward Farriery', ownerId: 'owner', sharedHorseIds: ['horse'] },
  'teams/otherTeam': { name: 'Marsh Shoeing', ownerId: 'otherTeamMember', sharedHorseIds: [] },
  'teamMembers/owner': { teamId: TEAM_ID, userId: 'owner', role: 'owner' },
  'teamMembers/member': { teamId: TEAM_ID, userId: 'member', role: 'member' },
  'teamMembers/otherTeamMember': { teamId: 'otherTeam', userId: 'otherTeamMember', role: 'owner' },
  'teamInvites/invitation': { teamId: TEAM_ID, email: 'invitee@example.com', expiresAt: 1 },
  'teamInvites/secondInvitation': { teamId: TEAM_ID, email: 'jo@example.com', expiresAt: 1 },

  'horses/horse': { ...share(HORSE), sharedWithTeam: true },
  'visits/visit': share(VISIT),
  'media/media': share(MEDIA),
  'transcripts/media': share(TRANSCRIPT),
  'auditEntries/auditEntry': share(AUDIT_ENTRY),
  'visits/memberVisit': buildTeamVisit('member'),
  'visits/formerMemberVisit': buildTeamVisit('formerMember'),

  'horses/privateHorse': HORSE,
  'visits/privateVisit': { ...VISIT, horseId: 'privateHorse' }
}
