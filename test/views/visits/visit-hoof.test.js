import { fireEvent, screen } from '@testing-library/react-native'

import { setPreference } from '#core/preferences/commands.js'

import { fillField, findHeading, flushUpdates, press } from '../../support/render-app.js'
import { buildEarlierVisit, renderVisit } from './render-visit.js'

const renderHoof = (options) => renderVisit({ subpath: '/hooves/LF', ...options })

// Types text one character at a time, then leaves the field.
async function typeMeasurement (label, text) {
  await flushUpdates(() => fireEvent(screen.getByLabelText(label), 'focus'))
  for (let length = 1; length <= text.length; length += 1) await fillField(label, text.slice(0, length))
  await flushUpdates(() => fireEvent(screen.getByLabelText(label), 'blur'))
}

test.each(['52,5', '52.5'])('an angle typed as %s is stored as 52.5', async (text) => {
  const { getVisit } = await renderHoof()
  await typeMeasurement('Dorsal angle', text)
  expect(getVisit().lfDorsalAngleDegrees).toBe(52.5)
})

test('an angle out of range is refused with the range named, and the text is kept', async () => {
  await renderHoof()
  await typeMeasurement('Dorsal angle', '95')
  expect(screen.getByText('Enter a value from 30 to 90°.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Dorsal angle')).toHaveDisplayValue('95')
})

test('a refused length leaves the earlier value, not its own valid prefix', async () => {
  const { getVisit } = await renderHoof({ visit: { lfToeLengthMm: 85 } })
  await typeMeasurement('Toe length', '250')
  expect(getVisit().lfToeLengthMm).toBe(85)
})

test('a refused measurement keeps the page on its hoof', async () => {
  await renderHoof()
  await typeMeasurement('Dorsal angle', '95')
  await press('Right fore', 'radio')
  expect(await findHeading('Left fore')).toBeOnTheScreen()
})

test('a toe length typed in inches is stored in millimetres', async () => {
  const { dispatch, getVisit } = await renderHoof()
  await flushUpdates(() => dispatch(setPreference({ name: 'toeLengthUnit', value: 'in' })))
  await typeMeasurement('Toe length', '3.25')
  expect(getVisit().lfToeLengthMm).toBe(82.55)
})

test('the last measurement shows under its field', async () => {
  await renderHoof({ earlierVisits: [buildEarlierVisit(42, { lfDorsalAngleDegrees: 51 })] })
  expect(screen.getByText('51° on 1 Dec')).toBeOnTheScreen()
})

test('a shoe can be copied to the other fore', async () => {
  const { getVisit } = await renderHoof()
  await press('Egg bar', 'checkbox')
  await press('Same on both fores')
  expect(getVisit()).toMatchObject({ lfShoeType: 'Egg bar', rfShoeType: 'Egg bar', lhShoeType: null })
})

test('a shoe can be given in the farrier’s own words', async () => {
  const { getVisit } = await renderHoof()
  await press('Other shoe')
  await fillField('In your own words', ' Suspensory branch ')
  await press('Save')
  expect(getVisit().lfShoeType).toBe('Suspensory branch')
})

test('a symptom is recorded on the hoof that was switched to', async () => {
  const { getVisit } = await renderHoof()
  await press('Right hind', 'radio')
  await press('Cracks', 'checkbox')
  expect(getVisit()).toMatchObject({ lfConditionIds: [], rhConditionIds: ['cracks'] })
})
