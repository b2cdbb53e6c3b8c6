import {
  buildShapePath, extendShape, findHandle, getAngleDegrees, getShapeLabel, isShapeVisible, moveShapePoint, startShape
} from '#core/media/annotation-shapes.js'

const STROKE_WIDTH = 10

function drawShape (tool, start, ...points) {
  return points.reduce((shape, point) => extendShape(shape, point, STROKE_WIDTH), startShape(tool, 'Red', start))
}

test('draws a pen stroke through each point', () => {
  const shape = drawShape('pen', { x: 0, y: 0 }, { x: 50, y: 0 }, { x: 50, y: 50 })

  expect(buildShapePath(shape, STROKE_WIDTH)).toBe('M0.0 0.0L0.0 0.0L50.0 0.0L50.0 50.0')
})

test('skips pen points that barely move', () => {
  expect(drawShape('pen', { x: 0, y: 0 }, { x: 1, y: 1 }).points).toHaveLength(1)
})

test('draws a circle with the drag as its diameter', () => {
  const shape = drawShape('circle', { x: 0, y: 0 }, { x: 60, y: 80 })

  expect(buildShapePath(shape, STROKE_WIDTH)).toBe('M0.0 0.0A50.0 50.0 0 1 1 60.0 80.0A50.0 50.0 0 1 1 0.0 0.0')
})

test('draws the arrow head where the finger lifts', () => {
  const shape = drawShape('arrow', { x: 0, y: 100 }, { x: 200, y: 100 })

  expect(buildShapePath(shape, STROKE_WIDTH)).toBe('M0.0 100.0L200.0 100.0M148.0 130.0L200.0 100.0L148.0 70.0')
})

test('ignores a tap with the circle tool', () => {
  expect(isShapeVisible(drawShape('circle', { x: 5, y: 5 }, { x: 6, y: 6 }), STROKE_WIDTH)).toBe(false)
})

test.each([['right', 700], ['left', 300]])('measures a new angle from the horizontal when dragged %s', (_, x) => {
  expect(getAngleDegrees(drawShape('angle', { x: 500, y: 500 }, { x, y: 300 }))).toBe(45)
})

test('updates the angle label when an arm is moved', () => {
  const shape = moveShapePoint(drawShape('angle', { x: 500, y: 500 }, { x: 700, y: 300 }), 2, { x: 700, y: 700 })

  expect(getShapeLabel(shape, STROKE_WIDTH).text).toBe('90°')
})

test('finds the end of an angle under the finger', () => {
  const shapes = [drawShape('angle', { x: 500, y: 500 }, { x: 700, y: 300 })]

  expect(findHandle(shapes, 'angle', { x: 710, y: 310 }, STROKE_WIDTH)).toEqual({ shapeIndex: 0, pointIndex: 1 })
})

test('finds no handle of a shape drawn with another tool', () => {
  const shapes = [drawShape('angle', { x: 500, y: 500 }, { x: 700, y: 300 })]

  expect(findHandle(shapes, 'text', { x: 700, y: 300 }, STROKE_WIDTH)).toBeNull()
})
