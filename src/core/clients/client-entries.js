// A client with their horses, as the Clients list shows and searches them.

import { foldText, matchesEveryTerm, parseQueryTerms } from '#core/search/text-match.js'

// Ignores case and accents. Each name is folded once, which is far cheaper than a collator call per comparison.
export function sortByName (records) {
  return records
    .map((record) => ({ record, key: foldText(record.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ record }) => record)
}

// Returns [{ client, horses }] in name order. horses includes archived horses.
export function buildClientEntries (clients, horses) {
  const entriesById = new Map(sortByName(clients).map((client) => [client.id, { client, horses: [] }]))
  for (const horse of horses) entriesById.get(horse.clientId)?.horses.push(horse)
  return [...entriesById.values()]
}

function foldEntry ({ client, horses }) {
  const horseTexts = horses.map((horse) => foldText(horse.name))
  const clientText = foldText(`${client.name} ${client.location ?? ''}`)
  return { clientText, horseTexts, fullText: clientText + horseTexts.join('') }
}

// Matches the client, yard and horses. A result's matchedHorses are those found by words that the client lacks.
export function createClientSearch (entries) {
  let foldedEntries
  return function searchClients (query) {
    const terms = parseQueryTerms(query)
    if (terms.length === 0) return entries
    foldedEntries ??= entries.map(foldEntry)

    return entries.flatMap((entry, index) => {
      const { clientText, horseTexts, fullText } = foldedEntries[index]
      if (!matchesEveryTerm(fullText, terms)) return []
      const horseTerms = terms.filter((term) => !clientText.includes(term))
      const isMatched = (horse, horseIndex) => horseTerms.some((term) => horseTexts[horseIndex].includes(term))
      return [{ ...entry, matchedHorses: entry.horses.filter(isMatched) }]
    })
  }
}

// Returns the start of the latest visit to any of horses, or null.
export function getLastVisitTime (horses, horseSummaries) {
  return Math.max(0, ...horses.map((horse) => horseSummaries[horse.id]?.lastVisitAt ?? 0)) || null
}
