// Thunks for the farrier's own conditions. Visits keep the label that they recorded, so none of these changes one.

import { createRecord, editRecord } from '#core/records/commands.js'

const editCondition = (condition, changes) => editRecord({ collection: 'conditions', record: condition, changes })

export const createCondition = (label) => createRecord({ collection: 'conditions', fields: { label } })

export const renameCondition = (condition, label) => editCondition(condition, { label })

export const deleteCondition = (condition) => (dispatch, getState, { clock }) => (
  dispatch(editCondition(condition, { deletedAt: clock.now() }))
)

export const restoreCondition = (condition) => editCondition(condition, { deletedAt: null })
