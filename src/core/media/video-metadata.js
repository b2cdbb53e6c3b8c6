// Reads an MP4 or QuickTime file's movie header in chunks, skipping the media data, so that a video of any size
// costs little memory.

import { createFile, MP4BoxBuffer } from 'mp4box'

import { SECOND_MS } from '#shared/limits.js'

const CHUNK_BYTE_SIZE = 256 * 1024

async function readMovieInfo (files, uri) {
  const byteSize = await files.getSize(uri)
  const parser = createFile()
  let offset = 0
  while (!parser.getInfo().hasMoov && offset < byteSize) {
    const length = Math.min(CHUNK_BYTE_SIZE, byteSize - offset)
    const bytes = new Uint8Array(await files.readBytes(uri, { offset, length }))
    const nextOffset = parser.appendBuffer(MP4BoxBuffer.fromArrayBuffer(bytes.buffer, offset))
    offset = Math.max(nextOffset ?? 0, offset + length)
  }
  return parser.getInfo()
}

// Phones store a portrait video on its side, with a quarter turn in the track's matrix.
function getUprightSize ({ video: { width, height }, matrix }) {
  return matrix[0] === 0 ? { width: height, height: width } : { width, height }
}

// Returns { width, height, durationMs, frameRate, hasAudio }. A fragmented file's header may hold no duration or
// samples; the value is then null.
export async function readVideoMetadata (files, uri) {
  const info = await readMovieInfo(files, uri)
  const track = info.videoTracks?.[0]
  if (!track) throw new Error(`Video has no readable video track: uri=${uri}`)

  const frameRate = track.nb_samples * track.timescale / track.samples_duration
  return {
    ...getUprightSize(track),
    durationMs: Math.round(info.duration * SECOND_MS / info.timescale) || null,
    frameRate: Math.round(frameRate * 100) / 100 || null,
    hasAudio: info.audioTracks.length > 0
  }
}
