// The back camera. It is given no location, so its files hold none.

import { useKeepAwake } from '@sayem314/react-native-keep-awake'
import { useEffect, useImperativeHandle, useRef } from 'react'
import {
  Camera, CommonResolutions, useCameraDevice, usePhotoOutput, useVideoOutput
} from 'react-native-vision-camera'

import { startCameraRecording } from './camera-recording.js'
import { toFileUri } from './file-uri.js'

const DEFAULT_FRAME_RATE = 30
const MAX_FRAME_RATES = { video: 60, slowMotion: 240 }
const MAX_ZOOM = 8

// Phones reach 240 frames a second in H.264 only at 720p.
const SLOW_MOTION_OUTPUT = { targetResolution: CommonResolutions.HD_16_9, targetBitRate: 24e6 }
const VIDEO_OUTPUT = { targetResolution: CommonResolutions.FHD_16_9, targetBitRate: 12e6 }

export function CameraView ({ ref, style, mode, zoom = 1, isTorchOn, hasAudio, isActive, onReady, onError }) {
  // The screen's automatic lock would end a recording.
  useKeepAwake()

  const device = useCameraDevice('back')
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' })
  const videoOutput = useVideoOutput({
    ...(mode === 'slowMotion' ? SLOW_MOTION_OUTPUT : VIDEO_OUTPUT),
    fileType: 'mp4',
    enableAudio: Boolean(hasAudio)
  })
  const cameraRef = useRef(null)
  const isRunningRef = useRef(false)
  const frameRateRef = useRef(DEFAULT_FRAME_RATE)
  const recordingRef = useRef(null)

  const { maxFrameRate, hasTorch, maxZoom } = getDeviceLimits(device)

  function reportReady () {
    if (!device || !isRunningRef.current) return
    const hasSlowMotion = maxFrameRate > MAX_FRAME_RATES.video
    onReady?.({ hasTorch, hasSlowMotion, maxZoom, frameRate: frameRateRef.current })
  }

  function handleStarted () {
    isRunningRef.current = true
    reportReady()
  }

  function handleError (error) {
    // Android rejects a zoom or torch change that a newer one replaces, or that arrives while the camera is closed.
    if (!error.message.includes('OperationCanceledException')) onError?.(error)
  }

  async function stopRecording () {
    const stop = await recordingRef.current
    await stop?.()
  }

  const interruptRecording = () => stopRecording().catch(handleError)

  useEffect(() => () => { interruptRecording() }, [isActive])

  useImperativeHandle(ref, () => ({
    async takePhoto () {
      // The shutter sound can startle a horse.
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off', enableShutterSound: false }, {})
      return { uri: toFileUri(filePath) }
    },
    // The point is in the view's coordinates. A newer tap or a fixed-focus lens rejects, and neither needs handling.
    async focus ({ x, y }) {
      await Promise.allSettled([cameraRef.current.focusTo({ x, y })])
    },
    async startRecording (options) {
      recordingRef.current = startCameraRecording({ ...options, videoOutput, frameRate: frameRateRef.current })
        .catch((error) => { options.onError(error) })
      await recordingRef.current
    },
    stopRecording
  }))

  return (
    <Camera
      ref={cameraRef}
      style={style}
      // Until a device is found, the position makes the session report a phone that has no back camera.
      device={device ?? 'back'}
      isActive={isActive}
      outputs={[mode === 'photo' ? photoOutput : videoOutput]}
      constraints={mode === 'photo' ? [] : [{ fps: Math.min(maxFrameRate, MAX_FRAME_RATES[mode]) }]}
      zoom={Math.min(zoom, maxZoom)}
      torchMode={getTorchMode({ hasTorch, isTorchOn })}
      onSessionConfigSelected={(config) => { frameRateRef.current = config.selectedFPS ?? DEFAULT_FRAME_RATE }}
      onConfigured={reportReady}
      onStarted={handleStarted}
      onStopped={() => { isRunningRef.current = false }}
      onInterruptionStarted={interruptRecording}
      onError={handleError}
    />
  )
}

function getDeviceLimits (device) {
  if (!device) return { maxFrameRate: DEFAULT_FRAME_RATE, hasTorch: false, maxZoom: 1 }
  return {
    maxFrameRate: Math.max(DEFAULT_FRAME_RATE, ...device.supportedFPSRanges.map((range) => range.max)),
    hasTorch: device.hasTorch,
    maxZoom: Math.min(device.maxZoom, MAX_ZOOM)
  }
}

// Android rejects even 'off' when the camera has no torch.
function getTorchMode ({ hasTorch, isTorchOn }) {
  if (!hasTorch) return undefined
  return isTorchOn ? 'on' : 'off'
}
