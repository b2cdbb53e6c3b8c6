import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { listMeasurements } from '#core/hooves/hoof-history.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { listEarlierVisits } from '#core/visits/last-visit.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { formatAngle, formatToeLength } from '#shared/measurements.js'
import { SPACING } from '#styles/spacing.js'
import { TextField } from '#views/components/text-field.js'
import { SaveFailureBanner } from '#views/components/visits/save-failure-banner.js'
import { useIsLargeText } from '#views/hooks/use-is-large-text.js'

// fields is the result of useMeasurementFields.
export function MeasurementsSection ({ visit, horseVisits, hoofPosition, fields: { angle, toeLength } }) {
  const { toeLengthUnit } = useSelector(selectPreferences)
  const isSideBySide = !useIsLargeText()

  function describeLastValue (property, formatValue) {
    const last = listMeasurements(listEarlierVisits(horseVisits, visit), hoofPosition, property).at(-1)
    return last && `${formatValue(last.value, toeLengthUnit)} on ${formatCalendarDate(last.date, 'd MMM')}`
  }

  return (
    <>
      <View style={[styles.fields, isSideBySide && styles.row]}>
        <TextField
          label='Dorsal angle'
          suffix='°'
          hint={describeLastValue('dorsalAngleDegrees', formatAngle)}
          style={isSideBySide && styles.column}
          {...angle.inputProps}
        />
        <TextField
          label='Toe length'
          suffix={toeLengthUnit}
          hint={describeLastValue('toeLengthMm', formatToeLength)}
          style={isSideBySide && styles.column}
          {...toeLength.inputProps}
        />
      </View>
      <SaveFailureBanner typedFields={[angle, toeLength]} />
    </>
  )
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, marginTop: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 }
})
