import { buildTimeline, getClipTime, getDriftCorrection, stepFrames } from '#core/media/playback.js'

describe('stepFrames', () => {
  const stepRepeatedly = (timeMs, frameCount, repeatCount, frameRate) => Array(repeatCount).fill()
    .reduce((time) => stepFrames({ timeMs: time, frameCount, frameRate, maxTimeMs: 10000 }), timeMs)

  test('advances by the frame duration of the stored frame rate', () => {
    expect(stepFrames({ timeMs: 1000, frameCount: 1, frameRate: 50, maxTimeMs: 5000 })).toBe(1020)
  })

  test.each([29.97, 30, 60, 240])('returns to the same time after 20 frames back and 20 forward at %s fps', (rate) => {
    const startMs = stepRepeatedly(0, 1, 100, rate)

    expect(stepRepeatedly(stepRepeatedly(startMs, -1, 20, rate), 1, 20, rate)).toBe(startMs)
  })

  test('covers one second in 240 steps at 240 fps', () => {
    expect(stepRepeatedly(0, 1, 240, 240)).toBe(1000)
  })

  test('stops at the first frame', () => {
    expect(stepFrames({ timeMs: 0, frameCount: -1, frameRate: 30, maxTimeMs: 5000 })).toBe(0)
  })

  test('stops at maxTimeMs', () => {
    expect(stepFrames({ timeMs: 5000, frameCount: 1, frameRate: 30, maxTimeMs: 5000 })).toBe(5000)
  })
})

describe('timeline', () => {
  const shortClip = { durationMs: 4000, frameRate: 50, offsetMs: 0 }
  const longClip = { durationMs: 6000, frameRate: 25, offsetMs: 0 }

  test('follows the longer clip and steps by the higher frame rate', () => {
    expect(buildTimeline([shortClip, longClip])).toEqual({ lengthMs: 6000, leaderIndex: 1, frameRate: 50 })
  })

  test('changes leader when an offset makes the other clip end last', () => {
    expect(buildTimeline([shortClip, { ...longClip, offsetMs: 3000 }]).leaderIndex).toBe(0)
  })

  test('adds the offset to the timeline position', () => {
    expect(getClipTime({ ...longClip, offsetMs: 1240 }, 1000)).toBe(2240)
  })

  test('holds the last frame of a clip that has ended', () => {
    expect(getClipTime(shortClip, 5000)).toBe(3980)
  })
})

describe('getDriftCorrection', () => {
  test('leaves a drift within tolerance alone', () => {
    expect(getDriftCorrection({ driftMs: 10, rate: 1 })).toEqual({ shouldSeek: false, rateFactor: 1 })
  })

  test('slows a follower that is ahead', () => {
    expect(getDriftCorrection({ driftMs: 100, rate: 1 }).rateFactor).toBe(0.75)
  })

  test('seeks a follower that has stalled', () => {
    expect(getDriftCorrection({ driftMs: -800, rate: 1 }).shouldSeek).toBe(true)
  })

  test.each([0.25, 0.5, 1])('brings a 300 ms drift under 50 ms within 3 s at %s× speed', (rate) => {
    const intervalMs = 100
    let driftMs = -300
    for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += intervalMs) {
      driftMs += (getDriftCorrection({ driftMs, rate }).rateFactor - 1) * rate * intervalMs
    }

    expect(Math.abs(driftMs)).toBeLessThan(50)
  })
})
