import { DAY_MS } from '#shared/limits.js'

import { Account } from '../../dev/sample-data/account.js'
import { SAMPLE_VOICE_NOTE } from '../../dev/sample-media/sample-media.js'
import { restartApp, setControls } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { waitForCode } from './support/mailbox.js'
import { getButton, readStoredFile } from './support/media.js'
import { addHorseWithThreeVisits, createLink, openLink, PRIVATE_NOTE } from './support/shares.js'
import { addBiscuit, getHeading, getNotesField, takePhoto } from './support/visits.js'

const UNAVAILABLE_TITLE = 'This link is no longer available'

const getFirstPhoto = (page) => page.getByRole('img', { name: 'Photo · Left fore · side' }).first()

test('acceptance 9: an expired link is no longer available', async ({ account, openDevice, admin, context }) => {
  const { photos, sharePath } = addHorseWithThreeVisits(account)
  const url = await createLink(await openDevice(account, { path: sharePath }))
  const page = await openLink(context, url)
  await expect(getHeading(page, 'Biscuit')).toBeVisible()

  const { docs: [share] } = await admin.firestore.collection('shares').where('url', '==', url).get()
  await share.ref.update({ expiresAt: Date.now() - DAY_MS })
  await page.reload()

  await expect(getHeading(page, UNAVAILABLE_TITLE)).toBeVisible()
  await expect(page.getByText('Biscuit')).toHaveCount(0)
  expect((await context.request.get(`${url}/media/${photos[0].id}/original`)).status()).toBe(404)
})

test('acceptance 10: with notes off, media and dates show and notes do not', async ({
  account, openDevice, admin, context
}) => {
  const { visits, photos, voiceNote, sharePath } = addHorseWithThreeVisits(account)
  account.addAuditEntry(visits[2], { oldValue: 'An earlier draft', newValue: PRIVATE_NOTE })
  const url = await createLink(await openDevice(account, { path: sharePath }))

  const page = await openLink(context, url)

  for (const date of ['Tue 21 Oct 2025', 'Tue 2 Dec 2025', 'Tue 13 Jan 2026']) {
    await expect(getHeading(page, date)).toBeVisible()
  }
  await expect(getFirstPhoto(page)).toHaveJSProperty('naturalWidth', 480)
  const privateTexts = [...visits.map(({ notes }) => notes), 'An earlier draft', SAMPLE_VOICE_NOTE.text, voiceNote.id]
  for (const address of [url, `${url}?page=all`, `${url}/files`]) {
    const body = await (await context.request.get(address)).text()
    expect(body).toContain(photos[0].sha256)
    for (const text of privateTexts) expect(body).not.toContain(text)
  }
  const readOriginal = (media) => context.request.get(`${url}/media/${media.id}/original`)
  expect(await (await readOriginal(photos[0])).body()).toEqual(await readStoredFile(admin, photos[0]))
  expect((await readOriginal(voiceNote)).status()).toBe(404)
})

test('share: work done without signal is sent before its link is made', async ({ account, openDevice, context }) => {
  const horse = addBiscuit(account)
  const visit = account.addVisit(horse, { startedAt: Date.now() - DAY_MS })
  const visitPath = `/horses/${horse.id}/visits/${visit.id}`
  const app = await openDevice(account, { path: visitPath, controls: { isOffline: true } })
  await getNotesField(app).fill('Written in the van')
  await takePhoto(app)
  await restartApp(app, `/horses/${horse.id}/share`)
  await app.getByRole('switch', { name: 'Include notes' }).click()
  await expect(getButton(app, 'Create link')).toBeDisabled()

  await setControls(app, { isOffline: false, uploads: 'failing' })
  const page = await openLink(context, await createLink(app))

  for (const text of ['Written in the van', 'Still uploading', 'Edited later', 'Added later']) {
    await expect(page.getByRole('article').getByText(text).first()).toBeVisible()
  }
})

test('share: a revoked link stops working', async ({ account, openDevice, context }) => {
  const app = await openDevice(account, { path: addHorseWithThreeVisits(account).sharePath })
  const page = await openLink(context, await createLink(app))
  await restartApp(app, '/settings/shares')
  await expect(app.getByText('1 view')).toBeVisible()

  await getButton(app, 'Revoke client link for Biscuit').click()
  await getButton(app, 'Revoke link').click()

  await expect(getHeading(app, 'Ended')).toBeVisible()
  await page.reload()
  await expect(getHeading(page, UNAVAILABLE_TITLE)).toBeVisible()
})

test('team link: opens only for a current member', async ({ account, openDevice, context }) => {
  const apprentice = new Account({ displayName: 'Alex Reid' })
  account.addTeam({ name: 'Carter Farriery', members: [apprentice] })
  const { sharePath } = addHorseWithThreeVisits(account)
  await apprentice.save()
  const app = await openDevice(account, { path: sharePath })
  await app.getByRole('radio', { name: 'Team' }).click()
  const page = await openLink(context, await createLink(app))
  await expect(page.getByText('Biscuit')).toHaveCount(0)

  await page.getByLabel('Email').fill(apprentice.user.email)
  await getButton(page, 'Send code').click()
  await page.getByLabel('Code').fill(await waitForCode(apprentice.user.email))
  await getButton(page, 'Open records').click()
  await expect(getFirstPhoto(page)).toHaveJSProperty('naturalWidth', 480)

  await app.evaluate((userId) => window.preview.services.callFunction('removeMember', { userId }), apprentice.user.id)
  await page.reload()
  await expect(getHeading(page, 'This link is for the team')).toBeVisible()
})
