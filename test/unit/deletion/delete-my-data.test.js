import { selectAuthStatus } from '#core/auth/selectors.js'
import { deleteMyData } from '#core/deletion/commands.js'
import { selectClients } from '#core/records/selectors.js'

import { createCodedError } from '../../support/memory-server.js'
import { buildClient, USER_ID } from '../../support/record-builders.js'
import { closeStores, startSignedInStore } from '../../support/test-store.js'

afterEach(closeStores)

async function startPhone (requestDeletion) {
  const phone = await startSignedInStore({
    records: { clients: [buildClient()] }, functionHandlers: { requestDeletion: () => requestDeletion(phone.server) }
  })
  return phone
}

const deleteData = (phone) => phone.dispatch(deleteMyData({ confirmation: 'DELETE' }))
const listStoredKeys = (phone) => phone.services.openDatabase(`clinch-${USER_ID}`).getAllKeys()

test('clears the phone and signs out once the server has the request', async () => {
  const phone = await startPhone(() => ({}))

  await deleteData(phone)

  expect(phone.select(selectAuthStatus)).toBe('signedOut')
  expect(await listStoredKeys(phone)).toEqual([])
})

test('keeps the records when the request fails', async () => {
  const phone = await startPhone(() => { throw createCodedError('unavailable') })

  await expect(deleteData(phone)).rejects.toMatchObject({ code: 'unavailable' })

  expect(phone.select(selectClients)).toHaveLength(1)
})

test('clears the phone when only the response was lost', async () => {
  const phone = await startPhone((server) => {
    server.removeRecord('users', USER_ID)
    server.putRecord('deletionRequests', { id: USER_ID, userId: USER_ID, status: 'requested' })
    throw createCodedError('unavailable')
  })

  await deleteData(phone)

  expect(await listStoredKeys(phone)).toEqual([])
})
