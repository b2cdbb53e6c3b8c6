import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { expect, test } from './support/fixtures.js'

test('search: Back restores the query and the scroll position', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/search', controls: { isOffline: true } })
  const result = page.getByRole('button', { name: /Smelly frog/ })
  await page.getByLabel('Search visits').fill('oak farm')
  await expect(page.getByRole('button', { name: /Amélie/ })).toHaveCount(0)
  await page.mouse.move(200, 500)
  await page.mouse.wheel(0, 200)
  await expect(page.getByRole('button', { name: /Routine trim/ })).not.toBeInViewport()
  const expectedBox = await result.boundingBox()

  await result.click()
  await page.getByRole('button', { name: 'Back', exact: true }).click()

  await expect(page.getByLabel('Search visits')).toHaveValue('oak farm')
  expect(await result.boundingBox()).toEqual(expectedBox)
})
