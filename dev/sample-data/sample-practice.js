// Adds a believable practice, with pictures, to an Account.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '#shared/limits.js'

import { SAMPLE_PHOTOS, SAMPLE_VIDEOS, SAMPLE_VOICE_NOTE } from '../sample-media/sample-media.js'
import { PRACTICE_CLIENTS } from './practice-list.js'

const ROUTINE_VIEWS = [['LF', 'lateral'], ['RF', 'solar']]
const DETAILED_VIEWS = [['LF', 'lateral'], ['LF', 'solar'], ['RF', 'dorsal'], ['LH', 'solar'], ['RH', 'lateral']]
const THRUSH_VISIT_COUNT = 3

function getShoeFields ({ workType }) {
  const frontShoe = workType === 'trim' ? 'Barefoot' : 'Concave'
  const hindShoe = workType === 'fronts' ? 'Barefoot' : frontShoe
  return { lfShoeType: frontShoe, rfShoeType: frontShoe, lhShoeType: hindShoe, rhShoeType: hindShoe }
}

// visitIndex is 0 for the latest visit.
function getFindings (schedule, visitIndex) {
  if (!schedule.isFollowedClosely) {
    const { lfConditionIds = [], rfConditionIds = [] } = visitIndex === 0 ? schedule : {}
    return { lfConditionIds, rfConditionIds }
  }
  return {
    lfConditionIds: visitIndex < THRUSH_VISIT_COUNT ? ['thrush'] : [],
    lfDorsalAngleDegrees: 53 - visitIndex,
    lfToeLengthMm: 84 + 2 * visitIndex,
    soundnessBefore: visitIndex === 1 ? 'uneven' : 'sound',
    soundnessAfter: 'sound',
    tags: visitIndex === 1 ? ['hind'] : []
  }
}

function addVisitMedia (account, visit, { coat, isFollowedClosely }, visitIndex) {
  const getTiming = (minuteCount) => ({ capturedAt: visit.startedAt + minuteCount * MINUTE_MS })
  for (const [index, [hoofPosition, hoofView]] of (isFollowedClosely ? DETAILED_VIEWS : ROUTINE_VIEWS).entries()) {
    const photo = SAMPLE_PHOTOS.find((sample) => sample.coat === coat && sample.fields.hoofView === hoofView)
    account.addMedia(visit, photo, { hoofPosition, ...getTiming(index + 2) })
  }
  if (!isFollowedClosely || visitIndex > 1) return
  account.addMedia(visit, SAMPLE_VIDEOS[1 - visitIndex], getTiming(30))
  if (visitIndex === 0) account.addMedia(visit, SAMPLE_VOICE_NOTE, getTiming(35))
}

// Returns the visits, newest first.
function addVisits (account, horse, { schedule, notes, latestStartedAt }) {
  return Array.from({ length: schedule.visitCount }, (_, visitIndex) => {
    const visit = account.addVisit(horse, {
      startedAt: latestStartedAt - visitIndex * horse.cycleWeeks * 7 * DAY_MS,
      workType: schedule.workType,
      notes: notes[visitIndex] ?? '',
      ...getShoeFields(schedule),
      ...getFindings(schedule, visitIndex)
    })
    addVisitMedia(account, visit, schedule, visitIndex)
    return visit
  })
}

// Returns { clients, horses, visits }, each keyed by name; visits by the horse's. With a team, Biscuit is shared.
export function addSamplePractice (account, now = Date.now()) {
  const practice = { clients: {}, horses: {}, visits: {} }
  for (const [clientIndex, { horses, ...clientFields }] of PRACTICE_CLIENTS.entries()) {
    const client = practice.clients[clientFields.name] = account.addClient(clientFields)
    for (const { schedule, notes, ...horseFields } of horses) {
      const teamId = schedule?.isFollowedClosely ? account.user.teamId : null
      const horse = practice.horses[horseFields.name] = account.addHorse(client, { ...horseFields, teamId })
      if (schedule === undefined) continue
      const latestStartedAt = now - schedule.daysAgo * DAY_MS - (clientIndex + 1) * HOUR_MS
      practice.visits[horse.name] = addVisits(account, horse, { schedule, notes, latestStartedAt })
    }
  }
  return practice
}
