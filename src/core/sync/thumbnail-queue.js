// The thumbnails that pulls have found and this phone has yet to download, as a stack of batches. Each pulled page
// adds one batch, so a restore never rewrites earlier ones, and the latest media downloads first.

import { readRecord } from '../records/stored-records.js'
import { getMediaGroupKey, getThumbnailBatchKey, THUMBNAIL_QUEUE_KEY } from '../storage/group-keys.js'

const readBatchCount = async (transaction) => await transaction.get(THUMBNAIL_QUEUE_KEY, 'batchCount') ?? 0

// Call before remoteMedia is stored.
export async function queueNewThumbnails (transaction, remoteMedia) {
  const batchCount = await readBatchCount(transaction)
  const batchKey = getThumbnailBatchKey(batchCount)
  let isBatchEmpty = true
  for (const remote of remoteMedia) {
    if (remote.thumbnailKey === null || (await readRecord(transaction, 'media', remote))?.thumbnailKey) continue
    await transaction.set(batchKey, remote.id, { id: remote.id, visitId: remote.visitId })
    isBatchEmpty = false
  }
  if (!isBatchEmpty) await transaction.set(THUMBNAIL_QUEUE_KEY, 'batchCount', batchCount + 1)
}

// Resolves to at most maxCount of { batchKey, id, media }, and drops the finished batches above them. `media` is
// undefined if the record has left the phone.
export async function readQueuedThumbnails (transaction, maxCount) {
  for (let batchIndex = await readBatchCount(transaction) - 1; batchIndex >= 0; batchIndex--) {
    const batchKey = getThumbnailBatchKey(batchIndex)
    const references = (await transaction.list([batchKey])).slice(0, maxCount)
    if (references.length > 0) {
      await transaction.prefetch(references.map(({ visitId }) => getMediaGroupKey(visitId)))
      return Promise.all(references.map(async (reference) => (
        { batchKey, id: reference.id, media: await readRecord(transaction, 'media', reference) }
      )))
    }
    await transaction.set(THUMBNAIL_QUEUE_KEY, 'batchCount', batchIndex)
  }
  return []
}

export async function removeQueuedThumbnails (transaction, thumbnails) {
  for (const { batchKey, id } of thumbnails) await transaction.set(batchKey, id, null)
}
