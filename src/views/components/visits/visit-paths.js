import { buildPath, PATHS } from '#views/paths.js'

// pattern is the visit's own route or one under it; params holds that route's further parameters.
export function buildVisitPath (visit, pattern = PATHS.visit, params = {}) {
  return buildPath(pattern, { horseId: visit.horseId, visitId: visit.id, ...params })
}
