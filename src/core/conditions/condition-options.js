// The conditions that a farrier can choose from. An option is { id, label }.

import { foldText } from '#core/search/text-match.js'
import { listVisitConditions } from '#shared/hooves.js'
import { conditionSchema } from '#shared/record-schemas.js'
import { BUILT_IN_CONDITION_LABELS } from '#shared/vocabulary.js'

export const BUILT_IN_OPTIONS = Object.entries(BUILT_IN_CONDITION_LABELS).map(([id, label]) => ({ id, label }))

const COMMON_CONDITION_IDS = ['thrush', 'lameness', 'cracks', 'bruising', 'abscess']

// The options that show without opening the full list: those of lastVisit, then common ones, then whatever else visit
// records. The order ignores the selection, so that a chip stays under the finger that tapped it.
export function listQuickOptions (options, visit, lastVisit) {
  const recordedConditions = listVisitConditions(visit)
  const optionsById = new Map([...options, ...recordedConditions].map(({ id, label }) => [id, { id, label }]))
  const lastIds = lastVisit ? listVisitConditions(lastVisit).map(({ id }) => id) : []
  const suggestedIds = [...new Set([...lastIds, ...COMMON_CONDITION_IDS])]
    .filter((id) => optionsById.has(id))
    .slice(0, COMMON_CONDITION_IDS.length)
  return [...new Set([...suggestedIds, ...recordedConditions.map(({ id }) => id)])].map((id) => optionsById.get(id))
}

// Refuses a label that one of otherOptions already has, ignoring case and accents.
export function buildConditionLabelSchema (otherOptions) {
  const usedLabels = new Set(otherOptions.map(({ label }) => foldText(label)))
  return conditionSchema.shape.label
    .refine((label) => !usedLabels.has(foldText(label)), 'That condition is already on your list.')
}
