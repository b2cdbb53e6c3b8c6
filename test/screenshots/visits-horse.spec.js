import { expect, test } from '../e2e/support/fixtures.js'
import { getButton } from '../e2e/support/media.js'
import { addBiscuit, getChip, getHeading, WEEK_MS } from '../e2e/support/visits.js'
import { captureScreen } from './support/capture-screen.js'
import {
  addBiscuitWithHistory, LONG_CLIENT_NAME, LONG_HORSE_NAME, MANY_TAGS, NOW, openDeviceAtNow
} from './support/visit-records.js'

test('a horse and one of its hooves', async ({ account, openDevice }) => {
  const { horse } = addBiscuitWithHistory(account)
  const page = await openDeviceAtNow(openDevice, account, { path: `/horses/${horse.id}` })
  await expect(getButton(page, 'Right hind history').locator('img')).toBeVisible()
  await captureScreen(page, 'horse')
  await getButton(page, 'More').click()
  await captureScreen(page, 'horse-menu')
  await getButton(page, 'Close').click()

  await getButton(page, 'Left fore history').click()
  await expect(page.getByRole('button', { name: /^Open the photo/ }).locator('img')).toHaveCount(4)
  await captureScreen(page, 'hoof-history')
  await getHeading(page, 'Toe length').evaluate((element) => element.scrollIntoView({ block: 'start' }))
  await captureScreen(page, 'hoof-history-visits')
  await page.getByRole('radio', { name: 'Right hind' }).click()
  await expect(page.getByRole('button', { name: /^Open the photo/ }).locator('img')).toHaveCount(2)
  await captureScreen(page, 'hoof-history-one-photo')
})

test('a horse with no visits', async ({ account, openDevice }) => {
  const horse = addBiscuit(account)
  const page = await openDevice(account, { path: `/horses/${horse.id}` })
  await expect(page.getByText('No visits yet', { exact: true })).toBeVisible()
  await captureScreen(page, 'horse-empty')
})

test('an archived horse with long names, 40 tags and 200 visits', async ({ account, openDevice }) => {
  const client = account.addClient({ name: LONG_CLIENT_NAME, location: 'Oak Farm' })
  const horse = account.addHorse(client, { name: LONG_HORSE_NAME, tags: MANY_TAGS, archivedAt: NOW })
  for (let index = 0; index < 200; index += 1) {
    account.addVisit(horse, {
      startedAt: NOW - (index + 1) * 4 * WEEK_MS,
      workType: 'remedial',
      notes: 'Rebuilt the outside wall and floated the heel. '.repeat(4),
      conditionIds: ['whiteLineDisease', 'underrunHeels'],
      tags: [index % 2 === 0 ? 'front' : 'hind']
    })
  }
  const page = await openDeviceAtNow(openDevice, account, { path: `/horses/${horse.id}` })
  await expect(getChip(page, 'front')).toBeVisible()
  await captureScreen(page, 'horse-overflow')

  await getChip(page, 'front').click()
  await getChip(page, 'hind').click()
  await getButton(page, 'Show all visits').scrollIntoViewIfNeeded()
  await captureScreen(page, 'horse-filter-no-match')
  await getButton(page, 'Left fore history').click()
  await captureScreen(page, 'hoof-history-empty')
})
