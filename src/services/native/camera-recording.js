// One video recording. It ends with exactly one call of onFinished or onError.

import { toFileUri } from './file-uri.js'
import { getSize } from './files.js'

const DURATION_POLL_INTERVAL_MS = 100

// Returns the function that stops the recording, or does nothing once it has ended.
export async function startCameraRecording ({ videoOutput, frameRate, maxDurationMs, onFinished, onError }) {
  // iOS defaults to HEVC, which many of the browsers that open a share cannot play. Android lists no codecs.
  if (videoOutput.getSupportedVideoCodecs().includes('h264')) await videoOutput.setOutputSettings({ codec: 'h264' })

  const recorder = await videoOutput.createRecorder({ maxDuration: maxDurationMs / 1000 })
  const uri = toFileUri(recorder.filePath)
  let durationMs = 1
  let hasEnded = false
  let intervalId

  // recordedDuration is reset when the recording ends, to NaN on iOS.
  function updateDuration () {
    durationMs = Math.max(durationMs, Math.round(recorder.recordedDuration * 1000) || 0)
  }

  function endRecording () {
    hasEnded = true
    clearInterval(intervalId)
  }

  function finishRecording (filePath, reason) {
    endRecording()
    onFinished({ uri, frameRate, durationMs: reason === 'max-duration-reached' ? maxDurationMs : durationMs })
  }

  // A call, a lock or a full disk is reported as an error, although the frames recorded so far are in the file.
  async function recoverRecording (error) {
    endRecording()
    const byteSize = await getSize(uri).catch(() => 0)
    if (byteSize > 0) finishRecording()
    else onError(error)
  }

  await recorder.startRecording(finishRecording, recoverRecording)
  if (!hasEnded) intervalId = setInterval(updateDuration, DURATION_POLL_INTERVAL_MS)

  return async function stopRecording () {
    if (hasEnded || !recorder.isRecording) return
    updateDuration()
    await recorder.stopRecording()
  }
}
