// When each failed task may run again. It is held in memory, so a restart retries everything at once.

import { MINUTE_MS, SECOND_MS } from '#shared/limits.js'

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS]

export function getRetryDelay (failureCount) {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1]
}

export function createRetrySchedule (clock) {
  const failureCounts = new Map()
  const dueTimes = new Map()

  function postpone (id, delayMs) {
    dueTimes.set(id, clock.now() + delayMs)
  }

  function addFailure (id) {
    failureCounts.set(id, (failureCounts.get(id) ?? 0) + 1)
    postpone(id, getRetryDelay(failureCounts.get(id)))
  }

  // Returns null if no task is waiting. The cap on delayMs covers a clock that was set back.
  function getNextRetry () {
    if (dueTimes.size === 0) return null
    let dueTime = Infinity
    for (const time of dueTimes.values()) dueTime = Math.min(dueTime, time)
    return { dueTime, delayMs: Math.max(0, Math.min(dueTime - clock.now(), RETRY_DELAYS_MS.at(-1))) }
  }

  function releaseUntil (time) {
    for (const [id, dueTime] of dueTimes) {
      if (dueTime <= time) dueTimes.delete(id)
    }
  }

  return {
    postpone,
    addFailure,
    getNextRetry,
    releaseUntil,
    addSuccess: (id) => failureCounts.delete(id),
    isWaiting: (id) => dueTimes.has(id)
  }
}
