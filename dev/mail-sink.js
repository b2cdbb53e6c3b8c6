// A local SMTP server that keeps what it receives and delivers nothing.

import { once } from 'node:events'
import { promisify } from 'node:util'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

import { HOST } from './ports.js'

// With smtpPort 0 the system assigns a port. Each message is { to, from, subject, text, html }.
export async function startMailSink ({ smtpPort = 0, onMessage } = {}) {
  const messages = []

  async function receiveMessage (stream, envelope) {
    const { from, subject, text, html } = await simpleParser(stream)
    const message = { to: envelope.rcptTo[0].address, from: from.text, subject, text, html }
    messages.push(message)
    onMessage?.(message)
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => receiveMessage(stream, session.envelope).then(() => callback(), callback)
  })
  await once(smtpServer.listen(smtpPort, HOST), 'listening')

  return {
    smtpPort: smtpServer.server.address().port,
    messages,
    close: promisify((callback) => smtpServer.close(callback))
  }
}
