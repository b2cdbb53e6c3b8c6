import { getExcerpt } from '#core/search/highlight.js'
import { buildSearchIndex } from '#core/search/search-index.js'
import { searchVisits } from '#core/search/search-visits.js'
import { parseQueryTerms } from '#core/search/text-match.js'

import { buildClient, buildHorse, buildTranscript, buildVisit } from '../../support/record-builders.js'

const keyById = (records) => Object.fromEntries(records.map((record) => [record.id, record]))

function buildSources ({ client, horse, visits = [{}], transcripts = [] }) {
  return {
    horses: [buildHorse(horse)],
    clientsById: new Map([['client-1', buildClient(client)]]),
    visitsByHorseId: { 'horse-1': keyById(visits.map(buildVisit)) },
    transcriptsByHorseId: { 'horse-1': keyById(transcripts.map(buildTranscript)) }
  }
}

async function findVisitIds (records, filters) {
  return searchVisits(await buildSearchIndex(buildSources(records)), filters).map(({ visit }) => visit.id)
}

test.each([
  ['chlo', { horse: { name: 'Chloé' } }],
  ['chloe', { horse: { name: 'Chloé' } }],
  ['CHLOÉ', { horse: { name: 'Chloe' } }],
  ['o\'neill', { client: { name: 'Síle O’Neill' } }],
  ['neill', { client: { name: 'Síle O’Neill' } }],
  ['o\'neill\'s', { client: { location: 'O’Neill’s Yard' } }],
  ['oak far', { client: { location: 'Oak Farm' } }],
  ['remed', { horse: { tags: ['remedial'] } }],
  ['stud', { visits: [{ tags: ['studs'] }] }],
  ['white line', { visits: [{ rhConditionIds: ['whiteLineDisease'] }] }],
  ['kerat', { visits: [{ conditionIds: ['custom'], conditionLabels: { custom: 'Keratoma' } }] }],
  ['sulcus', { transcripts: [{ text: 'Deep central sulcus.' }] }],
  ['bramble heel', { visits: [{ notes: 'Outside heel low' }] }]
])('finds a visit by the query %s', async (query, records) => {
  expect(await findVisitIds(records, { query })).toEqual(['visit-1'])
})

test.each([
  ['matches only the start of a word', 'eel', { visits: [{ notes: 'Low heel' }] }],
  ['requires every word', 'low toe', { visits: [{ notes: 'Low heel' }] }],
  ['leaves out a deleted visit', 'heel', { visits: [{ notes: 'Low heel', deletedAt: 1 }] }],
  ['ignores text that was corrected', 'rush', { transcripts: [{ text: 'rush', edited: true, editedText: 'x' }] }]
])('%s', async (title, query, records) => {
  expect(await findVisitIds(records, { query })).toEqual([])
})

test('lists the newest visit first', async () => {
  const visits = [{ id: 'old', startedAt: 1000 }, { id: 'new', startedAt: 2000 }]

  expect(await findVisitIds({ visits }, {})).toEqual(['new', 'old'])
})

test('requires every selected tag, on the visit or its horse', async () => {
  const records = { horse: { tags: ['remedial'] }, visits: [{ id: 'front', tags: ['front'] }, { id: 'untagged' }] }

  expect(await findVisitIds(records, { tags: ['front', 'remedial'] })).toEqual(['front'])
})

test('requires every selected condition, on the horse or a hoof', async () => {
  const visits = [
    { id: 'both', conditionIds: ['lameness'], lfConditionIds: ['thrush'] }, { id: 'one', conditionIds: ['thrush'] }
  ]

  expect(await findVisitIds({ visits }, { conditionIds: ['thrush', 'lameness'] })).toEqual(['both'])
})

test('includes both ends of a date range', async () => {
  const visits = ['09', '10', '12', '13'].map((day) => ({ id: day, startedAt: Date.parse(`2027-01-${day}T12:00Z`) }))

  expect(await findVisitIds({ visits }, { startDate: '2027-01-10', endDate: '2027-01-12' })).toEqual(['12', '10'])
})

test('dates a visit at 23:30 in UTC−8 by its local day', async () => {
  const visits = [{ startedAt: Date.parse('2027-01-12T23:30-08:00'), utcOffsetMinutes: -480 }]

  expect(await findVisitIds({ visits }, { startDate: '2027-01-12', endDate: '2027-01-12' })).toEqual(['visit-1'])
})

test('finds a visit by its new notes after an edit', async () => {
  const sources = buildSources({ visits: [{ notes: 'Low heel' }] })
  await buildSearchIndex(sources)
  const visitsByHorseId = { 'horse-1': keyById([buildVisit({ notes: 'Long toe' })]) }

  expect(searchVisits(await buildSearchIndex({ ...sources, visitsByHorseId }), { query: 'toe' })).toHaveLength(1)
})

test('starts the excerpt shortly before the match and marks the word', async () => {
  const notes = 'Packed the frog and found the outside heels still low.'
  const [entry] = await buildSearchIndex(buildSources({ visits: [{ notes }] }))

  expect(getExcerpt(entry, parseQueryTerms('heel')).segments).toEqual([
    { text: '…found the outside ', isMatch: false },
    { text: 'heels', isMatch: true },
    { text: ' still low.', isMatch: false }
  ])
})
