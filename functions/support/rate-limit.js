// Fixed-window counters in rateLimits. A document's id is a keyed hash, so it holds no email or IP address.

import { HttpsError } from 'firebase-functions/https'

import { formatCount } from '../shared/format-count.js'
import { HOUR_MS, MINUTE_MS } from '../shared/limits.js'
import { computeKeyedHash } from './keyed-hash.js'

function describeWait (waitMs) {
  return waitMs > HOUR_MS
    ? formatCount(Math.ceil(waitMs / HOUR_MS), 'hour')
    : formatCount(Math.ceil(waitMs / MINUTE_MS), 'minute')
}

// Counts one use of limit ({ name, maxCount, windowMs, message }) by subject, or throws 'resource-exhausted'.
export async function enforceRateLimit (context, limit, subject) {
  const reference = context.firestore.collection('rateLimits').doc(computeKeyedHash(context, limit.name, subject))
  const now = context.clock.now()

  const waitMs = await context.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data()
    const { count, expiresAt } = stored?.expiresAt > now ? stored : { count: 0, expiresAt: now + limit.windowMs }
    if (count >= limit.maxCount) return expiresAt - now
    transaction.set(reference, { count: count + 1, expiresAt })
    return 0
  })

  if (waitMs > 0) throw new HttpsError('resource-exhausted', `${limit.message} Try again in ${describeWait(waitMs)}.`)
}
