// The PDF and the zip of chosen visits. Each takes the entries of selectExportEntries, resolves { file, missingItems }
// and needs no signal when the files are on the phone.

import { selectUser } from '#core/auth/selectors.js'
import { createUserError } from '#core/errors.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { readVisitDetails } from '#core/records/commands.js'
import { selectTranscriptsByHorseId } from '#core/records/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { formatLocalTime, getVisitDate } from '#shared/local-time.js'
import { renderPdfHtml } from '#shared/report/pdf-html.js'
import { buildReport } from '#shared/report/report-model.js'

import { collectMediaFiles } from './collect-media.js'
import { throwIfAborted } from './export-errors.js'
import { createExportFile, createZipFile } from './export-file.js'
import { toSafeFileName } from './file-names.js'
import { requireSpaceForZip, writeMediaEntries } from './media-entries.js'
import { getPaperSize } from './paper-size.js'

// The document and its embedded pictures are one string in memory, of about 40 KB a picture.
const MAX_PDF_VISIT_COUNT = 1000
const MAX_PDF_PICTURE_COUNT = 1000

function requireWithinPdfLimit (count, maxCount, noun) {
  if (count <= maxCount) return
  const message = `A PDF can hold ${formatCount(maxCount, noun)}, and this has ${formatCount(count, noun)}.`
  throw createUserError('resource-exhausted', `${message} Choose a shorter date range, or untick some visits.`)
}

// Resolves the sources of buildReport, oldest first.
const readSources = (entries) => async (dispatch, getState) => {
  const details = await dispatch(readVisitDetails(entries.map(({ visit }) => visit.id)))
  const transcriptsByHorseId = selectTranscriptsByHorseId(getState())
  return entries.toReversed().map((entry) => (
    { ...entry, ...details[entry.visit.id], transcripts: transcriptsByHorseId[entry.visit.horseId] ?? {} }
  ))
}

function listMediaItems (sources) {
  return sources.flatMap(({ visit, horseName, media }) => media.map((record) => ({ media: record, visit, horseName })))
}

// 'Biscuit_2026-10-20_to_2027-01-12.pdf', or 'Visits_…' for several horses.
function getFileName (sources, extension) {
  const hasOneHorse = sources.every(({ visit }) => visit.horseId === sources[0].visit.horseId)
  const dates = new Set([getVisitDate(sources[0].visit), getVisitDate(sources.at(-1).visit)])
  const subject = hasOneHorse ? toSafeFileName(sources[0].horseName, 'Horse') : 'Visits'
  return `${subject}_${[...dates].join('_to_')}.${extension}`
}

async function readThumbnails ({ files }, foundItems, signal) {
  const thumbnails = new Map()
  for (const { media, uri } of foundItems) {
    throwIfAborted(signal)
    thumbnails.set(media.id, await files.readBase64(uri))
  }
  return thumbnails
}

function renderDocument (state, { clock }, { sources, thumbnails, includeNotes, includeHistory }) {
  const now = clock.now()
  const { toeLengthUnit } = selectPreferences(state)
  const facts = [
    { label: 'Exported by', value: selectUser(state).displayName },
    { label: 'Exported on', value: formatLocalTime(now, clock.getUtcOffsetMinutes(), 'd MMM yyyy, HH:mm') }
  ]
  const report = buildReport(sources, { includeNotes, includeHistory, toeLengthUnit, now })
  return renderPdfHtml({ report, facts, thumbnails })
}

export function exportPdf ({ entries, includeNotes, includeHistory, signal, onProgress }) {
  return async (dispatch, getState, services) => {
    const { device, files, pdf } = services
    requireWithinPdfLimit(entries.length, MAX_PDF_VISIT_COUNT, 'visit')
    const sources = await dispatch(readSources(entries))
    const items = listMediaItems(sources).filter(({ media }) => media.kind !== 'audio')
    requireWithinPdfLimit(items.length, MAX_PDF_PICTURE_COUNT, 'picture')

    const { foundItems, missingItems } =
      await dispatch(collectMediaFiles({ items, variant: 'thumbnail', signal, onProgress }))
    onProgress({ label: 'Laying out pages' })
    const thumbnails = await readThumbnails(services, foundItems, signal)
    const html = renderDocument(getState(), services, { sources, thumbnails, includeNotes, includeHistory })

    const file = await createExportFile(services, {
      fileName: getFileName(sources, 'pdf'),
      contentType: 'application/pdf',
      signal,
      async writeFile ({ uri }) {
        const printedFile = await pdf.create({ html, paperSize: getPaperSize(device.getRegion()) })
        await files.move(printedFile.uri, uri)
      }
    })
    return { file, missingItems }
  }
}

// Without includeNotes, voice notes are left out. file is null when no original could be found.
export const exportZip = ({ entries, includeNotes, signal, onProgress }) => async (dispatch, getState, services) => {
  const sources = await dispatch(readSources(entries))
  const items = listMediaItems(sources).filter(({ media }) => includeNotes || media.kind !== 'audio')
  if (items.length === 0) {
    throw createUserError('not-found', 'There is nothing to export: these visits have no photos or videos.')
  }
  await requireSpaceForZip(services, items)

  const { foundItems, missingItems } =
    await dispatch(collectMediaFiles({ items, variant: 'original', signal, onProgress }))
  if (foundItems.length === 0) return { file: null, missingItems }

  const file = await createZipFile(services, {
    fileName: getFileName(sources, 'zip'),
    signal,
    onProgress,
    writeEntries: (getEntryUri) => (
      writeMediaEntries(services, { foundItems, missingItems, getEntryUri, signal, onProgress })
    )
  })
  return { file, missingItems }
}
