// A backend with one farrier's horse, visit and photo, and getShare listening on a local port.

import { once } from 'node:events'

import express from 'express'
import { Timestamp } from 'firebase-admin/firestore'

import { getMediaKey } from '#shared/media-files.js'

import { buildClient, buildHorse, buildMedia, buildVisit, USER_ID } from '../../support/record-builders.js'
import { setUpBackend } from '../support/backend.js'

export const FARRIER = { id: USER_ID }
export const UNAVAILABLE_TEXT = 'This link is no longer available'

export function setUpShares () {
  const backend = setUpBackend()
  let server

  // records is { visits: [...], media: [...], ... }, from the record builders.
  async function writeRecords (records) {
    await Promise.all(Object.entries(records).flatMap(([collection, list]) => list.map((record) => (
      backend.writeDocument(collection, { ...record, receivedAt: Timestamp.fromMillis(record.receivedAt) })
    ))))
  }

  function createShare (input = {}, user = FARRIER) {
    const defaults = { horseId: 'horse-1', visitIds: ['visit-1'], mediaIds: ['media-1'], recipientType: 'client' }
    return backend.call('createShare', { ...defaults, ...input }, user)
  }

  // Redirects are not followed.
  async function request (path, options) {
    const url = `http://127.0.0.1:${server.address().port}/${path}`
    const response = await fetch(url, { redirect: 'manual', ...options })
    return { status: response.status, headers: response.headers, text: await response.text() }
  }

  const updateRecord = (path, fields) => backend.firestore.doc(path).update(fields)

  beforeAll(async () => {
    const app = express().use(express.urlencoded()).use((...parameters) => backend.functions.getShare(...parameters))
    server = app.listen(0, '127.0.0.1')
    await once(server, 'listening')
  })
  afterAll(() => once(server.close(), 'close'))

  beforeEach(async () => {
    await backend.createUser({ id: USER_ID, displayName: 'Tom Reed' })
    await backend.objectStore.writeObject(getMediaKey(buildMedia(), 'original'), 'original bytes')
    await writeRecords({
      clients: [buildClient()], horses: [buildHorse()], visits: [buildVisit()], media: [buildMedia()]
    })
  })

  return { backend, writeRecords, updateRecord, createShare, request }
}
