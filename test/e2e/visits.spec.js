import { getVisitStatus } from '#shared/visit-status.js'

import { restartApp } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { getButton, listServerMedia } from './support/media.js'
import {
  addBiscuit, addVisitWithPhotos, getChip, getHeading, getTopPage, listServerVisits, takePhoto, WEEK_MS
} from './support/visits.js'

const getStartTime = (weekCount) => Date.now() - weekCount * WEEK_MS

test('acceptance 2: a new visit starts at the current time and is open', async ({ account, admin, openDevice }) => {
  const horse = addBiscuit(account)
  const page = await openDevice(account, { path: `/horses/${horse.id}` })

  const timeBeforeTap = Date.now()
  await getButton(page, 'New visit').click()
  await expect(getButton(page, 'End visit')).toBeVisible()
  const timeAfterTap = Date.now()

  await expect.poll(() => listServerVisits(admin, account)).toHaveLength(1)
  const [visit] = await listServerVisits(admin, account)
  expect(visit.startedAt).toBeGreaterThanOrEqual(timeBeforeTap)
  expect(visit.startedAt).toBeLessThanOrEqual(timeAfterTap)
  expect(getVisitStatus(visit, Date.now())).toBe('open')

  const startTime = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', timeStyle: 'short' })
    .format(visit.startedAt)
  await getButton(page, 'Back').click()
  await expect(page.getByRole('button', { name: `In progress Started ${startTime}` })).toBeVisible()
})

test('acceptance 8: filtering by a tag shows only the visits that have it', async ({ account, openDevice }) => {
  const horse = addBiscuit(account)
  account.addVisit(horse, { startedAt: getStartTime(1), notes: 'Shod in front', tags: ['front'] })
  account.addVisit(horse, { startedAt: getStartTime(2), notes: 'Shod behind', tags: ['hind'] })
  account.addVisit(horse, { startedAt: getStartTime(3), notes: 'Shod all round', tags: ['front', 'hind'] })
  const page = await openDevice(account, { path: `/horses/${horse.id}` })
  // A recycled list keeps its rows in any order in the document.
  const listNotes = async () => (await getTopPage(page).getByText(/^Shod /).allTextContents()).sort()
  await expect.poll(listNotes).toHaveLength(3)

  await getChip(page, 'front').click()

  await expect.poll(listNotes).toEqual(['Shod all round', 'Shod in front'])
})

test('routine visit: a due horse is recorded in at most 6 taps', async ({ account, admin, openDevice }) => {
  const work = { workType: 'fronts', lfShoeType: 'Concave', rfShoeType: 'Concave' }
  const lastVisit = account.addVisit(addBiscuit(account), { startedAt: getStartTime(7), ...work })
  const page = await openDevice(account)
  await page.evaluate(() => {
    window.tapCount = 0
    window.addEventListener('pointerdown', () => { window.tapCount += 1 }, { capture: true })
  })

  await page.getByRole('button', { name: /^Biscuit .* overdue$/ }).click()
  await getChip(page, 'Same as last time').click()
  await takePhoto(page)
  await getButton(page, 'End visit').click()

  await expect(page.getByText('Biscuit’s visit ended')).toBeVisible()
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(6)
  await expect(getTopPage(page).getByText('overdue')).toBeHidden()
  const findNewVisit = async () => (await listServerVisits(admin, account)).find(({ id }) => id !== lastVisit.id)
  await expect.poll(findNewVisit).toMatchObject({ ...work, endedAt: expect.any(Number) })
  await expect.poll(async () => listServerMedia(admin, await findNewVisit())).toMatchObject([{ kind: 'photo' }])
})

test('hoof history: one hoof is followed over three visits', async ({ account, openDevice }) => {
  const horse = addBiscuit(account)
  for (const [weekCount, lfDorsalAngleDegrees, lfToeLengthMm] of [[12, 49, 92], [6, 51, 88]]) {
    const findings = { lfDorsalAngleDegrees, lfToeLengthMm, lfConditionIds: ['thrush'] }
    const photos = [['LF', 'lateral'], ['RF', 'lateral']]
    addVisitWithPhotos(account, horse, { startedAt: getStartTime(weekCount), ...findings }, photos)
  }
  const page = await openDevice(account, { path: `/horses/${horse.id}` })

  await test.step('the third visit records the hoof', async () => {
    await getButton(page, 'New visit').click()
    await takePhoto(page, ['Left fore', 'Side'])
    await getButton(page, 'Left fore').click()
    await page.getByRole('textbox', { name: 'Dorsal angle' }).fill('52,5')
    await page.getByRole('textbox', { name: 'Toe length' }).fill('85')
    await getChip(page, 'Thrush').click()
    await getButton(page, 'Done').click()
    await getButton(page, 'End visit').click()
    await expect(page.getByText('Thrush, left fore at the last 3 visits')).toBeVisible()
  })

  await test.step('its history holds the measurements and conditions after a restart', async () => {
    await restartApp(page, `/horses/${horse.id}`)
    await getButton(page, 'Left fore history').click()
    await expect(getHeading(page, 'Left fore')).toBeVisible()
    await expect(page.getByRole('img', { name: /^Dorsal angle from 49° on .* to 52\.5° on/ })).toBeVisible()
    await expect(page.getByRole('img', { name: /^Toe length from 92 mm on .* to 85 mm on/ })).toBeVisible()
    await expect(page.getByRole('button', { name: /mm Thrush$/ })).toHaveCount(3)
  })

  await test.step('any two of its photos are compared', async () => {
    await expect(page.getByRole('checkbox', { name: /^Compare/ })).toHaveCount(3)
    await expect(getTopPage(page).getByText('6 weeks apart')).toBeVisible()
    await page.getByRole('checkbox', { name: /^Compare/, checked: false }).click()
    await expect(getTopPage(page).getByText('12 weeks apart')).toBeVisible()
  })
})
