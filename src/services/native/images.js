// Each function writes a temporary, upright JPEG without EXIF metadata and returns { uri, width, height }.

import ImageResizer from '@bam.tech/react-native-image-resizer'
import { Platform } from 'react-native'
import { createThumbnail } from 'react-native-create-thumbnail'
import { captureRef } from 'react-native-view-shot'

import { toFileUri, toPath } from './file-uri.js'

const ROTATION_DEGREES = 0
const OUTPUT_PATH = null
const KEEPS_METADATA = false
const VIEW_CAPTURE_QUALITY = 0.9

// quality is between 0 and 1.
export async function resize (sourceUri, { maxSize, quality }) {
  const { uri, width, height } = await ImageResizer.createResizedImage(
    sourceUri, maxSize, maxSize, 'JPEG', Math.round(quality * 100), ROTATION_DEGREES, OUTPUT_PATH, KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true }
  )
  return { uri, width, height }
}

export async function createVideoThumbnail (uri) {
  // iOS opens only a plain path, and Android takes a plain path for a remote address.
  const url = Platform.OS === 'ios' ? toPath(uri) : uri
  const { path, width, height } = await createThumbnail({ url, format: 'jpeg' })
  return { uri: toFileUri(path), width, height }
}

// width and height are in pixels. Android scales a bitmap of the view, so the view should already have that size.
export async function captureView (viewRef, { width, height }) {
  const pathOrUri = await captureRef(viewRef, {
    format: 'jpg',
    quality: VIEW_CAPTURE_QUALITY,
    width,
    height,
    sizeUnit: 'px',
    // The default renderer on iOS fails for a view much larger than the screen.
    useRenderInContext: true
  })
  return { uri: toFileUri(pathOrUri), width, height }
}
