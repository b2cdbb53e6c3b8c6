// The wording of a visit, for the app, the share page and the PDF. Times read as they did where the visit happened.
// A describe function returns null when the visit records nothing for it.

import { getHoof, getConditionLabel } from './hooves.js'
import { countDaysBetween, formatCalendarDate, formatLocalTime, getCalendarDate } from './local-time.js'
import { formatAngle, formatToeLength } from './measurements.js'
import { isVisitClosedAutomatically } from './visit-status.js'
import { SOUNDNESS_LABELS, WORK_TYPE_LABELS } from './vocabulary.js'

const DAYS_PER_WEEK = 7

// Joins the parts that are present with a middle dot.
export function joinParts (parts) {
  return parts.filter(Boolean).join(' · ') || null
}

export function formatVisitTime (visit, time, pattern = 'HH:mm') {
  return formatLocalTime(time, visit.utcOffsetMinutes, pattern)
}

// '09:20–10:09', or 'Started 10:18' when no end time is stored.
export function describeStoredTimes (visit) {
  const start = formatVisitTime(visit, visit.startedAt)
  return visit.endedAt === null ? `Started ${start}` : `${start}–${formatVisitTime(visit, visit.endedAt)}`
}

// As describeStoredTimes, or 'Started 10:18 · Closed automatically'.
export function describeVisitTimes (visit, now) {
  return joinParts([describeStoredTimes(visit), isVisitClosedAutomatically(visit, now) && 'Closed automatically'])
}

// 'Done Tuesday, written up Wednesday 20:05', with dates in place of weekdays when they are a week or more apart.
export function describeLateWriteUp (visit) {
  const writtenOn = getCalendarDate(visit.startedAt, visit.utcOffsetMinutes)
  if (visit.workPerformedOn === null || visit.workPerformedOn === writtenOn) return null
  const pattern = countDaysBetween(visit.workPerformedOn, writtenOn) < DAYS_PER_WEEK ? 'EEEE' : 'd MMM'
  const writtenAt = formatVisitTime(visit, visit.startedAt, `${pattern} HH:mm`)
  return `Done ${formatCalendarDate(visit.workPerformedOn, pattern)}, written up ${writtenAt}`
}

export function describeWork (visit) {
  return WORK_TYPE_LABELS[visit.workType] ?? null
}

// 'Uneven before · Sound after · Vet advised'.
export function describeSoundness ({ soundnessBefore, soundnessAfter, vetAdvised }) {
  return joinParts([
    soundnessBefore && `${SOUNDNESS_LABELS[soundnessBefore]} before`,
    soundnessAfter && `${SOUNDNESS_LABELS[soundnessAfter]} after`,
    vetAdvised && 'Vet advised'
  ])
}

// 'Thrush LF, RF', for an item of listVisitConditions.
export function describeCondition ({ label, hoofPositions }) {
  return `${label} ${hoofPositions.join(', ')}`.trim()
}

// '52.5° · 85 mm', for a result of getHoof.
export function describeMeasurements ({ dorsalAngleDegrees, toeLengthMm }, toeLengthUnit) {
  return joinParts([
    dorsalAngleDegrees !== null && formatAngle(dorsalAngleDegrees),
    toeLengthMm !== null && formatToeLength(toeLengthMm, toeLengthUnit)
  ])
}

export function describeConditionIds (visit, conditionIds) {
  return conditionIds.map((id) => getConditionLabel(visit, id)).join(', ') || null
}

// 'Concave · 52.5° · 85 mm · Thrush, Cracks'.
export function describeHoof (visit, position, toeLengthUnit) {
  const hoof = getHoof(visit, position)
  return joinParts([
    hoof.shoeType,
    describeMeasurements(hoof, toeLengthUnit),
    describeConditionIds(visit, hoof.conditionIds)
  ])
}
