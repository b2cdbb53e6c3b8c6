import { screen } from '@testing-library/react-native'

import { selectHorseById } from '#core/records/selectors.js'

import { buildClient, buildHorse, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { findHeading, press, renderApp } from '../../support/render-app.js'
import { buildEarlierVisit, buildTeammateOptions } from './render-visit.js'

function renderHorse ({ horse, visits = [], suffix = '', ...options } = {}) {
  const records = { clients: [buildClient()], horses: [buildHorse(horse)], visits }
  return renderApp({ path: `/horses/horse-1${suffix}`, records, ...options })
}

const listNotes = () => screen.queryAllByText(/^Note /).map((text) => text.props.children.at(-1))

const taggedVisits = [
  buildEarlierVisit(10, { notes: 'Note front', tags: ['front'] }),
  buildEarlierVisit(11, { notes: 'Note hind', tags: ['hind'] })
]

test('a late write-up is placed in the timeline by the date of its work', async () => {
  const visits = [
    buildEarlierVisit(3, { notes: 'Note late', workPerformedOn: '2027-01-02' }),
    buildEarlierVisit(5, { notes: 'Note on time' })
  ]
  await renderHorse({ visits })
  expect(listNotes()).toEqual(['Note on time', 'Note late'])
})

test('the tag filter is read from the route, and counts the horse’s tags', async () => {
  await renderHorse({ horse: { tags: ['remedial'] }, visits: taggedVisits, suffix: '?tag=remedial&tag=hind' })
  expect(listNotes()).toEqual(['Note hind'])
})

test('a filter that matches nothing offers to show every visit', async () => {
  await renderHorse({ visits: taggedVisits, suffix: '?tag=front&tag=hind' })
  await press('Show all visits')
  expect(listNotes()).toEqual(['Note front', 'Note hind'])
})

test('a condition at consecutive visits is pointed out', async () => {
  await renderHorse({ visits: [42, 84, 126].map((days) => buildEarlierVisit(days, { lfConditionIds: ['thrush'] })) })
  expect(screen.getByText('Thrush, left fore at the last 3 visits')).toBeOnTheScreen()
})

test('a timeline of 200 visits renders only the rows near the screen', async () => {
  const visits = Array.from({ length: 200 }, (_, index) => buildEarlierVisit(10 + index, { notes: `Note ${index}` }))
  await renderHorse({ visits })
  expect(listNotes()[0]).toBe('Note 0')
  expect(listNotes().length).toBeLessThan(50)
})

test('a horse with an open visit offers to continue it', async () => {
  await renderHorse({ visits: [buildVisit()] })
  await press('Continue visit')
  expect(await screen.findByRole('button', { name: 'End visit' })).toBeOnTheScreen()
})

test('archiving a horse keeps its timeline', async () => {
  const { select } = await renderHorse({ visits: taggedVisits })
  await press('More')
  await press(/^Archive/)

  expect(select(selectHorseById, 'horse-1').archivedAt).toBe(DEFAULT_TIME)
  expect(listNotes()).toHaveLength(2)
})

test('a teammate’s horse cannot be edited or archived', async () => {
  const { horse, team } = buildTeammateOptions()
  await renderHorse({ horse, team })
  await press('More')

  expect(screen.getByRole('button', { name: /^Export/ })).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: /^(Edit horse|Archive)/ })).toEqual([])
})

test('a hoof with no records says how to start its history', async () => {
  await renderHorse({ visits: taggedVisits })
  await press('Right hind history')
  expect(await findHeading('Nothing recorded yet')).toBeOnTheScreen()
})
