// Validation of single values, declared once for forms, imports and callables. Each schema accepts typed text or the
// stored value and returns the stored value, which is null when the field is empty. Messages are shown to users.

import { z } from 'zod'

import { formatCount } from './format-count.js'
import { MAX_EMAIL_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH } from './limits.js'

const isBlank = (value) => value === undefined || (typeof value === 'string' && value.trim() === '')

export function buildOptionalSchema (schema) {
  return z.preprocess((value) => isBlank(value) ? null : value, schema.nullable()).default(null)
}

export function describeMaxLength (maxLength) {
  return `Keep this to ${formatCount(maxLength, 'character')} or fewer.`
}

export function buildRequiredTextSchema (maxLength, requiredMessage) {
  return z.string(requiredMessage).trim().min(1, requiredMessage).max(maxLength, describeMaxLength(maxLength))
}

export function buildOptionalTextSchema (maxLength) {
  return buildOptionalSchema(z.string().trim().max(maxLength, describeMaxLength(maxLength)))
}

// Accepts a decimal comma: '52,5' and '52.5' are the same number.
function parseDecimal (value) {
  const isDecimalText = typeof value === 'string' && /^\s*-?\d+([.,]\d+)?\s*$/.test(value)
  return isDecimalText ? Number(value.replace(',', '.')) : value
}

export function buildNumberSchema ({ min, max }, message) {
  return z.preprocess(parseDecimal, z.number(message).min(min, message).max(max, message))
}

export function buildIntegerSchema ({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}.`
  return buildNumberSchema({ min, max }, message).refine(Number.isInteger, message)
}

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.'

export const emailSchema = z.string(EMAIL_MESSAGE).trim().toLowerCase()
  .max(MAX_EMAIL_LENGTH, describeMaxLength(MAX_EMAIL_LENGTH))
  .pipe(z.email(EMAIL_MESSAGE))

export const idSchema = z.string().regex(/^[\w-]{1,128}$/)

export const timeSchema = z.number().int()

export const calendarDateSchema = z.iso.date('Choose a date.')

export const tagSchema = z.string().trim().toLowerCase()
  .min(1, 'Type a tag.')
  .max(MAX_TAG_LENGTH, `A tag can have up to ${MAX_TAG_LENGTH} characters.`)

export const tagsSchema = z.array(tagSchema)
  .max(MAX_TAG_COUNT, `Use up to ${MAX_TAG_COUNT} tags.`)
  .transform((tags) => [...new Set(tags)])
