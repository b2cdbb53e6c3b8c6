// Tells a phone whether Auth rejected its account because the account was deleted. That phone can no longer sign in,
// so the caller is anonymous and the reply is one boolean.

import { getNetworkPrefix } from '../auth/network-prefix.js'
import { HOUR_MS } from '../shared/limits.js'
import { readDocument } from '../support/documents.js'
import { enforceRateLimit } from '../support/rate-limit.js'

export async function getDeletionStatus (context, { input: { userId }, callerAddress }) {
  const limit = {
    name: 'deletionStatusPerCaller',
    maxCount: context.config.maxCodesPerCallerPerHour,
    windowMs: HOUR_MS,
    message: 'Too many requests.'
  }
  await enforceRateLimit(context, limit, getNetworkPrefix(callerAddress))
  return { isDeleted: Boolean(await readDocument(context, 'deletionRequests', userId)) }
}
