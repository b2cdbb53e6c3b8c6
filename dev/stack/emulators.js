// Starts the Auth, Firestore and Functions emulators, with the Firebase CLI's own network calls switched off.

import { existsSync } from 'node:fs'
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '../paths.js'
import { HOST, PORTS, PROJECT_ID } from '../ports.js'
import { startChildProcess } from './child-process.js'
import { StartupError } from './prerequisites.js'

const EMULATOR_NAMES = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks']

// The CLI takes ports only from its configuration file, and sources only from that file's directory.
async function writeFirebaseConfig () {
  const configPath = path.join(PROJECT_DIRECTORY, `firebase-${PORTS.hub}.local`)
  await writeFile(configPath, JSON.stringify({
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(EMULATOR_NAMES.map((name) => [name, { host: HOST, port: PORTS[name] }])),
      firestore: { host: HOST, port: PORTS.firestore, websocketPort: PORTS.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false
    }
  }))
  return configPath
}

async function createOfflineEnvironment (dataDirectory) {
  const configHome = path.join(dataDirectory, 'config')
  await mkdir(path.join(configHome, 'configstore'), { recursive: true })
  await writeFile(
    path.join(configHome, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } })
  )
  return {
    XDG_CONFIG_HOME: configHome,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true'
  }
}

export async function startEmulators ({ dataDirectory, isPersistent }) {
  const configPath = await writeFirebaseConfig()
  const exportDirectory = path.join(dataDirectory, 'emulators')
  const logPath = path.join(dataDirectory, 'emulators.log')
  const emulators = await startChildProcess({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: [
      'emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--config', configPath,
      ...(isPersistent ? ['--export-on-exit', exportDirectory] : []),
      ...(existsSync(exportDirectory) ? ['--import', exportDirectory] : [])
    ],
    cwd: dataDirectory,
    env: await createOfflineEnvironment(dataDirectory),
    logPath,
    readyPattern: /All emulators ready/
  })

  async function close () {
    await emulators.close()
    await rm(configPath)
  }

  // The CLI reports itself ready even when the functions did not load.
  if ((await readFile(logPath, 'utf8')).includes('Failed to load function definition')) {
    await close()
    throw new StartupError(`The functions did not load. See ${logPath}`)
  }
  return { close }
}
