export function createClock (now = Date.now) {
  // Minutes east of UTC. Subtracting from 0 gives 0 in UTC, where negation would give -0.
  return { now, getUtcOffsetMinutes: () => 0 - new Date(now()).getTimezoneOffset() }
}
