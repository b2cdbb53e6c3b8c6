// The space that media takes on this phone. Only an original that the server has verified may be removed.

import { selectUserId } from '#core/auth/selectors.js'
import { yieldToEventLoop } from '#core/event-loop.js'
import { readVisitDetails } from '#core/records/commands.js'
import { selectVisitsByHorseId } from '#core/records/selectors.js'
import { splitIntoChunks } from '#shared/chunks.js'
import { getMediaDirectoryPath, getMediaPath } from '#shared/media-files.js'

const FILE_BATCH_SIZE = 2000
const VISIT_BATCH_SIZE = 100

const CATEGORY_PATTERNS = {
  thumbnails: /\.thumbnail\.jpg$/,
  photos: /^[^.]+\.jpg$/,
  videos: /\.(mp4|mov)$/,
  voiceNotes: /\.m4a$/
}
const CATEGORIES = Object.keys(CATEGORY_PATTERNS)

// Returns the bytes used by each category, and the directory entries of the originals by path.
async function scanMediaDirectory (files, userId) {
  const directoryPath = getMediaDirectoryPath(userId)
  const byteSizes = Object.fromEntries(CATEGORIES.map((category) => [category, 0]))
  const originalsByPath = new Map()
  for (const batch of splitIntoChunks(await files.list(files.getUri(directoryPath)), FILE_BATCH_SIZE)) {
    await yieldToEventLoop()
    for (const entry of batch) {
      const category = CATEGORIES.find((name) => CATEGORY_PATTERNS[name].test(entry.name))
      if (category === undefined) continue
      byteSizes[category] += entry.byteSize
      if (category !== 'thumbnails') originalsByPath.set(`${directoryPath}/${entry.name}`, entry)
    }
  }
  return { byteSizes, originalsByPath }
}

function listVisitIdsWithMedia (state) {
  return Object.values(selectVisitsByHorseId(state))
    .flatMap((visitsById) => Object.values(visitsById).filter((visit) => visit.hasMedia).map((visit) => visit.id))
}

const listVerifiedOriginals = (originalsByPath) => async (dispatch, getState) => {
  if (originalsByPath.size === 0) return []
  const userId = selectUserId(getState())
  const verifiedEntries = []
  for (const batch of splitIntoChunks(listVisitIdsWithMedia(getState()), VISIT_BATCH_SIZE)) {
    await yieldToEventLoop()
    const details = await dispatch(readVisitDetails(batch))
    for (const media of Object.values(details).flatMap((visitDetails) => visitDetails.media)) {
      const entry = originalsByPath.get(getMediaPath(userId, media, 'original'))
      if (entry && media.verifiedAt !== null) verifiedEntries.push(entry)
    }
  }
  return verifiedEntries
}

// byteSizes has the keys of CATEGORY_PATTERNS. removableFiles is the input of freeUpSpace.
export const measureStorageUse = () => async (dispatch, getState, { files }) => {
  const { byteSizes, originalsByPath } = await scanMediaDirectory(files, selectUserId(getState()))
  const removableFiles = await dispatch(listVerifiedOriginals(originalsByPath))
  return {
    byteSizes,
    usedByteSize: Object.values(byteSizes).reduce((total, byteSize) => total + byteSize),
    freeByteSize: await files.getFreeSpace(),
    removableFiles,
    removableByteSize: removableFiles.reduce((total, entry) => total + entry.byteSize, 0)
  }
}

// Resolves to the number of bytes removed. onProgress(fraction) is called once for each whole percent.
export const freeUpSpace = ({ removableFiles, signal, onProgress }) => async (dispatch, getState, { files }) => {
  const getPercent = (fileCount) => Math.floor(100 * fileCount / removableFiles.length)
  let removedByteSize = 0
  for (const [index, { uri, byteSize }] of removableFiles.entries()) {
    if (signal?.aborted) break
    await files.remove(uri)
    removedByteSize += byteSize
    if (getPercent(index + 1) > getPercent(index)) onProgress?.((index + 1) / removableFiles.length)
  }
  return removedByteSize
}
