import { startMailSink } from '../../../dev/mail-sink.js'
import { createSmtpMailer } from '../../../functions/adapters/smtp-mailer.js'
import { sendEmail } from '../../../functions/support/email.js'
import { captureLogs } from '../../functions/support/capture-logs.js'

const EMAIL = { to: 'sam@example.com', subject: 'Hello', heading: 'Hello', paragraphs: ['First'], footnote: 'Last' }

const getLogText = captureLogs()
let mailSink, context, receiveMessage

beforeEach(async () => {
  receiveMessage = jest.fn()
  mailSink = await startMailSink({ onMessage: receiveMessage })
  const config = { smtpUrl: `smtp://127.0.0.1:${mailSink.smtpPort}`, mailFrom: 'Clinch <hello@example.com>' }
  context = { mailer: createSmtpMailer(config) }
})
afterEach(() => mailSink.close())

test('delivers over SMTP with a plain-text part', async () => {
  await sendEmail(context, { ...EMAIL, code: '123456' })

  expect(mailSink.messages).toMatchObject([{
    to: 'sam@example.com',
    from: expect.stringContaining('hello@example.com'),
    text: expect.stringMatching(/^Hello\n\nFirst\n\n123456\n\nLast/)
  }])
})

test('keeps markup in users’ text as text', async () => {
  await sendEmail(context, { ...EMAIL, heading: '<script>', paragraphs: ['<script>'], footnote: '<script>' })

  expect(mailSink.messages[0].html.match(/&lt;script&gt;|<script>/g)).toEqual(Array(3).fill('&lt;script&gt;'))
})

test('keeps a line break in the subject from adding a header', async () => {
  await sendEmail(context, { ...EMAIL, subject: 'Hello\r\nBcc: alex@example.com' })

  expect(mailSink.messages[0].subject).toBe('Hello Bcc: alex@example.com')
})

describe('when the server refuses the message', () => {
  beforeEach(() => {
    receiveMessage.mockImplementation(({ to, subject }) => { throw new Error(`Refused ${subject} for ${to}`) })
  })

  test('the user is told to try again', async () => {
    await expect(sendEmail(context, EMAIL)).rejects.toMatchObject({ code: 'unavailable' })
  })

  test('the log has the reply code and not the reply', async () => {
    await expect(sendEmail(context, { ...EMAIL, subject: '123456' })).rejects.toThrow()

    expect(getLogText()).toContain('responseCode=450')
    expect(getLogText()).not.toMatch(/123456|sam@example/)
  })
})
