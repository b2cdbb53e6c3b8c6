// A new, empty stack for tests and benchmarks. Its ports are offset, so `npm run dev` can stay up and keeps its data.

import { rm } from 'node:fs/promises'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '../../dev/paths.js'

const TEST_PORT_OFFSET = '20000'

// Calls each of `steps` in turn while the stack is up. Ctrl-C skips the remaining ones.
export async function runWithTestStack ({ hasPreview = false, steps }) {
  process.env.CLINCH_PORT_OFFSET ??= TEST_PORT_OFFSET
  // Imported here, because dev/ports.js reads the offset when it loads.
  const { runWithStack } = await import('../../dev/stack/stack.js')
  const { startBuiltPreview } = await import('../../dev/stack/preview.js')
  const dataDirectory = path.join(PROJECT_DIRECTORY, 'build', `test-stack-${process.env.CLINCH_PORT_OFFSET}`)
  await rm(dataDirectory, { recursive: true, force: true })

  const frontEndStarters = hasPreview ? [startBuiltPreview] : []
  await runWithStack({ dataDirectory, isPersistent: false, frontEndStarters }, async ({ interrupted }) => {
    let isInterrupted = false
    interrupted.then(() => { isInterrupted = true })
    for (const runStep of steps) {
      if (isInterrupted) process.exitCode = 1
      else await runStep()
    }
  })
}
