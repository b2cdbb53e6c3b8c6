// Lists the user's deletions, one item each. A client's item covers the horses that share its deletedAt.
//
// An item is { collection, record, title, subtitle, deletedAncestorName }. While an ancestor is deleted too, restoring
// the record would show nothing, so deletedAncestorName names the record to restore first.

import { formatCount } from '#shared/format-count.js'
import { DAY_MS, DELETION_RETENTION_MS } from '#shared/limits.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { describeMedia } from '#shared/media-text.js'
import { describeWork, joinParts } from '#shared/visit-text.js'

import { isVisitEmpty } from '../visits/cycle.js'

const isDeleted = (record) => record.deletedAt !== null
const indexById = (records) => new Map(records.map((record) => [record.id, record]))
const describeCount = (count, noun) => count > 0 && formatCount(count, noun)
const formatVisitDate = (visit) => formatCalendarDate(getVisitDate(visit))

// Undo deletes a visit that was started by mistake, and leaves nothing to restore.
const isUndoneVisit = (visit) => visit.endedAt === null && isVisitEmpty(visit)

// Every argument includes deleted records; media needs only the deleted ones. The latest deletion comes first.
export function listDeletedItems ({ clients, horses, visitsByHorseId, media, userId }) {
  const clientsById = indexById(clients)
  // A teammate's deleted horse hides everything under it, and only that teammate can restore it.
  const reachableHorses = horses
    .filter((horse) => horse.ownerId === userId ? clientsById.has(horse.clientId) : !isDeleted(horse))
  const horsesById = indexById(reachableHorses)

  const isOwnDeletion = (record) => record.ownerId === userId && isDeleted(record)
  const listVisits = (horse) => Object.values(visitsByHorseId[horse.id] ?? {})
  const countVisits = (horseList) => horseList.flatMap(listVisits).filter((visit) => !isDeleted(visit)).length
  const isDeletedWithClient = (horse) => horse.deletedAt === clientsById.get(horse.clientId).deletedAt

  function getDeletedClientName (horse) {
    const client = clientsById.get(horse.clientId)
    return client && isDeleted(client) ? client.name : null
  }

  const getDeletedAncestorName = (horse) => getDeletedClientName(horse) ?? (isDeleted(horse) ? horse.name : null)

  function buildClientItem (client) {
    const clientHorses = reachableHorses
      .filter((horse) => horse.clientId === client.id && (!isDeleted(horse) || isDeletedWithClient(horse)))
    const counts = [describeCount(clientHorses.length, 'horse'), describeCount(countVisits(clientHorses), 'visit')]
    return {
      collection: 'clients',
      record: client,
      title: client.name,
      subtitle: joinParts(['Client', ...counts]),
      deletedAncestorName: null
    }
  }

  function buildHorseItem (horse) {
    const deletedAncestorName = getDeletedClientName(horse)
    const clientName = deletedAncestorName === null && clientsById.get(horse.clientId).name
    return {
      collection: 'horses',
      record: horse,
      title: horse.name,
      subtitle: joinParts(['Horse', clientName, describeCount(countVisits([horse]), 'visit')]),
      deletedAncestorName
    }
  }

  function buildVisitItem (visit) {
    const horse = horsesById.get(visit.horseId)
    return {
      collection: 'visits',
      record: visit,
      title: `Visit to ${horse.name}`,
      subtitle: joinParts([formatVisitDate(visit), describeWork(visit)]),
      deletedAncestorName: getDeletedAncestorName(horse)
    }
  }

  function buildMediaItems (record) {
    const horse = horsesById.get(record.horseId)
    const visit = visitsByHorseId[record.horseId]?.[record.visitId]
    if (!horse || !visit) return []
    return [{
      collection: 'media',
      record,
      title: describeMedia({ ...record, hoofView: null }),
      subtitle: joinParts([horse.name, formatVisitDate(visit)]),
      deletedAncestorName: getDeletedAncestorName(horse) ?? (isDeleted(visit) ? 'the visit' : null)
    }]
  }

  const deletedVisits = reachableHorses.flatMap(listVisits).filter(isOwnDeletion)
  return [
    ...clients.filter(isOwnDeletion).map(buildClientItem),
    ...reachableHorses.filter((horse) => isOwnDeletion(horse) && !isDeletedWithClient(horse)).map(buildHorseItem),
    ...deletedVisits.filter((visit) => !isUndoneVisit(visit)).map(buildVisitItem),
    ...media.filter(isOwnDeletion).flatMap(buildMediaItems)
  ].sort((first, second) => second.record.deletedAt - first.record.deletedAt)
}

// Whole days until the purge, from 0 to 30. The server counts from syncedAt, which is earlier while the deletion is
// unsent.
export function countDaysLeft (record, now) {
  const purgeTime = Math.max(record.deletedAt, record.syncedAt ?? 0) + DELETION_RETENTION_MS
  return Math.ceil(Math.min(Math.max(purgeTime - now, 0), DELETION_RETENTION_MS) / DAY_MS)
}

// Returns [{ dayCount, items }], the most days first.
export function groupByDaysLeft (items, now) {
  const itemsByDayCount = new Map()
  for (const item of items) {
    const dayCount = countDaysLeft(item.record, now)
    if (!itemsByDayCount.has(dayCount)) itemsByDayCount.set(dayCount, [])
    itemsByDayCount.get(dayCount).push(item)
  }
  return [...itemsByDayCount]
    .map(([dayCount, groupItems]) => ({ dayCount, items: groupItems }))
    .sort((first, second) => second.dayCount - first.dayCount)
}
