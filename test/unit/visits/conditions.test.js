import { BUILT_IN_OPTIONS, listQuickOptions } from '#core/conditions/condition-options.js'
import { findRecurringConditions } from '#core/conditions/recurring-conditions.js'
import { addCondition, removeCondition, toggleHoofCondition } from '#core/conditions/visit-conditions.js'

import { buildVisit } from '../../support/record-builders.js'

const THRUSH = { id: 'thrush', label: 'Thrush' }

describe('recurring conditions', () => {
  const thrushVisit = buildVisit({ lfConditionIds: ['thrush'] })
  const clearVisit = buildVisit({ workType: 'trim' })

  test('a condition at consecutive visits up to the latest is reported with its hoof', () => {
    expect(findRecurringConditions([thrushVisit, thrushVisit, thrushVisit, clearVisit, thrushVisit]))
      .toEqual([{ ...THRUSH, hoofPositions: ['LF'], visitCount: 3 }])
  })

  test('a condition at one visit is not reported', () => {
    expect(findRecurringConditions([thrushVisit, clearVisit, thrushVisit])).toEqual([])
  })

  test('a condition that is absent from the latest visit is not reported', () => {
    expect(findRecurringConditions([clearVisit, thrushVisit, thrushVisit])).toEqual([])
  })

  test('an empty visit does not interrupt the sequence', () => {
    expect(findRecurringConditions([buildVisit(), thrushVisit, buildVisit(), thrushVisit])).toHaveLength(1)
  })

  test('a hoof is not named unless every visit recorded it', () => {
    expect(findRecurringConditions([thrushVisit, buildVisit({ rfConditionIds: ['thrush'] })]))
      .toEqual([{ ...THRUSH, hoofPositions: [], visitCount: 2 }])
  })
})

describe('conditions on a visit', () => {
  test('adding a custom condition copies its label to the visit', () => {
    expect(addCondition(buildVisit(), { id: 'custom', label: 'Mud fever' }))
      .toEqual({ conditionIds: ['custom'], conditionLabels: { custom: 'Mud fever' } })
  })

  test('a label that the visit already holds is not replaced after a rename', () => {
    const visit = buildVisit({ conditionIds: ['custom'], conditionLabels: { custom: 'Mud fever' } })
    expect(toggleHoofCondition(visit, { id: 'custom', label: 'Mud rash' }, 'LH'))
      .toEqual({ lhConditionIds: ['custom'] })
  })

  test('removing a condition changes only the fields that hold it', () => {
    const visit = buildVisit({ conditionIds: ['thrush', 'heat'], lfConditionIds: ['thrush'], rfConditionIds: ['heat'] })
    expect(removeCondition(visit, THRUSH)).toEqual({ conditionIds: ['heat'], lfConditionIds: [] })
  })

  test('toggling a condition that the hoof has takes it off that hoof only', () => {
    const visit = buildVisit({ lfConditionIds: ['thrush'], rfConditionIds: ['thrush'] })
    expect(toggleHoofCondition(visit, THRUSH, 'RF')).toEqual({ rfConditionIds: [] })
  })
})

describe('quick options', () => {
  const listLabels = (...visits) => listQuickOptions(BUILT_IN_OPTIONS, ...visits).map(({ label }) => label)

  test('the last visit’s conditions come first', () => {
    expect(listLabels(buildVisit(), buildVisit({ rhConditionIds: ['corn'] })))
      .toEqual(['Corn', 'Thrush', 'Lameness', 'Cracks', 'Bruising'])
  })

  test('recording a condition moves no other option', () => {
    expect(listLabels(buildVisit({ conditionIds: ['heat', 'abscess'] }))).toEqual([...listLabels(buildVisit()), 'Heat'])
  })
})
