// The object stores under test. Each starter resolves { objectStore, close } over an empty bucket.

import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { MINUTE_MS } from '#shared/limits.js'

import { createDirectoryObjectStore } from '../../../dev/media-store/directory-object-store.js'
import { startMediaStoreServer } from '../../../dev/media-store/media-store-server.js'
import { createS3Client } from '../../../functions/adapters/s3-client.js'
import { createS3ObjectStore } from '../../../functions/adapters/s3-object-store.js'

const S3_VARIABLES = ['S3_TEST_ENDPOINT', 'S3_TEST_ACCESS_KEY_ID', 'S3_TEST_SECRET_ACCESS_KEY']

export async function listKeys (objectStore, prefix = '') {
  const keys = []
  for await (const page of objectStore.listObjects(prefix)) keys.push(...page.map((object) => object.key))
  return keys.sort()
}

export async function putObject (objectStore, key, body, part) {
  const byteSize = Buffer.byteLength(body)
  const url = await objectStore.createUploadUrl(key, { byteSize, part, lifetimeMs: MINUTE_MS })
  const response = await fetch(url, { method: 'PUT', body })
  if (!response.ok) throw new Error(`PUT failed: key=${key}, statusCode=${response.status}`)
}

export async function startFakeObjectStore () {
  const directory = await mkdtemp(path.join(tmpdir(), 'clinch-bucket-'))
  const server = await startMediaStoreServer({ directory })
  return {
    objectStore: createDirectoryObjectStore({ directory, origin: server.origin }),
    async close () {
      await server.close()
      await rm(directory, { recursive: true })
    }
  }
}

export async function startS3ObjectStore () {
  const config = {
    s3Endpoint: process.env.S3_TEST_ENDPOINT,
    s3Bucket: `clinch-test-${randomUUID()}`,
    s3Region: 'us-east-1',
    s3AccessKeyId: process.env.S3_TEST_ACCESS_KEY_ID,
    s3SecretAccessKey: process.env.S3_TEST_SECRET_ACCESS_KEY
  }
  const objectStore = createS3ObjectStore(config)
  const { sendRequest } = createS3Client(config)
  await sendRequest({ method: 'PUT' })
  return {
    config,
    objectStore,
    async close () {
      for (const upload of await objectStore.listMultipartUploads()) await objectStore.abortMultipartUpload(upload)
      for (const key of await listKeys(objectStore)) await objectStore.removeObject(key)
      await sendRequest({ method: 'DELETE' })
    }
  }
}

// describe, or describe.skip with a notice when the environment names no S3-compatible server.
export function describeWithS3 (title, defineTests) {
  if (S3_VARIABLES.every((name) => process.env[name])) return describe(title, defineTests)
  process.stderr.write(`Skipped "${title}": set ${S3_VARIABLES.join(', ')}.\n`)
  describe.skip(title, defineTests)
}

// defineTests(startObjectStore) runs once for the fake and once for a real server.
export function describeEachObjectStore (title, defineTests) {
  describe(`${title} on the fake`, () => defineTests(startFakeObjectStore))
  describeWithS3(`${title} on an S3-compatible server`, () => defineTests(startS3ObjectStore))
}
