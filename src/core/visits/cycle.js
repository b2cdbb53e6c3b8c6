// Decides which visits count towards a horse's shoeing cycle. core/records imports this file, so it imports nothing
// from core.

import { getHoof } from '#shared/hooves.js'
import { HOOF_POSITIONS } from '#shared/vocabulary.js'

export function isHoofEmpty ({ conditionIds, shoeType, dorsalAngleDegrees, toeLengthMm }) {
  return conditionIds.length === 0 && shoeType === null && dorsalAngleDegrees === null && toeLengthMm === null
}

export function isVisitEmpty (visit) {
  return visit.workType === null &&
    !visit.hasMedia &&
    visit.notes.trim() === '' &&
    visit.conditionIds.length === 0 &&
    visit.tags.length === 0 &&
    visit.soundnessBefore === null &&
    visit.soundnessAfter === null &&
    !visit.vetAdvised &&
    HOOF_POSITIONS.every((position) => isHoofEmpty(getHoof(visit, position)))
}

// A lost-shoe call-out or an empty visit neither resets the cycle nor feeds "Same as last time".
export function isCycleVisit (visit) {
  return visit.workType !== 'lostShoe' && !isVisitEmpty(visit)
}
