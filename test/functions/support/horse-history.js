// Writes a horse and its history with only the fields that the team and deletion functions read.

import { randomUUID } from 'node:crypto'

import { Timestamp } from 'firebase-admin/firestore'

import { getMediaKey } from '#shared/media-files.js'

function writeRecord (backend, collection, fields) {
  return backend.writeDocument(collection, { id: randomUUID(), syncedAt: Timestamp.now(), ...fields })
}

export async function writeHorse (backend, owner, { client, ...fields } = {}) {
  const ownerId = owner.id
  client ??= await writeRecord(backend, 'clients', { ownerId, name: 'Hannah Pryce', deletedAt: null })
  const horse = await writeRecord(backend, 'horses', {
    ownerId, clientId: client.id, name: 'Biscuit', teamId: null, sharedWithTeam: false, deletedAt: null, ...fields
  })
  return { client, horse }
}

// A visit with a voice note, its files and transcript, and an audit entry for each of the visit and the media.
export async function writeVisit (backend, author, horseId) {
  const horse = await backend.readDocument('horses', horseId)
  const lineage = { ownerId: author.id, horseId, horseOwnerId: horse.ownerId, teamId: horse.teamId }
  const visit = await writeRecord(backend, 'visits', { ...lineage, notes: 'Frog drier', deletedAt: null })
  const underVisit = { ...lineage, visitId: visit.id }
  const media = await writeRecord(backend, 'media', { ...underVisit, kind: 'audio', deletedAt: null })
  await Promise.all([
    writeRecord(backend, 'transcripts', { ...underVisit, id: media.id, mediaId: media.id, text: 'Heel is low' }),
    writeRecord(backend, 'auditEntries', { ...underVisit, recordType: 'visits', recordId: visit.id }),
    writeRecord(backend, 'auditEntries', { ...underVisit, recordType: 'media', recordId: media.id }),
    backend.objectStore.writeObject(getMediaKey(media, 'original'), 'original'),
    backend.objectStore.writeObject(getMediaKey(media, 'thumbnail'), 'thumbnail')
  ])
  return { visit, media }
}

// The distinct teamId values of a horse and of every record under it.
export async function listTeamIds (backend, horseId) {
  const results = await Promise.all(['visits', 'media', 'transcripts', 'auditEntries'].map((collection) => (
    backend.firestore.collection(collection).where('horseId', '==', horseId).get()
  )))
  const horse = await backend.readDocument('horses', horseId)
  return [...new Set([horse.teamId, ...results.flatMap(({ docs }) => docs.map((record) => record.get('teamId')))])]
}

// Every document in the project, as { 'collection/id': fields }.
export async function readAllDocuments ({ firestore }) {
  const results = await Promise.all((await firestore.listCollections()).map((collection) => collection.get()))
  return Object.fromEntries(results.flatMap(({ docs }) => docs.map((entry) => [entry.ref.path, entry.data()])))
}
