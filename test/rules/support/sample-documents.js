// One practice as a push creates it, owned by the user 'owner'. The builders take their fields from the shared schemas,
// so a field that is added there and not to firestore.rules fails the tests. Each document's id is its record type.

import { HOOF_FIELD_NAMES } from '#shared/hooves.js'

import {
  buildAuditEntry, buildClient, buildCondition, buildHorse, buildMedia, buildTranscript, buildUser, buildVisit,
  DEFAULT_TIME
} from '../../support/record-builders.js'

const OWNER = { ownerId: 'owner' }
const UNDER_VISIT = { ...OWNER, horseId: 'horse', visitId: 'visit' }

const omitServerFields = ({ id, receivedAt, syncedAt, ...fields }) => fields

export const USER = omitServerFields(buildUser({ email: 'owner@example.com' }))
export const CLIENT = omitServerFields(buildClient(OWNER))
export const CONDITION = omitServerFields(buildCondition(OWNER))
export const HORSE = omitServerFields(buildHorse({ ...OWNER, clientId: 'client' }))
export const VISIT = omitServerFields(buildVisit({ ...OWNER, horseId: 'horse', clientId: 'client' }))
export const MEDIA = omitServerFields(buildMedia({ ...UNDER_VISIT, uploadState: 'pending' }))
export const TRANSCRIPT = omitServerFields(buildTranscript({ ...UNDER_VISIT, mediaId: 'media' }))
export const AUDIT_ENTRY = omitServerFields(buildAuditEntry(UNDER_VISIT))

// Every editable field of a visit at its largest.
export const FULL_VISIT_FIELDS = {
  horseName: 'h'.repeat(60),
  authorName: 'a'.repeat(80),
  endedAt: DEFAULT_TIME + 1,
  workPerformedOn: '2027-01-11',
  notes: 'n'.repeat(10000),
  conditionIds: ['lameness', 'condition'],
  conditionLabels: { condition: 'Keratoma' },
  tags: Array.from({ length: 100 }, (_, index) => `tag ${index}`),
  workType: 'fullSet',
  soundnessBefore: 'lame',
  soundnessAfter: 'sound',
  vetAdvised: true,
  hasMedia: true,
  deletedAt: DEFAULT_TIME + 2,
  ...Object.fromEntries(Object.values(HOOF_FIELD_NAMES).flatMap((fieldNames) => [
    [fieldNames.conditionIds, ['thrush', 'cracks']],
    [fieldNames.shoeType, 's'.repeat(60)],
    [fieldNames.dorsalAngleDegrees, 52.5],
    [fieldNames.toeLengthMm, 85]
  ]))
}

export const PRACTICE = {
  'users/owner': USER,
  'users/stranger': { ...USER, email: 'stranger@example.com' },
  'clients/client': CLIENT,
  'conditions/condition': CONDITION,
  'horses/horse': HORSE,
  'visits/visit': VISIT,
  'media/media': MEDIA,
  'transcripts/media': TRANSCRIPT,
  'auditEntries/auditEntry': AUDIT_ENTRY
}
