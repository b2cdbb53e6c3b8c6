// The one merge, used by push and pull. Per editable field the later version wins; other fields are the server's.

import isEqual from 'fast-deep-equal'

import { COLLECTIONS } from '../records/collections.js'

// A field that was never edited has no version, and is earlier than any edit.
export function compareVersions (left, right) {
  if (!left || !right) return Boolean(left) - Boolean(right)
  if (left.time !== right.time) return left.time - right.time
  return left.deviceId === right.deviceId ? 0 : left.deviceId < right.deviceId ? -1 : 1
}

// baseVersions maps each field with an unsent edit to the version that the edit replaced. Returns:
//   record        the merged record
//   baseVersions  the fields whose local value the server still lacks, each with the server's version
//   conflicts     [{ field, losingValue, losingVersion }], where another device edited the field concurrently
export function mergeRecord ({ collection, local, remote, baseVersions, deviceId }) {
  const { editableFields } = COLLECTIONS[collection]
  // A response can be overtaken by a later one.
  const isRemoteStale = remote.syncedAt < local.syncedAt
  const record = isRemoteStale ? { ...local } : { ...remote }
  const result = { record, baseVersions: {}, conflicts: [] }
  if (editableFields.length === 0) return result

  record.updatedAt = Math.max(local.updatedAt, remote.updatedAt)
  record.fieldVersions = {}
  for (const field of editableFields) {
    const remoteVersion = remote.fieldVersions[field] ?? null
    const isLocalLater = compareVersions(local.fieldVersions[field], remoteVersion) > 0
    const [winner, loser] = isLocalLater ? [local, remote] : [remote, local]
    record[field] = winner[field]
    if (field in winner.fieldVersions) record.fieldVersions[field] = winner.fieldVersions[field]
    if (!(field in baseVersions)) continue

    const hasRemoteAdvanced = compareVersions(remoteVersion, baseVersions[field]) > 0
    if (isLocalLater) result.baseVersions[field] = hasRemoteAdvanced ? remoteVersion : baseVersions[field]
    const isConcurrent = hasRemoteAdvanced && remoteVersion.deviceId !== deviceId && field in loser.fieldVersions
    if (isConcurrent && !isEqual(local[field], remote[field])) {
      result.conflicts.push({ field, losingValue: loser[field], losingVersion: loser.fieldVersions[field] })
    }
  }
  return result
}
