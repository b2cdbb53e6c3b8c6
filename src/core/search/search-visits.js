import { hasEveryTag } from '#core/visits/tag-filter.js'
import { getVisitDate } from '#shared/local-time.js'

import { parseQueryTerms } from './text-match.js'

function isInDateRange (visit, startDate, endDate) {
  const date = getVisitDate(visit)
  return date >= (startDate ?? date) && date <= (endDate ?? date)
}

// Returns the index entries that pass every filter, newest first. Dates are inclusive calendar dates, or null.
export function searchVisits (index, { query = '', tags = [], conditionIds = [], startDate = null, endDate = null }) {
  let entries = index
  for (const term of parseQueryTerms(query)) entries = entries.filter((entry) => entry.foldedText.includes(term))
  for (const id of conditionIds) entries = entries.filter((entry) => entry.conditionIds.includes(id))
  if (tags.length > 0) entries = entries.filter(({ visit, horse }) => hasEveryTag(visit, horse, tags))
  if (startDate || endDate) entries = entries.filter(({ visit }) => isInDateRange(visit, startDate, endDate))
  return entries
}
