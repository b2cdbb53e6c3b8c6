// Slides a pushed page in and out, and follows a swipe from its left edge. Android's system gesture sends Back instead.

import { useEffect, useMemo } from 'react'
import { Platform, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { PAGE_TRANSITION } from '#styles/motion.js'
import { PAGE_PADDING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

// A swipe goes back when the page would pass the middle of the screen within this time.
const SWIPE_PROJECTION_SECONDS = 0.2

export function SlidingPage ({ exit, onBack, onExited, children }) {
  const styles = useStyles()
  const { width } = useWindowDimensions()
  // 0 in place, 1 off the right edge.
  const offset = useSharedValue(1)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() * width }] }), [offset, width])

  useEffect(() => {
    offset.set(withTiming(exit === 'slide' ? 1 : 0, PAGE_TRANSITION))
    if (!exit) return
    const timer = setTimeout(onExited, PAGE_TRANSITION.duration)
    return () => clearTimeout(timer)
  }, [exit, offset, onExited])

  const edgeSwipe = useMemo(() => Gesture.Pan()
    .withTestId('edge-swipe')
    .runOnJS(true)
    .activeOffsetX(8)
    .onUpdate(({ translationX }) => offset.set(Math.max(translationX / width, 0)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      // A leave guard's question appears over the page in place; closing the page replaces this animation.
      offset.set(withTiming(0, PAGE_TRANSITION))
      if (isCompleted && translationX + velocityX * SWIPE_PROJECTION_SECONDS > width / 2) onBack()
    }), [offset, onBack, width])

  return (
    <Animated.View onAccessibilityEscape={onBack} style={[styles.page, slideStyle]}>
      {children}
      {Platform.OS !== 'android' && <GestureDetector gesture={edgeSwipe}><View style={styles.edge} /></GestureDetector>}
    </Animated.View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    flex: 1,
    backgroundColor: colors.background,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.divider
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: PAGE_PADDING }
}))
