import { findLastVisit, findRepeatableVisit, getRepeatableFields, hasSameWork } from '#core/visits/last-visit.js'

import { buildVisit } from '../../support/record-builders.js'

const currentVisit = buildVisit({ id: 'current' })
const frontsVisit = buildVisit({ id: 'fronts', workType: 'fronts', lfShoeType: 'Concave' })
const lostShoeVisit = buildVisit({ id: 'lost-shoe', workType: 'lostShoe' })
const emptyVisit = buildVisit({ id: 'empty' })

test('the repeatable fields are the work and the shoes, never findings or measurements', () => {
  const visit = { ...frontsVisit, lfConditionIds: ['thrush'], lfDorsalAngleDegrees: 52, soundnessAfter: 'sound' }
  expect(getRepeatableFields(visit)).toEqual({ workType: 'fronts', lfShoeType: 'Concave' })
})

test('a lost-shoe call-out and an empty visit are not repeated', () => {
  expect(findRepeatableVisit([currentVisit, emptyVisit, lostShoeVisit, frontsVisit], currentVisit)).toBe(frontsVisit)
})

test('a visit with no work or shoes is not repeated', () => {
  const notesVisit = buildVisit({ id: 'notes', notes: 'Checked the abscess' })
  expect(findRepeatableVisit([currentVisit, notesVisit, frontsVisit], currentVisit)).toBe(frontsVisit)
})

test('a later visit is not repeated', () => {
  expect(findRepeatableVisit([frontsVisit, currentVisit], currentVisit)).toBeUndefined()
})

test('the last visit is the latest one that records anything', () => {
  expect(findLastVisit([currentVisit, emptyVisit, lostShoeVisit, frontsVisit], currentVisit)).toBe(lostShoeVisit)
})

test('a visit with a different shoe does not have the same work', () => {
  expect(hasSameWork({ ...frontsVisit, lfShoeType: 'Egg bar' }, frontsVisit)).toBe(false)
})
