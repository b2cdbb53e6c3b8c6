// A local /v1/audio/transcriptions server that replays responses and keeps the requests.

import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'

import { HOST } from '../../../dev/ports.js'

// Each response is { statusCode, body }, 'silence' or 'disconnect'. The last one repeats.
export async function startTranscriptionServer (responses) {
  const requests = []

  const server = createServer(async (request, response) => {
    const form = await new Response(await buffer(request), { headers: request.headers }).formData()
    const reply = responses[requests.length] ?? responses.at(-1)
    requests.push({ path: request.url, authorization: request.headers.authorization, form })
    if (reply === 'disconnect') request.socket.destroy()
    else if (reply !== 'silence') response.writeHead(reply.statusCode).end(reply.body)
  })
  await once(server.listen(0, HOST), 'listening')

  return {
    url: `http://${HOST}:${server.address().port}/v1/audio/transcriptions`,
    requests,
    async close () {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
