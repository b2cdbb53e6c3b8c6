// An AsyncStorage 3 database in memory. Set `writeError` to make writes fail, and `readError` for reads.

export function createMemoryDatabase (initialRows = {}) {
  const rows = new Map(Object.entries(initialRows))

  function throwIfSet (error) {
    if (error !== null) throw error
  }

  const database = {
    rows,
    readError: null,
    writeError: null,
    async getMany (keys) {
      throwIfSet(database.readError)
      return Object.fromEntries(keys.map((key) => [key, rows.get(key) ?? null]))
    },
    async setMany (entries) {
      throwIfSet(database.writeError)
      for (const [key, value] of Object.entries(entries)) rows.set(key, value)
    },
    getAllKeys: async () => [...rows.keys()],
    async clear () {
      throwIfSet(database.writeError)
      rows.clear()
    }
  }
  return database
}
