import { SECOND_MS } from './limits.js'

// formatDuration(62400) returns '1:02'.
export function formatDuration (durationMs) {
  const totalSeconds = Math.floor(durationMs / SECOND_MS)
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`
}
