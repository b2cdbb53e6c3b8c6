// Wraps one launch of a device's services with latency and injected faults. Once the launch is killed, its calls hang
// until the run ends, although a request already on its way may still reach the server.

import { createCodedError } from '../support/memory-server.js'
import { wrapMethods } from '../support/memory-services.js'

export const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs))

// `faults` holds probabilities, and is read on every call. `launch` is { isAlive, kill }.
export function injectFaults (services, { faults, random, launch, maxLatencyMs, requests, runEnded }) {
  // Failing at the end lets the app clear its request timers.
  const rejectAtRunEnd = () => runEnded.then(() => { throw createCodedError('unavailable') })
  const waitForNetwork = () => sleep(random.getInteger(0, maxLatencyMs))
  const waitForStorage = () => sleep(random.getInteger(0, 3))

  function wrapWithLaunchCheck (method) {
    return async (...parameters) => {
      if (!launch.isAlive) return rejectAtRunEnd()
      const [result] = await Promise.allSettled([method(...parameters)])
      if (!launch.isAlive) return rejectAtRunEnd()
      if (result.status === 'rejected') throw result.reason
      return result.value
    }
  }

  async function sendRequest (method, parameters) {
    await waitForNetwork()
    if (random.isTrue(faults.droppedRequest)) throw createCodedError('unavailable')
    const response = await method(...parameters)
    await waitForNetwork()
    if (random.isTrue(faults.lostResponse)) throw createCodedError('unavailable')
    return response
  }

  const wrapRequest = (method) => wrapWithLaunchCheck(async (...parameters) => {
    const request = sendRequest(method, parameters)
    requests.add(request)
    const response = await request.finally(() => requests.delete(request))
    return random.isTrue(faults.silentServer) ? rejectAtRunEnd() : response
  })

  // Time passes between a transaction's reads and its commit.
  const runTransaction = (operation) => services.remoteDatabase.runTransaction(async (transaction) => {
    const result = await operation(transaction)
    await waitForNetwork()
    return result
  })

  const wrapRead = (method) => wrapWithLaunchCheck((...parameters) => (
    waitForStorage().then(() => method(...parameters))
  ))

  const wrapWrite = (method) => wrapWithLaunchCheck(async (...parameters) => {
    await waitForStorage()
    if (random.isTrue(faults.killBeforeWrite)) launch.kill()
    if (!launch.isAlive) return
    if (random.isTrue(faults.failedWrite)) throw new Error('Injected storage failure')
    await method(...parameters)
    if (random.isTrue(faults.killAfterWrite)) launch.kill()
  })

  function openDatabase (name) {
    const { getMany, getAllKeys, setMany, clear } = services.openDatabase(name)
    return { ...wrapMethods({ getMany, getAllKeys }, wrapRead), ...wrapMethods({ setMany, clear }, wrapWrite) }
  }

  return {
    ...services,
    openDatabase,
    files: { ...services.files, remove: wrapWithLaunchCheck(services.files.remove) },
    mediaStore: wrapMethods(services.mediaStore, wrapRequest),
    remoteDatabase: wrapMethods({ ...services.remoteDatabase, runTransaction }, wrapRequest)
  }
}
