import { getVisitDate } from '#shared/local-time.js'

// Newest first by the date of the work, which differs from the order of startedAt after a late write-up.
export function sortVisitsByDate (visits) {
  return visits
    .map((visit) => ({ visit, date: getVisitDate(visit) }))
    .sort((first, second) => first.date === second.date
      ? second.visit.startedAt - first.visit.startedAt
      : (first.date < second.date ? 1 : -1))
    .map(({ visit }) => visit)
}
