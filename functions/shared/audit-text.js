// The wording of a visit's edit history, for the app, the share page and the PDF.

import { HOOF_FIELD_NAMES } from './hooves.js'
import { formatCalendarDate } from './local-time.js'
import { formatAngle, formatToeLength } from './measurements.js'
import { describeConditionIds, formatVisitTime } from './visit-text.js'
import { HOOF_LABELS, HOOF_VIEW_LABELS, SOUNDNESS_LABELS, WORK_TYPE_LABELS } from './vocabulary.js'

export const AUDIT_TIME_PATTERN = 'd MMM yyyy, HH:mm'

// A formatter takes (value, { visit, toeLengthUnit }); value is never null.
const formatText = (text) => text
const formatTime = (time, { visit }) => formatVisitTime(visit, time, AUDIT_TIME_PATTERN)
const formatConditions = (conditionIds, { visit }) => describeConditionIds(visit, conditionIds)
const formatSoundness = (soundness) => SOUNDNESS_LABELS[soundness]

const HOOF_FIELDS = Object.fromEntries(Object.entries(HOOF_FIELD_NAMES).flatMap(([position, fieldNames]) => [
  [fieldNames.conditionIds, { label: `${HOOF_LABELS[position]} symptoms`, format: formatConditions }],
  [fieldNames.shoeType, { label: `${HOOF_LABELS[position]} shoe`, format: formatText }],
  [fieldNames.dorsalAngleDegrees, { label: `${HOOF_LABELS[position]} angle`, format: formatAngle }],
  [fieldNames.toeLengthMm, {
    label: `${HOOF_LABELS[position]} toe length`,
    format: (toeLengthMm, { toeLengthUnit }) => formatToeLength(toeLengthMm, toeLengthUnit)
  }]
]))

// By recordType, then field. A field that is absent here is bookkeeping, and its entries are not shown.
const AUDITED_FIELDS = {
  visits: {
    notes: { label: 'Notes', format: formatText },
    endedAt: { label: 'End time', format: formatTime },
    workPerformedOn: { label: 'Date of the work', format: (date) => formatCalendarDate(date) },
    workType: { label: 'Work', format: (workType) => WORK_TYPE_LABELS[workType] },
    conditionIds: { label: 'Symptoms', format: formatConditions },
    tags: { label: 'Tags', format: (tags) => tags.join(', ') },
    soundnessBefore: { label: 'Soundness before', format: formatSoundness },
    soundnessAfter: { label: 'Soundness after', format: formatSoundness },
    vetAdvised: { label: 'Vet advised', format: (isAdvised) => isAdvised ? 'Yes' : 'No' },
    deletedAt: { label: 'Visit deleted', format: formatTime },
    ...HOOF_FIELDS
  },
  media: {
    hoofPosition: { label: 'Photo or video: hoof', format: (position) => HOOF_LABELS[position] },
    hoofView: { label: 'Photo or video: view', format: (view) => HOOF_VIEW_LABELS[view] },
    deletedAt: { label: 'Media deleted', format: formatTime }
  },
  transcripts: {
    editedText: { label: 'Transcript', format: formatText }
  }
}

// Returns the entries that users read, newest first, each with fieldLabel, oldText and newText. A text is null for
// an empty value. For reason 'conflict', oldText is the value that lost.
export function describeAuditEntries (auditEntries, visit, toeLengthUnit) {
  return auditEntries
    .filter((entry) => AUDITED_FIELDS[entry.recordType]?.[entry.field])
    .sort((first, second) => second.at - first.at)
    .map((entry) => {
      const { label, format } = AUDITED_FIELDS[entry.recordType][entry.field]
      const formatValue = (value) => value === null ? null : format(value, { visit, toeLengthUnit }) || null
      return { ...entry, fieldLabel: label, oldText: formatValue(entry.oldValue), newText: formatValue(entry.newValue) }
    })
}
