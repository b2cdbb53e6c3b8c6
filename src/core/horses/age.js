import { differenceInYears } from 'date-fns/differenceInYears'

import { AGE_RANGE } from '#shared/limits.js'

// The stored age plus the whole years since ageRecordedAt, or null when no age was given.
export function getHorseAge ({ age, ageRecordedAt }, now) {
  if (age === null) return null
  const elapsedYears = ageRecordedAt === null ? 0 : Math.max(differenceInYears(now, ageRecordedAt), 0)
  return Math.min(age + elapsedYears, AGE_RANGE.max)
}
