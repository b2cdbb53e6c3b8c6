import { getVisitDate } from '#shared/local-time.js'

// visits is newest first. Returns list items: { type: 'year', year, visitCount } above each year's
// { type: 'visit', visit, isLast }.
export function buildTimelineItems (visits) {
  const visitsByYear = new Map()
  for (const visit of visits) {
    const year = getVisitDate(visit).slice(0, 4)
    if (!visitsByYear.has(year)) visitsByYear.set(year, [])
    visitsByYear.get(year).push(visit)
  }
  return [...visitsByYear].flatMap(([year, yearVisits]) => [
    { type: 'year', key: year, year, visitCount: yearVisits.length },
    ...yearVisits.map((visit) => ({ type: 'visit', key: visit.id, visit, isLast: visit === yearVisits.at(-1) }))
  ])
}
