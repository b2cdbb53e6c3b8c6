// The mailer, over SMTP. config holds smtpUrl and mailFrom.

import nodemailer from 'nodemailer'

import { SECOND_MS } from '../shared/limits.js'
import { isLoopback, parseUrl } from './service-url.js'

const TIMEOUT_MS = 15 * SECOND_MS

// smtps: connects with TLS. smtp: must upgrade with STARTTLS, unless the host is loopback.
export function buildTransportOptions (smtpUrl) {
  const url = parseUrl('SMTP_URL', smtpUrl)
  if (!['smtp:', 'smtps:'].includes(url.protocol)) {
    throw new Error(`Invalid parameter: SMTP_URL has protocol=${url.protocol}, expected smtp: or smtps:`)
  }
  return {
    host: url.hostname,
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback(url),
    auth: url.username ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) } : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS
  }
}

export function createSmtpMailer (config) {
  return {
    // message is { to, subject, text, html, attachments }.
    async send (message) {
      const transport = nodemailer.createTransport(buildTransportOptions(config.smtpUrl))
      const mail = { ...message, from: config.mailFrom }
      try {
        await transport.sendMail(mail)
      } catch ({ code, command, responseCode }) {
        // The server's reply is left out, because it can quote the recipient or the message.
        throw new Error(`SMTP delivery failed: code=${code}, command=${command}, responseCode=${responseCode}`)
      }
    }
  }
}
