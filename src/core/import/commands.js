import { getClientFields } from '#core/horses/client-fields.js'
import { saveRecords } from '#core/records/commands.js'

import { checkByteSize } from './import-limits.js'
import { readSource } from './read-source.js'

// file is a result of documentPicker.pick(). Rejects with an ImportError when the file is refused.
export const readImportFile = (file) => async (dispatch, getState, { files }) => {
  try {
    const byteSize = await files.getSize(file.uri)
    checkByteSize(byteSize)
    return readSource(await files.readBytes(file.uri, { offset: 0, length: byteSize }))
  } finally {
    await files.remove(file.uri)
  }
}

// additions come from planImport. All of them are stored in one write, or none.
export const importClients = (additions) => (dispatch, getState, { clock, generateId }) => {
  const now = clock.now()

  return dispatch(saveRecords(additions.flatMap(({ client, storedClient, horses }) => {
    const owner = storedClient ?? { ...client, id: generateId() }
    const horseCreations = horses.map((horse) => ({
      collection: 'horses',
      fields: {
        ...horse, ...getClientFields(owner), clientId: owner.id, ageRecordedAt: horse.age === null ? null : now
      }
    }))
    return storedClient ? horseCreations : [{ collection: 'clients', fields: owner }, ...horseCreations]
  })))
}
