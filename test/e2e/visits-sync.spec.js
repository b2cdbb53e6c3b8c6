import { randomUUID } from 'node:crypto'

import { restartApp, setControls } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { waitForCode } from './support/mailbox.js'
import { getButton } from './support/media.js'
import { getHeading, getNotesField, getTopPage, takePhoto } from './support/visits.js'

const NOTES = 'Outside heel still low. Left a little more length.'

const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text)
const getPhotoTile = (page, uploadState) => getButton(page, `Photo · ${uploadState}`)

// emailCount is how many emails the address has received, this sign-in's included.
async function signInWithCode (page, email, emailCount) {
  await fillField(page, 'Email', email)
  await getButton(page, 'Send code').click()
  await fillField(page, 'Code', await waitForCode(email, emailCount))
  await getButton(page, 'Sign in').click()
}

test('offline visit sync: a visit recorded with no signal reaches a second phone', async ({ openDevice }) => {
  const email = `${randomUUID()}@example.com`
  const firstPhone = await openDevice(null)

  await test.step('the farrier signs in and loses the signal', async () => {
    await signInWithCode(firstPhone, email, 1)
    await fillField(firstPhone, 'Your name', 'Sam Carter')
    await getButton(firstPhone, 'Continue').click()
    await expect(getHeading(firstPhone, 'Add your first client')).toBeVisible()
    await setControls(firstPhone, { isOffline: true })
  })

  await test.step('they add a client and a horse', async () => {
    await getButton(firstPhone, 'Add client').click()
    await fillField(firstPhone, 'Name', 'Hannah Pryce')
    await fillField(firstPhone, 'Yard', 'Oak Farm')
    await getButton(firstPhone, 'Save client').click()
    await getButton(firstPhone, 'Add horse').click()
    await fillField(firstPhone, 'Name', 'Biscuit')
    await getButton(firstPhone, 'Save horse').click()
  })

  await test.step('they start a visit, take a photo and write notes', async () => {
    await getButton(firstPhone, 'New visit').click()
    await takePhoto(firstPhone)
    await getNotesField(firstPhone).pressSequentially(NOTES)
    await expect(getTopPage(firstPhone).getByText('Saved', { exact: true })).toBeVisible()
  })

  await test.step('everything survives a restart with no signal', async () => {
    await restartApp(firstPhone)
    await expect(firstPhone.getByRole('button', { name: /4 to send/ })).toBeVisible()
    await firstPhone.getByRole('button', { name: /^In progress.*Biscuit/ }).click()
    await expect(getNotesField(firstPhone)).toHaveValue(NOTES)
    await expect(getPhotoTile(firstPhone, 'Waiting to send').locator('img')).toBeVisible()
  })

  await test.step('the signal returns', async () => {
    await getButton(firstPhone, 'Back').click()
    await setControls(firstPhone, { isOffline: false })
    await expect(firstPhone.getByRole('button', { name: /Backed up/ })).toBeVisible({ timeout: 60000 })
  })

  await test.step('a second phone shows it all', async () => {
    const secondPhone = await openDevice(null)
    await signInWithCode(secondPhone, email, 2)
    await secondPhone.getByRole('button', { name: /^In progress.*Biscuit Hannah Pryce · Oak Farm/ }).click()
    await expect(getNotesField(secondPhone)).toHaveValue(NOTES)
    await getPhotoTile(secondPhone, 'Backed up').click()

    // The thumbnail, and the original over it.
    const images = secondPhone.getByRole('img', { name: /^Photo/ }).locator('img')
    await expect(images).toHaveCount(2)
    await expect.poll(() => images.last().evaluate((image) => image.naturalWidth)).toBeGreaterThan(0)
  })
})
