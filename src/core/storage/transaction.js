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
  // Group key → the text that could not be parsed.
  const unreadableValues = new Map()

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
        unreadableValues.set(key, text)
        changes.set(key, {})
      }
    }
  }

  async function getGroup (key) {
    if (!groups.has(key)) await prefetch([key])
    return groups.get(key)
  }

  async function get (key, id) {
    return (groups.get(key) ?? await getGroup(key))[id]
  }

  async function list (keys) {
    await prefetch(keys)
    return keys.flatMap((key) => Object.values(groups.get(key)))
  }

  // A null row removes the id.
  async function set (key, id, row) {
    const group = groups.get(key) ?? await getGroup(key)
    if (row === null && !(id in group)) return
    if (row === null) delete group[id]
    else group[id] = row
    if (!changes.has(key)) changes.set(key, {})
    changes.get(key)[id] = row
  }

  // Without cursors, the next pull fetches every record again. repair-storage.js rebuilds the rest from damagedKeys.
  async function markDamage () {
    for (const id of Object.keys(await getGroup(CURSORS_KEY))) await set(CURSORS_KEY, id, null)
    const damagedKeys = await get(ACCOUNT_KEY, 'damagedKeys') ?? []
    await set(ACCOUNT_KEY, 'damagedKeys', [...damagedKeys, ...unreadableValues.keys()])
  }

  async function serializeChanges () {
    if (unreadableValues.size > 0) await markDamage()
    const values = {}
    for (const [key, text] of unreadableValues) values[`unreadable/${clock.now()}/${key}`] = text
    for (const key of changes.keys()) values[key] = JSON.stringify(groups.get(key))
    return values
  }

  return { prefetch, getGroup, get, list, set, listKeys: storedValues.listKeys, changes, serializeChanges }
}
