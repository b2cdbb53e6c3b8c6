// Every route pattern. routes.js maps each to its page; filters and optional inputs go in the query string.

import { createSearchParams, generatePath } from 'react-router-native'

const HORSE = '/horses/:horseId'
const VISIT = `${HORSE}/visits/:visitId`

export const PATHS = {
  today: '/',
  clients: '/clients',
  search: '/search',
  settings: '/settings',

  pickHorse: '/pick-horse',
  newClient: '/clients/new',
  client: '/clients/:clientId',
  editClient: '/clients/:clientId/edit',
  newHorse: '/horses/new',
  horse: HORSE,
  editHorse: `${HORSE}/edit`,
  hoofHistory: `${HORSE}/hooves/:hoofPosition`,
  compareVideos: `${HORSE}/compare`,
  createShare: `${HORSE}/share`,

  visit: VISIT,
  visitHoof: `${VISIT}/hooves/:hoofPosition`,
  visitHistory: `${VISIT}/history`,
  camera: `${VISIT}/camera`,
  recordVoiceNote: `${VISIT}/voice-note`,
  media: `${VISIT}/media/:mediaId`,
  annotate: `${VISIT}/media/:mediaId/annotate`,

  sync: '/sync',
  account: '/settings/account',
  conditions: '/settings/conditions',
  storage: '/settings/storage',
  shares: '/settings/shares',
  exportVisits: '/settings/export',
  exportAll: '/settings/export-all',
  importClients: '/settings/import',
  team: '/settings/team',
  teamHorses: '/settings/team/horses',
  recentlyDeleted: '/settings/recently-deleted',
  deleteData: '/settings/delete-data'
}

// buildPath(PATHS.camera, { horseId, visitId }, { mode: 'video' })
export function buildPath (pattern, params = {}, query = {}) {
  const search = createSearchParams(query).toString()
  return generatePath(pattern, params) + (search ? `?${search}` : '')
}
