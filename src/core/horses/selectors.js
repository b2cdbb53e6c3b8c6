import { createSelector } from '@reduxjs/toolkit'

import { selectUserId } from '#core/auth/selectors.js'
import { sortByName } from '#core/clients/client-entries.js'
import { selectHorses } from '#core/records/selectors.js'
import { buildHorseEntry, createHorseSearch } from '#core/visits/horse-entries.js'

// Returns searchHorses(query) over the horses that teammates have shared.
export const selectSharedHorseSearch = createSelector([selectHorses, selectUserId], (horses, userId) => {
  const sharedHorses = sortByName(horses.filter((horse) => horse.ownerId !== userId))
  return createHorseSearch(sharedHorses.map((horse) => buildHorseEntry(horse)))
})
