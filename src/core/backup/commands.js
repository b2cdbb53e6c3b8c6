// "Export all my records": a zip of three CSV files and records.json, in the format of docs/import-export.md.
// Files are appended in batches, so that a ten-year practice is never held in memory as one string.

import { createZipFile } from '#core/export/export-file.js'
import { throwIfAborted } from '#core/export/export-errors.js'
import { readVisitDetails } from '#core/records/commands.js'
import {
  selectClientById, selectHorseSummaries, selectStoredHorseById, selectTranscript
} from '#core/records/selectors.js'
import { splitIntoChunks } from '#shared/chunks.js'
import { getCalendarDate } from '#shared/local-time.js'

import { formatCsvHeader, formatCsvRows } from './csv.js'
import { selectBackupRecords } from './selectors.js'
import { CLIENTS_TABLE, HORSES_TABLE, VISITS_TABLE } from './tables.js'

const FORMAT_VERSION = 1
const JSON_FILE_NAME = 'records.json'
const BATCH_SIZE = 100

function describeVisitRow (state, visit) {
  const horse = selectStoredHorseById(state, visit.horseId)
  const clientName = selectClientById(state, visit.clientId)?.name ?? horse?.clientName
  return { visit, horseName: horse?.name ?? visit.horseName, clientName }
}

// One section per array of records.json. describeRow gives the subject of a row of the section's CSV table.
function listSections (state, now) {
  const { clients, horses, conditions, visits } = selectBackupRecords(state)
  const summaries = selectHorseSummaries(state)
  return [
    { name: 'clients', records: clients, table: CLIENTS_TABLE, describeRow: (client) => ({ client }) },
    {
      name: 'horses',
      records: horses,
      table: HORSES_TABLE,
      describeRow: (horse) => (
        { horse, now, client: selectClientById(state, horse.clientId), summary: summaries[horse.id] }
      )
    },
    { name: 'conditions', records: conditions },
    {
      name: 'visits',
      records: [...visits].sort((first, second) => first.startedAt - second.startedAt),
      table: VISITS_TABLE,
      describeRow: (visit) => describeVisitRow(state, visit)
    }
  ]
}

// Audit entries are stored under the id of their visit, client, horse or condition alike.
async function addDetails (records, { dispatch, state, hasMedia }) {
  const details = await dispatch(readVisitDetails(records.map(({ id }) => id)))
  const addTranscript = (media) => ({ ...media, transcript: selectTranscript(state, media.horseId, media.id) ?? null })
  return records.map((record) => ({
    ...record,
    media: hasMedia ? details[record.id].media.map(addTranscript) : undefined,
    auditEntries: details[record.id].auditEntries
  }))
}

async function writeSection ({ name, records, table, describeRow }, job) {
  const { files, getEntryUri, signal, onProgress } = job
  const appendJson = (text) => files.appendText(getEntryUri(JSON_FILE_NAME), text)

  if (table) await files.writeText(getEntryUri(table.fileName), formatCsvHeader(table.headings))
  await appendJson(`,\n"${name}": [`)
  for (const [batchIndex, batch] of splitIntoChunks(records, BATCH_SIZE).entries()) {
    throwIfAborted(signal)
    onProgress({ label: `Writing ${name}`, fraction: batchIndex * BATCH_SIZE / records.length })
    const detailedRecords = await addDetails(batch, { ...job, hasMedia: name === 'visits' })
    const jsonLines = detailedRecords.map((record) => JSON.stringify(record)).join(',\n')
    await appendJson(`${batchIndex > 0 ? ',' : ''}\n${jsonLines}`)
    if (!table) continue
    await files.appendText(getEntryUri(table.fileName), formatCsvRows(batch.map(describeRow).map(table.buildRow)))
  }
  await appendJson('\n]')
}

// Needs the whole history in the state. Resolves to what useExportJob expects.
export const exportAllRecords = ({ signal, onProgress }) => async (dispatch, getState, services) => {
  const { files, clock } = services
  const state = getState()
  const now = clock.now()
  const { id, email, displayName } = selectBackupRecords(state).user

  async function writeEntries (getEntryUri) {
    const jsonUri = getEntryUri(JSON_FILE_NAME)
    const user = JSON.stringify({ id, email, displayName })
    await files.writeText(jsonUri, `{\n"formatVersion": ${FORMAT_VERSION},\n"exportedAt": ${now},\n"user": ${user}`)
    for (const section of listSections(state, now)) {
      await writeSection(section, { dispatch, state, files, getEntryUri, signal, onProgress })
    }
    await files.appendText(jsonUri, '\n}\n')
  }

  const fileName = `Clinch-records_${getCalendarDate(now, clock.getUtcOffsetMinutes())}.zip`
  return { file: await createZipFile(services, { fileName, signal, onProgress, writeEntries }), missingItems: [] }
}
