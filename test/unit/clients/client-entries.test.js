import { buildClientEntries, createClientSearch, getLastVisitTime } from '#core/clients/client-entries.js'
import { describeLastVisitDate } from '#core/clients/last-visit-text.js'

import { buildClient, buildHorse } from '../../support/record-builders.js'

const searchClients = createClientSearch(buildClientEntries(
  [
    buildClient({ id: 'sile', name: 'Síle O’Neill', location: 'High Barn' }),
    buildClient({ id: 'hannah', name: 'hannah Pryce', location: 'Oak Farm' }),
    buildClient({ id: 'emile', name: 'Émile Dubois' })
  ],
  [
    buildHorse({ id: 'biscuit', clientId: 'hannah', name: 'Biscuit' }),
    buildHorse({ clientId: 'hannah', name: 'Chloé' })
  ]
))

const findClientIds = (query) => searchClients(query).map(({ client }) => client.id)

test('sorts clients by name, ignoring case and accents', () => {
  expect(findClientIds('')).toEqual(['emile', 'hannah', 'sile'])
})

test.each([
  ['name', "o'neill", ['sile']],
  ['yard', 'oak', ['hannah']],
  ['horse', 'chlo', ['hannah']],
  ['horse and yard together', 'bisc oak', ['hannah']]
])('finds a client by %s', (description, query, expectedIds) => {
  expect(findClientIds(query)).toEqual(expectedIds)
})

test('requires every word to match', () => {
  expect(findClientIds('biscuit barn')).toEqual([])
})

test('reports which horses matched', () => {
  expect(searchClients('hannah bisc')[0].matchedHorses).toMatchObject([{ name: 'Biscuit' }])
})

test('takes the latest visit among the horses', () => {
  const summaries = { first: { lastVisitAt: 100 }, second: { lastVisitAt: 300 } }

  expect(getLastVisitTime([{ id: 'first' }, { id: 'second' }, { id: 'unvisited' }], summaries)).toBe(300)
})

test.each([
  [null, 'No visits'],
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-08', 'Friday'],
  ['2027-01-05', '5 Jan'],
  ['2026-01-20', 'Jan 2026']
])('describes a last visit on %s as %s', (date, expectedText) => {
  expect(describeLastVisitDate(date, '2027-01-12')).toBe(expectedText)
})
