// Reads and writes strings of any length in an AsyncStorage database. Android cannot read a row over 2 MB, so a long
// string is stored as '<key>#<index>' chunks, with the chunk count under the key itself.

const MAX_CHUNK_LENGTH = 300000
const CHUNK_HEADER_PREFIX = 'chunks:'

const listChunkKeys = (key, chunkCount) => Array.from({ length: chunkCount }, (_, index) => `${key}#${index}`)

// A surrogate pair stays in one chunk, because half a pair does not survive conversion to UTF-8.
function splitText (text) {
  const chunks = []
  for (let start = 0; start < text.length;) {
    const endsInsidePair = text.codePointAt(start + MAX_CHUNK_LENGTH - 1) > 0xffff
    const end = start + MAX_CHUNK_LENGTH + (endsInsidePair ? 1 : 0)
    chunks.push(text.slice(start, end))
    start = end
  }
  return chunks
}

export function createStoredValues (database) {
  const chunkCounts = new Map()

  // Resolves to { [key]: string | null }.
  async function read (keys) {
    const values = await database.getMany(keys)
    for (const key of keys) {
      if (!values[key]?.startsWith(CHUNK_HEADER_PREFIX)) continue
      const chunkKeys = listChunkKeys(key, Number(values[key].slice(CHUNK_HEADER_PREFIX.length)))
      const chunks = await database.getMany(chunkKeys)
      chunkCounts.set(key, chunkKeys.length)
      values[key] = chunkKeys.map((chunkKey) => chunks[chunkKey]).join('')
    }
    return values
  }

  // One setMany, which is one transaction. Chunks of the value that was last read are blanked if no longer used.
  async function write (values) {
    const rows = {}
    for (const [key, text] of Object.entries(values)) {
      for (const chunkKey of listChunkKeys(key, chunkCounts.get(key) ?? 0)) rows[chunkKey] = ''
      if (text.length <= MAX_CHUNK_LENGTH) {
        rows[key] = text
        continue
      }
      const chunks = splitText(text)
      rows[key] = `${CHUNK_HEADER_PREFIX}${chunks.length}`
      listChunkKeys(key, chunks.length).forEach((chunkKey, index) => { rows[chunkKey] = chunks[index] })
    }
    await database.setMany(rows)
  }

  async function listKeys () {
    return (await database.getAllKeys()).filter((key) => !key.includes('#'))
  }

  return { read, write, listKeys }
}
