// The deployment's parameters, described in docs/deployment.md. They have values only while a function runs, so each
// property of config is a getter.

import { defineInt, defineSecret, defineString } from 'firebase-functions/params'

const SECRETS = {
  signInSecret: defineSecret('SIGN_IN_SECRET'),
  smtpUrl: defineSecret('SMTP_URL'),
  s3SecretAccessKey: defineSecret('S3_SECRET_ACCESS_KEY'),
  transcriptionToken: defineSecret('TRANSCRIPTION_TOKEN')
}

const SETTINGS = {
  mailFrom: defineString('MAIL_FROM', { description: 'Sender of every email, as Name <address>' }),
  s3Endpoint: defineString('S3_ENDPOINT', { description: 'Origin of the S3-compatible service, without the bucket' }),
  s3Bucket: defineString('S3_BUCKET', { description: 'Name of the private media bucket' }),
  s3Region: defineString('S3_REGION', { description: 'Region of the bucket' }),
  s3AccessKeyId: defineString('S3_ACCESS_KEY_ID', { description: 'Access key id for the bucket' }),
  transcriptionUrl: defineString('TRANSCRIPTION_URL', { description: 'Full URL of /v1/audio/transcriptions' }),
  shareBaseUrl: defineString('SHARE_BASE_URL', { description: 'Public URL of getShare, without a trailing slash' }),
  maxCodesPerCallerPerHour: defineInt('MAX_CODES_PER_CALLER_PER_HOUR', {
    description: 'Sign-in codes that one IP address can request in an hour',
    default: 30
  })
}

function readParameter (parameter) {
  const value = parameter.value()
  if (!value) throw new Error(`Missing parameter: ${parameter.name}`)
  return value
}

export const SECRET_PARAMETERS = Object.values(SECRETS)

export const config = {}

for (const [property, parameter] of Object.entries({ ...SECRETS, ...SETTINGS })) {
  Object.defineProperty(config, property, { get: () => readParameter(parameter) })
}
