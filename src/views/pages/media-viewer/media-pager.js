// Swipes between pages on the UI thread. Only the current page and its neighbours are mounted.

import { useEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { clamp } from '#core/media/geometry.js'
import { PAGE_TRANSITION } from '#styles/motion.js'

const ACTIVATION_DISTANCE = 16
// A swipe turns the page when it would pass the middle of the screen within this time.
const PROJECTION_SECONDS = 0.3

export function MediaPager ({ mediaList, index, isLocked, onIndexChange, renderPage }) {
  const { width } = useWindowDimensions()
  const lastIndex = mediaList.length - 1
  // In pages.
  const position = useSharedValue(index)

  useEffect(() => position.set(withTiming(index, PAGE_TRANSITION)), [index, position])

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .enabled(!isLocked)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(clamp(index - translationX / width, 0, lastIndex)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const pageCount = isCompleted ? Math.round((translationX + velocityX * PROJECTION_SECONDS) / width) : 0
      const nextIndex = clamp(index - Math.sign(pageCount), 0, lastIndex)
      position.set(withTiming(nextIndex, PAGE_TRANSITION))
      scheduleOnRN(onIndexChange, nextIndex)
    })

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.pager}>
        {mediaList.map((media, pageIndex) => Math.abs(pageIndex - index) <= 1 && (
          <Page key={media.id} pageIndex={pageIndex} isCurrent={pageIndex === index} position={position} width={width}>
            {renderPage(media, pageIndex === index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  )
}

function Page ({ pageIndex, isCurrent, position, width, children }) {
  const slideStyle = useAnimatedStyle(() => (
    { transform: [{ translateX: (pageIndex - position.get()) * width }] }
  ), [pageIndex, position, width])

  return <Animated.View aria-hidden={!isCurrent} style={[styles.page, slideStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' }
})
