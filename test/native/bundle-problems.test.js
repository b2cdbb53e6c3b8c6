import { findBundleProblems } from '../../dev/bundle-problems.js'

test.each(['dev/test-logins.js', 'test/support/records.js'])('refuses %s in a release bundle', (filePath) => {
  expect(findBundleProblems([{ filePath, content: '' }])).toEqual([`${filePath} is development code`])
})

test.each([
  'visits.toSorted(compareVisits)', 'structuredClone(visit)', 'horsesById.values().map(getName)'
])('refuses %s, which a phone cannot run', (content) => {
  expect(findBundleProblems([{ filePath: 'src/a.js', content }])).toEqual([expect.stringContaining('src/a.js uses')])
})

test('accepts array methods on the result of Object.values', () => {
  expect(findBundleProblems([{ filePath: 'src/a.js', content: 'Object.values(horses).map(getName)' }])).toEqual([])
})

test('accepts a library that has its own dev directory', () => {
  expect(findBundleProblems([{ filePath: 'node_modules/library/dev/index.js', content: '' }])).toEqual([])
})
