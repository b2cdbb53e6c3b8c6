// Runs a test suite against a stack of its own: node test/run.js <suite> [arguments for the test runner]

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '../dev/paths.js'
import { runWithTestStack } from './support/test-stack.js'

const [suiteName, ...runnerArguments] = process.argv.slice(2)

const jest = (...args) => ['jest', ...args]
const playwright = (...args) => ['playwright', 'test', ...args]

const SUITES = {
  all: {
    hasPreview: true,
    commands: [jest(), playwright(), ['node', 'test/functions/check-indexes.js']]
  },
  rules: { commands: [jest('test/rules', ...runnerArguments)] },
  server: { commands: [jest(...runnerArguments, '--selectProjects', 'emulator')] },
  e2e: { hasPreview: true, commands: [playwright('--project=e2e', ...runnerArguments)] },
  screenshots: {
    hasPreview: true,
    commands: [
      playwright('--project=screenshots', ...runnerArguments),
      ['node', 'test/screenshots/support/write-contact-sheet.js']
    ]
  }
}

// A failure sets the exit code, and the suite's later commands still run.
async function runCommand ([program, ...args]) {
  const executable = program === 'node' ? process.execPath : path.join(PROJECT_DIRECTORY, 'node_modules/.bin', program)
  const [exitCode] = await once(spawn(executable, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' }), 'exit')
  if (exitCode !== 0) process.exitCode = 1
}

const { hasPreview, commands } = SUITES[suiteName]
await runWithTestStack({ hasPreview, steps: commands.map((command) => () => runCommand(command)) })
