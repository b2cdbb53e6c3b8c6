// A token is 32 URL-safe characters: 192 bits from the operating system's secure random source.

import { randomBytes } from 'node:crypto'

const TOKEN_BYTE_COUNT = 24
const TOKEN_PATTERN = /^[\w-]{32}$/

export function generateShareToken () {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url')
}

export function isShareToken (text) {
  return TOKEN_PATTERN.test(text)
}
