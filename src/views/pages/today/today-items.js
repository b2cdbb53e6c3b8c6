// The rows of Today, in order: open visits, finished visits, then due horses by yard.

import { joinParts } from '#shared/visit-text.js'

function buildSection ({ key, label, rows }) {
  if (rows.length === 0) return []
  return [
    { type: 'label', key, label, count: rows.length },
    ...rows.map((row, index) => ({ ...row, hasDivider: index < rows.length - 1 }))
  ]
}

// A horse with a visit in progress is not listed as due.
export function buildTodayItems ({ openVisits, finishedVisits, dueGroups }) {
  const openHorseIds = new Set(openVisits.map((visit) => visit.horseId))
  return [
    ...openVisits.map((visit) => ({ type: 'open', key: visit.id, visit })),
    ...buildSection({
      key: 'finished',
      label: 'Finished',
      rows: finishedVisits.map((visit) => ({ type: 'finished', key: visit.id, visit }))
    }),
    ...dueGroups.flatMap(({ yardKey, yardName, entries }) => buildSection({
      key: `yard:${yardKey}`,
      label: joinParts(['Due soon', yardName]),
      rows: entries
        .filter(({ horse }) => !openHorseIds.has(horse.id))
        .map((entry) => ({ type: 'due', key: entry.horse.id, entry }))
    }))
  ]
}
