import { createHmac } from 'node:crypto'

// HMAC-SHA-256 of values under the server secret, as hex. A copy of the database alone cannot be searched by guessing.
export function computeKeyedHash ({ config }, ...values) {
  return createHmac('sha256', config.signInSecret).update(JSON.stringify(values)).digest('hex')
}
