// Creates a record inside a transaction: adds identity, ownership and lineage to the input, and queues the record.

import { listMediaVariants } from '#shared/media-files.js'

import { createUserError } from '../errors.js'
import { createQueueEntry, writeQueueEntry } from '../sync/queue-entry.js'
import { applyEdit } from './apply-edit.js'
import { findVisit, readRecord, writeRecord } from './stored-records.js'
import { validateFields } from './validate-fields.js'

// The values of server-written fields in a document that the app creates.
export const INITIAL_SERVER_FIELDS = {
  clients: {},
  conditions: {},
  horses: { teamId: null, sharedWithTeam: false },
  visits: {},
  media: { remoteKey: null, thumbnailKey: null, verifiedAt: null, uploadState: 'pending' }
}

async function readHorseLineage (transaction, horseId) {
  const horse = await readRecord(transaction, 'horses', { id: horseId })
  if (horse === undefined) throw createUserError('not-found', 'This horse is no longer on this phone.')
  return { horseOwnerId: horse.ownerId, teamId: horse.teamId }
}

// applyEdit refuses another farrier's visit.
async function markVisitWithMedia (transaction, media, author) {
  const visit = await findVisit(transaction, media.horseId, media.visitId)
  if (visit === undefined) throw createUserError('not-found', 'This visit is no longer on this phone.')
  await applyEdit(transaction, { collection: 'visits', record: visit, changes: { hasMedia: true } }, author)
}

export async function applyCreate (transaction, { collection, fields }, author) {
  const { userId, now, generateId } = author
  if (!(collection in INITIAL_SERVER_FIELDS)) throw new Error(`The app cannot create in collection=${collection}`)
  const values = validateFields(collection, fields)
  const record = {
    id: fields.id ?? generateId(),
    ...values,
    ...INITIAL_SERVER_FIELDS[collection],
    ...(values.horseId && await readHorseLineage(transaction, values.horseId)),
    ...(collection === 'visits' && { authorId: userId }),
    ownerId: userId,
    createdAt: now,
    updatedAt: now,
    fieldVersions: {},
    receivedAt: null,
    syncedAt: null
  }
  if (await readRecord(transaction, collection, record) !== undefined) {
    throw new Error(`Record already exists: collection=${collection}, id=${record.id}`)
  }
  if (collection === 'media') await markVisitWithMedia(transaction, record, author)

  const variants = collection === 'media' ? listMediaVariants(record) : []
  await writeRecord(transaction, collection, record)
  await writeQueueEntry(transaction, { ...createQueueEntry({ collection, record, now }), isNew: true, variants })
  return record
}
