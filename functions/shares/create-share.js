import { FieldValue } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'

import { DAY_MS } from '../shared/limits.js'
import { getVisitDate } from '../shared/local-time.js'
import { sortVisitsChronologically } from '../shared/visit-order.js'
import { generateShareToken } from './share-token.js'
import { readShareableHorse, readSharedRecords } from './shared-records.js'

async function requireShareableRecords (context, user, { horseId, visitIds, mediaIds }) {
  const horse = await readShareableHorse(context, user, horseId)
  if (!horse) throw new HttpsError('permission-denied', 'This horse has been deleted, or is no longer shared with you.')

  const { visits, media } = await readSharedRecords(context, horse, { visitIds, mediaIds })
  const foundVisitIds = new Set(visits.map(({ id }) => id))
  if (media.length < mediaIds.length || !visitIds.every((id) => foundVisitIds.has(id))) {
    throw new HttpsError('not-found', 'Something you ticked has been deleted or hasn’t been sent yet.')
  }
  if (horse.ownerId !== user.id && [...visits, ...media].some((record) => record.ownerId !== user.id)) {
    throw new HttpsError('permission-denied', 'On a teammate’s horse, you can share only your own visits.')
  }
  return { horse, visits }
}

export async function createShare (context, { input, user }) {
  const { horseId, visitIds, mediaIds, recipientType, expiryDays, includeNotes } = input
  if (recipientType === 'team' && !user.teamId) {
    throw new HttpsError('failed-precondition', 'You’re not in a team. Choose Client or Vet.')
  }
  const { horse, visits } = await requireShareableRecords(context, user, input)

  const visitDates = sortVisitsChronologically(visits).map(getVisitDate)
  const token = generateShareToken()
  const now = context.clock.now()
  const share = {
    ownerId: user.id,
    token,
    url: `${context.config.shareBaseUrl}/${token}`,
    recipientType,
    teamId: recipientType === 'team' ? user.teamId : null,
    horseId,
    horseName: horse.name,
    firstVisitDate: visitDates[0],
    lastVisitDate: visitDates.at(-1),
    visitIds,
    mediaIds,
    includeNotes,
    createdAt: now,
    expiresAt: now + expiryDays * DAY_MS,
    revokedAt: null,
    viewCount: 0
  }
  const { id } = await context.firestore.collection('shares')
    .add({ ...share, receivedAt: FieldValue.serverTimestamp(), syncedAt: FieldValue.serverTimestamp() })
  return { id, ...share }
}
