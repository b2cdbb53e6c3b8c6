// Pictures within a frame. A size is { width, height }. Functions marked 'worklet' also run on the UI thread.

const MAX_ZOOM_SCALE = 8

export function clamp (value, min, max) {
  'worklet'
  return Math.min(Math.max(value, min), max)
}

// The scale at which size just fits inside frame.
export function getFitScale (size, frame) {
  'worklet'
  return Math.min(frame.width / size.width, frame.height / size.height)
}

// A zoom is { scale, x, y }, about the frame's centre. Multiplies its scale by scaleChange while focalPoint stays
// under the fingers, and keeps the edges of a picture of that size from leaving the frame's edges.
export function zoomAround (zoom, focalPoint, scaleChange, { size, frame }) {
  'worklet'
  const scale = clamp(zoom.scale * scaleChange, 1, MAX_ZOOM_SCALE)
  const getTranslation = (axis, dimension) => {
    const focalOffset = focalPoint[axis] - frame[dimension] / 2
    const limit = Math.max(0, (size[dimension] * getFitScale(size, frame) * scale - frame[dimension]) / 2)
    return clamp(focalOffset + (zoom[axis] - focalOffset) * scale / zoom.scale, -limit, limit)
  }
  return { scale, x: getTranslation('x', 'width'), y: getTranslation('y', 'height') }
}

// Two portrait videos are larger side by side; any other pair is larger stacked.
export function chooseCompareLayout (videos) {
  return videos.every((video) => video.height > video.width) ? 'sideBySide' : 'stacked'
}
