// In-memory pictures for the media tests. An image file holds its size as text, such as '8000x6000'; any other
// content is undecodable.

import { getMediaKey, getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { hashBytes } from './memory-files.js'
import { buildClient, buildHorse, buildMedia, buildVisit, USER_ID } from './record-builders.js'
import { createSignedInServices } from './test-store.js'

export const ORIGINAL_BYTES = Buffer.from('4032x3024')
export const VIDEO_FIELDS = { kind: 'video', contentType: 'video/mp4', durationMs: 4000, frameRate: 50 }
export const AUDIO_FIELDS = { kind: 'audio', contentType: 'audio/mp4', captureSource: 'microphone', durationMs: 42000 }

export async function writeTemporaryFile ({ files, generateId }, content) {
  const uri = files.getTemporaryUri(generateId())
  await files.writeText(uri, content)
  return uri
}

function createMemoryImages (services) {
  async function writeImage (width, height) {
    return { uri: await writeTemporaryFile(services, `${width}x${height}`), width, height }
  }

  return {
    async resize (uri, { maxSize }) {
      const [width, height] = (await services.files.readText(uri)).split('x').map(Number)
      if (!width || !height) throw new Error(`Cannot decode image: uri=${uri}`)
      const scale = Math.min(1, maxSize / Math.max(width, height))
      return writeImage(Math.round(width * scale), Math.round(height * scale))
    },
    createVideoThumbnail: () => writeImage(480, 270),
    captureView: (viewRef, { width, height }) => writeImage(width, height)
  }
}

export function buildStoredMedia (overrides) {
  return buildMedia({ sha256: hashBytes(ORIGINAL_BYTES), byteSize: ORIGINAL_BYTES.length, ...overrides })
}

export function getLocalUri ({ files }, media, variant = 'original') {
  return files.getUri(getMediaPath(USER_ID, media, variant))
}

// A signed-in phone with horse-1 and visit-1. The files of uploaded `media` are on the server and not on the phone.
export async function createMediaServices ({ media = [], visit, records, ...options } = {}) {
  const visits = [buildVisit({ hasMedia: media.length > 0, ...visit })]
  const services = await createSignedInServices({
    records: { clients: [buildClient()], horses: [buildHorse()], visits, media, ...records }, ...options
  })
  for (const item of media.filter(({ uploadState }) => uploadState === 'done')) {
    for (const variant of listMediaVariants(item)) services.server.putObject(getMediaKey(item, variant), ORIGINAL_BYTES)
  }
  return Object.assign(services, { images: createMemoryImages(services) })
}
