// Restores values from a visit's edit history. A restore is an edit of its own, so it can be undone the same way.

import isEqual from 'fast-deep-equal'

import { editRecord } from '#core/records/commands.js'
import { selectStoredMedia, selectStoredVisit, selectTranscript } from '#core/records/selectors.js'

const RECORD_SELECTORS = {
  visits: (state, { horseId, recordId }) => selectStoredVisit(state, horseId, recordId),
  media: (state, { visitId, recordId }) => selectStoredMedia(state, visitId, recordId),
  transcripts: (state, { horseId, recordId }) => selectTranscript(state, horseId, recordId)
}

const selectAuditedRecord = (state, auditEntry) => RECORD_SELECTORS[auditEntry.recordType](state, auditEntry)

// A restore never deletes a record, and never removes an end time.
function isRestorable ({ field, oldValue }) {
  if (field === 'deletedAt') return oldValue === null
  return oldValue !== null || !['endedAt', 'editedText'].includes(field)
}

export function selectCanRestore (state, auditEntry) {
  const record = selectAuditedRecord(state, auditEntry)
  return record !== undefined && isRestorable(auditEntry) && !isEqual(record[auditEntry.field], auditEntry.oldValue)
}

export const restoreOldValue = (auditEntry) => (dispatch, getState) => {
  const { recordType, field, oldValue } = auditEntry
  const record = selectAuditedRecord(getState(), auditEntry)
  return dispatch(editRecord({ collection: recordType, record, changes: { [field]: oldValue } }))
}
