import { screen } from '@testing-library/react-native'

import { deleteCondition, renameCondition } from '#core/conditions/commands.js'
import { selectConditions } from '#core/records/selectors.js'

import { buildCondition } from '../../support/record-builders.js'
import { fillField, flushUpdates, press, renderApp } from '../../support/render-app.js'
import { renderVisit } from './render-visit.js'

const keratoma = buildCondition({ label: 'Keratoma' })

async function renderConditions () {
  const { select } = await renderApp({ path: '/settings/conditions', records: { conditions: [keratoma] } })
  return () => select(selectConditions).map(({ label }) => label)
}

async function addCondition (label) {
  await press('Add condition')
  await fillField('Name', label)
  await press('Add')
}

test('a condition can be added', async () => {
  const listLabels = await renderConditions()
  await addCondition(' Mud fever ')
  expect(listLabels()).toEqual(['Keratoma', 'Mud fever'])
})

test.each([
  ['', 'Enter a name for the condition.'],
  ['THRUSH', 'That condition is already on your list.'],
  ['x'.repeat(61), 'Keep this to 60 characters or fewer.']
])('the name "%s" is refused and kept in the field', async (label, expectedMessage) => {
  await renderConditions()
  await addCondition(label)
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(label)
})

test('a condition can be renamed', async () => {
  const listLabels = await renderConditions()
  await press('Rename Keratoma')
  await fillField('Name', 'Horn tumour')
  await press('Save')
  expect(listLabels()).toEqual(['Horn tumour'])
})

test('a removal can be undone', async () => {
  const listLabels = await renderConditions()
  await press('Remove Keratoma')
  expect(listLabels()).toEqual([])
  await press('Undo')
  expect(listLabels()).toEqual(['Keratoma'])
})

test.each([
  ['renamed', renameCondition(keratoma, 'Horn tumour')],
  ['removed', deleteCondition(keratoma)]
])('a visit keeps the label of a condition that is later %s', async (_, command) => {
  const { dispatch } = await renderVisit({ records: { conditions: [keratoma] } })
  await press('More symptoms')
  await press('Keratoma', 'checkbox')
  await flushUpdates(() => dispatch(command))
  expect(screen.getByRole('checkbox', { name: 'Keratoma' })).toBeChecked()
})
