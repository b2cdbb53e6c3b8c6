import { fireEvent, screen } from '@testing-library/react-native'

import { syncNow } from '#core/sync/commands.js'
import { HOUR_MS, MINUTE_MS } from '#shared/limits.js'

import { createManualClock } from '../../support/memory-services.js'
import { DEFAULT_TIME } from '../../support/record-builders.js'
import { fillField, findHeading, flushUpdates, press } from '../../support/render-app.js'
import { buildEarlierVisit, buildTeammateOptions, renderVisit } from './render-visit.js'

const lastVisit = buildEarlierVisit(42, {
  workType: 'fronts', lfShoeType: 'Concave', lfConditionIds: ['thrush'], lfToeLengthMm: 85, notes: 'Packed the frog'
})

test('an open visit shows the handling notes', async () => {
  await renderVisit({ horse: { handlingNotes: 'Leans on the left hind.' } })
  expect(screen.getByText('Leans on the left hind.')).toBeOnTheScreen()
})

test('an open visit summarises the last one', async () => {
  await renderVisit({ earlierVisits: [lastVisit] })
  expect(screen.getByText('Last: Fronts, 1 Dec')).toBeOnTheScreen()
  expect(screen.getByText('1 Dec: Thrush LF · Packed the frog')).toBeOnTheScreen()
})

test('Same as last time copies the work and shoes only', async () => {
  const { getVisit } = await renderVisit({ earlierVisits: [lastVisit] })
  await press('Same as last time', 'checkbox')
  expect(getVisit())
    .toMatchObject({ workType: 'fronts', lfShoeType: 'Concave', lfConditionIds: [], lfToeLengthMm: null, notes: '' })
})

test('work can be chosen from the full list', async () => {
  const { getVisit } = await renderVisit()
  await press('More work')
  await press('Lost shoe', 'checkbox')
  expect(getVisit().workType).toBe('lostShoe')
})

test('a symptom can be placed on a hoof', async () => {
  await renderVisit()
  await press('Thrush', 'checkbox')
  await press('Thrush, left fore', 'checkbox')
  expect(screen.getByRole('checkbox', { name: 'Thrush · LF' })).toBeChecked()
})

test('two symptoms tapped before either is stored are both kept', async () => {
  const { getVisit } = await renderVisit()
  await flushUpdates(() => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Thrush' }))
    fireEvent.press(screen.getByRole('checkbox', { name: 'Cracks' }))
  })
  expect(getVisit().conditionIds).toEqual(['thrush', 'cracks'])
})

test('a recorded symptom is removed by the second tap, not the first', async () => {
  const { getVisit } = await renderVisit({ visit: { lfConditionIds: ['thrush'] } })
  await press('Thrush · LF', 'checkbox')
  expect(getVisit().lfConditionIds).toEqual(['thrush'])
  await press('Thrush · LF', 'checkbox')
  expect(getVisit().lfConditionIds).toEqual([])
})

test('a condition added from the visit is recorded on it', async () => {
  const { getVisit } = await renderVisit()
  await press('More symptoms')
  await press('Add your own')
  await fillField('Name', 'Mud fever')
  await press('Add')
  expect(getVisit().conditionIds.map((id) => getVisit().conditionLabels[id])).toEqual(['Mud fever'])
})

test('a second tap on a soundness clears it', async () => {
  const { getVisit } = await renderVisit({ visit: { soundnessBefore: 'lame', soundnessAfter: 'lame' } })
  await press('Lame', 'radio')
  expect(getVisit()).toMatchObject({ soundnessBefore: 'lame', soundnessAfter: null })
})

test('Vet advised is recorded', async () => {
  const { getVisit } = await renderVisit()
  await press('Vet advised', 'switch')
  expect(getVisit().vetAdvised).toBe(true)
})

test('a tag used on another visit is suggested', async () => {
  const { getVisit } = await renderVisit({ earlierVisits: [buildEarlierVisit(42, { tags: ['studs'] })] })
  await press('Add tag')
  await press('studs')
  expect(getVisit().tags).toEqual(['studs'])
})

