// Parses a toe length typed in the farrier's unit into millimetres.

import { buildNumberSchema, buildOptionalSchema } from '#shared/field-schemas.js'
import { TOE_LENGTH_MM_RANGE } from '#shared/limits.js'
import { MM_PER_INCH, roundTo } from '#shared/measurements.js'
import { hoofSchema } from '#shared/record-schemas.js'

// Rounded inwards to a hundredth of an inch, so that every accepted value converts to a valid toeLengthMm.
const INCH_RANGE = {
  min: Math.ceil(TOE_LENGTH_MM_RANGE.min / MM_PER_INCH * 100) / 100,
  max: Math.floor(TOE_LENGTH_MM_RANGE.max / MM_PER_INCH * 100) / 100
}

const inchSchema = buildNumberSchema(INCH_RANGE, `Enter a value from ${INCH_RANGE.min} to ${INCH_RANGE.max} in.`)
  .transform((inches) => roundTo(inches * MM_PER_INCH, 2))

export const TOE_LENGTH_SCHEMAS = { mm: hoofSchema.shape.toeLengthMm, in: buildOptionalSchema(inchSchema) }
