// The horses that Today lists as due. An entry is an item of selectHorseEntries.

import { addCalendarDays, countDaysBetween, formatCalendarDate } from '#shared/local-time.js'
import { formatCount } from '#shared/format-count.js'

const DAYS_PER_WEEK = 7
const DUE_SOON_DAY_COUNT = 7
const MAX_OVERDUE_DAY_COUNT = 13

// Returns null when there is no date to count from.
export function getDueDate (horse, lastCycleDate) {
  const lastShodDate = lastCycleDate ?? horse.lastShodOn
  return lastShodDate ? addCalendarDays(lastShodDate, horse.cycleWeeks * DAYS_PER_WEEK) : null
}

// Returns [{ yardKey, yardName, entries }], each entry with its dueDate. The most overdue horse leads each yard, and
// its yard leads the list.
export function groupDueHorses (entries, horseSummaries, today) {
  const lastDueDate = addCalendarDays(today, DUE_SOON_DAY_COUNT)
  const dueEntries = entries
    .filter(({ horse }) => horse.archivedAt === null)
    .map((entry) => ({ ...entry, dueDate: getDueDate(entry.horse, horseSummaries[entry.horse.id]?.lastCycleDate) }))
    .filter(({ dueDate }) => dueDate !== null && dueDate <= lastDueDate)
    .sort((first, second) => countDaysBetween(second.dueDate, first.dueDate))

  const groupsByYardKey = new Map()
  for (const entry of dueEntries) {
    const { yardKey, yardName } = entry
    if (!groupsByYardKey.has(yardKey)) groupsByYardKey.set(yardKey, { yardKey, yardName, entries: [] })
    groupsByYardKey.get(yardKey).entries.push(entry)
  }
  return [...groupsByYardKey.values()]
}

export function describeDueDate (dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate)
  if (dayCount < -MAX_OVERDUE_DAY_COUNT) return `${formatCount(Math.floor(-dayCount / DAYS_PER_WEEK), 'week')} overdue`
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`
  if (dayCount === 0) return 'Due today'
  if (dayCount === 1) return 'Due tomorrow'
  return `Due ${formatCalendarDate(dueDate, dayCount < DAYS_PER_WEEK ? 'EEEE' : 'd MMM')}`
}
