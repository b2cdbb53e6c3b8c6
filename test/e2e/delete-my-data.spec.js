import { SAMPLE_VOICE_NOTE } from '../../dev/sample-media/sample-media.js'
import { readAllDocuments } from '../functions/support/horse-history.js'
import { listKeys } from '../functions/support/object-stores.js'
import { restartApp, setControls } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { findSamplePhoto, getButton } from './support/media.js'
import { addInvitation, addTeamWithSharedHorse, listLocalFiles, readLocalDatabase } from './support/teams.js'

const NOTICE = 'Your account is closed and your data is being deleted.'

async function deleteData (page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await getButton(page, 'Delete everything').click()
  await expect(page.getByText(NOTICE)).toBeVisible()
}

async function waitUntilDone (admin, user) {
  const requestRef = admin.firestore.doc(`deletionRequests/${user.id}`)
  await expect.poll(async () => (await requestRef.get()).get('status'), { timeout: 90000 }).toBe('done')
}

// Every document that holds the user's id or address, by path.
async function findDocuments (admin, user) {
  const mentionsUser = (entry) => [user.id, user.email].some((text) => JSON.stringify(entry).includes(text))
  return Object.fromEntries(Object.entries(await readAllDocuments(admin)).filter(mentionsUser))
}

test('delete my data: only the finished request remains, and a teammate’s own records are intact', async (
  { account, admin, openDevice }
) => {
  const { user } = account
  const { apprentice, team, horse } = addTeamWithSharedHorse(account)
  const visit = account.addVisit(horse, { notes: 'Outside heel still low' })
  account.addMedia(visit, findSamplePhoto('lateral'))
  account.addMedia(visit, SAMPLE_VOICE_NOTE)
  account.addAuditEntry(visit)
  account.addCondition({ label: 'Keratoma' })
  addInvitation(account, { invitedBy: user.id, email: 'jo@example.com' })

  apprentice.team = team
  const apprenticeHorse = apprentice.addHorse(apprentice.addClient(), { name: 'Rowan', teamId: team.id })
  const apprenticeVisit = apprentice.addVisit(apprenticeHorse, { notes: 'Seated the shoe out' })
  apprentice.addMedia(apprenticeVisit, findSamplePhoto('solar'))
  account.addMedia(account.addVisit(apprenticeHorse, { notes: 'Covered for Alex' }), findSamplePhoto('dorsal'))
  await account.save()
  const apprenticePage = await openDevice(apprentice, { path: `/horses/${apprenticeHorse.id}` })
  await expect(apprenticePage.getByText('Covered for Alex')).toBeVisible()
  const apprenticeFileKeys = await listKeys(admin.objectStore, `${apprentice.user.id}/`)
  const page = await openDevice(account, { path: '/settings/delete-data' })

  await deleteData(page)
  await waitUntilDone(admin, user)

  expect(await readLocalDatabase(page, user)).toBe('{}')
  expect(await listLocalFiles(page, user)).toEqual([])

  await restartApp(apprenticePage, `/horses/${apprenticeHorse.id}`)
  await expect(apprenticePage.getByText('Seated the shoe out')).toBeVisible()
  await expect.poll(() => readLocalDatabase(apprenticePage, apprentice.user)).not.toMatch(/Covered for Alex|Biscuit/)
  expect((await admin.firestore.doc(`visits/${apprenticeVisit.id}`).get()).get('notes')).toBe('Seated the shoe out')
  expect(await listKeys(admin.objectStore, `${apprentice.user.id}/`)).toEqual(apprenticeFileKeys)

  expect(await findDocuments(admin, user)).toEqual({
    [`deletionRequests/${user.id}`]: { userId: user.id, requestedAt: expect.any(Number), status: 'done' }
  })
  expect(await listKeys(admin.objectStore, `${user.id}/`)).toEqual([])
  await expect(admin.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' })
})

test('delete my data: a second phone cannot send its unsent work, and clears itself', async (
  { account, admin, openDevice }
) => {
  const { user } = account
  account.addClient({ name: 'Hannah Pryce' })
  const firstPhone = await openDevice(account, { path: '/settings/delete-data' })
  const secondPhone = await openDevice(account, { path: '/clients/new', controls: { isOffline: true } })
  await secondPhone.getByRole('textbox', { name: 'Name' }).fill('Tom Ashby')
  await secondPhone.getByRole('button', { name: /^Save/ }).click()
  await expect.poll(() => readLocalDatabase(secondPhone, user)).toContain('Tom Ashby')
  await deleteData(firstPhone)
  await waitUntilDone(admin, user)

  await setControls(secondPhone, { isOffline: false })

  await expect(secondPhone.getByText(NOTICE)).toBeVisible()
  expect(await readLocalDatabase(secondPhone, user)).toBe('{}')
  expect(Object.keys(await findDocuments(admin, user))).toEqual([`deletionRequests/${user.id}`])
})
