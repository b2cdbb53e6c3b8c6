// The visits that an export can hold, as entries: { id, visit, horseName, clientName, isFormerOwner }.

import { createSelector } from '@reduxjs/toolkit'

import { sortByName } from '#core/clients/client-entries.js'
import {
  selectClients, selectHorses, selectHorseVisits, selectStoredClients, selectStoredHorses, selectVisitsByHorseId
} from '#core/records/selectors.js'
import { isFormerOwnerVisit } from '#core/shares/share-selection.js'
import { selectQueueItems } from '#core/sync/selectors.js'
import { selectHorseEntriesByName } from '#core/visits/selectors.js'
import { getVisitDate } from '#shared/local-time.js'
import { sortVisitsChronologically } from '#shared/visit-order.js'

const selectScope = (state, scope) => scope
const indexById = (records) => new Map(records.map((record) => [record.id, record]))

// A teammate's client is not on this phone, and only the current one is named on the horse.
function buildEntries (visits, horses, clients) {
  const horsesById = indexById(horses)
  const clientsById = indexById(clients)
  return sortVisitsChronologically(visits).reverse().map((visit) => {
    const horse = horsesById.get(visit.horseId)
    const isFormerOwner = horse !== undefined && isFormerOwnerVisit(visit, horse)
    const clientName = clientsById.get(visit.clientId)?.name ?? (isFormerOwner ? null : horse?.clientName ?? null)
    return { id: visit.id, visit, horseName: horse?.name ?? visit.horseName, clientName, isFormerOwner }
  })
}

const listLiveVisits = (visitsById = {}) => Object.values(visitsById).filter((visit) => visit.deletedAt === null)

function isInRange (visit, { startDate, endDate, clientId }) {
  if (clientId !== null && visit.clientId !== clientId) return false
  const date = getVisitDate(visit)
  return date >= startDate && date <= endDate
}

const selectHorseEntries = createSelector(
  [(state, { horseId }) => selectHorseVisits(state, horseId), selectHorses, selectStoredClients],
  buildEntries
)

const selectRangeEntries = createSelector(
  [selectVisitsByHorseId, selectHorses, selectStoredClients, selectScope],
  (visitsByHorseId, horses, clients, scope) => {
    const visits = horses.flatMap(({ id }) => listLiveVisits(visitsByHorseId[id]))
    return buildEntries(visits.filter((visit) => isInRange(visit, scope)), horses, clients)
  }
)

// Refused work can be under a horse that has been deleted or unshared, so ancestors are not checked.
const selectUnsentEntries = createSelector(
  [selectQueueItems, selectVisitsByHorseId, selectStoredHorses, selectStoredClients],
  (queueItems, visitsByHorseId, horses, clients) => {
    const visits = new Set(queueItems.flatMap(({ horseId, visitId }) => visitsByHorseId[horseId]?.[visitId] ?? []))
    return buildEntries([...visits].filter((visit) => visit.deletedAt === null), horses, clients)
  }
)

const SELECTORS_BY_TYPE = { horse: selectHorseEntries, range: selectRangeEntries, unsent: selectUnsentEntries }

// scope is { type: 'horse' | 'range' | 'unsent', horseId, startDate, endDate, clientId }. Newest first.
export const selectExportEntries = (state, scope) => SELECTORS_BY_TYPE[scope.type](state, scope)

export const selectHorseChoices = createSelector([selectHorseEntriesByName], (entries) => (
  entries.map(({ horse, clientName }) => ({ id: horse.id, name: horse.name, detail: clientName }))
))

export const selectClientChoices = createSelector([selectClients], (clients) => [
  { id: null, name: 'All clients' },
  ...sortByName(clients.map(({ id, name, location }) => ({ id, name, detail: location })))
])
