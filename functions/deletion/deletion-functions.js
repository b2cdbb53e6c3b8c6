import { onDocumentCreated } from 'firebase-functions/firestore'
import { onSchedule } from 'firebase-functions/scheduler'
import { z } from 'zod'

import { deletionSchema } from '../shared/deletion-schemas.js'
import { idSchema } from '../shared/field-schemas.js'
import { defineCallable, definePublicCallable } from '../support/define-callable.js'
import { deleteAccountData, requestDeletion } from './account-deletion.js'
import { getDeletionStatus } from './deletion-status.js'
import { purgeDeletedRecords } from './purge.js'

// Each timeout is the longest that its kind of function allows. A job that is cut short continues in the next run.
export function createDeletionFunctions (context) {
  return {
    requestDeletion: defineCallable(context, { schema: deletionSchema, handler: requestDeletion }),
    getDeletionStatus: definePublicCallable(context, {
      schema: z.object({ userId: idSchema }), handler: getDeletionStatus
    }),
    deleteAccountData: onDocumentCreated(
      { document: 'deletionRequests/{userId}', retry: true, timeoutSeconds: 540, memory: '512MiB' },
      (event) => deleteAccountData(context, event.params.userId)
    ),
    purgeDeletedRecords: onSchedule(
      { schedule: 'every day 03:00', timeoutSeconds: 1800, memory: '512MiB' },
      () => purgeDeletedRecords(context)
    )
  }
}
