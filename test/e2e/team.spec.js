import { DAY_MS } from '#shared/limits.js'

import { Account } from '../../dev/sample-data/account.js'
import { restartApp, setControls } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { waitForEmail } from './support/mailbox.js'
import { findSamplePhoto, getButton } from './support/media.js'
import { addTeamWithSharedHorse, listLocalFiles, readLocalDatabase } from './support/teams.js'

const getTopPage = (page) => page.getByTestId('top-page')

async function recordVisitWithPhoto (page, notes) {
  await getButton(page, 'New visit').click()
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes)
  await getButton(page, 'Photo').click()
  await getButton(page, 'Take photo').click()
  await expect(getButton(page, 'View 1 photo')).toBeVisible()
  await getButton(page, 'Close').click()
  await getButton(page, 'End visit').click()
}

async function listOwnedDocuments (admin, collection, user) {
  const { docs } = await admin.firestore.collection(collection).where('ownerId', '==', user.id).get()
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }))
}

test('team: an apprentice joins, records a visit offline, and is removed', async ({ account, admin, openDevice }) => {
  test.slow()
  const client = account.addClient({ name: 'Hannah Pryce', location: 'Oak Farm', phone: '07700 900123' })
  const horse = account.addHorse(client, { name: 'Biscuit' })
  account.addHorse(client, { name: 'Monty' })
  const ownerVisit = account.addVisit(horse, {
    startedAt: Date.now() - 42 * DAY_MS,
    notes: 'Outside heel still low',
    conditionIds: ['keratoma'],
    conditionLabels: { keratoma: 'Keratoma' }
  })
  const ownerPhoto = account.addMedia(ownerVisit, findSamplePhoto('lateral'))
  const apprentice = new Account({ displayName: 'Alex Reid' })
  const ownerPage = await openDevice(account, { path: '/settings/team' })
  const horsePath = `/horses/${horse.id}`

  await test.step('the owner creates a team and invites the apprentice by email', async () => {
    await getButton(ownerPage, 'Create a team').click()
    await ownerPage.getByLabel('Team name').fill('Carter Farriery')
    await getButton(ownerPage, 'Create team').click()
    await getButton(ownerPage, 'Invite a farrier').click()
    await ownerPage.getByLabel('Email').fill(apprentice.user.email)
    await getButton(ownerPage, 'Send invitation').click()

    await expect(ownerPage.getByText('7 days left')).toBeVisible()
    expect((await waitForEmail(apprentice.user.email)).text).toContain('Carter Farriery')
  })

  const apprenticePage = await openDevice(apprentice)

  await test.step('the apprentice accepts from Today', async () => {
    await getButton(apprenticePage, 'View').click()
    await getButton(apprenticePage, 'Accept').click()

    await expect(apprenticePage.getByText('Alex Reid (you)')).toBeVisible()
  })

  await test.step('the owner shares one horse', async () => {
    await ownerPage.getByRole('button', { name: /^Your horses/ }).click()
    await ownerPage.getByRole('checkbox', { name: /^Biscuit/ }).click()
    await getButton(ownerPage, 'Share 1 horse').click()

    await expect(getTopPage(ownerPage).getByText('Sharing saved')).toBeVisible()
  })

  await test.step('the apprentice reads its history, but not the client’s details or the other horse', async () => {
    await restartApp(apprenticePage, '/clients')
    await apprenticePage.getByRole('button', { name: /Biscuit/ }).click()
    await getTopPage(apprenticePage).getByText('Outside heel still low').click()

    await expect(getTopPage(apprenticePage).getByText('Keratoma')).toBeVisible()
    await expect(apprenticePage.getByRole('textbox', { name: 'Notes' })).toHaveCount(0)
    expect(await readLocalDatabase(apprenticePage, apprentice.user)).not.toMatch(/07700 900123|Monty/)
  })

  await test.step('the apprentice records a visit and a photo without signal', async () => {
    await setControls(apprenticePage, { isOffline: true })
    await restartApp(apprenticePage, horsePath)
    await recordVisitWithPhoto(apprenticePage, 'Refitted the left fore')
    expect(await listOwnedDocuments(admin, 'visits', apprentice.user)).toEqual([])

    await setControls(apprenticePage, { isOffline: false })

    await expect.poll(() => listOwnedDocuments(admin, 'media', apprentice.user))
      .toMatchObject([{ uploadState: 'done', horseOwnerId: account.user.id }])
  })

  await test.step('the owner sees that visit with its author and photo', async () => {
    const [photo] = await listOwnedDocuments(admin, 'media', apprentice.user)
    await restartApp(ownerPage, horsePath)
    await getTopPage(ownerPage).getByText('Refitted the left fore').click()

    await expect(getTopPage(ownerPage).getByText(/Alex Reid/).first()).toBeVisible()
    await expect.poll(async () => JSON.stringify(await listLocalFiles(ownerPage, account.user))).toContain(photo.id)
  })

  await test.step('removal clears the apprentice’s phone, and the owner keeps the visit', async () => {
    await restartApp(ownerPage, '/settings/team')
    await getButton(ownerPage, 'Remove Alex Reid').click()
    await getButton(ownerPage, 'Remove').click()
    await expect(ownerPage.getByText('Alex Reid has been removed')).toBeVisible()

    await restartApp(apprenticePage, '/settings/team')
    await expect(apprenticePage.getByText('Work as a team')).toBeVisible()
    expect(await readLocalDatabase(apprenticePage, apprentice.user)).not.toContain('Outside heel still low')
    expect(JSON.stringify(await listLocalFiles(apprenticePage, apprentice.user))).not.toContain(ownerPhoto.id)

    await restartApp(ownerPage, horsePath)
    await expect(getTopPage(ownerPage).getByText('Refitted the left fore')).toBeVisible()
  })
})

