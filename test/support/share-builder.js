import { DAY_MS } from '#shared/limits.js'

import { DEFAULT_TIME, USER_ID } from './record-builders.js'

// An active vet link to visit-1 and media-1, as createShare writes it.
export function buildShare ({ createdAt = DEFAULT_TIME, token = 't'.repeat(32), ...overrides } = {}) {
  return {
    id: 'share-1',
    ownerId: USER_ID,
    token,
    url: `https://share.example.com/${token}`,
    recipientType: 'vet',
    teamId: null,
    horseId: 'horse-1',
    horseName: 'Bramble',
    firstVisitDate: '2027-01-12',
    lastVisitDate: '2027-01-12',
    visitIds: ['visit-1'],
    mediaIds: ['media-1'],
    includeNotes: false,
    createdAt,
    expiresAt: createdAt + 14 * DAY_MS,
    revokedAt: null,
    viewCount: 0,
    receivedAt: createdAt,
    syncedAt: createdAt,
    ...overrides
  }
}
