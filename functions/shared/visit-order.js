// Chronological order of visits: by the date of the work, then by start time.

import { formatCalendarDate, getVisitDate } from './local-time.js'

export function sortVisitsChronologically (visits) {
  return visits
    .map((visit) => ({ visit, dateTime: Date.parse(getVisitDate(visit)) }))
    .sort((first, second) => first.dateTime - second.dateTime || first.visit.startedAt - second.visit.startedAt)
    .map(({ visit }) => visit)
}

// '20 Oct 2026 – 12 Jan 2027', or one date when both are the same.
export function describeDateRange (startDate, endDate) {
  return [...new Set([startDate, endDate])].map((date) => formatCalendarDate(date)).join(' – ')
}
