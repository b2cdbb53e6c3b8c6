import { View } from 'react-native'

import { formatByteSize } from '#core/media/format.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles, useTheme } from '#styles/theme.js'
import { Skeleton } from '#views/components/skeleton.js'
import { Text } from '#views/components/text.js'

const CATEGORIES = [
  { name: 'videos', label: 'Videos', color: 'text' },
  { name: 'photos', label: 'Photos', color: 'accent' },
  { name: 'voiceNotes', label: 'Voice notes', color: 'success' },
  { name: 'thumbnails', label: 'Thumbnails', color: 'border' }
]

// With usage null it is its own skeleton.
export function UsageSummary ({ usage }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const getFraction = (name) => usage.byteSizes[name] / usage.usedByteSize

  return (
    <View aria-busy={!usage}>
      {usage ? <Text variant='title'>{formatByteSize(usage.usedByteSize)}</Text> : <Skeleton width={120} height={32} />}
      <Text variant='detail' color='textSecondary'>
        {usage ? `Used by Clinch · ${formatByteSize(usage.freeByteSize)} free` : 'Measuring…'}
      </Text>
      <View aria-hidden style={styles.bar}>
        {usage?.usedByteSize > 0 && CATEGORIES.map(({ name, color }) => (
          <View key={name} style={{ flex: getFraction(name), backgroundColor: colors[color] }} />
        ))}
      </View>
      {CATEGORIES.map(({ name, label, color }) => (
        <View key={name} accessible style={styles.row}>
          <View style={[styles.key, { backgroundColor: colors[color] }]} />
          <Text style={styles.label}>{label}</Text>
          {usage
            ? <Text variant='mono' color='textSecondary'>{formatByteSize(usage.byteSizes[name])}</Text>
            : <Skeleton width={56} />}
        </View>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: 16,
    flexDirection: 'row',
    marginTop: SPACING.lg,
    marginBottom: SPACING.xs,
    backgroundColor: colors.surfaceMuted
  },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  key: { width: 12, height: 12 },
  label: { flex: 1 }
}))
