import { describeDueDate, getDueDate, groupDueHorses } from '#core/visits/due-list.js'
import { buildHorseEntry } from '#core/visits/horse-entries.js'

import { buildClient, buildHorse } from '../../support/record-builders.js'

const TODAY = '2027-01-12'

function buildEntry (horseFields, location = 'Oak Farm') {
  return buildHorseEntry(buildHorse({ cycleWeeks: 6, ...horseFields }), buildClient({ location }))
}

function listDueNames (entries) {
  return groupDueHorses(entries, {}, TODAY).map((group) => group.entries.map(({ horse }) => horse.name))
}

test('a horse is due cycleWeeks after its last cycle visit', () => {
  expect(getDueDate(buildHorse({ cycleWeeks: 5, lastShodOn: '2026-01-01' }), '2026-12-01')).toBe('2027-01-05')
})

test('a horse with no visit is due cycleWeeks after lastShodOn', () => {
  expect(getDueDate(buildHorse({ cycleWeeks: 6, lastShodOn: '2026-12-01' }), null)).toBe('2027-01-12')
})

test('a horse with no visit and no lastShodOn is not listed', () => {
  expect(listDueNames([buildEntry({ lastShodOn: null })])).toEqual([])
})

test('a horse due in 7 days is listed and one due in 8 is not', () => {
  const entries = [
    buildEntry({ name: 'Seven', lastShodOn: '2026-12-08' }),
    buildEntry({ name: 'Eight', lastShodOn: '2026-12-09' })
  ]
  expect(listDueNames(entries)).toEqual([['Seven']])
})

test('an archived horse is not listed', () => {
  expect(listDueNames([buildEntry({ lastShodOn: '2026-11-01', archivedAt: 1 })])).toEqual([])
})

test('horses are grouped by yard, ignoring case, with the most overdue first', () => {
  const entries = [
    buildEntry({ name: 'Biscuit', lastShodOn: '2026-12-01' }, 'Oak Farm'),
    buildEntry({ name: 'Rowan', lastShodOn: '2026-12-03' }, 'Mill Lane'),
    buildEntry({ name: 'Pepper', lastShodOn: '2026-11-27' }, 'mill lane')
  ]
  expect(listDueNames(entries)).toEqual([['Pepper', 'Rowan'], ['Biscuit']])
})

test.each([
  ['2026-12-20', '3 weeks overdue'],
  ['2027-01-08', '4 days overdue'],
  ['2027-01-11', '1 day overdue'],
  ['2027-01-12', 'Due today'],
  ['2027-01-13', 'Due tomorrow'],
  ['2027-01-14', 'Due Thursday'],
  ['2027-01-19', 'Due 19 Jan']
])('a due date of %s reads "%s"', (dueDate, expected) => {
  expect(describeDueDate(dueDate, TODAY)).toBe(expected)
})
