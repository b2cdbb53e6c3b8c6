// Drives the preview in one browser profile, which stands for one phone.

import { getEmulatorAdmin } from '../../../dev/sample-data/emulator-admin.js'

const pictureRequestsByPage = new WeakMap()

export function trackPictureRequests (page) {
  const requests = new Set()
  pictureRequestsByPage.set(page, requests)
  page.on('request', (request) => /getDownloadUrl|thumbnail/.test(request.url()) && requests.add(request))
  page.on('requestfinished', (request) => requests.delete(request))
  page.on('requestfailed', (request) => requests.delete(request))
}

export function countPictureRequests (page) {
  return pictureRequestsByPage.get(page)?.size ?? 0
}

async function waitForPreview (page) {
  await page.waitForFunction(() => window.preview !== undefined, null, { timeout: 120000 })
}

// Restarts the app at path. Stored records, files, the sign-in and the controls are kept.
export async function restartApp (page, path = '/') {
  await page.goto(`/app.html?${new URLSearchParams({ path })}`)
  await waitForPreview(page)
}

// changes has the keys of dev/preview/controls.js, such as { isOffline: true }.
export function setControls (page, changes) {
  return page.evaluate((values) => window.preview.controls.set(values), changes)
}

export function simulateIncomingCall (page) {
  return page.evaluate(() => window.preview.controls.interrupt())
}

// Signs in without the email code, and waits until the account's records are on the device.
export async function signIn (page, user) {
  const token = await getEmulatorAdmin().auth.createCustomToken(user.id)
  await page.evaluate((customToken) => window.preview.services.auth.signInWithToken(customToken), token)
  if (user.displayName !== null) await page.getByTestId('top-page').waitFor({ timeout: 120000 })
}
