// The wording of a share.

import { formatCount } from '#shared/format-count.js'
import { formatLocalTime } from '#shared/local-time.js'
import { getShareStatus, hasOwnerLeftTeam } from '#shared/share-status.js'
import { joinParts } from '#shared/visit-text.js'

const EXPIRY_PATTERNS = { active: "'Until' d MMM", expired: "'Expired' d MMM yyyy", revoked: "'Revoked' d MMM yyyy" }

// '2 visits · 7 files · No notes'.
export function describeShareContents ({ visitIds, mediaIds, includeNotes }) {
  return joinParts([
    visitIds.length > 0 && formatCount(visitIds.length, 'visit'),
    mediaIds.length > 0 && formatCount(mediaIds.length, 'file'),
    includeNotes ? 'With notes' : 'No notes'
  ])
}

// 'Until 26 Jan', 'Expired 26 Jan 2027' or 'Revoked 14 Jan 2027'.
export function describeShareExpiry (share, now, utcOffsetMinutes) {
  const pattern = EXPIRY_PATTERNS[getShareStatus(share, now)]
  return formatLocalTime(share.revokedAt ?? share.expiresAt, utcOffsetMinutes, pattern)
}

// Why the server refuses an active link, or null. horse is undefined when it is deleted or no longer shared.
export function describeShareProblem (share, { horse, user }) {
  if (!horse) return 'Doesn’t open: this horse has been deleted, or is no longer shared with you.'
  return hasOwnerLeftTeam(share, user) ? 'Doesn’t open: you’re no longer in that team.' : null
}

export function describeShareViews ({ viewCount }) {
  return viewCount === 0 ? 'Not opened' : formatCount(viewCount, 'view')
}
