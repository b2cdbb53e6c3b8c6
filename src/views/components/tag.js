import { View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

import { Text } from './text.js'

// A read-only label: 'outline' for tags, 'filled' for conditions and states.
export function Tag ({ label, variant = 'outline' }) {
  const styles = useStyles()
  const color = variant === 'filled' ? 'text' : 'textSecondary'

  return (
    <View style={[styles.tag, styles[variant]]}>
      <Text variant='mono' color={color} numberOfLines={1} style={styles.label}>{label}</Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tag: { maxWidth: '100%', paddingHorizontal: SPACING.sm - 1, paddingVertical: 2, borderWidth: 1 },
  outline: { borderColor: colors.divider },
  filled: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  label: { fontSize: 13 }
}))
