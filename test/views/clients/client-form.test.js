import { screen } from '@testing-library/react-native'

import { editClient } from '#core/clients/commands.js'
import { selectClients, selectHorses } from '#core/records/selectors.js'

import { buildClient, buildHorse } from '../../support/record-builders.js'
import { fillField, findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

const records = { clients: [buildClient()], horses: [buildHorse()] }
const renderEditForm = () => renderApp({ path: '/clients/client-1/edit', records })

test('saves a new client and opens their page', async () => {
  const { select } = await renderApp({ path: '/clients/new' })

  await fillField('Name', '  Hannah Pryce ')
  await fillField('Yard', 'Oak Farm')
  await press('Save client')

  expect(await findHeading('Hannah Pryce')).toBeOnTheScreen()
  expect(select(selectClients)).toMatchObject([{ name: 'Hannah Pryce', location: 'Oak Farm', phone: null }])
})

test.each([
  ['an empty name', 'Name', ' ', 'Enter the client’s name.'],
  ['an 81-character name', 'Name', 'a'.repeat(81), 'Keep this to 80 characters or fewer.'],
  ['a malformed email', 'Email', 'hannah@', 'Enter an email address like name@example.com.']
])('refuses %s and keeps the text', async (description, label, text, expectedMessage) => {
  await renderEditForm()

  await fillField(label, text)
  await press('Save client')

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage)
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
})

test('shows a failed write and keeps the form', async () => {
  const { services } = await renderApp({ path: '/clients/new' })
  services.openDatabase('clinch-user-1').writeError = new Error('Disk full')

  await fillField('Name', 'Hannah Pryce')
  await press('Save client')

  expect(await screen.findByRole('alert')).toHaveTextContent(/saved/)
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hannah Pryce')
})

test('keeps a field that changed elsewhere while the form was open', async () => {
  const { dispatch, select } = await renderEditForm()
  await flushUpdates(() => dispatch(editClient({ client: buildClient(), changes: { phone: '07700 900123' } })))

  await fillField('Yard', 'Oak Farm')
  await press('Save client')

  await findHeading('Today')
  expect(select(selectClients)).toMatchObject([{ location: 'Oak Farm', phone: '07700 900123' }])
})

test('continues to the horse form when opened from Pick horse', async () => {
  await renderApp({ path: '/clients/new?then=visit' })

  await fillField('Name', 'Hannah Pryce')
  await press('Save client')

  expect(await screen.findByRole('button', { name: 'Client: Hannah Pryce' })).toBeOnTheScreen()
})

test('disables deletion until DELETE is typed', async () => {
  await renderEditForm()

  await press('Delete client')
  await fillField('Type DELETE to confirm', 'DEL')

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
})

async function deleteClientInForm () {
  await press('Delete client')
  await fillField('Type DELETE to confirm', 'DELETE')
  await press('Delete')
  await findHeading('Clients')
}

test('deletes the client and their horses after DELETE is typed', async () => {
  const { select } = await renderEditForm()

  await deleteClientInForm()

  expect([...select(selectClients), ...select(selectHorses)]).toEqual([])
})

test('Undo restores a deleted client', async () => {
  await renderEditForm()
  await deleteClientInForm()

  await press('Undo')

  expect(await screen.findByRole('button', { name: /Sarah Whitlock/ })).toHaveTextContent(/1 horse/)
})
