// Stored values are groups: objects that map an id to a row. A group key is '<table>/<groupId>', and for visits
// 'visits/<horseId>/<year>'. Changing a key or the shard function needs a new SCHEMA_VERSION and a migration.

const SHARD_COUNT = 128

export const ACCOUNT_KEY = 'account/all'
export const CONDITIONS_KEY = 'conditions/all'
export const CURSORS_KEY = 'cursors/all'
export const DELETED_MEDIA_KEY = 'deletedMedia/all'
export const SHARES_KEY = 'shares/all'
export const THUMBNAIL_QUEUE_KEY = 'thumbnailQueue/all'

// Ids are random, so their last two characters distribute evenly.
export function getShardId (id) {
  const lastIndex = id.length - 1
  return (id.charCodeAt(lastIndex) + 31 * id.charCodeAt(Math.max(lastIndex - 1, 0))) % SHARD_COUNT
}

export function getShardKey (table, id) {
  return `${table}/${getShardId(id)}`
}

export function listShardKeys (table) {
  return Array.from({ length: SHARD_COUNT }, (_, shardId) => `${table}/${shardId}`)
}

export function getUtcYear (time) {
  return new Date(time).getUTCFullYear()
}

export const getVisitsKey = (horseId, year) => `visits/${horseId}/${year}`
export const getTranscriptsKey = (horseId) => `transcripts/${horseId}`
export const getMediaGroupKey = (visitId) => `media/${visitId}`
export const getThumbnailBatchKey = (batchIndex) => `thumbnailQueue/${batchIndex}`

// The visits of a teammate's horse that any stored record refers to, whether or not the visit itself has arrived.
export const getTeamVisitIdsKey = (horseId) => `teamVisitIds/${horseId}`

// subjectId is the visit's id, or the record's own id for a record outside a visit.
export const getAuditEntriesKey = (subjectId) => `auditEntries/${subjectId}`

export function parseGroupKey (key) {
  const [table, groupId] = key.split('/')
  return { table, groupId }
}
