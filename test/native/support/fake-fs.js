// @dr.pogodin/react-native-fs over a temporary directory, with the strictest behaviour of its iOS and Android sources.

import { createHash } from 'node:crypto'
import { existsSync, rmSync } from 'node:fs'
import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'

const rootPath = path.join(os.tmpdir(), `clinch-native-test-${process.pid}`)

export const DocumentDirectoryPath = `${rootPath}/Documents`
export const CachesDirectoryPath = `${rootPath}/Caches`

export const removeAllFiles = () => rmSync(rootPath, { recursive: true, force: true })

function assertAbsent (filePath) {
  if (existsSync(filePath)) throw new Error(`An item with the same name already exists: ${filePath}`)
}

export const exists = async (filePath) => existsSync(filePath)
export const stat = (filePath) => fs.stat(filePath)
export const mkdir = (directoryPath) => fs.mkdir(directoryPath, { recursive: true })
export const readFile = (filePath, encoding) => fs.readFile(filePath, encoding)
export const writeFile = (filePath, content, encoding) => fs.writeFile(filePath, content, encoding)
export const appendFile = (filePath, content, encoding) => fs.appendFile(filePath, content, encoding)
export const hash = async (filePath, name) => createHash(name).update(await fs.readFile(filePath)).digest('hex')

export const unlink = jest.fn(async (filePath) => {
  if (!existsSync(filePath)) throw Object.assign(new Error('File does not exist'), { code: 'RNFS' })
  await fs.rm(filePath, { recursive: true })
})

export async function moveFile (sourcePath, destinationPath) {
  assertAbsent(destinationPath)
  await fs.rename(sourcePath, destinationPath)
}

export async function copyFile (sourcePath, destinationPath) {
  assertAbsent(destinationPath)
  await fs.copyFile(sourcePath, destinationPath)
}

export async function read (filePath, length, position, encoding) {
  const content = await fs.readFile(filePath)
  if (position >= content.length) throw new Error('Read past the end of the file')
  return content.subarray(position, length > 0 ? position + length : undefined).toString(encoding)
}

export async function readDir (directoryPath) {
  return Promise.all((await fs.readdir(directoryPath)).map(async (name) => {
    const stats = await fs.stat(path.join(directoryPath, name))
    return { name, path: path.join(directoryPath, name), size: stats.size, isFile: () => stats.isFile() }
  }))
}

export const uploadFiles = jest.fn()
export const stopUpload = jest.fn()
export const downloadFile = jest.fn()
export const stopDownload = jest.fn()
