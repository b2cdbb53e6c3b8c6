// points is [{ id, date, value }], oldest first. Returns the value axis ({ min, max }, whole numbers with a whole
// midpoint, at least minSpan apart) and each point's position, with x and y from 0 to 1. x is proportional to time.
export function scalePoints (points, minSpan) {
  const values = points.map(({ value }) => value)
  const [lowest, highest] = [Math.min(...values), Math.max(...values)]
  const middle = Math.round((lowest + highest) / 2)
  const halfSpan = Math.ceil(Math.max(minSpan / 2, highest - middle, middle - lowest))
  const min = middle - halfSpan

  const startTime = Date.parse(points[0].date)
  const durationMs = Date.parse(points.at(-1).date) - startTime
  const positions = points.map(({ id, date, value }) => ({
    id,
    x: durationMs === 0 ? 0.5 : (Date.parse(date) - startTime) / durationMs,
    y: (value - min) / (2 * halfSpan)
  }))
  return { min, max: middle + halfSpan, positions }
}
