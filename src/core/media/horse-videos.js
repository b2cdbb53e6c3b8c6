import { getVisitDate } from '#shared/local-time.js'

// horseMedia holds the media of horseVisits. Returns [{ media, visit, date }], newest first.
export function listHorseVideos (horseVisits, horseMedia) {
  const visitsById = new Map(horseVisits.map((visit) => [visit.id, visit]))
  return horseMedia
    .filter((media) => media.kind === 'video')
    .map((media) => {
      const visit = visitsById.get(media.visitId)
      return { media, visit, date: getVisitDate(visit) }
    })
    .sort((first, second) => second.date.localeCompare(first.date) || second.media.capturedAt - first.media.capturedAt)
}
