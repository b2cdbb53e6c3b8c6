import { readFileSync } from 'node:fs'
import path from 'node:path'

import { SAMPLE_MEDIA_DIRECTORY } from '../../dev/paths.js'
import { restartApp } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import {
  addOpenVisit, dragAcross, findSamplePhoto, getButton, listServerMedia, pickFromLibrary, readStoredFile
} from './support/media.js'
import { exportFile } from './support/shares.js'

const LANDSCAPE_PHOTO = findSamplePhoto('lateral')
const LANDSCAPE_BYTES = readFileSync(path.join(SAMPLE_MEDIA_DIRECTORY, LANDSCAPE_PHOTO.fileName))

// An EXIF segment with one tag: Orientation (0x0112) = 6, a quarter turn clockwise.
const QUARTER_TURN_SEGMENT =
  Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex')
const ROTATED_PHOTO_FILE = {
  name: 'portrait.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.concat([LANDSCAPE_BYTES.subarray(0, 2), QUARTER_TURN_SEGMENT, LANDSCAPE_BYTES.subarray(2)])
}

// Decodes a JPEG. Returns its size, and the colour at [x, y] given as fractions of that size.
function inspectJpeg (page, bytes, point = [0, 0]) {
  return page.evaluate(async ({ base64, point: [x, y] }) => {
    const bitmap = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (text) => text.charCodeAt(0))]))
    const { width, height } = bitmap
    const context = new OffscreenCanvas(width, height).getContext('2d')
    context.drawImage(bitmap, 0, 0)
    const [red, green, blue] = context.getImageData(x * width, y * height, 1, 1).data
    return { width, height, isRed: red > 220 && green < 110 && blue < 90 }
  }, { base64: bytes.toString('base64'), point })
}

// Chromium writes each image's dictionary uncompressed.
function listPdfImageSizes (bytes) {
  const matches = bytes.toString('latin1').matchAll(/\/Subtype \/Image\s+\/Width (\d+)\s+\/Height (\d+)/g)
  return Array.from(matches, ([, width, height]) => ({ width: Number(width), height: Number(height) }))
}

// The circle passes through the point (0.3, 0.5).
async function saveCircledCopy (page) {
  await page.getByRole('button', { name: /^Photo · / }).click()
  await getButton(page, 'Mark up').click()
  await page.getByRole('radio', { name: 'Circle' }).click()
  await dragAcross(page.getByRole('img', { name: 'Photo to mark up' }), [0.3, 0.5], [0.7, 0.5])
  await getButton(page, 'Save a copy').click()
  await expect(page.getByRole('button', { name: 'Marked-up photo' })).toHaveAccessibleName(/Backed up/)
}

test('acceptance 4: saving a circle adds an annotation and leaves the original unchanged', async (
  { account, admin, openDevice }
) => {
  const { visit, visitPath } = addOpenVisit(account)
  const photo = account.addMedia(visit, LANDSCAPE_PHOTO)
  const page = await openDevice(account, { path: visitPath })

  await saveCircledCopy(page)

  const mediaList = await listServerMedia(admin, visit)
  const copy = mediaList.find((media) => media.kind === 'annotation')
  expect(copy).toMatchObject({ sourceMediaId: photo.id, annotationShapes: [{ tool: 'circle' }] })
  expect(await inspectJpeg(page, await readStoredFile(admin, copy), [0.3, 0.5]))
    .toEqual({ width: 1600, height: 1200, isRed: true })
  expect(mediaList.find((media) => media.id === photo.id)).toMatchObject({ sha256: photo.sha256, fieldVersions: {} })
  expect((await readStoredFile(admin, photo)).equals(LANDSCAPE_BYTES)).toBe(true)
})

test('a portrait photo with EXIF rotation is upright as original, thumbnail and annotated copy', async (
  { account, admin, openDevice }
) => {
  const { visit, visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: visitPath })

  await pickFromLibrary(page, ROTATED_PHOTO_FILE)
  await saveCircledCopy(page)
  await expect(page.getByRole('button', { name: 'Photo · Backed up' })).toHaveCount(2)

  for (const media of await listServerMedia(admin, visit)) {
    const original = await readStoredFile(admin, media)
    const thumbnail = await readStoredFile(admin, media, 'thumbnail')
    expect(original.includes('Exif')).toBe(false)
    expect(await inspectJpeg(page, original)).toMatchObject({ width: 1200, height: 1600 })
    expect(await inspectJpeg(page, thumbnail)).toMatchObject({ width: 360, height: 480 })
  }
})

test('a portrait photo with EXIF rotation is upright in the PDF', async ({ account, openDevice }) => {
  const { horse, visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: visitPath })
  await pickFromLibrary(page, ROTATED_PHOTO_FILE)
  await expect(page.getByRole('button', { name: /^Photo · / })).toBeVisible()
  await restartApp(page, `/settings/export?horseId=${horse.id}`)

  const { bytes } = await exportFile(page, 'Export PDF')

  expect(listPdfImageSizes(bytes)).toEqual([{ width: 360, height: 480 }])
})

test('a swipe shows the visit’s next photo', async ({ account, openDevice }) => {
  const { visit, visitPath } = addOpenVisit(account)
  account.addMedia(visit, findSamplePhoto('solar'), { capturedAt: visit.startedAt })
  const newestPhoto = account.addMedia(visit, LANDSCAPE_PHOTO)
  const page = await openDevice(account, { path: `${visitPath}/media/${newestPhoto.id}` })

  await dragAcross(page.getByTestId('top-page').getByRole('main'), [0.9, 0.5], [0.15, 0.5])

  await expect(page.getByRole('img', { name: 'Photo · sole' })).toBeInViewport({ ratio: 1 })
})

test('a double tap zooms into a photo', async ({ account, openDevice }) => {
  const { visit, visitPath } = addOpenVisit(account)
  const page = await openDevice(account, { path: `${visitPath}/media/${account.addMedia(visit, LANDSCAPE_PHOTO).id}` })
  const picture = page.getByRole('img', { name: /^Photo/ })
  await expect(picture.locator('img')).toHaveCount(2)

  await page.getByTestId('top-page').getByRole('main').dblclick()

  await expect.poll(async () => (await picture.boundingBox()).width).toBe(3 * page.viewportSize().width)
})
