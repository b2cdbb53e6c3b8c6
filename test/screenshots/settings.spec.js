import path from 'node:path'

import { SAMPLE_MEDIA_DIRECTORY } from '../../dev/paths.js'
import { Account } from '../../dev/sample-data/account.js'
import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { SAMPLE_VIDEOS } from '../../dev/sample-media/sample-media.js'
import { restartApp, setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { addOpenVisit, findSamplePhoto, pickFromLibrary } from '../e2e/support/media.js'
import { captureScreen } from './support/capture-screen.js'
import { clickButton } from './support/click-button.js'

test('settings', async ({ openDevice }) => {
  const account = new Account({ email: `sam.${Date.now().toString(36)}@example.com` })
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/settings' })
  await captureScreen(page, 'settings')

  await clickButton(page, /^Account/)
  await captureScreen(page, 'account')
  await clickButton(page, 'Back')

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'settings-end')

  await clickButton(page, 'Sign out')
  await captureScreen(page, 'settings-sign-out')
})

test('backup', async ({ account, admin, openDevice }) => {
  const { clients } = addSamplePractice(account)
  const page = await openDevice(account, { path: '/clients' })
  await clickButton(page, 'Backed up')
  await captureScreen(page, 'sync-done')
  await clickButton(page, 'Back')

  await setControls(page, { isOffline: true })
  await clickButton(page, /Hannah Pryce/)
  await clickButton(page, 'Edit')
  await page.getByLabel('Yard', { exact: true }).fill('Oak Farm Livery')
  await clickButton(page, 'Save client')
  await clickButton(page, 'Back')
  await clickButton(page, /to send/)
  await captureScreen(page, 'sync-offline')

  // The rules refuse a write to a document that belongs to someone else.
  await admin.firestore.collection('clients').doc(clients['Hannah Pryce'].id).update({ ownerId: 'another-user' })
  await setControls(page, { isOffline: false })
  await expect(page.getByRole('heading', { name: 'Failed' })).toBeVisible()
  await captureScreen(page, 'sync-failed')
})

test('backup with uploads', async ({ account, openDevice }) => {
  const { visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: '/settings/storage', controls: { isOffline: true, isWifi: false } })
  await page.getByRole('switch', { name: 'Upload videos on Wi-Fi only' }).click()
  await expect(page.getByRole('switch', { name: 'Upload videos on Wi-Fi only' })).toBeChecked()
  await restartApp(page, visitPath)
  const samples = [findSamplePhoto('lateral'), SAMPLE_VIDEOS[0]]
  await pickFromLibrary(page, samples.map(({ fileName }) => path.join(SAMPLE_MEDIA_DIRECTORY, fileName)))
  await expect(page.getByText('2 of 2 to send')).toBeVisible()
  await restartApp(page, '/sync')
  // Thumbnails are sent, and each original stalls at 60%.
  await page.evaluate(() => {
    const { files } = window.preview.services
    const { upload } = files
    files.upload = (uri, url, options) => (
      uri.includes('thumbnail') ? upload(uri, url, options) : new Promise(() => options.onProgress(0.6))
    )
  })

  await setControls(page, { isOffline: false })

  await expect(page.getByText('60%')).toBeVisible()
  await expect(page.getByText('Needs Wi-Fi')).toBeVisible()
  await captureScreen(page, 'sync-uploading')
})

test('records that fail to open', async ({ account, openDevice }) => {
  const page = await openDevice(account)
  await page.addInitScript(() => {
    const { open } = indexedDB
    indexedDB.open = (name, version) => {
      if (name === 'clinch-device') throw new Error('Simulated failure')
      return open.call(indexedDB, name, version)
    }
  })

  await restartApp(page)

  await expect(page.getByRole('heading', { name: 'Records didn’t open' })).toBeVisible()
  await captureScreen(page, 'startup-error')
})

test('a screen that fails to open', async ({ account, openDevice }) => {
  account.addClient({ name: 'Hannah Pryce' })
  const page = await openDevice(account, { path: '/clients' })
  await page.evaluate(() => {
    window.preview.services.appState.subscribe = () => { throw new Error('Simulated failure') }
  })

  await clickButton(page, /Hannah Pryce/)

  await expect(page.getByText('This screen didn’t open')).toBeVisible()
  await captureScreen(page, 'page-error')
})
