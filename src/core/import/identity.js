// Decides when two rows, or a row and a stored record, are the same client or horse.

import { parseQueryTerms } from '#core/search/text-match.js'

import { getNumberKey } from './phone-numbers.js'

export function getNameKey ({ name }) {
  return parseQueryTerms(name).join('') || name
}

export function groupByName (records) {
  const recordsByName = new Map()
  for (const record of records) {
    const nameKey = getNameKey(record)
    if (!recordsByName.has(nameKey)) recordsByName.set(nameKey, [])
    recordsByName.get(nameKey).push(record)
  }
  return recordsByName
}

// Namesakes are told apart by phone number or, where one has none, by email address.
export function canBeSameClient (first, second) {
  if (first.phone !== null && second.phone !== null) return getNumberKey(first.phone) === getNumberKey(second.phone)
  return first.email === null || second.email === null || first.email === second.email
}

// For two clients that canBeSameClient: the higher the score, the more they are known to share.
export function getMatchScore (first, second) {
  const hasSameValue = (field) => first[field] !== null && first[field] === second[field]
  const hasSameNumber = first.phone !== null && second.phone !== null
  return (hasSameNumber ? 4 : 0) + (hasSameValue('email') ? 2 : 0) + (hasSameValue('location') ? 1 : 0)
}

// Returns the namesakes that fit client best: none, one, or several that nothing tells apart.
export function findClientMatches (client, namesakes) {
  const candidates = namesakes.filter((namesake) => canBeSameClient(client, namesake))
  if (candidates.length <= 1) return candidates
  const bestScore = candidates.reduce((score, candidate) => Math.max(score, getMatchScore(client, candidate)), 0)
  return candidates.filter((candidate) => getMatchScore(client, candidate) === bestScore)
}

export function isSameHorse (first, second) {
  return ['reference', 'breed', 'age', 'colour'].every((field) => (
    first[field] === null || second[field] === null || first[field] === second[field]
  ))
}
