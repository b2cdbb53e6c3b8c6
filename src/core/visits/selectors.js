import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectUserId } from '#core/auth/selectors.js'
import { sortByName } from '#core/clients/client-entries.js'
import {
  selectAreVisitDetailsLoaded, selectClientById, selectClients, selectHorseById, selectHorses, selectHorseVisits,
  selectRecentVisits, selectVisitMedia, selectVisitsByHorseId
} from '#core/records/selectors.js'
import { sortVisitsChronologically } from '#shared/visit-order.js'
import { getVisitStatus } from '#shared/visit-status.js'

import { buildHorseEntry } from './horse-entries.js'
import { listTagsInUse, sortByFrequency } from './tag-filter.js'

// Every horse with its client's name and yard, in no particular order.
export const selectHorseEntries = createSelector([selectHorses, selectClients], (horses, clients) => {
  const clientsById = new Map(clients.map((client) => [client.id, client]))
  return horses.map((horse) => buildHorseEntry(horse, clientsById.get(horse.clientId)))
})

export const selectHorseEntriesByName = createSelector([selectHorseEntries], (entries) => (
  sortByName(entries.map((entry) => ({ name: entry.horse.name, entry }))).map(({ entry }) => entry)
))

// (state, horseId) => the horse's entry, or undefined when the horse is deleted or absent.
export const selectHorseEntry = createSelector(
  [selectHorseById, (state, horseId) => selectClientById(state, selectHorseById(state, horseId)?.clientId)],
  (horse, client) => horse && buildHorseEntry(horse, client)
)

// (state, horseId) => visits, newest first by the date of the work.
export const selectHorseTimeline = createSelector([selectHorseVisits], (visits) => (
  sortVisitsChronologically(visits).reverse()
))

// Returns a new array on every call: compare it with shallowEqual.
export function selectHorseMedia (state, horseId) {
  return selectHorseVisits(state, horseId).flatMap((visit) => selectVisitMedia(state, visit.id))
}

export function selectIsHorseMediaLoaded (state, horseId) {
  return selectHorseVisits(state, horseId)
    .every(({ id, hasMedia }) => !hasMedia || selectAreVisitDetailsLoaded(state, id))
}

export const selectOwnRecentVisits = createSelector([selectRecentVisits, selectUserId], (visits, userId) => (
  visits.filter((visit) => visit.ownerId === userId)
))

// Returns a new array on every call: compare it with shallowEqual.
export function selectOwnOpenVisits (state, now) {
  return selectOwnRecentVisits(state).filter((visit) => getVisitStatus(visit, now) === 'open')
}

export function selectOwnOpenVisit (state, horseId, now) {
  return selectOwnOpenVisits(state, now).find((visit) => visit.horseId === horseId)
}

// Cached per horse, so that an edit rescans one horse's visits.
const listHorseVisitTags = weakMapMemoize((visitsById) => (
  listTagsInUse(Object.values(visitsById).filter((visit) => visit.deletedAt === null))
))

// The tags on horses and their visits, those that span the most horses first.
export const selectTagSuggestions = createSelector([selectHorses, selectVisitsByHorseId], (horses, visitsByHorseId) => (
  sortByFrequency(horses.flatMap(({ id, tags }) => (
    id in visitsByHorseId ? tags.concat(listHorseVisitTags(visitsByHorseId[id])) : tags
  )))
))
