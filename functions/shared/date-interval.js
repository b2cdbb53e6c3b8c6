import { formatCount } from './format-count.js'
import { countDaysBetween } from './local-time.js'

const DAYS_PER_WEEK = 7

// '12 weeks apart', '3 days apart' or 'Same day', for two calendar dates in either order.
export function describeInterval (firstDate, secondDate) {
  const dayCount = Math.abs(countDaysBetween(firstDate, secondDate))
  if (dayCount === 0) return 'Same day'
  if (dayCount < DAYS_PER_WEEK) return `${formatCount(dayCount, 'day')} apart`
  return `${formatCount(Math.round(dayCount / DAYS_PER_WEEK), 'week')} apart`
}
