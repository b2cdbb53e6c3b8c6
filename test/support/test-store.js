// Starts the real store and sagas over in-memory services. Call closeStores after each test: it stops their timers.

import { selectAuthStatus } from '#core/auth/selectors.js'
import { selectIsHistoryLoaded } from '#core/records/selectors.js'
import { writeRecord } from '#core/records/stored-records.js'
import { ACCOUNT_KEY } from '#core/storage/group-keys.js'
import { getDatabaseName, openLocalDatabase } from '#core/storage/local-database.js'
import { createAppStore, waitForState } from '#core/store.js'
import { selectIsSyncing } from '#core/sync/selectors.js'

import { createMemoryServices } from './memory-services.js'
import { buildUser } from './record-builders.js'

const openStores = new Set()

// Returns [collection, record] pairs.
export function listRecordPairs (records) {
  return Object.entries(records).flatMap(([collection, list]) => list.map((record) => [collection, record]))
}

// Writes records into a phone's storage as an earlier sync would have.
export async function storeRecords ({ openDatabase, clock }, { user, team = null, records }) {
  const database = openDatabase(getDatabaseName(user.id))
  const { transact } = await openLocalDatabase({ database, clock, onCommit: () => {} })
  await transact(async (transaction) => {
    const { id, email, displayName, teamId } = user
    await transaction.set(ACCOUNT_KEY, 'user', { id, email, displayName, teamId })
    await transaction.set(ACCOUNT_KEY, 'team', team)
    await transaction.set(ACCOUNT_KEY, 'isRestored', true)
    for (const [collection, record] of listRecordPairs(records)) await writeRecord(transaction, collection, record)
  })
}

// A signed-in phone. `records` ({ clients: [...], horses: [...], ... }), `user` and `team` are both on the phone and on
// services.server. Other options go to createMemoryServices.
export async function createSignedInServices ({ team = null, user: userFields, records = {}, ...options } = {}) {
  const user = buildUser({ teamId: team?.id ?? null, ...userFields })
  const services = createMemoryServices({ userId: user.id, ...options })
  const serverRecords = { users: [user], teams: team ? [team] : [], ...records }
  for (const [collection, record] of listRecordPairs(serverRecords)) services.server.putRecord(collection, record)
  await storeRecords(services, { user, team, records })
  return services
}

function isSettled (state) {
  if (selectAuthStatus(state) === 'signedIn') return selectIsHistoryLoaded(state) && !selectIsSyncing(state)
  return selectAuthStatus(state) !== 'starting'
}

// Launches the app on `services`, and resolves once history is loaded and the first pull has ended. Launching again on
// the same services, after store.close(), is a restart.
export async function startStore (services) {
  const store = createAppStore(services)
  openStores.add(store)
  await waitForState(store, isSettled)
  return {
    store,
    services,
    server: services.server,
    dispatch: store.dispatch,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    waitForState: (predicate) => waitForState(store, predicate)
  }
}

export async function startSignedInStore (options) {
  return startStore(await createSignedInServices(options))
}

export function closeStores () {
  for (const store of openStores) store.close()
  openStores.clear()
}
