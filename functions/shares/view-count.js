// A share's viewCount is the number of times that a person opened its link.

import { FieldValue } from 'firebase-admin/firestore'
import { logger } from 'firebase-functions/logger'

// Messaging apps fetch a link to preview it as soon as it is sent. iMessage identifies as facebookexternalhit, and
// Signal as WhatsApp.
const LINK_PREVIEW_AGENT_PATTERN =
  /^WhatsApp\/|facebookexternalhit|GoogleMessages|TelegramBot|Slackbot|SkypeUriPreview/i

// Every link between the pages of a share has the `page` query parameter, and the link that is sent has none.
export function isNewView (request) {
  return request.method === 'GET' && request.query.page === undefined &&
    !LINK_PREVIEW_AGENT_PATTERN.test(request.headers['user-agent'] ?? '')
}

// Never rejects: the page is sent even when the write fails.
export function countView ({ firestore }, share) {
  return firestore.collection('shares').doc(share.id)
    .update({ viewCount: FieldValue.increment(1), syncedAt: FieldValue.serverTimestamp() })
    .catch((error) => logger.warn('Counting a view failed', { shareId: share.id, reason: error.message }))
}
