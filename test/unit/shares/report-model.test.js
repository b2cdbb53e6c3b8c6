import { DAY_MS } from '#shared/limits.js'
import { buildReport } from '#shared/report/report-model.js'

import {
  buildAuditEntry, buildMedia, buildTranscript, buildVisit, DEFAULT_TIME
} from '../../support/record-builders.js'

const OPTIONS = { includeNotes: true, includeHistory: true, now: DEFAULT_TIME + 2 * DAY_MS }

function buildSource (overrides) {
  return { visit: buildVisit(), horseName: 'Bramble', media: [], transcripts: {}, auditEntries: [], ...overrides }
}

function buildSection (overrides, options) {
  return buildReport([buildSource(overrides)], { ...OPTIONS, ...options }).sections[0]
}

test('orders visits by the date of the work', () => {
  const visits = [
    buildVisit({ id: 'on-time' }),
    buildVisit({ id: 'written-late', startedAt: DEFAULT_TIME + DAY_MS, workPerformedOn: '2027-01-11' })
  ]

  const { sections } = buildReport(visits.map((visit) => buildSource({ visit })), OPTIONS)

  expect(sections.map(({ id }) => id)).toEqual(['written-late', 'on-time'])
})

test('lists the facts that a visit records, and omits empty ones', () => {
  const visit = buildVisit({ workType: 'fronts', vetAdvised: true, lfConditionIds: ['thrush'] })

  expect(buildSection({ visit }).facts).toEqual([
    { label: 'Farrier', value: 'Tom Reed' },
    { label: 'Work', value: 'Fronts' },
    { label: 'Soundness', value: 'Vet advised' },
    { label: 'Symptoms', value: 'Thrush LF' },
    { label: 'Received', value: '12 Jan 2027, 09:00:00' }
  ])
})

test('gives a hoof’s shoe and measurements in the chosen unit', () => {
  const visit = buildVisit({ lfShoeType: 'Egg bar', lfToeLengthMm: 88.9 })

  expect(buildSection({ visit }, { toeLengthUnit: 'in' }).hoofFacts)
    .toEqual([{ label: 'Left fore', value: 'Egg bar · 3.5 in' }])
})

test('withholds the findings of a visit whose media alone is shared', () => {
  const visit = buildVisit({ workType: 'fronts', soundnessAfter: 'lame', lfShoeType: 'Egg bar' })

  const { facts, hoofFacts } = buildSection({ visit, isMediaOnly: true })

  expect([...facts, ...hoofFacts].map(({ label }) => label)).toEqual(['Farrier', 'Received'])
})

test.each([[0, 'UTC'], [-480, 'UTC−8'], [330, 'UTC+5:30']])('labels offset %i as %s', (utcOffsetMinutes, label) => {
  expect(buildSection({ visit: buildVisit({ utcOffsetMinutes }) }).times).toContain(`(${label})`)
})

test('marks a visit that was changed after it closed', () => {
  const visit = buildVisit({ fieldVersions: { notes: { time: DEFAULT_TIME + DAY_MS, deviceId: 'device-1' } } })

  expect(buildSection({ visit }).marks).toEqual(['Edited later'])
})

test('marks media that was added later from the library', () => {
  const media = [buildMedia({ addedLater: true, captureSource: 'library' })]

  expect(buildSection({ media }).mediaItems[0].marks).toEqual(['Added later', 'Added from library'])
})

test.each([
  ['marks a photo that was relabelled after the visit closed', DEFAULT_TIME + DAY_MS, ['Label edited later']],
  ['does not mark a photo that was relabelled during the visit', DEFAULT_TIME + 1, []]
])('%s', (_, time, expectedMarks) => {
  const media = [buildMedia({ fieldVersions: { hoofPosition: { time, deviceId: 'device-1' } } })]

  expect(buildSection({ media }).mediaItems[0].marks).toEqual(expectedMarks)
})

test('shows an edited transcript, marked as edited', () => {
  const transcripts = { 'media-1': buildTranscript({ edited: true, editedText: 'Seedy toe' }) }

  expect(buildSection({ media: [buildMedia({ kind: 'audio' })], transcripts }).mediaItems[0])
    .toMatchObject({ transcriptText: 'Seedy toe', marks: ['Transcript edited'] })
})

test.each([
  ['tags', { field: 'tags', oldValue: [], newValue: ['late payer'] }],
  ['a transcript outside the report', { recordType: 'transcripts', recordId: 'voice-1', field: 'editedText' }]
])('leaves the history of %s out', (_, fields) => {
  expect(buildSection({ auditEntries: [buildAuditEntry(fields)] }).edits).toEqual([])
})
