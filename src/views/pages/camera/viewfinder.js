// The live picture, with tap to focus, and zoom by pinch or, for gloves, by a button.

import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'

import { clamp } from '#core/media/geometry.js'
import { STATE_TRANSITION } from '#styles/motion.js'
import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { useServices } from '#views/hooks/use-services.js'

const ZOOM_STEPS = [2, 4]
const FOCUS_MARK_SIZE = 72
const FOCUS_MARK_DURATION_MS = 1200

// The picture blinks each time photoCount rises, because the shutter is silent. cameraProps go to CameraView.
export function Viewfinder ({ cameraRef, maxZoom, photoCount, children, ...cameraProps }) {
  const styles = useStyles()
  const { CameraView } = useServices()
  const [zoom, setZoom] = useState(1)
  const [focusPoint, setFocusPoint] = useState(null)
  const pinchStartZoomRef = useRef(1)
  const blinkOpacity = useSharedValue(0)
  const blinkStyle = useAnimatedStyle(() => ({ opacity: blinkOpacity.get() }), [blinkOpacity])

  useEffect(() => {
    if (photoCount > 0) blinkOpacity.set(withSequence(withTiming(1, { duration: 0 }), withTiming(0, STATE_TRANSITION)))
  }, [blinkOpacity, photoCount])

  useEffect(() => {
    if (!focusPoint) return
    const timeoutId = setTimeout(() => setFocusPoint(null), FOCUS_MARK_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [focusPoint])

  const tap = Gesture.Tap().withTestId('focus').runOnJS(true).onEnd(({ x, y }) => {
    setFocusPoint({ x, y })
    cameraRef.current.focus({ x, y })
  })
  const pinch = Gesture.Pinch().withTestId('zoom').runOnJS(true)
    .onStart(() => { pinchStartZoomRef.current = zoom })
    .onUpdate(({ scale }) => setZoom(clamp(pinchStartZoomRef.current * scale, 1, maxZoom)))

  const zoomText = `${Math.round(zoom * 10) / 10}×`
  const stepZoom = () => setZoom(ZOOM_STEPS.find((step) => step > zoom && step <= maxZoom) ?? 1)

  return (
    <View style={styles.viewfinder}>
      <GestureDetector gesture={Gesture.Race(pinch, tap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraView ref={cameraRef} zoom={zoom} style={StyleSheet.absoluteFill} {...cameraProps} />
        </View>
      </GestureDetector>
      {children}
      {focusPoint && <View style={[styles.focusMark, { left: focusPoint.x, top: focusPoint.y }]} />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.blink, blinkStyle]} />
      {maxZoom > 1 && (
        <Touchable aria-label={`Zoom ${zoomText}`} onPress={stepZoom} style={styles.zoomButton}>
          <Text variant='monoStrong' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{zoomText}</Text>
        </Touchable>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: { flex: 1, overflow: 'hidden' },
  focusMark: {
    position: 'absolute',
    width: FOCUS_MARK_SIZE,
    height: FOCUS_MARK_SIZE,
    margin: -FOCUS_MARK_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none'
  },
  blink: { backgroundColor: colors.background, pointerEvents: 'none' },
  zoomButton: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background
  }
}))
