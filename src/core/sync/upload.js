// Uploads the next file of a media record that is already on the server.

import { MINUTE_MS } from '#shared/limits.js'
import { getMediaKey, getMediaPath } from '#shared/media-files.js'

import { applyRemoteRecord } from './apply-remote-record.js'
import { updateQueueEntry } from './queue-entry.js'
import { createRefusal } from './refusals.js'
import { uploadProgressed } from './slice.js'
import { withTimeout } from './timeout.js'

// Long enough for the server to hash a large video after the last byte.
const STALL_TIMEOUT_MS = 10 * MINUTE_MS
const PROGRESS_STEP = 0.02

// Android's uploader has no timeout, so an upload that reports no progress is abandoned.
function putFile ({ mediaStore, dispatch }, { media, variant, uri, abortController }) {
  const { signal } = abortController
  let stallTimer
  let reportedFraction = -1

  function onProgress (fraction) {
    if (signal.aborted) return
    clearTimeout(stallTimer)
    stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS)
    if (fraction - reportedFraction < PROGRESS_STEP) return
    reportedFraction = fraction
    dispatch(uploadProgressed({ mediaId: media.id, fraction: variant === 'original' ? fraction : 0 }))
  }

  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`Upload aborted: mediaId=${media.id}, variant=${variant}`))
    if (signal.aborted) return rejectAsAborted()
    signal.addEventListener('abort', rejectAsAborted)
    onProgress(0)
    mediaStore.put(uri, getMediaKey(media, variant), { onProgress, signal }).then(resolve, reject)
  }).finally(() => clearTimeout(stallTimer))
}

export async function uploadNextFile (session, entry, abortController) {
  const { database, files, remoteDatabase, userId, getAuthor } = session
  const [variant] = entry.variants
  const media = await database.transact((transaction) => transaction.get(entry.groupKey, entry.recordId))
  if (media === undefined) throw createRefusal('unreadable', entry)
  const uri = files.getUri(getMediaPath(userId, media, variant))
  const hasFile = await files.exists(uri)
  // A missing thumbnail is skipped, so that it cannot hold back the original.
  if (!hasFile && variant === 'original') throw createRefusal('missing-file', entry)
  if (hasFile) await putFile(session, { media, variant, uri, abortController })

  // The server has set uploadState, verifiedAt and the keys.
  const remote = variant === 'original' ? await withTimeout(remoteDatabase.getRecord('media', media.id)) : null
  await database.transact(async (transaction) => {
    if (remote !== null && !remote.purgedAt) await applyRemoteRecord(transaction, 'media', remote, getAuthor())
    await updateQueueEntry(transaction, entry, (storedEntry) => ({
      ...storedEntry, refusal: null, variants: storedEntry.variants.filter((other) => other !== variant)
    }))
  })
}
