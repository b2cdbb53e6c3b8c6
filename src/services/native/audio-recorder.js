// Records mono AAC in MP4. After onInterrupted the caller calls stop(), which returns what was recorded.

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { createSound } from 'react-native-nitro-sound'

import { getTemporaryUri, prepareDestination } from './files.js'
import { generateId } from './generate-id.js'
import { toMeterLevel } from './meter-level.js'

// Ten minutes make a file of 5 MB.
const AUDIO_SETTINGS = { AudioChannels: 1, AudioSamplingRate: 44100, AudioEncodingBitRate: 64000 }
const IS_METERING_ENABLED = true
const PROGRESS_INTERVAL_MS = 100
// The library has no interruption event. When a call takes the microphone on iOS, its progress events stop.
export const INTERRUPTION_TIMEOUT_MS = 2000

export function createAudioRecorder () {
  let session = null

  function getSession () {
    if (!session) throw new Error('No recording is in progress')
    return session
  }

  async function start (listeners) {
    if (session) throw new Error('A recording is already in progress')
    session = createSession(listeners)
    try {
      await session.start()
    } catch (error) {
      session = null
      throw error
    }
  }

  async function stop () {
    const stoppedSession = getSession()
    session = null
    return stoppedSession.stop()
  }

  return { start, stop, pause: async () => getSession().pause(), resume: async () => getSession().resume() }
}

function createSession ({ onProgress, onInterrupted }) {
  const sound = createSound()
  const uri = getTemporaryUri(`recordings/${generateId()}.m4a`)
  let durationMs = 1
  let isRecording = false
  let timeoutId

  // Only a running recorder sends progress events, so only then does their absence mean an interruption.
  function setIsRecording (value) {
    isRecording = value
    clearTimeout(timeoutId)
    if (isRecording) timeoutId = setTimeout(() => onInterrupted?.(), INTERRUPTION_TIMEOUT_MS)
  }

  function handleProgress ({ currentPosition, currentMetering }) {
    if (!isRecording) return
    setIsRecording(true)
    durationMs = Math.max(durationMs, Math.round(currentPosition))
    onProgress({ durationMs, level: toMeterLevel(currentMetering) })
  }

  async function start () {
    await sound.startRecorder(await prepareDestination(uri), AUDIO_SETTINGS, IS_METERING_ENABLED)
    sound.addRecordBackListener(handleProgress)
    setIsRecording(true)
    // The screen's automatic lock would end the recording.
    activateKeepAwake()
  }

  async function pause () {
    await sound.pauseRecorder()
    setIsRecording(false)
  }

  async function resume () {
    await sound.resumeRecorder()
    setIsRecording(true)
  }

  async function stop () {
    setIsRecording(false)
    deactivateKeepAwake()
    sound.removeRecordBackListener()
    await sound.stopRecorder()
    return { uri, durationMs }
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000)
  return { start, pause, resume, stop }
}
