// The input of createShare, for the form and the callable.

import { z } from 'zod'

import { buildIntegerSchema, idSchema } from './field-schemas.js'
import { formatCount } from './format-count.js'

export const RECIPIENT_LABELS = { client: 'Client', vet: 'Vet', team: 'Team' }

export const EXPIRY_DAYS_RANGE = { min: 1, max: 90 }
export const DEFAULT_EXPIRY_DAYS = 14
export const MAX_SHARE_VISIT_COUNT = 500
export const MAX_SHARE_MEDIA_COUNT = 2000

function buildIdListSchema (maxCount, singular, plural) {
  return z.array(idSchema)
    .max(maxCount, `A link can hold up to ${formatCount(maxCount, singular, plural)}. Untick some.`)
    .transform((ids) => [...new Set(ids)])
}

export const shareOptionsSchema = z.object({
  recipientType: z.enum(Object.keys(RECIPIENT_LABELS), 'Choose who the link is for.'),
  expiryDays: buildIntegerSchema(EXPIRY_DAYS_RANGE).default(DEFAULT_EXPIRY_DAYS),
  includeNotes: z.boolean().default(false)
})

// mediaIds may hold media whose visit is not in visitIds: that media is shared without the visit's details.
export const shareInputSchema = shareOptionsSchema.extend({
  horseId: idSchema,
  visitIds: buildIdListSchema(MAX_SHARE_VISIT_COUNT, 'visit'),
  mediaIds: buildIdListSchema(MAX_SHARE_MEDIA_COUNT, 'photo, video or voice note', 'photos, videos and voice notes')
}).refine(({ visitIds, mediaIds }) => visitIds.length + mediaIds.length > 0, 'Tick at least one visit or photo.')
