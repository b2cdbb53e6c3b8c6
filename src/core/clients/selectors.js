import { createSelector } from '@reduxjs/toolkit'

import { selectClients, selectHorses } from '#core/records/selectors.js'

import { buildClientEntries, createClientSearch } from './client-entries.js'

const selectClientEntries = createSelector([selectClients, selectHorses], buildClientEntries)

// Returns searchClients(query); an empty query lists every client.
export const selectClientSearch = createSelector([selectClientEntries], (entries) => createClientSearch(entries))

// Archived horses are included.
export const selectClientHorses = createSelector(
  [selectHorses, (state, clientId) => clientId],
  (horses, clientId) => horses.filter((horse) => horse.clientId === clientId)
)
