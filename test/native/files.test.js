import * as files from '#services/native/files.js'

import { removeAllFiles, unlink } from './support/fake-fs.js'

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fake-fs.js'))

const sourceUri = files.getTemporaryUri('source.txt')
const destinationUri = files.getUri('media/user/destination.txt')

afterEach(removeAllFiles)

test('keeps reserved and accented characters in a file name', async () => {
  await files.writeText(files.getUri('export/Chloé #1 100%.txt'), 'abc')

  expect(await files.list(files.getUri('export'))).toEqual([
    { name: 'Chloé #1 100%.txt', uri: files.getUri('export/Chloé #1 100%.txt'), byteSize: 3 }
  ])
})

test('rejects a URI that is not a file URI', async () => {
  await expect(files.getSize('content://media/1')).rejects.toThrow('uri=content://media/1, expected the file:// scheme')
})

describe.each(['move', 'copy'])('%s', (operation) => {
  test('creates the parent directories', async () => {
    await files.writeText(sourceUri, 'new')

    await files[operation](sourceUri, destinationUri)

    expect(await files.readText(destinationUri)).toBe('new')
  })

  test('replaces an existing file', async () => {
    await files.writeText(sourceUri, 'new')
    await files.writeText(destinationUri, 'old')

    await files[operation](sourceUri, destinationUri)

    expect(await files.readText(destinationUri)).toBe('new')
  })

  test('keeps the destination when the source is missing', async () => {
    await files.writeText(destinationUri, 'old')

    await expect(files[operation](sourceUri, destinationUri)).rejects.toMatchObject({ code: 'ENOENT' })
    expect(await files.readText(destinationUri)).toBe('old')
  })

  test('keeps a file that is its own destination', async () => {
    await files.writeText(sourceUri, 'only copy')

    await files[operation](sourceUri, sourceUri)

    expect(await files.readText(sourceUri)).toBe('only copy')
  })
})

test('ignores the removal of a missing file', async () => {
  await expect(files.remove(sourceUri)).resolves.toBeUndefined()
})

test('rejects when a file survives its removal', async () => {
  await files.writeText(sourceUri, 'abc')
  unlink.mockRejectedValueOnce(new Error('Permission denied'))

  await expect(files.remove(sourceUri)).rejects.toThrow('Permission denied')
})

test('lists nothing in a missing directory', async () => {
  expect(await files.list(files.getUri('missing'))).toEqual([])
})

test('omits subdirectories from a listing', async () => {
  await files.writeText(destinationUri, 'abc')

  expect(await files.list(files.getUri('media'))).toEqual([])
})

test('hashes with SHA-256', async () => {
  await files.writeText(sourceUri, 'abc')

  expect(await files.hash(sourceUri)).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad')
})

test.each([
  { offset: 1, length: 2, expected: [0xc3, 0xa9] },
  { offset: 3, length: 100, expected: [0x62] },
  { offset: 4, length: 1, expected: [] },
  { offset: 0, length: 0, expected: [] }
])('reads $length bytes at offset $offset of a 4-byte file', async ({ offset, length, expected }) => {
  await files.writeText(sourceUri, 'aéb')

  expect([...await files.readBytes(sourceUri, { offset, length })]).toEqual(expected)
})

test('copies a range longer than one chunk over an existing file', async () => {
  const text = '0123456'.repeat(400000)
  await files.writeText(sourceUri, text)
  await files.writeText(destinationUri, 'old')

  await files.copyRange(sourceUri, destinationUri, { offset: 5, length: 2500000 })

  expect(await files.readText(destinationUri) === text.slice(5, 2500005)).toBe(true)
})
