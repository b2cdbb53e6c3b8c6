import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { waitForCode } from '../e2e/support/mailbox.js'
import { enterCode, requestCode } from '../e2e/support/sign-in.js'
import { captureScreen } from './support/capture-screen.js'

test('first sign-in', async ({ openDevice }) => {
  const email = `sam.${Date.now().toString(36)}@example.com`
  const page = await openDevice(null, { controls: { isOffline: true } })
  await expect(page.getByLabel('Email')).toBeVisible()
  await captureScreen(page, 'sign-in-email')

  await requestCode(page, email)
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible()
  await captureScreen(page, 'sign-in-offline')

  await setControls(page, { isOffline: false })
  await page.getByRole('button', { name: 'Try again' }).click()
  const code = await waitForCode(email)
  await enterCode(page, code === '481907' ? '481908' : '481907')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'sign-in-wrong-code')

  await enterCode(page, code)
  await expect(page.getByLabel('Your name')).toBeVisible()
  await captureScreen(page, 'sign-in-name')
})

test('restoring a new phone', async ({ account, openDevice }) => {
  addSamplePractice(account)
  await account.save()
  const page = await openDevice(null)
  // The request for visits is never answered, which holds the restore part-way.
  await page.route(/:runQuery/, (route) => route.request().postData().includes('"visits"') || route.continue())
  await requestCode(page, account.user.email)
  await enterCode(page, await waitForCode(account.user.email))

  await expect(page.getByText(/records so far/)).toBeVisible()
  await captureScreen(page, 'sign-in-restore')
})
