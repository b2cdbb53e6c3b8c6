import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

import { appState } from '#services/native/app-state.js'
import { device } from '#services/native/device.js'
import { readFirebaseOptions } from '#services/native/firebase-options.js'
import { createNetwork } from '#services/native/network.js'
import { permissions } from '#services/native/permissions.js'

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }))
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }))

describe('network', () => {
  function collectStatuses (states) {
    const statuses = []
    createNetwork().subscribe((status) => statuses.push(status))
    states.forEach(NetInfo.addEventListener.mock.lastCall[0])
    return statuses
  }

  test('never runs the third-party reachability probe', () => {
    createNetwork()

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  })

  test('treats an unknown connection as online', () => {
    expect(collectStatuses([{ isConnected: null, type: 'unknown' }])).toEqual([{ isOnline: true, isWifi: false }])
  })

  test('reports only changes', () => {
    const wifiState = { isConnected: true, type: 'wifi' }

    expect(collectStatuses([wifiState, wifiState, { isConnected: false, type: 'none' }])).toEqual([
      { isOnline: true, isWifi: true },
      { isOnline: false, isWifi: false }
    ])
  })
})

describe('permissions', () => {
  test.each([
    { status: 'authorized', isAccepted: false, expected: 'granted', promptCount: 0 },
    { status: 'not-determined', isAccepted: true, expected: 'granted', promptCount: 1 },
    { status: 'not-determined', isAccepted: false, expected: 'denied', promptCount: 1 },
    { status: 'denied', isAccepted: true, expected: 'denied', promptCount: 0 },
    { status: 'restricted', isAccepted: true, expected: 'denied', promptCount: 0 }
  ])('gives $expected from $status after $promptCount prompts', async ({ status, isAccepted, ...outcome }) => {
    const requestCameraPermission = jest.fn(async () => isAccepted)
    Object.assign(VisionCamera, { cameraPermissionStatus: status, requestCameraPermission })

    expect(await permissions.request('camera')).toBe(outcome.expected)
    expect(requestCameraPermission).toHaveBeenCalledTimes(outcome.promptCount)
  })

  test('rejects an unknown permission', async () => {
    await expect(permissions.request('location')).rejects.toThrow('name=location')
  })
})

test.each([['inactive', true], ['background', false]])('app state %s has isForeground=%s', (state, isForeground) => {
  const listener = jest.fn()
  appState.subscribe(listener)

  AppState.addEventListener.mock.lastCall[1](state)

  expect(listener).toHaveBeenLastCalledWith({ isForeground })
})

test.each([
  ['en-GB', 'GB'], ['en_US', 'US'], ['zh-Hant-TW', 'TW'], ['en', null]
])('locale %s has region %s', (locale, region) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({ locale })

  expect(device.getRegion()).toBe(region)
})

describe('readFirebaseOptions', () => {
  test('maps the variables to options', () => {
    const variables = { FIREBASE_API_KEY: 'key', FIREBASE_APP_ID: 'app', FIREBASE_PROJECT_ID: 'project' }

    expect(readFirebaseOptions(variables)).toEqual({ apiKey: 'key', appId: 'app', projectId: 'project' })
  })

  test('names each missing or empty variable', () => {
    expect(() => readFirebaseOptions({ FIREBASE_API_KEY: '', FIREBASE_APP_ID: 'app' }))
      .toThrow('Missing configuration: FIREBASE_API_KEY, FIREBASE_PROJECT_ID.')
  })
})
