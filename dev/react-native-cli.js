import { spawnSync } from 'node:child_process'
import path from 'node:path'

import { PROJECT_DIRECTORY } from './paths.js'

export const PLATFORMS = ['ios', 'android']

const MAX_OUTPUT_BYTE_SIZE = 16 * 1024 * 1024

// Runs a script of the react-native package and returns its standard output, which is printed only on failure.
export function runReactNativeScript (scriptPath, args) {
  const nodeArgs = [path.join('node_modules/react-native', scriptPath), ...args]
  const { status, stdout } = spawnSync(process.execPath, nodeArgs, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_SIZE,
    stdio: ['ignore', 'pipe', 'inherit']
  })
  if (status === 0) return stdout

  console.error(stdout)
  throw new Error(`React Native script failed: scriptPath=${scriptPath}, args=${args.join(' ')}, status=${status}`)
}
