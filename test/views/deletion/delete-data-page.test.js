import { screen } from '@testing-library/react-native'

import { PATHS } from '#views/paths.js'

import { createCodedError } from '../../support/memory-server.js'
import { buildTeam } from '../../support/record-builders.js'
import { fillField, findHeading, press, renderApp } from '../../support/render-app.js'

async function renderPage (options) {
  const requestDeletion = jest.fn()
  await renderApp({ path: PATHS.deleteData, functionHandlers: { requestDeletion }, ...options })
  return requestDeletion
}

async function submit (confirmation) {
  await fillField('Type DELETE to confirm', confirmation)
  await press('Delete everything')
}

test('sends nothing until DELETE is typed', async () => {
  const requestDeletion = await renderPage()

  await submit('yes')

  expect(await screen.findByText('Type DELETE to confirm.')).toBeOnTheScreen()
  expect(requestDeletion).not.toHaveBeenCalled()
})

test('confirms the deletion on the sign-in screen', async () => {
  await renderPage()

  await submit('DELETE')

  expect(await screen.findByText('Your account is closed and your data is being deleted.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toBeOnTheScreen()
})

test('a failure says that the phone is untouched', async () => {
  const requestDeletion = await renderPage()
  requestDeletion.mockRejectedValue(createCodedError('unavailable', 'Clinch couldn’t be reached.'))

  await submit('DELETE')

  expect(await screen.findByText(/couldn’t be reached\. Nothing has been removed from this phone/)).toBeOnTheScreen()
})

test('is disabled without signal', async () => {
  await renderPage({ isOnline: false })

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled()
})

test('tells an owner that the team closes and that visits to teammates’ horses go', async () => {
  await renderPage({ team: buildTeam() })

  expect(screen.getByText('Reed Farriers closes for everyone. Visits you made to teammates’ horses go too.'))
    .toBeOnTheScreen()
})

test('offers Export all', async () => {
  await renderPage()

  await press('Export all')

  expect(await findHeading(/Export/)).toBeOnTheScreen()
})
