// The files of a capture on its way to becoming a media record. A capture holds the record's known fields, its id and
// temporaryUri. It is first staged: its bytes leave the temporary directory and a manifest is written beside them, so
// that it outlives a failed save or a killed app. Every step can be repeated.

import { MAX_PHOTO_SIZE_PX, THUMBNAIL_SIZE_PX } from '#shared/limits.js'
import { getMediaDirectoryPath, getMediaPath } from '#shared/media-files.js'

import { readVideoMetadata } from './video-metadata.js'

const PHOTO_QUALITY = 0.9
const THUMBNAIL_QUALITY = 0.75
const MANIFEST_SUFFIX = '.json'

export class UnreadableMediaError extends Error {}

async function decodeMedia (capture, decoding) {
  try {
    return await decoding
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

  async function stage (capture) {
    if (!await files.exists(getSourceUri(capture))) await files.move(capture.temporaryUri, getSourceUri(capture))
    await files.writeText(getManifestUri(capture), JSON.stringify(capture))
  }

  async function writeResized (capture, sourceUri, variant, options) {
    const { uri, width, height } = await decodeMedia(capture, images.resize(sourceUri, options))
    await files.move(uri, getVariantUri(capture, variant))
    return { width, height }
  }

  function writeThumbnail (capture, sourceUri) {
    return writeResized(capture, sourceUri, 'thumbnail', { maxSize: THUMBNAIL_SIZE_PX, quality: THUMBNAIL_QUALITY })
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
      const frame = await decodeMedia(capture, images.createVideoThumbnail(getSourceUri(capture)))
      await writeThumbnail(capture, frame.uri)
      await files.remove(frame.uri)
      // The frame has the video's shape, which is all that the screens need if the header cannot be parsed.
      const { width, height } = await readVideoMetadata(files, getSourceUri(capture)).catch(() => frame)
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

  async function unstage (capture) {
    await files.remove(getFullSizePhotoUri(capture))
    await files.remove(getManifestUri(capture))
  }

  async function discard (capture) {
    await files.remove(getVariantUri(capture, 'original'))
    await files.remove(getVariantUri(capture, 'thumbnail'))
    await unstage(capture)
  }

  const readManifest = async ({ uri }) => JSON.parse(await files.readText(uri))

  // A manifest that was cut short is skipped, and does not hide the others.
  async function listStaged () {
    const entries = await files.list(files.getUri(stagingPath))
    const results = await Promise.allSettled(
      entries.filter((entry) => entry.name.endsWith(MANIFEST_SUFFIX)).map(readManifest)
    )
    return results.filter((result) => result.status === 'fulfilled').map((result) => result.value)
  }

  return { stage, writeVariants, unstage, discard, listStaged }
}
