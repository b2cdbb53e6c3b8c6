// Builds the changes that record a condition ({ id, label }) on a visit or take it off.

import { HOOF_FIELD_NAMES } from '#shared/hooves.js'
import { BUILT_IN_CONDITION_LABELS } from '#shared/vocabulary.js'

const CONDITION_FIELDS = ['conditionIds', ...Object.values(HOOF_FIELD_NAMES).map(({ conditionIds }) => conditionIds)]

// A custom condition's label is copied to the visit once, so that a later rename or removal does not change it.
function buildLabelChanges (visit, { id, label }) {
  const hasLabel = id in BUILT_IN_CONDITION_LABELS || id in visit.conditionLabels
  return hasLabel ? {} : { conditionLabels: { ...visit.conditionLabels, [id]: label } }
}

function buildAddition (visit, condition, field) {
  if (visit[field].includes(condition.id)) return {}
  return { [field]: [...visit[field], condition.id], ...buildLabelChanges(visit, condition) }
}

function buildRemoval (visit, condition, field) {
  return visit[field].includes(condition.id) ? { [field]: visit[field].filter((id) => id !== condition.id) } : {}
}

export function addCondition (visit, condition) {
  return buildAddition(visit, condition, 'conditionIds')
}

// Takes the condition off the horse and off every hoof.
export function removeCondition (visit, condition) {
  return Object.assign({}, ...CONDITION_FIELDS.map((field) => buildRemoval(visit, condition, field)))
}

export function toggleHoofCondition (visit, condition, hoofPosition) {
  const field = HOOF_FIELD_NAMES[hoofPosition].conditionIds
  const buildChanges = visit[field].includes(condition.id) ? buildRemoval : buildAddition
  return buildChanges(visit, condition, field)
}
