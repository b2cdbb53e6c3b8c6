// Phones that run the real store and sagas against one in-memory server, under Jest's fake timers.

import { createRecord, editRecord, readVisitDetails } from '#core/records/commands.js'
import { selectStoredVisit } from '#core/records/selectors.js'
import { getDatabaseName } from '#core/storage/local-database.js'
import { syncNow } from '#core/sync/commands.js'
import { getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { hashBytes } from './memory-files.js'
import { createMemoryServer } from './memory-server.js'
import { createMemoryServices } from './memory-services.js'
import { buildClient, buildHorse, buildMedia, buildUser, buildVisit, DEFAULT_TIME, USER_ID } from './record-builders.js'
import { closeStores, listRecordPairs, startStore } from './test-store.js'

const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' }

export const PRACTICE = {
  users: [buildUser()], clients: [buildClient()], horses: [buildHorse()], visits: [buildVisit()]
}

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)
export const runPendingWork = () => advanceTime(0)

// For work that yields to the event loop between batches.
export async function runUntilSettled (promise) {
  let isSettled = false
  Promise.allSettled([promise]).then(() => { isSettled = true })
  await runPendingWork()
  // eslint-disable-next-line no-unmodified-loop-condition
  while (!isSettled) await advanceTime(1)
  return promise
}

export function useFakeTime () {
  beforeEach(() => jest.useFakeTimers({ now: DEFAULT_TIME }))
  afterEach(() => {
    closeStores()
    jest.useRealTimers()
  })
}

export function createServer (records = PRACTICE) {
  const server = createMemoryServer({ clock: Date })
  for (const [collection, record] of listRecordPairs(records)) server.putRecord(collection, record)
  return server
}

// Holds back the response of the next call of service[name], until release(). The request itself is carried out.
export function holdResponse (service, name) {
  const method = service[name]
  let release
  const released = new Promise((resolve) => { release = resolve })
  jest.spyOn(service, name).mockImplementationOnce(async (...parameters) => {
    const result = await method(...parameters)
    await released
    return result
  })
  return () => {
    release()
    return runPendingWork()
  }
}

// The next call of service[name] is carried out, and then fails.
export function loseResponse (service, name) {
  const method = service[name]
  jest.spyOn(service, name).mockImplementationOnce(async (...parameters) => {
    await method(...parameters)
    throw new Error(`Response lost: name=${name}`)
  })
}

export async function launchPhone (services) {
  const app = await runUntilSettled(startStore(services))
  const userId = services.auth.getUserId() ?? USER_ID

  async function run (thunk) {
    const result = await runUntilSettled(app.dispatch(thunk))
    await runPendingWork()
    return result
  }

  const edit = (collection, record, changes, options) => run(editRecord({ collection, record, changes, ...options }))
  const getFileUri = (media, variant = 'original') => services.files.getUri(getMediaPath(userId, media, variant))
  await runPendingWork()

  return {
    ...app,
    database: services.openDatabase(getDatabaseName(userId)),
    run,
    edit,
    getFileUri,
    create: (collection, fields) => run(createRecord({ collection, fields })),
    editVisit: (changes, options) => edit('visits', buildVisit(), changes, options),
    getVisit: (visitId = 'visit-1') => app.select(selectStoredVisit, 'horse-1', visitId),
    readDetails: async (visitId = 'visit-1') => (await run(readVisitDetails([visitId])))[visitId],
    sync: () => run(syncNow()),
    async capture ({ id = 'media-1', kind = 'photo', ...overrides } = {}) {
      const fields = buildMedia({ id, kind, contentType: CONTENT_TYPES[kind], sha256: hashBytes(id), ...overrides })
      for (const variant of listMediaVariants(fields)) await services.files.writeText(getFileUri(fields, variant), id)
      return run(createRecord({ collection: 'media', fields }))
    },
    setOnline (isOnline) {
      services.network.set({ isOnline })
      return runPendingWork()
    },
    leaveAndReturn () {
      for (const isForeground of [false, true]) services.appState.set({ isForeground })
    },
    restart (overrides) {
      app.store.close()
      return launchPhone({ ...services, ...overrides })
    }
  }
}

// A new phone, which has restored the user's records from `server`. With isOnline false, it then loses its signal.
export async function startPhone ({ server = createServer(), isOnline = true, clockOffsetMs = 0, ...options } = {}) {
  const clock = { now: () => Date.now() + clockOffsetMs, getUtcOffsetMinutes: () => 0 }
  const phone = await launchPhone(createMemoryServices({ userId: USER_ID, server, clock, ...options }))
  await phone.setOnline(isOnline)
  return phone
}

export async function startTwoPhones (options) {
  const server = createServer()
  return [await startPhone({ server, ...options }), await startPhone({ server, ...options })]
}
