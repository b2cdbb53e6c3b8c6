// Rules of an export's scope: { type: 'horse' | 'range' | 'unsent', horseId, startDate, endDate, clientId }.

import { sortByName } from '#core/clients/client-entries.js'

export function getDateRangeError ({ type, startDate, endDate }) {
  return type === 'range' && endDate < startDate ? 'The end date is before the start date.' : null
}

// A former owner's visit starts unchecked, unless the export is of that owner's records or rescues unsent work.
export function isCheckedByDefault ({ isFormerOwner }, { type, clientId }) {
  return !isFormerOwner || type === 'unsent' || (type === 'range' && clientId !== null)
}

// One name per client, so two clients with the same name are both listed.
export function listClientNames (entries) {
  const clientsById = new Map(entries.map(({ visit, clientName }) => (
    [visit.clientId, { name: clientName ?? 'a teammate’s client' }]
  )))
  return sortByName([...clientsById.values()]).map(({ name }) => name)
}
