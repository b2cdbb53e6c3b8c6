import { render, screen, waitFor } from '@testing-library/react-native'
import { createRef } from 'react'
import { useCameraDevice, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera'

import { CameraView } from '#services/native/camera-view.js'
import { toPath } from '#services/native/file-uri.js'
import * as files from '#services/native/files.js'

import { removeAllFiles } from './support/fake-fs.js'

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fake-fs.js'))
jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }))
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn()
}))

const videoUri = files.getTemporaryUri('recording.mp4')
const ref = createRef()

let recorder, videoOutput, listeners

function renderCamera ({ device, ...props } = {}) {
  useCameraDevice.mockReturnValue({ hasTorch: true, maxZoom: 100, supportedFPSRanges: [{ max: 240 }], ...device })
  const { onReady, onError } = listeners
  render(<CameraView ref={ref} mode='video' isActive onReady={onReady} onError={onError} {...props} />)
  return screen.root.props
}

async function startRecording () {
  await ref.current.startRecording({ maxDurationMs: 180000, ...listeners })
  const [finishRecording, failRecording] = recorder.startRecording.mock.lastCall ?? []
  return { finishRecording, failRecording }
}

beforeEach(() => {
  jest.useFakeTimers()
  listeners = { onReady: jest.fn(), onError: jest.fn(), onFinished: jest.fn() }
  recorder = {
    filePath: toPath(videoUri),
    isRecording: true,
    recordedDuration: 0,
    startRecording: jest.fn(),
    stopRecording: jest.fn()
  }
  videoOutput = {
    getSupportedVideoCodecs: () => ['h265', 'h264'],
    setOutputSettings: jest.fn(),
    createRecorder: jest.fn(async () => recorder)
  }
  useVideoOutput.mockReturnValue(videoOutput)
})
afterEach(removeAllFiles)

test.each([
  ['video', 240, 60], ['video', 30, 30], ['slowMotion', 120, 120], ['slowMotion', 960, 240]
])('in %s mode on a %d fps camera requests %d fps', (mode, max, fps) => {
  const camera = renderCamera({ mode, device: { supportedFPSRanges: [{ max }] } })

  expect(camera.constraints).toEqual([{ fps }])
})

test('reports the frame rate that the session selected', () => {
  const camera = renderCamera({ device: { supportedFPSRanges: [{ max: 60 }] } })

  camera.onSessionConfigSelected({ selectedFPS: 50 })
  camera.onConfigured()
  camera.onStarted()

  expect(listeners.onReady.mock.calls).toEqual([[{ hasTorch: true, hasSlowMotion: false, maxZoom: 8, frameRate: 50 }]])
})

test('sets no torch mode on a camera without a torch', () => {
  expect(renderCamera({ isTorchOn: false, device: { hasTorch: false } }).torchMode).toBeUndefined()
})

test('reports a session error', () => {
  const error = new Error('Camera is in use')

  renderCamera().onError(error)

  expect(listeners.onError).toHaveBeenCalledWith(error)
})

test('ignores a zoom change that a newer one replaced', () => {
  renderCamera().onError(new Error('CameraControl$OperationCanceledException: There is a new zoomRatio being set'))

  expect(listeners.onError).not.toHaveBeenCalled()
})

test('rejects a failed photo', async () => {
  usePhotoOutput.mockReturnValue({ capturePhotoToFile: () => Promise.reject(new Error('Capture failed')) })
  renderCamera({ mode: 'photo' })

  await expect(ref.current.takePhoto()).rejects.toThrow('Capture failed')
})

describe('recording', () => {
  test('uses H.264 where the camera offers it', async () => {
    renderCamera()

    await startRecording()

    expect(videoOutput.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' })
  })

  test('finishes at the cap', async () => {
    renderCamera()
    const { finishRecording } = await startRecording()

    finishRecording(recorder.filePath, 'max-duration-reached')

    expect(videoOutput.createRecorder).toHaveBeenCalledWith({ maxDuration: 180 })
    expect(listeners.onFinished).toHaveBeenCalledWith({ uri: videoUri, durationMs: 180000, frameRate: 30 })
  })

  test('keeps the frames written before a recording error', async () => {
    renderCamera()
    const { failRecording } = await startRecording()
    await files.writeText(videoUri, 'frames')
    for (const recordedDuration of [20, NaN]) {
      recorder.recordedDuration = recordedDuration
      jest.advanceTimersByTime(500)
    }

    await failRecording(new Error('Recording Stopped'))

    expect(listeners.onFinished).toHaveBeenCalledWith({ uri: videoUri, durationMs: 20000, frameRate: 30 })
    expect(listeners.onError).not.toHaveBeenCalled()
  })

  test('reports a recording error that left no file', async () => {
    const error = new Error('Cannot Record')
    renderCamera()
    const { failRecording } = await startRecording()

    await failRecording(error)

    expect(listeners.onError).toHaveBeenCalledWith(error)
    expect(listeners.onFinished).not.toHaveBeenCalled()
  })

  test('reports a recorder that cannot be created', async () => {
    const error = new Error('VideoOutput is not yet connected')
    videoOutput.createRecorder.mockRejectedValue(error)
    renderCamera()

    await startRecording()

    expect(listeners.onError).toHaveBeenCalledWith(error)
  })

  test('stops when the session is interrupted', async () => {
    const camera = renderCamera()
    await startRecording()

    await camera.onInterruptionStarted('audio-device-in-use-by-another-client')

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1)
  })

  test('stops when the view unmounts', async () => {
    renderCamera()
    await startRecording()

    screen.unmount()

    await waitFor(() => expect(recorder.stopRecording).toHaveBeenCalledTimes(1))
  })

  test('does not stop a recording that has ended', async () => {
    renderCamera()
    const { finishRecording } = await startRecording()
    finishRecording(recorder.filePath, 'stopped')

    await ref.current.stopRecording()

    expect(recorder.stopRecording).not.toHaveBeenCalled()
  })
})
