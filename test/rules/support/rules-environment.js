// Loads firestore.rules into the test file's own emulator project.

import { readFileSync } from 'node:fs'

import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import {
  collection, deleteDoc, doc, getDoc, getDocs, query, serverTimestamp, setDoc, setLogLevel, updateDoc, where, writeBatch
} from 'firebase/firestore'

import { getTestProjectId } from '../../functions/support/project-id.js'

export function addCreateTimes (fields) {
  return { receivedAt: serverTimestamp(), syncedAt: serverTimestamp(), ...fields }
}

// The requests that the app makes. create and edit add the server times that a push sends; set and update add nothing.
function createClient (firestore) {
  return {
    firestore,
    get: (path) => getDoc(doc(firestore, path)),
    list: (name) => getDocs(collection(firestore, name)),
    listWhere: (name, field, value) => getDocs(query(collection(firestore, name), where(field, '==', value))),
    set: (path, fields) => setDoc(doc(firestore, path), fields),
    update: (path, changes) => updateDoc(doc(firestore, path), changes),
    create: (path, fields) => setDoc(doc(firestore, path), addCreateTimes(fields)),
    edit: (path, changes) => updateDoc(doc(firestore, path), { syncedAt: serverTimestamp(), ...changes }),
    delete: (path) => deleteDoc(doc(firestore, path))
  }
}

// Each test starts from initialDocuments, a map from document path to fields.
export function setUpRules (initialDocuments = {}) {
  const clients = new Map()
  let environment

  // Writes as the server does. A null value deletes the document.
  function seed (documents) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore()
      const batch = writeBatch(firestore)
      for (const [path, fields] of Object.entries(documents)) {
        if (fields === null) batch.delete(doc(firestore, path))
        else batch.set(doc(firestore, path), fields)
      }
      return batch.commit()
    })
  }

  // A userId of null is a signed-out caller.
  function getClient (userId) {
    if (!clients.has(userId)) {
      const context = userId === null ? environment.unauthenticatedContext() : environment.authenticatedContext(userId)
      clients.set(userId, createClient(context.firestore()))
    }
    return clients.get(userId)
  }

  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent')
    environment = await initializeTestEnvironment({
      projectId: getTestProjectId(expect.getState().testPath),
      firestore: { rules: readFileSync('firestore.rules', 'utf8') }
    })
  })
  afterAll(() => environment.cleanup())

  beforeEach(async () => {
    await environment.clearFirestore()
    await seed(initialDocuments)
  })

  return { seed, getClient }
}

export function expectAllowed (request) {
  return expect(request.then(() => 'allowed')).resolves.toBe('allowed')
}

export function expectDenied (request) {
  return expect(request).rejects.toMatchObject({ code: 'permission-denied' })
}
