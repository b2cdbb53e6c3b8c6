// A read-modify-write over stored groups. Changes stay in memory until the local database commits them together.

import { ACCOUNT_KEY, CURSORS_KEY } from './group-keys.js'

function parseGroup (text) {
  try {
    const group = JSON.parse(text)
    return group !== null && typeof group === 'object' ? group : null
  } catch {
    return null
  }
}

export function createTransaction ({ storedValues, clock }) {
  const groups = new Map()
  // Group key → { [id]: row, or null when removed }.
  const changes = new Map()
  const unreadableValues = {}

  // Reads the groups that the transaction does not hold yet, in as few calls as possible.
  async function prefetch (keys) {
    const missingKeys = [...new Set(keys)].filter((key) => !groups.has(key))
    if (missingKeys.length === 0) return
    const values = await storedValues.read(missingKeys)
    for (const key of missingKeys) {
      const text = values[key] ?? null
      const group = text === null ? {} : parseGroup(text)
      groups.set(key, group ?? {})
      if (group === null) {
        unreadableValues[`unreadable/${clock.now()}/${key}`] = text
        changes.set(key, {})
      }
    }
  }

  async function getGroup (key) {
    if (!groups.has(key)) await prefetch([key])
    return groups.get(key)
  }

  async function get (key, id) {
    return (await getGroup(key))[id]
  }

  async function list (keys) {
    await prefetch(keys)
    return keys.flatMap((key) => Object.values(groups.get(key)))
  }

  // A null row removes the id.
  async function set (key, id, row) {
    const group = await getGroup(key)
    if (row === null && !(id in group)) return
    if (row === null) delete group[id]
    else group[id] = row
    if (!changes.has(key)) changes.set(key, {})
    changes.get(key)[id] = row
  }

  // An unreadable value is kept under another key. Without cursors, the next pull fetches every record again.
  async function serializeChanges () {
    if (Object.keys(unreadableValues).length > 0) {
      for (const id of Object.keys(await getGroup(CURSORS_KEY))) await set(CURSORS_KEY, id, null)
      await set(ACCOUNT_KEY, 'needsRepair', true)
    }
    const values = { ...unreadableValues }
    for (const key of changes.keys()) values[key] = JSON.stringify(groups.get(key))
    return values
  }

  return { prefetch, getGroup, get, list, set, listKeys: storedValues.listKeys, changes, serializeChanges }
}
