import { screen } from '@testing-library/react-native'

import { buildPath, PATHS } from '#views/paths.js'

import { createCodedError } from '../../support/memory-server.js'
import { buildClient, buildHorse, buildTeam } from '../../support/record-builders.js'
import { fillField, press, renderApp } from '../../support/render-app.js'

const HORSES = [
  buildHorse(),
  buildHorse({ id: 'horse-2', name: 'Monty' }),
  buildHorse({ id: 'horse-3', name: 'Pepper', teamId: 'team-1' }),
  buildHorse({ id: 'horse-4', name: 'Rowan', ownerId: 'user-2', teamId: 'team-1' })
]

async function renderPage (path, options) {
  const setHorseSharing = jest.fn(({ horseIds, isShared }) => {
    const sharing = { sharedWithTeam: isShared, teamId: isShared ? 'team-1' : null }
    for (const horseId of horseIds) app.server.updateRecord('horses', horseId, sharing)
  })
  const app = await renderApp({
    path,
    team: buildTeam({ sharedHorseIds: ['horse-3', 'horse-4'] }),
    records: { clients: [buildClient()], horses: HORSES },
    functionHandlers: { setHorseSharing },
    ...options
  })
  return setHorseSharing
}

describe('the selection', () => {
  test('omits a teammate’s horse', async () => {
    await renderPage(PATHS.teamHorses)

    expect(await screen.findByRole('checkbox', { name: /Pepper/ })).toBeChecked()
    expect(screen.queryByText('Rowan')).toBeNull()
  })

  test('"All horses" shares those that are not yet shared', async () => {
    const setHorseSharing = await renderPage(PATHS.teamHorses)

    await press('All horses', 'checkbox')
    await press('Share 2 horses')

    expect(await screen.findByText('Sharing saved')).toBeOnTheScreen()
    expect(setHorseSharing.mock.calls).toEqual([[{ horseIds: ['horse-1', 'horse-2'], isShared: true }]])
  })

  test('a tick survives a search that hides its horse', async () => {
    await renderPage(PATHS.teamHorses)
    await press(/Pepper/, 'checkbox')

    await fillField('Horse, client or yard', 'mon')

    expect(screen.getByRole('button', { name: 'Stop sharing 1 horse' })).toBeEnabled()
  })

  test('a failed save shows the reason and keeps the ticks', async () => {
    const setHorseSharing = await renderPage(PATHS.teamHorses)
    setHorseSharing.mockRejectedValue(createCodedError('unavailable', 'Clinch couldn’t be reached.'))

    await press(/Monty/, 'checkbox')
    await press('Share 1 horse')

    expect(await screen.findByText('Clinch couldn’t be reached.')).toBeOnTheScreen()
    expect(screen.getByRole('checkbox', { name: /Monty/ })).toBeChecked()
  })
})

describe('the switch', () => {
  const path = buildPath(PATHS.editHorse, { horseId: 'horse-1' })

  test('says what teammates will see before it shares', async () => {
    const setHorseSharing = await renderPage(path)

    await press('Share with team', 'switch')

    expect(await screen.findByText(/whole history and notes/)).toBeOnTheScreen()
    expect(setHorseSharing).not.toHaveBeenCalled()
  })

  test('is on once the server has shared the horse', async () => {
    await renderPage(path)

    await press('Share with team', 'switch')
    await press('Share horse')

    expect(await screen.findByText('Bramble is shared with your team')).toBeOnTheScreen()
    expect(screen.getByRole('switch', { name: 'Share with team' })).toBeChecked()
  })

  test('stays off without signal, and says why', async () => {
    await renderPage(path, { isOnline: false })

    await press('Share with team', 'switch')

    expect(await screen.findByText('No signal. Sharing can’t be changed for now.')).toBeOnTheScreen()
    expect(screen.getByRole('switch', { name: 'Share with team' })).not.toBeChecked()
  })
})
