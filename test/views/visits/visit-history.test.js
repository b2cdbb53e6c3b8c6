import { screen } from '@testing-library/react-native'

import { selectVisitAuditEntries, selectVisitMedia } from '#core/records/selectors.js'

import { buildAuditEntry, buildMedia, buildTranscript, DEFAULT_TIME } from '../../support/record-builders.js'
import { press } from '../../support/render-app.js'
import { buildTeammateOptions, renderVisit } from './render-visit.js'

const notesChange = { oldValue: 'Heel low', newValue: 'Heel better' }

function renderHistory (entryFields, { records, ...options } = {}) {
  const auditEntries = [buildAuditEntry(entryFields)]
  const visit = { notes: 'Heel better' }
  return renderVisit({ subpath: '/history', visit, records: { auditEntries, ...records }, ...options })
}

test('an entry shows its field, old and new values, author and time', async () => {
  await renderHistory({ ...notesChange, at: Date.parse('2027-01-12T09:30Z') })
  for (const text of ['Notes', 'Heel low', 'Heel better', '12 Jan 2027, 09:30 · Tom Reed']) {
    expect(await screen.findByText(text)).toBeOnTheScreen()
  }
})

test('a value that lost a conflict can be restored', async () => {
  const { getVisit } = await renderHistory({ ...notesChange, reason: 'conflict' })
  expect(await screen.findByText(/Changed on two phones/)).toBeOnTheScreen()
  await press('Restore Notes')
  expect(getVisit().notes).toBe('Heel low')
})

test('the value that a restore replaced can be restored in turn', async () => {
  const { getVisit } = await renderHistory(notesChange)
  await press('Restore Notes')
  await press('Restore Notes')
  expect(getVisit().notes).toBe('Heel better')
})

test('each restore of a transcript has its own entry', async () => {
  const entry = { ...notesChange, recordType: 'transcripts', recordId: 'media-1', field: 'editedText' }
  const records = {
    media: [buildMedia({ kind: 'audio' })], transcripts: [buildTranscript({ editedText: 'Heel better', edited: true })]
  }
  const { select } = await renderHistory(entry, { records })
  await press('Restore Transcript')
  await press('Restore Transcript')

  const entries = select(selectVisitAuditEntries, 'visit-1').filter(({ id }) => id !== buildAuditEntry().id)
  expect(entries.map(({ newValue }) => newValue)).toEqual(['Heel better', 'Heel low'])
})

test('deleted media can be restored', async () => {
  const entry = { recordType: 'media', recordId: 'media-1', field: 'deletedAt', oldValue: null, newValue: DEFAULT_TIME }
  const { select } = await renderHistory(entry, { records: { media: [buildMedia({ deletedAt: DEFAULT_TIME })] } })
  await press('Restore Media deleted')
  expect(select(selectVisitMedia, 'visit-1')).toHaveLength(1)
})

test('a restore never deletes the visit', async () => {
  await renderHistory({ field: 'deletedAt', oldValue: DEFAULT_TIME, newValue: null })
  expect(await screen.findByText('Visit deleted')).toBeOnTheScreen()
  expect(screen.queryByText('Restore')).toBeNull()
})

test('another farrier’s history has no Restore', async () => {
  await renderHistory({ ...notesChange, ownerId: 'user-2', teamId: 'team-1' }, buildTeammateOptions())
  expect(await screen.findByText('Heel low')).toBeOnTheScreen()
  expect(screen.queryByText('Restore')).toBeNull()
})
