import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { STATE_TRANSITION } from '#styles/motion.js'
import { MAIN_ACTION_HEIGHT, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

import { Text } from './text.js'
import { Touchable } from './touchable.js'

const THUMB_SIZE = 22

// A labelled row; the whole row is the touch target.
export function Switch ({ label, description, value, onChange, isDisabled, style }) {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => (
    { transform: [{ translateX: withTiming(value ? THUMB_SIZE : 0, STATE_TRANSITION) }] }
  ), [value])

  return (
    <Touchable
      role='switch'
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isFilled
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <Text variant='name'>{label}</Text>
        {Boolean(description) && <Text variant='detail' color='textSecondary'>{description}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md
  },
  text: { flex: 1, gap: 2 },
  track: { width: 52, padding: 3, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: colors.border },
  thumbOn: { backgroundColor: colors.onAccent }
}))
