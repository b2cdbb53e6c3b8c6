// A client and their horses change in one atomic write.

import { getClientFields } from '#core/horses/client-fields.js'
import { createRecord, saveRecords } from '#core/records/commands.js'
import { selectStoredClientById, selectStoredHorses } from '#core/records/selectors.js'

// Deleted horses are included.
function listHorses (state, clientId) {
  return selectStoredHorses(state).filter((horse) => horse.clientId === clientId)
}

function saveClientAndHorses ({ client, changes, horses, horseChanges }) {
  return saveRecords([
    { collection: 'clients', record: client, changes },
    ...horses.map((horse) => ({ collection: 'horses', record: horse, changes: horseChanges }))
  ])
}

// Changes deletedAt of the client, and of each horse that has the client's present value. Deleting therefore stamps
// the live horses, and restoring leaves alone a horse that was deleted separately.
const setDeletionTime = (clientId, deletedAt) => (dispatch, getState) => {
  const client = selectStoredClientById(getState(), clientId)
  const horses = listHorses(getState(), clientId).filter((horse) => horse.deletedAt === client.deletedAt)
  return dispatch(saveClientAndHorses({ client, changes: { deletedAt }, horses, horseChanges: { deletedAt } }))
}

export const createClient = (fields) => createRecord({ collection: 'clients', fields })

export const editClient = ({ client, changes }) => async (dispatch, getState) => {
  const horses = listHorses(getState(), client.id)
  const horseChanges = getClientFields({ ...selectStoredClientById(getState(), client.id), ...changes })
  await dispatch(saveClientAndHorses({ client, changes, horses, horseChanges }))
}

export const deleteClient = (clientId) => async (dispatch, getState, { clock }) => {
  await dispatch(setDeletionTime(clientId, clock.now()))
}

export const restoreClient = (clientId) => async (dispatch) => {
  await dispatch(setDeletionTime(clientId, null))
}
