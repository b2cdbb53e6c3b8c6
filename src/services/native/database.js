// A named AsyncStorage database. setMany is one transaction, so it is never split.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

// getMany and removeMany bind one SQLite variable per key, and older Android versions allow 999.
const MAX_KEYS_PER_CALL = 500

export function openDatabase (name) {
  const storage = createAsyncStorage(name)

  async function getMany (keys) {
    const values = {}
    for (const batch of splitKeys(keys)) Object.assign(values, await storage.getMany(batch))
    return values
  }

  async function removeMany (keys) {
    for (const batch of splitKeys(keys)) await storage.removeMany(batch)
  }

  return {
    getMany,
    removeMany,
    setMany: (entries) => storage.setMany(entries),
    getAllKeys: () => storage.getAllKeys(),
    clear: () => storage.clear()
  }
}

function splitKeys (keys) {
  const batches = []
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_CALL) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_CALL))
  }
  return batches
}
