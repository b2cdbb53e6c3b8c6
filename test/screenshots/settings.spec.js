import { Account } from '../../dev/sample-data/account.js'
import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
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
