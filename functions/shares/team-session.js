// A team link's reader proves an email address with a code and gets a signed cookie for that one link. The cookie only
// names the reader: membership is read again on every request.

import { timingSafeEqual } from 'node:crypto'

import { consumeSignInCode, enforceCodeRateLimits, sendSignInCode } from '../auth/sign-in-codes.js'
import { HOUR_MS } from '../shared/limits.js'
import { readDocument } from '../support/documents.js'
import { computeKeyedHash } from '../support/keyed-hash.js'

// Firebase Hosting forwards no cookie with another name.
const COOKIE_NAME = '__session'
const COOKIE_PATTERN = new RegExp(`(?:^|; )${COOKIE_NAME}=([\\w-]{1,128})\\.(\\d{1,15})\\.([0-9a-f]{64})`)
const SESSION_LIFETIME_MS = 12 * HOUR_MS

const getCodePurpose = (share) => `share:${share.id}`

function signSession (context, share, userId, expiresAt) {
  return computeKeyedHash(context, 'shareSession', share.id, userId, expiresAt)
}

async function findMemberId ({ firestore }, teamId, email) {
  const { docs } = await firestore.collection('teamMembers').where('email', '==', email).get()
  return docs.find((member) => member.get('teamId') === teamId)?.id ?? null
}

// Resolves alike for an address outside the team, which gets no email.
export async function sendTeamCode (context, share, { email, callerAddress }) {
  await enforceCodeRateLimits(context, { email, callerAddress })
  if (await findMemberId(context, share.teamId, email) === null) return
  await sendSignInCode(context, { email, purpose: getCodePurpose(share), action: 'open the records for your team' })
}

// Sets the cookie and resolves true, or resolves false for a wrong code and for an address outside the team alike.
export async function startTeamSession (context, share, { email, code, response, sharePath }) {
  const userId = await findMemberId(context, share.teamId, email)
  if (userId === null) return false
  try {
    await consumeSignInCode(context, { email, purpose: getCodePurpose(share), code })
  } catch (error) {
    if (error.code === 'invalid-argument') return false
    throw error
  }

  const expiresAt = context.clock.now() + SESSION_LIFETIME_MS
  response.cookie(COOKIE_NAME, `${userId}.${expiresAt}.${signSession(context, share, userId, expiresAt)}`, {
    path: sharePath,
    maxAge: SESSION_LIFETIME_MS,
    httpOnly: true,
    sameSite: 'lax',
    secure: context.config.shareBaseUrl.startsWith('https:')
  })
  return true
}

export async function hasTeamSession (context, share, request) {
  const [, userId, expiresAtText, signature] = COOKIE_PATTERN.exec(request.headers.cookie ?? '') ?? []
  const expiresAt = Number(expiresAtText)
  if (!signature || expiresAt <= context.clock.now()) return false
  const expectedSignature = signSession(context, share, userId, expiresAt)
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) return false
  const member = await readDocument(context, 'teamMembers', userId)
  return member?.teamId === share.teamId
}
