// Geometry of annotation shapes. A shape is { tool, color, points, text }, with points as { x, y } in the photo's
// pixels. An angle's points are its vertex, then the end of each arm. Functions marked 'worklet' run on the UI thread
// while a finger draws, and must be declared before their callers.

export const ANNOTATION_COLORS = {
  Red: '#ff492f',
  Yellow: '#ffd21f',
  Green: '#38c172',
  Blue: '#4d9fff',
  White: '#ffffff'
}

export const MAX_ANNOTATION_TEXT_LENGTH = 40

// Lengths are multiples of the stroke width, so that a drawing looks the same at any resolution.
const STROKE_WIDTH_RATIO = 0.009
const MIN_SEGMENT_LENGTH = 0.6
const MIN_SHAPE_LENGTH = 3
const ARROW_HEAD_LENGTH = 6
const ARROW_HEAD_RADIANS = Math.PI / 6
const ARC_RADIUS = 12
const HANDLE_RADIUS = 9

export function getStrokeWidth ({ width, height }) {
  return Math.sqrt(width * height) * STROKE_WIDTH_RATIO
}

function getDistance (from, to) {
  'worklet'
  return Math.hypot(to.x - from.x, to.y - from.y)
}

function getDirection (from, to) {
  'worklet'
  return Math.atan2(to.y - from.y, to.x - from.x)
}

function movePoint (point, direction, distance) {
  'worklet'
  return { x: point.x + Math.cos(direction) * distance, y: point.y + Math.sin(direction) * distance }
}

function formatPoint (point) {
  'worklet'
  return `${point.x.toFixed(1)} ${point.y.toFixed(1)}`
}

function buildPolylinePath (points) {
  'worklet'
  return `M${points.map((point) => formatPoint(point)).join('L')}`
}

// The signed turn from an angle's first arm to its second, from -π to π.
function getSweepRadians (points) {
  'worklet'
  const turn = getDirection(points[0], points[2]) - getDirection(points[0], points[1])
  return Math.atan2(Math.sin(turn), Math.cos(turn))
}

function buildArrowPath (tail, tip, strokeWidth) {
  'worklet'
  const direction = getDirection(tip, tail)
  const left = movePoint(tip, direction - ARROW_HEAD_RADIANS, ARROW_HEAD_LENGTH * strokeWidth)
  const right = movePoint(tip, direction + ARROW_HEAD_RADIANS, ARROW_HEAD_LENGTH * strokeWidth)
  return buildPolylinePath([tail, tip]) + buildPolylinePath([left, tip, right])
}

// from and to are the ends of a diameter.
function buildCirclePath (from, to) {
  'worklet'
  const radius = (getDistance(from, to) / 2).toFixed(1)
  const arc = `A${radius} ${radius} 0 1 1 `
  return `M${formatPoint(from)}${arc}${formatPoint(to)}${arc}${formatPoint(from)}`
}

function buildAnglePath (points, strokeWidth) {
  'worklet'
  const [vertex, first, second] = points
  const radius = Math.min(ARC_RADIUS * strokeWidth, getDistance(vertex, first), getDistance(vertex, second))
  const arcStart = formatPoint(movePoint(vertex, getDirection(vertex, first), radius))
  const arcEnd = formatPoint(movePoint(vertex, getDirection(vertex, second), radius))
  const arc = `A${radius.toFixed(1)} ${radius.toFixed(1)} 0 0 ${getSweepRadians(points) > 0 ? 1 : 0} `
  return `${buildPolylinePath([first, vertex, second])}M${arcStart}${arc}${arcEnd}`
}

// Returns SVG path data. Text has no stroke: its path is the dot that marks its position.
export function buildShapePath ({ tool, points }, strokeWidth) {
  'worklet'
  if (tool === 'arrow') return buildArrowPath(points[0], points[1], strokeWidth)
  if (tool === 'circle') return buildCirclePath(points[0], points[1])
  if (tool === 'angle') return buildAnglePath(points, strokeWidth)
  return buildPolylinePath([points[0]].concat(points))
}

export function startShape (tool, color, point) {
  'worklet'
  const pointCounts = { pen: 1, text: 1, arrow: 2, circle: 2, angle: 3 }
  return { tool, color, points: Array(pointCounts[tool]).fill(point), text: null }
}

export function moveShapePoint (shape, pointIndex, point) {
  'worklet'
  return { ...shape, points: shape.points.map((existing, index) => index === pointIndex ? point : existing) }
}

// Continues a shape to the finger's position. A new angle's second arm is horizontal, like the ground.
export function extendShape (shape, point, strokeWidth) {
  'worklet'
  const { tool, points } = shape
  const start = points[0]
  if (tool === 'pen') {
    const isTooClose = getDistance(points[points.length - 1], point) < MIN_SEGMENT_LENGTH * strokeWidth
    return isTooClose ? shape : { ...shape, points: points.concat([point]) }
  }
  if (tool === 'angle') {
    const groundEnd = movePoint(start, point.x < start.x ? Math.PI : 0, getDistance(start, point))
    return { ...shape, points: [start, point, groundEnd] }
  }
  return moveShapePoint(shape, points.length - 1, point)
}

// The points of angles and text can be dragged again. Returns { shapeIndex, pointIndex } of the topmost, or null.
export function findHandle (shapes, tool, point, strokeWidth) {
  'worklet'
  if (tool !== 'angle' && tool !== 'text') return null
  for (let shapeIndex = shapes.length - 1; shapeIndex >= 0; shapeIndex--) {
    const shape = shapes[shapeIndex]
    const pointIndex = shape.points.findIndex((handle) => getDistance(handle, point) <= HANDLE_RADIUS * strokeWidth)
    if (shape.tool === tool && pointIndex >= 0) return { shapeIndex, pointIndex }
  }
  return null
}

// A tap with the arrow, circle or angle tool draws nothing.
export function isShapeVisible ({ tool, points }, strokeWidth) {
  return tool === 'pen' || tool === 'text' || getDistance(points[0], points[1]) >= MIN_SHAPE_LENGTH * strokeWidth
}

export function getAngleDegrees ({ points }) {
  return Math.round(Math.abs(getSweepRadians(points)) * 180 / Math.PI)
}

// Returns { text, center } or null. An angle's label lies outside its first arm, clear of the hoof wall.
export function getShapeLabel (shape, strokeWidth) {
  if (shape.tool === 'text') return { text: shape.text, center: shape.points[0] }
  if (shape.tool !== 'angle') return null

  const [vertex, first] = shape.points
  const direction = getDirection(vertex, first)
  const outwardDirection = direction - Math.sign(getSweepRadians(shape.points)) * Math.PI / 2
  const armPoint = movePoint(vertex, direction, getDistance(vertex, first) / 2)
  return { text: `${getAngleDegrees(shape)}°`, center: movePoint(armPoint, outwardDirection, ARC_RADIUS * strokeWidth) }
}
