// Time arithmetic for one or two videos on a shared timeline. A clip is { durationMs, frameRate, offsetMs }: at
// timeline position p it shows its media time p + offsetMs, and a clip that ends early holds its last frame.

import { SECOND_MS } from '#shared/limits.js'

import { clamp } from './geometry.js'

export const PLAYBACK_RATES = [0.25, 0.5, 1]

const DEFAULT_FRAME_RATE = 30
// Absorbs floating-point error when a time lies exactly on a frame boundary.
const FRAME_EPSILON = 1e-6
const DRIFT_TOLERANCE_MS = 12
const SEEK_THRESHOLD_MS = 500
// Wall-clock time over which a rate adjustment cancels the measured drift.
const CORRECTION_PERIOD_MS = 400
const MAX_RATE_ADJUSTMENT = 0.5

export function buildClip (media, offsetMs = 0) {
  return { durationMs: media.durationMs, frameRate: media.frameRate ?? DEFAULT_FRAME_RATE, offsetMs }
}

// Returns the first whole millisecond of the frame frameCount frames from timeMs, so that steps accumulate no error.
export function stepFrames ({ timeMs, frameCount, frameRate, maxTimeMs }) {
  const getFrameIndex = (time) => Math.floor(time * frameRate / SECOND_MS + FRAME_EPSILON)
  const frameIndex = clamp(getFrameIndex(timeMs) + frameCount, 0, getFrameIndex(maxTimeMs))
  return Math.min(Math.max(0, Math.ceil(frameIndex * SECOND_MS / frameRate - FRAME_EPSILON)), maxTimeMs)
}

export function getLastFrameTime (clip) {
  return Math.max(0, clip.durationMs - SECOND_MS / clip.frameRate)
}

export function getClipTime (clip, positionMs) {
  return Math.min(positionMs + clip.offsetMs, getLastFrameTime(clip))
}

export function hasClipEnded (clip, positionMs) {
  return positionMs + clip.offsetMs >= getLastFrameTime(clip)
}

// The leader is the clip that ends last; its player is the timeline's clock. A step is one frame of the finest clip.
export function buildTimeline (clips) {
  const lengthsMs = clips.map((clip) => clip.durationMs - clip.offsetMs)
  const lengthMs = Math.max(...lengthsMs)
  return {
    lengthMs,
    leaderIndex: lengthsMs.indexOf(lengthMs),
    frameRate: Math.max(...clips.map((clip) => clip.frameRate))
  }
}

// driftMs is how far a follower is ahead of the timeline. A seek stalls the picture, so only a large drift gets one.
export function getDriftCorrection ({ driftMs, rate }) {
  if (Math.abs(driftMs) <= DRIFT_TOLERANCE_MS) return { shouldSeek: false, rateFactor: 1 }
  if (Math.abs(driftMs) > SEEK_THRESHOLD_MS) return { shouldSeek: true, rateFactor: 1 }

  const adjustment = driftMs / (rate * CORRECTION_PERIOD_MS)
  return { shouldSeek: false, rateFactor: 1 - clamp(adjustment, -MAX_RATE_ADJUSTMENT, MAX_RATE_ADJUSTMENT) }
}
