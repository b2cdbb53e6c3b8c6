// Joins the rows of one client into one client, { rowNumber, reference, ...fields, horses }.

import { MAX_NOTES_LENGTH } from '#shared/limits.js'

import { findClientMatches, getNameKey, groupByName, isSameHorse } from './identity.js'

const byRowNumber = (first, second) => first.rowNumber - second.rowNumber

function fillEmptyFields (target, source) {
  for (const [field, value] of Object.entries(source)) target[field] ??= value
}

function joinNotes (firstNotes, secondNotes) {
  if (secondNotes === null || firstNotes?.includes(secondNotes)) return firstNotes
  return firstNotes === null ? secondNotes : `${firstNotes}\n${secondNotes}`
}

function removeRepeatedHorses (horses) {
  const distinctHorses = []
  for (const namesakes of groupByName(horses).values()) {
    const distinctNamesakes = []
    for (const horse of namesakes) {
      const sameHorse = distinctNamesakes.find((candidate) => isSameHorse(candidate, horse))
      if (sameHorse) fillEmptyFields(sameHorse, horse)
      else distinctNamesakes.push({ ...horse })
    }
    distinctHorses.push(...distinctNamesakes)
  }
  return distinctHorses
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
  const clientsByName = new Map()
  const errors = []
  // Rows with a number go first, so that a row without one is compared with every namesake in the file.
  const orderedEntries = [
    ...entries.filter(({ client }) => client.phone !== null),
    ...entries.filter(({ client }) => client.phone === null)
  ]
  for (const entry of orderedEntries) {
    const nameKey = getNameKey(entry.client)
    if (!clientsByName.has(nameKey)) clientsByName.set(nameKey, [])
    const message = addEntry(clientsByName.get(nameKey), entry)
    if (message !== null) errors.push({ rowNumber: entry.rowNumber, message })
  }

  const clients = [...clientsByName.values()].flat().sort(byRowNumber)
  return { clients: clients.map((client) => ({ ...client, horses: removeRepeatedHorses(client.horses) })), errors }
}
