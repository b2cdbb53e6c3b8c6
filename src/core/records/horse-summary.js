// A horse's summary stands in for its visits at start-up: lists read it, and `years` names the stored visit groups.

import { getVisitDate } from '#shared/local-time.js'

import { getUtcYear } from '../storage/group-keys.js'
import { isCycleVisit } from '../visits/cycle.js'

const getLater = (left, right) => left === null || (right !== null && right > left) ? right : left
const getCycleDate = (visit) => isCycleVisit(visit) ? getVisitDate(visit) : null

export function createHorseSummary (horseId) {
  return { id: horseId, years: [], visitCount: 0, lastVisitAt: null, lastCycleDate: null }
}

export function addVisitToSummary (summary, visit) {
  const year = getUtcYear(visit.startedAt)
  const years = summary.years.includes(year) ? summary.years : [...summary.years, year]
  if (visit.deletedAt !== null) return { ...summary, years }
  return {
    id: summary.id,
    years,
    visitCount: summary.visitCount + 1,
    lastVisitAt: getLater(summary.lastVisitAt, visit.startedAt),
    lastCycleDate: getLater(summary.lastCycleDate, getCycleDate(visit))
  }
}

export function summarizeVisits (horseId, visits) {
  return visits.reduce(addVisitToSummary, createHorseSummary(horseId))
}

export function affectsSummary (previousVisit, visit) {
  return previousVisit.deletedAt !== visit.deletedAt || getCycleDate(previousVisit) !== getCycleDate(visit)
}
