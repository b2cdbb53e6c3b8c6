// Downloads queued thumbnails after each pull, so that they show without a signal. Years of them exceed a gigabyte, so
// this needs Wi-Fi and spare storage. A screen still downloads any thumbnail that it shows and finds missing.

import pLimit from 'p-limit'
import { buffers } from 'redux-saga'
import { actionChannel, call, select, take } from 'redux-saga/effects'

import { ensureMediaFile } from '../media/commands.js'
import { REQUIRED_BYTE_SIZES } from '../media/required-space.js'
import { pullSettled } from './slice.js'
import { readQueuedThumbnails, removeQueuedThumbnails } from './thumbnail-queue.js'
import { withTimeout } from './timeout.js'

const THUMBNAILS_PER_STEP = 20
// Half of the downloader's limit, which leaves the rest to the thumbnails on screen.
const CONCURRENCY = 2
const MIN_FREE_BYTE_SIZE = 2 * Math.max(...Object.values(REQUIRED_BYTE_SIZES))
const PERMANENT_ERROR_CODES = ['not-found', 'permission-denied']

const canDownload = (state) => state.sync.isOnline && state.sync.isWifi
const isPermanentFailure = ({ code, statusCode }) => PERMANENT_ERROR_CODES.includes(code) || statusCode === 404

// Resolves to whether the thumbnail can leave the queue.
async function downloadThumbnail ({ dispatch }, media, signal) {
  if (signal.aborted) return false
  if (media === undefined || media.deletedAt !== null) return true
  try {
    await withTimeout(dispatch(ensureMediaFile({ media, variant: 'thumbnail', signal })))
    return true
  } catch (error) {
    return isPermanentFailure(error)
  }
}

// Resolves to the number of thumbnails that left the queue.
async function downloadNextThumbnails (session, signal) {
  const { database, files } = session
  const thumbnails = await database.transact((transaction) => readQueuedThumbnails(transaction, THUMBNAILS_PER_STEP))
  if (thumbnails.length === 0 || await files.getFreeSpace() < MIN_FREE_BYTE_SIZE) return 0
  const results = await pLimit(CONCURRENCY).map(thumbnails, ({ media }) => downloadThumbnail(session, media, signal))
  const finishedThumbnails = thumbnails.filter((_, index) => results[index])
  await database.transact((transaction) => removeQueuedThumbnails(transaction, finishedThumbnails))
  return finishedThumbnails.length
}

// Returns whether the step made progress. A storage failure counts as none, so the next pull retries it.
function * runStep (session) {
  const abortController = new AbortController()
  try {
    return (yield call(downloadNextThumbnails, session, abortController.signal)) > 0
  } catch {
    return false
  } finally {
    abortController.abort()
  }
}

export function * runThumbnailDownloads (session) {
  const settledPulls = yield actionChannel(pullSettled, buffers.sliding(1))
  while (true) {
    yield take(settledPulls)
    let hasProgressed = true
    while (hasProgressed && (yield select(canDownload))) hasProgressed = yield call(runStep, session)
  }
}
