// Runs the functions in-process against the Firestore and Auth emulators, with the fake object store and a mailer that
// keeps its messages. Triggers do not fire by themselves: call backend.functions.<name>.run(event).

import { randomUUID } from 'node:crypto'

import { deleteApp, initializeApp } from 'firebase-admin/app'

import { createFakeTranscriber } from '../../../dev/functions/fake-transcriber.js'
import { createContext, createFunctions } from '../../../functions/create-functions.js'
import { readDocument } from '../../../functions/support/documents.js'
import { startFakeObjectStore } from './object-stores.js'
import { getTestProjectId } from './project-id.js'

export async function clearProject (projectId) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env
  const urls = [
    `http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/accounts`
  ]
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE', headers: { Authorization: 'Bearer owner' } })
    if (!response.ok) throw new Error(`Clearing the emulator failed: url=${url}, statusCode=${response.status}`)
  }
}

// The real time plus whatever a test has advanced, because the emulator stamps syncedAt with the real time.
function createClock () {
  let offsetMs = 0
  return { now: () => Date.now() + offsetMs, advance: (durationMs) => { offsetMs += durationMs } }
}

function createMailer () {
  const messages = []
  return { messages, send: async (message) => { messages.push(message) } }
}

// Returns an object that each test finds reset, over an empty project. It holds the members of the functions' context
// (firestore, auth, clock, mailer, objectStore, transcriber, config), so it can be passed as one.
export function setUpBackend ({ startObjectStore = startFakeObjectStore } = {}) {
  const projectId = getTestProjectId(expect.getState().testPath)
  let firebaseApp, bucket

  const backend = {
    // user is omitted for a signed-out caller.
    async call (name, data, user, { callerAddress = '192.0.2.1' } = {}) {
      const rawRequest = { headers: { 'x-forwarded-for': callerAddress } }
      return backend.functions[name].run({ data, auth: user && { uid: user.id }, rawRequest })
    },

    async createUser (fields = {}) {
      const id = fields.id ?? randomUUID()
      const user = { email: `${id}@example.com`, displayName: 'Sam Ward', createdAt: 0, teamId: null, ...fields, id }
      await backend.auth.createUser({ uid: id, email: user.email })
      return backend.writeDocument('users', user)
    },

    async writeDocument (collection, { id, ...fields }) {
      await backend.firestore.collection(collection).doc(id).set(fields)
      return { id, ...fields }
    },

    readDocument: (collection, id) => readDocument(backend, collection, id),

    getLatestCode: (email) => backend.mailer.messages.findLast(({ to }) => to === email).text.match(/^\d{6}$/m)[0]
  }

  beforeAll(() => { firebaseApp = initializeApp({ projectId }, randomUUID()) })
  afterAll(() => deleteApp(firebaseApp))

  beforeEach(async () => {
    await clearProject(projectId)
    bucket = await startObjectStore()
    const dependencies = {
      firebaseApp,
      clock: createClock(),
      mailer: createMailer(),
      objectStore: bucket.objectStore,
      transcriber: createFakeTranscriber({ delayMs: 0 }),
      config: { signInSecret: 'test-secret', maxCodesPerCallerPerHour: 30, shareBaseUrl: 'https://share.example.com' }
    }
    Object.assign(backend, createContext(dependencies), { functions: createFunctions(dependencies) })
  })
  afterEach(() => bucket.close())

  return backend
}
