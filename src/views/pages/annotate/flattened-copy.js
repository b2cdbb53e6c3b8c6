// The marked-up photo laid out at one photo pixel per device pixel, outside the screen, and captured once its image
// has loaded. It is mounted only during a save.

import { useRef } from 'react'
import { Image, PixelRatio, StyleSheet, View } from 'react-native'

import { useServices } from '#views/hooks/use-services.js'

import { AnnotationLayer } from './annotation-layer.js'

export function FlattenedCopy ({ photo, uri, shapes, onCaptured, onError }) {
  const { images } = useServices()
  const viewRef = useRef(null)
  const hasStartedRef = useRef(false)
  const { width, height } = photo
  const scale = 1 / PixelRatio.get()
  const size = { width: width * scale, height: height * scale }

  // The loaded image is drawn on the next frame.
  function handleLoad () {
    if (hasStartedRef.current) return
    hasStartedRef.current = true
    globalThis.requestAnimationFrame(() => images.captureView(viewRef, { width, height }).then(onCaptured, onError))
  }

  return (
    <View aria-hidden style={[styles.offscreen, size]}>
      <View ref={viewRef} collapsable={false} style={size}>
        <Image
          testID='flattened-photo'
          source={{ uri }}
          resizeMethod='none'
          fadeDuration={0}
          onLoad={handleLoad}
          onError={() => onError(new Error(`Photo cannot be decoded: uri=${uri}`))}
          style={size}
        />
        <AnnotationLayer photo={photo} scale={scale} shapes={shapes} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, right: '100%' }
})
