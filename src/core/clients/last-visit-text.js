import { countDaysBetween, formatCalendarDate } from '#shared/local-time.js'

const DAYS_PER_WEEK = 7
// Beyond this, a day and month without a year could be mistaken for a recent date.
const MAX_YEARLESS_DAY_COUNT = 300

// Both arguments are calendar dates; date is null when there has been no visit.
export function describeLastVisitDate (date, today) {
  if (date === null) return 'No visits'
  const dayCount = countDaysBetween(date, today)
  if (dayCount <= 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  if (dayCount < DAYS_PER_WEEK) return formatCalendarDate(date, 'EEEE')
  return formatCalendarDate(date, dayCount <= MAX_YEARLESS_DAY_COUNT ? 'd MMM' : 'MMM yyyy')
}
