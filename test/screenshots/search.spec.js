import { DAY_MS } from '#shared/limits.js'

import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { captureScreen } from './support/capture-screen.js'

test('search results and filters', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/search' })
  const searchField = page.getByLabel('Search visits')

  await searchField.fill('heel')
  await expect(page.getByRole('button', { name: /^Zoë/ })).toHaveCount(0)
  await expect(page.getByRole('button', { name: /^Pepper/ })).toBeVisible()
  await captureScreen(page, 'search-results')

  await page.getByRole('button', { name: 'Tag', exact: true }).click()
  await page.getByRole('checkbox', { name: 'front' }).click()
  await captureScreen(page, 'search-tags')
  await page.getByRole('button', { name: 'Show visits' }).click()
  await page.getByRole('button', { name: 'Dates' }).click()
  await captureScreen(page, 'search-dates')
  await page.getByRole('button', { name: 'Last 7 days' }).click()
  await expect(page.getByText('No visits found')).toBeVisible()
  await captureScreen(page, 'search-no-results')
})

test('search with no visits and no signal', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/search', controls: { isOffline: true } })

  await expect(page.getByText('No visits yet')).toBeVisible()
  await captureScreen(page, 'search-empty')
})

test('search with long names, long notes and many filters', async ({ account, openDevice }) => {
  const client = account.addClient({ name: 'Lady Arabella Featherstonehaugh-Cholmondeley of Much Wenlock and Clun' })
  const tags = ['competition', 'remedial', 'youngster']
  const horse = account.addHorse(client, { name: 'Ballynahinch Midnight Rendezvous of the Western Isles', tags })
  const notes = `${'Stood well for the trim. '.repeat(20)}Outside heel low. ${'Review next time. '.repeat(20)}`
  for (let dayCount = 1; dayCount <= 8; dayCount++) {
    account.addVisit(horse, { notes, startedAt: Date.now() - dayCount * DAY_MS })
  }
  const page = await openDevice(account, { path: `/search?query=heel&tags=${tags.join('&tags=')}` })

  await expect(page.getByRole('button', { name: /^Ballynahinch/ }).first()).toBeVisible()
  await captureScreen(page, 'search-overflow')
})
