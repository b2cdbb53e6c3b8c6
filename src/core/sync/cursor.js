// A pull cursor: { position: { syncedAtMicros, id }, movedAt, isSettled }. A write can become visible after a later
// one, so a pull starts OVERLAP_MS before the position until one has begun OVERLAP_MS after the cursor last moved.

import { MINUTE_MS } from '#shared/limits.js'

const OVERLAP_MS = MINUTE_MS

function isAfter (position, other) {
  if (position.syncedAtMicros !== other.syncedAtMicros) return position.syncedAtMicros > other.syncedAtMicros
  return position.id > other.id
}

// The position to read after, or null for the beginning. A null id includes every document of that time.
export function getStartPosition (cursor) {
  if (cursor === undefined) return null
  if (cursor.isSettled) return cursor.position
  return { syncedAtMicros: cursor.position.syncedAtMicros - OVERLAP_MS * 1000, id: null }
}

// `position` is the last document of the page, or null for an empty page.
export function advanceCursor (cursor, { position, isLastPage, pullStartedAt, now }) {
  if (position !== null && (cursor === undefined || isAfter(position, cursor.position))) {
    return { position, movedAt: now, isSettled: false }
  }
  if (cursor === undefined || cursor.isSettled) return cursor
  // The clock was set back.
  if (cursor.movedAt > now) return { ...cursor, movedAt: now }
  return isLastPage && pullStartedAt - cursor.movedAt >= OVERLAP_MS ? { ...cursor, isSettled: true } : cursor
}
