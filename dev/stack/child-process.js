// Runs a long-lived program in its own process group, so that Ctrl-C reaches it once, through close().

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createWriteStream } from 'node:fs'
import { createInterface } from 'node:readline'

import { StartupError } from './prerequisites.js'

// Resolves when a line of output matches readyPattern. All output goes to logPath.
export async function startChildProcess ({ name, command, args, cwd, env, logPath, readyPattern }) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, detached: true, stdio: 'pipe' })
  const log = createWriteStream(logPath)
  child.stdout.pipe(log, { end: false })
  child.stderr.pipe(log, { end: false })
  const exited = once(child, 'exit')

  const isReady = await new Promise((resolve) => {
    createInterface({ input: child.stdout }).on('line', (line) => readyPattern.test(line) && resolve(true))
    exited.then(() => resolve(false))
  })
  if (!isReady) throw new StartupError(`${name} exited during start-up. See ${logPath}`)

  return {
    async close () {
      child.kill('SIGINT')
      await exited
    }
  }
}
