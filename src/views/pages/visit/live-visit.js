// Notes are stored on every keystroke, and the page does not render for those changes. Its visit can therefore hold old
// notes and fieldVersions: whatever depends on them reads through useLiveVisit.

import isEqual from 'fast-deep-equal'
import { useSelector } from 'react-redux'

import { selectStoredVisit } from '#core/records/selectors.js'

function getPageFields ({ notes, fieldVersions, updatedAt, syncedAt, ...fields }) {
  return fields
}

// Either visit may be undefined.
export function isSameApartFromNotes (firstVisit, secondVisit) {
  return isEqual(firstVisit && getPageFields(firstVisit), secondVisit && getPageFields(secondVisit))
}

// Returns getValue(stored visit), and renders the caller only when that result changes.
export function useLiveVisit (visit, getValue) {
  return useSelector((state) => getValue(selectStoredVisit(state, visit.horseId, visit.id) ?? visit))
}
