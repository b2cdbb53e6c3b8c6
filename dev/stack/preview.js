// Vite runs in a process of its own, because it exits on SIGTERM without waiting for the emulators to stop.

import path from 'node:path'

import { PROJECT_DIRECTORY } from '../paths.js'
import { startChildProcess } from './child-process.js'

function startPreview (dataDirectory, args) {
  return startChildProcess({
    name: 'The preview',
    command: process.execPath,
    args: ['dev/stack/serve-preview.js', ...args],
    cwd: PROJECT_DIRECTORY,
    logPath: path.join(dataDirectory, 'preview.log'),
    readyPattern: /Preview ready/
  })
}

export function startLivePreview ({ dataDirectory }) {
  return startPreview(dataDirectory, [])
}

// Tests and benchmarks run against an optimised build.
export function startBuiltPreview ({ dataDirectory }) {
  return startPreview(dataDirectory, [path.join(dataDirectory, 'preview')])
}
