import { screen } from '@testing-library/react-native'

import { selectHorses, selectHorseVisits, selectStoredMedia } from '#core/records/selectors.js'
import { PATHS } from '#views/paths.js'

import { buildClient, buildHorse, buildMedia, buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { findHeading, press, renderApp } from '../../support/render-app.js'

const deletedAt = DEFAULT_TIME

function renderPage (records) {
  return renderApp({
    path: PATHS.recentlyDeleted,
    isOnline: false,
    records: { clients: [buildClient()], horses: [buildHorse()], visits: [buildVisit()], ...records }
  })
}

test('says so when nothing is deleted', async () => {
  await renderPage()

  expect(await findHeading('Nothing deleted')).toBeOnTheScreen()
})

test('restoring a client brings back exactly what that deletion took', async () => {
  const { select } = await renderPage({
    clients: [buildClient({ deletedAt })],
    horses: [buildHorse({ deletedAt }), buildHorse({ id: 'horse-2', name: 'Monty', deletedAt: deletedAt - 1 })],
    visits: [buildVisit(), buildVisit({ id: 'visit-2', workType: 'trim', deletedAt: deletedAt - 1 })]
  })

  await press('Restore Sarah Whitlock')

  await screen.findByText('Sarah Whitlock restored')
  expect(select(selectHorses).map(({ id }) => id)).toEqual(['horse-1'])
  expect(select(selectHorseVisits, 'horse-1').map(({ id }) => id)).toEqual(['visit-1'])
})

test('a horse under a deleted client names that client in place of Restore', async () => {
  await renderPage({ clients: [buildClient({ deletedAt })], horses: [buildHorse({ deletedAt: deletedAt - 1 })] })

  expect(await screen.findByText('Restore Sarah Whitlock first.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Restore Bramble' })).toBeNull()
})

test('a restored photo leaves the list', async () => {
  const { select } = await renderPage({ media: [buildMedia({ deletedAt })] })

  await press('Restore Photo')

  expect(await findHeading('Nothing deleted')).toBeOnTheScreen()
  expect(select(selectStoredMedia, 'visit-1', 'media-1')).toMatchObject({ deletedAt: null })
})

test('a restore that cannot be stored is reported and the item stays', async () => {
  const { services } = await renderPage({ horses: [buildHorse({ deletedAt })] })
  services.openDatabase('clinch-user-1').writeError = new Error('Disk full')

  await press('Restore Bramble')

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Restore Bramble' })).toBeOnTheScreen()
})