test('team: inviting a member’s address names the cause', async ({ account, openDevice }) => {
  const { apprentice } = addTeamWithSharedHorse(account)
  const page = await openDevice(account, { path: '/settings/team' })

  await getButton(page, 'Invite a farrier').click()
  await page.getByLabel('Email').fill(apprentice.user.email)
  await getButton(page, 'Send invitation').click()

  await expect(page.getByText(`${apprentice.user.email} is already in your team.`)).toBeVisible()
})

test('team: unsharing takes the horse off a teammate’s phone but keeps unsent work', async (
  { account, admin, openDevice }
) => {
  const { apprentice, horse } = addTeamWithSharedHorse(account)
  account.addVisit(horse, { notes: 'Outside heel still low' })
  const ownerPage = await openDevice(account, { path: `/horses/${horse.id}/edit` })
  const apprenticePage = await openDevice(apprentice, { path: `/horses/${horse.id}`, controls: { isOffline: true } })
  await recordVisitWithPhoto(apprenticePage, 'Refitted the left fore')

  await ownerPage.getByRole('switch', { name: 'Share with team' }).click()
  await expect(ownerPage.getByText('Biscuit is no longer shared')).toBeVisible()
  await setControls(apprenticePage, { isOffline: false })

  await expect.poll(() => readLocalDatabase(apprenticePage, apprentice.user)).not.toContain('Outside heel still low')
  expect(await readLocalDatabase(apprenticePage, apprentice.user)).toContain('Refitted the left fore')
  expect(await listLocalFiles(apprenticePage, apprentice.user)).toHaveLength(2)
  expect(await listOwnedDocuments(admin, 'visits', apprentice.user)).toEqual([])
})

test('team: a deleted client leaves a teammate’s lists, and Restore brings it back', async (
  { account, admin, openDevice }
) => {
  const { apprentice, client, horse } = addTeamWithSharedHorse(account)
  const readDeletedAt = async () => (await admin.firestore.doc(`horses/${horse.id}`).get()).get('deletedAt')
  const ownerPage = await openDevice(account, { path: `/clients/${client.id}/edit` })
  const apprenticePage = await openDevice(apprentice, { path: '/clients' })
  const sharedHorse = apprenticePage.getByRole('button', { name: /Biscuit/ })
  await expect(sharedHorse).toBeVisible()

  await getButton(ownerPage, 'Delete client').click()
  await ownerPage.getByLabel('Type DELETE to confirm').fill('DELETE')
  await getButton(ownerPage, 'Delete').click()
  await expect.poll(readDeletedAt).not.toBeNull()
  await restartApp(apprenticePage, '/clients')
  await expect(getButton(apprenticePage, 'Add client')).toBeVisible()
  await expect(sharedHorse).toHaveCount(0)

  await restartApp(ownerPage, '/settings/recently-deleted')
  await getButton(ownerPage, 'Restore Hannah Pryce').click()
  await expect.poll(readDeletedAt).toBeNull()
  await restartApp(apprenticePage, '/clients')
  await expect(sharedHorse).toBeVisible()
})
