// The files of a capture on its way to becoming a media record. A capture holds the record's known fields, its id and
// temporaryUri. It is first staged: a manifest is written and its bytes leave the temporary directory, so that it
// outlives a failed save or a killed app. Every step can be repeated.

import pLimit from 'p-limit'

import { MAX_PHOTO_SIZE_PX, THUMBNAIL_SIZE_PX } from '#shared/limits.js'
import { getMediaDirectoryPath, getMediaPath } from '#shared/media-files.js'

import { readVideoMetadata } from './video-metadata.js'

const PHOTO_QUALITY = 0.9
const THUMBNAIL_QUALITY = 0.75
const MANIFEST_SUFFIX = '.json'
// A decoded photo takes 50 MB or more, so a burst or a retry of many could exhaust the app's memory.
const MAX_DECODE_COUNT = 2

const limitDecoding = pLimit(MAX_DECODE_COUNT)

export class UnreadableMediaError extends Error {}

async function decodeMedia (capture, decode) {
  try {
    return await limitDecoding(decode)
  } catch (cause) {
    throw new UnreadableMediaError(`Capture cannot be decoded: id=${capture.id}, kind=${capture.kind}`, { cause })
  }
}

export function createCaptureFiles ({ files, images }, userId) {
  const stagingPath = `${getMediaDirectoryPath(userId)}/unsaved`
  const getManifestUri = (capture) => files.getUri(`${stagingPath}/${capture.id}${MANIFEST_SUFFIX}`)
  const getFullSizePhotoUri = (capture) => files.getUri(`${stagingPath}/${capture.id}.jpg`)
  const getVariantUri = (capture, variant) => files.getUri(getMediaPath(userId, capture, variant))

  // Only a photo is re-encoded; every other kind is staged at its final path.
  function getSourceUri (capture) {
    return capture.kind === 'photo' ? getFullSizePhotoUri(capture) : getVariantUri(capture, 'original')
  }

  // Written under another name first, because a write that fails truncates its file.
  async function writeManifest (capture) {
    const partialUri = files.getTemporaryUri(`${capture.id}${MANIFEST_SUFFIX}`)
    await files.writeText(partialUri, JSON.stringify(capture))
    await files.move(partialUri, getManifestUri(capture))
  }

  async function stageCapture (capture) {
    try {
      if (!await files.exists(getManifestUri(capture))) await writeManifest(capture)
    } finally {
      // A full disk is when the system empties the temporary directory, and a move needs no space.
      if (!await files.exists(getSourceUri(capture))) await files.move(capture.temporaryUri, getSourceUri(capture))
    }
  }

  async function writeResized (capture, sourceUri, variant, options) {
    const { uri, width, height } = await decodeMedia(capture, () => images.resize(sourceUri, options))
    await files.move(uri, getVariantUri(capture, variant))
    return { width, height }
  }

  function writeThumbnail (capture, sourceUri) {
    return writeResized(capture, sourceUri, 'thumbnail', { maxSize: THUMBNAIL_SIZE_PX, quality: THUMBNAIL_QUALITY })
  }

  // Returns the size of the frame, which has the video's shape.
  async function writeVideoThumbnail (capture) {
    const { uri, width, height } = await decodeMedia(capture, () => images.createVideoThumbnail(getSourceUri(capture)))
    await writeThumbnail(capture, uri)
    await files.remove(uri)
    return { width, height }
  }

  // Each writer produces the capture's variants and returns the fields that it measured.
  const variantWriters = {
    async photo (capture) {
      const options = { maxSize: MAX_PHOTO_SIZE_PX, quality: PHOTO_QUALITY }
      const size = await writeResized(capture, getSourceUri(capture), 'original', options)
      await writeThumbnail(capture, getVariantUri(capture, 'original'))
      return size
    },
    async video (capture) {
      const metadata = await readVideoMetadata(files, getSourceUri(capture)).catch(() => null)
      const frameSize = await writeVideoThumbnail(capture).catch((error) => {
        // A recording exists nowhere else, so one with a readable header is saved without a thumbnail.
        if (metadata === null || capture.captureSource !== 'camera') throw error
      })
      const { width, height } = metadata ?? frameSize
      return { width, height }
    },
    async annotation (capture) {
      await writeThumbnail(capture, getSourceUri(capture))
      return {}
    },
    audio: async () => ({})
  }

  // Returns the fields of the media record.
  async function writeVariants (capture) {
    const { temporaryUri, ...fields } = capture
    const measuredFields = await variantWriters[capture.kind](capture)
    const originalUri = getVariantUri(capture, 'original')
    const [sha256, byteSize] = await Promise.all([files.hash(originalUri), files.getSize(originalUri)])
    return { ...fields, ...measuredFields, sha256, byteSize }
  }

  async function unstageCapture (capture) {
    await files.remove(getFullSizePhotoUri(capture))
    await files.remove(getManifestUri(capture))
  }

  async function removeFiles (capture) {
    await files.remove(getVariantUri(capture, 'original'))
    await files.remove(getVariantUri(capture, 'thumbnail'))
    await unstageCapture(capture)
  }

  const readManifest = async ({ uri }) => JSON.parse(await files.readText(uri))

  // A manifest that cannot be read is skipped, and does not hide the others.
  async function listStagedCaptures () {
    const entries = await files.list(files.getUri(stagingPath))
    const results = await Promise.allSettled(
      entries.filter((entry) => entry.name.endsWith(MANIFEST_SUFFIX)).map(readManifest)
    )
    return results.filter((result) => result.status === 'fulfilled').map((result) => result.value)
  }

  return { stageCapture, writeVariants, unstageCapture, removeFiles, listStagedCaptures }
}
