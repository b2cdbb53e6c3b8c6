import { deleteClient, editClient, restoreClient } from '#core/clients/commands.js'
import { selectClients, selectHorses, selectStoredHorseById } from '#core/records/selectors.js'

import { buildClient, buildHorse, DEFAULT_TIME } from '../../support/record-builders.js'
import { closeStores, startSignedInStore } from '../../support/test-store.js'

const EARLIER_TIME = DEFAULT_TIME - 1000

const records = {
  clients: [buildClient()],
  horses: [buildHorse(), buildHorse({ id: 'deleted-horse', deletedAt: EARLIER_TIME })]
}

afterEach(closeStores)

test('copies a client’s new name and yard to their horses', async () => {
  const { dispatch, select } = await startSignedInStore({ records })

  await dispatch(editClient({ client: buildClient(), changes: { name: 'Sarah Lloyd', location: 'Oak Farm' } }))

  expect(select(selectHorses)).toMatchObject([{ clientName: 'Sarah Lloyd', yardName: 'Oak Farm' }])
})

test('stamps only live horses with the client’s deletedAt', async () => {
  const { dispatch, select } = await startSignedInStore({ records })

  await dispatch(deleteClient('client-1'))

  expect(select(selectStoredHorseById, 'horse-1').deletedAt).toBe(DEFAULT_TIME)
  expect(select(selectStoredHorseById, 'deleted-horse').deletedAt).toBe(EARLIER_TIME)
})

test('restores only the horses that were deleted with the client', async () => {
  const { dispatch, select } = await startSignedInStore({ records })
  await dispatch(deleteClient('client-1'))

  await dispatch(restoreClient('client-1'))

  expect(select(selectHorses)).toMatchObject([{ id: 'horse-1' }])
})

test('deletes nothing when the write fails', async () => {
  const { dispatch, select, services } = await startSignedInStore({ records })
  services.openDatabase('clinch-user-1').writeError = new Error('Disk full')

  await expect(dispatch(deleteClient('client-1'))).rejects.toMatchObject({ code: 'write-failed' })

  expect([...select(selectClients), ...select(selectHorses)]).toHaveLength(2)
})
