import { mergeRecord } from '#core/sync/merge.js'

import { buildHorse, buildVisit } from '../../support/record-builders.js'

const buildNotes = (notes, time, deviceId) => buildVisit({ notes, fieldVersions: { notes: { time, deviceId } } })

function merge ({ collection = 'visits', local, remote, baseVersions = { notes: null } }) {
  return mergeRecord({ collection, local, remote, baseVersions, deviceId: 'phone-a' })
}

test('takes the value with the later time', () => {
  const { record } = merge({ local: buildNotes('Local', 1, 'phone-a'), remote: buildNotes('Remote', 2, 'phone-b') })

  expect(record.notes).toBe('Remote')
})

test('breaks a tie in time by deviceId', () => {
  const { record } = merge({ local: buildNotes('Local', 5, 'phone-a'), remote: buildNotes('Remote', 5, 'phone-0') })

  expect(record.notes).toBe('Local')
})

test('merges each field on its own', () => {
  const remote = buildVisit({ workType: 'trim', fieldVersions: { workType: { time: 9, deviceId: 'phone-b' } } })

  const { record, conflicts } = merge({ local: buildNotes('Local', 1, 'phone-a'), remote })

  expect(record).toMatchObject({ notes: 'Local', workType: 'trim' })
  expect(conflicts).toEqual([])
})

test('merges an array as one value', () => {
  const local = buildVisit({ tags: ['front'], fieldVersions: { tags: { time: 1, deviceId: 'phone-a' } } })
  const remote = buildVisit({ tags: ['hind'], fieldVersions: { tags: { time: 2, deviceId: 'phone-b' } } })

  expect(merge({ local, remote, baseVersions: { tags: null } }).record.tags).toEqual(['hind'])
})

test('reports the remote value that lost to a concurrent local edit', () => {
  const { conflicts } = merge({ local: buildNotes('Local', 3, 'phone-a'), remote: buildNotes('Remote', 2, 'phone-b') })

  expect(conflicts)
    .toEqual([{ field: 'notes', losingValue: 'Remote', losingVersion: { time: 2, deviceId: 'phone-b' } }])
})

test('reports no conflict when the edit was based on the remote version', () => {
  const remote = buildNotes('Remote', 2, 'phone-b')

  const result = merge({ local: buildNotes('Local', 3, 'phone-a'), remote, baseVersions: remote.fieldVersions })

  expect(result.conflicts).toEqual([])
})

test('reports no conflict with an earlier edit from the same device', () => {
  const result = merge({ local: buildNotes('Second', 3, 'phone-a'), remote: buildNotes('First', 2, 'phone-a') })

  expect(result.conflicts).toEqual([])
})

test('reports no conflict when both devices saved the same value', () => {
  const result = merge({ local: buildNotes('Same', 3, 'phone-a'), remote: buildNotes('Same', 2, 'phone-b') })

  expect(result.conflicts).toEqual([])
})

test('takes the server’s value for a field that the phone cannot edit', () => {
  const remote = buildHorse({ teamId: 'team-1' })

  expect(merge({ collection: 'horses', local: buildHorse(), remote, baseVersions: {} }).record.teamId).toBe('team-1')
})

test('ignores the server fields of a response older than the local copy', () => {
  const local = buildHorse({ teamId: 'team-1', syncedAt: 2 })
  const remote = buildHorse({ teamId: null, syncedAt: 1 })

  expect(merge({ collection: 'horses', local, remote, baseVersions: {} }).record.teamId).toBe('team-1')
})
