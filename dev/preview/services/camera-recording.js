// Records the stand-in camera's canvas as an MP4, until it is stopped, interrupted or reaches maxDurationMs.

import { startMediaRecorder, stopTracks } from './media-elements.js'

export const FRAME_RATE = 30

// Returns the function that stops the recording.
export async function startCameraRecording ({ canvas, hasAudio, controls, fileCache }, options) {
  const { maxDurationMs, onFinished, onError } = options
  const audioTracks = hasAudio ? (await navigator.mediaDevices.getUserMedia({ audio: true })).getTracks() : []
  const stream = new MediaStream([...canvas.captureStream(FRAME_RATE).getTracks(), ...audioTracks])
  const { recorder, blobPromise } = startMediaRecorder(stream, 'video/mp4')
  const startedAt = performance.now()

  const stopRecording = () => recorder.stop()
  const timeoutId = setTimeout(stopRecording, maxDurationMs)
  const unsubscribe = controls.onInterruption(stopRecording)

  async function saveRecording (blob) {
    const durationMs = Math.min(maxDurationMs, Math.round(performance.now() - startedAt))
    clearTimeout(timeoutId)
    unsubscribe()
    stopTracks(stream)
    return { uri: await fileCache.writeTemporaryBlob(blob, 'mp4'), durationMs, frameRate: FRAME_RATE }
  }

  blobPromise.then(saveRecording).then(onFinished, onError)
  return stopRecording
}
