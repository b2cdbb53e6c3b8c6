// Points the Firebase SDK at the emulators, for the dev entry points.

import { connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore/lite'
import { connectFunctionsEmulator } from 'firebase/functions'

import { PORTS, PROJECT_ID } from './ports.js'

export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' }

export function connectEmulators ({ firebaseAuth, firestore, functions }, host) {
  connectAuthEmulator(firebaseAuth, `http://${host}:${PORTS.auth}`, { disableWarnings: true })
  connectFirestoreEmulator(firestore, host, PORTS.firestore)
  connectFunctionsEmulator(functions, host, PORTS.functions)
}
