// The photo and the finger on it. The shape being drawn lives in a shared value and is rendered on the UI thread;
// React hears of it only when the finger lifts.

import { useEffect, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated'
import { Path } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'

import {
  buildShapePath, extendShape, findHandle, getStrokeWidth, isShapeVisible, moveShapePoint, startShape
} from '#core/media/annotation-shapes.js'
import { clamp } from '#core/media/geometry.js'

import { AnnotationLayer, getStrokeProps } from './annotation-layer.js'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const EMPTY_PATH = 'M0 0'

// onDraw(shape) adds a shape, and onMove(shapeIndex, shape) replaces one whose point was dragged.
export function DrawingCanvas ({ photo, uri, scale, shapes, tool, color, onDraw, onMove }) {
  const { width, height } = photo
  const canvasSize = { width: width * scale, height: height * scale }
  const strokeWidth = getStrokeWidth(photo)
  // { shape, handle }, where handle is the result of findHandle.
  const stroke = useSharedValue(null)
  const liftedShape = useSharedValue(null)
  const [strokeCount, setStrokeCount] = useState(0)

  // The lifted shape stays visible until React has drawn it.
  useEffect(() => liftedShape.set(null), [liftedShape, strokeCount])

  function finishStroke ({ shape, handle }) {
    if (handle) onMove(handle.shapeIndex, shape)
    else if (isShapeVisible(shape, strokeWidth)) onDraw(shape)
    setStrokeCount((count) => count + 1)
  }

  const toPhotoPoint = (event) => {
    'worklet'
    return { x: Math.round(clamp(event.x / scale, 0, width)), y: Math.round(clamp(event.y / scale, 0, height)) }
  }

  const draw = Gesture.Pan()
    .withTestId('draw')
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      const point = toPhotoPoint(event)
      const handle = findHandle(shapes, tool, point, strokeWidth)
      stroke.set({ shape: handle ? shapes[handle.shapeIndex] : startShape(tool, color, point), handle })
    })
    .onUpdate((event) => {
      const { shape, handle } = stroke.get()
      const point = toPhotoPoint(event)
      const moved = handle ? moveShapePoint(shape, handle.pointIndex, point) : extendShape(shape, point, strokeWidth)
      stroke.set({ shape: moved, handle })
    })
    .onFinalize(() => {
      const finishedStroke = stroke.get()
      if (!finishedStroke) return
      liftedShape.set(finishedStroke.shape)
      stroke.set(null)
      scheduleOnRN(finishStroke, finishedStroke)
    })

  const strokeProps = useAnimatedProps(() => {
    const shape = stroke.get()?.shape ?? liftedShape.get()
    return { d: shape ? buildShapePath(shape, strokeWidth) : EMPTY_PATH }
  }, [liftedShape, stroke, strokeWidth])

  return (
    <GestureDetector gesture={draw}>
      <View accessible role='img' aria-label='Photo to mark up' style={canvasSize}>
        <View style={styles.photo}><Image aria-hidden source={{ uri }} style={styles.photo} /></View>
        <AnnotationLayer photo={photo} scale={scale} shapes={shapes}>
          <AnimatedPath animatedProps={strokeProps} {...getStrokeProps(color, strokeWidth)} />
        </AnnotationLayer>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  photo: { flex: 1, pointerEvents: 'none' }
})
