// One phone's services in memory. Camera, pickers and other native parts are absent: pass those that a test needs.

import { createMemoryDatabase } from './memory-database.js'
import { createMemoryFiles } from './memory-files.js'
import { createCodedError, createMemoryServer } from './memory-server.js'
import { DEFAULT_TIME } from './record-builders.js'

export const SIGN_IN_CODE = '123456'

// Shared by all phones, so that their ids never collide.
let idCount = 0

// It moves only when told to.
export function createManualClock ({ time = DEFAULT_TIME, utcOffsetMinutes = 0 } = {}) {
  return {
    now: () => time,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    set (nextTime) { time = nextTime },
    advance (durationMs) { time += durationMs }
  }
}

// Calls a listener at once and on every change.
export function createObservable (value) {
  const listeners = new Set()
  return {
    get: () => value,
    set (nextValue) {
      value = nextValue
      for (const listener of [...listeners]) listener(value)
    },
    subscribe (listener) {
      listeners.add(listener)
      listener(value)
      return () => listeners.delete(listener)
    }
  }
}

// network.set({ isOnline: false }) keeps the other flags.
export function createFlags (flags) {
  const observable = createObservable(flags)
  return { ...observable, set: (changes) => observable.set({ ...observable.get(), ...changes }) }
}

// A sign-in token is the user's id.
function createMemoryAuth (userId) {
  const { get, set, subscribe } = createObservable(userId)
  return { subscribe, getUserId: get, signInWithToken: async (token) => set(token), signOut: async () => set(null) }
}

function createSignInHandlers (server) {
  return {
    requestCode: () => ({}),
    verifyCode ({ email, code }) {
      if (code !== SIGN_IN_CODE) throw createCodedError('invalid-argument', 'That code isn’t right.')
      const user = server.listRecords('users').find((other) => other.email === email) ??
        { id: `user-${email.replace(/\W/g, '-')}`, email, displayName: null, teamId: null }
      server.putRecord('users', user)
      return { token: user.id }
    }
  }
}

function requireConnection (network, request) {
  return async (...parameters) => {
    if (!network.get().isOnline) {
      throw createCodedError('unavailable', 'Clinch couldn’t be reached. Check your signal and try again.')
    }
    return request(...parameters)
  }
}

export function wrapMethods (service, wrap) {
  return Object.fromEntries(Object.entries(service).map(([name, method]) => [name, wrap(method, name)]))
}

// callFunction(name, data) runs functionHandlers[name](data). Any other option replaces the service of that name.
export function createMemoryServices ({
  userId = null, isOnline = true, clock = createManualClock(), server = createMemoryServer({ clock }),
  files = createMemoryFiles({ remoteContents: server.objects }), functionHandlers: extraHandlers, ...overrides
} = {}) {
  const auth = createMemoryAuth(userId)
  const network = createFlags({ isOnline, isWifi: true })
  const databases = new Map()
  const functionHandlers = { ...createSignInHandlers(server), ...extraHandlers }
  const { remoteDatabase, mediaStore } = server.connect({ getUserId: auth.getUserId, files })
  const listNothing = async () => []

  return {
    appState: createFlags({ isForeground: true }),
    auth,
    callFunction: requireConnection(network, (name, data) => {
      if (!(name in functionHandlers)) throw new Error(`No handler in functionHandlers: name=${name}`)
      return functionHandlers[name](data)
    }),
    clock,
    device: { getRegion: () => 'GB' },
    files,
    functionHandlers,
    generateId: () => `id-${++idCount}`,
    mediaStore: wrapMethods(mediaStore, (method) => requireConnection(network, method)),
    network,
    openDatabase (name) {
      if (!databases.has(name)) databases.set(name, createMemoryDatabase())
      return databases.get(name)
    },
    remoteDatabase: wrapMethods(remoteDatabase, (method) => requireConnection(network, method)),
    server,
    teamDirectory: { listMembers: listNothing, listSentInvitations: listNothing, listReceivedInvitations: listNothing },
    ...overrides
  }
}
