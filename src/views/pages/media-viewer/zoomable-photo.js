// A photo that zooms by pinch or double tap, and pans while zoomed. Only the current page loads its original.

import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { zoomAround } from '#core/media/geometry.js'
import { STATE_TRANSITION } from '#styles/motion.js'
import { DownloadOverlay } from '#views/components/media/download-status.js'
import { MediaPicture } from '#views/components/media/media-image.js'
import { useLayoutSize } from '#views/components/media/use-layout-size.js'
import { useMediaFile } from '#views/components/media/use-media-file.js'

const NO_ZOOM = { scale: 1, x: 0, y: 0 }
const DOUBLE_TAP_SCALE = 3

export function ZoomablePhoto ({ media, isCurrent, isZoomed, onZoomChange }) {
  const file = useMediaFile(isCurrent ? media : null, 'original')
  const [frame, handleLayout] = useLayoutSize()
  const zoom = useSharedValue(NO_ZOOM)
  const layout = { frame, size: { width: media.width, height: media.height } }
  const isEnabled = isCurrent && frame !== null

  useEffect(() => {
    if (!isCurrent) zoom.set(NO_ZOOM)
  }, [isCurrent, zoom])

  const pinch = Gesture.Pinch()
    .withTestId(`pinch-${media.id}`)
    .enabled(isEnabled)
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomAround(zoom.get(), { x: focalX, y: focalY }, scaleChange, layout))
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1))

  const pan = Gesture.Pan()
    .enabled(isEnabled && isZoomed)
    .onChange(({ changeX, changeY, x, y }) => {
      const current = zoom.get()
      zoom.set(zoomAround({ ...current, x: current.x + changeX, y: current.y + changeY }, { x, y }, 1, layout))
    })

  const doubleTap = Gesture.Tap()
    .enabled(isEnabled)
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextZoom = isZoomed ? NO_ZOOM : zoomAround(NO_ZOOM, { x, y }, DOUBLE_TAP_SCALE, layout)
      zoom.set(withTiming(nextZoom, STATE_TRANSITION))
      scheduleOnRN(onZoomChange, !isZoomed)
    })

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  }, [zoom])

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} onLayout={handleLayout} style={styles.fill}>
          <Animated.View testID='zoomable-picture' style={[styles.picture, zoomStyle]}>
            <MediaPicture media={media} uri={file.uri} isZoomable />
          </Animated.View>
        </View>
      </GestureDetector>
      <DownloadOverlay media={media} file={file} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { flex: 1, pointerEvents: 'none' }
})
