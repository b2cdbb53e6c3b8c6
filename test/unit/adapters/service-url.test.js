import { parseHttpsUrl } from '../../../functions/adapters/service-url.js'
import { buildTransportOptions } from '../../../functions/adapters/smtp-mailer.js'

describe('parseHttpsUrl', () => {
  test.each(['https://s3.example.com/', 'http://127.0.0.1:9000/', 'http://localhost/'])('accepts %s', (url) => {
    expect(parseHttpsUrl('S3_ENDPOINT', url).href).toBe(url)
  })

  test.each(['http://s3.example.com', 'http://127.0.0.1.example.com', 'ftp://127.0.0.1'])('refuses %s', (url) => {
    expect(() => parseHttpsUrl('S3_ENDPOINT', url)).toThrow(/S3_ENDPOINT.*expected https:/)
  })

  test('names an absent parameter', () => {
    expect(() => parseHttpsUrl('S3_ENDPOINT', '')).toThrow('Missing parameter: S3_ENDPOINT')
  })
})

describe('buildTransportOptions', () => {
  test('requires STARTTLS from a remote smtp: host', () => {
    expect(buildTransportOptions('smtp://mail.example.com:587')).toMatchObject({ port: 587, requireTLS: true })
  })

  test('connects with TLS to an smtps: host', () => {
    expect(buildTransportOptions('smtps://mail.example.com')).toMatchObject({ secure: true })
  })

  test('decodes the credentials', () => {
    expect(buildTransportOptions('smtps://sam%40example.com:p%2Fss@mail.example.com').auth)
      .toEqual({ user: 'sam@example.com', pass: 'p/ss' })
  })

  test('refuses a malformed URL without quoting it', () => {
    expect(() => buildTransportOptions('//sam:password@mail.example.com'))
      .toThrow(new Error('Invalid parameter: SMTP_URL is not a URL'))
  })
})
