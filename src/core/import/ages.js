// Reads ages as people type them: 12, 12 yrs, about 12, 20+, rising 5, 6 months.

const MONTHS_PER_YEAR = 12
const APPROXIMATION = /^(?:approx\.?|about|around|ca?\.?|~)\s*(?=\d)|(?<=\d)\s*(?:\+|\?|-?ish)/gi
const YEARS_SUFFIX = /\s*(?:years?|yrs?|y\.?\/?o\.?|y)(?: old)?$/i

// Returns whole years, as a number or as text. Text that is no age comes back for the schema to refuse.
export function parseAge (text) {
  const ageText = text.replace(APPROXIMATION, '').replace(YEARS_SUFFIX, '')
  const monthCount = ageText.match(/^(\d+) ?(?:months?|mths?|mos?)(?: old)?$/i)?.[1]
  if (monthCount) return Math.floor(monthCount / MONTHS_PER_YEAR)
  const nextAge = ageText.match(/^rising (\d+)$/i)?.[1]
  return nextAge ? nextAge - 1 : ageText
}
