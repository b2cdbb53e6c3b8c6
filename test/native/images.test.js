import ImageResizer from '@bam.tech/react-native-image-resizer'
import { Platform } from 'react-native'
import { createThumbnail } from 'react-native-create-thumbnail'
import { captureRef } from 'react-native-view-shot'

import { captureView, createVideoThumbnail, resize } from '#services/native/images.js'

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }))
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

afterEach(() => jest.restoreAllMocks())

test('resizes without upscaling or metadata', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({ uri: 'file:///out.jpg', width: 300, height: 400 })

  await resize('file:///in.jpg', { maxSize: 4096, quality: 0.9 })

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///in.jpg', 4096, 4096, 'JPEG', 90, 0, null, false, { mode: 'contain', onlyScaleDown: true }
  )
})

test('rejects an image that cannot be decoded', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'))

  await expect(resize('file:///in.jpg', { maxSize: 480, quality: 0.75 })).rejects.toThrow('Unable to load')
})

test.each([
  { os: 'ios', url: '/a b.mp4', path: '/thumb.jpeg' },
  { os: 'android', url: 'file:///a%20b.mp4', path: 'file:///thumb.jpeg' }
])('exchanges the path format that $os uses for thumbnails', async ({ os, url, path }) => {
  jest.replaceProperty(Platform, 'OS', os)
  createThumbnail.mockResolvedValue({ path, width: 16, height: 9 })

  expect(await createVideoThumbnail('file:///a%20b.mp4')).toEqual({ uri: 'file:///thumb.jpeg', width: 16, height: 9 })
  expect(createThumbnail).toHaveBeenLastCalledWith({ url, format: 'jpeg' })
})

test('rejects a video that cannot be decoded', async () => {
  createThumbnail.mockRejectedValue(new Error("File doesn't exist or not supported"))

  await expect(createVideoThumbnail('file:///a.mp4')).rejects.toThrow('not supported')
})

test('captures a view at a size in pixels', async () => {
  captureRef.mockResolvedValue('/view.jpg')

  const image = await captureView({ current: {} }, { width: 3024, height: 4032 })

  expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 3024, height: 4032, sizeUnit: 'px' })
  expect(image).toEqual({ uri: 'file:///view.jpg', width: 3024, height: 4032 })
})

test('rejects when the library throws synchronously', async () => {
  captureRef.mockImplementation(() => { throw new Error('RNViewShot is undefined') })

  await expect(captureView({ current: {} }, { width: 1, height: 1 })).rejects.toThrow('RNViewShot is undefined')
})
