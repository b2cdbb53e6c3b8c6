// Stand-in for the native recorder, on getUserMedia. Chromium writes Opus in MP4 where a phone writes AAC.

import { toMeterLevel } from '#services/native/meter-level.js'

import { startMediaRecorder, stopTracks } from './media-elements.js'

const PROGRESS_INTERVAL_MS = 100

export function createAudioRecorder ({ controls, fileCache }) {
  let session = null

  function getSession () {
    if (!session) throw new Error('No recording is in progress')
    return session
  }

  async function start ({ onProgress, onInterrupted }) {
    if (session) throw new Error('A recording is already in progress')
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
    const { recorder, blobPromise } = startMediaRecorder(stream, 'audio/mp4')
    const meter = createMeter(stream)
    const stopwatch = createStopwatch()

    const intervalId = setInterval(() => {
      if (recorder.state === 'recording') onProgress({ durationMs: stopwatch.getElapsedMs(), level: meter.getLevel() })
    }, PROGRESS_INTERVAL_MS)
    const unsubscribe = controls.onInterruption(() => onInterrupted?.())

    function release () {
      clearInterval(intervalId)
      unsubscribe()
      stopTracks(stream)
      return meter.close()
    }

    session = { recorder, blobPromise, stopwatch, release }
  }

  async function pause () {
    getSession().recorder.pause()
    session.stopwatch.pause()
  }

  async function resume () {
    getSession().recorder.resume()
    session.stopwatch.resume()
  }

  async function stop () {
    const { recorder, blobPromise, stopwatch, release } = getSession()
    const durationMs = stopwatch.getElapsedMs()
    session = null
    recorder.stop()
    const blob = await blobPromise
    await release()
    return { uri: await fileCache.writeTemporaryBlob(blob, 'm4a'), durationMs }
  }

  return { start, pause, resume, stop }
}

function createMeter (stream) {
  const audioContext = new AudioContext()
  const analyser = audioContext.createAnalyser()
  const samples = new Float32Array(analyser.fftSize)
  audioContext.createMediaStreamSource(stream).connect(analyser)

  function getLevel () {
    analyser.getFloatTimeDomainData(samples)
    return toMeterLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))))
  }

  return { getLevel, close: () => audioContext.close() }
}

function createStopwatch () {
  let completedMs = 0
  let resumedAt = performance.now()

  const getElapsedMs = () => Math.round(completedMs + (resumedAt === null ? 0 : performance.now() - resumedAt))

  function pause () {
    completedMs = getElapsedMs()
    resumedAt = null
  }

  function resume () {
    resumedAt ??= performance.now()
  }

  return { getElapsedMs, pause, resume }
}
