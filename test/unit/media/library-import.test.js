import { readFileSync } from 'node:fs'

import { importLibraryItems } from '#core/media/library-import.js'
import { readVideoMetadata } from '#core/media/video-metadata.js'
import { readVisitDetails } from '#core/records/commands.js'

import { createMediaServices, writeTemporaryFile } from '../../support/media-fixtures.js'
import { createMemoryFiles } from '../../support/memory-files.js'
import { buildVisit } from '../../support/record-builders.js'
import { closeStores, startStore } from '../../support/test-store.js'

const VIDEO_BYTES = readFileSync('dev/sample-media/walk-after.mp4')
const PHOTO = { fileName: 'sole.png', contentType: 'image/png', content: '1200x1600' }
const VIDEO = { fileName: 'walk.mp4', contentType: 'video/mp4', content: VIDEO_BYTES, durationMs: 6000 }

afterEach(closeStores)

async function importFiles (pickedFiles, { setUp, ...options } = {}) {
  const app = await startStore(await createMediaServices({ isOnline: false }))
  setUp?.(app.services)
  const items = await Promise.all(pickedFiles.map(async ({ content, ...item }) => (
    { ...item, uri: await writeTemporaryFile(app.services, content) }
  )))
  const messages = await app.dispatch(importLibraryItems({ visit: buildVisit(), items, ...options }))
  const details = await app.dispatch(readVisitDetails(['visit-1']))
  return { messages, mediaList: details['visit-1'].media, fileCount: app.services.files.contents.size }
}

test('adds a picked photo as a JPEG from the library', async () => {
  const { mediaList } = await importFiles([PHOTO])

  expect(mediaList).toMatchObject([{ kind: 'photo', contentType: 'image/jpeg', captureSource: 'library' }])
})

test('reads a picked video’s size, length, frame rate and sound from the file', async () => {
  const { mediaList } = await importFiles([VIDEO])

  expect(mediaList).toMatchObject([{ width: 640, height: 360, durationMs: 6000, frameRate: 60, hasAudio: false }])
})

test.each([
  ['an empty file', { ...PHOTO, content: '' }, '“sole.png” is empty.'],
  ['a corrupt photo', { ...PHOTO, content: 'garbage' }, '“sole.png” is damaged and can’t be opened.'],
  ['a corrupt video', { ...VIDEO, content: 'not a movie file' }, '“walk.mp4” is damaged and can’t be opened.'],
  ['a long video', { ...VIDEO, durationMs: 252000 }, '“walk.mp4” is 4:12 long. Videos can be up to 3:00.'],
  [
    'an unsupported type',
    { ...VIDEO, fileName: 'trot.avi', contentType: 'video/x-msvideo' },
    '“trot.avi” isn’t a kind of photo or video that Clinch can open.'
  ]
])('names %s, keeps nothing of it, and adds the next file', async (_, pickedFile, message) => {
  const result = await importFiles([pickedFile, PHOTO])

  expect(result).toMatchObject({ messages: [message], mediaList: [{ kind: 'photo' }], fileCount: 2 })
})

test('refuses a file when the phone is full', async () => {
  const { messages } = await importFiles([PHOTO], { setUp: ({ files }) => { files.freeSpace = 1000 } })

  expect(messages).toEqual(['“sole.png” won’t fit: this phone is full.'])
})

test('refuses a video that this phone cannot decode', async () => {
  const setUp = ({ images }) => jest.spyOn(images, 'createVideoThumbnail').mockRejectedValue(new Error('No decoder'))

  const { messages } = await importFiles([VIDEO], { setUp })

  expect(messages).toEqual(['“walk.mp4” is damaged and can’t be opened.'])
})

test('adds the next file when the picker’s copy of a refused file cannot be removed', async () => {
  const setUp = ({ files }) => jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('Permission denied'))

  const { mediaList } = await importFiles([{ ...PHOTO, content: '' }, PHOTO], { setUp })

  expect(mediaList).toHaveLength(1)
})

test('stops after the current file when cancelled', async () => {
  const controller = new AbortController()

  const result = await importFiles([PHOTO, VIDEO], { signal: controller.signal, onProgress: () => controller.abort() })

  expect(result).toMatchObject({ mediaList: [{ kind: 'photo' }], fileCount: 2 })
})

describe('readVideoMetadata', () => {
  const uri = 'file:///video.mp4'

  function createFilesWith (bytes) {
    const files = createMemoryFiles()
    files.contents.set(uri, bytes)
    return files
  }

  test('skips the media data of a file whose header comes last', async () => {
    const fileTypeByteSize = VIDEO_BYTES.readUInt32BE(0)
    const mediaData = Buffer.alloc(20e6)
    mediaData.writeUInt32BE(mediaData.length)
    mediaData.write('mdat', 4)
    const files = createFilesWith(
      Buffer.concat([VIDEO_BYTES.subarray(0, fileTypeByteSize), mediaData, VIDEO_BYTES.subarray(fileTypeByteSize)])
    )
    const readBytes = jest.spyOn(files, 'readBytes')

    await expect(readVideoMetadata(files, uri)).resolves.toMatchObject({ frameRate: 60 })
    expect(readBytes).toHaveBeenCalledTimes(2)
  })

  test('swaps width and height for a video that is stored on its side', async () => {
    const bytes = Buffer.from(VIDEO_BYTES)
    const matrixOffset = bytes.indexOf('tkhd') + 44
    const quarterTurn = [0, 0x10000, 0, -0x10000, 0]
    quarterTurn.forEach((value, index) => bytes.writeInt32BE(value, matrixOffset + index * 4))

    await expect(readVideoMetadata(createFilesWith(bytes), uri)).resolves.toMatchObject({ width: 360, height: 640 })
  })

  test('rejects a file with no video track', async () => {
    const files = createFilesWith(readFileSync('dev/sample-media/voice-note.m4a'))

    await expect(readVideoMetadata(files, uri)).rejects.toThrow('no readable video track')
  })
})
