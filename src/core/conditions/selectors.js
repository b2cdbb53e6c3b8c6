import { createSelector } from '@reduxjs/toolkit'

import { selectConditions } from '#core/records/selectors.js'

import { BUILT_IN_OPTIONS } from './condition-options.js'

// [{ id, label }]: the built-in conditions, then the farrier's own.
export const selectConditionOptions = createSelector([selectConditions], (conditions) => (
  [...BUILT_IN_OPTIONS, ...conditions.map(({ id, label }) => ({ id, label }))]
))
