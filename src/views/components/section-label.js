import { View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

import { Text } from './text.js'

// A heading, a hairline and an optional detail, which is text, a number or a node.
export function SectionLabel ({ label, detail, color = 'textMuted', detailColor = color, isAboveRows = false, style }) {
  const styles = useStyles()
  const isTextDetail = typeof detail === 'string' || typeof detail === 'number'

  return (
    <View style={[styles.row, isAboveRows && styles.aboveRows, style]}>
      <Text role='heading' aria-level={2} variant='label' color={color} style={styles.label}>{label}</Text>
      <View style={styles.rule} />
      {isTextDetail ? <Text variant='label' color={detailColor} style={styles.detail}>{detail}</Text> : detail}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.lg, marginBottom: 10 },
  // Rows bring their own top padding.
  aboveRows: { marginBottom: 0 },
  label: { flexShrink: 1 },
  rule: { flexGrow: 1, minWidth: SPACING.sm, height: 1, backgroundColor: colors.divider },
  detail: { maxWidth: '65%', textAlign: 'right' }
}))
