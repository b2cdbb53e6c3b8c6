// The Transcriber, on a self-hosted /v1/audio/transcriptions server such as whisper.cpp. config holds transcriptionUrl
// and transcriptionToken. Errors never quote a response body, which can hold a transcript.

import { blob } from 'node:stream/consumers'
import { setTimeout as delay } from 'node:timers/promises'

import { SECOND_MS } from '../shared/limits.js'
import { parseHttpsUrl } from './service-url.js'

const MAX_AUDIO_BYTE_SIZE = 25 * 1000 ** 2
// Covers all attempts together, and stays under the 300 s for which fetch waits for headers.
const DEFAULT_TIMEOUT_MS = 280 * SECOND_MS
const DEFAULT_RETRY_DELAYS_MS = [2 * SECOND_MS, 10 * SECOND_MS]

class TransientError extends Error {}

function buildForm (audio, prompt) {
  const form = new FormData()
  form.set('file', audio, 'voice-note.m4a')
  form.set('model', 'whisper-1')
  form.set('response_format', 'json')
  form.set('language', 'en')
  form.set('prompt', prompt)
  return form
}

function parseText (responseBody) {
  let text
  try {
    text = JSON.parse(responseBody).text
  } catch {
    throw new Error('Transcription response is not a JSON object')
  }
  // whisper.cpp answers unreadable audio with status 200 and { error }.
  if (typeof text !== 'string') throw new Error('Transcription response has no string text')
  return text.replace(/\s+/g, ' ').trim()
}

async function requestText (url, request) {
  let response, responseBody
  try {
    response = await fetch(url, request)
    responseBody = await response.text()
  } catch (error) {
    throw new TransientError(`Transcription request failed: cause=${error.cause?.code ?? error.name}`)
  }
  if (response.ok) return parseText(responseBody)
  const message = `Transcription request failed: statusCode=${response.status}`
  throw response.status >= 500 || response.status === 429 ? new TransientError(message) : new Error(message)
}

export function createWhisperTranscriber ({
  config, objectStore, timeoutMs = DEFAULT_TIMEOUT_MS, retryDelaysMs = DEFAULT_RETRY_DELAYS_MS
}) {
  async function readAudio (mediaKey) {
    const byteSize = await objectStore.getByteSize(mediaKey)
    if (byteSize > MAX_AUDIO_BYTE_SIZE) {
      throw new Error(`Audio too large: mediaKey=${mediaKey}, byteSize=${byteSize}, maximum=${MAX_AUDIO_BYTE_SIZE}`)
    }
    return blob(await objectStore.readObject(mediaKey))
  }

  return {
    async transcribe (mediaKey, { prompt }) {
      const url = parseHttpsUrl('TRANSCRIPTION_URL', config.transcriptionUrl)
      const headers = { Authorization: `Bearer ${config.transcriptionToken}` }
      const body = buildForm(await readAudio(mediaKey), prompt)
      const signal = AbortSignal.timeout(timeoutMs)

      for (let retryCount = 0; ; retryCount++) {
        try {
          return await requestText(url, { method: 'POST', headers, body, signal, redirect: 'manual' })
        } catch (error) {
          if (signal.aborted) throw new Error(`Transcription timed out: timeoutMs=${timeoutMs}`)
          if (!(error instanceof TransientError) || retryCount === retryDelaysMs.length) throw error
          await delay(retryDelaysMs[retryCount])
        }
      }
    }
  }
}
