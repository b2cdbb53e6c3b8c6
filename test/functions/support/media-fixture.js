// A signed-in owner with a horse and a visit, and the app's real MediaStore over temporary files.

import { createHash, randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { mkdir, mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { Timestamp } from 'firebase-admin/firestore'

import { createMediaStore } from '#services/firebase/media-store.js'
import { getMediaKey } from '#shared/media-files.js'

import { HORSE, MEDIA, VISIT } from '../../rules/support/sample-documents.js'

export const VIDEO_FIELDS = { kind: 'video', contentType: 'video/mp4' }
export const AUDIO_FIELDS = { kind: 'audio', captureSource: 'microphone', contentType: 'audio/mp4' }

export function hashBytes (bytes) {
  return createHash('sha256').update(bytes).digest('hex')
}

// The part of the files service that the MediaStore uses. A uri is a file path.
function createNodeFiles (directory) {
  return {
    getTemporaryUri: (relativePath) => path.join(directory, relativePath),
    getSize: async (uri) => (await stat(uri)).size,
    remove: (uri) => rm(uri, { force: true }),

    async copyRange (sourceUri, uri, { offset, length }) {
      await mkdir(path.dirname(uri), { recursive: true })
      await writeFile(uri, createReadStream(sourceUri, { start: offset, end: offset + length - 1 }))
    },

    async upload (uri, url, { headers, onProgress, signal }) {
      const response = await fetch(url, { method: 'PUT', headers, body: await readFile(uri), signal })
      if (!response.ok) throw new Error(`Upload failed: statusCode=${response.status}, expected 2xx`)
      onProgress(1)
    }
  }
}

// Call after setUpBackend.
export function setUpMediaFixture (backend) {
  const writeSyncedDocument = (collection, record) => (
    backend.writeDocument(collection, { receivedAt: Timestamp.now(), syncedAt: Timestamp.now(), ...record })
  )

  const fixture = {
    // Each call is a fresh launch of the app. fileOverrides replaces methods of fixture.files.
    openMediaStore: (user = fixture.owner, fileOverrides = {}) => createMediaStore({
      callFunction: (name, data) => backend.call(name, data, user),
      files: { ...fixture.files, ...fileOverrides }
    }),

    async writeFile (bytes) {
      const uri = fixture.files.getTemporaryUri(randomUUID())
      await writeFile(uri, bytes)
      return uri
    },

    // Saves the file on the phone and its record on the server.
    async createMedia (bytes, fields = {}) {
      const media = await writeSyncedDocument('media', {
        ...MEDIA, id: randomUUID(), sha256: hashBytes(bytes), byteSize: Buffer.byteLength(bytes), ...fields
      })
      const uri = await fixture.writeFile(bytes)
      return { id: media.id, uri, key: getMediaKey(media, 'original'), thumbnailKey: getMediaKey(media, 'thumbnail') }
    },

    async uploadMedia (bytes, fields) {
      const media = await fixture.createMedia(bytes, fields)
      await fixture.openMediaStore().put(media.uri, media.key)
      return media
    },

    async download (key) {
      const response = await fetch(await fixture.openMediaStore().getUrl(key))
      return Buffer.from(await response.arrayBuffer())
    }
  }

  beforeEach(async () => {
    fixture.directory = await mkdtemp(path.join(tmpdir(), 'clinch-phone-'))
    fixture.files = createNodeFiles(fixture.directory)
    fixture.owner = await backend.createUser({ id: 'owner' })
    await writeSyncedDocument('horses', { ...HORSE, id: 'horse' })
    await writeSyncedDocument('visits', { ...VISIT, id: 'visit' })
  })
  afterEach(() => rm(fixture.directory, { recursive: true }))

  return fixture
}
