import { useSelector } from 'react-redux'

import { listMeasurements } from '#core/hooves/hoof-history.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { formatAngle, formatToeLength } from '#shared/measurements.js'
import { SectionLabel } from '#views/components/section-label.js'

import { LineChart } from './line-chart.js'

// minSpan is the least that the vertical axis covers, so that a difference of one unit does not look like a collapse.
const MEASURES = [
  { property: 'dorsalAngleDegrees', label: 'Dorsal angle', format: formatAngle, minSpan: 6 },
  { property: 'toeLengthMm', label: 'Toe length', format: formatToeLength, minSpan: 10 }
]

export function MeasurementCharts ({ visits, hoofPosition }) {
  return MEASURES.map(({ property, ...measure }) => (
    <MeasurementChart key={property} {...measure} points={listMeasurements(visits, hoofPosition, property)} />
  ))
}

function MeasurementChart ({ label, format, minSpan, points }) {
  const { toeLengthUnit } = useSelector(selectPreferences)
  const formatValue = (value) => format(value, toeLengthUnit)
  if (points.length < 2) return null

  return (
    <>
      <SectionLabel label={label} detail={`Latest ${formatValue(points.at(-1).value)}`} />
      <LineChart label={label} points={points} minSpan={minSpan} formatValue={formatValue} />
    </>
  )
}
