import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'

import { FieldError } from './field-error.js'
import { Text } from './text.js'

// The label, hint and error around a control. The control itself carries the accessible name.
export function Field ({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant='label' color='textMuted'>{label}</Text>}
      {children}
      <FieldError message={error} />
      {!error && Boolean(hint) && <Text variant='detail' color='textSecondary'>{hint}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm }
})
