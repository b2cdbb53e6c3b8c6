// The search index: one entry per visit, newest first, holding the folded text that a query scans. It lives outside
// the store, and a horse's entries are rebuilt only when its records change.

import { yieldToEventLoop } from '#core/event-loop.js'
import { getConditionLabel, HOOF_FIELD_NAMES } from '#shared/hooves.js'
import { getTranscriptText } from '#shared/transcript-text.js'

import { foldText } from './text-match.js'

// The visits folded between two yields to rendering and input.
const VISITS_PER_BATCH = 1000
const HOOF_CONDITION_FIELDS = Object.values(HOOF_FIELD_NAMES).map((fieldNames) => fieldNames.conditionIds)

// By horse record: { sources, entries }.
const cachedHorses = new WeakMap()

function listConditionIds (visit) {
  let conditionIds = visit.conditionIds
  for (const field of HOOF_CONDITION_FIELDS) {
    if (visit[field].length > 0) conditionIds = conditionIds.concat(visit[field])
  }
  return conditionIds
}

function joinTranscriptsByVisitId (transcripts) {
  const texts = {}
  for (const transcript of Object.values(transcripts)) {
    texts[transcript.visitId] = `${texts[transcript.visitId] ?? ''} ${getTranscriptText(transcript)}`
  }
  return texts
}

// A visit is found under the client who owned the horse at the time. A teammate's horse has only the copied names.
function describeContext (horse, client) {
  const clientName = client?.name ?? horse.clientName
  const yardName = client ? client.location : horse.yardName
  return { clientName, yardName, foldedText: foldText([horse.name, clientName, yardName, ...horse.tags].join(' ')) }
}

function buildHorseEntries (horse, { visits = {}, transcripts = {}, clientsById }) {
  const transcriptTexts = joinTranscriptsByVisitId(transcripts)
  const contextsByClientId = {}

  return Object.values(visits).filter((visit) => visit.deletedAt === null).map((visit) => {
    const context = contextsByClientId[visit.clientId] ??= describeContext(horse, clientsById.get(visit.clientId))
    const transcriptText = transcriptTexts[visit.id] ?? ''
    const conditionIds = listConditionIds(visit)
    let text = `${visit.notes} ${transcriptText} ${visit.tags.join(' ')}`
    for (const conditionId of conditionIds) text += ` ${getConditionLabel(visit, conditionId)}`

    return {
      visit,
      horse,
      startedAt: visit.startedAt,
      clientName: context.clientName,
      yardName: context.yardName,
      transcriptText,
      conditionIds,
      foldedText: foldText(text) + context.foldedText
    }
  })
}

function hasSameSources (cachedHorse, sources) {
  return cachedHorse !== undefined && Object.keys(sources).every((name) => cachedHorse.sources[name] === sources[name])
}

// The argument is the result of selectSearchSources.
export async function buildSearchIndex ({ horses, clientsById, visitsByHorseId, transcriptsByHorseId }) {
  let foldedVisitCount = 0
  for (const horse of horses) {
    const sources = { visits: visitsByHorseId[horse.id], transcripts: transcriptsByHorseId[horse.id], clientsById }
    if (hasSameSources(cachedHorses.get(horse), sources)) continue
    const entries = buildHorseEntries(horse, sources)
    cachedHorses.set(horse, { sources, entries })
    foldedVisitCount += entries.length
    if (foldedVisitCount >= VISITS_PER_BATCH) {
      foldedVisitCount = 0
      await yieldToEventLoop()
    }
  }
  return horses.flatMap((horse) => cachedHorses.get(horse).entries)
    .sort((first, second) => second.startedAt - first.startedAt)
}
