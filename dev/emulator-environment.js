// Environment variables that point Google's libraries at the emulators and keep them off the network.

import { HOST, PORTS, PROJECT_ID } from './ports.js'

export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none'
}
