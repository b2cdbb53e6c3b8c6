// Builds records as a phone holds them after a sync. Unless overridden they form one chain: user-1 owns client-1,
// horse-1, visit-1 and media-1. Overrides are not validated.

import { getMediaKey } from '#shared/media-files.js'
import { clientSchema, horseSchema, mediaSchema, visitSchema } from '#shared/record-schemas.js'

export const USER_ID = 'user-1'
export const DEFAULT_TIME = Date.parse('2027-01-12T09:00Z')

const CLIENT_FIELDS = clientSchema.parse({ name: 'Sarah Whitlock' })
const HORSE_FIELDS = horseSchema.parse({ clientId: 'client-1', name: 'Bramble' })

const VISIT_FIELDS = visitSchema.parse({
  horseId: 'horse-1',
  clientId: 'client-1',
  horseName: 'Bramble',
  authorName: 'Tom Reed',
  startedAt: DEFAULT_TIME,
  utcOffsetMinutes: 0
})

const MEDIA_FIELDS = mediaSchema.parse({
  visitId: 'visit-1',
  horseId: 'horse-1',
  kind: 'photo',
  captureSource: 'camera',
  contentType: 'image/jpeg',
  sha256: 'a'.repeat(64),
  byteSize: 1000,
  capturedAt: DEFAULT_TIME,
  width: 4032,
  height: 3024
})

function buildSyncedFields (id, { ownerId = USER_ID }, time = DEFAULT_TIME) {
  return { id, ownerId, receivedAt: time, syncedAt: time }
}

function buildEditableFields (id, overrides, time = DEFAULT_TIME) {
  return { ...buildSyncedFields(id, overrides, time), createdAt: time, updatedAt: time, fieldVersions: {} }
}

const buildLineage = ({ ownerId = USER_ID }) => ({ horseOwnerId: ownerId, teamId: null })

export function buildUser (overrides = {}) {
  return {
    id: USER_ID, email: 'tom@example.com', displayName: 'Tom Reed', createdAt: DEFAULT_TIME, teamId: null, ...overrides
  }
}

export function buildTeam (overrides = {}) {
  return {
    id: 'team-1', name: 'Reed Farriers', ownerId: USER_ID, createdAt: DEFAULT_TIME, sharedHorseIds: [], ...overrides
  }
}

export function buildClient (overrides = {}) {
  return { ...buildEditableFields('client-1', overrides), ...CLIENT_FIELDS, ...overrides }
}

export function buildCondition (overrides = {}) {
  return { ...buildEditableFields('condition-1', overrides), label: 'Keratoma', deletedAt: null, ...overrides }
}

export function buildHorse (overrides = {}) {
  const sharing = { teamId: null, sharedWithTeam: Boolean(overrides.teamId) }
  return { ...buildEditableFields('horse-1', overrides), ...HORSE_FIELDS, ...sharing, ...overrides }
}

export function buildVisit (overrides = {}) {
  const base = buildEditableFields('visit-1', overrides, overrides.startedAt)
  return { ...base, ...VISIT_FIELDS, authorId: base.ownerId, ...buildLineage(overrides), ...overrides }
}

// Uploaded and verified, unless uploadState says otherwise.
export function buildMedia (overrides = {}) {
  const base = buildEditableFields(overrides.id ?? 'media-1', overrides, overrides.capturedAt)
  const isUploaded = (overrides.uploadState ?? 'done') === 'done'
  return {
    ...base,
    ...MEDIA_FIELDS,
    ...buildLineage(overrides),
    uploadState: 'done',
    remoteKey: isUploaded ? getMediaKey(base, 'original') : null,
    thumbnailKey: isUploaded && overrides.kind !== 'audio' ? getMediaKey(base, 'thumbnail') : null,
    verifiedAt: isUploaded ? base.createdAt : null,
    ...overrides
  }
}

export function buildTranscript (overrides = {}) {
  const id = overrides.id ?? overrides.mediaId ?? 'media-1'
  return {
    ...buildSyncedFields(id, overrides),
    ...buildLineage(overrides),
    mediaId: id,
    visitId: 'visit-1',
    horseId: 'horse-1',
    text: 'Mild thrush in the left fore.',
    status: 'done',
    editedText: null,
    edited: false,
    updatedAt: DEFAULT_TIME,
    fieldVersions: {},
    ...overrides
  }
}

export function buildAuditEntry (overrides = {}) {
  return {
    ...buildSyncedFields('audit-entry-1', overrides),
    ...buildLineage(overrides),
    recordType: 'visits',
    recordId: overrides.visitId ?? 'visit-1',
    visitId: 'visit-1',
    horseId: 'horse-1',
    field: 'notes',
    oldValue: '',
    newValue: 'Trimmed all round.',
    at: DEFAULT_TIME,
    reason: 'edit',
    authorName: 'Tom Reed',
    ...overrides
  }
}
