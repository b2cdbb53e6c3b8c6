import { buildHorseEntry, createHorseSearch, partitionByYard } from '#core/visits/horse-entries.js'

import { buildClient, buildHorse } from '../../support/record-builders.js'

const hannah = buildClient({ id: 'hannah', name: 'Hannah Pryce', location: 'Oak Farm' })
const jo = buildClient({ id: 'jo', name: 'Jo Whitaker', location: 'Oak Farm' })
const tom = buildClient({ id: 'tom', name: 'Tom Ashby', location: null })
const amy = buildClient({ id: 'amy', name: 'Amy Dunn', location: null })

function buildEntry (name, client, horseFields) {
  return buildHorseEntry(buildHorse({ name, clientId: client.id, ...horseFields }), client)
}

const chloe = buildEntry('Chloé', hannah)
const monty = buildEntry('Monty', jo)
const pepper = buildEntry('Pepper', tom)
const rowan = buildEntry('Rowan', amy)
const archived = buildEntry('Duke', tom, { archivedAt: 1 })
const searchHorses = createHorseSearch([chloe, monty, pepper, archived])

test.each(['chlo', 'chloe', 'pryce', 'oak chl'])('the query "%s" finds Chloé', (query) => {
  expect(searchHorses(query)).toEqual([chloe])
})

test('an archived horse is not listed without a query', () => {
  expect(searchHorses('')).toEqual([chloe, monty, pepper])
})

test('an archived horse is found by a query', () => {
  expect(searchHorses('duke')).toEqual([archived])
})

test('a teammate’s horse takes its client and yard from the horse record', () => {
  const entry = buildHorseEntry(buildHorse({ clientName: 'Gareth Lloyd', yardName: 'Pen-y-bryn' }), undefined)
  expect(entry).toMatchObject({ clientName: 'Gareth Lloyd', yardName: 'Pen-y-bryn' })
})

test('every client’s horses at the last yard are nearby', () => {
  expect(partitionByYard([chloe, pepper, monty], chloe).nearbyEntries).toEqual([chloe, monty])
})

test('two clients with no yard are not nearby', () => {
  expect(partitionByYard([pepper, rowan], pepper).otherEntries).toEqual([rowan])
})
