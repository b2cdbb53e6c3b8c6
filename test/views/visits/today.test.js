import { fireEvent, screen } from '@testing-library/react-native'

import { selectHorseVisits } from '#core/records/selectors.js'
import { editVisit } from '#core/visits/commands.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#shared/limits.js'

import { createManualClock } from '../../support/memory-services.js'
import { buildClient, buildHorse, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

function renderToday ({ horse, visits = [], ...options } = {}) {
  const records = { clients: [buildClient({ location: 'Mill Lane' })], horses: [buildHorse(horse)], visits }
  return renderApp({ records, ...options })
}

function buildEndedVisit (startedAt, fields) {
  return buildVisit({ id: `visit-${startedAt}`, startedAt, endedAt: startedAt + 20 * MINUTE_MS, ...fields })
}

test('the first run asks for a client', async () => {
  await renderApp()
  expect(await findHeading('Add your first client')).toBeOnTheScreen()
})

test('an open visit shows how long it has run', async () => {
  await renderToday({ visits: [buildVisit({ startedAt: DEFAULT_TIME - 84 * MINUTE_MS })] })
  expect(await screen.findByText('In progress · 1 h 24 min')).toBeOnTheScreen()
})

test('finished visits are listed newest first, without yesterday’s', async () => {
  const visits = [3 * HOUR_MS, HOUR_MS, DAY_MS].map((ageMs) => buildEndedVisit(DEFAULT_TIME - ageMs))
  await renderToday({ visits })
  expect(screen.getAllByText(/^\d\d:\d\d–/).map((text) => text.props.children)).toEqual(['08:00–08:20', '06:00–06:20'])
})

test('a visit at 23:30 in UTC−8 is listed under its local date', async () => {
  const startedAt = Date.parse('2027-01-13T07:30Z')
  const clock = createManualClock({ time: startedAt + 25 * MINUTE_MS, utcOffsetMinutes: -480 })
  await renderToday({ clock, visits: [buildEndedVisit(startedAt, { utcOffsetMinutes: -480 })] })

  expect(screen.getByText('Tuesday 12 January · 1 visit')).toBeOnTheScreen()
  expect(screen.getByText('23:30–23:50')).toBeOnTheScreen()
})

test('a visit left open for 12 hours is finished, with no end time', async () => {
  const clock = createManualClock({ time: DEFAULT_TIME + 12 * HOUR_MS })
  await renderToday({ clock, visits: [buildVisit()] })
  expect(screen.getByRole('button', { name: 'Bramble' })).toHaveTextContent(/Closed automatically\s*09:00$/)
})

test('a lost-shoe call-out leaves a horse overdue', async () => {
  const visits = [
    buildEndedVisit(DEFAULT_TIME - 46 * DAY_MS, { workType: 'fullSet' }),
    buildEndedVisit(DEFAULT_TIME - 10 * DAY_MS, { workType: 'lostShoe' })
  ]
  await renderToday({ visits })

  expect(await findHeading('Due soon · Mill Lane')).toBeOnTheScreen()
  expect(screen.getByText('4 days overdue')).toBeOnTheScreen()
})

test('a late write-up counts the cycle from the date of the work', async () => {
  const visit = buildEndedVisit(DEFAULT_TIME - 30 * DAY_MS, { workType: 'trim', workPerformedOn: '2026-12-03' })
  await renderToday({ visits: [visit] })
  expect(await screen.findByText('Due Thursday')).toBeOnTheScreen()
})

test('a double tap on a due horse starts one visit', async () => {
  const { select } = await renderToday({ horse: { lastShodOn: '2026-12-01' } })
  const row = await screen.findByRole('button', { name: /Due today/ })
  await flushUpdates(() => {
    fireEvent.press(row)
    fireEvent.press(row)
  })
  expect(select(selectHorseVisits, 'horse-1')).toHaveLength(1)
})

test('work that has been unsent for a day is pointed out', async () => {
  const { dispatch, services } = await renderToday({ visits: [buildVisit()], isOnline: false })
  await flushUpdates(() => dispatch(editVisit(buildVisit(), { workType: 'trim' })))
  expect(screen.queryByText(/hasn’t been sent/)).toBeNull()

  await flushUpdates(() => {
    services.clock.advance(DAY_MS)
    services.appState.set({ isForeground: true })
  })
  expect(screen.getByText(/hasn’t been sent for 1 day/)).toBeOnTheScreen()
})

test('New visit opens Pick horse', async () => {
  await renderToday()
  await press('New visit')
  expect(await screen.findByText('Pick a horse')).toBeOnTheScreen()
})
