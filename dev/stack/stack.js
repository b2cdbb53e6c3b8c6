// Starts and stops the servers of the development stack as one group.

import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import { startMediaStoreServer } from '../media-store/media-store-server.js'
import { PORTS } from '../ports.js'
import { startEmulators } from './emulators.js'
import { startMailbox } from './mailbox.js'
import { checkPorts, checkPrograms, StartupError } from './prerequisites.js'

function waitForSignal () {
  return new Promise((resolve) => ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)))
}

// Starts the back end and frontEndStarters, calls run({ interrupted }), then stops whatever started.
// Each starter resolves to { close }. `interrupted` resolves on Ctrl-C.
export async function runWithStack ({ dataDirectory, isPersistent, onMailMessage, frontEndStarters }, run) {
  const interrupted = waitForSignal()
  let results = []
  // The functions, the sample data and the tests all find the fake bucket through this variable.
  process.env.CLINCH_MEDIA_DIRECTORY = path.join(dataDirectory, 'media')
  try {
    checkPrograms()
    await checkPorts()
    await mkdir(dataDirectory, { recursive: true })
    results = await Promise.allSettled([
      startEmulators({ dataDirectory, isPersistent }),
      startMailbox({ onMessage: onMailMessage }),
      startMediaStoreServer({ directory: process.env.CLINCH_MEDIA_DIRECTORY, port: PORTS.mediaStore }),
      ...frontEndStarters.map((startServer) => startServer({ dataDirectory }))
    ])
    const failure = results.find((result) => result.status === 'rejected')
    if (failure) throw failure.reason
    await run({ interrupted })
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error)
    process.exitCode = 1
  } finally {
    await Promise.all(results.map((result) => result.value?.close()))
  }
}
