// Builds an account on the emulators as if a phone had synced it. Each add method returns the record at once; save()
// writes everything added since the last save.

import { createHash, randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { FieldValue, Timestamp } from 'firebase-admin/firestore'

import { getClientFields } from '#core/horses/client-fields.js'
import { splitIntoChunks } from '#shared/chunks.js'
import { MINUTE_MS } from '#shared/limits.js'
import { getMediaKey, listMediaVariants } from '#shared/media-files.js'

import * as builders from '../../test/support/record-builders.js'
import { SAMPLE_MEDIA_DIRECTORY } from '../paths.js'
import { getEmulatorAdmin } from './emulator-admin.js'

const WRITE_BATCH_SIZE = 500
const VISIT_DURATION_MS = 45 * MINUTE_MS

const readSampleFile = (fileName) => readFileSync(path.join(SAMPLE_MEDIA_DIRECTORY, fileName))
const getLineage = ({ horseId, horseOwnerId, teamId }) => ({ horseId, horseOwnerId, teamId })

// The id is the document's name, and the two sync times are server timestamps.
function toDocument ({ id, ...fields }) {
  if (fields.syncedAt === undefined) return fields
  return { ...fields, receivedAt: Timestamp.fromMillis(fields.receivedAt), syncedAt: FieldValue.serverTimestamp() }
}

export class Account {
  #unsavedRecords = []
  #unsavedFiles = []
  #hasAuthUser = false

  constructor ({ id = randomUUID(), email = `${id}@example.com`, displayName = 'Sam Carter' } = {}) {
    this.user = this.addRecord('users', builders.buildUser({ id, email, displayName }))
  }

  addRecord (collection, record) {
    this.#unsavedRecords.push({ collection, record })
    return record
  }

  #addOwnRecord (collection, buildRecord, fields) {
    return this.addRecord(collection, buildRecord({ id: randomUUID(), ownerId: this.user.id, ...fields }))
  }

  addClient (fields) {
    return this.#addOwnRecord('clients', builders.buildClient, fields)
  }

  addCondition (fields) {
    return this.#addOwnRecord('conditions', builders.buildCondition, fields)
  }

  // With a teamId, the horse is shared with this account's team.
  addHorse (client, fields = {}) {
    const horse = this.#addOwnRecord('horses', builders.buildHorse, {
      clientId: client.id, ...getClientFields(client), ageRecordedAt: fields.age ? Date.now() : null, ...fields
    })
    if (horse.teamId !== null) this.team.sharedHorseIds.push(horse.id)
    return horse
  }

  // The visit has ended unless fields has endedAt: null.
  addVisit (horse, { startedAt = Date.now() - VISIT_DURATION_MS, ...fields } = {}) {
    return this.#addOwnRecord('visits', builders.buildVisit, {
      horseId: horse.id,
      horseOwnerId: horse.ownerId,
      horseName: horse.name,
      teamId: horse.teamId,
      clientId: horse.clientId,
      authorName: this.user.displayName,
      startedAt,
      endedAt: startedAt + VISIT_DURATION_MS,
      ...fields
    })
  }

  // sample is an entry of dev/sample-media/sample-media.js. One with speech also gets its transcript.
  addMedia (visit, sample, fields) {
    const original = readSampleFile(sample.fileName)
    const media = this.#addOwnRecord('media', builders.buildMedia, {
      ...getLineage(visit),
      visitId: visit.id,
      captureSource: sample.fields.kind === 'audio' ? 'microphone' : 'camera',
      capturedAt: visit.startedAt + MINUTE_MS,
      sha256: createHash('sha256').update(original).digest('hex'),
      byteSize: original.length,
      width: null,
      height: null,
      ...sample.fields,
      ...fields
    })
    visit.hasMedia = true
    if (media.uploadState !== 'done') return media

    for (const variant of listMediaVariants(media)) {
      const bytes = variant === 'original' ? original : readSampleFile(sample.thumbnailFileName)
      this.#unsavedFiles.push({ key: getMediaKey(media, variant), bytes })
    }
    if (sample.text) {
      const transcriptFields = { ...getLineage(visit), id: media.id, visitId: visit.id, text: sample.text }
      this.#addOwnRecord('transcripts', builders.buildTranscript, { ...transcriptFields, ...sample.transcriptFields })
    }
    return media
  }

  addAuditEntry (visit, fields) {
    return this.#addOwnRecord('auditEntries', builders.buildAuditEntry, {
      ...getLineage(visit), visitId: visit.id, authorName: this.user.displayName, ...fields
    })
  }

  // Call before the first save of this account and of each member's.
  addTeam ({ name, members = [] }) {
    this.team = this.#addOwnRecord('teams', builders.buildTeam, { name })
    for (const { user } of [this, ...members]) {
      user.teamId = this.team.id
      this.addRecord('teamMembers', {
        id: user.id,
        userId: user.id,
        teamId: this.team.id,
        role: user === this.user ? 'owner' : 'member',
        joinedAt: Date.now(),
        displayName: user.displayName,
        email: user.email
      })
    }
    return this.team
  }

  async save () {
    const { firestore, auth, objectStore } = getEmulatorAdmin()
    if (!this.#hasAuthUser) await auth.createUser({ uid: this.user.id, email: this.user.email, emailVerified: true })
    this.#hasAuthUser = true
    for (const { key, bytes } of this.#unsavedFiles.splice(0)) await objectStore.writeObject(key, bytes)
    for (const records of splitIntoChunks(this.#unsavedRecords.splice(0), WRITE_BATCH_SIZE)) {
      const batch = firestore.batch()
      for (const { collection, record } of records) {
        batch.set(firestore.collection(collection).doc(record.id), toDocument(record))
      }
      await batch.commit()
    }
  }
}
