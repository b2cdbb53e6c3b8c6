// A named AsyncStorage database. setMany is one transaction, so it is never split.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { splitIntoChunks } from '#shared/chunks.js'

// getMany binds one SQLite variable per key, and older Android versions allow 999.
const MAX_KEYS_PER_CALL = 500

export function openDatabase (name) {
  const storage = createAsyncStorage(name)

  async function getMany (keys) {
    const values = {}
    for (const batch of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) Object.assign(values, await storage.getMany(batch))
    return values
  }

  return {
    getMany,
    setMany: (entries) => storage.setMany(entries),
    getAllKeys: () => storage.getAllKeys(),
    clear: () => storage.clear()
  }
}
