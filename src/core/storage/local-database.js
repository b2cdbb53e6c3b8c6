// One user's stored data. Transactions run one at a time and each commits with one setMany, so a load can never
// overtake a write, and a crash leaves either all of a change or none of it.

import { createUserError } from '../errors.js'
import { createStoredValues } from './stored-values.js'
import { createTransaction } from './transaction.js'

export const SCHEMA_VERSION = 1

const SCHEMA_VERSION_KEY = 'schemaVersion'
const WRITE_FAILED_MESSAGE = 'That wasn’t saved. Check that this phone has free space, then try again.'

export const getDatabaseName = (userId) => `clinch-${userId}`

async function checkSchemaVersion (storedValues) {
  const storedVersion = (await storedValues.read([SCHEMA_VERSION_KEY]))[SCHEMA_VERSION_KEY] ?? null
  if (storedVersion === null) await storedValues.write({ [SCHEMA_VERSION_KEY]: String(SCHEMA_VERSION) })
  if (Number(storedVersion) > SCHEMA_VERSION) {
    const cause = new Error(`Unsupported schemaVersion=${storedVersion}, expected at most ${SCHEMA_VERSION}`)
    throw createUserError('newer-schema', 'These records were saved by a newer Clinch. Update the app.', cause)
  }
}

// onCommit(changes, options) runs after each write and before the next transaction starts.
export async function openLocalDatabase ({ database, clock, onCommit }) {
  const storedValues = createStoredValues(database)
  await checkSchemaVersion(storedValues)
  let lastTransaction = Promise.resolve()
  let isClosed = false

  async function runTransaction (operation, options) {
    const transaction = createTransaction({ storedValues, clock })
    const result = await operation(transaction)
    if (transaction.changes.size === 0) return result
    try {
      await storedValues.write(await transaction.serializeChanges())
    } catch (error) {
      throw createUserError('write-failed', WRITE_FAILED_MESSAGE, error)
    }
    onCommit(transaction.changes, options)
    return result
  }

  // `operation` must not wait for the network or start another transaction.
  function transact (operation, options = {}) {
    if (isClosed) return Promise.reject(createUserError('signed-out', 'Sign in to carry on.'))
    const result = lastTransaction.then(() => runTransaction(operation, options))
    lastTransaction = Promise.allSettled([result])
    return result
  }

  // Refuses new transactions, and resolves once those already started have finished.
  async function close () {
    isClosed = true
    await lastTransaction
  }

  return { transact, close, clear: () => database.clear() }
}
