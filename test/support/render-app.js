// Renders the whole app on the real store and sagas, over in-memory services.

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '../../src/app.js'
import { closeStores, createSignedInServices, startStore } from './test-store.js'

configure({ asyncUtilTimeout: 10000 })
afterEach(closeStores)

// path is the first page. Pass `services`, or the options of createSignedInServices. Resolves as startStore does.
export async function renderApp ({ path, services, ...options } = {}) {
  const app = await startStore(services ?? await createSignedInServices(options))
  render(<App services={app.services} store={app.store} initialPath={path} />)
  await flushUpdates()
  return app
}

// Runs change(), then renders the store updates and effects that follow from it.
export async function flushUpdates (change = () => {}) {
  await act(async () => {
    await change()
    await new Promise((resolve) => setImmediate(resolve))
  })
}

// Presses a control on the top page or in a sheet. Of several matches it takes the last, which is the uppermost.
export async function press (name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name })
  await flushUpdates(() => { fireEvent.press(controls.at(-1)) })
}

export async function fillField (label, text) {
  const field = await screen.findByLabelText(label)
  await flushUpdates(() => { fireEvent.changeText(field, text) })
}

export function findHeading (name) {
  return screen.findByRole('heading', { name })
}
