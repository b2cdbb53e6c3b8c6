// Playwright fixtures: `account`, a new empty Account; `openDevice`, which opens the app in a new browser profile; and
// `admin`, for reading the server's side. An uncaught error in any device fails the test.

import { test as baseTest, expect } from '@playwright/test'

import { Account } from '../../../dev/sample-data/account.js'
import { getEmulatorAdmin } from '../../../dev/sample-data/emulator-admin.js'
import { restartApp, setControls, signIn, trackPictureRequests } from './device.js'

export { expect }

// Playwright reads a fixture's dependencies from the destructuring of its first parameter.
/* eslint-disable no-empty-pattern */
export const test = baseTest.extend({
  account: ({}, use) => use(new Account()),
  admin: ({}, use) => use(getEmulatorAdmin()),

  // openDevice(account, { path, controls, ...browser context options }) saves the account, signs in and resolves to the
  // page. controls apply after the sign-in. With a null account the device is signed out.
  openDevice: async ({ browser }, use) => {
    const contexts = []
    const pageErrors = []

    await use(async (account, { path, controls, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions)
      contexts.push(context)
      const page = await context.newPage()
      trackPictureRequests(page)
      page.on('pageerror', (error) => pageErrors.push(error.stack))
      await Promise.all([restartApp(page, path), account?.save()])
      if (account) await signIn(page, account.user)
      if (controls) await setControls(page, controls)
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(pageErrors).toEqual([])
  }
})
