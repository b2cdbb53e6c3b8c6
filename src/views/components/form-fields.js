import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'

// Spaces the fields of a form evenly.
export function FormFields ({ style, children }) {
  return <View style={[styles.fields, style]}>{children}</View>
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg + SPACING.xs }
})
