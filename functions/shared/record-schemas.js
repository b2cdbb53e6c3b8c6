// The fields that the app supplies for each record, with their defaults. Identity, ownership and sync fields (id,
// ownerId, horseOwnerId, teamId, createdAt, updatedAt, fieldVersions) and server-only fields are not user input.

import { z } from 'zod'

import {
  buildIntegerSchema, buildNumberSchema, buildOptionalSchema, buildOptionalTextSchema, buildRequiredTextSchema,
  calendarDateSchema, describeMaxLength, emailSchema, idSchema, tagsSchema, timeSchema
} from './field-schemas.js'
import { HOOF_FIELD_NAMES } from './hooves.js'
import * as limits from './limits.js'
import { FILE_EXTENSIONS } from './media-files.js'
import { HOOF_POSITIONS, HOOF_VIEW_LABELS, SOUNDNESS_LABELS, WORK_TYPE_LABELS } from './vocabulary.js'

const optionalTime = buildOptionalSchema(timeSchema)
const optionalDate = buildOptionalSchema(calendarDateSchema)
const optionalLabel = buildOptionalTextSchema(limits.MAX_LABEL_LENGTH)
const optionalPositiveNumber = buildOptionalSchema(z.number().positive())
const optionalSoundness = buildOptionalSchema(z.enum(Object.keys(SOUNDNESS_LABELS)))
const conditionIds = z.array(idSchema).default([])

function buildMeasurementSchema (range, unit) {
  return buildOptionalSchema(buildNumberSchema(range, `Enter a value from ${range.min} to ${range.max}${unit}.`))
}

export const userSchema = z.object({
  displayName: buildRequiredTextSchema(limits.MAX_DISPLAY_NAME_LENGTH, 'Enter your name.')
})

export const clientSchema = z.object({
  name: buildRequiredTextSchema(limits.MAX_CLIENT_NAME_LENGTH, 'Enter the client’s name.'),
  phone: buildOptionalTextSchema(limits.MAX_PHONE_LENGTH),
  email: buildOptionalSchema(emailSchema),
  location: buildOptionalTextSchema(limits.MAX_LOCATION_LENGTH),
  notes: buildOptionalTextSchema(limits.MAX_NOTES_LENGTH),
  deletedAt: optionalTime
})

export const horseSchema = z.object({
  clientId: z.string('Choose a client.').pipe(idSchema),
  name: buildRequiredTextSchema(limits.MAX_HORSE_NAME_LENGTH, 'Enter the horse’s name.'),
  breed: optionalLabel,
  age: buildOptionalSchema(buildIntegerSchema(limits.AGE_RANGE)),
  ageRecordedAt: optionalTime,
  colour: optionalLabel,
  shoeingType: optionalLabel,
  tags: tagsSchema.default([]),
  cycleWeeks: buildIntegerSchema(limits.CYCLE_WEEKS_RANGE).default(limits.DEFAULT_CYCLE_WEEKS),
  lastShodOn: optionalDate,
  handlingNotes: buildOptionalTextSchema(limits.MAX_HANDLING_NOTES_LENGTH),
  clientName: buildOptionalTextSchema(limits.MAX_CLIENT_NAME_LENGTH),
  yardName: buildOptionalTextSchema(limits.MAX_LOCATION_LENGTH),
  archivedAt: optionalTime,
  deletedAt: optionalTime
})

export const hoofSchema = z.object({
  conditionIds,
  shoeType: optionalLabel,
  dorsalAngleDegrees: buildMeasurementSchema(limits.DORSAL_ANGLE_DEGREES_RANGE, '°'),
  toeLengthMm: buildMeasurementSchema(limits.TOE_LENGTH_MM_RANGE, ' mm')
})

const hoofFields = Object.fromEntries(Object.values(HOOF_FIELD_NAMES).flatMap((fieldNames) => (
  Object.entries(fieldNames).map(([property, fieldName]) => [fieldName, hoofSchema.shape[property]])
)))

export const visitSchema = z.object({
  horseId: idSchema,
  clientId: idSchema,
  horseName: z.string().max(limits.MAX_HORSE_NAME_LENGTH),
  authorName: z.string().max(limits.MAX_DISPLAY_NAME_LENGTH),
  startedAt: timeSchema,
  utcOffsetMinutes: z.number().int(),
  endedAt: optionalTime,
  workPerformedOn: optionalDate,
  notes: z.string().max(limits.MAX_NOTES_LENGTH, describeMaxLength(limits.MAX_NOTES_LENGTH)).default(''),
  conditionIds,
  conditionLabels: z.record(idSchema, z.string().max(limits.MAX_LABEL_LENGTH)).default({}),
  tags: tagsSchema.default([]),
  workType: buildOptionalSchema(z.enum(Object.keys(WORK_TYPE_LABELS))),
  soundnessBefore: optionalSoundness,
  soundnessAfter: optionalSoundness,
  vetAdvised: z.boolean().default(false),
  ...hoofFields,
  // Set with the first media record, so that a visit can be told from an empty one without loading its media.
  hasMedia: z.boolean().default(false),
  deletedAt: optionalTime
})

export const conditionSchema = z.object({
  label: buildRequiredTextSchema(limits.MAX_LABEL_LENGTH, 'Enter a name for the condition.'),
  deletedAt: optionalTime
})

export const mediaSchema = z.object({
  visitId: idSchema,
  horseId: idSchema,
  kind: z.enum(['photo', 'video', 'audio', 'annotation']),
  captureSource: z.enum(['camera', 'microphone', 'library', 'annotation']),
  contentType: z.enum(Object.keys(FILE_EXTENSIONS)),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  byteSize: z.number().int().positive().max(limits.MAX_MEDIA_BYTE_SIZE),
  capturedAt: timeSchema,
  addedLater: z.boolean().default(false),
  width: optionalPositiveNumber,
  height: optionalPositiveNumber,
  durationMs: optionalPositiveNumber,
  frameRate: optionalPositiveNumber,
  hasAudio: z.boolean().default(false),
  hoofPosition: buildOptionalSchema(z.enum(HOOF_POSITIONS)),
  hoofView: buildOptionalSchema(z.enum(Object.keys(HOOF_VIEW_LABELS))),
  sourceMediaId: buildOptionalSchema(idSchema),
  // Firestore rejects nested arrays, so a shape's points are objects or a flat list.
  annotationShapes: buildOptionalSchema(z.array(z.looseObject({}))),
  deletedAt: optionalTime
})

export const transcriptSchema = z.object({
  editedText: z.string().max(limits.MAX_TRANSCRIPT_LENGTH, describeMaxLength(limits.MAX_TRANSCRIPT_LENGTH))
    .nullable().default(null),
  edited: z.boolean().default(false)
})
