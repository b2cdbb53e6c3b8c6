// A horse with its client's name and yard, as Today and Pick horse list it.

import { foldText, matchesEveryTerm, parseQueryTerms } from '#core/search/text-match.js'

// client is undefined for a teammate's horse, which carries both names itself.
export function buildHorseEntry (horse, client) {
  const clientName = client?.name ?? horse.clientName
  const yardName = client ? client.location : horse.yardName
  return { horse, clientName, yardName, yardKey: foldText(yardName ?? '').trim() }
}

// Matches the horse, client and yard. An archived horse appears only when a query finds it.
export function createHorseSearch (entries) {
  let foldedTexts
  return function searchHorses (query) {
    const terms = parseQueryTerms(query)
    if (terms.length === 0) return entries.filter(({ horse }) => horse.archivedAt === null)
    foldedTexts ??= entries.map(({ horse, clientName, yardName }) => (
      foldText([horse.name, clientName, yardName].join(' '))
    ))
    return entries.filter((entry, index) => matchesEveryTerm(foldedTexts[index], terms))
  }
}

// Splits entries into those kept with lastEntry's horse and the rest. Without a yard, a client's horses stay together.
export function partitionByYard (entries, lastEntry) {
  const isNearby = (entry) => lastEntry !== undefined &&
    (lastEntry.yardKey ? entry.yardKey === lastEntry.yardKey : entry.horse.clientId === lastEntry.horse.clientId)
  return { nearbyEntries: entries.filter(isNearby), otherEntries: entries.filter((entry) => !isNearby(entry)) }
}
