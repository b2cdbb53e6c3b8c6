// Administrator access to the running stack, for sample data and tests.

import path from 'node:path'

import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'

import { EMULATOR_ENVIRONMENT } from '../emulator-environment.js'
import { createDirectoryObjectStore } from '../media-store/directory-object-store.js'
import { DEV_DATA_DIRECTORY } from '../paths.js'
import { HOST, PORTS, PROJECT_ID } from '../ports.js'

let admin

// Returns { firestore, auth, objectStore }.
export function getEmulatorAdmin () {
  if (admin === undefined) {
    Object.assign(process.env, EMULATOR_ENVIRONMENT)
    const firebaseApp = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin')
    const directory = process.env.CLINCH_MEDIA_DIRECTORY ?? path.join(DEV_DATA_DIRECTORY, 'media')
    const objectStore = createDirectoryObjectStore({ directory, origin: `http://${HOST}:${PORTS.mediaStore}` })
    admin = { firestore: getFirestore(firebaseApp), auth: getAuth(firebaseApp), objectStore }
  }
  return admin
}
