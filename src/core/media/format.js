import prettyBytes from 'pretty-bytes'

import { formatDuration } from '#shared/format-duration.js'
import { SECOND_MS } from '#shared/limits.js'

// formatByteSize(48200000) returns '48.2 MB'.
export function formatByteSize (byteSize) {
  return prettyBytes(byteSize)
}

// formatPreciseTime(3200) returns '0:03.20'.
export function formatPreciseTime (timeMs) {
  const hundredths = Math.floor(timeMs % SECOND_MS / 10)
  return `${formatDuration(timeMs)}.${String(hundredths).padStart(2, '0')}`
}

// formatOffset(1240) returns '+1.24 s'.
export function formatOffset (offsetMs) {
  return `+${(offsetMs / SECOND_MS).toFixed(2)} s`
}
