// Turns records into the report that the share page and the PDF render. A value that the reader may not see never
// enters the report, so no template can leak it.

import { describeAuditEntries } from '../audit-text.js'
import { formatCount } from '../format-count.js'
import { getHoof, listVisitConditions } from '../hooves.js'
import { formatCalendarDate, getVisitDate } from '../local-time.js'
import { describeMedia, describeMediaCounts } from '../media-text.js'
import { getTranscriptText } from '../transcript-text.js'
import { describeDateRange, sortVisitsChronologically } from '../visit-order.js'
import { isVisitEditedLater } from '../visit-status.js'
import {
  describeCondition, describeLateWriteUp, describeMeasurements, describeSoundness, describeVisitTimes, describeWork,
  formatVisitTime, joinParts
} from '../visit-text.js'
import { HOOF_LABELS, HOOF_POSITIONS } from '../vocabulary.js'

const TIMESTAMP_PATTERN = 'd MMM yyyy, HH:mm:ss'
const CAPTURE_LABELS = { camera: 'Taken', microphone: 'Recorded', library: 'Added', annotation: 'Marked up' }

// 'UTC', 'UTC−8' or 'UTC+5:30'.
function formatUtcOffset (utcOffsetMinutes) {
  if (utcOffsetMinutes === 0) return 'UTC'
  const minutes = Math.abs(utcOffsetMinutes)
  const fraction = minutes % 60 === 0 ? '' : `:${String(minutes % 60).padStart(2, '0')}`
  return `UTC${utcOffsetMinutes < 0 ? '−' : '+'}${Math.floor(minutes / 60)}${fraction}`
}

// The phone learns receivedAt by pulling, so null does not mean that the record is unsent.
function describeReceipt (visit, { receivedAt }) {
  return receivedAt === null ? 'Not confirmed yet' : formatVisitTime(visit, receivedAt, TIMESTAMP_PATTERN)
}

function listPresentFacts (factsByLabel) {
  return Object.entries(factsByLabel).filter(([, value]) => value).map(([label, value]) => ({ label, value }))
}

function describeFindings (visit) {
  return {
    Work: describeWork(visit),
    Soundness: describeSoundness(visit),
    Symptoms: joinParts(listVisitConditions(visit).map(describeCondition))
  }
}

function listHoofFacts (visit, toeLengthUnit) {
  return listPresentFacts(Object.fromEntries(HOOF_POSITIONS.map((position) => {
    const hoof = getHoof(visit, position)
    return [HOOF_LABELS[position], joinParts([hoof.shoeType, describeMeasurements(hoof, toeLengthUnit)])]
  })))
}

// Hoof and view are the only editable content of a media record.
function isLabelEditedLater ({ fieldVersions }, visit) {
  return isVisitEditedLater({ ...visit, fieldVersions })
}

function buildMediaItem (media, visit, transcript) {
  const transcriptText = getTranscriptText(transcript)
  return {
    id: media.id,
    kind: media.kind,
    title: describeMedia(media),
    sha256: media.sha256,
    isUploaded: media.uploadState === 'done',
    facts: listPresentFacts({
      [CAPTURE_LABELS[media.captureSource]]: formatVisitTime(visit, media.capturedAt, TIMESTAMP_PATTERN),
      Received: describeReceipt(visit, media)
    }),
    marks: [
      media.addedLater && 'Added later',
      media.captureSource === 'library' && 'Added from library',
      isLabelEditedLater(media, visit) && 'Label edited later',
      transcriptText && transcript.edited && 'Transcript edited'
    ].filter(Boolean),
    transcriptText
  }
}

// Tags are the farrier's own filing, and the history of media outside the report is as private as that media.
function listEdits ({ visit, media, auditEntries }, toeLengthUnit) {
  const recordIds = new Set([visit.id, ...media.map(({ id }) => id)])
  const reportedEntries = auditEntries.filter((entry) => recordIds.has(entry.recordId) && entry.field !== 'tags')
  return describeAuditEntries(reportedEntries, visit, toeLengthUnit).reverse().map((entry) => ({
    heading: joinParts([formatVisitTime(visit, entry.at, TIMESTAMP_PATTERN), entry.authorName]),
    fieldLabel: entry.fieldLabel,
    facts: listPresentFacts(entry.reason === 'conflict'
      ? { 'Not kept': entry.oldText ?? 'Empty', Kept: entry.newText ?? 'Empty' }
      : { From: entry.oldText, To: entry.newText ?? 'Empty' })
  }))
}

function buildVisitSection (source, { includeNotes, includeHistory, toeLengthUnit, now }) {
  const { visit, horseName, clientName, media, transcripts, isMediaOnly } = source
  const hasNotes = includeNotes && !isMediaOnly
  return {
    id: visit.id,
    horseName,
    date: formatCalendarDate(getVisitDate(visit), 'EEE d MMM yyyy'),
    times: `${describeVisitTimes(visit, now)} (${formatUtcOffset(visit.utcOffsetMinutes)})`,
    marks: [describeLateWriteUp(visit), isVisitEditedLater(visit) && 'Edited later'].filter(Boolean),
    facts: listPresentFacts({
      Farrier: visit.authorName,
      Client: clientName,
      ...(isMediaOnly ? {} : describeFindings(visit)),
      Received: describeReceipt(visit, visit)
    }),
    hoofFacts: isMediaOnly ? [] : listHoofFacts(visit, toeLengthUnit),
    notes: hasNotes ? visit.notes.trim() : '',
    mediaSummary: describeMediaCounts(media),
    mediaItems: [...media]
      .sort((first, second) => first.capturedAt - second.capturedAt)
      .map((record) => buildMediaItem(record, visit, includeNotes ? transcripts[record.id] : undefined)),
    edits: hasNotes && includeHistory ? listEdits(source, toeLengthUnit) : []
  }
}

// sources is a non-empty list of { visit, horseName, clientName, media, transcripts (by media id), auditEntries,
// isMediaOnly }. options is { includeNotes, includeHistory, toeLengthUnit, now }. Times are epoch milliseconds.
export function buildReport (sources, options) {
  const sourcesByVisit = new Map(sources.map((source) => [source.visit, source]))
  const visits = sortVisitsChronologically([...sourcesByVisit.keys()])
  const horseCount = new Set(visits.map((visit) => visit.horseId)).size
  return {
    title: horseCount === 1 ? sources[0].horseName : formatCount(horseCount, 'horse'),
    hasManyHorses: horseCount > 1,
    dateRange: describeDateRange(getVisitDate(visits[0]), getVisitDate(visits.at(-1))),
    summary: joinParts([
      formatCount(visits.length, 'visit'),
      describeMediaCounts(sources.flatMap((source) => source.media))
    ]),
    sections: visits.map((visit) => buildVisitSection(sourcesByVisit.get(visit), options))
  }
}
