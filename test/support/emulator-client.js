// Connects the app's real Firestore adapter to the emulator, under the real rules.

import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { initializeApp } from 'firebase/app'
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite'
import { FieldValue } from 'firebase-admin/firestore'

import { splitIntoChunks } from '#shared/chunks.js'

import { HOST, PORTS } from '../../dev/ports.js'
import { listRecordPairs } from './test-store.js'

const WRITES_PER_BATCH = 500

export async function loadRules (projectId) {
  const content = await readFile('firestore.rules', 'utf8')
  const url = `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:securityRules`
  const response = await fetch(url, { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) })
  if (!response.ok) throw new Error(`Loading the rules failed: url=${url}, statusCode=${response.status}`)
}

export function connectFirestore ({ projectId, userId }) {
  // The SDK logs every refused request.
  setLogLevel('silent')
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()))
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore, { mockUserToken: { sub: userId } })
  return firestore
}

// records: { [collection]: [record] }, as record-builders.js makes them.
export async function writeRecords (adminFirestore, records) {
  const serverTimes = { receivedAt: FieldValue.serverTimestamp(), syncedAt: FieldValue.serverTimestamp() }
  for (const pairs of splitIntoChunks(listRecordPairs(records), WRITES_PER_BATCH)) {
    const batch = adminFirestore.batch()
    for (const [collection, { id, ...fields }] of pairs) {
      batch.set(adminFirestore.doc(`${collection}/${id}`), { ...fields, ...('syncedAt' in fields && serverTimes) })
    }
    await batch.commit()
  }
}
