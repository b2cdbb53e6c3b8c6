// Firestore and the media bucket in memory. Any number of devices can connect to one server, each as a user.

import { createUserError } from '#core/errors.js'
import { getMediaKey } from '#shared/media-files.js'

import { hashBytes } from './memory-files.js'
import { canRead, canWrite } from './memory-rules.js'
import { buildTranscript } from './record-builders.js'

const UNSYNCED_COLLECTIONS = new Set(['users', 'teams', 'deletionRequests'])

export const createCodedError = (code, message = `Request failed: code=${code}`) => createUserError(code, message)

const getObjectUrl = (key) => `memory://bucket/${key}`
const cloneRecord = (record) => JSON.parse(JSON.stringify(record))
const getPosition = (record) => ({ syncedAtMicros: record.syncedAt * 1000, id: record.id })

function isAfter (record, position) {
  const difference = record.syncedAt * 1000 - position.syncedAtMicros
  return difference === 0 ? position.id === null || record.id > position.id : difference > 0
}

function createRemoteDatabase (server, getUserId) {
  function read (collection, id) {
    const record = server.getRecord(collection, id)
    server.readCount += 1
    if (record && !canRead(server, getUserId(), collection, record)) throw createCodedError('permission-denied')
    return record
  }

  return {
    getRecord: async (collection, id) => cloneRecord(read(collection, id)),

    async updateUser (userId, fields) {
      server.updateRecord('users', userId, fields)
    },

    // Optimistic, like the client SDK: the commit fails if a document that was read has changed.
    async runTransaction (operation) {
      const reads = []
      const writes = []
      const result = await operation({
        async get (collection, id) {
          const record = read(collection, id)
          reads.push({ collection, id, record })
          return cloneRecord(record)
        },
        create: (collection, record) => writes.push([collection, { ...record, receivedAt: server.getNextTime() }]),
        update (collection, id, fields) {
          writes.push([collection, { ...server.getRecord(collection, id), ...fields }])
        }
      })
      if (reads.some(({ collection, id, record }) => server.getRecord(collection, id) !== record)) {
        throw createCodedError('aborted')
      }
      if (writes.some((write) => !canWrite(server, getUserId(), ...write))) throw createCodedError('permission-denied')
      for (const write of writes) server.putRecord(...write)
      return result
    },

    async listChanges ({ collection, scope, after, pageSize }) {
      if (scope.fields.includes('teamId') && server.getRecord('users', getUserId())?.teamId !== scope.value) {
        throw createCodedError('permission-denied')
      }
      const records = server.listRecords(collection)
        .filter((record) => scope.fields.some((field) => record[field] === scope.value))
        .filter((record) => after === null || isAfter(record, after))
        .sort((left, right) => left.syncedAt - right.syncedAt || (left.id < right.id ? -1 : 1))
        .slice(0, pageSize)
      // Firestore bills an empty query as one read.
      server.readCount += Math.max(records.length, 1)
      return { documents: cloneRecord(records), position: records.length === 0 ? null : getPosition(records.at(-1)) }
    }
  }
}

// A verified voice note gets a pending transcript, as on the real server.
function completeUpload (server, media) {
  server.updateRecord('media', media.id, {
    uploadState: 'done', remoteKey: getMediaKey(media, 'original'), verifiedAt: server.getNextTime()
  })
  if (media.kind !== 'audio') return
  const { id, ownerId, visitId, horseId, horseOwnerId, teamId } = media
  const lineage = { id, ownerId, visitId, horseId, horseOwnerId, teamId }
  server.putRecord('transcripts', buildTranscript({ ...lineage, text: '', status: 'pending' }))
}

function createMediaStore (server, files) {
  return {
    async put (uri, key, { onProgress } = {}) {
      const [, mediaId, variant] = key.split('/')
      const bytes = Buffer.from(await files.readBytes(uri))
      const media = server.getRecord('media', mediaId)
      if (media === null || media.purgedAt) throw createCodedError('not-found')
      if (variant === 'original' && hashBytes(bytes) !== media.sha256) throw createCodedError('data-loss')
      server.putObject(key, bytes)
      if (variant === 'thumbnail') server.updateRecord('media', mediaId, { thumbnailKey: key })
      else if (media.uploadState !== 'done') completeUpload(server, media)
      onProgress?.(1)
    },
    async getUrl (key) {
      if (server.getObject(key) === undefined) throw createCodedError('not-found')
      return getObjectUrl(key)
    },
    async remove (key) {
      server.objects.delete(getObjectUrl(key))
    }
  }
}

export function createMemoryServer ({ clock }) {
  const collections = {}
  let lastTime = 0
  const getCollection = (name) => (collections[name] ??= new Map())

  const server = {
    // URL → Buffer
    objects: new Map(),
    readCount: 0,
    getNextTime: () => (lastTime = Math.max(lastTime + 1, clock.now())),
    getObject: (key) => server.objects.get(getObjectUrl(key)),
    putObject: (key, bytes) => server.objects.set(getObjectUrl(key), Buffer.from(bytes)),
    getRecord: (collection, id) => getCollection(collection).get(id) ?? null,
    listRecords: (collection) => [...getCollection(collection).values()],
    removeRecord: (collection, id) => getCollection(collection).delete(id),

    // Writes without access checks, as the functions do. `syncedAt` backdates the write.
    putRecord (collection, record, { syncedAt = server.getNextTime() } = {}) {
      const stamps = UNSYNCED_COLLECTIONS.has(collection) ? {} : { syncedAt }
      getCollection(collection).set(record.id, cloneRecord({ ...record, ...stamps }))
    },
    updateRecord (collection, id, fields) {
      server.putRecord(collection, { ...server.getRecord(collection, id), ...fields })
    },

    connect: ({ getUserId, files }) => ({
      remoteDatabase: createRemoteDatabase(server, getUserId),
      mediaStore: createMediaStore(server, files)
    })
  }
  return server
}
