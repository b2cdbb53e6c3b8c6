// Joins the rows of one client into one client, { rowNumber, reference, ...fields, horses }.

import { MAX_NOTES_LENGTH } from '#shared/limits.js'

import { findClientMatches, getNameKey, groupByName, isSameHorse } from './identity.js'
import { memoize } from './memoize.js'
import { getNumberKey } from './phone-numbers.js'

export const compareRowNumbers = (first, second) => first.rowNumber - second.rowNumber

function fillEmptyFields (target, source) {
  for (const field of Object.keys(source)) target[field] ??= source[field]
}

function joinNotes (firstNotes, secondNotes) {
  if (firstNotes === null || secondNotes === null) return firstNotes ?? secondNotes
  const isRepeated = `\n${firstNotes}\n`.toLowerCase().includes(`\n${secondNotes}\n`.toLowerCase())
  return isRepeated ? firstNotes : `${firstNotes}\n${secondNotes}`
}

function removeRepeatedHorses (horses) {
  const distinctHorses = []
  for (const namesakes of groupByName(horses).values()) {
    const distinctNamesakes = []
    for (const horse of namesakes) {
      const sameHorse = distinctNamesakes.find((candidate) => isSameHorse(candidate, horse))
      if (sameHorse) fillEmptyFields(sameHorse, horse)
      else distinctNamesakes.push(horse)
    }
    distinctHorses.push(...distinctNamesakes)
  }
  return distinctHorses.map(({ reference, ...horse }) => horse)
}

// Returns the reason that the entry cannot join a client, or null once it has joined or started one.
function addEntry (namesakes, { rowNumber, reference, client, horses }) {
  const candidates = namesakes.filter((namesake) => (
    reference === null || namesake.reference === null || namesake.reference === reference
  ))
  const matches = findClientMatches(client, candidates)
  if (matches.length > 1) return `More than one client is called ${client.name}. Add the phone number to say which.`
  if (matches.length === 0) {
    namesakes.push({ rowNumber, reference, ...client, horses: [...horses] })
    return null
  }

  const [match] = matches
  const notes = joinNotes(match.notes, client.notes)
  if (notes?.length > MAX_NOTES_LENGTH) return `Together, the notes for ${client.name} are too long.`
  fillEmptyFields(match, { reference, ...client })
  Object.assign(match, { notes, rowNumber: Math.min(match.rowNumber, rowNumber) })
  match.horses.push(...horses)
  return null
}

export function groupEntries (entries) {
  const errors = []
  const getCachedNameKey = memoize((name) => getNameKey({ name }))

  // Each entry is compared only with the clients under its key. Returns every client in clientsByKey.
  function addEntries (clientsByKey, addedEntries, getKey) {
    for (const entry of addedEntries) {
      const key = getKey(entry.client)
      if (!clientsByKey.has(key)) clientsByKey.set(key, [])
      const message = addEntry(clientsByKey.get(key), entry)
      if (message !== null) errors.push({ rowNumber: entry.rowNumber, message })
    }
    return [...clientsByKey.values()].flat()
  }

  // Rows with a number go first, so that a row without one is compared with every namesake in the file.
  const clientsWithNumber = addEntries(
    new Map(),
    entries.filter(({ client }) => client.phone !== null),
    ({ name, phone }) => `${getCachedNameKey(name)}/${getNumberKey(phone)}`
  )
  const clients = addEntries(
    groupByName(clientsWithNumber),
    entries.filter(({ client }) => client.phone === null),
    ({ name }) => getCachedNameKey(name)
  ).sort(compareRowNumbers)
  return { clients: clients.map((client) => ({ ...client, horses: removeRepeatedHorses(client.horses) })), errors }
}
