// Finds conditions that were recorded at consecutive visits. It reports what was recorded and diagnoses nothing.

import { isVisitEmpty } from '#core/visits/cycle.js'
import { listVisitConditions } from '#shared/hooves.js'

const MIN_VISIT_COUNT = 2

function measureRecurrence (condition, earlierVisits) {
  let { hoofPositions } = condition
  let visitCount = 1
  for (const visit of earlierVisits) {
    const earlierCondition = listVisitConditions(visit).find(({ id }) => id === condition.id)
    if (!earlierCondition) break
    hoofPositions = hoofPositions.filter((position) => earlierCondition.hoofPositions.includes(position))
    visitCount += 1
  }
  return { ...condition, hoofPositions, visitCount }
}

// horseVisits is newest first; empty visits are skipped. Returns [{ id, label, hoofPositions, visitCount }], where
// hoofPositions holds the hooves that had the condition at every one of those visits.
export function findRecurringConditions (horseVisits) {
  const [latestVisit, ...earlierVisits] = horseVisits.filter((visit) => !isVisitEmpty(visit))
  if (!latestVisit) return []
  return listVisitConditions(latestVisit)
    .map((condition) => measureRecurrence(condition, earlierVisits))
    .filter(({ visitCount }) => visitCount >= MIN_VISIT_COUNT)
    .sort((first, second) => second.visitCount - first.visitCount)
}
