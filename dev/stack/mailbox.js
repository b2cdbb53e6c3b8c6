// The SMTP sink, and an HTTP view of what it received: GET /messages?to=<address> returns JSON, oldest first.

import { once } from 'node:events'
import { createServer } from 'node:http'

import { startMailSink } from '../mail-sink.js'
import { HOST, PORTS } from '../ports.js'

export async function startMailbox ({ onMessage }) {
  const mailSink = await startMailSink({ smtpPort: PORTS.smtp, onMessage })
  const server = createServer((request, response) => {
    const recipient = new URL(request.url, `http://${HOST}`).searchParams.get('to')
    const messages = mailSink.messages.filter((message) => recipient === null || message.to === recipient)
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(messages))
  })
  await once(server.listen(PORTS.mailbox, HOST), 'listening')

  return {
    async close () {
      await once(server.close(), 'close')
      await mailSink.close()
    }
  }
}
