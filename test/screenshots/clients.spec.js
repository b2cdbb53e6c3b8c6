import { Account } from '../../dev/sample-data/account.js'
import { addSamplePractice } from '../../dev/sample-data/sample-practice.js'
import { setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { captureScreen } from './support/capture-screen.js'
import { clickButton } from './support/click-button.js'

const LONG_NAME = 'The Honourable Mrs Philippa Featherstonehaugh-Cholmondeley and Partners, Limited'

test('clients list and detail', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/clients' })
  await captureScreen(page, 'clients')

  await page.getByRole('searchbox').fill('zebra')
  await expect(page.getByText('No matches')).toBeVisible()
  await captureScreen(page, 'clients-no-matches')

  await page.getByRole('searchbox').fill('bisc')
  await clickButton(page, /Hannah Pryce/)
  await captureScreen(page, 'client-detail')

  await clickButton(page, 'Edit')
  await captureScreen(page, 'client-form')

  await clickButton(page, 'Delete client')
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await captureScreen(page, 'client-delete')

  await clickButton(page, /^Delete$/)
  await clickButton(page, 'Clear search')
  await captureScreen(page, 'clients-after-delete')
})

test('first client', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/clients', controls: { isOffline: true } })
  await captureScreen(page, 'clients-empty')

  await clickButton(page, 'Add client')
  await page.getByLabel('Email').fill('hannah@')
  await clickButton(page, 'Save client')
  await captureScreen(page, 'client-form-errors')

  await clickButton(page, 'Close')
  await captureScreen(page, 'client-form-discard')
  await clickButton(page, 'Keep editing')

  await page.getByLabel('Name', { exact: true }).fill('Hannah Pryce')
  await page.getByLabel('Email').fill('')
  await setControls(page, { isStorageFailing: true })
  await clickButton(page, 'Save client')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'client-form-save-failed')

  await setControls(page, { isStorageFailing: false })
  await clickButton(page, 'Save client')
  await expect(page.getByText('No horses yet')).toBeVisible()
  await captureScreen(page, 'client-detail-empty')
})

test('long names, archived horses and shared horses', async ({ account, openDevice }) => {
  const teammate = new Account({ displayName: 'Alex Moor' })
  const team = teammate.addTeam({ name: 'Moor Farriers', members: [account] })
  teammate.addHorse(teammate.addClient({ name: 'Jo Whitaker', location: 'High Barn' }), { teamId: team.id })
  await teammate.save()
  const client = account.addClient({ name: LONG_NAME, location: 'Upper Llanfihangel-yng-Ngwynfa Livery and Stud' })
  account.addHorse(client, { name: 'Ballynahinch Midnight Serenade of Castlewellan the Second', breed: 'Cob' })
  account.addHorse(client, { name: 'Old Tom', archivedAt: Date.now() })
  const page = await openDevice(account, { path: '/clients' })
  await expect(page.getByText('Shared with you')).toBeVisible()
  await captureScreen(page, 'clients-overflow')

  await clickButton(page, /The Honourable/)
  await captureScreen(page, 'client-detail-overflow')
})

test('horse form', async ({ account, openDevice }) => {
  account.addTeam({ name: 'Carter Farriers' })
  const { horses } = addSamplePractice(account)
  const page = await openDevice(account, { path: `/horses/${horses.Biscuit.id}/edit` })
  await captureScreen(page, 'horse-form')

  await page.getByRole('button', { name: 'Delete horse' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'horse-form-manage')

  await clickButton(page, 'Add tag')
  await page.getByLabel('Tag', { exact: true }).fill('')
  await captureScreen(page, 'horse-form-add-tag')
})

test('new horse', async ({ account, openDevice }) => {
  addSamplePractice(account)
  const page = await openDevice(account, { path: '/horses/new' })
  await page.getByLabel('Age', { exact: true }).fill('51')
  await clickButton(page, 'Save horse')
  await captureScreen(page, 'horse-form-errors')

  await clickButton(page, /^Client:/)
  await captureScreen(page, 'horse-form-client')
  await page.getByRole('radio', { name: /Hannah Pryce/ }).click()

  await clickButton(page, /^Last shod/)
  await captureScreen(page, 'horse-form-date')
})

test('a record that is gone', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/clients/unknown' })

  await expect(page.getByText('This client isn’t here')).toBeVisible()
  await captureScreen(page, 'missing-record')
})
