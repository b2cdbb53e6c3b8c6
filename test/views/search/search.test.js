import { render, screen, waitFor } from '@testing-library/react-native'

import { createAppStore } from '#core/store.js'

import { App } from '../../../src/app.js'
import { buildClient, buildHorse, buildVisit } from '../../support/record-builders.js'
import { fillField, findHeading, press, renderApp } from '../../support/render-app.js'
import { createSignedInServices } from '../../support/test-store.js'

const RECORDS = {
  clients: [buildClient()],
  horses: [buildHorse({ name: 'Chloé' }), buildHorse({ id: 'horse-2', name: 'Pepper' })],
  visits: [
    buildVisit({ notes: 'Outside heel low', tags: ['front'] }),
    buildVisit({ id: 'visit-2', horseId: 'horse-2', notes: 'Long toe', rfConditionIds: ['cracks'] })
  ]
}

const openSearch = (query = '') => renderApp({ path: `/search${query}`, records: RECORDS, isOnline: false })

async function expectOnlyResult (horseName) {
  await waitFor(() => expect(screen.getAllByRole('button', { name: /Sarah Whitlock/ })).toHaveLength(1))
  expect(screen.getByRole('button', { name: /Sarah Whitlock/ })).toHaveTextContent(new RegExp(horseName))
}

test('narrows the visits as the farrier types, with no signal', async () => {
  await openSearch()

  await fillField('Search visits', 'chlo')

  await expectOnlyResult('Chloé')
})

test('takes its filters from the route', async () => {
  await openSearch('?tags=front')

  await expectOnlyResult('Chloé')
})

test('filters by a condition', async () => {
  await openSearch()

  await press('Condition')
  await press('Cracks', 'checkbox')
  await press('Show visits')

  await expectOnlyResult('Pepper')
})

test('keeps the query after opening a visit and going back', async () => {
  await openSearch('?query=heel')
  await press(/Chloé/)
  await findHeading('Chloé')

  await press('Back')

  expect(await screen.findByLabelText('Search visits')).toHaveDisplayValue('heel')
})

test('does not report an empty result while the history is still loading', async () => {
  const services = await createSignedInServices({ records: RECORDS, isOnline: false })
  const database = services.openDatabase('clinch-user-1')
  const { getMany } = database
  const isHistoryRead = (keys) => keys.some((key) => key.startsWith('transcripts/'))
  database.getMany = (keys) => isHistoryRead(keys) ? new Promise(() => {}) : getMany(keys)
  const store = createAppStore(services)

  render(<App services={services} store={store} initialPath='/search?query=abscess' />)

  expect(await screen.findByText(/Still loading older visits/)).toBeVisible()
  expect(screen.queryByText('No visits found')).toBeNull()
  store.close()
})
