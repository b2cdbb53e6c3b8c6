// What is checked on Share create: a map from visit id to { isVisitChecked, mediaChoices }. mediaChoices holds only the
// media that the user checked or unchecked one by one, so a selection is complete before any media has loaded.

const UNCHECKED = { isVisitChecked: false, mediaChoices: {} }

export function getVisitSelection (selection, visitId) {
  return selection[visitId] ?? UNCHECKED
}

// A voice note is a note, so it does not follow its visit.
export function isMediaChecked ({ isVisitChecked, mediaChoices }, media) {
  return mediaChoices[media.id] ?? (isVisitChecked && media.kind !== 'audio')
}

// Yard talk would travel with such a video.
export function mayHaveSound (media) {
  return media.kind === 'video' && media.hasAudio
}

// True, false, or 'mixed' when media is shared without its visit.
export function getCheckedState ({ isVisitChecked, mediaChoices }) {
  if (isVisitChecked) return true
  return Object.values(mediaChoices).includes(true) ? 'mixed' : false
}

export function buildFullSelection (visits) {
  return Object.fromEntries(visits.map(({ id }) => [id, { ...UNCHECKED, isVisitChecked: true }]))
}

export function setVisitChecked (selection, visitId, isVisitChecked) {
  return { ...selection, [visitId]: { ...UNCHECKED, isVisitChecked } }
}

export function setMediaChecked (selection, media, isChecked) {
  const visitSelection = getVisitSelection(selection, media.visitId)
  const mediaChoices = { ...visitSelection.mediaChoices, [media.id]: isChecked }
  return { ...selection, [media.visitId]: { ...visitSelection, mediaChoices } }
}

// The media or visit that the screen was opened from, or else every visit made for the horse's current owner.
export function createSelection ({ horse, visits, visitId, mediaId }) {
  if (mediaId) return setMediaChecked({}, { id: mediaId, visitId }, true)
  const isChecked = (visit) => visitId ? visit.id === visitId : !isFormerOwnerVisit(visit, horse)
  return buildFullSelection(visits.filter(isChecked))
}

export function isFormerOwnerVisit (visit, horse) {
  return visit.clientId !== horse.clientId
}

// The visits that are checked, or that have checked media.
export function listSelectedVisits (selection, visits) {
  return visits.filter(({ id }) => getCheckedState(getVisitSelection(selection, id)))
}

// The horse's owner may share any visit; a teammate only their own.
export function listShareableVisits (visits, horse, userId) {
  return horse.ownerId === userId ? visits : visits.filter((visit) => visit.ownerId === userId)
}
