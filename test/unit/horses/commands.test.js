import { deleteClient } from '#core/clients/commands.js'
import { createHorse, editHorse, restoreHorse } from '#core/horses/commands.js'
import { selectHorses } from '#core/records/selectors.js'

import { buildClient, buildHorse, DEFAULT_TIME } from '../../support/record-builders.js'
import { closeStores, startSignedInStore } from '../../support/test-store.js'

const horse = buildHorse({ age: 10, ageRecordedAt: 1000 })

const records = {
  clients: [buildClient(), buildClient({ id: 'client-2', name: 'Tom Ashby', location: 'Mill Lane' })],
  horses: [horse, buildHorse({ id: 'horse-2' })]
}

afterEach(closeStores)

test('gives a new horse its client’s name and yard', async () => {
  const { dispatch } = await startSignedInStore({ records })

  const created = await dispatch(createHorse({ clientId: 'client-2', name: 'Pepper' }))

  expect(created).toMatchObject({ clientName: 'Tom Ashby', yardName: 'Mill Lane' })
})

test('takes the new client’s name and yard when a horse is sold', async () => {
  const { dispatch } = await startSignedInStore({ records })

  const edited = await dispatch(editHorse({ horse, changes: { clientId: 'client-2' } }))

  expect(edited).toMatchObject({ clientId: 'client-2', clientName: 'Tom Ashby', yardName: 'Mill Lane' })
})

test.each([
  [{ age: 12 }, DEFAULT_TIME],
  [{ age: null }, null],
  [{ colour: 'Bay' }, 1000]
])('after the changes %j, ageRecordedAt is %s', async (changes, expectedTime) => {
  const { dispatch } = await startSignedInStore({ records })

  expect((await dispatch(editHorse({ horse, changes }))).ageRecordedAt).toBe(expectedTime)
})

test('rejects a horse for a deleted client', async () => {
  const { dispatch } = await startSignedInStore({ records })
  await dispatch(deleteClient('client-2'))

  await expect(dispatch(createHorse({ clientId: 'client-2', name: 'Pepper' }))).rejects.toThrow(/has been deleted/)
})

test('restores a horse with its deleted client, but not the client’s other horses', async () => {
  const { dispatch, select } = await startSignedInStore({ records })
  await dispatch(deleteClient('client-1'))

  await dispatch(restoreHorse('horse-1'))

  expect(select(selectHorses)).toMatchObject([{ id: 'horse-1' }])
})
