// Emailed one-time codes. A code is bound to an address and a purpose, so one issued for a share link cannot sign in.
// signInCodes stores neither the address nor the code, only keyed hashes.

import { randomInt, timingSafeEqual } from 'node:crypto'

import { HttpsError } from 'firebase-functions/https'

import { formatCount } from '../shared/format-count.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../shared/limits.js'
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../shared/sign-in-schemas.js'
import { sendEmail } from '../support/email.js'
import { computeKeyedHash } from '../support/keyed-hash.js'
import { enforceRateLimit } from '../support/rate-limit.js'
import { getNetworkPrefix } from './network-prefix.js'

const MAX_FAILURE_COUNT = 5

const RATE_LIMIT_MESSAGE = 'Too many codes have been asked for.'
const ADDRESS_LIMITS = [
  { name: 'codesPerAddress', maxCount: 5, windowMs: 15 * MINUTE_MS, message: RATE_LIMIT_MESSAGE },
  { name: 'codesPerAddressPerDay', maxCount: 30, windowMs: DAY_MS, message: RATE_LIMIT_MESSAGE }
]

const EXPIRED_REFUSAL = { reason: 'expired', message: 'That code has expired. Ask for a new one.' }
const VOIDED_REFUSAL = { reason: 'voided', message: 'Too many wrong codes. Ask for a new one.' }

function buildFailureRefusal (failureCount) {
  if (failureCount === MAX_FAILURE_COUNT) return VOIDED_REFUSAL
  const triesLeft = formatCount(MAX_FAILURE_COUNT - failureCount, 'try', 'tries')
  return { reason: 'incorrect', message: `That code isn’t right. ${triesLeft} left.` }
}

function getCodeReference (context, { email, purpose }) {
  return context.firestore.collection('signInCodes').doc(computeKeyedHash(context, purpose, email))
}

// Call before sendSignInCode, whether or not a code will be sent.
export async function enforceCodeRateLimits (context, { email, callerAddress }) {
  const callerLimit = {
    name: 'codesPerCaller',
    maxCount: context.config.maxCodesPerCallerPerHour,
    windowMs: HOUR_MS,
    message: RATE_LIMIT_MESSAGE
  }
  await enforceRateLimit(context, callerLimit, getNetworkPrefix(callerAddress))
  for (const limit of ADDRESS_LIMITS) await enforceRateLimit(context, limit, email)
}

// Replaces any earlier code for the same email and purpose. action completes "Enter this code to …".
export async function sendSignInCode (context, { email, purpose, action }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  await getCodeReference(context, { email, purpose }).set({
    codeHash: computeKeyedHash(context, purpose, email, code),
    failureCount: 0,
    expiresAt: context.clock.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS
  })
  await sendEmail(context, {
    to: email,
    subject: `${code} is your Clinch code`,
    heading: 'Your code',
    paragraphs: [`Enter this code to ${action}. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`],
    code,
    footnote: 'If you didn’t ask for a code, you can ignore this email. Never pass a code on to anyone.'
  })
}

// Resolves once per code. Otherwise throws 'invalid-argument' with details.reason 'incorrect', 'expired' or 'voided'.
export async function consumeSignInCode (context, { email, purpose, code }) {
  const reference = getCodeReference(context, { email, purpose })
  const codeHash = Buffer.from(computeKeyedHash(context, purpose, email, code))

  // The transaction returns the refusal rather than throwing, which would roll back failureCount.
  const refusal = await context.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data()
    if (!stored || stored.expiresAt <= context.clock.now()) return EXPIRED_REFUSAL
    if (stored.failureCount >= MAX_FAILURE_COUNT) return VOIDED_REFUSAL
    if (timingSafeEqual(codeHash, Buffer.from(stored.codeHash))) {
      transaction.delete(reference)
      return null
    }
    const failureCount = stored.failureCount + 1
    transaction.update(reference, { failureCount })
    return buildFailureRefusal(failureCount)
  })

  if (refusal) throw new HttpsError('invalid-argument', refusal.message, { field: 'code', reason: refusal.reason })
}
