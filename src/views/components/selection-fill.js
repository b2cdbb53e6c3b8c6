import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { STATE_TRANSITION } from '#styles/motion.js'
import { useTheme } from '#styles/theme.js'

// The background of a selected control, which fades in and out. Render it as the control's first child.
export function SelectionFill ({ isSelected }) {
  const { colors } = useTheme()
  const fadeStyle = useAnimatedStyle(() => (
    { opacity: withTiming(isSelected ? 1 : 0, STATE_TRANSITION) }
  ), [isSelected])

  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.text }, fadeStyle]} />
}
