// The scheduled purge. Its steps are independent, so one that fails does not hold back the others.

import { removeAbandonedUploads } from '../media/stored-files.js'
import { resumeAccountDeletions } from './account-deletion.js'
import { purgeRecords } from './purge-records.js'
import { deleteResults } from './write-pages.js'

const EXPIRING_COLLECTIONS = ['signInCodes', 'teamInvites', 'rateLimits']

async function deleteExpiredDocuments (context) {
  for (const collection of EXPIRING_COLLECTIONS) {
    const query = context.firestore.collection(collection).where('expiresAt', '<=', context.clock.now())
    await deleteResults(context, query)
  }
}

export async function purgeDeletedRecords (context) {
  const errors = []
  for (const step of [resumeAccountDeletions, deleteExpiredDocuments, purgeRecords, removeAbandonedUploads]) {
    await step(context).catch((error) => errors.push(error))
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Purge failed: ${errors.map((error) => error.message).join('; ')}`)
  }
}
