import { chooseCompareLayout, zoomAround } from '#core/media/geometry.js'
import { describeInterval } from '#shared/date-interval.js'

const NO_ZOOM = { scale: 1, x: 0, y: 0 }
const LAYOUT = { size: { width: 4000, height: 2000 }, frame: { width: 400, height: 600 } }
const PORTRAIT = { width: 1080, height: 1920 }
const LANDSCAPE = { width: 1920, height: 1080 }

test('keeps the focal point still while zooming', () => {
  expect(zoomAround(NO_ZOOM, { x: 300, y: 300 }, 2, LAYOUT)).toEqual({ scale: 2, x: -100, y: 0 })
})

test('stops a pan at the picture’s edge', () => {
  expect(zoomAround({ scale: 2, x: 900, y: 0 }, { x: 0, y: 300 }, 1, LAYOUT).x).toBe(200)
})

test('does not zoom out past the whole picture', () => {
  expect(zoomAround(NO_ZOOM, { x: 200, y: 300 }, 0.5, LAYOUT).scale).toBe(1)
})

test.each([
  ['two portrait videos', [PORTRAIT, PORTRAIT], 'sideBySide'],
  ['two landscape videos', [LANDSCAPE, LANDSCAPE], 'stacked'],
  ['a mixed pair', [PORTRAIT, LANDSCAPE], 'stacked']
])('lays out %s by their shape', (_, videos, layout) => {
  expect(chooseCompareLayout(videos)).toBe(layout)
})

test.each([
  ['2027-01-12', 'Same day'], ['2027-01-09', '3 days apart'], ['2026-10-20', '12 weeks apart']
])('describes the interval from %s to 12 January 2027 as "%s"', (date, text) => {
  expect(describeInterval(date, '2027-01-12')).toBe(text)
})
