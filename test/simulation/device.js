// A simulated phone: storage and files that persist, and an app that can be killed and launched again.

import { retryStartup } from '#core/auth/commands.js'
import { selectAuthStatus } from '#core/auth/selectors.js'
import { createAppStore } from '#core/store.js'

import { createMemoryServices } from '../support/memory-services.js'
import { injectFaults } from './faults.js'

export function createDevice ({ name, userId, clockOffsetMs, backend, random, ...faultOptions }) {
  const clock = { now: () => Date.now() + clockOffsetMs, getUtcOffsetMinutes: () => 0 }
  const localServices = createMemoryServices({ userId, clock, generateId: random.generateId })
  const services = { ...localServices, ...backend.connect({ userId, files: localServices.files }) }
  let launch = { isAlive: false }

  function launchApp () {
    const thisLaunch = { isAlive: true }
    thisLaunch.killed = new Promise((resolve) => {
      thisLaunch.kill = () => {
        thisLaunch.isAlive = false
        thisLaunch.store.close()
        resolve()
      }
    })
    const options = { ...faultOptions, random, launch: thisLaunch, maxLatencyMs: backend.maxLatencyMs }
    thisLaunch.store = createAppStore(injectFaults(services, options))
    launch = thisLaunch
  }

  const select = (selector, ...parameters) => selector(launch.store.getState(), ...parameters)

  // Resolves to { isSaved, value }. A thunk that was cut short by a kill may still have been stored.
  async function run (thunk) {
    const outcome = launch.store.dispatch(thunk).then((value) => ({ isSaved: true, value }), (error) => {
      if (!error.isUserError) throw error
      return { isSaved: false }
    })
    return Promise.race([outcome, launch.killed.then(() => ({ isSaved: false }))])
  }

  // Takes one step towards a running, signed-in app, and returns whether it already is one.
  function ensureSignedIn () {
    if (!launch.isAlive) launchApp()
    const status = select(selectAuthStatus)
    if (status === 'failed') launch.store.dispatch(retryStartup())
    if (status === 'signedOut') services.auth.signInWithToken(userId)
    return status === 'signedIn'
  }

  return {
    name,
    userId,
    services,
    select,
    run,
    ensureSignedIn,
    getLaunch: () => launch,
    kill: () => launch.isAlive && launch.kill()
  }
}
