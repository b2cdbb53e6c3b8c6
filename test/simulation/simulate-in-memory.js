// Runs the simulation against the in-memory server, in virtual time: one seed always gives the same run.

import { setImmediate as flushMicrotasks } from 'node:timers/promises'

import FakeTimers from '@sinonjs/fake-timers'

import { DAY_MS } from '#shared/limits.js'

import { createMemoryServer } from '../support/memory-server.js'
import { DEFAULT_TIME } from '../support/record-builders.js'
import { listRecordPairs } from '../support/test-store.js'
import { simulate } from './simulate.js'

const HORSE_RECORD_COLLECTIONS = ['visits', 'media', 'transcripts', 'auditEntries']
export const SYNCED_COLLECTIONS = ['clients', 'horses', ...HORSE_RECORD_COLLECTIONS]

function createMemoryBackend () {
  const server = createMemoryServer({ clock: Date })
  return {
    maxLatencyMs: 300,
    pausesMs: [0, 0, 0, 20, 100, 300, 1000, 6000, 70000],
    silentServerProbability: 0.005,
    seed: (records) => listRecordPairs(records).forEach((pair) => server.putRecord(...pair)),
    connect: ({ userId, files }) => server.connect({ getUserId: () => userId, files }),

    setHorseSharing (horseId, isShared) {
      const teamId = isShared ? 'team-1' : null
      server.updateRecord('teams', 'team-1', { sharedHorseIds: isShared ? [horseId] : [] })
      server.updateRecord('horses', horseId, { teamId, sharedWithTeam: isShared })
      for (const collection of HORSE_RECORD_COLLECTIONS) {
        const records = server.listRecords(collection).filter((record) => record.horseId === horseId)
        for (const { id } of records) server.updateRecord(collection, id, { teamId })
      }
    },

    readState: () => ({
      records: Object.fromEntries(SYNCED_COLLECTIONS.map((name) => [name, server.listRecords(name)])),
      objects: new Map([...server.objects].map(([url, bytes]) => [new URL(url).pathname.slice(1), bytes]))
    })
  }
}

export async function simulateInMemory (seed) {
  const toFake = ['setTimeout', 'clearTimeout', 'Date']
  const timers = FakeTimers.withGlobal(globalThis).install({ now: DEFAULT_TIME, toFake })
  try {
    const progress = { isFinished: false }
    const run = simulate({ seed, backend: createMemoryBackend() })
    Promise.allSettled([run]).then(() => { progress.isFinished = true })
    while (!progress.isFinished) {
      if (Date.now() - DEFAULT_TIME > DAY_MS) throw new Error(`The run did not finish in a virtual day: seed=${seed}`)
      timers.next()
      await flushMicrotasks()
    }
    return await run
  } finally {
    timers.uninstall()
  }
}
