// Compares firestore.indexes.json with the composite indexes that queries have needed since the Firestore emulator
// started, which does not enforce them. Run it after the other tests. It exits 1 when a needed index is not declared.

import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { PROJECT_DIRECTORY } from '../../dev/paths.js'
import { HOST, PORTS, PROJECT_ID } from '../../dev/ports.js'
import { getTestProjectId } from './support/project-id.js'

// Firestore appends __name__ to every index.
function describeIndex (collection, fields) {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`)
  return `${collection} (${fieldTexts.join(', ')})`
}

function listProjectIds () {
  const testDirectory = path.join(PROJECT_DIRECTORY, 'test')
  const testPaths = readdirSync(testDirectory, { recursive: true }).filter((name) => name.endsWith('.test.js'))
  return [PROJECT_ID, ...testPaths.map((testPath) => getTestProjectId(path.join(testDirectory, testPath)))]
}

async function fetchNeededIndexes (projectId) {
  const database = `projects/${projectId}/databases/(default)`
  const url = `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`
  const response = await fetch(url)
  if (!response.ok) throw new Error(`Reading index usage failed: url=${url}, statusCode=${response.status}`)
  const { reports = [] } = await response.json()
  return reports.map(({ index }) => describeIndex(index.name.split('/').at(-3), index.fields))
}

const { indexes } = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'firestore.indexes.json')))
const declaredIndexes = indexes.map((index) => describeIndex(index.collectionGroup, index.fields))

const neededIndexes = new Set()
for (const projectId of listProjectIds()) {
  for (const index of await fetchNeededIndexes(projectId)) neededIndexes.add(index)
}

const missingIndexes = [...neededIndexes].filter((index) => !declaredIndexes.includes(index))
const unusedIndexes = declaredIndexes.filter((index) => !neededIndexes.has(index))

for (const index of missingIndexes) console.error(`Needed by a query but not in firestore.indexes.json: ${index}`)
for (const index of unusedIndexes) console.warn(`Declared but needed by no query in this run: ${index}`)
console.log(`Indexes: ${neededIndexes.size} needed, ${missingIndexes.length} missing, ${unusedIndexes.length} unused`)
process.exitCode = missingIndexes.length > 0 ? 1 : 0