test('two tags removed before either is stored both stay removed', async () => {
  const { getVisit } = await renderVisit({ visit: { tags: ['front', 'hind', 'studs'] } })
  await flushUpdates(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Remove tag front' }))
    fireEvent.press(screen.getByRole('button', { name: 'Remove tag hind' }))
  })
  expect(getVisit().tags).toEqual(['studs'])
})

test('End visit stores the time and closes the page', async () => {
  const { getVisit, services } = await renderVisit()
  services.clock.advance(40 * MINUTE_MS)
  await press('End visit')

  expect(getVisit().endedAt).toBe(DEFAULT_TIME + 40 * MINUTE_MS)
  expect(await findHeading('Today')).toBeOnTheScreen()
})

test('Undo reopens an ended visit', async () => {
  const { getVisit } = await renderVisit()
  await press('End visit')
  await press('Undo')

  expect(getVisit().endedAt).toBeNull()
  expect(await screen.findByRole('button', { name: 'End visit' })).toBeOnTheScreen()
})

test('a visit closes after 12 hours without an end time being stored', async () => {
  const { getVisit } = await renderVisit({ clock: createManualClock({ time: DEFAULT_TIME + 12 * HOUR_MS }) })

  expect(screen.getByText('Closed automatically')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'End visit' })).toBeNull()
  expect(getVisit().endedAt).toBeNull()
})

test('a change to a closed visit marks it as edited later', async () => {
  const { services } = await renderVisit({ visit: { endedAt: DEFAULT_TIME } })
  services.clock.advance(HOUR_MS)
  await fillField('Notes', 'Owner rang: sound today.')
  expect(screen.getByText('Edited later')).toBeOnTheScreen()
})

test('a late write-up keeps startedAt and names both days', async () => {
  const { getVisit } = await renderVisit()
  await press(/Date of work/)
  await press('11 January 2027')

  expect(screen.getByText('Done Monday, written up Tuesday 09:00')).toBeOnTheScreen()
  expect(getVisit()).toMatchObject({ startedAt: DEFAULT_TIME, workPerformedOn: '2027-01-11' })
})

test('a visit is deleted only after confirmation', async () => {
  const { getVisit } = await renderVisit()
  await press('Delete visit')
  expect(getVisit().deletedAt).toBeNull()
  await press('Delete visit')
  expect(getVisit().deletedAt).toBe(DEFAULT_TIME)
})

test('another farrier’s visit names its author and has no control that changes it', async () => {
  await renderVisit(buildTeammateOptions({ notes: 'Stood well' }))

  expect(screen.getByText('Owen Price’s visit. Only they can change it.')).toBeOnTheScreen()
  expect(screen.getByText('Stood well')).toBeOnTheScreen()
  expect(screen.queryAllByRole('checkbox')).toEqual([])
  expect(screen.queryAllByRole('button', { name: /End visit|Photo|Delete|Date of work|Add tag/ })).toEqual([])
})

test('another farrier’s notes update when they sync', async () => {
  const { dispatch, getVisit, server } = await renderVisit(buildTeammateOptions({ notes: 'Stood well' }))
  const fieldVersions = { notes: { time: DEFAULT_TIME + 1, deviceId: 'their-phone' } }
  server.putRecord('visits', { ...getVisit(), notes: 'Stood well, then fidgeted', fieldVersions })
  await flushUpdates(() => dispatch(syncNow()))
  expect(screen.getByText('Stood well, then fidgeted')).toBeOnTheScreen()
})

test('a teammate’s visit to their own horse cannot be shared', async () => {
  await renderVisit(buildTeammateOptions({ endedAt: DEFAULT_TIME }))
  expect(screen.getByRole('button', { name: 'Edit history' })).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: /^Share/ })).toEqual([])
})

test('another farrier’s custom condition reads with the label on the visit', async () => {
  await renderVisit(buildTeammateOptions({ conditionIds: ['theirs'], conditionLabels: { theirs: 'Keratoma' } }))
  expect(screen.getByText('Keratoma')).toBeOnTheScreen()
})

test('a deleted visit says that it is not here', async () => {
  await renderVisit({ visit: { deletedAt: DEFAULT_TIME } })
  expect(await findHeading('This visit isn’t here')).toBeOnTheScreen()
})
