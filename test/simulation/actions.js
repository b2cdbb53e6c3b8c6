// What a farrier, or their phone, does at one step of the simulation. Each action takes
// { device, random, ledger, backend }, and does nothing if the device holds no suitable record.

import { signOut } from '#core/auth/commands.js'
import { createRecord, editRecord, endEditingPeriod, readDeletedMedia, readVisitDetails }
  from '#core/records/commands.js'
import { selectHorses, selectStoredClients, selectStoredHorses, selectTranscriptsByHorseId, selectVisitsByHorseId }
  from '#core/records/selectors.js'
import { syncNow } from '#core/sync/commands.js'
import { getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { hashBytes } from '../support/memory-files.js'
import { buildMedia, buildVisit } from '../support/record-builders.js'
import { sleep } from './faults.js'
import { flattenGroups } from './snapshot.js'

const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' }
const TEXT_FIELDS = {
  clients: ['name', 'notes'], horses: ['name', 'breed'], visits: ['notes', 'lfShoeType'], transcripts: ['editedText']
}

async function listRecords (device, collection) {
  if (collection === 'clients') return device.select(selectStoredClients)
  if (collection === 'horses') return device.select(selectStoredHorses)
  if (collection === 'transcripts') return flattenGroups(device.select(selectTranscriptsByHorseId))
  const visits = flattenGroups(device.select(selectVisitsByHorseId))
  if (collection === 'visits') return visits
  const { value: details = {} } = await device.run(readVisitDetails(visits.map(({ id }) => id)))
  const { value: deletedMedia = [] } = await device.run(readDeletedMedia())
  return [...Object.values(details).flatMap(({ media }) => media), ...deletedMedia]
}

// Half of the picks go to the first record, so that the farrier's two phones often edit the same one.
async function pickOwnRecord ({ device, random }, collection) {
  const records = (await listRecords(device, collection)).filter(({ ownerId }) => ownerId === device.userId)
    .sort((left, right) => left.id < right.id ? -1 : 1)
  if (records.length === 0) return undefined
  return random.isTrue(0.5) ? records[0] : random.pickItem(records)
}

async function saveCreation ({ device, ledger }, collection, fields) {
  const { isSaved, value: record } = await device.run(createRecord({ collection, fields }))
  if (isSaved) ledger.creations.push({ device, collection, record })
}

async function saveEdit ({ device, ledger }, { collection, record, field, value, isTyping = false }) {
  const confirmEdit = ledger.beginEdit({ device, collection, record, field, value, isTyping })
  let isChanged = false
  const getChanges = (storedRecord) => {
    isChanged = storedRecord[field] !== value
    return { [field]: value }
  }
  const outcome = await device.run(editRecord({ collection, record, changes: getChanges, isTyping }))
  if (outcome.isSaved && isChanged) confirmEdit(outcome.value)
}

async function addClient (context) {
  await saveCreation(context, 'clients', { name: context.random.generateId() })
}

async function addHorse (context) {
  const client = await pickOwnRecord(context, 'clients')
  if (client) await saveCreation(context, 'horses', { clientId: client.id, name: context.random.generateId() })
}

async function startVisit (context) {
  const { device, random } = context
  const horses = device.select(selectHorses)
  if (horses.length === 0) return
  const { id: horseId, clientId } = random.pickItem(horses)
  const startedAt = device.services.clock.now()
  await saveCreation(context, 'visits', buildVisit({ id: random.generateId(), horseId, clientId, startedAt }))
}

async function captureMedia (context) {
  const { device, random } = context
  const visit = await pickOwnRecord(context, 'visits')
  if (!visit) return
  const id = random.generateId()
  const kind = random.pickItem(Object.keys(CONTENT_TYPES))
  const file = { contentType: CONTENT_TYPES[kind], sha256: hashBytes(id), byteSize: id.length }
  const media = buildMedia({ id, kind, visitId: visit.id, horseId: visit.horseId, ...file })
  const { files } = device.services
  for (const variant of listMediaVariants(media)) {
    await files.writeText(files.getUri(getMediaPath(device.userId, media, variant)), id)
  }
  await saveCreation(context, 'media', media)
}

async function editText (context) {
  const { random } = context
  const collection = random.pickItem(['visits', ...Object.keys(TEXT_FIELDS)])
  const record = await pickOwnRecord(context, collection)
  const field = random.pickItem(TEXT_FIELDS[collection])
  if (record) await saveEdit(context, { collection, record, field, value: random.generateId() })
}

async function typeNotes (context) {
  const { device, random, ledger, backend } = context
  const target = { collection: 'visits', record: await pickOwnRecord(context, 'visits'), field: 'notes' }
  if (!target.record) return
  for (let count = random.getInteger(1, 4); count > 0; count--) {
    await saveEdit(context, { ...target, value: random.generateId(), isTyping: true })
    await sleep(random.getInteger(0, backend.maxLatencyMs))
  }
  if (random.isTrue(0.5)) return
  const { isSaved } = await device.run(endEditingPeriod(target))
  if (isSaved) ledger.endPeriod({ device, ...target })
}

async function deleteOrRestore (context) {
  const collection = context.random.pickItem(['clients', 'horses', 'visits', 'visits', 'media', 'media'])
  const record = await pickOwnRecord(context, collection)
  if (!record) return
  const value = record.deletedAt === null ? context.device.services.clock.now() : null
  await saveEdit(context, { collection, record, field: 'deletedAt', value })
}

function toggleConnection ({ device: { services: { network } } }) {
  network.set({ isOnline: !network.get().isOnline })
}

// Not awaited: the farrier carries on while it runs.
function requestSync ({ device }) {
  device.run(syncNow())
}

const restartApp = ({ device }) => device.kill()
const signOutOfApp = ({ device }) => device.run(signOut())
const changeSharing = ({ random, backend }) => backend.setHorseSharing('horse-1', random.isTrue(0.6))

const WEIGHTED_ACTIONS = [
  [addClient, 1], [addHorse, 2], [startVisit, 5], [captureMedia, 6], [editText, 12], [typeNotes, 8],
  [deleteOrRestore, 5], [toggleConnection, 5], [requestSync, 6], [restartApp, 2], [signOutOfApp, 1], [changeSharing, 1]
]

export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([action, weight]) => Array(weight).fill(action))
