// Calls a callable function. It rejects with { code, message, details }, where message can be shown to the user.

import { httpsCallable } from 'firebase/functions'

import { createUserError } from '#core/errors.js'
import { SECOND_MS } from '#shared/limits.js'

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS

// With these codes, the message was not written by one of the app's functions.
const TRANSPORT_CODES = new Set(['internal', 'unknown', 'deadline-exceeded', 'cancelled'])

export function toUnavailableError (cause) {
  return createUserError('unavailable', 'Clinch couldn’t be reached. Check your signal and try again.', cause)
}

function toCallError (cause) {
  const code = cause.code?.replace('functions/', '') ?? 'unknown'
  // The SDK uses the code as the message when the response has none, and may append the HTTP status.
  const message = cause.message.replace(/ \[\d+\]$/, '')
  if (TRANSPORT_CODES.has(code) || message === code) return toUnavailableError(cause)
  return Object.assign(createUserError(code, message, cause), { details: cause.details })
}

export function createCallFunction ({ functions }) {
  return async function callFunction (name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    try {
      const result = await httpsCallable(functions, name, { timeout: timeoutMs })(data)
      return result.data
    } catch (error) {
      throw toCallError(error)
    }
  }
}
