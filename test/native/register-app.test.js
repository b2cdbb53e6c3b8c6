import { AppRegistry } from 'react-native'

import { createAppStore } from '#core/store.js'

import { registerApp } from '../../src/register-app.js'

jest.mock('#core/store.js', () => ({ createAppStore: jest.fn(() => ({})) }))
jest.mock('#services/firebase/create-firebase-services.js', () => ({ createFirebaseServices: () => ({}) }))
jest.mock('#services/native/create-native-services.js', () => ({ createNativeServices: () => ({}) }))
jest.mock('../../src/app.js', () => ({ App: () => null }))

test('gives every mount of the root the same store', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation()
  registerApp({})
  const [, getRoot] = registerComponent.mock.lastCall

  const elements = [getRoot()(), getRoot()()]

  expect(createAppStore).toHaveBeenCalledTimes(1)
  for (const element of elements) expect(element.props.store).toBe(createAppStore.mock.results[0].value)
})
