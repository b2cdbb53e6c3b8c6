import { screen } from '@testing-library/react-native'

import { editHorse } from '#core/horses/commands.js'
import { selectHorseById, selectHorses, selectHorseVisits } from '#core/records/selectors.js'

import { buildClient, buildHorse, buildTeam, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { fillField, findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

const clients = [buildClient(), buildClient({ id: 'client-2', name: 'Tom Ashby' })]

function renderNewForm (query = '?clientId=client-1') {
  return renderApp({ path: `/horses/new${query}`, records: { clients } })
}

function renderEditForm ({ horse = buildHorse(), visits = [], ...options } = {}) {
  return renderApp({ path: '/horses/horse-1/edit', records: { clients, horses: [horse], visits }, ...options })
}

test('saves a new horse with its age, cycle and handling notes', async () => {
  const { select } = await renderNewForm()

  await fillField('Name', 'Biscuit')
  await fillField('Age', '14')
  await fillField('Due every', '5')
  await fillField('Handling notes', 'Leans on the left hind.')
  await press('Save horse')

  await findHeading('Biscuit')
  expect(select(selectHorses)).toMatchObject([{ age: 14, cycleWeeks: 5, handlingNotes: 'Leans on the left hind.' }])
})

test.each([
  ['Age', '51', 'Enter a whole number from 0 to 50.'],
  ['Age', '3.5', 'Enter a whole number from 0 to 50.'],
  ['Due every', '17', 'Enter a whole number from 1 to 16.'],
  ['Name', '', 'Enter the horse’s name.']
])('refuses %s "%s" and keeps the text', async (label, text, expectedMessage) => {
  await renderEditForm()

  await fillField(label, text)
  await press('Save horse')

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage)
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
})

test('asks for a client when saved without one', async () => {
  await renderNewForm('')

  await fillField('Name', 'Biscuit')
  await press('Save horse')

  expect(await findHeading('Whose horse?')).toBeOnTheScreen()
})

test('adds a client from the picker without losing the form', async () => {
  await renderNewForm('')
  await fillField('Name', 'Biscuit')

  await press('Client: Choose a client')
  await fillField('Client’s name', 'Jo Whitaker')
  await press('Add as a new client')

  expect(await screen.findByRole('button', { name: 'Client: Jo Whitaker' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biscuit')
})

test('moves a horse to another client', async () => {
  const { select } = await renderEditForm()

  await press('Client: Sarah Whitlock')
  await press(/Tom Ashby/, 'radio')
  await press('Save horse')

  await findHeading('Today')
  expect(select(selectHorseById, 'horse-1').clientId).toBe('client-2')
})

test('shows the age advanced since it was recorded', async () => {
  await renderEditForm({ horse: buildHorse({ age: 10, ageRecordedAt: Date.parse('2024-06-01') }) })

  expect(screen.getByLabelText('Age')).toHaveDisplayValue('12')
})

test('saves a tag', async () => {
  const { select } = await renderEditForm()

  await press('Add tag')
  await fillField('Tag', ' Remedial ')
  await press('Add')
  await press('Save horse')

  await findHeading('Today')
  expect(select(selectHorseById, 'horse-1').tags).toEqual(['remedial'])
})

test('saves the removal of the last tag', async () => {
  const { select } = await renderEditForm({ horse: buildHorse({ tags: ['front'] }) })

  await press('Remove tag front')
  await press('Save horse')

  await findHeading('Today')
  expect(select(selectHorseById, 'horse-1').tags).toEqual([])
})

test('keeps tags that changed elsewhere while the form was open', async () => {
  const horse = buildHorse({ tags: ['front'] })
  const { dispatch, select } = await renderEditForm({ horse })
  await flushUpdates(() => dispatch(editHorse({ horse, changes: { tags: ['hind'] } })))

  await fillField('Breed', 'Cob')
  await press('Save horse')

  await findHeading('Today')
  expect(select(selectHorseById, 'horse-1')).toMatchObject({ breed: 'Cob', tags: ['hind'] })
})

test('saves the last shod date', async () => {
  const { select } = await renderEditForm()

  await press('Last shod: Choose a date')
  await press('4 January 2027')
  await press('Save horse')

  await findHeading('Today')
  expect(select(selectHorseById, 'horse-1').lastShodOn).toBe('2027-01-04')
})

test('hides Last shod once the horse has a visit', async () => {
  await renderEditForm({ visits: [buildVisit({ workType: 'trim' })] })

  await findHeading('Edit horse')
  expect(screen.queryByText('Last shod')).toBeNull()
})

test('starts a visit after saving when opened from Pick horse', async () => {
  const { select } = await renderNewForm('?clientId=client-1&then=visit')

  await fillField('Name', 'Biscuit')
  await press('Save and start visit')

  await findHeading('Biscuit')
  expect(select(selectHorseVisits, select(selectHorses)[0].id)).toHaveLength(1)
})

test('archives a horse', async () => {
  const { select } = await renderEditForm()

  await press('Archived', 'switch')

  await screen.findByRole('switch', { name: 'Archived', checked: true })
  expect(select(selectHorseById, 'horse-1').archivedAt).toBe(DEFAULT_TIME)
})

test('deletes a horse after confirmation', async () => {
  const { select } = await renderEditForm()

  await press('Delete horse')
  await press('Delete')

  await screen.findByText('Bramble deleted')
  expect(select(selectHorses)).toEqual([])
})

test('offers no form for a teammate’s horse', async () => {
  const horse = buildHorse({ ownerId: 'user-2', teamId: 'team-1' })
  await renderEditForm({ horse, team: buildTeam({ sharedHorseIds: [horse.id] }) })

  expect(await findHeading('This horse isn’t here')).toBeOnTheScreen()
})
