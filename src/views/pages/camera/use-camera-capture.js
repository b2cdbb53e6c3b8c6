// The shutter's work. Saving runs in the background, so the next shot need not wait and leaving loses nothing.

import { useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { saveCapture } from '#core/media/capture-commands.js'
import { MAX_VIDEO_DURATION_MS } from '#shared/limits.js'
import { useServices } from '#views/hooks/use-services.js'
import { useToast } from '#views/hooks/use-toast.js'

const PHOTO_FIELDS = { kind: 'photo', captureSource: 'camera', contentType: 'image/jpeg' }
const VIDEO_FIELDS = { kind: 'video', captureSource: 'camera', contentType: 'video/mp4' }

export function useCameraCapture ({ visit, cameraRef, mode, labels, hasAudio, checkAccess }) {
  const dispatch = useDispatch()
  const showToast = useToast()
  const { clock } = useServices()
  const isBusyRef = useRef(false)
  const [photoCount, setPhotoCount] = useState(0)
  const [recordingStartedAt, setRecordingStartedAt] = useState(null)

  function reportFailure (error) {
    console.warn('Capture failed:', error)
    setRecordingStartedAt(null)
    const message = mode === 'photo' ? 'The camera didn’t take that photo.' : 'The camera didn’t record that video.'
    showToast({ tone: 'error', message: `${message} Try again.` })
  }

  async function takePhoto () {
    const { uri } = await cameraRef.current.takePhoto()
    setPhotoCount((count) => count + 1)
    dispatch(saveCapture({ visit, uri, fields: { ...PHOTO_FIELDS, ...labels } }))
  }

  // onFinished also fires at the time limit, on an interruption and when the camera closes.
  async function startRecording () {
    const capturedAt = clock.now()
    setRecordingStartedAt(capturedAt)
    await cameraRef.current.startRecording({
      maxDurationMs: MAX_VIDEO_DURATION_MS,
      onError: reportFailure,
      onFinished ({ uri, durationMs, frameRate }) {
        setRecordingStartedAt(null)
        dispatch(saveCapture({ visit, uri, fields: { ...VIDEO_FIELDS, capturedAt, durationMs, frameRate, hasAudio } }))
      }
    })
  }

  async function runShutterAction () {
    if (recordingStartedAt !== null) return cameraRef.current.stopRecording()
    if (await checkAccess({ captureType: mode })) return mode === 'photo' ? takePhoto() : startRecording()
  }

  async function pressShutter () {
    if (isBusyRef.current) return
    isBusyRef.current = true
    await runShutterAction().catch(reportFailure)
    isBusyRef.current = false
  }

  return { photoCount, recordingStartedAt, pressShutter }
}
