import { createMediaStore } from '#services/firebase/media-store.js'

import { startMailSink } from '../../../dev/mail-sink.js'
import { CLIENT } from '../../rules/support/sample-documents.js'
import { setUpBackend } from '../support/backend.js'
import { AUDIO_FIELDS, setUpMediaFixture } from '../support/media-fixture.js'
import { describeWithS3, startS3ObjectStore } from '../support/object-stores.js'
import { startTranscriptionServer } from '../support/transcription-server.js'
import { startReleaseProcess } from './release-process.js'

const EMAIL = 'sam@example.com'
const TRANSCRIPT_TEXT = 'Thrush in the left fore.'
const SECRETS = { SIGN_IN_SECRET: 'release-sign-in-secret', TRANSCRIPTION_TOKEN: 'release-transcription-token' }

const backend = setUpBackend()
let release

afterEach(() => release.close())

describe('the release entry with an SMTP server', () => {
  let mailSink

  beforeEach(async () => { mailSink = await startMailSink() })
  afterEach(() => mailSink.close())

  async function startRelease (parameterOverrides) {
    release = await startReleaseProcess({
      ...SECRETS,
      SMTP_URL: `smtp://127.0.0.1:${mailSink.smtpPort}`,
      MAIL_FROM: 'Clinch <hello@example.com>',
      MAX_CODES_PER_CALLER_PER_HOUR: '30',
      ...parameterOverrides
    })
  }

  async function signIn () {
    await release.call('requestCode', { email: EMAIL })
    const [code] = mailSink.messages[0].subject.match(/\d{6}/)
    return { code, ...await release.call('verifyCode', { email: EMAIL, code }) }
  }

  test('creates an account from an emailed code', async () => {
    await startRelease()

    await signIn()

    const { uid } = await backend.auth.getUserByEmail(EMAIL)
    expect(await backend.readDocument('users', uid)).toMatchObject({ email: EMAIL })
  })

  test('logs no address, code, token or secret', async () => {
    await startRelease()
    const { code, token } = await signIn()
    await expect(release.call('verifyCode', { email: EMAIL, code })).rejects.toThrow('expired')

    const logText = await release.close()

    expect([EMAIL, code, token, SECRETS.SIGN_IN_SECRET].filter((value) => logText.includes(value))).toEqual([])
  })

  test.each(['SIGN_IN_SECRET', 'SMTP_URL', 'MAIL_FROM'])('logs the name of an absent %s', async (name) => {
    await startRelease({ [name]: '' })

    await expect(release.call('requestCode', { email: EMAIL })).rejects.toThrow()

    expect(await release.close()).toContain(`Missing parameter: ${name}`)
  })
})

describeWithS3('the release entry with a bucket and a transcription server', () => {
  const phone = setUpMediaFixture(backend)
  let bucket, transcriptionServer, voiceNote

  beforeEach(async () => {
    bucket = await startS3ObjectStore()
    transcriptionServer = await startTranscriptionServer([
      { statusCode: 200, body: JSON.stringify({ text: TRANSCRIPT_TEXT }) }
    ])
    release = await startReleaseProcess({
      ...SECRETS,
      S3_ENDPOINT: bucket.config.s3Endpoint,
      S3_BUCKET: bucket.config.s3Bucket,
      S3_REGION: bucket.config.s3Region,
      S3_ACCESS_KEY_ID: bucket.config.s3AccessKeyId,
      S3_SECRET_ACCESS_KEY: bucket.config.s3SecretAccessKey,
      TRANSCRIPTION_URL: transcriptionServer.url,
      SHARE_BASE_URL: 'https://share.example.com'
    })

    await backend.writeDocument('clients', { ...CLIENT, id: 'client' })
    voiceNote = await phone.createMedia('audio', AUDIO_FIELDS)
    const callFunction = (name, data) => release.call(name, data, phone.owner)
    await createMediaStore({ callFunction, files: phone.files }).put(voiceNote.uri, voiceNote.key)
  })
  afterEach(() => Promise.all([bucket.close(), transcriptionServer.close()]))

  async function downloadThroughShare () {
    const input = { horseId: 'horse', visitIds: [], mediaIds: [voiceNote.id], recipientType: 'vet' }
    const { token } = await release.call('createShare', input, phone.owner)
    const response = await fetch(`${release.origin}/getShare/${token}/media/${voiceNote.id}/original`)
    return { token, content: await response.text() }
  }

  test('transcribes an uploaded voice note', async () => {
    await release.call(`transcript-created/${voiceNote.id}`)

    expect(await transcriptionServer.requests[0].form.get('file').text()).toBe('audio')
    expect(await backend.readDocument('transcripts', voiceNote.id)).toMatchObject({ text: TRANSCRIPT_TEXT })
  })

  test('serves an uploaded file through a share', async () => {
    expect((await downloadThroughShare()).content).toBe('audio')
  })

  test('logs no transcript, share token, signed URL or secret', async () => {
    await release.call(`transcript-created/${voiceNote.id}`)
    const { token } = await downloadThroughShare()

    const logText = await release.close()

    const privateValues = [TRANSCRIPT_TEXT, token, 'X-Amz-Signature', bucket.config.s3SecretAccessKey]
    expect([...privateValues, ...Object.values(SECRETS)].filter((value) => logText.includes(value))).toEqual([])
  })
})
