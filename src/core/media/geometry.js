// Sizes of pictures within a frame. A size is { width, height }.

export function getFitScale (size, frame) {
  return Math.min(frame.width / size.width, frame.height / size.height)
}

// The largest size with the same aspect ratio that fits inside frame.
export function fitSize (size, frame) {
  const scale = getFitScale(size, frame)
  return { width: size.width * scale, height: size.height * scale }
}

// Two portrait videos are larger side by side; any other pair is larger stacked.
export function chooseCompareLayout (videos) {
  return videos.every((video) => video.height > video.width) ? 'sideBySide' : 'stacked'
}
