import { MINUTE_MS } from '#shared/limits.js'

import { consumeSignInCode, sendSignInCode } from '../../../functions/auth/sign-in-codes.js'
import { setUpBackend } from '../support/backend.js'

const EMAIL = 'sam@example.com'
const backend = setUpBackend()

async function requestCode (email = EMAIL) {
  await backend.call('requestCode', { email })
  return backend.getLatestCode(email)
}

const verifyCode = (code, email = EMAIL) => backend.call('verifyCode', { email, code })
const getWrongCode = (code) => code === '000000' ? '000001' : '000000'
const getTokenUserId = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid
const signIn = async () => getTokenUserId(await verifyCode(await requestCode()))

async function sendWrongCodes (code, attemptCount) {
  const attempts = Array.from({ length: attemptCount }, () => verifyCode(getWrongCode(code)))
  return (await Promise.allSettled(attempts)).map((result) => result.reason.details?.reason)
}

describe('accounts', () => {
  test('the first verified code creates the user document', async () => {
    const userId = await signIn()

    expect(await backend.readDocument('users', userId))
      .toEqual({ id: userId, email: EMAIL, displayName: null, teamId: null, createdAt: expect.any(Number) })
  })

  test('a later sign-in keeps the account and its name', async () => {
    const user = await backend.createUser({ email: EMAIL, displayName: 'Sam Ward' })

    expect(await backend.readDocument('users', await signIn())).toEqual(user)
  })

  test('requesting a code creates no account', async () => {
    await requestCode()

    expect((await backend.auth.listUsers()).users).toEqual([])
  })

  test('the reply is the same whether or not an account exists', async () => {
    await backend.createUser({ email: EMAIL })

    expect(await backend.call('requestCode', { email: EMAIL }))
      .toEqual(await backend.call('requestCode', { email: 'new@example.com' }))
  })

  test('an Auth account that another user renamed to the address is not signed in to', async () => {
    const otherUser = await backend.createUser()
    await backend.auth.updateUser(otherUser.id, { email: EMAIL })

    expect(await signIn()).not.toBe(otherUser.id)
  })

  test('an Auth account that was created for the address without a code is not signed in to', async () => {
    await backend.auth.createUser({ uid: 'unverified', email: EMAIL, password: 'known-to-another' })

    expect(await signIn()).not.toBe('unverified')
  })

  test('a user whose Auth account is missing keeps their records', async () => {
    const user = await backend.createUser({ email: EMAIL })
    await backend.auth.deleteUser(user.id)

    expect(await signIn()).toBe(user.id)
  })

  test('an address whose account is being deleted gets a new account', async () => {
    await backend.auth.createUser({ uid: 'deleted', email: EMAIL })
    await backend.writeDocument('deletionRequests', { id: 'deleted', status: 'requested' })

    expect(await signIn()).not.toBe('deleted')
    expect(await backend.readDocument('users', 'deleted')).toBeNull()
  })
})

describe('input', () => {
  test('an address is trimmed and lower-cased', async () => {
    await backend.call('requestCode', { email: '  Sam@Example.COM ' })

    const userId = getTokenUserId(await verifyCode(backend.getLatestCode(EMAIL), 'SAM@example.com '))

    expect((await backend.auth.getUser(userId)).email).toBe(EMAIL)
  })

  test('a pasted code with spaces works', async () => {
    const code = await requestCode()

    await expect(verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).resolves.toHaveProperty('token')
  })

  test.each(['sam', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', null])(
    'the address %j is refused and no email is sent', async (email) => {
      await expect(backend.call('requestCode', { email }))
        .rejects.toMatchObject({ code: 'invalid-argument', details: { field: 'email' } })
      expect(backend.mailer.messages).toEqual([])
    }
  )

  test('a five-digit code is refused with the expected length', async () => {
    await expect(verifyCode('12345')).rejects.toThrow('Enter the 6-digit code from the email.')
  })
})

describe('a code', () => {
  test('works once', async () => {
    const code = await requestCode()
    await verifyCode(code)

    await expect(verifyCode(code)).rejects.toMatchObject({ details: { reason: 'expired' } })
  })

  test('works once when it is sent in parallel', async () => {
    const code = await requestCode()

    const results = await Promise.allSettled([verifyCode(code), verifyCode(code), verifyCode(code)])

    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1)
  })

  test('works after 9 minutes', async () => {
    const code = await requestCode()
    backend.clock.advance(9 * MINUTE_MS)

    await expect(verifyCode(code)).resolves.toHaveProperty('token')
  })

  test('expires after 10 minutes', async () => {
    const code = await requestCode()
    backend.clock.advance(10 * MINUTE_MS)

    await expect(verifyCode(code)).rejects.toThrow('That code has expired. Ask for a new one.')
  })

  test('that is wrong is refused with the number of tries left', async () => {
    await expect(verifyCode(getWrongCode(await requestCode()))).rejects.toThrow('That code isn’t right. 4 tries left.')
  })

  test('works after four failures', async () => {
    const code = await requestCode()
    for (let index = 0; index < 4; index++) await sendWrongCodes(code, 1)

    await expect(verifyCode(code)).resolves.toHaveProperty('token')
  })

  test('is void after five failures', async () => {
    const code = await requestCode()
    for (let index = 0; index < 5; index++) await sendWrongCodes(code, 1)

    await expect(verifyCode(code)).rejects.toThrow('Too many wrong codes. Ask for a new one.')
  })

  test('is void after five of eight parallel failures', async () => {
    const code = await requestCode()

    const reasons = await sendWrongCodes(code, 8)

    expect(reasons.filter((reason) => reason === 'incorrect')).toHaveLength(4)
    await expect(verifyCode(code)).rejects.toMatchObject({ details: { reason: 'voided' } })
  })

  test('replaces a void one', async () => {
    await sendWrongCodes(await requestCode(), 5)

    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token')
  })

  test('does not work for another address', async () => {
    const code = await requestCode()

    await expect(verifyCode(code, 'alex@example.com')).rejects.toMatchObject({ code: 'invalid-argument' })
  })

  test('issued for another purpose does not sign in', async () => {
    await sendSignInCode(backend, { email: EMAIL, purpose: 'share', action: 'open the records' })

    await expect(verifyCode(backend.getLatestCode(EMAIL))).rejects.toMatchObject({ code: 'invalid-argument' })
  })

  test('is stored only as a hash, without the address', async () => {
    await requestCode()

    const { docs } = await backend.firestore.collection('signInCodes').get()

    expect(docs.map((snapshot) => snapshot.data()))
      .toEqual([{ codeHash: expect.stringMatching(/^[0-9a-f]{64}$/), failureCount: 0, expiresAt: expect.any(Number) }])
  })

  test('cannot be checked without the server secret', async () => {
    const code = await requestCode()
    const contextWithOtherSecret = { ...backend, config: { signInSecret: 'other-secret' } }

    await expect(consumeSignInCode(contextWithOtherSecret, { email: EMAIL, purpose: 'signIn', code }))
      .rejects.toMatchObject({ code: 'invalid-argument' })
  })
})
