import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectStoredClients, selectStoredHorses } from '#core/records/selectors.js'
import { MIN_TOUCH_SIZE } from '#styles/spacing.js'
import { useTheme } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { useSyncSummary } from '#views/hooks/use-sync-summary.js'
import { PATHS } from '#views/paths.js'

import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

export function SyncBadge () {
  const { colors } = useTheme()
  const navigate = useNavigate()
  const { label, icon, color, background } = useSyncSummary()
  const hasRecords = useSelector((state) => selectStoredClients(state).length + selectStoredHorses(state).length > 0)

  // An empty account has nothing to call backed up.
  if (!hasRecords && color === 'success') return null

  return (
    <Touchable isFilled onPress={() => navigate(PATHS.sync)} style={styles.target}>
      <View style={[styles.badge, background && [styles.filled, { backgroundColor: colors[background] }]]}>
        <Icon icon={icon} size={16} color={color} />
        <Text variant='captionStrong' color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{label}</Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  badge: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 6 },
  filled: { paddingHorizontal: 10 }
})
