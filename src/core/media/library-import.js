// Adds photos and videos picked from the phone's library. Each file succeeds or fails on its own. A file that fails
// is not kept for a retry, because the library still holds it.

import { formatDuration } from '#shared/format-duration.js'
import { MAX_MEDIA_BYTE_SIZE, MAX_VIDEO_DURATION_MS, SECOND_MS } from '#shared/limits.js'
import { FILE_EXTENSIONS } from '#shared/media-files.js'

import { buildCapture, discardCapture, getMissingByteSize, storeCapture } from './capture-commands.js'
import { UnreadableMediaError } from './capture-files.js'
import { readVideoMetadata } from './video-metadata.js'

const PHOTO_CONTENT_TYPE_PATTERN = /^image\/(jpe?g|png|webp|hei[cf]|gif|bmp|tiff)$/
const UNREADABLE_REASON = 'is damaged and can’t be opened'

// Its message completes a sentence that starts with the file's name.
class RefusedFileError extends Error {}

async function readVideoFields (item, files) {
  const metadata = await readVideoMetadata(files, item.uri).catch((cause) => {
    throw new RefusedFileError(UNREADABLE_REASON, { cause })
  })
  const durationMs = item.durationMs || metadata.durationMs
  if (!durationMs) throw new RefusedFileError(UNREADABLE_REASON)
  // A recording stopped at the limit runs a few frames over it.
  if (durationMs >= MAX_VIDEO_DURATION_MS + SECOND_MS) {
    throw new RefusedFileError(
      `is ${formatDuration(durationMs)} long. Videos can be up to ${formatDuration(MAX_VIDEO_DURATION_MS)}`
    )
  }
  return { ...metadata, durationMs: metadata.durationMs ?? durationMs, kind: 'video', contentType: item.contentType }
}

async function readItemFields (item, files) {
  const byteSize = await files.getSize(item.uri)
  if (byteSize === 0) throw new RefusedFileError('is empty')
  if (byteSize > MAX_MEDIA_BYTE_SIZE) throw new RefusedFileError('is too large to back up')
  if (PHOTO_CONTENT_TYPE_PATTERN.test(item.contentType)) return { kind: 'photo', contentType: 'image/jpeg' }
  if (item.contentType in FILE_EXTENSIONS && item.contentType.startsWith('video/')) return readVideoFields(item, files)
  throw new RefusedFileError('isn’t a kind of photo or video that Clinch can open')
}

const importItem = (visit, item) => async (dispatch, getState, services) => {
  const fields = { ...await readItemFields(item, services.files), captureSource: 'library' }
  // The picker has already copied the file, so even a video needs no more space than a photo.
  if (await dispatch(getMissingByteSize('photo')) > 0) throw new RefusedFileError('won’t fit: this phone is full')

  const capture = buildCapture({ visit, uri: item.uri, fields }, services)
  try {
    await dispatch(storeCapture(capture))
  } catch (error) {
    await dispatch(discardCapture(capture))
    throw error
  }
}

function describeFailure (error) {
  if (error instanceof RefusedFileError) return error.message
  return error instanceof UnreadableMediaError ? UNREADABLE_REASON : 'couldn’t be saved. It is still in your library'
}

// items is the library picker's result. Resolves to one message for each file that was not added.
export const importLibraryItems = ({ visit, items, signal, onProgress }) => async (dispatch, getState, { files }) => {
  const messages = []
  for (const [index, item] of items.entries()) {
    if (!signal?.aborted) {
      onProgress?.({ doneCount: index, totalCount: items.length })
      await dispatch(importItem(visit, item)).catch((error) => {
        messages.push(`“${item.fileName}” ${describeFailure(error)}.`)
      })
    }
    // The picker's copy is temporary, so a failure to remove it must not stop the import.
    await Promise.allSettled([files.remove(item.uri)])
  }
  return messages
}
