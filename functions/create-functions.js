// Builds every Cloud Function over the adapters that an entry point supplies. Deployment loads this module before
// parameters have values, so config and the adapters are read only while a function runs.

import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'

import { createAuthFunctions } from './auth/auth-functions.js'
import { createDeletionFunctions } from './deletion/deletion-functions.js'
import { createMediaFunctions } from './media/media-functions.js'
import { createShareFunctions } from './shares/share-functions.js'
import { DEFAULT_PAGE_SIZE } from './support/read-pages.js'
import { createTeamFunctions } from './teams/team-functions.js'

// pageSize is the number of documents that a job reads and commits at a time.
export function createContext ({
  firebaseApp, mailer, objectStore, transcriber, config, clock = Date, pageSize = DEFAULT_PAGE_SIZE
}) {
  const firestore = getFirestore(firebaseApp)
  return { firestore, auth: getAuth(firebaseApp), clock, mailer, objectStore, transcriber, config, pageSize }
}

export function createFunctions (dependencies) {
  const context = createContext(dependencies)
  return {
    ...createAuthFunctions(context),
    ...createMediaFunctions(context),
    ...createShareFunctions(context),
    ...createTeamFunctions(context),
    ...createDeletionFunctions(context)
  }
}
