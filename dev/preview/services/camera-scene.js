// What the stand-in camera sees: a hoof drawing that sways as if the phone were held by hand.

const DRAWING_URLS = [
  new URL('../../sample-media/hoof-lateral.svg', import.meta.url),
  new URL('../../sample-media/hoof-dorsal.svg', import.meta.url),
  new URL('../../sample-media/hoof-solar.svg', import.meta.url)
]
const DRAWING_SIZE_PX = 1600
const SWAY_FRACTION = 0.01

// Rasterised once, since drawing an SVG on every frame is slow.
export function loadDrawings () {
  return Promise.all(DRAWING_URLS.map(async (url) => {
    const image = Object.assign(new Image(DRAWING_SIZE_PX, DRAWING_SIZE_PX), { src: url })
    await image.decode()
    const canvas = new OffscreenCanvas(DRAWING_SIZE_PX, DRAWING_SIZE_PX)
    canvas.getContext('2d').drawImage(image, 0, 0, DRAWING_SIZE_PX, DRAWING_SIZE_PX)
    return canvas
  }))
}

export function drawScene (canvas, { drawing, zoom, isTorchOn }) {
  const { width, height } = canvas
  const seconds = performance.now() / 1000
  const size = width * zoom * (1 + 4 * SWAY_FRACTION)
  const left = (width - size) / 2 + Math.sin(seconds * 1.3) * width * SWAY_FRACTION
  const top = Math.round((height - size) / 2 + Math.cos(seconds * 0.9) * width * SWAY_FRACTION)

  const context = canvas.getContext('2d')
  // The drawing is square: its first and last rows are stretched to fill a portrait frame.
  context.drawImage(drawing, 0, 0, drawing.width, 1, left, 0, size, height / 2)
  context.drawImage(drawing, 0, drawing.height - 1, drawing.width, 1, left, height / 2, size, height / 2)
  context.drawImage(drawing, left, top, size, size)

  if (isTorchOn) {
    context.fillStyle = 'rgba(255, 248, 230, 0.18)'
    context.fillRect(0, 0, width, height)
  }
}
