// Reads dates as people type them. A date such as 03/04/2026 has two readings, and is never guessed.

import { addCalendarDays } from '#shared/local-time.js'

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec']
const TIME_SUFFIX = /(?:,? +|t)\d{1,2}:\d{2}.*$/
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/
// A spreadsheet saves an unformatted date as the number of days since this one.
const SERIAL_EPOCH = '1899-12-30'

function buildCalendarDate (yearText, month, day) {
  if (!/^(?:19|20)?\d\d$/.test(yearText)) return null
  const year = yearText.length === 2 ? `20${yearText}` : yearText
  const date = new Date(Date.UTC(year, month - 1, day))
  const isRealDate = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day)
  return isRealDate ? date.toISOString().slice(0, 10) : null
}

function parseUnambiguousDate (parts) {
  if (parts.length === 1 && /^[345]\d{4}$/.test(parts[0])) return addCalendarDays(SERIAL_EPOCH, Number(parts[0]))
  if (parts.length === 1 && /^\d{8}$/.test(parts[0])) {
    return buildCalendarDate(parts[0].slice(0, 4), parts[0].slice(4, 6), parts[0].slice(6))
  }
  if (parts.length !== 3) return null

  const monthName = parts.find((part) => /[a-z]/.test(part))
  if (monthName === undefined) return buildCalendarDate(...parts)
  const numbers = parts.filter((part) => part !== monthName)
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers
  return buildCalendarDate(year, MONTH_NAMES.indexOf(monthName.slice(0, 3)) + 1, day)
}

// Returns { dayFirst, monthFirst }: the calendar date under each order, or null where there is none.
export function parseDateReadings (text) {
  const parts = text.toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(?:st|nd|rd|th)(?: of)?\b/, '$1')
    .match(/\d+|[a-z]+/g) ?? []

  if (/^\d{1,2} \d{1,2} \d+$/.test(parts.join(' '))) {
    const [first, second, year] = parts
    return { dayFirst: buildCalendarDate(year, second, first), monthFirst: buildCalendarDate(year, first, second) }
  }
  const calendarDate = parseUnambiguousDate(parts)
  return { dayFirst: calendarDate, monthFirst: calendarDate }
}

export function isAmbiguousDate ({ dayFirst, monthFirst }) {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst
}

// Returns the order that the dates with only one reading agree on, or null.
export function inferDateOrder (readings) {
  const hasDayFirstDate = readings.some(({ dayFirst, monthFirst }) => dayFirst !== null && monthFirst === null)
  const hasMonthFirstDate = readings.some(({ dayFirst, monthFirst }) => monthFirst !== null && dayFirst === null)
  if (hasDayFirstDate === hasMonthFirstDate) return null
  return hasDayFirstDate ? 'dayFirst' : 'monthFirst'
}
