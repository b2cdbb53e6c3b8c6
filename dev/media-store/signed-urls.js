// The fake's presigned URLs. A grant says what one URL allows, and travels in its query string with a signature.

import { createHmac } from 'node:crypto'

const SIGNING_SECRET = 'clinch-dev-media-store'

function computeSignature (key, encodedGrant) {
  return createHmac('sha256', SIGNING_SECRET).update(`${key}\n${encodedGrant}`).digest('hex')
}

export function signUrl (origin, key, { lifetimeMs, ...grant }) {
  const encodedGrant = JSON.stringify({ ...grant, expiresAt: Date.now() + lifetimeMs })
  const query = new URLSearchParams({ grant: encodedGrant, signature: computeSignature(key, encodedGrant) })
  return `${origin}/${key}?${query}`
}

// Returns null unless the signature is valid for key and the grant has not expired.
export function readGrant (key, { grant: encodedGrant, signature }) {
  if (signature !== computeSignature(key, encodedGrant)) return null
  const grant = JSON.parse(encodedGrant)
  return grant.expiresAt > Date.now() ? grant : null
}
