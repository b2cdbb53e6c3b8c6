// The wording of a share.

import { formatCount } from '#shared/format-count.js'
import { formatLocalTime } from '#shared/local-time.js'
import { getShareStatus } from '#shared/share-status.js'
import { joinParts } from '#shared/visit-text.js'

// '2 visits · 7 files · No notes'.
export function describeShareContents ({ visitIds, mediaIds, includeNotes }) {
  return joinParts([
    visitIds.length > 0 && formatCount(visitIds.length, 'visit'),
    mediaIds.length > 0 && formatCount(mediaIds.length, 'file'),
    includeNotes ? 'With notes' : 'No notes'
  ])
}

// 'Until 26 Jan', 'Expired 26 Jan' or 'Revoked 14 Jan'.
export function describeShareExpiry (share, now, utcOffsetMinutes) {
  const label = { active: 'Until', expired: 'Expired', revoked: 'Revoked' }[getShareStatus(share, now)]
  return `${label} ${formatLocalTime(share.revokedAt ?? share.expiresAt, utcOffsetMinutes, 'd MMM')}`
}

export function describeShareViews ({ viewCount }) {
  return viewCount === 0 ? 'Not opened' : formatCount(viewCount, 'view')
}
