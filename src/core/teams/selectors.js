import { createSelector } from '@reduxjs/toolkit'

import { selectUserId } from '../auth/selectors.js'
import { selectHorses } from '../records/selectors.js'
import { selectQueueItems, selectTeam } from '../sync/selectors.js'
import { selectHorseEntriesByName } from '../visits/selectors.js'

const collator = new Intl.Collator('en-GB')

export const selectReceivedInvitations = (state) => state.teams.receivedInvitations

export const selectIsTeamOwner = (state) => selectTeam(state)?.ownerId === selectUserId(state)

export const getMemberName = (member) => member.displayName ?? member.email

// null until the current team's directory has been read. The owner is listed first, and the others by name.
export const selectTeamDirectory = createSelector([selectTeam, (state) => state.teams.directory], (team, directory) => {
  if (!team || directory?.teamId !== team.id) return null
  return {
    members: [...directory.members].sort((first, second) => (
      (second.role === 'owner') - (first.role === 'owner') ||
        collator.compare(getMemberName(first), getMemberName(second))
    )),
    invitations: [...directory.invitations].sort((first, second) => collator.compare(first.email, second.email))
  }
})

// The horses that the user can share, by name. An archived horse is listed only while it is shared.
export const selectShareableHorseEntries = createSelector(
  [selectHorseEntriesByName, selectUserId],
  (entries, userId) => entries
    .filter(({ horse }) => horse.ownerId === userId && (horse.archivedAt === null || horse.sharedWithTeam))
)

export const selectSharingCounts = createSelector(
  [selectShareableHorseEntries, selectHorses, selectUserId],
  (entries, horses, userId) => ({
    ownCount: entries.length,
    sharedCount: entries.filter(({ horse }) => horse.sharedWithTeam).length,
    receivedCount: horses.filter((horse) => horse.ownerId !== userId).length
  })
)

// Unsent records on other farriers' horses, which the server refuses once the user has left the team.
export const selectUnsentTeamRecordCount = createSelector(
  [selectQueueItems, selectHorses, selectUserId],
  (queueItems, horses, userId) => {
    const teamHorseIds = new Set(horses.filter((horse) => horse.ownerId !== userId).map(({ id }) => id))
    return queueItems.filter(({ horseId }) => teamHorseIds.has(horseId)).length
  }
)
