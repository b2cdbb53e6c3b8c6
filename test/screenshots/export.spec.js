import { writeFile } from 'node:fs/promises'
import path from 'node:path'

import { SCREENSHOT_DIRECTORY } from '../../dev/paths.js'
import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { getButton } from '../e2e/support/media.js'
import { addHorseWithThreeVisits, exportFile } from '../e2e/support/shares.js'
import { getHeading } from '../e2e/support/visits.js'
import { captureScreen } from './support/capture-screen.js'

test('export of a horse', async ({ account, openDevice }) => {
  const { visits, exportPath } = addHorseWithThreeVisits(account)
  account.addAuditEntry(visits[1], { oldValue: 'Packed frog', newValue: visits[1].notes, at: visits[1].endedAt })
  const page = await openDevice(account, { path: exportPath })
  await expect(page.getByText('Holds the records of')).toBeVisible()
  await captureScreen(page, 'export')

  await page.route('**/pdf', () => {})
  await page.getByRole('switch', { name: 'Include edit history' }).click()
  await getButton(page, 'Export PDF').click()
  await expect(page.getByRole('progressbar', { name: 'Laying out pages' })).toBeVisible()
  await captureScreen(page, 'export-progress')
  await getButton(page, 'Cancel').click()
  await page.unrouteAll({ behavior: 'ignoreErrors' })

  await writeFile(path.join(SCREENSHOT_DIRECTORY, 'export.pdf'), (await exportFile(page, 'Export PDF')).bytes)
  await captureScreen(page, 'export-ready')
})

test('export of a date range', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/settings/export' })
  await captureScreen(page, 'export-start')
  await getButton(page, 'Horse: Choose a horse').click()
  await captureScreen(page, 'export-choose-horse')
  await getButton(page, 'Close').click()

  await page.getByRole('radio', { name: 'Dates' }).click()
  await captureScreen(page, 'export-range')

  await page.getByRole('radio', { name: 'Zip' }).click()
  await setControls(page, { isStorageFull: true })
  await getButton(page, 'Export zip').click()
  await expect(getHeading(page, 'The file wasn’t made')).toBeVisible()
  await captureScreen(page, 'export-error')

  await setControls(page, { isStorageFull: false, isOffline: true })
  await getButton(page, 'Try again').click()
  await expect(page.getByRole('heading', { name: /^Couldn’t get/ })).toBeVisible()
  await captureScreen(page, 'export-missing')
})

test('export with nothing to export', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/settings/export?scope=unsent', controls: { isOffline: true } })
  await page.getByRole('radio', { name: 'Dates' }).click()

  await expect(page.getByText('There is nothing to export')).toBeVisible()
  await captureScreen(page, 'export-empty-offline')
})
