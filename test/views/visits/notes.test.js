import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { selectVisitAuditEntries } from '#core/records/selectors.js'
import { editVisit } from '#core/visits/commands.js'
import { MAX_NOTES_LENGTH } from '#shared/limits.js'

import { fillField, findHeading, flushUpdates, press } from '../../support/render-app.js'
import { renderVisit } from './render-visit.js'

const getNotesField = () => screen.getByLabelText('Notes')

function waitUntilClosed () {
  return waitFor(() => expect(screen.queryAllByLabelText('Notes', { includeHiddenElements: true })).toHaveLength(0))
}

// Returns a function that lets the write continue.
function pauseNextWrite (database) {
  const { setMany } = database
  let resumeWrite
  const resumed = new Promise((resolve) => { resumeWrite = resolve })
  jest.spyOn(database, 'setMany').mockImplementationOnce((entries) => resumed.then(() => setMany(entries)))
  return resumeWrite
}

async function renderFailedSave () {
  const app = await renderVisit({ isOnline: false })
  const database = app.services.openDatabase('clinch-user-1')
  database.writeError = new Error('Disk full')
  await fillField('Notes', 'Frog drier')
  return { ...app, database }
}

test('notes read as saved only once the write has finished', async () => {
  const { services, getVisit } = await renderVisit({ isOnline: false })
  const resumeWrite = pauseNextWrite(services.openDatabase('clinch-user-1'))

  await fillField('Notes', 'Frog drier')
  expect(screen.queryByText('Saved')).toBeNull()
  await flushUpdates(resumeWrite)
  expect(screen.getByText('Saved')).toBeOnTheScreen()
  expect(getVisit().notes).toBe('Frog drier')
})

test('typing makes one audit entry until the field loses focus', async () => {
  const { select } = await renderVisit({ isOnline: false })
  await fillField('Notes', 'Frog')
  await fillField('Notes', 'Frog drier')
  await flushUpdates(() => fireEvent(getNotesField(), 'blur'))
  await fillField('Notes', 'Frog drier today')

  expect(select(selectVisitAuditEntries, 'visit-1').map(({ newValue }) => newValue))
    .toEqual(['Frog drier today', 'Frog drier'])
})

test('a failed save keeps the text and says that it is not saved', async () => {
  await renderFailedSave()
  expect(getNotesField()).toHaveDisplayValue('Frog drier')
  expect(screen.getByText('Not saved')).toBeOnTheScreen()
})

test('a failed save can be retried', async () => {
  const { database, getVisit } = await renderFailedSave()
  database.writeError = null
  await press('Try again')
  expect(getVisit().notes).toBe('Frog drier')
})

test('leaving after a failed save asks first', async () => {
  await renderFailedSave()
  await press('Back')
  expect(await findHeading('Leave your notes unsaved?')).toBeOnTheScreen()
})

test('End visit after a failed save leaves the visit open when the farrier keeps editing', async () => {
  const { database, getVisit } = await renderFailedSave()
  database.writeError = null
  await press('End visit')
  await press('Keep editing')
  expect(getVisit().endedAt).toBeNull()
})

test('returning to the horse after a failed save asks first', async () => {
  const { services } = await renderVisit({ path: '/horses/horse-1', isOnline: false })
  await press('Continue visit')
  services.openDatabase('clinch-user-1').writeError = new Error('Disk full')
  await fillField('Notes', 'Frog drier')
  await press('All of Bramble’s visits')
  expect(screen.getByRole('heading', { name: 'Leave your notes unsaved?' })).toBeOnTheScreen()
})

test('a save that fails after the page has closed can be retried', async () => {
  const { services, getVisit } = await renderVisit({ isOnline: false })
  const database = services.openDatabase('clinch-user-1')
  const resumeWrite = pauseNextWrite(database)
  await fillField('Notes', 'Frog drier')
  await press('Back')
  await waitUntilClosed()

  database.writeError = new Error('Disk full')
  await flushUpdates(resumeWrite)
  database.writeError = null
  await press('Try again')
  expect(getVisit().notes).toBe('Frog drier')
})

test('notes that the farrier discards are not stored', async () => {
  const { database, getVisit } = await renderFailedSave()
  database.writeError = null
  await press('Back')
  await press('Discard')
  await waitUntilClosed()
  await flushUpdates()
  expect(getVisit().notes).toBe('')
})

test('a counter shows near the limit', async () => {
  await renderVisit()
  await fillField('Notes', 'x'.repeat(MAX_NOTES_LENGTH - 120))
  expect(screen.getByText('120 characters left')).toBeOnTheScreen()
})

test('text past the limit stays in the field, and the rest is saved', async () => {
  const { getVisit } = await renderVisit()
  const text = 'x'.repeat(MAX_NOTES_LENGTH + 3)
  await fillField('Notes', text)

  expect(screen.getByText(/The last 3 characters won’t be saved/)).toBeOnTheScreen()
  expect(getNotesField()).toHaveDisplayValue(text)
  expect(getVisit().notes).toHaveLength(MAX_NOTES_LENGTH)
})

test('a later change from elsewhere replaces text that was saved', async () => {
  const { dispatch, getVisit } = await renderVisit()
  await fillField('Notes', 'Frog drier')
  await flushUpdates(() => dispatch(editVisit(getVisit(), { notes: 'Frog healed' })))
  expect(getNotesField()).toHaveDisplayValue('Frog healed')
})
