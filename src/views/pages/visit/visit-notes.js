// Notes are stored on every keystroke. The page ignores those changes; only what shows the notes subscribes.

import isEqual from 'fast-deep-equal'
import { useSelector } from 'react-redux'

import { selectStoredVisit } from '#core/records/selectors.js'
import { isVisitEmpty } from '#core/visits/cycle.js'
import { isVisitEditedLater } from '#shared/visit-status.js'

function getPageFields (visit) {
  const { notes, fieldVersions, updatedAt, syncedAt, ...fields } = visit
  return { ...fields, isEmpty: isVisitEmpty(visit), isEditedLater: isVisitEditedLater(visit) }
}

// Either visit may be undefined.
export function isSameApartFromNotes (firstVisit, secondVisit) {
  return isEqual(firstVisit && getPageFields(firstVisit), secondVisit && getPageFields(secondVisit))
}

export function useVisitNotes (visit) {
  return useSelector((state) => selectStoredVisit(state, visit.horseId, visit.id)?.notes ?? visit.notes)
}
