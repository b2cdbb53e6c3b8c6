import { screen } from '@testing-library/react-native'

import { createMemoryServices, SIGN_IN_CODE } from '../../support/memory-services.js'
import { buildClient, buildUser } from '../../support/record-builders.js'
import { fillField, findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'
import { createSignedInServices } from '../../support/test-store.js'

async function requestCode (services = createMemoryServices(), email = 'tom@example.com') {
  await renderApp({ services })
  await fillField('Email', email)
  await press('Send code')
  return services
}

async function enterCode (code = SIGN_IN_CODE) {
  await fillField('Code', code)
  await press('Sign in')
}

function createServicesWithBackup () {
  const services = createMemoryServices()
  services.server.putRecord('users', buildUser())
  services.server.putRecord('clients', buildClient())
  return services
}

test('refuses a malformed address under its field', async () => {
  await requestCode(createMemoryServices(), 'tom@')

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an email address like name@example.com.')
})

test('sends the code to the trimmed, lower-case address', async () => {
  const handleRequest = jest.fn()

  await requestCode(createMemoryServices({ functionHandlers: { requestCode: handleRequest } }), ' Tom@Example.com ')

  expect(handleRequest).toHaveBeenCalledWith({ email: 'tom@example.com' })
})

test('offers Try again with the same address when the server is unreachable', async () => {
  const services = await requestCode(createMemoryServices({ isOnline: false }))
  await flushUpdates(() => services.network.set({ isOnline: true }))

  await press('Try again')

  expect(await screen.findByText('tom@example.com')).toBeOnTheScreen()
})

test('shows a wrong code’s error', async () => {
  await requestCode()

  await enterCode('000000')

  expect(await screen.findByRole('alert')).toHaveTextContent('That code isn’t right.')
})

test('accepts a pasted code with spaces', async () => {
  await requestCode()

  await enterCode(' 123 456 ')

  expect(await findHeading('What’s your name?')).toBeOnTheScreen()
})

test('keeps the address on Change email', async () => {
  await requestCode()

  await press('Change email')

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@example.com')
})

test('offers another code after 30 seconds', async () => {
  const services = await requestCode()
  await screen.findByText('Send again in 0:30')

  services.clock.advance(30000)
  await press('Send again')

  expect(await screen.findByText('New code sent')).toBeOnTheScreen()
})

test('a first sign-in asks for a name, then shows the first-run state', async () => {
  await requestCode()
  await enterCode()

  await fillField('Your name', 'Tom Reed')
  await press('Continue')

  expect(await findHeading('Add your first client')).toBeOnTheScreen()
})

test('a new phone restores an existing account without asking for a name', async () => {
  await requestCode(createServicesWithBackup())
  await enterCode()

  await press('Clients', 'tab')

  expect(await screen.findByText('Sarah Whitlock')).toBeOnTheScreen()
})

test('a restore that loses signal can be skipped', async () => {
  const services = await requestCode(createServicesWithBackup())
  const { listChanges } = services.remoteDatabase
  services.remoteDatabase.listChanges = (...parameters) => {
    services.network.set({ isOnline: false })
    return listChanges(...parameters)
  }
  await enterCode()

  await press('Start without waiting')

  expect(await findHeading('Today')).toBeOnTheScreen()
})

test('a start-up that cannot read storage recovers on Try again', async () => {
  const services = await createSignedInServices()
  jest.spyOn(services.openDatabase('clinch-user-1'), 'getMany').mockRejectedValueOnce(new Error('Read failed'))
  await renderApp({ services })
  await findHeading('Records didn’t open')

  await press('Try again')

  expect(await findHeading('Today')).toBeOnTheScreen()
})
