import { Account } from '../../dev/sample-data/account.js'
import { SAMPLE_VOICE_NOTE } from '../../dev/sample-media/sample-media.js'
import { setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { getButton } from '../e2e/support/media.js'
import { addBiscuit, getChip, getHeading, getNotesField, getTopPage } from '../e2e/support/visits.js'
import { captureScreen } from './support/capture-screen.js'
import { addBiscuitWithHistory, addOpenVisitWithPhotos, openDeviceAtNow, parseTime } from './support/visit-records.js'

const getVisitPath = (visit) => `/horses/${visit.horseId}/visits/${visit.id}`
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }))

function openVisitInProgress (account, openDevice, suffix = '') {
  const visit = addOpenVisitWithPhotos(account, addBiscuitWithHistory(account).horse)
  account.addMedia(visit, SAMPLE_VOICE_NOTE)
  return openDeviceAtNow(openDevice, account, { path: getVisitPath(visit) + suffix })
}

test('a visit in progress', async ({ account, openDevice }) => {
  const page = await openVisitInProgress(account, openDevice)
  await expect(getTopPage(page).locator('img')).toHaveCount(4)
  await captureScreen(page, 'visit')

  await getChip(page, 'Same as last time').click()
  await getChip(page, 'Thrush · LF').click()
  await scrollToTop(getHeading(page, 'Symptoms'))
  await captureScreen(page, 'visit-symptom-hooves')
  await getButton(page, 'More symptoms').click()
  await captureScreen(page, 'visit-all-symptoms')
  await getChip(page, 'Heat').click()

  await page.getByRole('radio', { name: 'Uneven' }).first().click()
  await scrollToTop(getHeading(page, 'Shoes and measurements'))
  await captureScreen(page, 'visit-optional-sections')

  await setControls(page, { isStorageFailing: true })
  await getNotesField(page).fill('Frog drier than last time.')
  await expect(getButton(page, 'Try again')).toBeVisible()
  await scrollToTop(getHeading(page, 'Notes'))
  await captureScreen(page, 'visit-save-failed')
})

test('a hoof on a visit', async ({ account, openDevice }) => {
  const page = await openVisitInProgress(account, openDevice, '/hooves/LF')
  await page.getByRole('textbox', { name: 'Toe length' }).fill('84')
  await getChip(page, 'Concave').click()
  await captureScreen(page, 'visit-hoof')
  await page.getByRole('textbox', { name: 'Dorsal angle' }).fill('525')
  await page.getByRole('textbox', { name: 'Dorsal angle' }).blur()
  await captureScreen(page, 'visit-hoof-error')
})

test('a closed visit and its edit history', async ({ account, openDevice }) => {
  const editedAt = parseTime('2027-01-07T12:30')
  const visit = account.addVisit(addBiscuit(account), {
    startedAt: parseTime('2027-01-06T20:05'),
    endedAt: null,
    workPerformedOn: '2027-01-05',
    workType: 'fullSet',
    notes: 'Outside heel still low. Left a little more length.',
    fieldVersions: { notes: { time: editedAt, deviceId: 'other-phone' } }
  })
  const notesChange = { field: 'notes', newValue: visit.notes }
  account.addAuditEntry(visit, { field: 'workType', oldValue: null, newValue: 'fullSet', at: visit.startedAt + 60000 })
  account.addAuditEntry(visit, { ...notesChange, oldValue: 'Outside heel low.', at: editedAt })
  account.addAuditEntry(visit, { ...notesChange, oldValue: 'Ring owner.', at: editedAt + 1, reason: 'conflict' })
  const page = await openDeviceAtNow(openDevice, account, { path: getVisitPath(visit) })
  await expect(page.getByText('Edited later')).toBeVisible()
  await captureScreen(page, 'visit-closed')

  await page.getByRole('button', { name: /^Date of work/ }).click()
  await captureScreen(page, 'visit-date-of-work')
  await getButton(page, 'Close').click()
  await getButton(page, 'Edit history').click()
  await expect(page.getByText('Changed on two phones')).toBeVisible()
  await captureScreen(page, 'visit-history')
})

test('another farrier’s visit and horse', async ({ account, openDevice }) => {
  const owner = new Account({ displayName: 'Owen Price' })
  const team = owner.addTeam({ name: 'Price Farriers', members: [account] })
  const { lastVisit } = addBiscuitWithHistory(owner, { teamId: team.id })
  await owner.save()
  const page = await openDeviceAtNow(openDevice, account, { path: getVisitPath(lastVisit) })
  await expect(page.getByText('Only they can change it')).toBeVisible()
  await captureScreen(page, 'visit-read-only')

  await getButton(page, 'All of Biscuit’s visits').click()
  await expect(getButton(page, 'Left fore history').locator('img')).toBeVisible()
  await captureScreen(page, 'horse-shared')
})

test('custom conditions', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: '/settings/conditions' })
  await captureScreen(page, 'conditions-empty')

  for (const label of ['Mud fever', 'Keratoma', 'thrush']) {
    await getButton(page, 'Add condition').click()
    await page.getByRole('textbox', { name: 'Name' }).fill(label)
    await getButton(page, 'Add').click()
  }
  await captureScreen(page, 'conditions-error')
  await getButton(page, 'Close').click()
  await captureScreen(page, 'conditions')
})
