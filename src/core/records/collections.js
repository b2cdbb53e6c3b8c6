// One row per synced collection. Saving, pushing, pulling and merging are written once over this table.
//
//   schema          the fields that the app supplies
//   editableFields  those that it may change later; they merge by version, and all others take the server's value
//   getGroupKey     where a record is stored
//   getParent       the record that must reach the server first
//   ownerFields     the own pull scope: documents in which any of these equals the user's id
//   hasTeamScope    whether the team's documents are pulled too

import { clientSchema, conditionSchema, horseSchema, mediaSchema, transcriptSchema, visitSchema }
  from '#shared/record-schemas.js'

import {
  CONDITIONS_KEY, getAuditEntriesKey, getMediaGroupKey, getShardKey, getTranscriptsKey, getUtcYear, getVisitsKey,
  SHARES_KEY
} from '../storage/group-keys.js'

const PRIVATE_SCOPE = { ownerFields: ['ownerId'], hasTeamScope: false }
const HORSE_SCOPE = { ownerFields: ['ownerId', 'horseOwnerId'], hasTeamScope: true }

function listFields (schema, excludedFields = []) {
  return Object.keys(schema?.shape ?? {}).filter((field) => !excludedFields.includes(field))
}

function defineCollection (definition) {
  return { editableFields: listFields(definition.schema), getParent: () => null, ...definition }
}

export const COLLECTIONS = {
  clients: defineCollection({
    ...PRIVATE_SCOPE,
    schema: clientSchema,
    getGroupKey: (client) => getShardKey('clients', client.id)
  }),
  conditions: defineCollection({ ...PRIVATE_SCOPE, schema: conditionSchema, getGroupKey: () => CONDITIONS_KEY }),
  horses: defineCollection({
    ownerFields: ['ownerId'],
    hasTeamScope: true,
    schema: horseSchema,
    getGroupKey: (horse) => getShardKey('horses', horse.id),
    getParent: (horse) => ({ collection: 'clients', id: horse.clientId })
  }),
  visits: defineCollection({
    ...HORSE_SCOPE,
    schema: visitSchema,
    editableFields: listFields(visitSchema, ['horseId', 'clientId', 'startedAt', 'utcOffsetMinutes']),
    getGroupKey: (visit) => getVisitsKey(visit.horseId, getUtcYear(visit.startedAt)),
    getParent: (visit) => ({ collection: 'horses', id: visit.horseId })
  }),
  media: defineCollection({
    ...HORSE_SCOPE,
    schema: mediaSchema,
    editableFields: ['hoofPosition', 'hoofView', 'deletedAt'],
    getGroupKey: (media) => getMediaGroupKey(media.visitId),
    getParent: (media) => ({ collection: 'visits', id: media.visitId })
  }),
  transcripts: defineCollection({
    ...HORSE_SCOPE,
    schema: transcriptSchema,
    getGroupKey: (transcript) => getTranscriptsKey(transcript.horseId)
  }),
  auditEntries: defineCollection({
    ...HORSE_SCOPE,
    getGroupKey: (auditEntry) => getAuditEntriesKey(auditEntry.visitId ?? auditEntry.recordId)
  }),
  shares: defineCollection({ ...PRIVATE_SCOPE, getGroupKey: () => SHARES_KEY })
}

// The horse and visit that a record is, or is under. Each is null where there is none.
export function getLineage (collection, record) {
  return {
    horseId: collection === 'horses' ? record.id : record.horseId ?? null,
    visitId: collection === 'visits' ? record.id : record.visitId ?? null
  }
}
