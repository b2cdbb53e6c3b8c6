import { screen, waitFor } from '@testing-library/react-native'

import { buildClient, buildHorse, buildTeam, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { fillField, findHeading, press, renderApp } from '../../support/render-app.js'

const records = {
  clients: [buildClient({ location: 'Oak Farm' }), buildClient({ id: 'client-2', name: 'Tom Ashby' })],
  horses: [buildHorse(), buildHorse({ id: 'horse-2', name: 'Monty', archivedAt: DEFAULT_TIME })],
  visits: [buildVisit()]
}

const findRow = (name) => screen.findByRole('button', { name })

test('offers Add client when there are no clients', async () => {
  await renderApp({ path: '/clients' })

  await press('Add client')

  expect(await findHeading('New client')).toBeOnTheScreen()
})

test('shows a client’s yard, unarchived horse count and last visit', async () => {
  await renderApp({ path: '/clients', records })

  expect(await findRow(/Sarah Whitlock/)).toHaveTextContent(/Oak Farm · 1 horse.*Today/)
})

test('filters clients by horse name and names the horse', async () => {
  await renderApp({ path: '/clients', records })

  await fillField('Name, horse or yard', 'bram')

  await waitFor(() => expect(screen.queryByText('Tom Ashby')).toBeNull())
  expect(await findRow(/Sarah Whitlock/)).toHaveTextContent(/Bramble/)
})

test('says when nothing matches', async () => {
  await renderApp({ path: '/clients', records })

  await fillField('Name, horse or yard', 'zebra')

  expect(await findHeading('No matches')).toBeOnTheScreen()
})

test('lists a teammate’s horse under Shared with you', async () => {
  const horse = buildHorse({ ownerId: 'user-2', teamId: 'team-1', clientName: 'Jo Whitaker', yardName: 'High Barn' })
  await renderApp({ path: '/clients', team: buildTeam({ sharedHorseIds: [horse.id] }), records: { horses: [horse] } })

  expect(await findHeading('Shared with you')).toBeOnTheScreen()
  expect(await findRow(/Bramble/)).toHaveTextContent(/Jo Whitaker · High Barn/)
})

describe('client detail', () => {
  test('lists archived horses apart', async () => {
    await renderApp({ path: '/clients/client-1', records })

    expect(await findHeading('Archived')).toBeOnTheScreen()
    expect(await findRow(/Monty/)).toBeOnTheScreen()
  })

  test.each([
    ['Call', 'tel:+447700900123'],
    ['Text', 'sms:+447700900123'],
    ['Email', 'mailto:sarah@example.com']
  ])('%s opens %s', async (label, expectedUrl) => {
    const links = { open: jest.fn() }
    const clients = [buildClient({ phone: '+44 (0)7700 900 123', email: 'sarah@example.com' })]
    await renderApp({ path: '/clients/client-1', records: { clients }, links })

    await press(label)

    expect(links.open).toHaveBeenCalledWith(expectedUrl)
  })

  test('Call keeps a plus sign that is inside brackets', async () => {
    const links = { open: jest.fn() }
    const clients = [buildClient({ phone: '(+44) (0)7700 900123' })]
    await renderApp({ path: '/clients/client-1', records: { clients }, links })

    await press('Call')

    expect(links.open).toHaveBeenCalledWith('tel:+447700900123')
  })

  test('says when the phone cannot open a link', async () => {
    const links = { open: jest.fn().mockRejectedValue(new Error('No handler')) }
    await renderApp({ path: '/clients/client-1', records: { clients: [buildClient({ phone: '123' })] }, links })

    await press('Call')

    expect(await screen.findByRole('alert')).toHaveTextContent('This phone has no app that can open that.')
  })

  test('says that an unknown client is not here', async () => {
    await renderApp({ path: '/clients/unknown' })

    expect(await findHeading('This client isn’t here')).toBeOnTheScreen()
  })
})
