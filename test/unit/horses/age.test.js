import { getHorseAge } from '#core/horses/age.js'
import { describeHorse } from '#core/horses/horse-text.js'

import { buildHorse } from '../../support/record-builders.js'

const ageRecordedAt = Date.parse('2025-06-15T12:00Z')

test.each([
  ['2026-06-10', 14],
  ['2026-06-20', 15],
  ['2035-07-01', 24],
  ['2023-01-01', 14]
])('on %s, a horse recorded as 14 in June 2025 is %i', (date, expectedAge) => {
  expect(getHorseAge({ age: 14, ageRecordedAt }, Date.parse(date))).toBe(expectedAge)
})

test('never advances past the maximum that the form accepts', () => {
  expect(getHorseAge({ age: 50, ageRecordedAt }, Date.parse('2030-01-01'))).toBe(50)
})

test('describes a horse without its empty fields', () => {
  expect(describeHorse(buildHorse({ age: 0, ageRecordedAt, colour: 'Bay' }), ageRecordedAt)).toBe('Under a year · Bay')
})
