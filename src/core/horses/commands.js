import { createUserError } from '#core/errors.js'
import { createRecord, editRecord, saveRecords } from '#core/records/commands.js'
import { selectClientById, selectStoredClientById, selectStoredHorseById } from '#core/records/selectors.js'

import { getClientFields } from './client-fields.js'

// Adds the fields that follow from `fields`: when the age was given, and the copy of the client's name and yard.
function addDerivedFields (fields, state, now) {
  const result = { ...fields }
  if (fields.age !== undefined) result.ageRecordedAt = fields.age === null ? null : now
  if (fields.clientId === undefined) return result

  const client = selectClientById(state, fields.clientId)
  if (!client) throw createUserError('not-found', 'That client has been deleted. Choose another.')
  return { ...result, ...getClientFields(client) }
}

const editHorseById = (horseId, changes) => editRecord({ collection: 'horses', record: { id: horseId }, changes })

export const createHorse = (fields) => async (dispatch, getState, { clock }) => {
  return dispatch(createRecord({ collection: 'horses', fields: addDerivedFields(fields, getState(), clock.now()) }))
}

export const editHorse = ({ horse, changes }) => async (dispatch, getState, { clock }) => {
  return dispatch(editHorseById(horse.id, addDerivedFields(changes, getState(), clock.now())))
}

export const setHorseArchived = ({ horseId, isArchived }) => async (dispatch, getState, { clock }) => {
  return dispatch(editHorseById(horseId, { archivedAt: isArchived ? clock.now() : null }))
}

export const deleteHorse = (horseId) => async (dispatch, getState, { clock }) => {
  return dispatch(editHorseById(horseId, { deletedAt: clock.now() }))
}

// A horse under a deleted client would stay hidden, so the client is restored too, without their other horses.
export const restoreHorse = (horseId) => async (dispatch, getState) => {
  const horse = selectStoredHorseById(getState(), horseId)
  const client = selectStoredClientById(getState(), horse.clientId)
  const changes = { deletedAt: null }
  const clientOperations = client ? [{ collection: 'clients', record: client, changes }] : []
  await dispatch(saveRecords([...clientOperations, { collection: 'horses', record: horse, changes }]))
}
