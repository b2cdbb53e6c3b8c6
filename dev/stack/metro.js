import path from 'node:path'

import { PROJECT_DIRECTORY } from '../paths.js'
import { HOST, PORTS } from '../ports.js'
import { startChildProcess } from './child-process.js'

export function startMetro ({ dataDirectory }) {
  return startChildProcess({
    name: 'Metro',
    command: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'),
    args: ['start', '--host', HOST, '--port', String(PORTS.metro), '--no-interactive'],
    cwd: PROJECT_DIRECTORY,
    logPath: path.join(dataDirectory, 'metro.log'),
    readyPattern: /Welcome to Metro/
  })
}
