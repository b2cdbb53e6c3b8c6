// Values that belong to the phone and outlast a sign-out: deviceId, the signed-in userId and preferences.

import pLimit from 'p-limit'

const DATABASE_NAME = 'clinch-device'
const KEYS = ['deviceId', 'userId', 'preferences']

// An unreadable value counts as absent: each of these has a default or is supplied again.
function parseValue (text) {
  try {
    return JSON.parse(text ?? null)
  } catch {
    return null
  }
}

export function createDeviceStorage ({ openDatabase, generateId }) {
  const database = openDatabase(DATABASE_NAME)
  // Android does not order concurrent calls.
  const limitWrites = pLimit(1)

  const write = (key, value) => limitWrites(() => database.setMany({ [key]: JSON.stringify(value) }))

  async function read () {
    const rows = await database.getMany(KEYS)
    const values = Object.fromEntries(KEYS.map((key) => [key, parseValue(rows[key])]))
    if (values.deviceId === null) {
      values.deviceId = generateId()
      await write('deviceId', values.deviceId)
    }
    return values
  }

  return { read, write }
}
