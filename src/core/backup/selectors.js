import { createSelector } from '@reduxjs/toolkit'

import { selectUser } from '#core/auth/selectors.js'
import { selectClients, selectConditions, selectHorses, selectVisitsByHorseId } from '#core/records/selectors.js'

const compareNames = (first, second) => first.name.localeCompare(second.name, 'en-GB')

// What a full export holds: the user's own records, every visit to their horses, and their visits to teammates' horses.
export const selectBackupRecords = createSelector(
  [selectUser, selectClients, selectHorses, selectConditions, selectVisitsByHorseId],
  (user, clients, horses, conditions, visitsByHorseId) => {
    const ownHorses = horses.filter((horse) => horse.ownerId === user.id)
    const ownHorseIds = new Set(ownHorses.map(({ id }) => id))
    const isIncluded = (visit) => visit.deletedAt === null && (
      visit.horseOwnerId === user.id ? ownHorseIds.has(visit.horseId) : visit.ownerId === user.id
    )
    return {
      user,
      clients: [...clients].sort(compareNames),
      horses: ownHorses.sort(compareNames),
      conditions,
      visits: Object.values(visitsByHorseId).flatMap((visits) => Object.values(visits).filter(isIncluded))
    }
  }
)
