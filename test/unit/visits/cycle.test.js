import { isCycleVisit } from '#core/visits/cycle.js'

import { buildVisit } from '../../support/record-builders.js'

test('an empty visit does not count towards the cycle', () => {
  expect(isCycleVisit(buildVisit({ notes: ' \n' }))).toBe(false)
})

test('a lost-shoe call-out does not count towards the cycle', () => {
  expect(isCycleVisit(buildVisit({ workType: 'lostShoe', notes: 'Nailed back on', hasMedia: true }))).toBe(false)
})

test.each([
  { workType: 'trim' },
  { notes: 'Good feet' },
  { hasMedia: true },
  { conditionIds: ['thrush'] },
  { tags: ['front'] },
  { soundnessBefore: 'sound' },
  { soundnessAfter: 'lame' },
  { vetAdvised: true },
  { rhShoeType: 'Concave' },
  { lfToeLengthMm: 85 }
])('a visit with only %j counts towards the cycle', (fields) => {
  expect(isCycleVisit(buildVisit(fields))).toBe(true)
})
