import { StyleSheet, View } from 'react-native'
import Svg, { Line, Polyline, Rect } from 'react-native-svg'

import { scalePoints } from '#core/hooves/chart-scale.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme.js'
import { useLayoutSize } from '#views/components/media/use-layout-size.js'
import { Text } from '#views/components/text.js'

const HEIGHT = 104
// Half a caption's line height, which centres each axis label on its grid line.
const INSET = 8
const MARKER_SIZE = 7
const MAX_MARKER_COUNT = 24
const GRID_FRACTIONS = [0, 0.5, 1]

function AxisLabel ({ children }) {
  return <Text variant='caption' color='textMuted' allowFontScaling={false}>{children}</Text>
}

// points is [{ id, date, value }], oldest first. The visits listed under the chart hold the same values as text.
export function LineChart ({ label, points, minSpan, formatValue }) {
  const [size, handleLayout] = useLayoutSize()
  const { min, max, positions } = scalePoints(points, minSpan)
  const [first, last] = [points[0], points.at(-1)]
  const describePoint = ({ value, date }) => `${formatValue(value)} on ${formatCalendarDate(date)}`
  const description = `${label} from ${describePoint(first)} to ${describePoint(last)}`

  return (
    <View accessible role='img' aria-label={description} style={styles.chart}>
      <View style={styles.valueAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AxisLabel key={fraction}>{formatValue(max - fraction * (max - min))}</AxisLabel>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <View onLayout={handleLayout} style={styles.plot}>
          {size && <Plot width={size.width} positions={positions} />}
        </View>
        <View style={styles.dateAxis}>
          <AxisLabel>{formatCalendarDate(first.date)}</AxisLabel>
          <AxisLabel>{formatCalendarDate(last.date)}</AxisLabel>
        </View>
      </View>
    </View>
  )
}

function Plot ({ width, positions }) {
  const { colors } = useTheme()
  const getY = (fraction) => HEIGHT - INSET - fraction * (HEIGHT - 2 * INSET)
  const pixels = positions.map(({ id, x, y }) => ({ id, x: INSET + x * (width - 2 * INSET), y: getY(y) }))
  const markers = pixels.length > MAX_MARKER_COUNT ? pixels.slice(-1) : pixels

  return (
    <Svg width={width} height={HEIGHT}>
      {GRID_FRACTIONS.map(getY).map((y) => <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />)}
      <Polyline
        points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill='none'
        stroke={colors.text}
        strokeWidth={1.75}
        strokeLinejoin='round'
      />
      {markers.map((marker) => (
        <Rect
          key={marker.id}
          x={marker.x - MARKER_SIZE / 2}
          y={marker.y - MARKER_SIZE / 2}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          fill={marker === markers.at(-1) ? colors.accent : colors.text}
        />
      ))}
    </Svg>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  valueAxis: { minWidth: 44, height: HEIGHT, justifyContent: 'space-between' },
  plotColumn: { flex: 1 },
  plot: { height: HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' }
})
