import { screen } from '@testing-library/react-native'

import { selectHorseVisits, selectVisit } from '#core/records/selectors.js'
import { HOUR_MS } from '#shared/limits.js'

import { createManualClock } from '../../support/memory-services.js'
import { buildClient, buildHorse, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { fillField, findHeading, press, renderApp } from '../../support/render-app.js'

const clients = [
  buildClient({ location: 'Oak Farm' }),
  buildClient({ id: 'client-2', name: 'Tom Ashby', location: 'Mill Lane' })
]
const horses = [buildHorse(), buildHorse({ id: 'horse-2', clientId: 'client-2', name: 'Pepper' })]
const pepperVisit = buildVisit({ horseId: 'horse-2', horseName: 'Pepper', startedAt: DEFAULT_TIME - HOUR_MS })

function renderPickHorse ({ visits = [], ...options } = {}) {
  return renderApp({ path: '/pick-horse', records: { clients, horses, visits }, ...options })
}

const listHorseNames = () => screen.getAllByText(/^(Bramble|Pepper)$/).map((text) => text.props.children)

test('picking a horse starts a visit at the phone’s time and offset', async () => {
  const { select } = await renderPickHorse({ clock: createManualClock({ utcOffsetMinutes: 60 }) })
  await press(/Bramble/)

  expect(await screen.findByText('Started 10:00')).toBeOnTheScreen()
  expect(select(selectHorseVisits, 'horse-1')).toMatchObject([
    { startedAt: DEFAULT_TIME, utcOffsetMinutes: 60, endedAt: null, clientId: 'client-1', authorName: 'Tom Reed' }
  ])
})

test('the search finds a horse by its yard', async () => {
  await renderPickHorse()
  await fillField('Search horses', 'mill')
  expect(listHorseNames()).toEqual(['Pepper'])
})

test('horses at the yard just visited come first', async () => {
  await renderPickHorse({ visits: [{ ...pepperVisit, endedAt: DEFAULT_TIME }] })
  expect(await findHeading('At Mill Lane')).toBeOnTheScreen()
  expect(listHorseNames()).toEqual(['Pepper', 'Bramble'])
})

test('a horse with an open visit continues it', async () => {
  const { select } = await renderPickHorse({ visits: [pepperVisit] })
  await press(/Continue visit/)

  expect(await screen.findByText('Started 08:00')).toBeOnTheScreen()
  expect(select(selectHorseVisits, 'horse-2')).toHaveLength(1)
})

test('a horse added from Pick horse goes straight to its visit', async () => {
  await renderPickHorse()
  await press('Add client')
  await fillField('Name', 'Jo Whitaker')
  await press('Save client')
  await fillField('Name', 'Monty')
  await press('Save and start visit')

  expect(await screen.findByRole('button', { name: 'End visit' })).toBeOnTheScreen()
  expect(await findHeading('Monty')).toBeOnTheScreen()
})

test('Undo removes a visit that has just started', async () => {
  const { select } = await renderPickHorse()
  await press(/Bramble/)
  await press('Undo')

  expect(select(selectHorseVisits, 'horse-1')).toEqual([])
  expect(await findHeading('Today')).toBeOnTheScreen()
})

test('Undo is withdrawn once the visit records anything', async () => {
  await renderPickHorse()
  await press(/Bramble/)
  await press('Trim', 'checkbox')
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

test('Undo is withdrawn once notes are typed', async () => {
  await renderPickHorse()
  await press(/Bramble/)
  await fillField('Notes', 'F')
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

test('starting a visit offers to end another that is open', async () => {
  const { select } = await renderPickHorse({ visits: [pepperVisit] })
  await press(/Bramble/)
  await press('End it')
  expect(select(selectVisit, 'horse-2', pepperVisit.id).endedAt).toBe(DEFAULT_TIME)
})

test('a visit that cannot be stored is reported and does not open', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const { services } = await renderPickHorse()
  services.openDatabase('clinch-user-1').writeError = new Error('Disk full')
  await press(/Bramble/)

  expect(await screen.findByRole('alert')).toBeOnTheScreen()
  expect(screen.getByText('Pick a horse')).toBeOnTheScreen()
})
