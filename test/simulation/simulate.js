// One seeded run: two phones of one farrier and a teammate's phone, each with the real store and sagas, take random
// actions under injected faults. Then the faults stop, the phones sync, and the invariants are checked.
//
// A backend has seed(records), connect({ userId, files }), setHorseSharing(horseId, isShared) and readState(), and
// sets the pace: maxLatencyMs, pausesMs (between steps) and silentServerProbability.

import { endEditingPeriod } from '#core/records/commands.js'
import { selectIsHistoryLoaded } from '#core/records/selectors.js'
import { syncNow } from '#core/sync/commands.js'
import { selectIsRestored, selectQueueEntries } from '#core/sync/selectors.js'
import { DAY_MS } from '#shared/limits.js'

import { createRandom } from '../support/random.js'
import { buildClient, buildHorse, buildTeam, buildUser, buildVisit, USER_ID } from '../support/record-builders.js'
import { ACTIONS } from './actions.js'
import { createDevice } from './device.js'
import { sleep } from './faults.js'
import { listViolations } from './invariants.js'
import { createLedger } from './ledger.js'
import { takeSnapshot } from './snapshot.js'

const STEP_COUNT = 50
const MAX_SYNC_ROUND_COUNT = 10
const TEAMMATE_ID = 'user-2'
const teamId = 'team-1'

const INITIAL_RECORDS = {
  users: [buildUser({ teamId }), buildUser({ id: TEAMMATE_ID, email: 'ann@example.com', teamId })],
  teams: [buildTeam({ sharedHorseIds: ['horse-1'] })],
  teamMembers: [{ id: USER_ID, userId: USER_ID, teamId, role: 'owner' }],
  clients: [buildClient()],
  horses: [buildHorse({ teamId }), buildHorse({ id: 'horse-2' })],
  visits: [buildVisit({ teamId })]
}

const NO_FAULTS = {
  droppedRequest: 0, lostResponse: 0, silentServer: 0, failedWrite: 0, killBeforeWrite: 0, killAfterWrite: 0
}

function pickFaults (random, backend) {
  const scale = random.pickItem([0.2, 1, 2])
  return {
    droppedRequest: 0.06 * scale,
    lostResponse: 0.06 * scale,
    silentServer: backend.silentServerProbability * scale,
    failedWrite: 0.03 * scale,
    killBeforeWrite: 0.015 * scale,
    killAfterWrite: 0.015 * scale
  }
}

async function waitUntil (predicate) {
  while (!predicate()) await sleep(20)
}

async function bringOnline (device) {
  device.services.network.set({ isOnline: true })
  await waitUntil(() => device.ensureSignedIn() && device.select(selectIsHistoryLoaded))
  for (const { collection, recordId, editingPeriods } of device.select(selectQueueEntries)) {
    for (const field of Object.keys(editingPeriods)) {
      await device.run(endEditingPeriod({ collection, record: { id: recordId }, field }))
    }
  }
}

// Syncs until a whole round has changed nothing on the server.
async function syncUntilStable ({ devices, backend, requests }) {
  const isUploading = (device) => Object.keys(device.select((state) => state.sync.uploadProgress)).length > 0
  let previousState
  for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round++) {
    for (const device of devices) {
      await device.run(syncNow())
      await waitUntil(() => requests.size === 0 && !isUploading(device))
    }
    const server = await backend.readState()
    if (JSON.stringify(server.records) === previousState) return server
    previousState = JSON.stringify(server.records)
  }
  throw new Error(`The devices did not stop writing: roundCount=${MAX_SYNC_ROUND_COUNT}`)
}

// Resolves to { violations, savedCount }.
export async function simulate ({ seed, backend }) {
  const random = createRandom(seed)
  const faults = { ...NO_FAULTS }
  const requests = new Set()
  let endRun
  const runEnded = new Promise((resolve) => { endRun = resolve })
  const ledger = createLedger()
  await backend.seed(INITIAL_RECORDS)
  const devices = [['phone', USER_ID], ['spare phone', USER_ID], ['teammate', TEAMMATE_ID]].map(([name, userId]) => {
    const clockOffsetMs = random.pickItem([-DAY_MS, 0, DAY_MS])
    return createDevice({ name, userId, clockOffsetMs, backend, faults, random, requests, runEnded })
  })

  try {
    for (const device of devices) await waitUntil(() => device.ensureSignedIn() && device.select(selectIsRestored))
    Object.assign(faults, pickFaults(random, backend))
    for (let step = 0; step < STEP_COUNT; step++) {
      const device = random.pickItem(devices)
      await waitUntil(device.ensureSignedIn)
      await random.pickItem(ACTIONS)({ device, random, ledger, backend })
      await sleep(random.pickItem(backend.pausesMs))
    }

    Object.assign(faults, NO_FAULTS)
    for (const device of devices) await bringOnline(device)
    const server = await syncUntilStable({ devices, backend, requests })
    const snapshots = await Promise.all(devices.map(takeSnapshot))
    const savedCount = ledger.creations.length + ledger.periods.length
    return { violations: listViolations({ server, snapshots, ledger }), savedCount }
  } finally {
    for (const device of devices) device.kill()
    endRun()
  }
}
