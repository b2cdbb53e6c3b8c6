// The space that media takes on this phone. Only an original that the server has verified may be removed.

import { selectUserId } from '#core/auth/selectors.js'
import { readVisitDetails } from '#core/records/commands.js'
import { selectVisitsByHorseId } from '#core/records/selectors.js'
import { splitIntoChunks } from '#shared/chunks.js'
import { getMediaDirectoryPath, getMediaPath } from '#shared/media-files.js'

const VISIT_BATCH_SIZE = 200

const CATEGORY_PATTERNS = {
  thumbnails: /\.thumbnail\.jpg$/,
  photos: /^[^.]+\.jpg$/,
  videos: /\.(mp4|mov)$/,
  voiceNotes: /\.m4a$/
}

const sumByteSizes = (entries) => entries.reduce((total, entry) => total + entry.byteSize, 0)

const listMediaFiles = () => (dispatch, getState, { files }) => (
  files.list(files.getUri(getMediaDirectoryPath(selectUserId(getState()))))
)

const filterVerifiedOriginals = (entries) => async (dispatch, getState) => {
  const userId = selectUserId(getState())
  const entriesByPath = new Map(entries.map((entry) => [`${getMediaDirectoryPath(userId)}/${entry.name}`, entry]))
  const visitIds = Object.values(selectVisitsByHorseId(getState()))
    .flatMap((visitsById) => Object.values(visitsById))
    .filter((visit) => visit.hasMedia)
    .map((visit) => visit.id)

  const verifiedEntries = []
  for (const batch of splitIntoChunks(visitIds, VISIT_BATCH_SIZE)) {
    const details = await dispatch(readVisitDetails(batch))
    for (const media of Object.values(details).flatMap((visitDetails) => visitDetails.media)) {
      const entry = entriesByPath.get(getMediaPath(userId, media, 'original'))
      if (entry && media.verifiedAt !== null) verifiedEntries.push(entry)
    }
  }
  return verifiedEntries
}

// byteSizes has the keys of CATEGORY_PATTERNS. removableFiles is the input of freeUpSpace.
export const measureStorageUse = () => async (dispatch, getState, { files }) => {
  const entries = await dispatch(listMediaFiles())
  const removableFiles = await dispatch(filterVerifiedOriginals(entries))
  const byteSizes = Object.fromEntries(Object.entries(CATEGORY_PATTERNS).map(([category, pattern]) => (
    [category, sumByteSizes(entries.filter((entry) => pattern.test(entry.name)))]
  )))
  return {
    byteSizes,
    usedByteSize: Object.values(byteSizes).reduce((total, byteSize) => total + byteSize),
    freeByteSize: await files.getFreeSpace(),
    removableFiles,
    removableByteSize: sumByteSizes(removableFiles)
  }
}

// Resolves to the number of bytes removed.
export const freeUpSpace = ({ removableFiles, signal, onProgress }) => async (dispatch, getState, { files }) => {
  let removedByteSize = 0
  for (const [index, { uri, byteSize }] of removableFiles.entries()) {
    if (signal?.aborted) break
    await files.remove(uri)
    removedByteSize += byteSize
    onProgress?.((index + 1) / removableFiles.length)
  }
  return removedByteSize
}
