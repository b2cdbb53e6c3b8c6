// Usage: node test/simulation/run.js [--runs N] [--seed S]
// Runs seeds S to S + N - 1 against the in-memory server. Exits 0 when every invariant holds in every run.

import { parseArgs } from 'node:util'

import { simulateInMemory } from './simulate-in-memory.js'

const MAX_PRINTED_VIOLATIONS = 3

function parseInteger (name, text, min) {
  if (/^\d+$/.test(text) && Number(text) >= min) return Number(text)
  throw new Error(`Invalid --${name}=${text}, expected an integer of at least ${min}`)
}

function readOptions () {
  try {
    const options = { runs: { type: 'string', default: '200' }, seed: { type: 'string', default: '1' } }
    const { values } = parseArgs({ options })
    return { runCount: parseInteger('runs', values.runs, 1), firstSeed: parseInteger('seed', values.seed, 0) }
  } catch (error) {
    console.error(error.message)
    process.exit(2)
  }
}

const { runCount, firstSeed } = readOptions()
let failedCount = 0
let totalSavedCount = 0

for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
  const { violations, savedCount } = await simulateInMemory(seed)
    .catch((error) => ({ violations: [error.stack], savedCount: 0 }))
  totalSavedCount += savedCount
  if (violations.length === 0) continue
  failedCount += 1
  console.error(`Seed ${seed} failed:\n  ${violations.slice(0, MAX_PRINTED_VIOLATIONS).join('\n  ')}`)
}

console.log(`${runCount} runs from seed ${firstSeed}, ${totalSavedCount} saves checked, ${failedCount} runs failed`)
process.exitCode = failedCount === 0 ? 0 : 1
