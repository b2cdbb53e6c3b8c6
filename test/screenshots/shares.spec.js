import { DAY_MS } from '#shared/limits.js'

import { SAMPLE_VIDEOS } from '../../dev/sample-media/sample-media.js'
import { restartApp, setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { getButton } from '../e2e/support/media.js'
import { addHorseWithThreeVisits, createLink } from '../e2e/support/shares.js'
import { addBiscuit, getHeading, WEEK_MS } from '../e2e/support/visits.js'
import { buildShare } from '../support/share-builder.js'
import { captureScreen } from './support/capture-screen.js'
import { LONG_HORSE_NAME } from './support/visit-records.js'

// The list is in order of ageMs, youngest first.
function addShare (account, ageMs, fields) {
  const { id: ownerId } = account.user
  const defaults = { horseName: 'Biscuit', visitIds: ['visit-1', 'visit-2'], firstVisitDate: '2026-12-01' }
  const identity = { id: `${ownerId}-${ageMs}`, ownerId, createdAt: Date.now() - ageMs }
  account.addRecord('shares', buildShare({ ...identity, ...defaults, ...fields }))
}

test('share create', async ({ account, openDevice }) => {
  account.addTeam({ name: 'Carter Farriery' })
  const { sharePath } = addHorseWithThreeVisits(account)
  const page = await openDevice(account, { path: sharePath })

  await page.getByRole('checkbox', { name: /^21 Oct 2025/ }).click()
  await page.getByRole('radio', { name: 'Vet' }).click()
  await captureScreen(page, 'share-create')

  await getButton(page, 'Choose media from 13 Jan 2026').click()
  await captureScreen(page, 'share-create-media')
  await getButton(page, 'Hide media from 13 Jan 2026').click()

  await page.getByRole('radio', { name: 'Team' }).click()
  await page.getByRole('radio', { name: 'Other' }).click()
  await page.getByLabel('Number of days').fill('120')
  await getButton(page, 'Create link').click()
  await expect(page.getByText('Enter a whole number from 1 to 90.')).toBeVisible()
  await captureScreen(page, 'share-create-invalid-days')

  await page.getByLabel('Number of days').fill('3')
  await createLink(page)
  await captureScreen(page, 'share-create-ready')
})

test('share create with 200 visits, with none, and with no signal', async ({ account, openDevice }) => {
  const horse = addBiscuit(account, { name: LONG_HORSE_NAME })
  const newHorse = addBiscuit(account)
  const visits = Array.from({ length: 200 }, (_, index) => account.addVisit(horse, {
    startedAt: Date.now() - (index + 1) * 3 * WEEK_MS,
    workType: 'trim',
    clientId: index < 2 ? horse.clientId : newHorse.clientId
  }))
  account.addMedia(visits[0], SAMPLE_VIDEOS[0], { hasAudio: true })
  const page = await openDevice(account, { path: `/horses/${horse.id}/share`, controls: { isOffline: true } })

  await expect(page.getByText('Video may have sound')).toBeVisible()
  await captureScreen(page, 'share-create-overflow-offline')
  await page.getByRole('button', { name: /197 more visits/ }).click()
  await captureScreen(page, 'share-create-all-visits')

  await getButton(page, 'Untick all').click()
  await getButton(page, 'Done').click()
  await setControls(page, { isOffline: false })
  await getButton(page, 'Create link').click()
  await expect(page.getByText('Tick at least one visit or photo.')).toBeVisible()
  await captureScreen(page, 'share-create-error')

  await restartApp(page, `/horses/${newHorse.id}/share`)
  await expect(getHeading(page, 'Nothing to share yet')).toBeVisible()
  await captureScreen(page, 'share-create-empty')
})

test('shared links', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/settings/shares' })
  await expect(getHeading(page, 'No links yet')).toBeVisible()
  await captureScreen(page, 'shares-empty')

  addShare(account, 1, { horseId: addBiscuit(account).id, viewCount: 3, includeNotes: true })
  addShare(account, 2, { horseId: 'deleted-horse', horseName: LONG_HORSE_NAME, recipientType: 'client' })
  addShare(account, 3, { horseName: 'Monty', recipientType: 'team', expiresAt: Date.now() - DAY_MS, viewCount: 1 })
  addShare(account, 4, { horseName: 'Pepper', revokedAt: Date.now() - WEEK_MS })
  await account.save()
  await restartApp(page, '/settings/shares')
  await expect(getHeading(page, 'Active')).toBeVisible()
  await captureScreen(page, 'shares')

  await setControls(page, { isOffline: true })
  await getButton(page, 'Revoke vet link for Biscuit').click()
  await captureScreen(page, 'shares-revoke')
  await getButton(page, 'Revoke link').click()
  await expect(page.getByText('The link wasn’t revoked')).toBeVisible()
  await captureScreen(page, 'shares-offline-error')
})
