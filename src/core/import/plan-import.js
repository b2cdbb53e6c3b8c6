// Leaves out what the account already holds, so that importing a file twice adds nothing.

import { canBeSameClient, getMatchScore, getNameKey, groupByName } from './identity.js'

const COMPARED_FIELDS = ['phone', 'email', 'location', 'notes']

// A stored horse accounts for one imported horse of its name.
function listNewHorses (importedHorses, storedHorses) {
  const storedHorsesByName = groupByName(storedHorses)
  return importedHorses.filter((horse) => storedHorsesByName.get(getNameKey(horse))?.pop() === undefined)
}

function describeMatch (importedClient, storedClient, storedHorses) {
  const newHorses = listNewHorses(importedClient.horses, storedHorses)
  return {
    importedClient,
    storedClient,
    newHorses,
    score: getMatchScore(importedClient, storedClient),
    differenceCount: COMPARED_FIELDS.filter((field) => importedClient[field] !== storedClient[field]).length,
    sharedHorseCount: importedClient.horses.length - newHorses.length
  }
}

function compareMatches (first, second) {
  return second.score - first.score ||
    second.sharedHorseCount - first.sharedHorseCount ||
    first.differenceCount - second.differenceCount
}

// Pairs each stored client with at most one imported namesake, best match first, so that row order does not matter.
function matchClients (importedClients, { storedClients, storedHorses }) {
  const storedClientsByName = groupByName(storedClients)
  const horsesByClientId = new Map(storedClients.map((client) => [client.id, []]))
  for (const horse of storedHorses) horsesByClientId.get(horse.clientId)?.push(horse)

  const candidates = importedClients.flatMap((client) => (storedClientsByName.get(getNameKey(client)) ?? [])
    .filter((namesake) => canBeSameClient(client, namesake))
    .map((namesake) => describeMatch(client, namesake, horsesByClientId.get(namesake.id))))

  const matchesByImportedClient = new Map()
  const matchedIds = new Set()
  for (const match of candidates.sort(compareMatches)) {
    if (matchesByImportedClient.has(match.importedClient) || matchedIds.has(match.storedClient.id)) continue
    matchesByImportedClient.set(match.importedClient, match)
    matchedIds.add(match.storedClient.id)
  }
  return matchesByImportedClient
}

// Returns additions, [{ rowNumber, client, storedClient, horses }], and the count of clients that add nothing.
export function planImport (importedClients, storedRecords) {
  const matches = matchClients(importedClients, storedRecords)
  const additions = importedClients.flatMap((importedClient) => {
    const { rowNumber, reference, horses, ...client } = importedClient
    if (!matches.has(importedClient)) return { rowNumber, client, storedClient: null, horses }
    const { storedClient, newHorses } = matches.get(importedClient)
    return newHorses.length === 0 ? [] : { rowNumber, client, storedClient, horses: newHorses }
  })
  return { additions, unchangedClientCount: importedClients.length - additions.length }
}
