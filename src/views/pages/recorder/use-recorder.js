// One recording, started on mount. Only discardRecording() loses it: the time limit, a call, leaving the app and the
// page being removed all save what was recorded.

import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { saveCapture } from '#core/media/capture-commands.js'
import { MAX_AUDIO_DURATION_MS } from '#shared/limits.js'
import { useIsForeground } from '#views/components/media/use-is-foreground.js'
import { useServices } from '#views/hooks/use-services.js'

const LEVEL_COUNT = 44

const AUDIO_FIELDS = { kind: 'audio', captureSource: 'microphone', contentType: 'audio/mp4', hasAudio: true }
const INITIAL_PROGRESS = { durationMs: 0, levels: Array(LEVEL_COUNT).fill(0) }

// status is 'starting', 'recording', 'paused' or 'saving'. onFinished({ reason, media }) follows a save; reason is
// 'manual', 'limit' or 'interruption', and media is null if the capture was kept as failed.
export function useRecorder ({ visit, onFinished, onError }) {
  const dispatch = useDispatch()
  const { audioRecorder, clock, files } = useServices()
  const isForeground = useIsForeground()
  // Non-null while there is a recording to stop: the recorder rejects a second stop.
  const startedAtRef = useRef(null)
  const [status, setStatus] = useState('starting')
  const [progress, setProgress] = useState(INITIAL_PROGRESS)

  async function stopRecording () {
    const capturedAt = startedAtRef.current
    if (capturedAt === null) return null
    startedAtRef.current = null
    setStatus('saving')
    return { ...await audioRecorder.stop(), capturedAt }
  }

  async function stopAndSave (reason) {
    const recording = await stopRecording()
    if (recording === null) return
    const { uri, durationMs, capturedAt } = recording
    const media = await dispatch(saveCapture({ visit, uri, fields: { ...AUDIO_FIELDS, durationMs, capturedAt } }))
    onFinished({ reason, media })
  }

  const saveRecording = (reason) => stopAndSave(reason).catch(onError)
  const saveInterrupted = useEffectEvent(() => saveRecording('interruption'))

  const handleProgress = useEffectEvent(({ durationMs, level }) => {
    setProgress(({ levels }) => ({ durationMs, levels: [...levels.slice(1), level] }))
    if (durationMs >= MAX_AUDIO_DURATION_MS) saveRecording('limit')
  })

  const startRecording = useEffectEvent(async () => {
    try {
      await audioRecorder.start({ onProgress: handleProgress, onInterrupted: saveInterrupted })
      startedAtRef.current = clock.now()
      setStatus('recording')
    } catch (error) {
      onError(error)
    }
  })

  const discardRecording = () => (
    stopRecording().then((recording) => recording && files.remove(recording.uri)).catch(onError)
  )
  const releaseRecorder = useEffectEvent((startPromise) => (
    startedAtRef.current === null ? startPromise.then(discardRecording) : saveRecording('interruption')
  ))

  useEffect(() => {
    const startPromise = startRecording()
    return () => { releaseRecorder(startPromise) }
  }, [])

  useEffect(() => {
    if (!isForeground) saveInterrupted()
  }, [isForeground])

  async function togglePause () {
    const isPausing = status === 'recording'
    try {
      await (isPausing ? audioRecorder.pause() : audioRecorder.resume())
      setStatus(isPausing ? 'paused' : 'recording')
    } catch {
      // A recorder that cannot pause or resume has lost the microphone.
      await saveRecording('interruption')
    }
  }

  return { status, ...progress, togglePause, discardRecording, saveRecording: () => saveRecording('manual') }
}
