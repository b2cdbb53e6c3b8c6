// Helpers over the browser's canvas and video elements.

export function drawToCanvas (source, { width, height }) {
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d').drawImage(source, 0, 0, width, height)
  return canvas
}

export async function saveJpeg (fileCache, canvas, quality = 0.9) {
  const uri = await fileCache.writeTemporaryBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality }), 'jpg')
  return { uri, width: canvas.width, height: canvas.height }
}

// Resolves with a detached <video> once its first frame is decoded.
export function loadVideo (uri) {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: uri })
    video.onloadeddata = () => resolve(video)
    video.onerror = () => reject(new Error(`Cannot decode video: uri=${uri}, cause=${video.error.message}`))
  })
}

export function getVideoMetadata (video) {
  return { durationMs: Math.round(video.duration * 1000), width: video.videoWidth, height: video.videoHeight }
}

// Starts a MediaRecorder. `blobPromise` resolves with the whole recording once the recorder stops.
export function startMediaRecorder (stream, mimeType) {
  const recorder = new MediaRecorder(stream, { mimeType })
  const blobPromise = new Promise((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data)
  })
  recorder.start()
  return { recorder, blobPromise }
}

export function stopTracks (stream) {
  for (const track of stream.getTracks()) track.stop()
}
