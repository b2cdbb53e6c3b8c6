// What a visit shows of, and can copy from, the visits before it. horseVisits is newest first and includes visit.

import { HOOF_FIELD_NAMES } from '#shared/hooves.js'

import { isCycleVisit, isVisitEmpty } from './cycle.js'

const REPEATABLE_FIELDS = ['workType', ...Object.values(HOOF_FIELD_NAMES).map((fieldNames) => fieldNames.shoeType)]

export function listEarlierVisits (horseVisits, visit) {
  return horseVisits.slice(horseVisits.findIndex(({ id }) => id === visit.id) + 1)
}

export function findLastVisit (horseVisits, visit) {
  return listEarlierVisits(horseVisits, visit).find((earlierVisit) => !isVisitEmpty(earlierVisit))
}

// The work and the shoes that were recorded, never findings or measurements.
export function getRepeatableFields (visit) {
  return Object.fromEntries(REPEATABLE_FIELDS
    .filter((field) => visit[field] !== null)
    .map((field) => [field, visit[field]]))
}

// The source of "Same as last time": the latest earlier cycle visit that recorded work or a shoe.
export function findRepeatableVisit (horseVisits, visit) {
  return listEarlierVisits(horseVisits, visit).find((earlierVisit) => (
    isCycleVisit(earlierVisit) && REPEATABLE_FIELDS.some((field) => earlierVisit[field] !== null)
  ))
}

export function hasSameWork (visit, sourceVisit) {
  return Object.entries(getRepeatableFields(sourceVisit)).every(([field, value]) => visit[field] === value)
}
