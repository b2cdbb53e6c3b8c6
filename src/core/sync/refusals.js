// A refusal is a failure that waiting for signal will not cure. The entry shows as failed, and is still retried.

import { updateQueueEntry } from './queue-entry.js'

export const REFUSAL_MESSAGES = {
  'permission-denied': 'This can’t be sent, as your access has ended. Your copy is safe on this phone.',
  purged: 'This was deleted for good on another phone. Your copy is safe on this one.',
  'not-found': 'This is no longer on the server. Your copy is safe on this phone.',
  unreadable: 'This record couldn’t be read from this phone’s storage.',
  'data-loss': 'The file on this phone has changed since it was captured.',
  'missing-file': 'The file is no longer on this phone.'
}

export function createRefusal (code, entry) {
  return Object.assign(new Error(`Queue entry refused: id=${entry.id}, code=${code}`), { code })
}

// Marks the entry as failed if `error` is a refusal.
export async function recordRefusal ({ database }, entry, error) {
  if (!(error.code in REFUSAL_MESSAGES) || entry.refusal === error.code) return
  await database.transact((transaction) => (
    updateQueueEntry(transaction, entry, (storedEntry) => ({ ...storedEntry, refusal: error.code }))
  ))
}
