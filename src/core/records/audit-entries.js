// Builds the audit entries of edits and of values that lost a conflict.

import { getLineage } from './collections.js'

// Derived from other fields, so their history says nothing new.
const UNAUDITED_FIELDS = new Set(['hasMedia', 'conditionLabels'])

export const isAuditedField = (field) => !UNAUDITED_FIELDS.has(field)

// Only entries within a visit are readable by the horse's owner and the team.
export function buildAuditEntry ({ id, collection, record, field, oldValue, newValue, at, reason, authorName }) {
  const { horseId, visitId } = getLineage(collection, record)
  const isPrivate = visitId === null
  return {
    id,
    ownerId: record.ownerId,
    recordType: collection,
    recordId: record.id,
    visitId,
    horseId: isPrivate ? null : horseId,
    horseOwnerId: isPrivate ? null : record.horseOwnerId,
    teamId: isPrivate ? null : record.teamId,
    field,
    oldValue,
    newValue,
    at,
    reason,
    authorName,
    receivedAt: null,
    syncedAt: null
  }
}

// The id derives from the losing version, so a conflict found twice (by push and pull, or after a lost response)
// is recorded once.
export function buildConflictEntries ({ collection, record, conflicts, at, authorName }) {
  return conflicts.filter(({ field }) => isAuditedField(field)).map(({ field, losingValue, losingVersion }) => (
    buildAuditEntry({
      id: `${record.id}-${field}-${losingVersion.time}-${losingVersion.deviceId}`,
      collection,
      record,
      field,
      oldValue: losingValue,
      newValue: record[field],
      at,
      reason: 'conflict',
      authorName
    })
  ))
}
