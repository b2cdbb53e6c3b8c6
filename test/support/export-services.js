// In-memory PDF and zip services, and records whose files exist, for the export tests and benchmark.

import { getMediaKey, getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { createSignedInServices } from './test-store.js'

// The "PDF" is its HTML, and the "zip" is a JSON object from each entry's name to its text.
export async function createExportServices (options) {
  const services = await createSignedInServices(options)
  const { files } = services
  const paperSizes = []

  async function createPdf ({ html, paperSize }) {
    paperSizes.push(paperSize)
    const uri = files.getTemporaryUri('printed.pdf')
    await files.writeText(uri, html)
    return { uri }
  }

  async function createZip (directoryUri, zipUri) {
    const entries = (await files.list(directoryUri)).map(({ name, uri }) => [name, String(files.contents.get(uri))])
    await files.writeText(zipUri, JSON.stringify(Object.fromEntries(entries)))
  }

  return { ...services, pdf: { create: createPdf, paperSizes }, zip: { create: createZip } }
}

// Each file's content is its media key.
export function storeMediaFiles ({ files }, mediaList) {
  for (const media of mediaList) {
    for (const variant of listMediaVariants(media)) {
      const uri = files.getUri(getMediaPath(media.ownerId, media, variant))
      files.contents.set(uri, Buffer.from(getMediaKey(media, variant)))
    }
  }
}

export function listTemporaryUris ({ files }) {
  return [...files.contents.keys()].filter((uri) => uri.startsWith(files.getTemporaryUri('')))
}
