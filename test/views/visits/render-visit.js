import { selectStoredVisit } from '#core/records/selectors.js'
import { DAY_MS } from '#shared/limits.js'

import { buildClient, buildHorse, buildTeam, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { renderApp } from '../../support/render-app.js'

export function buildEarlierVisit (dayCount, fields) {
  const startedAt = DEFAULT_TIME - dayCount * DAY_MS
  return buildVisit({ id: `visit-${dayCount}-days-earlier`, startedAt, endedAt: startedAt, ...fields })
}

// Opens visit-1, or the page under it that subpath names. The result's getVisit() returns the stored visit.
export async function renderVisit ({ subpath = '', visit, horse, earlierVisits = [], records, ...options } = {}) {
  const app = await renderApp({
    path: `/horses/horse-1/visits/visit-1${subpath}`,
    records: {
      clients: [buildClient()], horses: [buildHorse(horse)], visits: [buildVisit(visit), ...earlierVisits], ...records
    },
    ...options
  })
  return { ...app, getVisit: () => app.select(selectStoredVisit, 'horse-1', 'visit-1') }
}

// The visit and horse of a teammate, as options of renderVisit.
export function buildTeammateOptions (visit) {
  const lineage = { ownerId: 'user-2', teamId: 'team-1' }
  return {
    team: buildTeam({ sharedHorseIds: ['horse-1'] }),
    horse: lineage,
    visit: { ...lineage, authorName: 'Owen Price', ...visit }
  }
}
