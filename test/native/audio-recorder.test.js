import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { createSound } from 'react-native-nitro-sound'

import { createAudioRecorder, INTERRUPTION_TIMEOUT_MS } from '#services/native/audio-recorder.js'

import { removeAllFiles } from './support/fake-fs.js'

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fake-fs.js'))
jest.mock('@sayem314/react-native-keep-awake', () => ({
  useKeepAwake: jest.fn(), activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn()
}))
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }))

const SOUND_METHOD_NAMES = [
  'startRecorder', 'pauseRecorder', 'resumeRecorder', 'stopRecorder', 'setSubscriptionDuration',
  'addRecordBackListener', 'removeRecordBackListener'
]

let sound, recorder, listeners

function sendProgress (event) {
  sound.addRecordBackListener.mock.lastCall[0](event)
}

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers()
  sound = Object.fromEntries(SOUND_METHOD_NAMES.map((name) => [name, jest.fn()]))
  createSound.mockReturnValue(sound)
  recorder = createAudioRecorder()
  listeners = { onProgress: jest.fn(), onInterrupted: jest.fn() }
})
afterEach(removeAllFiles)

test.each([[-160, 0], [-30, 0.5], [0, 1]])('reports %d dB as level %d', async (currentMetering, level) => {
  await recorder.start(listeners)

  sendProgress({ currentPosition: 100, currentMetering })

  expect(listeners.onProgress).toHaveBeenCalledWith({ durationMs: 100, level })
})

test('returns the 20 s recorded before a call took the microphone', async () => {
  await recorder.start(listeners)
  sendProgress({ currentPosition: 20000, currentMetering: -20 })

  jest.advanceTimersByTime(INTERRUPTION_TIMEOUT_MS)

  expect(listeners.onInterrupted).toHaveBeenCalledTimes(1)
  expect(await recorder.stop()).toEqual({ uri: `file://${sound.startRecorder.mock.lastCall[0]}`, durationMs: 20000 })
})

test.each(['pause', 'stop'])('reports no interruption after %s', async (methodName) => {
  await recorder.start(listeners)

  await recorder[methodName]()
  sendProgress({ currentPosition: 100 })
  jest.advanceTimersByTime(INTERRUPTION_TIMEOUT_MS)

  expect(listeners.onInterrupted).not.toHaveBeenCalled()
})

test('can start again after a failed start', async () => {
  sound.startRecorder.mockRejectedValueOnce(new Error('Recording permission denied'))
  await expect(recorder.start(listeners)).rejects.toThrow('Recording permission denied')

  await expect(recorder.start(listeners)).resolves.toBeUndefined()
})

test('rejects a second start', async () => {
  await recorder.start(listeners)

  await expect(recorder.start(listeners)).rejects.toThrow('already in progress')
})

test('stops the native recorder once when stopped twice', async () => {
  await recorder.start(listeners)

  const results = await Promise.allSettled([recorder.stop(), recorder.stop()])

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected'])
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1)
})

test('releases the screen lock when stopping fails', async () => {
  await recorder.start(listeners)
  sound.stopRecorder.mockRejectedValue(new Error('stop failed'))

  await expect(recorder.stop()).rejects.toThrow('stop failed')
  expect(activateKeepAwake).toHaveBeenCalledTimes(1)
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
})
