// Checks input against the collection's schema. The error's message is the schema's, and `field` names the field.

import { createUserError } from '../errors.js'
import { COLLECTIONS } from './collections.js'

function parseValue (schema, value, field) {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const [issue] = result.error.issues
  const error = createUserError('invalid-argument', issue.message, result.error)
  throw Object.assign(error, { field: field ?? issue.path[0] })
}

export function validateFields (collection, fields) {
  return parseValue(COLLECTIONS[collection].schema, fields)
}

export function validateChanges (collection, changes) {
  const { schema, editableFields } = COLLECTIONS[collection]
  return Object.fromEntries(Object.entries(changes).map(([field, value]) => {
    if (!editableFields.includes(field)) {
      throw new Error(`Field is not editable: collection=${collection}, field=${field}`)
    }
    return [field, parseValue(schema.shape[field], value, field)]
  }))
}
