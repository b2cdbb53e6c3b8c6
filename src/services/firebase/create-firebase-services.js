// The services that Firebase provides. The entry point creates and configures the SDK instances.

import { createAuth } from './auth.js'
import { createCallFunction } from './call-function.js'
import { createMediaStore } from './media-store.js'
import { createRemoteDatabase } from './remote-database.js'
import { createTeamDirectory } from './team-directory.js'

// firebaseAuth is from initializeAuth, firestore from firebase/firestore/lite, and functions from getFunctions.
export function createFirebaseServices ({ firebaseAuth, firestore, functions, files }) {
  const callFunction = createCallFunction({ functions })
  return {
    auth: createAuth({ firebaseAuth }),
    callFunction,
    mediaStore: createMediaStore({ callFunction, files }),
    remoteDatabase: createRemoteDatabase({ firestore }),
    teamDirectory: createTeamDirectory({ firestore })
  }
}
