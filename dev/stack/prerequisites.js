// Checks that the programs and ports that the stack needs are available, so that a failure is one readable line.

import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import path from 'node:path'

import { HOST, PORTS } from '../ports.js'

const MIN_JAVA_VERSION = 17
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const CHROMIUM_MAC_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
]

export class StartupError extends Error {}

function findOnPath (programName) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, programName))
    .find(existsSync)
}

export function findChromium () {
  const { CHROMIUM_PATH } = process.env
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...CHROMIUM_NAMES.map(findOnPath), ...CHROMIUM_MAC_PATHS]
  const executablePath = candidates.filter(Boolean).find(existsSync)
  if (!executablePath) throw new StartupError('Chromium was not found. Install it, or set CHROMIUM_PATH to it.')
  return executablePath
}

export function checkPrograms () {
  const javaVersion = spawnSync('java', ['-version'], { encoding: 'utf8' }).stderr?.match(/version "(\d+)/)?.[1]
  if (!(Number(javaVersion) >= MIN_JAVA_VERSION)) {
    throw new StartupError(`Java ${MIN_JAVA_VERSION} or later was not found on PATH. The Firestore emulator needs it.`)
  }
  if (!findOnPath('firebase')) {
    throw new StartupError('The Firebase CLI was not found on PATH. Install it: npm install -g firebase-tools@14')
  }
  findChromium()
}

export async function checkPorts () {
  for (const [serviceName, port] of Object.entries(PORTS)) {
    const server = createServer()
    try {
      await once(server.listen(port, HOST), 'listening')
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error
      throw new StartupError(`Port ${port} (${serviceName}) is in use. Free it, or set CLINCH_PORT_OFFSET.`)
    }
    await once(server.close(), 'close')
  }
}
