// The three queue workers: records, small files, and videos, which therefore delay nothing else.

import { call, put, race, select, take } from 'redux-saga/effects'

import { SECOND_MS } from '#shared/limits.js'

import { COLLECTIONS } from '../records/collections.js'
import { pushEntry } from './push.js'
import { hasEditingPeriods, hasRecordChanges, hasUploads } from './queue-entry.js'
import { selectAreVideosWaitingForWifi, selectIsOnline, selectQueueEntry } from './selectors.js'
import { pushSettled, uploadStopped } from './slice.js'
import { uploadNextFile } from './upload.js'

// Firestore sustains about one write per second to a document.
const TYPING_PUSH_INTERVAL_MS = 2 * SECOND_MS
const COLLECTION_ORDER = Object.keys(COLLECTIONS)

function isParentUnsent (state, { parent }) {
  return parent !== null && selectQueueEntry(state, parent.collection, parent.id)?.isNew === true
}

export const recordWorker = {
  concurrency: 8,
  hasTask: hasRecordChanges,
  isReady: (state, entry) => !isParentUnsent(state, entry),
  getPriority: (entry) => COLLECTION_ORDER.indexOf(entry.collection),
  * runTask (session, entry) {
    yield call(pushEntry, session, entry)
    return hasEditingPeriods(entry) ? TYPING_PUSH_INTERVAL_MS : 0
  },
  * onIdle () {
    if (yield select((state) => state.sync.isPushing)) yield put(pushSettled())
  }
}

const isVideoNext = (entry) => entry.mediaKind === 'video' && entry.variants[0] === 'original'

function canUpload (state, entry) {
  if (entry === undefined || !hasUploads(entry) || !selectIsOnline(state)) return false
  return !(isVideoNext(entry) && selectAreVideosWaitingForWifi(state))
}

function * waitUntilUploadBlocked ({ recordId, variants }) {
  const isBlocked = (state) => {
    const entry = selectQueueEntry(state, 'media', recordId)
    return !canUpload(state, entry && { ...entry, variants })
  }
  while (!(yield select(isBlocked))) yield take('*')
}

// Deleting the media, losing the connection, leaving Wi-Fi and signing out each abort the upload.
function * runUpload (session, entry) {
  const abortController = new AbortController()
  try {
    yield race([call(uploadNextFile, session, entry, abortController), call(waitUntilUploadBlocked, entry)])
  } finally {
    abortController.abort()
    yield put(uploadStopped(entry.recordId))
  }
}

const hasOnlyUploads = (entry) => hasUploads(entry) && !hasRecordChanges(entry)

export const fileWorker = {
  concurrency: 2,
  hasTask: (entry) => hasOnlyUploads(entry) && !isVideoNext(entry),
  isReady: canUpload,
  getPriority: (entry) => entry.variants[0] === 'thumbnail' ? 0 : 1,
  runTask: runUpload
}

export const videoWorker = {
  concurrency: 1,
  hasTask: (entry) => hasOnlyUploads(entry) && isVideoNext(entry),
  isReady: canUpload,
  getPriority: () => 0,
  runTask: runUpload
}
