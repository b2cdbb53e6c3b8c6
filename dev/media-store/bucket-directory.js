// A bucket on disk: objects/<key>, and multipart/<uploadId>/ with upload.json and one file per part number.

import { randomUUID } from 'node:crypto'
import { mkdir, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

export function getObjectPath (directory, key) {
  return path.join(directory, 'objects', key)
}

export function getMultipartPath (directory, ...segments) {
  return path.join(directory, 'multipart', ...segments.map(String))
}

// As in a bucket, an interrupted write leaves nothing at filePath. content is bytes or an async iterable of them.
export async function writeFileAtomically (directory, filePath, content) {
  const temporaryPath = path.join(directory, `${randomUUID()}.partial`)
  await mkdir(path.dirname(filePath), { recursive: true })
  try {
    await writeFile(temporaryPath, content)
    await rename(temporaryPath, filePath)
  } finally {
    await rm(temporaryPath, { force: true })
  }
}
