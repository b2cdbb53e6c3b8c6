import { expect, test } from './support/fixtures.js'
import { getButton } from './support/media.js'

function addClients (account, clientCount) {
  for (let index = 0; index < clientCount; index++) account.addClient({ name: `Client ${100 + index}` })
}

test('acceptance 1: with no data, Clients shows an empty state with Add client', async ({ account, openDevice }) => {
  const page = await openDevice(account)

  await page.getByRole('tab', { name: 'Clients' }).click()

  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Add your first client' })).toBeVisible()
  await expect(getButton(page, 'Add client')).toBeVisible()
})

test('a client and horse added on one phone appear on another', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/clients' })
  await getButton(page, 'Add client').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Hannah Pryce')
  await page.getByRole('textbox', { name: 'Yard' }).fill('Oak Farm')
  await getButton(page, 'Save client').click()
  await getButton(page, 'Add horse').click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Biscuit')
  await getButton(page, 'Save horse').click()
  await expect(page.getByRole('heading', { name: 'Biscuit' })).toBeVisible()
  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Backed up')).toBeVisible()

  const secondPage = await openDevice(account, { path: '/clients' })

  await expect(secondPage.getByRole('button', { name: /Hannah Pryce/ })).toContainText('Oak Farm · 1 horse')
})

test('a client’s deletion reaches the server with their horses', async ({ account, admin, openDevice }) => {
  const client = account.addClient()
  const horse = account.addHorse(client)
  const page = await openDevice(account, { path: `/clients/${client.id}/edit` })

  await getButton(page, 'Delete client').click()
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await getButton(page, 'Delete').click()

  const readDeletedAt = async (path) => (await admin.firestore.doc(path).get()).get('deletedAt')
  await expect.poll(() => readDeletedAt(`clients/${client.id}`)).not.toBeNull()
  await expect.poll(() => readDeletedAt(`horses/${horse.id}`)).toBe(await readDeletedAt(`clients/${client.id}`))
})

test('Clients draws one screenful of a long list', async ({ account, openDevice }) => {
  addClients(account, 300)

  const page = await openDevice(account, { path: '/clients' })

  await expect(page.getByRole('button', { name: /Client 100/ })).toBeVisible()
  expect(await page.getByRole('button', { name: /Client \d/ }).count()).toBeLessThan(40)
})

test('Clients keeps its scroll position under a page and another tab', async ({ account, openDevice }) => {
  addClients(account, 40)
  const page = await openDevice(account, { path: '/clients', reducedMotion: 'no-preference' })
  await page.getByRole('button', { name: /Client 101/ }).hover()
  await page.mouse.wheel(0, 5000)

  await page.getByRole('button', { name: /Client 137/ }).click()
  await getButton(page, 'Back').click()
  await page.getByRole('tab', { name: 'Today' }).click()
  await page.getByRole('tab', { name: 'Clients' }).click()

  await expect(page.getByRole('button', { name: /Client 137/ })).toBeInViewport()
})

test('a swipe from the left edge goes back', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/clients/new' })

  await page.mouse.move(4, 400)
  await page.mouse.down()
  await page.mouse.move(300, 400, { steps: 10 })
  await page.mouse.up()

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible()
})
