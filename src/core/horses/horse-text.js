import { formatCount } from '#shared/format-count.js'
import { joinParts } from '#shared/visit-text.js'

import { getHorseAge } from './age.js'

function describeAge (age) {
  if (age === null) return null
  return age === 0 ? 'Under a year' : formatCount(age, 'year')
}

// Returns 'Welsh Section D · 14 years · Bay · Fronts only', without the fields that are empty.
export function describeHorse (horse, now) {
  return joinParts([horse.breed, describeAge(getHorseAge(horse, now)), horse.colour, horse.shoeingType])
}
