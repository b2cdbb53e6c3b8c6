// The CSV files of a full export, as a map from heading to cell. The importer recognises every heading of the client
// and horse tables, so importing them restores those records.

import { getHorseAge } from '#core/horses/age.js'
import { getHoof, listVisitConditions } from '#shared/hooves.js'
import { getCalendarDate, getVisitDate } from '#shared/local-time.js'
import { describeCondition, describeWork, formatVisitTime } from '#shared/visit-text.js'
import { HOOF_POSITIONS, SOUNDNESS_LABELS } from '#shared/vocabulary.js'

import { formatListCell } from './csv.js'

const TIME_PATTERN = 'yyyy-MM-dd HH:mm'

const CLIENT_COLUMNS = {
  Client: ({ client }) => client.name,
  Phone: ({ client }) => client.phone,
  Email: ({ client }) => client.email,
  Yard: ({ client }) => client.location,
  Notes: ({ client }) => client.notes,
  'Client ID': ({ client }) => client.id
}

const HORSE_COLUMNS = {
  Horse: ({ horse }) => horse.name,
  Breed: ({ horse }) => horse.breed,
  Age: ({ horse, now }) => getHorseAge(horse, now),
  Colour: ({ horse }) => horse.colour,
  Shoeing: ({ horse }) => horse.shoeingType,
  Tags: ({ horse }) => formatListCell(horse.tags),
  'Weeks between visits': ({ horse }) => horse.cycleWeeks,
  'Last shod': ({ horse, summary }) => summary?.lastCycleDate ?? horse.lastShodOn,
  'Handling notes': ({ horse }) => horse.handlingNotes,
  'Date archived': ({ horse }) => horse.archivedAt === null ? null : getCalendarDate(horse.archivedAt, 0),
  ...CLIENT_COLUMNS,
  'Horse ID': ({ horse }) => horse.id
}

const HOOF_COLUMNS = Object.fromEntries(HOOF_POSITIONS.flatMap((position) => [
  [`${position} shoe`, ({ visit }) => getHoof(visit, position).shoeType],
  [`${position} angle (degrees)`, ({ visit }) => getHoof(visit, position).dorsalAngleDegrees],
  [`${position} toe length (mm)`, ({ visit }) => getHoof(visit, position).toeLengthMm]
]))

const VISIT_COLUMNS = {
  Date: ({ visit }) => getVisitDate(visit),
  Horse: ({ horseName }) => horseName,
  Client: ({ clientName }) => clientName,
  Farrier: ({ visit }) => visit.authorName,
  Started: ({ visit }) => formatVisitTime(visit, visit.startedAt, TIME_PATTERN),
  Ended: ({ visit }) => visit.endedAt === null ? null : formatVisitTime(visit, visit.endedAt, TIME_PATTERN),
  Work: ({ visit }) => describeWork(visit),
  Conditions: ({ visit }) => listVisitConditions(visit).map(describeCondition).join('; '),
  'Soundness before': ({ visit }) => SOUNDNESS_LABELS[visit.soundnessBefore],
  'Soundness after': ({ visit }) => SOUNDNESS_LABELS[visit.soundnessAfter],
  'Vet advised': ({ visit }) => visit.vetAdvised ? 'Yes' : 'No',
  ...HOOF_COLUMNS,
  Tags: ({ visit }) => formatListCell(visit.tags),
  Notes: ({ visit }) => visit.notes,
  'Visit ID': ({ visit }) => visit.id
}

function defineTable (fileName, columns) {
  const getters = Object.values(columns)
  return { fileName, headings: Object.keys(columns), buildRow: (subject) => getters.map((getCell) => getCell(subject)) }
}

export const CLIENTS_TABLE = defineTable('clients.csv', CLIENT_COLUMNS)
export const HORSES_TABLE = defineTable('horses.csv', HORSE_COLUMNS)
export const VISITS_TABLE = defineTable('visits.csv', VISIT_COLUMNS)
