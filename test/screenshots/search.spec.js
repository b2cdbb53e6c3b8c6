import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { captureScreen } from './support/capture-screen.js'

test('search results and filters', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/search' })
  const searchField = page.getByLabel('Search visits')

  await searchField.fill('heel')
  await expect(page.getByRole('button', { name: /^Zoë/ })).toHaveCount(0)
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
