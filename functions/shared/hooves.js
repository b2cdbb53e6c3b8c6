// A visit stores each hoof's values as top-level fields (lfShoeType, rhToeLengthMm), so that each merges on its own.

import { BUILT_IN_CONDITION_LABELS, HOOF_POSITIONS } from './vocabulary.js'

export const HOOF_FIELD_NAMES = Object.fromEntries(HOOF_POSITIONS.map((position) => {
  const prefix = position.toLowerCase()
  return [position, {
    conditionIds: `${prefix}ConditionIds`,
    shoeType: `${prefix}ShoeType`,
    dorsalAngleDegrees: `${prefix}DorsalAngleDegrees`,
    toeLengthMm: `${prefix}ToeLengthMm`
  }]
}))

export function getHoof (visit, position) {
  const fieldNames = HOOF_FIELD_NAMES[position]
  return {
    position,
    conditionIds: visit[fieldNames.conditionIds],
    shoeType: visit[fieldNames.shoeType],
    dorsalAngleDegrees: visit[fieldNames.dorsalAngleDegrees],
    toeLengthMm: visit[fieldNames.toeLengthMm]
  }
}

// A custom condition reads as it was labelled when it was recorded on the visit.
export function getConditionLabel (visit, conditionId) {
  return BUILT_IN_CONDITION_LABELS[conditionId] ?? visit.conditionLabels[conditionId] ?? 'Other condition'
}

// Returns each condition once, with the hooves it was recorded on. hoofPositions is empty for the whole horse.
export function listVisitConditions (visit) {
  const hoofPositionsById = new Map(visit.conditionIds.map((id) => [id, []]))
  for (const position of HOOF_POSITIONS) {
    for (const id of visit[HOOF_FIELD_NAMES[position].conditionIds]) {
      hoofPositionsById.set(id, [...(hoofPositionsById.get(id) ?? []), position])
    }
  }
  return [...hoofPositionsById].map(([id, hoofPositions]) => (
    { id, label: getConditionLabel(visit, id), hoofPositions }
  ))
}
