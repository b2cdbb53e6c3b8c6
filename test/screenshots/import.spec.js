import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { chooseImportFile } from '../e2e/support/import.js'
import { captureScreen } from './support/capture-screen.js'

const CLIENT_LIST = `Owner,Mobile,Yard,Horse,Age,Last shod,Price
Maya Okafor,07700 900201,Long Meadow,Comet,7,03/04/2026,85
,,,Bracken,12,,85
Tom Ashby,07700 900103,Mill Lane,Clover,5,,40
Hannah Pryce,07700 900101,Oak Farm,Biscuit,14,,60
The Right Honourable Lady Arabella Featherstonehaugh-Cholmondeley of Much Wenlock,,,,,,
Lady Arabella Featherstonehaugh-Cholmondeley of Much Wenlock,,The Old Rectory Stables,Sir Galahad,9,,120
Rhys Bevan,07700 900203,Ty Gwyn,Dai,51,,40`

test('import', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/settings/import' })
  await captureScreen(page, 'import-start')

  await chooseImportFile(page, Buffer.from('Name\nSchärer', 'latin1'))
  await expect(page.getByText(/CSV UTF-8”/)).toBeVisible()
  await captureScreen(page, 'import-refused')

  await chooseImportFile(page, CLIENT_LIST)
  await page.getByRole('button', { name: 'See why' }).waitFor()
  await captureScreen(page, 'import-preview')

  await page.getByRole('button', { name: 'See why' }).click()
  await captureScreen(page, 'import-row-errors')
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('button', { name: /^Columns/ }).click()
  await captureScreen(page, 'import-columns')
  await page.getByRole('button', { name: /^Price/ }).click()
  await captureScreen(page, 'import-column-meaning')
})

test('import of a file that adds nothing, then export all', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/settings' })
  await page.getByRole('button', { name: /^Import/ }).click()
  await chooseImportFile(page, 'Owner\nTom Ashby')
  await expect(page.getByText('Nothing new to add')).toBeVisible()
  await captureScreen(page, 'import-nothing-new')

  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await page.getByRole('button', { name: /^Export all/ }).click()
  await expect(page.getByText('Three spreadsheets')).toBeVisible()
  await captureScreen(page, 'export-all')
})

test('export all with no records', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/settings/export-all' })

  await expect(page.getByText('Nothing to export yet')).toBeVisible()
  await captureScreen(page, 'export-all-empty')
})
