import { HOUR_MS, MINUTE_MS } from '#shared/limits.js'

import { setUpBackend } from '../support/backend.js'

const EMAIL = 'sam@example.com'
const backend = setUpBackend()

const requestCode = (email, callerAddress) => backend.call('requestCode', { email }, null, { callerAddress })

async function requestFiveCodes () {
  for (let index = 0; index < 5; index++) await requestCode(EMAIL, `192.0.2.${index}`)
}

describe('per address', () => {
  beforeEach(requestFiveCodes)

  test('a sixth request in 15 minutes is refused, from any caller', async () => {
    await expect(requestCode(EMAIL, '192.0.2.99')).rejects.toMatchObject({
      code: 'resource-exhausted', message: 'Too many codes have been asked for. Try again in 15 minutes.'
    })
  })

  test('a refused request leaves the latest code working', async () => {
    await expect(requestCode(EMAIL)).rejects.toThrow()

    await expect(backend.call('verifyCode', { email: EMAIL, code: backend.getLatestCode(EMAIL) }))
      .resolves.toHaveProperty('token')
  })

  test('another address is unaffected', () => expect(requestCode('alex@example.com')).resolves.toEqual({}))

  test('requests are accepted again after 15 minutes', async () => {
    backend.clock.advance(15 * MINUTE_MS)

    await expect(requestCode(EMAIL)).resolves.toEqual({})
  })

  test('a 31st request in a day is refused', async () => {
    for (let index = 0; index < 5; index++) {
      backend.clock.advance(HOUR_MS)
      await requestFiveCodes()
    }
    backend.clock.advance(HOUR_MS)

    await expect(requestCode(EMAIL)).rejects.toThrow('Try again in 18 hours.')
  })
})

describe('per caller', () => {
  beforeEach(async () => {
    backend.config.maxCodesPerCallerPerHour = 2
    await requestCode('first@example.com', '192.0.2.1')
    await requestCode('second@example.com', '192.0.2.1')
  })

  test('a request past the limit is refused, for any address', () => (
    expect(requestCode(EMAIL, '192.0.2.1')).rejects.toMatchObject({ code: 'resource-exhausted' })
  ))

  test('an X-Forwarded-For entry that the caller supplies does not reset the limit', () => (
    expect(requestCode(EMAIL, '192.0.2.7, 192.0.2.1')).rejects.toMatchObject({ code: 'resource-exhausted' })
  ))

  test('another caller is unaffected', () => expect(requestCode(EMAIL, '192.0.2.2')).resolves.toEqual({}))
})

describe('per IPv6 caller', () => {
  beforeEach(async () => {
    backend.config.maxCodesPerCallerPerHour = 1
    await requestCode('first@example.com', '2001:db8::1')
  })

  test('another address in the same /64 shares the limit', () => (
    expect(requestCode(EMAIL, '2001:db8:0:0:1:2:3:4')).rejects.toMatchObject({ code: 'resource-exhausted' })
  ))

  test('another /64 is unaffected', () => expect(requestCode(EMAIL, '2001:db8::1:2:3:4:5')).resolves.toEqual({}))
})
