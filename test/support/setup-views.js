// Replaces the native parts of the UI libraries with the mocks that they publish.

import '@shopify/flash-list/jestSetup'

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
