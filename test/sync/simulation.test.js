import { buffer } from 'node:stream/consumers'

import { simulate } from '../simulation/simulate.js'
import { SYNCED_COLLECTIONS } from '../simulation/simulate-in-memory.js'
import { USER_ID } from '../support/record-builders.js'
import { setUpSyncBackend } from './support/sync-backend.js'

const RUN_TIMEOUT_MS = 180000

const backend = setUpSyncBackend()

function convertDocument (snapshot) {
  const { receivedAt, syncedAt, ...fields } = snapshot.data()
  return JSON.parse(JSON.stringify({
    ...fields, id: snapshot.id, receivedAt: receivedAt.toMillis(), syncedAt: syncedAt.toMillis()
  }))
}

async function readState () {
  const records = {}
  for (const name of SYNCED_COLLECTIONS) {
    records[name] = (await backend.firestore.collection(name).get()).docs.map(convertDocument)
  }
  const objects = new Map()
  for await (const page of backend.objectStore.listObjects('')) {
    for (const { key } of page) objects.set(key, await buffer(await backend.objectStore.readObject(key)))
  }
  return { records, objects }
}

// In real time, so no fault relies on a timeout.
const simulationBackend = {
  maxLatencyMs: 20,
  pausesMs: [0, 0, 20, 100, 200],
  silentServerProbability: 0,
  seed: backend.seed,
  connect: backend.connect,
  readState,
  setHorseSharing: (horseId, isShared) => (
    backend.call('setHorseSharing', { horseIds: [horseId], isShared }, { id: USER_ID })
  )
}

test.each([1, 2, 3])('loses nothing under the real rules and functions, seed %i', async (seed) => {
  const { violations, savedCount } = await simulate({ seed, backend: simulationBackend })

  expect(violations).toEqual([])
  expect(savedCount).toBeGreaterThan(0)
}, RUN_TIMEOUT_MS)
