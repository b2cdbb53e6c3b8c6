// Stand-ins for the image resizer, the video thumbnail generator and view capture.

import { domToCanvas } from 'modern-screenshot'

import { THUMBNAIL_SIZE_PX } from '#shared/limits.js'

import { drawToCanvas, getVideoMetadata, loadVideo, saveJpeg } from './media-elements.js'

export function createImages ({ fileCache }) {
  async function resize (uri, { maxSize, quality }) {
    const bitmap = await createImageBitmap(await fileCache.readBlob(uri))
    return saveJpeg(fileCache, drawToCanvas(bitmap, scaleDown(bitmap, maxSize)), quality)
  }

  async function createVideoThumbnail (uri) {
    const video = await loadVideo(uri)
    // A detached video presents no frame until it has sought.
    await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: 0.001 }))
    return saveJpeg(fileCache, drawToCanvas(video, scaleDown(getVideoMetadata(video), THUMBNAIL_SIZE_PX)))
  }

  async function captureView (viewRef, size) {
    const element = viewRef.current
    const canvas = await domToCanvas(element, { scale: size.width / element.offsetWidth })
    return saveJpeg(fileCache, drawToCanvas(canvas, size))
  }

  return { resize, createVideoThumbnail, captureView }
}

function scaleDown ({ width, height }, maxSize) {
  const scale = Math.min(1, maxSize / Math.max(width, height))
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}
