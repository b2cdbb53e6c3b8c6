// Sample teams and server probes for the team and deletion tests and screenshots.

import { randomUUID } from 'node:crypto'

import { INVITATION_LIFETIME_MS } from '#shared/team-schemas.js'

import { Account } from '../../../dev/sample-data/account.js'

// Makes account the owner of a team with one apprentice and one shared horse. Save both accounts afterwards.
export function addTeamWithSharedHorse (account) {
  const apprentice = new Account({ displayName: 'Alex Reid' })
  const team = account.addTeam({ name: 'Carter Farriery', members: [apprentice] })
  const client = account.addClient({ name: 'Hannah Pryce', location: 'Oak Farm' })
  const horse = account.addHorse(client, { name: 'Biscuit', teamId: team.id })
  return { apprentice, team, client, horse }
}

export function addInvitation (account, fields) {
  return account.addRecord('teamInvites', {
    id: randomUUID(),
    teamId: account.team?.id ?? randomUUID(),
    teamName: 'Whitaker & Daughter',
    email: account.user.email,
    invitedByName: 'Jo Whitaker',
    expiresAt: Date.now() + INVITATION_LIFETIME_MS,
    ...fields
  })
}

// Everything that the device's database holds for the user, as one string.
export function readLocalDatabase (page, user) {
  return page.evaluate(async (userId) => {
    const database = window.preview.services.openDatabase(`clinch-${userId}`)
    return JSON.stringify(await database.getMany(await database.getAllKeys()))
  }, user.id)
}

export function listLocalFiles (page, user) {
  return page.evaluate((userId) => {
    const { files } = window.preview.services
    return files.list(files.getUri(`media/${userId}`))
  }, user.id)
}
