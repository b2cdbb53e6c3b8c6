import { screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { buildClient } from '../../support/record-builders.js'
import { fillField, findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

const records = { clients: [buildClient()] }

afterEach(() => jest.restoreAllMocks())

// Returns a function that presses Back and resolves to whether the app handled it.
function simulateAndroid () {
  const listeners = new Set()
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })

  return async function pressHardwareBack () {
    let isHandled
    await flushUpdates(() => { isHandled = [...listeners].some((listener) => listener()) })
    return isHandled
  }
}

function swipeFromEdge (translationX = 600) {
  const events = [{ translationX: 0 }, { translationX }, { translationX, velocityX: 0 }]
  return flushUpdates(() => fireGestureHandler(getByGestureTestId('edge-swipe'), events))
}

test('hides a covered page from screen readers', async () => {
  await renderApp({ path: '/clients', records })

  await press(/Sarah Whitlock/)

  await findHeading('Sarah Whitlock')
  expect(screen.queryByRole('heading', { name: 'Clients' })).toBeNull()
})

test('a tab keeps its state while another tab is shown', async () => {
  await renderApp({ path: '/clients', records })
  await fillField('Name, horse or yard', 'sar')

  await press('Settings', 'tab')
  await press('Clients', 'tab')

  expect(screen.getByLabelText('Name, horse or yard')).toHaveDisplayValue('sar')
})

test('an unknown path leads back to Today', async () => {
  await renderApp({ path: '/unknown' })

  await press('Go back')

  expect(await findHeading('Today')).toBeOnTheScreen()
})

test('a short edge swipe leaves the page open', async () => {
  await renderApp({ path: '/clients/new' })

  await swipeFromEdge(40)

  expect(await findHeading('New client')).toBeOnTheScreen()
})

test('Android Back returns from another tab to Today', async () => {
  const pressHardwareBack = simulateAndroid()
  await renderApp({ path: '/settings' })

  await pressHardwareBack()

  expect(await findHeading('Today')).toBeOnTheScreen()
})

test('Android Back on Today is left to the system', async () => {
  const pressHardwareBack = simulateAndroid()
  await renderApp()

  expect(await pressHardwareBack()).toBe(false)
})

describe.each([
  ['the header button', () => () => press('Close')],
  ['the edge swipe', () => swipeFromEdge],
  ['Android Back', simulateAndroid]
])('%s', (description, createGoBack) => {
  test('closes an unchanged form', async () => {
    const goBack = createGoBack()
    await renderApp({ path: '/clients/new' })

    await goBack()

    expect(await findHeading('Today')).toBeOnTheScreen()
  })

  test('asks before closing a changed form', async () => {
    const goBack = createGoBack()
    await renderApp({ path: '/clients/new' })
    await fillField('Name', 'Hannah')

    await goBack()
    await press('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hannah')
  })
})

test('Discard closes a changed form', async () => {
  await renderApp({ path: '/clients/new' })
  await fillField('Name', 'Hannah')

  await press('Close')
  await press('Discard')

  expect(await findHeading('Today')).toBeOnTheScreen()
})

describe('a page that throws while rendering', () => {
  async function renderBrokenPage () {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const { services } = await renderApp({ path: '/clients', records })
    const brokenCall = jest.spyOn(services.appState, 'subscribe').mockImplementation(() => {
      throw new Error('Simulated failure')
    })
    await press(/Sarah Whitlock/)
    await findHeading('This screen didn’t open')
    brokenCall.mockRestore()
  }

  test('leaves the pages under it working', async () => {
    await renderBrokenPage()

    await press('Back')

    expect(await screen.findByRole('button', { name: /Sarah Whitlock/ })).toBeOnTheScreen()
  })

  test('opens on Try again', async () => {
    await renderBrokenPage()

    await press('Try again')

    expect(await findHeading('Sarah Whitlock')).toBeOnTheScreen()
  })
})
