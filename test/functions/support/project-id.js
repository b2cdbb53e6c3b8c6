import { createHash } from 'node:crypto'

// Each test file has its own emulator project, so that files can run in parallel.
export function getTestProjectId (testPath) {
  return `demo-${createHash('sha256').update(testPath).digest('hex').slice(0, 16)}`
}
