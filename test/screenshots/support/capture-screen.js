// Photographs one screen state in both themes and sizes, and runs the accessibility check on it.

import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { AxeBuilder } from '@axe-core/playwright'
import { expect } from '@playwright/test'

import { SCREENSHOT_DIRECTORY } from '../../../dev/paths.js'
import { countPictureRequests } from '../../e2e/support/device.js'

const COLOR_SCHEMES = ['light', 'dark']
const PHONE_SIZES = [{ width: 390, height: 844 }, { width: 320, height: 568 }]
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const STABLE_FRAME_COUNT = 8
const IDLE_CHECK_COUNT = 2
const MAX_PICTURE_WAIT_MS = 20000

// Gives thumbnails time to download. A state that holds a request open on purpose is captured as it is.
async function waitForPictures (page) {
  const deadline = Date.now() + MAX_PICTURE_WAIT_MS
  let idleCheckCount = 0
  while (idleCheckCount < IDLE_CHECK_COUNT && Date.now() < deadline) {
    await waitForLayout(page)
    idleCheckCount = countPictureRequests(page) === 0 ? idleCheckCount + 1 : 0
  }
}

// Lists measure their rows over several frames after a resize.
function waitForLayout (page) {
  return page.evaluate(async (frameCount) => {
    await document.fonts.ready
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame)
    const eagerImages = [...document.images].filter((image) => image.loading !== 'lazy')
    await Promise.allSettled(eagerImages.map((image) => image.decode()))
  }, STABLE_FRAME_COUNT)
}

async function checkAccessibility (page, name) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] }).withTags(WCAG_TAGS).setLegacyMode().analyze()
  const problems = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`))
  expect.soft(problems, `Accessibility of ${name}`).toEqual([])
}

// Runs in the browser. Takes and returns base64 PNGs.
async function joinImages (encodedImages) {
  const gap = 16
  const decode = (encoded) => new Blob([Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0))])
  const bitmaps = await Promise.all(encodedImages.map((encoded) => createImageBitmap(decode(encoded))))
  const canvas = document.createElement('canvas')
  canvas.width = bitmaps.reduce((width, bitmap) => width + bitmap.width + gap, gap)
  canvas.height = bitmaps[0].height + 2 * gap
  const context = canvas.getContext('2d')
  context.fillStyle = 'grey'
  context.fillRect(0, 0, canvas.width, canvas.height)
  let left = gap
  for (const bitmap of bitmaps) {
    context.drawImage(bitmap, left, gap)
    left += bitmap.width + gap
  }
  return canvas.toDataURL().split(',')[1]
}

async function writeSheet (page, name, images) {
  const encodedSheet = await page.evaluate(joinImages, images.map((image) => image.toString('base64')))
  await writeFile(path.join(SCREENSHOT_DIRECTORY, 'sheets', `${name}.png`), encodedSheet, 'base64')
}

// Writes <name>.<theme>.<width>.png, and sheets/<name>.png with all four side by side.
export async function captureScreen (page, name) {
  await mkdir(path.join(SCREENSHOT_DIRECTORY, 'sheets'), { recursive: true })
  await waitForPictures(page)
  const images = []
  for (const size of PHONE_SIZES) {
    await page.setViewportSize(size)
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme })
      await waitForLayout(page)
      const imagePath = path.join(SCREENSHOT_DIRECTORY, `${name}.${colorScheme}.${size.width}.png`)
      images.push(await page.screenshot({ path: imagePath }))
      if (size === PHONE_SIZES[0]) await checkAccessibility(page, `${name} (${colorScheme})`)
    }
  }
  await page.setViewportSize(PHONE_SIZES[0])
  await page.emulateMedia({ colorScheme: 'light' })
  await writeSheet(page, name, images)
}
