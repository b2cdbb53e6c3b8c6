// One hoof across a horse's visits. horseVisits is newest first; a photo item is { media, visit, date }.

import { isHoofEmpty } from '#core/visits/cycle.js'
import { getHoof } from '#shared/hooves.js'
import { getVisitDate } from '#shared/local-time.js'
import { HOOF_VIEW_LABELS } from '#shared/vocabulary.js'

// horseMedia holds the media of horseVisits. Returns the hoof's photos, newest first, without marked-up copies.
export function listHoofPhotos (horseVisits, horseMedia, hoofPosition) {
  const visitIndexesById = new Map(horseVisits.map((visit, index) => [visit.id, index]))
  return horseMedia
    .filter((media) => media.kind === 'photo' && media.hoofPosition === hoofPosition)
    .sort((first, second) => (
      visitIndexesById.get(first.visitId) - visitIndexesById.get(second.visitId) || second.capturedAt - first.capturedAt
    ))
    .map((media) => {
      const visit = horseVisits[visitIndexesById.get(media.visitId)]
      return { media, visit, date: getVisitDate(visit) }
    })
}

// Returns [{ hoofView, photos }] for the views that have a photo. hoofView is null for photos with no view.
export function groupPhotosByView (photos) {
  return [...Object.keys(HOOF_VIEW_LABELS), null]
    .map((hoofView) => ({ hoofView, photos: photos.filter(({ media }) => media.hoofView === hoofView) }))
    .filter((group) => group.photos.length > 0)
}

// Returns [{ id, date, value }], oldest first. property is 'dorsalAngleDegrees' or 'toeLengthMm'.
export function listMeasurements (horseVisits, hoofPosition, property) {
  return horseVisits
    .map((visit) => ({ id: visit.id, date: getVisitDate(visit), value: getHoof(visit, hoofPosition)[property] }))
    .filter(({ value }) => value !== null)
    .reverse()
}

export function listHoofVisits (horseVisits, hoofPosition) {
  return horseVisits.filter((visit) => !isHoofEmpty(getHoof(visit, hoofPosition)))
}

export function findLatestHoofPhoto (horseVisits, horseMedia, hoofPosition) {
  return listHoofPhotos(horseVisits, horseMedia, hoofPosition)[0]?.media
}

// Returns up to two photos, oldest first: those most recently picked (pickedIds is latest first), then the newest.
// A second photo from the same visit is the last choice, since it shows no change over time.
export function pickPhotoPair (photos, pickedIds) {
  const pickedPhotos = pickedIds.flatMap((id) => photos.filter(({ media }) => media.id === id))
  const [firstPhoto, secondPick] = pickedPhotos.length > 0 ? pickedPhotos : [photos[0]]
  const secondPhoto = secondPick ??
    photos.find(({ visit }) => visit !== firstPhoto.visit) ??
    photos.find((photo) => photo !== firstPhoto)
  return photos.filter((photo) => photo === firstPhoto || photo === secondPhoto).reverse()
}
