// The app's private files, addressed by URI. Writing replaces an existing file and creates its parent directories.

import * as fs from '@dr.pogodin/react-native-fs'

import { toFileUri, toPath } from './file-uri.js'

// Bytes cross the native boundary as base64 strings, so a long range is copied in chunks.
const COPY_CHUNK_BYTE_SIZE = 1024 * 1024

export function getUri (relativePath) {
  return toFileUri(`${fs.DocumentDirectoryPath}/${relativePath}`)
}

// Android can share files only from the caches directory.
export function getTemporaryUri (relativePath) {
  return toFileUri(`${fs.CachesDirectoryPath}/temporary/${relativePath}`)
}

export async function exists (uri) {
  return fs.exists(toPath(uri))
}

export async function getSize (uri) {
  return (await fs.stat(toPath(uri))).size
}

export async function getFreeSpace () {
  return (await fs.getFSInfo()).freeSpace
}

export async function hash (uri) {
  return fs.hash(toPath(uri), 'sha256')
}

export async function remove (uri) {
  try {
    await fs.unlink(toPath(uri))
  } catch (error) {
    // Android reports a missing file with the same code as any other failure.
    if (await exists(uri)) throw error
  }
}

function createParentDirectory (uri) {
  const path = toPath(uri)
  return fs.mkdir(path.slice(0, path.lastIndexOf('/')))
}

// Returns the path of a file that does not exist, in a directory that does. iOS refuses to copy or move over a file.
export async function prepareDestination (uri) {
  await createParentDirectory(uri)
  await remove(uri)
  return toPath(uri)
}

// A missing source must fail before the destination is removed.
async function getExistingPath (uri) {
  if (!await exists(uri)) throw Object.assign(new Error(`No such file: uri=${uri}`), { code: 'ENOENT' })
  return toPath(uri)
}

export async function move (sourceUri, destinationUri) {
  const sourcePath = await getExistingPath(sourceUri)
  if (sourcePath !== toPath(destinationUri)) await fs.moveFile(sourcePath, await prepareDestination(destinationUri))
}

export async function copy (sourceUri, destinationUri) {
  const sourcePath = await getExistingPath(sourceUri)
  if (sourcePath !== toPath(destinationUri)) await fs.copyFile(sourcePath, await prepareDestination(destinationUri))
}

// The files directly in the directory, or none if the directory does not exist.
export async function list (directoryUri) {
  if (!await exists(directoryUri)) return []
  const entries = await fs.readDir(toPath(directoryUri))
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name, path, size }) => ({ name, uri: toFileUri(path), byteSize: size }))
}

export async function readText (uri) {
  return fs.readFile(toPath(uri), 'utf8')
}

export async function readBase64 (uri) {
  return fs.readFile(toPath(uri), 'base64')
}

// Android fails to read at the end of a file, and iOS takes a length of 0 to mean the whole file.
async function getReadableLength (uri, { offset, length }) {
  return Math.max(0, Math.min(length, await getSize(uri) - offset))
}

export async function readBytes (uri, range) {
  const length = await getReadableLength(uri, range)
  const binaryString = length === 0 ? '' : atob(await fs.read(toPath(uri), length, range.offset, 'base64'))
  const bytes = new Uint8Array(binaryString.length)
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryString.charCodeAt(index)
  return bytes
}

export async function copyRange (sourceUri, destinationUri, range) {
  const endOffset = range.offset + await getReadableLength(sourceUri, range)
  await writeText(destinationUri, '')
  for (let offset = range.offset; offset < endOffset; offset += COPY_CHUNK_BYTE_SIZE) {
    const chunk = await fs.read(toPath(sourceUri), Math.min(COPY_CHUNK_BYTE_SIZE, endOffset - offset), offset, 'base64')
    await fs.appendFile(toPath(destinationUri), chunk, 'base64')
  }
}

export async function writeText (uri, text) {
  await createParentDirectory(uri)
  await fs.writeFile(toPath(uri), text, 'utf8')
}

export async function appendText (uri, text) {
  await createParentDirectory(uri)
  await fs.appendFile(toPath(uri), text, 'utf8')
}
