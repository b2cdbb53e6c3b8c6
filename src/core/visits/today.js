import { getCalendarDate } from '#shared/local-time.js'
import { getVisitStatus } from '#shared/visit-status.js'

// A visit belongs to the date where it happened. An open visit is listed even when it started before midnight.
export function partitionTodayVisits (recentVisits, { now, today }) {
  const isOpen = (visit) => getVisitStatus(visit, now) === 'open'
  const isStartedToday = (visit) => getCalendarDate(visit.startedAt, visit.utcOffsetMinutes) === today
  return {
    openVisits: recentVisits.filter(isOpen),
    finishedVisits: recentVisits.filter((visit) => !isOpen(visit) && isStartedToday(visit))
  }
}
