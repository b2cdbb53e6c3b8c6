// Leaves out what the account already holds, so that importing a file twice adds nothing.

import { findClientMatches, getNameKey, groupByName } from './identity.js'

// A stored horse accounts for one imported horse of its name.
function listNewHorses (importedHorses, storedHorses) {
  const storedHorsesByName = groupByName(storedHorses)
  return importedHorses.filter((horse) => storedHorsesByName.get(getNameKey(horse))?.pop() === undefined)
}

// Returns additions, [{ rowNumber, client, storedClient, horses }], and the count of clients that add nothing.
export function planImport (importedClients, { storedClients, storedHorses }) {
  const unmatchedClientsByName = groupByName(storedClients)
  const horsesByClientId = new Map(storedClients.map((client) => [client.id, []]))
  for (const horse of storedHorses) horsesByClientId.get(horse.clientId)?.push(horse)

  const additions = importedClients.flatMap(({ rowNumber, reference, horses, ...client }) => {
    const namesakes = unmatchedClientsByName.get(getNameKey(client)) ?? []
    const matches = findClientMatches(client, namesakes)
    if (matches.length === 0) return { rowNumber, client, storedClient: null, horses }

    // Of namesakes with the same details, the one that already has most of these horses is the match.
    const [addition] = matches
      .map((match) => ({ storedClient: match, horses: listNewHorses(horses, horsesByClientId.get(match.id)) }))
      .sort((first, second) => first.horses.length - second.horses.length)
    namesakes.splice(namesakes.indexOf(addition.storedClient), 1)
    return addition.horses.length === 0 ? [] : { rowNumber, client, ...addition }
  })
  return { additions, unchangedClientCount: importedClients.length - additions.length }
}
