import { StyleSheet, View } from 'react-native'

import { HOOF_LABELS, HOOF_POSITIONS, HOOF_VIEW_LABELS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { Segmented } from '#views/components/segmented.js'

const HOOF_OPTIONS = HOOF_POSITIONS.map((value) => ({ value, label: value, 'aria-label': HOOF_LABELS[value] }))
const VIEW_OPTIONS = Object.entries(HOOF_VIEW_LABELS).map(([value, label]) => ({ value, label }))

// labels is { hoofPosition, hoofView }; onChange receives the one that changed. Tapping a chosen label clears it.
export function HoofLabelPicker ({ labels, onChange }) {
  const bindField = (field) => ({
    value: labels[field],
    onChange: (value) => onChange({ [field]: value === labels[field] ? null : value })
  })

  return (
    <View style={styles.picker}>
      <Segmented label='Hoof' options={HOOF_OPTIONS} {...bindField('hoofPosition')} />
      <Segmented label='View' options={VIEW_OPTIONS} {...bindField('hoofView')} />
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm }
})
