import { readFile } from 'node:fs/promises'

import { strFromU8, unzipSync } from 'fflate'

import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { Account } from '../../dev/sample-data/account.js'
import { setControls } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { chooseImportFile } from './support/import.js'

function buildClientList ({ clientCount, horseCount }) {
  const lines = Array.from({ length: horseCount }, (_, horseIndex) => {
    const clientNumber = String(horseIndex % clientCount).padStart(3, '0')
    return `Client ${clientNumber};07700 900${clientNumber};Yard ${clientNumber};Horse ${horseIndex}`
  })
  return ['My round', 'Owner;Mobile;Yard;Horse', ...lines].join('\r\n')
}

test('import: 100 clients and 250 horses arrive offline and reach a second device', async ({ account, openDevice }) => {
  const page = await openDevice(account, { controls: { isOffline: true } })

  await page.getByRole('button', { name: /Import/ }).click()
  await chooseImportFile(page, buildClientList({ clientCount: 100, horseCount: 250 }))
  await page.getByRole('button', { name: 'Add to Clinch' }).click()
  await expect(page.getByText('Added 100 clients and 250 horses.')).toBeVisible()
  await setControls(page, { isOffline: false })
  await expect(page.getByRole('button', { name: /Backed up/ })).toBeVisible({ timeout: 120000 })

  const secondPage = await openDevice(account, { path: '/settings/export-all' })
  await expect(secondPage.getByText('100 clients · 250 horses · 0 visits')).toBeVisible()
  await secondPage.getByRole('button', { name: 'Back', exact: true }).click()
  await secondPage.getByRole('tab', { name: 'Clients' }).click()
  await secondPage.getByPlaceholder('Name, horse or yard').fill('horse 249')
  await expect(secondPage.getByRole('button', { name: /Client 049/ })).toBeVisible()
})

test('export all: the exported horses restore into an empty account', async ({ account, openDevice }) => {
  const { clients, horses } = addSamplePractice(account)
  const page = await openDevice(account, { path: '/settings/export-all' })

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Make the zip' }).click()
  ])
  const entries = unzipSync(await readFile(await download.path()))

  expect(Object.keys(entries).sort()).toEqual(['clients.csv', 'horses.csv', 'records.json', 'visits.csv'])
  const emptyPage = await openDevice(new Account(), { path: '/settings/import' })
  await chooseImportFile(emptyPage, strFromU8(entries['horses.csv']))
  await emptyPage.getByRole('button', { name: 'Add to Clinch' }).click()
  await expect(emptyPage.getByText(
    `Added ${Object.keys(clients).length} clients and ${Object.keys(horses).length} horses.`
  )).toBeVisible()
})
