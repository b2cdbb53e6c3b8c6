import { screen } from '@testing-library/react-native'

import { selectUser } from '#core/auth/selectors.js'
import { createClient } from '#core/clients/commands.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { DARK_COLORS } from '#shared/palette.js'

import { fillField, findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

test('Dark overrides the system’s appearance', async () => {
  await renderApp({ path: '/settings' })

  await press('Dark', 'radio')

  expect(await findHeading('Settings')).toHaveStyle({ color: DARK_COLORS.text })
})

test('saves the toe length unit', async () => {
  const { select } = await renderApp({ path: '/settings' })

  await press('inches', 'radio')

  expect(select(selectPreferences).toeLengthUnit).toBe('in')
})

test('changes the farrier’s name', async () => {
  const { select } = await renderApp({ path: '/settings' })

  await press('Account: Tom Reed')
  await fillField('Your name', 'Thomas Reed')
  await press('Save name')

  await findHeading('Settings')
  expect(select(selectUser).displayName).toBe('Thomas Reed')
})

test('signs out after confirmation', async () => {
  await renderApp({ path: '/settings' })

  await press('Sign out')
  await findHeading('Sign out?')
  await press('Sign out')

  expect(await findHeading('Sign in')).toBeOnTheScreen()
})

test('counts unsent work before signing out', async () => {
  const { dispatch } = await renderApp({ path: '/settings', isOnline: false })
  await flushUpdates(() => dispatch(createClient({ name: 'Hannah Pryce' })))

  await press('Sign out')

  expect(await screen.findByText(/^1 item hasn’t been sent yet/)).toBeOnTheScreen()
})
