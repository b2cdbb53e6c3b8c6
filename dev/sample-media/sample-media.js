// The media files in this directory, for sample data and tests. The pictures are rendered from the hoof-*.svg
// drawings, and the speech is synthesised. `fields` are the file's media record fields, except sha256 and byteSize.

const COATS = ['bay', 'grey', 'black']

const PHOTO_SIZES = {
  lateral: { width: 1600, height: 1200 },
  dorsal: { width: 1200, height: 1600 },
  solar: { width: 1200, height: 1600 }
}

const PHOTO_FIELDS = { kind: 'photo', contentType: 'image/jpeg' }
const VIDEO_FIELDS = { kind: 'video', contentType: 'video/mp4', width: 640, height: 360, hasAudio: false }

export const SAMPLE_PHOTOS = COATS.flatMap((coat) => Object.entries(PHOTO_SIZES).map(([hoofView, size]) => ({
  coat,
  fileName: `${coat}-${hoofView}.jpg`,
  thumbnailFileName: `${coat}-${hoofView}.thumbnail.jpg`,
  fields: { ...PHOTO_FIELDS, ...size, hoofView }
})))

export const SAMPLE_VIDEOS = [
  {
    fileName: 'walk-before.mp4',
    thumbnailFileName: 'walk-before.thumbnail.jpg',
    fields: { ...VIDEO_FIELDS, durationMs: 4000, frameRate: 30 }
  },
  {
    fileName: 'walk-after.mp4',
    thumbnailFileName: 'walk-after.thumbnail.jpg',
    fields: { ...VIDEO_FIELDS, durationMs: 6000, frameRate: 60 }
  }
]

export const SAMPLE_VOICE_NOTE = {
  fileName: 'voice-note.m4a',
  thumbnailFileName: null,
  text: 'Small crack at the toe on the left fore. Shortened the toe and fitted a clip. Check it again in six weeks.',
  fields: { kind: 'audio', contentType: 'audio/mp4', durationMs: 7641, hasAudio: true }
}
