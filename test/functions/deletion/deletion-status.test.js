import { setUpBackend } from '../support/backend.js'

const backend = setUpBackend()

const getStatus = (userId) => backend.call('getDeletionStatus', { userId })

test('tells a signed-out caller that a deleted account is deleted, and nothing else', async () => {
  const user = await backend.createUser()
  await backend.call('requestDeletion', { confirmation: 'DELETE' }, user)

  expect(await getStatus(user.id)).toEqual({ isDeleted: true })
})

test('answers alike for a live account and an unknown id', async () => {
  const user = await backend.createUser()

  expect([await getStatus(user.id), await getStatus('unknown')]).toEqual([{ isDeleted: false }, { isDeleted: false }])
})

test('refuses a malformed userId', async () => {
  await expect(getStatus('a/b')).rejects.toMatchObject({ code: 'invalid-argument' })
})

test('limits the requests of one caller', async () => {
  backend.config.maxCodesPerCallerPerHour = 1
  await getStatus('unknown')

  await expect(getStatus('unknown')).rejects.toMatchObject({ code: 'resource-exhausted' })
})
