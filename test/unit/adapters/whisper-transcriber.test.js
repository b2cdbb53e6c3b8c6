import { Readable } from 'node:stream'

import { createWhisperTranscriber } from '../../../functions/adapters/whisper-transcriber.js'
import { startTranscriptionServer } from '../../functions/support/transcription-server.js'

const SUCCESS = { statusCode: 200, body: JSON.stringify({ text: ' Left fore has\n a toe crack.\n' }) }

let server

afterEach(() => server.close())

async function transcribe (responses, { byteSize = 5, timeoutMs } = {}) {
  server = await startTranscriptionServer(responses)
  const transcriber = createWhisperTranscriber({
    config: { transcriptionUrl: server.url, transcriptionToken: 'token' },
    objectStore: { getByteSize: async () => byteSize, readObject: async () => Readable.from([Buffer.from('audio')]) },
    retryDelaysMs: [0, 0],
    timeoutMs
  })
  return transcriber.transcribe('owner/media/original', { prompt: 'frog, sulcus' })
}

test('resolves the text without the line breaks between segments', async () => {
  expect(await transcribe([SUCCESS])).toBe('Left fore has a toe crack.')
})

test('resolves empty text for a silent recording', async () => {
  expect(await transcribe([{ statusCode: 200, body: '{"text":""}' }])).toBe('')
})

test('sends the audio and the prompt', async () => {
  await transcribe([SUCCESS])

  const [{ form }] = server.requests
  expect([await form.get('file').text(), form.get('prompt')]).toEqual(['audio', 'frog, sulcus'])
})

test('sends the bearer token', async () => {
  await transcribe([SUCCESS])

  expect(server.requests[0].authorization).toBe('Bearer token')
})

test.each([
  ['status 500', { statusCode: 500 }], ['status 429', { statusCode: 429 }], ['a dropped connection', 'disconnect']
])('retries after %s', async (_, failure) => {
  expect(await transcribe([failure, SUCCESS])).toBe('Left fore has a toe crack.')
})

test('stops after three attempts', async () => {
  await expect(transcribe([{ statusCode: 503 }])).rejects.toThrow('statusCode=503')
  expect(server.requests).toHaveLength(3)
})

test.each([
  ['an error sent with status 200', { statusCode: 200, body: '{"error":"failed to read audio"}' }, 'no string text'],
  ['text that is not a string', { statusCode: 200, body: '{"text":5}' }, 'no string text'],
  ['a body that is not JSON', { statusCode: 200, body: '<html>' }, 'not a JSON object'],
  ['status 401', { statusCode: 401 }, 'statusCode=401']
])('rejects %s without retrying', async (_, response, expectedMessage) => {
  await expect(transcribe([response])).rejects.toThrow(expectedMessage)
  expect(server.requests).toHaveLength(1)
})

test('times out on a server that never answers', async () => {
  await expect(transcribe(['silence'], { timeoutMs: 200 })).rejects.toThrow('timeoutMs=200')
})

test('refuses audio over 25 MB before sending it', async () => {
  await expect(transcribe([SUCCESS], { byteSize: 25000001 })).rejects.toThrow('byteSize=25000001')
  expect(server.requests).toEqual([])
})
