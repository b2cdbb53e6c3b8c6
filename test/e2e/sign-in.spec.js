import { randomUUID } from 'node:crypto'

import { restartApp, setControls } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { waitForCode } from './support/mailbox.js'
import { enterCode, requestCode } from './support/sign-in.js'

test('a new farrier signs in with the emailed code and gives their name', async ({ openDevice, admin }) => {
  const email = `${randomUUID()}@example.com`
  const page = await openDevice(null)

  await requestCode(page, ` ${email.toUpperCase()} `)
  const code = await waitForCode(email)
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`)
  await page.getByLabel('Your name').fill('Sam Carter')
  await page.getByRole('button', { name: 'Continue' }).click()

  await expect(page.getByRole('heading', { name: 'Add your first client' })).toBeVisible()
  const userQuery = admin.firestore.collection('users').where('email', '==', email)
  await expect.poll(async () => (await userQuery.get()).docs[0].get('displayName')).toBe('Sam Carter')
})

test('a wrong code is refused with the tries left', async ({ account, openDevice }) => {
  const page = await openDevice(null)
  await requestCode(page, account.user.email)
  const code = await waitForCode(account.user.email)

  await enterCode(page, code === '000000' ? '000001' : '000000')

  await expect(page.getByRole('alert')).toHaveText('That code isn’t right. 4 tries left.')
})

test('signing in on a new phone restores the records', async ({ account, openDevice }) => {
  account.addClient({ name: 'Hannah Pryce' })
  await account.save()
  const page = await openDevice(null, { path: '/clients' })

  await requestCode(page, account.user.email)
  await enterCode(page, await waitForCode(account.user.email))

  await expect(page.getByRole('button', { name: /Hannah Pryce/ })).toBeVisible()
})

test('work that is unsent at sign-out is sent after the next sign-in', async ({ account, admin, openDevice }) => {
  const page = await openDevice(account, { path: '/clients/new', controls: { isOffline: true } })
  await page.getByLabel('Name', { exact: true }).fill('Hannah Pryce')
  await page.getByRole('button', { name: 'Save client' }).click()
  await expect(page.getByRole('heading', { name: 'Hannah Pryce' })).toBeVisible()
  await restartApp(page, '/settings')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()

  await setControls(page, { isOffline: false })
  await requestCode(page, account.user.email)
  await enterCode(page, await waitForCode(account.user.email))

  const clientQuery = admin.firestore.collection('clients').where('ownerId', '==', account.user.id)
  await expect.poll(async () => (await clientQuery.get()).docs.map((client) => client.get('name')))
    .toEqual(['Hannah Pryce'])
})
