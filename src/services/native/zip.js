import { BEST_SPEED, subscribe, zip as zipDirectory } from 'react-native-zip-archive'

import { toPath } from './file-uri.js'
import { prepareDestination, remove } from './files.js'

// The directory's contents become the archive's top level. Media does not compress, so the fastest level is used.
async function create (directoryUri, zipUri, { onProgress, signal } = {}) {
  // Android would add to an existing archive.
  const zipPath = await prepareDestination(zipUri)
  const subscription = subscribe(({ progress }) => onProgress?.(progress))
  try {
    await zipDirectory(toPath(directoryUri), zipPath, { compressionLevel: BEST_SPEED, signal })
  } catch (error) {
    await remove(zipUri)
    throw error
  } finally {
    subscription.remove()
  }
}

export const zip = { create }
