import { screen } from '@testing-library/react-native'

import { createClient } from '#core/clients/commands.js'

import { createCodedError } from '../../support/memory-server.js'
import { buildClient } from '../../support/record-builders.js'
import { findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

const addClient = ({ dispatch }) => flushUpdates(() => dispatch(createClient({ name: 'Hannah Pryce' })))

async function renderWithRefusedClient () {
  const app = await renderApp()
  const refusal = jest.spyOn(app.services.remoteDatabase, 'runTransaction')
    .mockRejectedValue(createCodedError('permission-denied', 'Refused'))
  await addClient(app)
  await press('1 failed')
  return refusal
}

test('the badge says Backed up when nothing is unsent', async () => {
  await renderApp({ records: { clients: [buildClient()] } })

  await press('Backed up')

  expect(await findHeading('All backed up')).toBeOnTheScreen()
})

test('the badge counts unsent work and opens its list', async () => {
  await addClient(await renderApp({ isOnline: false }))

  await press('1 to send')

  expect(await screen.findByRole('button', { name: /Hannah Pryce/ })).toHaveTextContent(/Client.*Waiting/)
})

test('the list empties when the signal returns', async () => {
  const app = await renderApp({ path: '/sync', isOnline: false })
  await addClient(app)

  await flushUpdates(() => app.services.network.set({ isOnline: true }))

  expect(await findHeading('All backed up')).toBeOnTheScreen()
})

test('refused work shows its reason', async () => {
  await renderWithRefusedClient()

  expect(await screen.findByRole('button', { name: /Hannah Pryce/ })).toHaveTextContent(/safe on this phone/)
})

test('refused work can be exported', async () => {
  await renderWithRefusedClient()

  await press('Export unsent work')

  expect(await findHeading(/^Export all/)).toBeOnTheScreen()
})

test('Try now sends refused work again', async () => {
  const refusal = await renderWithRefusedClient()
  refusal.mockRestore()

  await press('Try now')

  expect(await findHeading('All backed up')).toBeOnTheScreen()
})
