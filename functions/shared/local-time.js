// Formats times at a stored UTC offset (minutes east of UTC), so that every reader sees the time where the visit
// happened. A calendar date is a 'YYYY-MM-DD' string.

import { UTCDate } from '@date-fns/utc'
import { format } from 'date-fns/format'

import { DAY_MS, MINUTE_MS } from './limits.js'

// pattern is a date-fns format string.
export function formatLocalTime (time, utcOffsetMinutes, pattern) {
  return format(new UTCDate(time + utcOffsetMinutes * MINUTE_MS), pattern)
}

export function getCalendarDate (time, utcOffsetMinutes) {
  return new Date(time + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10)
}

export function formatCalendarDate (calendarDate, pattern = 'd MMM yyyy') {
  return formatLocalTime(Date.parse(calendarDate), 0, pattern)
}

export function addCalendarDays (calendarDate, dayCount) {
  return getCalendarDate(Date.parse(calendarDate) + dayCount * DAY_MS, 0)
}

export function countDaysBetween (startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS
}

// The date of the work, which a late write-up sets apart from startedAt.
export function getVisitDate (visit) {
  return visit.workPerformedOn ?? getCalendarDate(visit.startedAt, visit.utcOffsetMinutes)
}
