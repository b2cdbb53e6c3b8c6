import { DAY_MS } from '#shared/limits.js'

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

test('search: scrolling reaches the oldest of 450 results', async ({ account, openDevice }) => {
  const horse = account.addHorse(account.addClient())
  for (let number = 1; number <= 450; number += 1) {
    account.addVisit(horse, { startedAt: Date.now() - number * DAY_MS, notes: `Trim number ${number}` })
  }
  const page = await openDevice(account, { path: '/search?query=trim' })
  await page.getByRole('button', { name: /number 1\b/ }).hover()

  await expect(async () => {
    await page.mouse.wheel(0, 20000)
    await expect(page.getByRole('button', { name: /number 450/ })).toBeInViewport({ timeout: 500 })
  }).toPass({ timeout: 60000 })
})
