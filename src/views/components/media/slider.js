// A slider whose thumb follows the finger on the UI thread. Touching the track anywhere moves the thumb there.

import { useEffect } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clamp } from '#core/media/geometry.js'
import { MIN_TOUCH_SIZE } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

import { useLayoutSize } from './use-layout-size.js'

const THUMB_WIDTH = 20
const ACCESSIBILITY_STEP_COUNT = 20
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

// value runs from 0 to max. valueText is the value as a screen reader speaks it.
export function Slider ({ label, value, valueText, max, onChange, isDisabled = false }) {
  const styles = useStyles()
  const [size, handleLayout] = useLayoutSize()
  const fraction = useSharedValue(0)
  const isDragging = useSharedValue(false)
  const travel = Math.max((size?.width ?? 0) - THUMB_WIDTH, 1)

  useEffect(() => {
    if (!isDragging.get()) fraction.set(max > 0 ? clamp(value / max, 0, 1) : 0)
  }, [fraction, isDragging, max, value])

  const followFinger = (event) => {
    'worklet'
    const nextFraction = clamp((event.x - THUMB_WIDTH / 2) / travel, 0, 1)
    isDragging.set(true)
    fraction.set(nextFraction)
    scheduleOnRN(onChange, Math.round(nextFraction * max))
  }

  const drag = Gesture.Pan()
    .withTestId(label)
    .enabled(!isDisabled)
    .minDistance(0)
    .onBegin(followFinger)
    .onUpdate(followFinger)
    .onFinalize(() => isDragging.set(false))

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * travel }] }), [travel])

  function handleAccessibilityAction ({ nativeEvent: { actionName } }) {
    const direction = actionName === 'increment' ? 1 : -1
    onChange(Math.round(clamp(value + direction * max / ACCESSIBILITY_STEP_COUNT, 0, max)))
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role='slider'
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={styles.slider}
      >
        <View style={styles.track} />
        <Animated.View style={[styles.thumb, isDisabled && styles.disabledThumb, thumbStyle]} />
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 2, backgroundColor: colors.border },
  thumb: { position: 'absolute', width: THUMB_WIDTH, height: 32, backgroundColor: colors.accent },
  disabledThumb: { backgroundColor: colors.border }
}))
