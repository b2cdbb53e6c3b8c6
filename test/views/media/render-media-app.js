// Renders the app over stand-ins for the camera, players, recorder and permissions, which a test can drive.

import { useEffect, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'

import { selectVisitMedia } from '#core/records/selectors.js'

import { createMediaServices, writeTemporaryFile } from '../../support/media-fixtures.js'
import { renderApp } from '../../support/render-app.js'

export const VISIT_PATH = '/horses/horse-1/visits/visit-1'

const CAPABILITIES = { hasTorch: true, hasSlowMotion: true, maxZoom: 4, frameRate: 60 }

// Its props can be read from the view with testID 'camera'.
function createCameraView (services, focusCamera) {
  return function CameraView ({ ref, ...props }) {
    const recordingRef = useRef(null)

    async function stopRecording () {
      const recording = recordingRef.current
      recordingRef.current = null
      recording?.onFinished({ uri: await writeTemporaryFile(services, 'video'), durationMs: 5000, frameRate: 60 })
    }

    useEffect(() => {
      if (!props.isActive) return
      props.onReady(CAPABILITIES)
      return () => { stopRecording() }
    }, [props.isActive])

    useImperativeHandle(ref, () => ({
      takePhoto: async () => ({ uri: await writeTemporaryFile(services, '3024x4032') }),
      startRecording: async (options) => { recordingRef.current = options },
      stopRecording,
      focus: focusCamera
    }))

    return <View testID='camera' {...props} />
  }
}

// Its props can be read from the view with testID 'player'. Its time moves only on a seek.
function createVideoView (seekTimesByUri) {
  return function VideoView ({ ref, ...props }) {
    useEffect(() => { props.onLoad?.({}) }, [])
    useImperativeHandle(ref, () => ({
      getTime: async () => seekTimesByUri.get(props.uri),
      seek: async (timeMs) => { seekTimesByUri.set(props.uri, timeMs) }
    }))
    return <View testID='player' {...props} />
  }
}

function createAudioRecorder (services) {
  let listeners
  let durationMs = 1
  return {
    start: jest.fn(async (nextListeners) => { listeners = nextListeners }),
    pause: jest.fn(),
    resume: jest.fn(),
    stop: jest.fn(async () => ({ uri: await writeTemporaryFile(services, 'audio'), durationMs })),
    advanceTo (timeMs) {
      durationMs = timeMs
      listeners.onProgress({ durationMs, level: 0.5 })
    },
    interrupt: () => listeners.onInterrupted()
  }
}

// `denied` lists refused permissions; setUp(services) runs before the launch. Other options go to createMediaServices.
export async function renderMediaApp ({ path = VISIT_PATH, denied = [], setUp, ...options } = {}) {
  const services = await createMediaServices(options)
  const seekTimesByUri = new Map()
  const focusCamera = jest.fn()
  Object.assign(services, {
    CameraView: createCameraView(services, focusCamera),
    VideoView: createVideoView(seekTimesByUri),
    audioRecorder: createAudioRecorder(services),
    permissions: { request: async (name) => denied.includes(name) ? 'denied' : 'granted', openSettings: jest.fn() },
    shareSheet: { shareFile: jest.fn() }
  })
  setUp?.(services)
  const app = await renderApp({ path, services })
  return {
    ...app,
    focusCamera,
    listMedia: () => app.select(selectVisitMedia, 'visit-1'),
    listSeekTimes: () => [...seekTimesByUri.values()]
  }
}
