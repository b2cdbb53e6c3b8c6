// What is ticked on Share create: a map from visit id to { isVisitTicked, mediaChoices }. mediaChoices holds only the
// media that the user ticked or unticked one by one, so a selection is complete before any media has loaded.

const UNTICKED = { isVisitTicked: false, mediaChoices: {} }

export function getVisitSelection (selection, visitId) {
  return selection[visitId] ?? UNTICKED
}

// A voice note is a note, so it does not follow its visit.
export function isMediaTicked ({ isVisitTicked, mediaChoices }, media) {
  return mediaChoices[media.id] ?? (isVisitTicked && media.kind !== 'audio')
}

// Yard talk would travel with such a video.
export function mayHaveSound (media) {
  return media.kind === 'video' && media.hasAudio
}

// True, false, or 'mixed' when media is shared without its visit.
export function getTickState ({ isVisitTicked, mediaChoices }) {
  if (isVisitTicked) return true
  return Object.values(mediaChoices).includes(true) ? 'mixed' : false
}

export function tickVisits (visits) {
  return Object.fromEntries(visits.map(({ id }) => [id, { ...UNTICKED, isVisitTicked: true }]))
}

export function setVisitTicked (selection, visitId, isVisitTicked) {
  return { ...selection, [visitId]: { ...UNTICKED, isVisitTicked } }
}

export function setMediaTicked (selection, media, isTicked) {
  const visitSelection = getVisitSelection(selection, media.visitId)
  const mediaChoices = { ...visitSelection.mediaChoices, [media.id]: isTicked }
  return { ...selection, [media.visitId]: { ...visitSelection, mediaChoices } }
}

// The media or visit that the screen was opened from, or else every visit made for the horse's current owner.
export function createSelection ({ horse, visits, visitId, mediaId }) {
  if (mediaId) return setMediaTicked({}, { id: mediaId, visitId }, true)
  return tickVisits(visits.filter((visit) => visitId ? visit.id === visitId : !isFormerOwnerVisit(visit, horse)))
}

export function isFormerOwnerVisit (visit, horse) {
  return visit.clientId !== horse.clientId
}

// The visits that are ticked, or that have ticked media.
export function listSelectedVisits (selection, visits) {
  return visits.filter(({ id }) => getTickState(getVisitSelection(selection, id)))
}

// The horse's owner may share any visit; a teammate only their own.
export function listShareableVisits (visits, horse, userId) {
  return horse.ownerId === userId ? visits : visits.filter((visit) => visit.ownerId === userId)
}
