import { createSelector } from '@reduxjs/toolkit'

import {
  selectClients, selectHorses, selectIsHistoryLoaded, selectTranscriptsByHorseId, selectVisitsByHorseId
} from '#core/records/selectors.js'

const selectClientsById = createSelector(
  [selectClients],
  (clients) => new Map(clients.map((client) => [client.id, client]))
)

export const selectSearchSources = createSelector(
  [selectHorses, selectClientsById, selectVisitsByHorseId, selectTranscriptsByHorseId, selectIsHistoryLoaded],
  (horses, clientsById, visitsByHorseId, transcriptsByHorseId, isHistoryLoaded) => (
    { horses, clientsById, visitsByHorseId, transcriptsByHorseId, isHistoryLoaded }
  )
)
