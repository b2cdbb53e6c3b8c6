// The wording of media, for the app, the share page and the PDF.

import { formatCount } from './format-count.js'
import { formatDuration } from './format-duration.js'
import { joinParts } from './visit-text.js'
import { HOOF_LABELS, HOOF_VIEW_LABELS } from './vocabulary.js'

export const MEDIA_KIND_LABELS = { photo: 'Photo', annotation: 'Marked-up photo', video: 'Video', audio: 'Voice note' }

// 'Left fore · side', or null for media that is not filed under a hoof.
export function describeHoofView ({ hoofPosition, hoofView }) {
  return joinParts([HOOF_LABELS[hoofPosition], HOOF_VIEW_LABELS[hoofView]?.toLowerCase()])
}

// 'Photo · Left fore · side' or 'Voice note · 0:42'.
export function describeMedia (media) {
  const duration = media.durationMs && formatDuration(media.durationMs)
  return joinParts([MEDIA_KIND_LABELS[media.kind], describeHoofView(media), duration])
}

// '4 photos · 1 voice note', or null for an empty list.
export function describeMediaCounts (mediaList) {
  const describeCount = (kinds, noun) => {
    const count = mediaList.filter((media) => kinds.includes(media.kind)).length
    return count > 0 && formatCount(count, noun)
  }
  return joinParts([
    describeCount(['photo', 'annotation'], 'photo'),
    describeCount(['video'], 'video'),
    describeCount(['audio'], 'voice note')
  ])
}
