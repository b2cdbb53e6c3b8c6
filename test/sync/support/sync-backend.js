// The real rules on the Firestore emulator and the real functions in-process, for phones that use the real adapters.

import { createUserError } from '#core/errors.js'
import { createMediaStore } from '#services/firebase/media-store.js'
import { createRemoteDatabase } from '#services/firebase/remote-database.js'

import { setUpBackend } from '../../functions/support/backend.js'
import { getTestProjectId } from '../../functions/support/project-id.js'
import { connectFirestore, loadRules, writeRecords } from '../../support/emulator-client.js'

export function setUpSyncBackend () {
  const backend = setUpBackend()
  const projectId = getTestProjectId(expect.getState().testPath)
  beforeAll(() => loadRules(projectId))

  // Returns the remote services of one phone, whose files are in memory.
  backend.connect = ({ userId, files }) => {
    const callFunction = (name, data) => backend.call(name, data, { id: userId })
      .catch((error) => { throw createUserError(error.code, error.message, error) })
    async function upload (uri, url, { headers }) {
      const response = await fetch(url, { method: 'PUT', headers, body: await files.readBytes(uri) })
      if (!response.ok) throw new Error(`Upload failed: statusCode=${response.status}`)
    }
    return {
      callFunction,
      mediaStore: createMediaStore({ callFunction, files: { ...files, upload } }),
      remoteDatabase: createRemoteDatabase({ firestore: connectFirestore({ projectId, userId }) })
    }
  }
  backend.seed = (records) => writeRecords(backend.firestore, records)
  return backend
}
