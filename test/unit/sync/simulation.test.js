import * as merge from '#core/sync/merge.js'
import * as queueEntry from '#core/sync/queue-entry.js'

import { simulateInMemory } from '../../simulation/simulate-in-memory.js'

const RUN_COUNT = 200
const RUNS_PER_TEST = 20

afterEach(() => jest.restoreAllMocks())

// Stops at the first run that violates an invariant.
async function findViolations (firstSeed) {
  for (let seed = firstSeed; seed < firstSeed + RUNS_PER_TEST; seed++) {
    const { violations } = await simulateInMemory(seed)
    if (violations.length > 0) return violations.map((violation) => `Seed ${seed}: ${violation}`)
  }
  return []
}

function breakMerge (changeResult) {
  const { mergeRecord } = merge
  jest.spyOn(merge, 'mergeRecord').mockImplementation((input) => changeResult(mergeRecord(input), input))
}

const firstSeeds = Array.from({ length: RUN_COUNT / RUNS_PER_TEST }, (_, index) => 1 + index * RUNS_PER_TEST)

test.each(firstSeeds)(`loses nothing in ${RUNS_PER_TEST} runs from seed %i`, async (firstSeed) => {
  expect(await findViolations(firstSeed)).toEqual([])
})

test('repeats a run exactly from its seed', async () => {
  breakMerge((result, { remote }) => ({ ...result, record: remote }))

  expect(await findViolations(1)).toEqual(await findViolations(1))
})

test('catches a merge in which the server’s copy always wins', async () => {
  breakMerge((result, { remote }) => ({ record: remote, baseVersions: {}, conflicts: [] }))

  expect(await findViolations(1)).toContainEqual(expect.stringContaining('An earlier edit won over a later one'))
})

test('catches an acknowledgement that also clears the edits made in flight', async () => {
  const { updateQueueEntry } = queueEntry
  jest.spyOn(queueEntry, 'updateQueueEntry').mockImplementation((transaction, target, update) => (
    updateQueueEntry(transaction, target, (entry) => {
      const updatedEntry = update(entry)
      const isAcknowledgement = updatedEntry.auditEntryIds.length < entry.auditEntryIds.length
      return isAcknowledgement ? { ...updatedEntry, baseVersions: {}, auditEntryIds: [] } : updatedEntry
    })
  ))

  expect(await findViolations(1)).toContainEqual(expect.stringMatching(/disagrees with the server|Saved value is lost/))
})
