import Papa from 'papaparse'

import { exportAllRecords } from '#core/backup/commands.js'
import { importClients } from '#core/import/commands.js'
import { planImport } from '#core/import/plan-import.js'
import { selectClients, selectHorses, selectIsHistoryLoaded } from '#core/records/selectors.js'

import {
  buildAuditEntry, buildClient, buildHorse, buildMedia, buildTranscript, buildVisit, DEFAULT_TIME
} from '../../support/record-builders.js'
import { closeStores, startSignedInStore } from '../../support/test-store.js'
import { parseText } from '../import/parse-text.js'

afterEach(closeStores)

// Resolves to the zip's entries, as text by file name.
async function exportEntries (records) {
  const entries = {}
  const zip = {
    async create (directoryUri, zipUri) {
      for (const { name, uri } of await services.files.list(directoryUri)) {
        entries[name] = Buffer.from(await services.files.readBase64(uri), 'base64').toString()
      }
      await services.files.writeText(zipUri, 'zip')
    }
  }
  const { dispatch, services, waitForState } = await startSignedInStore({ records, zip, isOnline: false })
  await waitForState(selectIsHistoryLoaded)
  await dispatch(exportAllRecords({ signal: new AbortController().signal, onProgress: () => {} }))
  return entries
}

async function importIntoEmptyAccount (csvTexts) {
  const { dispatch, select } = await startSignedInStore({ isOnline: false })
  for (const text of csvTexts) {
    const stored = { storedClients: select(selectClients), storedHorses: select(selectHorses) }
    await dispatch(importClients(planImport(parseText(text).clients, stored).additions))
  }
  return { clients: select(selectClients), horses: select(selectHorses) }
}

const CLIENT_FIELDS = {
  name: '=Síle', phone: '+353 87 555 0104', email: 'sile@example.com', location: '-', notes: '\'@gate, "red"\n-2 dogs'
}
const HORSE_FIELDS = {
  name: '../a/b',
  breed: 'Unknown',
  age: 6,
  colour: 'Grey',
  shoeingType: 'Fronts',
  tags: ['a, b'],
  cycleWeeks: 8,
  lastShodOn: '2026-04-03',
  handlingNotes: 'Kicks'
}
const RECORDS = {
  clients: [buildClient(CLIENT_FIELDS)],
  horses: [buildHorse({ ...HORSE_FIELDS, ageRecordedAt: DEFAULT_TIME })]
}

test('writes no cell that a spreadsheet would run as a formula', async () => {
  const entries = await exportEntries({ ...RECORDS, visits: [buildVisit({ notes: '=1+1\n@SUM(A1)' })] })
  const cells = ['clients.csv', 'horses.csv', 'visits.csv'].flatMap((name) => Papa.parse(entries[name]).data.flat())

  expect(cells).toContain('\'=1+1\n@SUM(A1)')
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([])
})

test('nests media, transcripts and edit history under each visit in the JSON', async () => {
  const entries = await exportEntries({
    ...RECORDS,
    visits: [buildVisit()],
    media: [buildMedia({ kind: 'audio' })],
    transcripts: [buildTranscript({ text: 'Thrush' })],
    auditEntries: [buildAuditEntry({ newValue: 'Trimmed' })]
  })

  expect(JSON.parse(entries['records.json']).visits).toMatchObject([
    { id: 'visit-1', media: [{ transcript: { text: 'Thrush' } }], auditEntries: [{ newValue: 'Trimmed' }] }
  ])
})

test('writes valid JSON with every visit of a long history', async () => {
  const visits = Array.from({ length: 250 }, (_, index) => buildVisit({ id: `visit-${index}` }))

  expect(JSON.parse((await exportEntries({ ...RECORDS, visits }))['records.json']).visits).toHaveLength(250)
})

test.each([
  ['clients.csv', 'horses.csv'],
  ['horses.csv', 'clients.csv']
])('restores clients and horses from %s and then %s', async (...fileNames) => {
  const entries = await exportEntries(RECORDS)

  expect(await importIntoEmptyAccount(fileNames.map((name) => entries[name])))
    .toMatchObject({ clients: [CLIENT_FIELDS], horses: [HORSE_FIELDS] })
})

test('restores two clients who share a name and have no number as two', async () => {
  const entries = await exportEntries({ clients: [buildClient({ id: 'first' }), buildClient({ id: 'second' })] })

  expect((await importIntoEmptyAccount([entries['clients.csv']])).clients).toHaveLength(2)
})

test('restores two horses of one client that share a name as two', async () => {
  const horses = [buildHorse({ id: 'first', name: 'Foal' }), buildHorse({ id: 'second', name: 'Foal' })]
  const entries = await exportEntries({ clients: [buildClient()], horses })

  expect((await importIntoEmptyAccount([entries['horses.csv']])).horses).toHaveLength(2)
})
